package app.viewpair.test

import app.viewpair.link.packBatch
import app.viewpair.link.tcp.TcpEvents
import app.viewpair.link.tcp.TcpSockets
import app.viewpair.link.udp.UdpSocket
import app.viewpair.link.unpackBatch
import java.net.DatagramPacket
import java.net.DatagramSocket
import java.net.InetAddress
import java.net.Socket
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

private const val ICMP_ERROR_DELAY_MS = 100L

class UdpSocketTest : AutoCloseable {
  private val acceptedIds = EventQueue<Int>()
  private val batches = EventQueue<ByteArray>()

  @Volatile
  private var afterBatch = {}

  private val eventRecorder = object : TcpEvents {
    override fun onSocketAccepted(socketId: Int) = acceptedIds.addEvent(socketId)

    override fun onSocketData(socketId: Int, bytes: ByteArray) {}

    override fun onDatagrams(socketId: Int, batch: ByteArray) {
      batches.addEvent(batch)
      afterBatch()
    }

    override fun onSocketClosed(socketId: Int) {}

    override fun onListenerFailed(message: String) {}
  }
  private val sockets = TcpSockets(eventRecorder, { _, _ -> }, { _, _ -> }, {})
  private val tcpPeer = Socket(InetAddress.getLoopbackAddress(), sockets.startListener(0))
  private val socketId = acceptedIds.awaitEvent()
  private var udpPeer = openUdpPeer()

  init {
    sockets.openDatagramSocket(socketId)
    // The socket opens on its own thread, and this datagram shows that it has.
    sockets.sendDatagrams(socketId, parseHex("000100"))
    receiveAtPeer()
  }

  override fun close() {
    sockets.closeAll()
    tcpPeer.close()
    udpPeer.close()
  }

  @Test
  fun `sends each message of a batch as one datagram between the TCP ports`() {
    sockets.sendDatagrams(socketId, parseHex("0002aabb0001cc"))

    assertContentEquals(parseHex("aabb"), receiveAtPeer())
    assertContentEquals(parseHex("cc"), receiveAtPeer())
  }

  @Test
  fun `reports a datagram with its length prefix`() {
    sendFromPeer(parseHex("aabb"))

    assertContentEquals(parseHex("0002aabb"), batches.awaitEvent())
  }

  @Test
  fun `reports the waiting datagrams of a frame in one event`() {
    afterBatch = {
      afterBatch = {}
      repeat(30) { sendFromPeer(ByteArray(1194)) }
    }

    sendFromPeer(ByteArray(1))

    assertEquals(listOf(1, 30), List(2) { unpackBatch(batches.awaitEvent()).size })
  }

  @Test
  fun `ignores a datagram from another port`() {
    DatagramSocket().use { it.send(DatagramPacket(ByteArray(1), 1, tcpPeer.remoteSocketAddress)) }

    batches.assertNoEvent()
  }

  @Test
  fun `receives from a peer that opens its socket late`() {
    udpPeer.close()
    sockets.sendDatagrams(socketId, packBatch(listOf(ByteArray(1))))
    Thread.sleep(ICMP_ERROR_DELAY_MS)

    udpPeer = openUdpPeer()
    sendFromPeer(parseHex("aa"))

    assertContentEquals(parseHex("0001aa"), batches.awaitEvent())
  }

  @Test
  fun `releases its port when the TCP connection closes`() {
    tcpPeer.close()

    waitUntil { runCatching { DatagramSocket(tcpPeer.remoteSocketAddress).close() }.isSuccess }
  }

  @Test
  fun `leaves no exception uncaught when the system refuses the network lookup`() {
    val readerThreads = EventQueue<Thread>()
    val uncaughtErrors = EventQueue<Throwable>()
    val refuseLookup = { _: DatagramSocket, _: InetAddress ->
      Thread.currentThread().setUncaughtExceptionHandler { _, error -> uncaughtErrors.addEvent(error) }
      readerThreads.addEvent(Thread.currentThread())
      throw SecurityException("getNetworkCapabilities was refused")
    }

    UdpSocket(tcpPeer, refuseLookup, onBatch = {}).start()
    readerThreads.awaitEvent().join()

    uncaughtErrors.assertNoEvent()
  }

  private fun openUdpPeer() = DatagramSocket(tcpPeer.localSocketAddress).apply {
    soTimeout = EVENT_TIMEOUT_MS
    connect(tcpPeer.remoteSocketAddress)
  }

  private fun sendFromPeer(datagram: ByteArray) = udpPeer.send(DatagramPacket(datagram, datagram.size))

  private fun receiveAtPeer(): ByteArray {
    val packet = DatagramPacket(ByteArray(1200), 1200)
    udpPeer.receive(packet)
    return packet.data.copyOf(packet.length)
  }
}
