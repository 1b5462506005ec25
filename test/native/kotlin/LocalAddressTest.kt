package app.viewpair.test

import app.viewpair.link.network.LocalAddress
import app.viewpair.link.network.findInterfaceName
import java.net.InetAddress
import kotlin.test.assertEquals
import kotlin.test.assertNull

class LocalAddressTest {
  private val localAddresses = listOf(
    LocalAddress("rmnet0", InetAddress.getByName("10.40.2.9"), 8),
    LocalAddress("wlan0", InetAddress.getByName("10.0.4.20"), 22),
    LocalAddress("p2p0", InetAddress.getByName("fd00::2"), 64),
  )

  @Test
  fun `prefers the Wi-Fi subnet to a cellular one that contains it`() {
    assertEquals("wlan0", findInterfaceName(localAddresses, InetAddress.getByName("10.0.7.255")))
  }

  @Test
  fun `ends a subnet inside a byte`() {
    assertEquals("rmnet0", findInterfaceName(localAddresses, InetAddress.getByName("10.0.8.0")))
  }

  @Test
  fun `matches an IPv6 subnet`() {
    assertEquals("p2p0", findInterfaceName(localAddresses, InetAddress.getByName("fd00::9")))
  }

  @Test
  fun `finds no interface for a peer outside every subnet`() {
    assertNull(findInterfaceName(localAddresses, InetAddress.getByName("192.168.1.5")))
  }
}
