import * as NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';

import type { InterfaceAddress, LinkModule } from '@/modules/link';
import { mapNativeError } from '@/platform/native/nativeCalls';
import type { InterfaceKind, LocalNetwork } from '@/services/platform/LocalNetwork';

/** The system names no network for an interface that this phone hosts, so its name has to tell. */
const KINDS_BY_INTERFACE_NAME: [RegExp, InterfaceKind][] = [
  [/^p2p/, 'direct'],
  [/^(ap|softap|swlan|wlan|bridge)/, 'hotspot'],
  [/^(eth|ncm|rndis|usb)/, 'wired'],
  [/^(rmnet|ccmni|pdp_ip|clat|v4-)/, 'cellular'],
  [/^(tun|utun|ipsec|ppp)/, 'vpn'],
];

function getInterfaceKind({ interfaceName, networkType }: InterfaceAddress): InterfaceKind {
  if (networkType !== 'unknown') return networkType;
  return KINDS_BY_INTERFACE_NAME.find(([pattern]) => pattern.test(interfaceName))?.[1] ?? 'other';
}

export function createLocalNetwork(module: LinkModule): LocalNetwork {
  // NetInfo's reachability probe would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async getAddresses() {
      const addresses = await mapNativeError(module.getInterfaceAddresses(), 'ERR_NETWORK_UNREACHABLE');
      return addresses.map((entry) => ({
        address: entry.address,
        prefixLength: entry.prefixLength,
        kind: getInterfaceKind(entry),
      }));
    },
    // Naming the interface bypasses NetInfo's cache. `refresh` would too, but it also emits a change event.
    isWifiEnabled: async () => (await NetInfo.fetch('wifi')).isWifiEnabled ?? null,
    openWifiSettings: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
    onChange: (listener) => NetInfo.addEventListener(() => listener()),
  };
}
