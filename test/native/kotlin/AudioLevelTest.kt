package app.viewpair.test

import app.viewpair.media.audio.AudioLevel
import app.viewpair.media.audio.estimateAudioLevel
import app.viewpair.media.audio.measureAudioLevel
import kotlin.math.PI
import kotlin.math.sin
import kotlin.test.assertEquals

class AudioLevelTest {
  @Test
  fun `measures a sine wave at half scale`() {
    val level = measureAudioLevel(ShortArray(4_800) { index -> (16_384 * sin(2 * PI * index / 48)).toInt().toShort() })

    assertEquals(-6.02, level.peakDb, 0.01)
    assertEquals(-9.03, level.averageDb, 0.01)
  }

  @Test
  fun `measures the most negative sample as full scale`() {
    assertEquals(AudioLevel(0.0, 0.0), measureAudioLevel(shortArrayOf(Short.MIN_VALUE)))
  }

  @Test
  fun `measures digital silence as a finite level`() {
    assertEquals(AudioLevel(-120.0, -120.0), measureAudioLevel(ShortArray(4_800)))
  }

  @Test
  fun `estimates the average from a peak`() {
    assertEquals(AudioLevel(averageDb = -32.0, peakDb = -20.0), estimateAudioLevel(0.1))
  }

  @Test
  fun `estimates no average below digital silence`() {
    assertEquals(AudioLevel(-120.0, -120.0), estimateAudioLevel(0.0))
  }
}
