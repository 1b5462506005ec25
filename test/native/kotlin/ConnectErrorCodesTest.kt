package app.viewpair.test

import app.viewpair.link.tcp.getConnectErrorCode
import java.net.ConnectException
import java.net.NoRouteToHostException
import java.net.SocketTimeoutException
import kotlin.test.assertEquals

class ConnectErrorCodesTest {
  @Test
  fun `classifies an elapsed timeout`() {
    assertEquals("ERR_CONNECT_TIMEOUT", getConnectErrorCode(SocketTimeoutException()))
  }

  @Test
  fun `classifies an isolated peer as a timeout`() {
    assertEquals("ERR_CONNECT_TIMEOUT", getConnectErrorCode(NoRouteToHostException("Host unreachable")))
  }

  @Test
  fun `classifies a blocked socket as denied`() {
    val error = ConnectException("connect failed: EPERM (Operation not permitted)")

    assertEquals("ERR_LOCAL_NETWORK_DENIED", getConnectErrorCode(error))
  }

  @Test
  fun `classifies a missing network as unreachable`() {
    val error = ConnectException("connect failed: ENETUNREACH (Network is unreachable)")

    assertEquals("ERR_NETWORK_UNREACHABLE", getConnectErrorCode(error))
  }
}
