package app.viewpair.test

import app.viewpair.media.playback.ParameterSets
import app.viewpair.media.playback.readParameterSets
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class ParameterSetsTest {
  private val expected = ParameterSets(sps = listOf(0x67, 0x42), pps = listOf(0x68, 0x4e))

  @Test
  fun `reads units with four-byte start codes`() {
    assertEquals(expected, readParameterSets(parseHex("000000016742" + "00000001684e" + "000000016588")))
  }

  @Test
  fun `reads units with three-byte start codes after a delimiter`() {
    assertEquals(expected, readParameterSets(parseHex("0000010910" + "0000016742" + "000001684e" + "0000016588")))
  }

  @Test
  fun `rejects a keyframe without parameter sets`() {
    assertFailsWith<IllegalArgumentException> { readParameterSets(parseHex("000000016588")) }
  }
}
