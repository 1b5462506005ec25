package app.viewpair.test

import java.util.concurrent.LinkedBlockingQueue
import java.util.concurrent.TimeUnit
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

const val EVENT_TIMEOUT_MS = 10_000
private const val SILENCE_DURATION_MS = 200L
private const val POLL_INTERVAL_MS = 10L

/** Passes events from the threads under test to the test's own. */
class EventQueue<T : Any> {
  private val events = LinkedBlockingQueue<T>()

  fun addEvent(event: T) {
    events.add(event)
  }

  fun awaitEvent(): T =
    assertNotNull(events.poll(EVENT_TIMEOUT_MS.toLong(), TimeUnit.MILLISECONDS), "No event in $EVENT_TIMEOUT_MS ms")

  fun assertNoEvent() {
    assertNull(events.poll(SILENCE_DURATION_MS, TimeUnit.MILLISECONDS))
  }
}

fun waitUntil(condition: () -> Boolean) {
  val deadlineMs = System.currentTimeMillis() + EVENT_TIMEOUT_MS
  while (!condition()) {
    assertTrue(System.currentTimeMillis() < deadlineMs, "The condition is still false after $EVENT_TIMEOUT_MS ms")
    Thread.sleep(POLL_INTERVAL_MS)
  }
}
