import { rejectOnAbort } from '@/services/connection/abortSignals';
import type { CameraDialer } from '@/services/connection/CameraDialer';
import { CameraSearch, isFinalFailure } from '@/services/connection/CameraSearch';
import type { ConnectState } from '@/services/connection/connectStore';
import { FINAL_REASONS } from '@/services/connection/diagnoseFailure';
import type { NetworkSnapshot } from '@/services/connection/listCandidates';
import type { WifiGroupClient } from '@/services/connection/WifiGroupClient';
import { createPairedTarget, type CameraTarget, type WifiGroup } from '@/services/pairing/cameraTarget';
import { ConnectError, WrongTransportError } from '@/services/pairing/ConnectError';
import type { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import type { Transport } from '@/services/protocol/transports';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { Clock } from '@/services/time/Clock';
import type { PeerConnection } from '@/services/transport/PeerConnection';

export interface AttemptDependencies {
  clock: Clock;
  dialer: CameraDialer;
  groupClient: WifiGroupClient;
  pairedDevices: PairedDeviceRepository;
  connectWriter: StoreWriter<ConnectState, 'isJoiningDirectWifi'>;
  getNetwork(group: WifiGroup | null): Promise<NetworkSnapshot>;
}

/** A camera that is alone in its own group answers nowhere else. A cable that only charges it refuses too. */
function mayBeHostingGroup({ qrSecret, transport }: CameraTarget, { reason }: ConnectError): boolean {
  if (qrSecret !== null) return false;
  return ['timeout', 'noNetwork', 'cableRequired'].includes(reason) || (reason === 'refused' && transport === 'usb');
}

/** One attempt to reach a camera on the transport that its user chose, which the monitor does not know in advance. */
export class ConnectionAttempt {
  constructor(
    private readonly dependencies: AttemptDependencies,
    private readonly signal: AbortSignal,
  ) {}

  /** For a scan or a tap. */
  async connectToTarget(target: CameraTarget): Promise<PeerConnection> {
    try {
      return await this.findCamera(target);
    } catch (error) {
      if (!(error instanceof WrongTransportError)) throw error;
      return this.changeTransport(target, error.selectedTransport);
    }
  }

  /** For an automatic retry: one pass, with no wait for a join request. A group is rejoined rather than given up. */
  async retryTarget(target: CameraTarget): Promise<PeerConnection> {
    const { getNetwork, groupClient } = this.dependencies;
    const { group } = target;
    const search = this.createSearch({ ...target, routes: group ? 'selected' : 'any' });
    const connection = await search.runPass(this.signal);
    if (connection) return connection;

    const failure = search.getFailure();
    const { addresses } = await getNetwork(group);
    if (group && !this.signal.aborted && !FINAL_REASONS.includes(failure.reason))
      groupClient.rejoinGroup(group, addresses);
    throw failure;
  }

  private async findCamera(target: CameraTarget): Promise<PeerConnection> {
    const search = this.createSearch(target);
    if (!target.group) return search.repeatPasses(this.signal).catch((error) => this.tryStoredGroup(target, error));

    // A pass before the join spares the user a system dialog when the camera has moved to another transport.
    const connection = await search.runPass(this.signal);
    if (connection) return connection;
    if (isFinalFailure(search.getFailure())) throw search.getFailure();
    return this.joinAndSearch(target, target.group);
  }

  /** Rejects with `failure` unless the camera turns out to host its group. */
  private async tryStoredGroup(target: CameraTarget, failure: unknown): Promise<PeerConnection> {
    if (!this.canTryAnotherRoute(failure) || !mayBeHostingGroup(target, failure)) throw failure;
    const directTarget = await createPairedTarget(this.dependencies.pairedDevices, target.deviceId, 'direct');
    if (!directTarget.group) throw failure;
    try {
      return await this.joinAndSearch(directTarget, directTarget.group);
    } catch (error) {
      throw this.canTryAnotherRoute(error) ? failure : error;
    }
  }

  private async changeTransport(previousTarget: CameraTarget, transport: Transport): Promise<PeerConnection> {
    const pairedTarget = await createPairedTarget(this.dependencies.pairedDevices, previousTarget.deviceId, transport);
    const target: CameraTarget = { ...pairedTarget, routes: 'expected' };
    try {
      if (target.group) return await this.joinAndSearch(target, target.group);
      return await this.createSearch(target).repeatPasses(this.signal);
    } catch (error) {
      // Someone who always films over USB has forgotten the cable, and both phones ask for it.
      const isCableForgotten = transport === 'usb' && previousTarget.transport === 'usb';
      if (isCableForgotten || !this.canTryAnotherRoute(error)) throw error;
      return this.createSearch({ ...target, routes: 'any', group: null }).repeatPasses(this.signal);
    }
  }

  private async joinAndSearch(target: CameraTarget, group: WifiGroup): Promise<PeerConnection> {
    const { connectWriter, getNetwork, groupClient } = this.dependencies;
    const search = this.createSearch(target);
    const { addresses } = await rejectOnAbort(getNetwork(group), this.signal);
    const joining = groupClient.joinGroup(group, addresses);
    connectWriter.setState({ isJoiningDirectWifi: true });
    try {
      // The system looks for an absent group for half a minute, in which the camera may appear on another route.
      while (groupClient.isJoinPending) {
        await rejectOnAbort(Promise.race([joining, search.waitForNextPass(this.signal)]), this.signal);
        const connection = groupClient.isJoinPending ? await search.runPass(this.signal) : null;
        if (connection) return connection;
        if (isFinalFailure(search.getFailure())) throw search.getFailure();
      }
      const failure = await joining;
      if (failure) throw failure;
    } finally {
      connectWriter.setState({ isJoiningDirectWifi: false });
    }
    return search.repeatPasses(this.signal);
  }

  private createSearch(target: CameraTarget): CameraSearch {
    const { clock, dialer, getNetwork, groupClient } = this.dependencies;
    // Membership of a group would keep this phone off the shared network.
    if (!target.group) groupClient.releaseGroup();
    else if (!this.signal.aborted) groupClient.retainGroup();
    return new CameraSearch(clock, dialer, target, () => getNetwork(target.group));
  }

  private canTryAnotherRoute(error: unknown): error is ConnectError {
    return !this.signal.aborted && error instanceof ConnectError && !isFinalFailure(error);
  }
}
