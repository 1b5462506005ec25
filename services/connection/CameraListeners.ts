import { CleanupList } from '@/services/events/CleanupList';
import type { ByteStream, Link, LinkListener, ListenOptions } from '@/services/platform/Link';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { DEFAULT_PORT, FIXED_PORTS } from '@/services/protocol/pairingSchemas';
import type { Transport } from '@/services/protocol/transports';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

interface ListenerCallbacks {
  onStream(stream: ByteStream): void;
  onFailure(): void;
}

type OpenListener = Pick<LinkListener, 'port' | 'close'>;

/** The camera's TCP listener, USB listener and mDNS service. The caller serializes its calls. */
export class CameraListeners {
  private tcpListener: (OpenListener & { transport: Transport }) | null = null;
  private usbListener: OpenListener | null = null;
  private isDiscoverable = false;

  constructor(
    private readonly context: ServiceContext<{ prefs: PrefsState }>,
    private readonly usbLink: UsbLink,
    private readonly callbacks: ListenerCallbacks,
  ) {}

  /** Resolves with the TCP port. Keeps the listeners that are already open for `transport`. */
  async open(transport: Transport): Promise<number> {
    if (this.tcpListener?.transport !== transport) this.closeTcpListener();
    if (transport !== 'usb') this.closeUsbListener();

    const { platform } = this.context;
    const includesPeerToPeer = transport === 'direct' && platform.directWifi.hostingMethod === 'peerToPeer';
    const options = { preferredPort: DEFAULT_PORT, includesPeerToPeer };
    // USB needs the TCP listener too, because a cable to an iPhone is a wired network interface.
    this.tcpListener ??= { ...(await this.openTcpListener(options)), transport };
    if (transport === 'usb') this.usbListener ??= await this.openListener(this.usbLink, options);
    return this.tcpListener.port;
  }

  async setDiscoverable(isDiscoverable: boolean): Promise<void> {
    if (!this.tcpListener || isDiscoverable === this.isDiscoverable) return;
    this.isDiscoverable = isDiscoverable;
    const { discovery, logError } = this.context.platform;
    if (!isDiscoverable) return discovery.stopAdvertising();
    try {
      await discovery.startAdvertising(this.context.stores.prefs.getState().device.id, this.tcpListener.port);
    } catch (error) {
      // The QR code and the last address work without mDNS.
      logError('discovery.startAdvertising', error);
    }
  }

  /** Accepted streams stay open. */
  close(): void {
    this.closeTcpListener();
    this.closeUsbListener();
  }

  /** Also stops the mDNS service. */
  closeTcpListener(): void {
    if (this.isDiscoverable) this.context.platform.discovery.stopAdvertising();
    this.isDiscoverable = false;
    this.tcpListener?.close();
    this.tcpListener = null;
  }

  private closeUsbListener(): void {
    this.usbListener?.close();
    this.usbListener = null;
  }

  /** Keeps an ephemeral port, which only mDNS can tell the monitor, when every fixed one is in use. */
  private async openTcpListener(options: ListenOptions, [port, ...laterPorts] = FIXED_PORTS): Promise<OpenListener> {
    const listener = await this.openListener(this.context.platform.link, { ...options, preferredPort: port });
    if (listener.port === port || laterPorts.length === 0) return listener;
    listener.close();
    return this.openTcpListener(options, laterPorts);
  }

  private async openListener(link: Link, options: ListenOptions): Promise<OpenListener> {
    const listener = await link.listen(options);
    const { onStream, onFailure } = this.callbacks;
    const cleanups = new CleanupList();
    cleanups.add(listener.onStream(onStream), listener.onFailure(onFailure), () => listener.close());
    return { port: listener.port, close: () => cleanups.runAll() };
  }
}
