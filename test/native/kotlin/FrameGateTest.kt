package app.viewpair.test

import app.viewpair.media.stream.FrameGate
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class FrameGateTest {
  private val gate = FrameGate(fps = 30)

  @Test
  fun `starts without credits`() {
    assertFalse(gate.admitFrame(0.0))
  }

  @Test
  fun `holds four credits at most`() {
    repeat(10) { gate.grantCredit() }

    assertEquals(4, (1..10).count { gate.admitFrame(it * 1_000.0) })
  }

  @Test
  fun `keeps the credit of a frame that is too early`() {
    admitFrames(listOf(0.0, 5.0))

    assertTrue(gate.admitFrame(33.0))
  }

  @Test
  fun `admits every second frame of a 60 fps source`() {
    val admissions = admitFrames(List(600) { index -> index * 1_000.0 / 60 })

    assertEquals(setOf(listOf(true, false)), admissions.chunked(2).toSet())
  }

  @Test
  fun `admits every frame of a 30 fps source with 10 ms of jitter`() {
    val admissions = admitFrames(List(300) { index -> index * 1_000.0 / 30 + index % 2 * 10 })

    assertEquals(300, admissions.count { it })
  }

  @Test
  fun `admits no burst after a pause`() {
    assertEquals(listOf(true, true, false), admitFrames(listOf(0.0, 5_000.0, 5_008.0)))
  }

  private fun admitFrames(captureTimesMs: List<Double>) = captureTimesMs.map { captureTimeMs ->
    gate.grantCredit()
    gate.admitFrame(captureTimeMs)
  }
}
