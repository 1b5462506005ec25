import { toBase64 } from '@exodus/bytes/base64.js';

import type { AdvertisingState } from '@/services/connection/advertisingStore';
import { CameraListeners } from '@/services/connection/CameraListeners';
import { ConnectionAcceptor } from '@/services/connection/ConnectionAcceptor';
import { prepareCameraRoute, type CameraRoute } from '@/services/connection/prepareCameraRoute';
import type { WifiGroupHost } from '@/services/connection/WifiGroupHost';
import { CleanupList } from '@/services/events/CleanupList';
import type { Subscribe } from '@/services/events/EventChannel';
import { TaskQueue } from '@/services/events/TaskQueue';
import { CameraHandshake } from '@/services/pairing/CameraHandshake';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { serializePairingPayload } from '@/services/pairing/pairingPayload';
import { QrSecret } from '@/services/pairing/QrSecret';
import { getPlatformErrorCode, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { DEFAULT_PORT, PROTOCOL_VERSION } from '@/services/protocol/pairingSchemas';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import type { Transport } from '@/services/protocol/transports';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { PeerConnection } from '@/services/transport/PeerConnection';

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
  isBusyFor(monitorDeviceId: string): boolean;
}

/** Keeps the camera reachable on the selected transport, and publishes its status and QR code. */
export class CameraAdvertiser {
  private readonly qrSecret: QrSecret;
  private readonly acceptor: ConnectionAcceptor;
  private readonly listeners: CameraListeners;
  private readonly groupHost: WifiGroupHost;
  private readonly tasks = new TaskQueue();
  private readonly watchers = new CleanupList();
  private selection: { mode: CaptureMode; transport: Transport } | null = null;
  private route: CameraRoute = { status: 'stopped' };
  private port = DEFAULT_PORT;
  private isUpdateQueued = false;

  /** Both streams are authenticated and the pair is stored. */
  readonly onConnection: Subscribe<PeerConnection>;

  constructor(
    private readonly context: ServiceContext<{ advertising: AdvertisingState; prefs: PrefsState }>,
    private readonly advertisingWriter: StoreWriter<AdvertisingState>,
    { pairedDevices, groupHost, isBusyFor }: AdvertiserDependencies,
  ) {
    const { platform } = context;
    this.qrSecret = new QrSecret(platform.random, () => this.publishState());
    const handshake = new CameraHandshake(context, pairedDevices, this.qrSecret, isBusyFor);
    this.acceptor = new ConnectionAcceptor(platform, handshake);
    this.onConnection = this.acceptor.onConnection;
    this.groupHost = groupHost;
    this.listeners = new CameraListeners(context, {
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
    const route = await this.openRoute(selection.transport);
    if (this.selection === selection) this.setRoute(route);
  }

  private async openRoute(transport: Transport): Promise<CameraRoute> {
    const { platform } = this.context;
    try {
      this.port = await this.listeners.open(transport);
      const route = await prepareCameraRoute(platform, transport, this.groupHost);
      await this.listeners.setDiscoverable(route.status === 'waiting' && route.isDiscoverable);
      return route;
    } catch (error) {
      const route = ROUTES_BY_ERROR_CODE[getPlatformErrorCode(error)];
      // Each poll repeats a lasting failure, which is logged only the first time.
      if (!route && this.route.status !== 'failed') platform.logError(`advertiser.openRoute ${transport}`, error);
      return route ?? { status: 'failed' };
    }
  }

  private setRoute(route: CameraRoute): void {
    this.route = route;
    this.publishState();
  }

  private publishState(): void {
    const { advertising } = this.context.stores;
    const state = { status: this.route.status, pairingCode: this.createPairingCode() };
    const { status, pairingCode } = advertising.getState();
    if (state.status !== status || state.pairingCode !== pairingCode) this.advertisingWriter.setState(state);
  }

  private createPairingCode(): string | null {
    const secret = this.qrSecret.getSecret();
    if (!secret || !this.selection || this.route.status !== 'waiting') return null;
    const { id, name } = this.context.stores.prefs.getState().device;
    return serializePairingPayload({
      v: PROTOCOL_VERSION,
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
