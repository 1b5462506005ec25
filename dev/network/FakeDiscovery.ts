import { EventChannel, type Unsubscribe } from '@/services/events/EventChannel';
import type { DiscoveredPeer, PeerDiscovery } from '@/services/platform/PeerDiscovery';
import { PlatformError } from '@/services/platform/PlatformError';

export class FakeDiscovery implements PeerDiscovery {
  failsAdvertising = false;
  advertisedService: { deviceId: string; port: number } | null = null;
  private readonly peersChange = new EventChannel<DiscoveredPeer[]>();

  constructor(
    private readonly findPeers: () => DiscoveredPeer[],
    private readonly onServiceChange: () => void,
  ) {}

  get isBrowsing(): boolean {
    return this.peersChange.listenerCount > 0;
  }

  async startAdvertising(deviceId: string, port: number): Promise<void> {
    if (this.failsAdvertising) throw new PlatformError('ERR_DISCOVERY_FAILED', 'failsAdvertising is true');
    this.advertisedService = { deviceId, port };
    this.onServiceChange();
  }

  stopAdvertising(): void {
    this.advertisedService = null;
    this.onServiceChange();
  }

  watchPeers(listener: (peers: DiscoveredPeer[]) => void): Unsubscribe {
    listener(this.findPeers());
    return this.peersChange.subscribe(listener);
  }

  emitPeers(): void {
    if (this.isBrowsing) this.peersChange.emit(this.findPeers());
  }
}
