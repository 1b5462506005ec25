import { AbortError } from '@/services/connection/abortSignals';
import { CameraDialer } from '@/services/connection/CameraDialer';
import { ConnectionAttempt } from '@/services/connection/ConnectionAttempt';
import type { ConnectState } from '@/services/connection/connectStore';
import type { NetworkSnapshot } from '@/services/connection/listCandidates';
import { pollUntil } from '@/services/connection/pollUntil';
import { ReadyCameraWatcher } from '@/services/connection/ReadyCameraWatcher';
import { hasCable, watchCableReturn } from '@/services/connection/watchCableReturn';
import { WifiGroupClient } from '@/services/connection/WifiGroupClient';
import { CleanupList } from '@/services/events/CleanupList';
import type { Unsubscribe } from '@/services/events/EventChannel';
import {
  createPairedTarget,
  createScannedTarget,
  type CameraTarget,
  type WifiGroup,
} from '@/services/pairing/cameraTarget';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { MonitorHandshake } from '@/services/pairing/MonitorHandshake';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { PairedDevicesState } from '@/services/pairing/pairedDevicesStore';
import type { DiscoveredPeer } from '@/services/platform/PeerDiscovery';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import type { PairingPayload } from '@/services/protocol/pairingSchemas';
import type { StoreWriter } from '@/services/state/storeAccess';
import { hasSharedNetwork } from '@/services/transport/localAddresses';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { UsbLink } from '@/services/transport/usb/UsbLink';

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
    private readonly context: ServiceContext<{
      connect: ConnectState;
      pairedDevices: PairedDevicesState;
      prefs: PrefsState;
    }>,
    private readonly connectWriter: StoreWriter<ConnectState, 'isJoiningDirectWifi' | 'readyTransports'>,
    private readonly pairedDevices: PairedDeviceRepository,
    private readonly usbLink: UsbLink,
  ) {
    this.dialer = new CameraDialer(context.platform, usbLink, new MonitorHandshake(context, pairedDevices));
    this.groupClient = new WifiGroupClient(context.platform);
    this.readyCameras = new ReadyCameraWatcher(context, connectWriter, usbLink);
  }

  /** True while the system may be showing its dialog for joining direct Wi-Fi. */
  get isJoinPending(): boolean {
    return this.groupClient.isJoinPending;
  }

  connectByPayload(payload: PairingPayload, signal: AbortSignal): Promise<PeerConnection> {
    return this.connectToTarget(Promise.resolve(createScannedTarget(payload)), { signal });
  }

  connectToPair(deviceId: string, options: PairConnectOptions): Promise<PeerConnection> {
    const target = createPairedTarget(this.pairedDevices, deviceId, options.joinsDirectWifi ? 'direct' : undefined);
    return this.connectToTarget(target, options);
  }

  /** Leaves direct Wi-Fi, USB and browsing, which otherwise outlast a failed attempt so that a retry is quick. */
  release(): void {
    this.stopBrowsing();
    this.groupClient.releaseGroup();
    this.releaseUsbPort?.();
    this.releaseUsbPort = null;
  }

  /** Calls `listener` once the user has removed the cause of `reason` outside the app, if this phone can tell. */
  watchFailureCause(reason: ConnectFailureReason, listener: () => void): Unsubscribe {
    const { platform } = this.context;
    const { localNetwork, permissions } = platform;
    const predicates: Partial<Record<ConnectFailureReason, () => Promise<boolean>>> = {
      localNetworkDenied: async () => !(await this.dialer.isLocalNetworkDenied()),
      nearbyWifiDenied: async () => (await permissions.getStatus('nearbyWifi')) === 'granted',
      wifiOff: async () => (await localNetwork.isWifiEnabled()) === true,
      noNetwork: async () => hasSharedNetwork(await localNetwork.getAddresses()),
      cableRequired: () => hasCable(platform),
    };
    const isResolved = predicates[reason];
    const cleanups = new CleanupList();
    // Android refuses a join request while the user is still in system settings.
    let isForeground = true;
    if (isResolved) {
      cleanups.add(
        platform.appLifecycle.onForegroundChange((value) => (isForeground = value)),
        pollUntil(platform, async () => isForeground && isResolved(), listener),
      );
    }
    return () => cleanups.runAll();
  }

  watchReadyCameras(): Unsubscribe {
    return this.readyCameras.watchCameras();
  }

  // The transports are retained before `target` is awaited, so that a `release` during that wait is not undone.
  private async connectToTarget(target: Promise<CameraTarget>, options: PairConnectOptions): Promise<PeerConnection> {
    const { platform } = this.context;
    try {
      this.groupClient.retainGroup();
      this.releaseUsbPort ??= this.usbLink.retainPort();
      this.unsubscribeFromPeers ??= platform.discovery.watchPeers((peers) => (this.discoveredPeers = peers));

      const attempt = this.createAttempt(options.signal);
      const connection = await (options.isRetry
        ? attempt.retryTarget(await target)
        : attempt.connectToTarget(await target));
      // Browsing takes radio time from the video, most of all with peer-to-peer Wi-Fi.
      this.stopBrowsing();
      if (connection.transport !== 'direct') this.groupClient.releaseGroup();
      if (connection.transport !== 'usb' && connection.peer.selectedTransport === 'usb')
        this.closeOnCableReturn(connection);
      return connection;
    } catch (error) {
      if (options.signal.aborted) throw new AbortError();
      if (error instanceof ConnectError) throw error;
      platform.logError('connector.connectToTarget', error);
      throw new ConnectError('timeout', 'a platform call failed during the search', { cause: error });
    }
  }

  private createAttempt(signal: AbortSignal): ConnectionAttempt {
    const { connectWriter, dialer, groupClient, pairedDevices } = this;
    const { clock } = this.context.platform;
    const getNetwork = this.getNetwork.bind(this);
    return new ConnectionAttempt({ clock, connectWriter, dialer, getNetwork, groupClient, pairedDevices }, signal);
  }

  /** The session's automatic retry then resumes it, and dials the cable first. */
  private closeOnCableReturn(connection: PeerConnection): void {
    const { deviceId } = connection.peer;
    const stopWatching = watchCableReturn(this.context, this.readyCameras, deviceId, () => connection.close());
    connection.onClose(stopWatching);
  }

  private async getNetwork(group: WifiGroup | null): Promise<NetworkSnapshot> {
    const { directWifi, localNetwork, usbPort } = this.context.platform;
    return {
      addresses: await localNetwork.getAddresses(),
      discoveredPeers: this.discoveredPeers,
      isWifiEnabled: await localNetwork.isWifiEnabled(),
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
