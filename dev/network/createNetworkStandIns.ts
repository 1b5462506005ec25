import { PacketChannel } from '@/dev/network/PacketChannel';
import { PreviewLink } from '@/dev/network/PreviewLink';
import { getInterfaces, GROUP_OWNER_ADDRESS, isIphone, isTransportUp } from '@/dev/network/topology';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { DirectWifi } from '@/services/platform/DirectWifi';
import type { Endpoint } from '@/services/platform/Link';
import type { LocalNetwork } from '@/services/platform/LocalNetwork';
import type { DiscoveredPeer, PeerDiscovery } from '@/services/platform/PeerDiscovery';
import { PlatformError } from '@/services/platform/PlatformError';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { UsbPort } from '@/services/platform/UsbPort';
import { TRANSPORTS } from '@/services/protocol/transports';

function createLocalNetwork(environment: PhoneEnvironment): LocalNetwork {
  const { phone } = environment;
  const onNetworkChange = environment.watchValue(() => [
    environment.conditions.wifi,
    getInterfaces(environment, phone),
  ]);
  return {
    getAddresses: async () => getInterfaces(environment, phone),
    isWifiEnabled: async () => (isIphone(phone) ? null : environment.conditions.wifi !== 'off'),
    onChange: (listener) => onNetworkChange(() => listener()),
  };
}

function createDiscovery(environment: PhoneEnvironment): PeerDiscovery {
  const { phone, otherPhone } = environment;

  function getPeers(): DiscoveredPeer[] {
    const { advertisedService } = otherPhone.appProcess.getState();
    if (advertisedService === null) return [];
    const { deviceId, port } = advertisedService;
    const transports = TRANSPORTS.filter((transport) => isTransportUp(environment, transport));
    const endpoints: Endpoint[] = isIphone(phone)
      ? transports.map((transport) => ({ kind: 'service', deviceId, transport }))
      : getInterfaces(environment, otherPhone)
          .filter(({ transport }) => transports.includes(transport))
          .map(({ address }) => ({ kind: 'address', host: address, port }));
    return endpoints.map((endpoint) => ({ deviceId, endpoint }));
  }

  const onPeersChange = environment.watchValue(getPeers);
  return {
    startAdvertising: async (deviceId, port) => phone.appProcess.setState({ advertisedService: { deviceId, port } }),
    stopAdvertising: () => phone.appProcess.setState({ advertisedService: null }),
    watchPeers(listener) {
      listener(getPeers());
      return onPeersChange(listener);
    },
  };
}

function createDirectWifi(environment: PhoneEnvironment): DirectWifi {
  const { phone, otherPhone } = environment;
  let rejectPendingJoin: ((error: PlatformError) => void) | null = null;

  async function acquireRadio(failureCode: 'ERR_GROUP_FAILED' | 'ERR_JOIN_FAILED'): Promise<void> {
    if (environment.conditions.wifi === 'off') throw new PlatformError('ERR_WIFI_OFF', 'the wifi condition is off');
    await environment.waitWhileFault('directWifiHangs');
    environment.throwOnFault('directWifiFails', failureCode);
  }

  return {
    hostingMethod: isIphone(phone) ? 'peerToPeer' : 'group',
    async startGroup(credentials) {
      await acquireRadio('ERR_GROUP_FAILED');
      phone.appProcess.setState({ hostedGroup: credentials });
      return GROUP_OWNER_ADDRESS;
    },
    stopGroup: async () => phone.appProcess.setState({ hostedGroup: null }),
    async joinGroup({ ssid, passphrase }) {
      await new Promise((resolve, reject) => {
        rejectPendingJoin = reject;
        acquireRadio('ERR_JOIN_FAILED').then(resolve, reject);
      });
      const { hostedGroup } = otherPhone.appProcess.getState();
      if (hostedGroup?.ssid !== ssid || hostedGroup.passphrase !== passphrase) {
        throw new PlatformError('ERR_JOIN_FAILED', `no group has ssid ${ssid} and the given passphrase`);
      }
      phone.appProcess.setState({ joinedSsid: ssid });
    },
    async leaveGroup() {
      rejectPendingJoin?.(new PlatformError('ERR_JOIN_FAILED', 'leaveGroup cancelled joinGroup'));
      phone.appProcess.setState({ joinedSsid: null });
    },
  };
}

function createUsbPort(environment: PhoneEnvironment): UsbPort {
  const { phone, otherPhone } = environment;
  const channel = new PacketChannel(environment, 'usb');

  function isAttached(): boolean {
    return channel.isUp() && phone.appProcess.getState().isUsbPortOpen && !isIphone(otherPhone);
  }

  return {
    isSupported: !isIphone(phone),
    open: () => phone.appProcess.setState({ isUsbPortOpen: true }),
    close: () => phone.appProcess.setState({ isUsbPortOpen: false }),
    isAttached,
    async write(bytes) {
      if (!isAttached()) throw new PlatformError('ERR_USB_DETACHED', 'write was called while isAttached is false');
      channel.sendPacket({ type: 'accessoryData', bytes: bytes.slice() });
    },
    onData: (listener) =>
      channel.onPacket((packet) => {
        if (packet.type === 'accessoryData' && isAttached()) listener(packet.bytes);
      }),
    onAttachChange: environment.watchValue(isAttached),
  };
}

export function createNetworkStandIns(
  environment: PhoneEnvironment,
): Pick<ServicePlatform, 'link' | 'localNetwork' | 'discovery' | 'directWifi' | 'usbPort'> {
  return {
    link: new PreviewLink(environment),
    localNetwork: createLocalNetwork(environment),
    discovery: createDiscovery(environment),
    directWifi: createDirectWifi(environment),
    usbPort: createUsbPort(environment),
  };
}
