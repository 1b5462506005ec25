import { AbortError, rejectOnAbort } from '@/services/connection/abortSignals';
import { CameraDialer } from '@/services/connection/CameraDialer';
import { CameraSearch } from '@/services/connection/CameraSearch';
import type { ConnectState } from '@/services/connection/connectStore';
import type { NetworkSnapshot } from '@/services/connection/listCandidates';
import { ReadyCameraWatcher } from '@/services/connection/ReadyCameraWatcher';
import { WifiGroupClient } from '@/services/connection/WifiGroupClient';
import type { Unsubscribe } from '@/services/events/EventChannel';
import {
  createPairedTarget,
  createScannedTarget,
  type CameraTarget,
  type WifiGroup,
} from '@/services/pairing/cameraTarget';
import { ConnectError } from '@/services/pairing/ConnectError';
import { MonitorHandshake } from '@/services/pairing/MonitorHandshake';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { PairedDevicesState } from '@/services/pairing/pairedDevicesStore';
import type { DiscoveredPeer } from '@/services/platform/PeerDiscovery';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import type { PairingPayload } from '@/services/protocol/pairingSchemas';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { getUsbLink } from '@/services/transport/usb/UsbLink';

interface PairConnectOptions {
  signal: AbortSignal;
  /** Makes one pass over the candidates, and waits for no join request. */
  isRetry?: boolean;
  /** Uses direct Wi-Fi even though the last session did not. */
  joinsDirectWifi?: boolean;
}

/** Finds a camera and connects to it. Both connect methods reject with `ConnectError` or `AbortError`. */
export class CameraConnector {
  private readonly dialer: CameraDialer;
  private readonly groupClient: WifiGroupClient;
  private readonly readyCameras: ReadyCameraWatcher;
  private discoveredPeers: DiscoveredPeer[] = [];
  private unsubscribeFromPeers: Unsubscribe | null = null;
  private releaseUsbPort: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext<{ pairedDevices: PairedDevicesState; prefs: PrefsState }>,
    private readonly connectWriter: StoreWriter<ConnectState, 'isJoiningDirectWifi' | 'readyTransports'>,
    private readonly pairedDevices: PairedDeviceRepository,
  ) {
    this.dialer = new CameraDialer(context.platform, new MonitorHandshake(context, pairedDevices));
    this.groupClient = new WifiGroupClient(context.platform);
    this.readyCameras = new ReadyCameraWatcher(context, connectWriter);
  }

  /** True while the system may be showing its dialog for joining direct Wi-Fi. */
  get isJoinPending(): boolean {
    return this.groupClient.isJoinPending;
  }

  connectByPayload(payload: PairingPayload, signal: AbortSignal): Promise<PeerConnection> {
    return this.connectToTarget(Promise.resolve(createScannedTarget(payload)), { signal });
  }

  async connectToPair(deviceId: string, options: PairConnectOptions): Promise<PeerConnection> {
    const pair = this.pairedDevices.getPair(deviceId);
    if (!pair) throw new ConnectError('invalid', `deviceId ${deviceId} is not paired`);
    const target = createPairedTarget(pair, this.pairedDevices.keychain, options.joinsDirectWifi ?? false);
    return this.connectToTarget(target, options);
  }

  /** Leaves direct Wi-Fi, USB and browsing, which otherwise outlast a failed attempt so that a retry is quick. */
  release(): void {
    this.stopBrowsing();
    this.groupClient.releaseGroup();
    this.releaseUsbPort?.();
    this.releaseUsbPort = null;
  }

  watchReadyCameras(): Unsubscribe {
    return this.readyCameras.watchCameras();
  }

  // The transports are retained before `target` is awaited, so that a `release` during that wait is not undone.
  private async connectToTarget(target: Promise<CameraTarget>, options: PairConnectOptions): Promise<PeerConnection> {
    const { platform } = this.context;
    try {
      this.groupClient.retainGroup();
      this.releaseUsbPort ??= getUsbLink(platform).retainPort();
      this.unsubscribeFromPeers ??= platform.discovery.watchPeers((peers) => (this.discoveredPeers = peers));

      const connection = await this.searchForCamera(await target, options);
      // Browsing takes radio time from the video, most of all with peer-to-peer Wi-Fi.
      this.stopBrowsing();
      if (connection.transport !== 'direct') this.groupClient.releaseGroup();
      return connection;
    } catch (error) {
      if (options.signal.aborted) throw new AbortError();
      if (error instanceof ConnectError) throw error;
      platform.logError('connector.connectToTarget', error);
      throw new ConnectError('timeout', 'a platform call failed during the search', { cause: error });
    }
  }

  private async searchForCamera(
    target: CameraTarget,
    { signal, isRetry }: PairConnectOptions,
  ): Promise<PeerConnection> {
    const { group } = target;
    const search = new CameraSearch(this.context.platform.clock, this.dialer, target, () => this.getNetwork(group));
    // Membership of another camera's group would keep this phone off the shared network.
    if (!group) this.groupClient.releaseGroup();

    // A pass before the join spares the user a system dialog when the camera has moved to another transport.
    if (isRetry || group) {
      const connection = await search.runPass(signal);
      if (connection) return connection;
      if (group && !search.hasFinalFailure) await this.joinGroup(group, { signal, isRetry });
      if (isRetry || search.hasFinalFailure) throw search.getFailure();
    }
    const connection = await search.repeatPasses(signal);
    if (!connection) throw search.getFailure();
    return connection;
  }

  private async joinGroup(group: WifiGroup, { signal, isRetry }: PairConnectOptions): Promise<void> {
    const { platform } = this.context;
    const addresses = await platform.localNetwork.getAddresses();
    if (signal.aborted) return;
    if (isRetry) return this.groupClient.rejoinGroup(group, addresses);

    this.connectWriter.setState({ isJoiningDirectWifi: true });
    try {
      const failure = await rejectOnAbort(this.groupClient.joinGroup(group, addresses), signal);
      if (failure) throw failure;
    } finally {
      this.connectWriter.setState({ isJoiningDirectWifi: false });
    }
  }

  private async getNetwork(group: WifiGroup | null): Promise<NetworkSnapshot> {
    const { directWifi, localNetwork, usbPort } = this.context.platform;
    return {
      addresses: await localNetwork.getAddresses(),
      discoveredPeers: this.discoveredPeers,
      isUsbAttached: usbPort.isAttached(),
      hasJoinedGroup: group !== null && this.groupClient.hasJoined(group),
      connectsByName: directWifi.hostingMethod === 'peerToPeer',
    };
  }

  private stopBrowsing(): void {
    this.unsubscribeFromPeers?.();
    this.unsubscribeFromPeers = null;
    this.discoveredPeers = [];
  }
}
