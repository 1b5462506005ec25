import type { Unsubscribe } from '@/services/events/EventChannel';
import type { Endpoint } from '@/services/platform/Link';

export interface DiscoveredPeer {
  deviceId: string;
  endpoint: Endpoint;
}

/** mDNS service `_viewpair._tcp`, with the `deviceId` as instance name. */
export interface PeerDiscovery {
  /** Advertises the open listener. Rejects with ERR_DISCOVERY_FAILED. */
  startAdvertising(deviceId: string, port: number): Promise<void>;
  stopAdvertising(): void;
  /** Browses while it has a listener, and calls each with the full list on subscription and on every change. */
  watchPeers(listener: (peers: DiscoveredPeer[]) => void): Unsubscribe;
}
