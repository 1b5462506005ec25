package app.viewpair.test

import app.viewpair.link.usb.UsbConnection
import app.viewpair.link.usb.UsbPipe
import kotlinx.coroutines.runBlocking
import java.io.IOException
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse

/** Delivers transfers of `transferSizes`, and then behaves as a detached cable. */
private class ScriptedPipe(vararg transferSizes: Int) : UsbPipe {
  private val remainingSizes = ArrayDeque(transferSizes.asList())
  val closeEvents = EventQueue<Unit>()

  override fun read(buffer: ByteArray) = minOf(buffer.size, remainingSizes.removeFirstOrNull() ?: throw IOException())

  override fun write(bytes: ByteArray): Unit = throw IOException()

  override fun close() = closeEvents.addEvent(Unit)
}

class UsbConnectionTest {
  @Test
  fun `delivers each transfer whole and skips zero-length packets`() {
    val receivedSizes = EventQueue<Int>()
    val connection = UsbConnection(ScriptedPipe(16_384, 0, 3))
    connection.onData = { bytes -> receivedSizes.addEvent(bytes.size) }

    connection.start()

    assertEquals(listOf(16_384, 3), List(2) { receivedSizes.awaitEvent() })
  }

  @Test
  fun `closes the pipe when a read fails`() {
    val pipe = ScriptedPipe()
    val connection = UsbConnection(pipe)

    connection.start()

    pipe.closeEvents.awaitEvent()
    assertFalse(connection.isOpen)
  }

  @Test
  fun `closes when a write fails`() {
    val connection = UsbConnection(ScriptedPipe())

    assertFailsWith<IOException> { runBlocking { connection.write(ByteArray(1)) } }

    assertFalse(connection.isOpen)
  }
}
