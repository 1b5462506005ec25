package app.viewpair.test

import app.viewpair.media.FrameSize
import app.viewpair.media.playback.readFrameSize
import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

/** Each SPS is x264's for the size that its test expects. */
class SpsFrameSizeTest {
  @Test
  fun `reads a Baseline stream`() {
    assertEquals(FrameSize(1280, 720), readHexSps("6742c01fd9005005bb011000000300100000030320f1832480"))
  }

  @Test
  fun `crops the width of a Main stream`() {
    assertEquals(FrameSize(1080, 2400), readHexSps("674d4032eca0220096f2f808800000030080000019078c18cb"))
  }

  @Test
  fun `crops the height of a High stream`() {
    assertEquals(FrameSize(1920, 1080), readHexSps("67640028acd940780227e5c044000003000400000300c83c60c658"))
  }

  @Test
  fun `rejects an interlaced stream`() {
    assertFailsWith<IllegalArgumentException> { readHexSps("674d401eeca05a126c0440000003004000000c87c50a6580") }
  }

  @Test
  fun `fails on arbitrary bytes only with IllegalArgumentException`() {
    val random = Random(1)
    val results = List(10_000) { runCatching { readFrameSize(random.nextBytes(random.nextInt(40)).asList()) } }

    val errorNames = results.mapNotNull { it.exceptionOrNull()?.javaClass?.simpleName }

    assertEquals(setOf("IllegalArgumentException"), errorNames.toSet())
  }

  private fun readHexSps(hex: String) = readFrameSize(parseHex(hex).asList())
}
