package app.viewpair.test

import app.viewpair.link.tcp.TcpEvents
import app.viewpair.link.tcp.TcpSockets
import app.viewpair.link.tcp.getConnectErrorCode
import kotlinx.coroutines.runBlocking
import java.io.ByteArrayOutputStream
import java.io.IOException
import java.net.InetAddress
import java.net.ServerSocket
import java.net.Socket
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNotEquals

private const val LOOPBACK_HOST = "127.0.0.1"
private const val SOCKET_ID = 7
private const val MEBIBYTE = 1024 * 1024

class TcpSocketsTest : AutoCloseable {
  private val events = EventQueue<String>()
  private val usageChanges = EventQueue<Boolean>()
  private val receivedBytes = ByteArrayOutputStream()
  private var beforeConnect = {}
  private val peerServer = ServerSocket(0, 1, InetAddress.getByName(LOOPBACK_HOST))
  private val peers = mutableListOf<Socket>()

  private val eventRecorder = object : TcpEvents {
    override fun onSocketAccepted(socketId: Int) = events.addEvent("accepted $socketId")

    override fun onSocketData(socketId: Int, bytes: ByteArray) {
      receivedBytes.write(bytes)
      events.addEvent("data $socketId")
    }

    override fun onDatagrams(socketId: Int, batch: ByteArray) = events.addEvent("datagrams $socketId")

    override fun onSocketClosed(socketId: Int) = events.addEvent("closed $socketId")

    override fun onListenerFailed(message: String) = events.addEvent("listener failed")
  }
  private val sockets = TcpSockets(eventRecorder, { _, _ -> beforeConnect() }, { _, _ -> }, usageChanges::addEvent)

  override fun close() {
    sockets.closeAll()
    peers.forEach { it.close() }
    peerServer.close()
  }

  @Test
  fun `announces an accepted socket before its data`() {
    connectFromPeer(sockets.startListener(0)).getOutputStream().write(1)

    assertEquals(listOf("accepted -1", "data -1"), List(2) { events.awaitEvent() })
  }

  @Test
  fun `listens on another port when the preferred one is in use`() {
    ServerSocket(0).use { assertNotEquals(it.localPort, sockets.startListener(it.localPort)) }
  }

  @Test
  fun `keeps its port when the listener is replaced`() {
    val port = sockets.startListener(0)

    assertEquals(setOf(port), List(50) { sockets.startListener(port) }.toSet())
  }

  @Test
  fun `keeps an accepted socket open after the listener stops`() {
    val peer = connectFromPeer(sockets.startListener(0))
    events.awaitEvent()

    sockets.stopListener()
    peer.getOutputStream().write(1)

    assertEquals("data -1", events.awaitEvent())
  }

  @Test
  fun `delivers a message that spans many reads in order`() {
    val message = Random(1).nextBytes(MEBIBYTE)
    val output = connectToPeer().getOutputStream()

    for (chunk in message.asList().chunked(1_399)) output.write(chunk.toByteArray())

    waitUntil { receivedBytes.size() == message.size }
    assertContentEquals(message, receivedBytes.toByteArray())
  }

  @Test
  fun `queues writes for a slow reader without blocking`() {
    val peer = connectToPeer()
    val chunks = List(12) { seed -> Random(seed).nextBytes(MEBIBYTE) }

    chunks.forEach { sockets.writeSocket(SOCKET_ID, it) }

    chunks.forEach { assertContentEquals(it, peer.getInputStream().readNBytes(MEBIBYTE)) }
  }

  @Test
  fun `fails the connection when the peer never reads`() {
    connectToPeer()

    repeat(64) { sockets.writeSocket(SOCKET_ID, ByteArray(MEBIBYTE)) }

    assertEquals("closed 7", events.awaitEvent())
  }

  @Test
  fun `sends the queued bytes before it closes`() {
    val peer = connectToPeer()

    sockets.writeSocket(SOCKET_ID, "busy".toByteArray())
    sockets.closeSocket(SOCKET_ID)

    assertEquals("busy", peer.getInputStream().readAllBytes().decodeToString())
  }

  @Test
  fun `ends its threads when closed during a blocked write`() {
    connectToPeer()
    sockets.writeSocket(SOCKET_ID, ByteArray(15 * MEBIBYTE))

    sockets.closeSocket(SOCKET_ID)

    waitUntil { Thread.getAllStackTraces().keys.none { it.name.startsWith("viewpair-tcp") } }
  }

  @Test
  fun `emits nothing after a local close`() {
    val peer = connectToPeer()

    sockets.closeSocket(SOCKET_ID)
    peer.use { it.getOutputStream().write(1) }

    events.assertNoEvent()
  }

  @Test
  fun `reports a close by the peer once`() {
    connectToPeer().close()

    assertEquals("closed 7", events.awaitEvent())
    events.assertNoEvent()
  }

  @Test
  fun `reports a reset by the peer as a close`() {
    connectToPeer().use { it.setSoLinger(true, 0) }

    assertEquals("closed 7", events.awaitEvent())
  }

  @Test
  fun `cancels a pending connect when its socket is closed`() {
    beforeConnect = { sockets.closeSocket(SOCKET_ID) }

    assertFailsWith<IOException> { connectSocket() }
  }

  @Test
  fun `classifies a port without a listener as refused`() {
    peerServer.close()

    val error = assertFailsWith<IOException> { connectSocket() }

    assertEquals("ERR_CONNECTION_REFUSED", getConnectErrorCode(error))
  }

  @Test
  fun `reports usage from the first socket to the last`() {
    connectToPeer().close()

    assertEquals(listOf(true, false), List(2) { usageChanges.awaitEvent() })
  }

  private fun connectSocket() = runBlocking {
    sockets.connect(SOCKET_ID, LOOPBACK_HOST, peerServer.localPort, EVENT_TIMEOUT_MS)
  }

  private fun connectToPeer(): Socket {
    connectSocket()
    return trackPeer(peerServer.accept())
  }

  private fun connectFromPeer(port: Int) = trackPeer(Socket(LOOPBACK_HOST, port))

  private fun trackPeer(peer: Socket): Socket {
    peer.soTimeout = EVENT_TIMEOUT_MS
    peers.add(peer)
    return peer
  }
}
