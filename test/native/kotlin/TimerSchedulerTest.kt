package app.viewpair.test

import app.viewpair.device.TimerScheduler
import kotlin.test.assertEquals

class TimerSchedulerTest : AutoCloseable {
  private val elapsedIds = EventQueue<Int>()
  private val timers = TimerScheduler(elapsedIds::addEvent)

  override fun close() = timers.release()

  @Test
  fun `fires timers in the order of their deadlines`() {
    timers.startTimer(1, 500.0)
    timers.startTimer(2, 0.0)

    assertEquals(listOf(2, 1), List(2) { elapsedIds.awaitEvent() })
  }

  @Test
  fun `does not fire a cancelled timer`() {
    timers.startTimer(1, 500.0)
    timers.cancelTimer(1)
    timers.startTimer(2, 500.0)

    assertEquals(2, elapsedIds.awaitEvent())
  }

  @Test
  fun `ignores a timer that starts after release`() {
    timers.release()

    timers.startTimer(1, 0.0)

    elapsedIds.assertNoEvent()
  }
}
