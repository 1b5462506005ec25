package app.viewpair.test

import app.viewpair.media.camera.SensorRegion
import app.viewpair.media.camera.getFocusRegion
import kotlin.test.assertEquals

class SensorRegionTest {
  private val wholeSensor = SensorRegion(0, 0, 4000, 3000)

  @Test
  fun `centers the region on the point`() {
    assertEquals(SensorRegion(1775, 1275, 450, 450), getFocusRegion(wholeSensor, 0.5, 0.5))
  }

  @Test
  fun `keeps the region of a corner inside the widescreen frame`() {
    assertEquals(SensorRegion(3550, 375, 450, 450), getFocusRegion(wholeSensor, 1.0, 0.0))
  }

  @Test
  fun `follows the crop of a zoomed camera`() {
    assertEquals(SensorRegion(1200, 1050, 180, 180), getFocusRegion(SensorRegion(1200, 900, 1600, 1200), 0.0, 0.0))
  }
}
