package app.viewpair.test

import app.viewpair.media.playback.listDecoderHintSets
import kotlin.test.assertEquals

class DecoderHintsTest {
  @Test
  fun `drops the hints of a MediaTek decoder step by step`() {
    val hintSets = listDecoderHintSets("OMX.MTK.VIDEO.DECODER.AVC", hasLowLatencyFeature = false, "Mali-G57")

    val expectedKeys = listOf(
      setOf("vdec-lowlatency", "low-latency", "priority"),
      setOf("vdec-lowlatency", "low-latency"),
      setOf("vdec-lowlatency"),
      setOf("low-latency"),
    )
    assertEquals(expectedKeys, hintSets.map { it.keys })
  }

  @Test
  fun `asks a decoder of an unknown vendor for low latency`() {
    val hintSets = listDecoderHintSets("c2.unisoc.avc.decoder", hasLowLatencyFeature = false, "Mali-G52")

    assertEquals(listOf(setOf("low-latency", "priority"), setOf("low-latency")), hintSets.map { it.keys })
  }

  @Test
  fun `gives an older Qualcomm decoder the operating rate instead of the priority`() {
    assertEquals(setOf("operating-rate"), getSpeedKeys(hasLowLatencyFeature = false, "Adreno (TM) 640"))
  }

  @Test
  fun `gives a low-latency Qualcomm decoder the priority`() {
    assertEquals(setOf("priority"), getSpeedKeys(hasLowLatencyFeature = true, "Adreno (TM) 740"))
  }

  @Test
  fun `gives no operating rate beside an Adreno 620`() {
    assertEquals(setOf("priority"), getSpeedKeys(hasLowLatencyFeature = false, "Adreno (TM) 620"))
  }

  private fun getSpeedKeys(hasLowLatencyFeature: Boolean, gpuName: String): Set<String> {
    val hints = listDecoderHintSets("c2.qti.avc.decoder", hasLowLatencyFeature, gpuName).first()
    return hints.keys.intersect(setOf("priority", "operating-rate"))
  }
}
