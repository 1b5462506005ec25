import type { DiscoveredService, LinkModule } from '@/modules/link';
import { INTERFACE_TYPES, SERVICE_TYPE } from '@/platform/link/NativeLink';
import { mapNativeError } from '@/platform/native/nativeCalls';
import { EventChannel, type Unsubscribe } from '@/services/events/EventChannel';
import type { DiscoveredPeer, PeerDiscovery } from '@/services/platform/PeerDiscovery';
import type { LogError } from '@/services/platform/ServicePlatform';
import { TRANSPORTS } from '@/services/protocol/transports';

function toPeers({ name: deviceId, host, port, interfaceTypes }: DiscoveredService): DiscoveredPeer[] {
  if (host !== null && port !== null) return [{ deviceId, endpoint: { kind: 'address', host, port } }];
  return TRANSPORTS.filter((transport) => interfaceTypes.includes(INTERFACE_TYPES[transport])).map((transport) => ({
    deviceId,
    endpoint: { kind: 'service', deviceId, transport },
  }));
}

export class NativeDiscovery implements PeerDiscovery {
  private readonly peerChanges = new EventChannel<DiscoveredPeer[]>();
  private peers: DiscoveredPeer[] = [];

  constructor(
    private readonly module: LinkModule,
    private readonly logError: LogError,
  ) {
    module.addListener('onServicesChange', ({ services }) => {
      this.peers = services.flatMap(toPeers);
      this.peerChanges.emit(this.peers);
    });
  }

  startAdvertising(deviceId: string, port: number): Promise<void> {
    return mapNativeError(this.module.startAdvertising(SERVICE_TYPE, deviceId, port), 'ERR_DISCOVERY_FAILED');
  }

  stopAdvertising(): void {
    this.module.stopAdvertising();
  }

  watchPeers(listener: (peers: DiscoveredPeer[]) => void): Unsubscribe {
    if (this.peerChanges.listenerCount === 0) {
      this.peers = [];
      // Reconnecting also tries the last address, and that attempt reports a denied permission to the user.
      this.module.startBrowsing(SERVICE_TYPE).catch((error: unknown) => this.logError('link.startBrowsing', error));
    }
    const unsubscribe = this.peerChanges.subscribe(listener);
    listener(this.peers);
    return () => {
      unsubscribe();
      if (this.peerChanges.listenerCount === 0) this.module.stopBrowsing();
    };
  }
}
