package app.viewpair.test

import app.viewpair.media.camera.ColorCalibration
import app.viewpair.media.camera.WhiteBalanceModel
import kotlin.test.assertEquals

private val XYZ_TO_SRGB = listOf(3.2406, -1.5372, -0.4986, -0.9689, 1.8758, 0.0415, 0.0557, -0.2040, 1.0570)
private val IDENTITY = listOf(1.0, 0.0, 0.0, 0.0, 1.0, 0.0, 0.0, 0.0, 1.0)

class WhiteBalanceModelTest {
  private val daylightCalibration = ColorCalibration(6_504.0, XYZ_TO_SRGB)
  private val srgbModel = WhiteBalanceModel(daylightCalibration, daylightCalibration)

  @Test
  fun `leaves an sRGB sensor nearly unchanged in daylight`() {
    val gains = srgbModel.getGains(6_504.0)

    assertEquals(1.0, gains.red, 0.07)
    assertEquals(1.0, gains.blue, 0.07)
  }

  @Test
  fun `neutralizes CIE illuminant A with the calibration measured under it`() {
    val model = WhiteBalanceModel(daylightCalibration, ColorCalibration(2_856.0, IDENTITY))

    val gains = model.getGains(2_856.0)

    assertEquals(1 / 1.0985, gains.red, 0.01)
    assertEquals(1 / 0.3558, gains.blue, 0.01)
  }

  @Test
  fun `estimates the temperature that produced the gains`() {
    val estimates = listOf(2_500.0, 4_000.0, 5_600.0, 8_000.0).map { srgbModel.estimateKelvin(srgbModel.getGains(it)) }

    assertEquals(listOf(2_500, 4_000, 5_600, 8_000), estimates)
  }

  @Test
  fun `clamps a temperature below its range`() {
    assertEquals(2_500, srgbModel.estimateKelvin(srgbModel.getGains(0.0)))
  }
}
