import type { LinkFeatures, LinkModule } from '@/modules/link';
import { mapNativeError } from '@/platform/native/nativeCalls';
import type { DirectWifi } from '@/services/platform/DirectWifi';

function getHostingMethod({ canHostGroup, hasPeerToPeer }: LinkFeatures): DirectWifi['hostingMethod'] {
  if (canHostGroup) return 'group';
  return hasPeerToPeer ? 'peerToPeer' : 'unsupported';
}

export function createDirectWifi(module: LinkModule): DirectWifi {
  return {
    hostingMethod: getHostingMethod(module.getFeatures()),
    startGroup: ({ ssid, passphrase }, band) =>
      mapNativeError(module.startWifiGroup(ssid, passphrase, band), 'ERR_GROUP_FAILED'),
    stopGroup: () => mapNativeError(module.stopWifiGroup(), 'ERR_GROUP_FAILED'),
    joinGroup: ({ ssid, passphrase }) => mapNativeError(module.joinWifiGroup(ssid, passphrase), 'ERR_JOIN_FAILED'),
    leaveGroup: () => mapNativeError(module.leaveWifiGroup(), 'ERR_JOIN_FAILED'),
  };
}
