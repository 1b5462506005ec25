import { rejectOnAbort } from '@/services/connection/abortSignals';
import type { AdvertisingStatus } from '@/services/connection/advertisingStore';
import type { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import type { WifiBand, WifiCredentials } from '@/services/platform/DirectWifi';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { Transport } from '@/services/protocol/transports';
import { hasWiredInterface, selectHost, SHARED_NETWORK_KINDS } from '@/services/transport/localAddresses';

/** How a monitor reaches the camera now, or why it cannot. */
export type CameraRoute =
  | { status: 'waiting'; host: string | null; isDiscoverable: boolean; credentials?: WifiCredentials }
  | { status: Exclude<AdvertisingStatus, 'waiting'> };

/** Starts or releases the Wi-Fi Direct group as `transport` requires. `signal` ends the wait for the group. */
export async function prepareCameraRoute(
  platform: ServicePlatform,
  transport: Transport,
  groupHost: WifiGroupHost,
  band: WifiBand,
  signal: AbortSignal,
): Promise<CameraRoute> {
  const addresses = await platform.localNetwork.getAddresses();
  if (transport === 'direct') return prepareDirectRoute(platform, addresses, groupHost, band, signal);

  groupHost.releaseGroup();
  if (transport === 'wifi') {
    const host = selectHost(addresses, SHARED_NETWORK_KINDS);
    if (host !== null) return { status: 'waiting', host, isDiscoverable: true };
    return { status: (await platform.localNetwork.isWifiEnabled()) === false ? 'wifiOff' : 'noNetwork' };
  }
  if (platform.usbPort.isAttached()) return { status: 'waiting', host: null, isDiscoverable: false };
  if (!hasWiredInterface(addresses)) return { status: 'cableRequired' };
  return { status: 'waiting', host: selectHost(addresses, ['wired']), isDiscoverable: true };
}

async function prepareDirectRoute(
  { directWifi, localNetwork, permissions }: ServicePlatform,
  addresses: LocalAddress[],
  groupHost: WifiGroupHost,
  band: WifiBand,
  signal: AbortSignal,
): Promise<CameraRoute> {
  if (directWifi.hostingMethod === 'unsupported') return { status: 'unsupported' };
  if (directWifi.hostingMethod === 'peerToPeer') {
    // Another iPhone connects by service name. An Android monitor needs the address of this phone's hotspot.
    return { status: 'waiting', host: selectHost(addresses, ['hotspot']), isDiscoverable: true };
  }

  if ((await permissions.getStatus('nearbyWifi')) !== 'granted') return { status: 'nearbyWifiDenied' };
  if ((await localNetwork.isWifiEnabled()) === false) {
    groupHost.stopGroup();
    return { status: 'wifiOff' };
  }
  // mDNS would also answer on the shared network, and lead the monitor to the route that the user is avoiding.
  return {
    status: 'waiting',
    isDiscoverable: false,
    ...(await rejectOnAbort(groupHost.ensureGroup(addresses, band), signal)),
  };
}
