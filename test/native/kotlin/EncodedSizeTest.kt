package app.viewpair.test

import app.viewpair.media.FrameSize
import app.viewpair.media.stream.chooseEncodedSize
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class EncodedSizeTest {
  @Test
  fun `scales a camera frame to 720p`() {
    assertEquals(FrameSize(1280, 720), chooseEncodedSize(FrameSize(1920, 1080), 720) { true })
  }

  @Test
  fun `rounds the long side of a portrait screen to whole macroblocks`() {
    assertEquals(FrameSize(1080, 2336), chooseEncodedSize(FrameSize(1080, 2340), 1080) { true })
  }

  @Test
  fun `shrinks a screen that is taller than the encoder allows`() {
    assertEquals(FrameSize(864, 1920), chooseEncodedSize(FrameSize(1080, 2400), 1080) { it.height <= 1920 })
  }

  @Test
  fun `fails when the encoder supports no size`() {
    assertFailsWith<IllegalStateException> { chooseEncodedSize(FrameSize(1920, 1080), 720) { false } }
  }
}
