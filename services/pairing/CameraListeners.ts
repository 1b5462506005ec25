import { CleanupList } from '@/services/events/CleanupList';
import { DEFAULT_PORT } from '@/services/pairing/pairingSchemas';
import type { ServiceContext } from '@/services/ServiceContext';
import type { ByteStream, Link, ListenOptions, Transport } from '@/services/transport/Link';
import { getUsbLink } from '@/services/transport/usb/UsbLink';

interface ListenerCallbacks {
  onStream(stream: ByteStream): void;
  onFailure(): void;
}

/** The camera's TCP listener, USB listener and mDNS service. The caller serializes its calls. */
export class CameraListeners {
  private readonly cleanups = new CleanupList();
  private binding: { transport: Transport; port: number } | null = null;
  private isDiscoverable = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly callbacks: ListenerCallbacks,
  ) {}

  /** Resolves with the TCP port. Keeps the listeners that are already open for `transport`. */
  async open(transport: Transport): Promise<number> {
    if (this.binding?.transport === transport) return this.binding.port;
    this.close();

    const { platform } = this.context;
    const includesPeerToPeer = transport === 'direct' && platform.directWifi.hostingMethod === 'peerToPeer';
    const options = { preferredPort: DEFAULT_PORT, includesPeerToPeer };
    // USB needs the TCP listener too, because a cable to an iPhone is a wired network interface.
    const port = await this.openListener(platform.link, options);
    if (transport === 'usb') await this.openListener(getUsbLink(platform), options);
    this.binding = { transport, port };
    return port;
  }

  async setDiscoverable(isDiscoverable: boolean): Promise<void> {
    if (!this.binding || isDiscoverable === this.isDiscoverable) return;
    this.isDiscoverable = isDiscoverable;
    const { discovery, logError } = this.context.platform;
    if (!isDiscoverable) return discovery.stopAdvertising();
    try {
      await discovery.startAdvertising(this.context.stores.prefs.getState().device.id, this.binding.port);
    } catch (error) {
      // The QR code and the last address work without mDNS.
      logError('discovery.startAdvertising', error);
    }
  }

  /** Accepted streams stay open. */
  close(): void {
    if (this.isDiscoverable) this.context.platform.discovery.stopAdvertising();
    this.isDiscoverable = false;
    this.binding = null;
    this.cleanups.runAll();
  }

  private async openListener(link: Link, options: ListenOptions): Promise<number> {
    const listener = await link.listen(options);
    const { onStream, onFailure } = this.callbacks;
    this.cleanups.add(listener.onStream(onStream), listener.onFailure(onFailure), () => listener.close());
    return listener.port;
  }
}
