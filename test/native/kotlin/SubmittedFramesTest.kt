package app.viewpair.test

import app.viewpair.media.stream.SubmittedFrame
import app.viewpair.media.stream.SubmittedFrames
import kotlin.test.assertEquals

class SubmittedFramesTest {
  private var droppedCount = 0
  private val frames = SubmittedFrames { droppedCount += 1 }

  init {
    frames.addFrame(SubmittedFrame(100, 1.0, 0))
    frames.addFrame(SubmittedFrame(200, 2.0, 90))
    frames.addFrame(SubmittedFrame(300, 3.0, 180))
  }

  @Test
  fun `matches a packet to its frame`() {
    assertEquals(SubmittedFrame(200, 2.0, 90), frames.takeFrame(200))
  }

  @Test
  fun `matches a packet whose time the encoder rounded down`() {
    assertEquals(SubmittedFrame(100, 1.0, 0), frames.takeFrame(99))
  }

  @Test
  fun `drops the frames that the encoder passed over`() {
    frames.takeFrame(300)

    assertEquals(2, droppedCount)
  }

  @Test
  fun `repeats the last frame for an extra packet`() {
    frames.takeFrame(300)

    assertEquals(SubmittedFrame(300, 3.0, 180), frames.takeFrame(400))
  }

  @Test
  fun `allows nine frames inside the encoder`() {
    for (presentationTimeUs in 400L..900L step 100) frames.addFrame(SubmittedFrame(presentationTimeUs, 4.0, 0))

    assertEquals(false, frames.isEncoderStalled)
  }

  @Test
  fun `reports a stall at ten frames without a packet`() {
    for (presentationTimeUs in 400L..1_000L step 100) frames.addFrame(SubmittedFrame(presentationTimeUs, 4.0, 0))

    assertEquals(true, frames.isEncoderStalled)
  }

  @Test
  fun `drops only the frames that are still inside a released encoder`() {
    frames.takeFrame(100)

    frames.dropAllFrames()

    assertEquals(2, droppedCount)
  }
}
