package app.viewpair.test

import app.viewpair.media.camera.snapDeviceRotation
import kotlin.test.assertEquals

class DeviceRotationTest {
  @Test
  fun `keeps its rotation up to 59 degrees to either side`() {
    assertEquals(listOf(0, 0), listOf(59, 301).map { snapDeviceRotation(it, currentDegrees = 0) })
  }

  @Test
  fun `changes its rotation at 60 degrees to either side`() {
    assertEquals(listOf(90, 270), listOf(60, 300).map { snapDeviceRotation(it, currentDegrees = 0) })
  }

  @Test
  fun `wraps around to 0`() {
    assertEquals(0, snapDeviceRotation(350, currentDegrees = 270))
  }
}
