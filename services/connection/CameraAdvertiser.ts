import { toBase64 } from '@exodus/bytes/base64.js';

import { AbortError } from '@/services/connection/abortSignals';
import type { AdvertisingState } from '@/services/connection/advertisingStore';
import { CameraListeners } from '@/services/connection/CameraListeners';
import { ConnectionAcceptor } from '@/services/connection/ConnectionAcceptor';
import { prepareCameraRoute, type CameraRoute } from '@/services/connection/prepareCameraRoute';
import type { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel, type Subscribe } from '@/services/events/EventChannel';
import { TaskQueue } from '@/services/events/TaskQueue';
import { CameraHandshake, type PairingEvent } from '@/services/pairing/CameraHandshake';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { serializePairingPayload } from '@/services/pairing/pairingPayload';
import { QrSecret } from '@/services/pairing/QrSecret';
import { getPlatformErrorCode, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { DEFAULT_PORT, PAIRING_PAYLOAD_VERSION } from '@/services/protocol/pairingSchemas';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

/** A hotspot starts and stops without an event. Polling also retries whatever failed. */
const POLL_INTERVAL_MS = 2000;

const ROUTES_BY_ERROR_CODE: Partial<Record<PlatformErrorCode, CameraRoute>> = {
  ERR_WIFI_OFF: { status: 'wifiOff' },
  ERR_PERMISSION_DENIED: { status: 'nearbyWifiDenied' },
  ERR_UNSUPPORTED: { status: 'unsupported' },
};

interface AdvertiserDependencies {
  pairedDevices: PairedDeviceRepository;
  groupHost: WifiGroupHost;
  usbLink: UsbLink;
  isBusyFor(monitorDeviceId: string): boolean;
}

/** Keeps the camera reachable on the selected transport, and publishes its status and QR code. */
export class CameraAdvertiser {
  private readonly qrSecret: QrSecret;
  private readonly acceptor: ConnectionAcceptor;
  private readonly listeners: CameraListeners;
  private readonly groupHost: WifiGroupHost;
  private readonly pairedDevices: PairedDeviceRepository;
  private readonly pairingEvents = new EventChannel<PairingEvent>();
  private readonly tasks = new TaskQueue();
  private readonly watchers = new CleanupList();
  private selection: { mode: CaptureMode; transport: Transport } | null = null;
  /** Aborted when the selection changes, so that a hung start does not block the next one. */
  private selectionController = new AbortController();
  private route: CameraRoute = { status: 'stopped' };
  private port = DEFAULT_PORT;
  private isUpdateQueued = false;
  private hasOutdatedGroup = false;

  /** Both streams are authenticated and the pair is stored. */
  readonly onConnection: Subscribe<PeerConnection>;
  readonly onPairingEvent = this.pairingEvents.subscribe;

  constructor(
    private readonly context: ServiceContext<{ advertising: AdvertisingState; prefs: PrefsState }>,
    private readonly advertisingWriter: StoreWriter<AdvertisingState>,
    { pairedDevices, groupHost, usbLink, isBusyFor }: AdvertiserDependencies,
  ) {
    const { platform } = context;
    this.qrSecret = new QrSecret(platform.random, () => this.publishState());
    this.pairedDevices = pairedDevices;
    const handshake = new CameraHandshake(context, {
      pairedDevices,
      qrSecret: this.qrSecret,
      isBusyFor,
      getSelectedTransport: () => this.selection?.transport ?? null,
      onPairingEvent: (event) => this.pairingEvents.emit(event),
    });
    this.acceptor = new ConnectionAcceptor(platform, handshake);
    this.onConnection = this.acceptor.onConnection;
    this.groupHost = groupHost;
    this.listeners = new CameraListeners(context, usbLink, {
      onStream: (stream) => (this.selection ? void this.acceptor.acceptStream(stream) : stream.close()),
      onFailure: () => this.reopenTcpListener(),
    });
  }

  /** Never rejects. Call it again to change the selection or to retry. */
  start(mode: CaptureMode, transport: Transport): Promise<void> {
    if (!this.selection) this.watchPlatform();
    const isReady = this.route.status === 'waiting' && this.selection?.transport === transport;
    const selection = { mode, transport };
    this.selection = selection;
    this.selectionController.abort();
    this.selectionController = new AbortController();
    this.setRoute(isReady ? this.route : { status: 'starting' });

    return this.tasks.enqueue(async () => {
      if (this.selection === selection && transport === 'direct') await this.requestGroupPermission();
      await this.updateRoute();
    });
  }

  /** Opening always creates a fresh QR secret. Paired monitors can connect either way. */
  setPairingOpen(isOpen: boolean): void {
    if (isOpen) this.qrSecret.renewSecret();
    else this.qrSecret.invalidateSecret();
  }

  /** Also closes pairing. Connections that were already emitted stay open. */
  stop(): Promise<void> {
    this.selection = null;
    this.selectionController.abort();
    this.watchers.runAll();
    this.acceptor.closePendingStreams();
    this.setRoute({ status: 'stopped' });
    this.qrSecret.invalidateSecret();
    return this.tasks.enqueue(async () => {
      this.listeners.close();
      this.groupHost.releaseGroup();
    });
  }

  private watchPlatform(): void {
    const { appLifecycle, clock, localNetwork, usbPort } = this.context.platform;
    this.watchers.add(
      clock.startInterval(POLL_INTERVAL_MS, () => this.requestUpdate()),
      localNetwork.onChange(() => this.requestUpdate()),
      usbPort.onAttachChange(() => this.requestUpdate()),
      this.pairedDevices.onForget(() => this.replaceGroup()),
      this.context.stores.prefs.subscribe((prefs, previousPrefs) => {
        if (prefs.app.directWifiBand !== previousPrefs.app.directWifiBand) this.replaceGroup();
      }),
      // iOS can invalidate a suspended app's listener without reporting a failure.
      appLifecycle.onForegroundChange((isForeground) => {
        if (isForeground) this.reopenTcpListener();
      }),
    );
  }

  private async requestGroupPermission(): Promise<void> {
    const { directWifi, logError, permissions } = this.context.platform;
    if (directWifi.hostingMethod !== 'group') return;
    await permissions.request('nearbyWifi').catch((error: unknown) => logError('permissions.request', error));
  }

  /** The USB port stays open: Android asks for access at each opening, and its dialog counts as the background. */
  private reopenTcpListener(): void {
    void this.tasks.enqueue(() => {
      this.listeners.closeTcpListener();
      return this.updateRoute();
    });
  }

  private replaceGroup(): void {
    this.hasOutdatedGroup = true;
    this.requestUpdate();
  }

  private requestUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    void this.tasks.enqueue(() => {
      this.isUpdateQueued = false;
      return this.updateRoute();
    });
  }

  private async updateRoute(): Promise<void> {
    const { selection } = this;
    if (!selection) return;
    // The passphrase or the band has changed. A group that carries a session keeps the old one until that is over.
    if (this.hasOutdatedGroup && this.qrSecret.getSecret()) {
      this.hasOutdatedGroup = false;
      this.groupHost.stopGroup();
    }
    const route = await this.openRoute(selection.transport, this.selectionController.signal);
    if (this.selection === selection) this.setRoute(route);
  }

  private async openRoute(transport: Transport, signal: AbortSignal): Promise<CameraRoute> {
    const { platform, stores } = this.context;
    const { directWifiBand } = stores.prefs.getState().app;
    try {
      this.port = await this.listeners.open(transport);
      const route = await prepareCameraRoute(platform, transport, this.groupHost, directWifiBand, signal);
      await this.listeners.setDiscoverable(route.status === 'waiting' && route.isDiscoverable);
      return route;
    } catch (error) {
      if (error instanceof AbortError) return this.route;
      const errorCode = getPlatformErrorCode(error);
      const route = ROUTES_BY_ERROR_CODE[errorCode];
      if (route) return route;
      const status = errorCode === 'ERR_GROUP_FAILED' ? 'groupFailed' : 'failed';
      // Each poll repeats a lasting failure, which is logged only the first time.
      if (this.route.status !== status) platform.logError(`advertiser.openRoute ${transport}`, error);
      return { status };
    }
  }

  private setRoute(route: CameraRoute): void {
    this.route = route;
    this.publishState();
  }

  private publishState(): void {
    const { advertising } = this.context.stores;
    const state = { status: this.route.status, pairingCode: this.createPairingCode() };
    writeChangedFields(this.advertisingWriter, advertising.getState(), state);
  }

  private createPairingCode(): string | null {
    const secret = this.qrSecret.getSecret();
    if (!secret || !this.selection || this.route.status !== 'waiting') return null;
    const { id, name } = this.context.stores.prefs.getState().device;
    return serializePairingPayload({
      v: PAIRING_PAYLOAD_VERSION,
      deviceId: id,
      name,
      secret: toBase64(secret),
      host: this.route.host,
      port: this.port,
      transport: this.selection.transport,
      mode: this.selection.mode,
      ...this.route.credentials,
    });
  }
}
