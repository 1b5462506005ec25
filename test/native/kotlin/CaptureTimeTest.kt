package app.viewpair.test

import app.viewpair.media.stream.getCaptureTimeMs
import kotlin.test.assertEquals

private const val ELAPSED_REALTIME_NS = 90_000_000_000
private const val UPTIME_NS = 20_000_000_000

class CaptureTimeTest {
  @Test
  fun `keeps a timestamp of the elapsed realtime clock`() {
    assertEquals(89_970.0, getCaptureTimeMs(89_970_000_000, ELAPSED_REALTIME_NS, UPTIME_NS))
  }

  @Test
  fun `converts a timestamp of the uptime clock`() {
    assertEquals(89_970.0, getCaptureTimeMs(19_970_000_000, ELAPSED_REALTIME_NS, UPTIME_NS))
  }

  @Test
  fun `replaces a timestamp of neither clock with the current time`() {
    assertEquals(90_000.0, getCaptureTimeMs(0, ELAPSED_REALTIME_NS, UPTIME_NS))
  }
}
