import type { ConnectState } from '@/services/connection/connectStore';
import { listDiscoveredCandidates } from '@/services/connection/listCandidates';
import { CleanupList } from '@/services/events/CleanupList';
import type { Unsubscribe } from '@/services/events/EventChannel';
import { createHelloBody, decodePayload } from '@/services/pairing/handshakeMessages';
import type { PairedDevicesState } from '@/services/pairing/pairedDevicesStore';
import type { LocalAddress } from '@/services/platform/LocalNetwork';
import type { DiscoveredPeer } from '@/services/platform/PeerDiscovery';
import { PlatformError } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { helloIdentitySchema } from '@/services/protocol/handshakeSchemas';
import type { StoreWriter } from '@/services/state/storeAccess';
import { FrameStream } from '@/services/transport/FrameStream';
import { StreamClosedError } from '@/services/transport/StreamClosedError';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

const USB_PROBE_INTERVAL_MS = 2000;
const USB_PROBE_TIMEOUT_MS = 900;

/** Publishes which paired cameras are advertising. Nothing here is authenticated, so the result is only a hint. */
export class ReadyCameraWatcher {
  private readonly cleanups = new CleanupList();
  private readonly subscribers = new Set<object>();
  private discoveredPeers: DiscoveredPeer[] = [];
  private addresses: LocalAddress[] = [];
  private usbCameraId: string | null = null;

  constructor(
    private readonly context: ServiceContext<{ pairedDevices: PairedDevicesState; prefs: PrefsState }>,
    private readonly connectWriter: StoreWriter<ConnectState, 'readyTransports'>,
    private readonly usbLink: UsbLink,
  ) {}

  /** Keeps `readyTransports` current until every caller has unsubscribed. */
  watchCameras(): Unsubscribe {
    const subscriber = {};
    this.subscribers.add(subscriber);
    if (this.subscribers.size === 1) this.start();
    return () => {
      if (this.subscribers.delete(subscriber) && this.subscribers.size === 0) this.stop();
    };
  }

  private start(): void {
    const { platform, stores } = this.context;
    this.cleanups.add(
      // If this phone is the USB host, the camera sees no cable, and shows no QR code, until this port is open.
      this.usbLink.retainPort(),
      platform.usbPort.onAttachChange(() => void this.updateUsbCamera()),
      platform.clock.startInterval(USB_PROBE_INTERVAL_MS, () => void this.updateUsbCamera()),
      platform.discovery.watchPeers((peers) => void this.updateDiscoveredPeers(peers)),
      stores.pairedDevices.subscribe(() => this.publishTransports()),
    );
    void this.updateUsbCamera();
  }

  private stop(): void {
    this.cleanups.runAll();
    this.usbCameraId = null;
    this.connectWriter.setState({ readyTransports: {} });
  }

  private async updateDiscoveredPeers(peers: DiscoveredPeer[]): Promise<void> {
    const { localNetwork, logError } = this.context.platform;
    this.discoveredPeers = peers;
    try {
      this.addresses = await localNetwork.getAddresses();
    } catch (error) {
      logError('localNetwork.getAddresses', error);
    }
    this.publishTransports();
  }

  private async updateUsbCamera(): Promise<void> {
    const usbCameraId = this.context.platform.usbPort.isAttached() ? await this.probeUsbCamera() : null;
    if (usbCameraId === this.usbCameraId) return;
    this.usbCameraId = usbCameraId;
    this.publishTransports();
  }

  /** USB has no mDNS, so this reads the `deviceId` from the camera's `hello` and abandons the handshake. */
  private async probeUsbCamera(): Promise<string | null> {
    const { platform } = this.context;
    const cleanups = new CleanupList();
    try {
      const options = { streamName: 'control', timeoutMs: USB_PROBE_TIMEOUT_MS } as const;
      const frames = new FrameStream(await this.usbLink.connect({ kind: 'usb' }, options));
      const closeStream = (): void => frames.close();
      cleanups.add(platform.clock.startTimeout(USB_PROBE_TIMEOUT_MS, closeStream), closeStream);
      frames.writeFrame(createHelloBody(this.context, { stream: 'control', isPairing: false }));
      return decodePayload(await frames.readFrame(), 'hello', helloIdentitySchema).deviceId;
    } catch (error) {
      const isCameraAbsent = error instanceof PlatformError || error instanceof StreamClosedError;
      if (!isCameraAbsent) platform.logError('readyCameras.probeUsbCamera', error);
      return null;
    } finally {
      cleanups.runAll();
    }
  }

  private publishTransports(): void {
    if (this.subscribers.size === 0) return;
    const { pairedDevices } = this.context.stores;
    const network = { addresses: this.addresses, discoveredPeers: this.discoveredPeers };
    const readyTransports: ConnectState['readyTransports'] = {};
    for (const { id: deviceId, lastTransport: transport } of pairedDevices.getState().devices) {
      const candidate = listDiscoveredCandidates({ deviceId, transport }, network).at(0);
      if (deviceId === this.usbCameraId) readyTransports[deviceId] = 'usb';
      else if (candidate) readyTransports[deviceId] = candidate.transport;
    }
    this.connectWriter.setState({ readyTransports });
  }
}
