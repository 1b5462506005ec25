import type { CameraConnector } from '@/services/connection/CameraConnector';
import type { CameraIdentity, ConnectState } from '@/services/connection/connectStore';
import { CleanupList } from '@/services/events/CleanupList';
import type { MonitorSession } from '@/services/monitor/MonitorSession';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import type { PairedDevicesState } from '@/services/pairing/pairedDevicesStore';
import { parsePairingPayload } from '@/services/pairing/pairingPayload';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { canEnterRole, type ConnectionState } from '@/services/session/reduceConnection';
import type { StoreWriter } from '@/services/state/storeAccess';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

const UNRELATED_CODE_MESSAGE_MS = 3_000;

export interface ConnectFlowStates {
  connect: ConnectState;
  connection: ConnectionState;
  pairedDevices: PairedDevicesState;
}

interface ConnectTarget {
  camera: CameraIdentity;
  openConnection(signal: AbortSignal): Promise<PeerConnection>;
}

/** A connection attempt that the user started: its progress, its failure, and trying again. */
export class ConnectFlow {
  private readonly unrelatedCodeTimer: RestartableTimer;
  private readonly failureWatchers = new CleanupList();
  private attempt: { abortController: AbortController; session: MonitorSession } | null = null;
  private failedTarget: ConnectTarget | null = null;

  constructor(
    private readonly context: ServiceContext<ConnectFlowStates>,
    private readonly connectWriter: StoreWriter<ConnectState, 'camera' | 'failureReason'>,
    private readonly connector: CameraConnector,
    private readonly enterRole: () => MonitorSession,
  ) {
    this.unrelatedCodeTimer = new RestartableTimer(context.platform.clock);
  }

  /** The scanner repeats a code while it is in view, so codes are ignored until a failure is dismissed. */
  async connectByCode(text: string): Promise<void> {
    const { connect, connection } = this.context.stores;
    const { failureReason } = connect.getState();
    const isFailureShown = failureReason !== null && failureReason !== 'unrelatedCode';
    if (isFailureShown || !canEnterRole(connection.getState(), 'monitor')) return;
    try {
      const payload = parsePairingPayload(text);
      await this.connectToTarget({
        camera: { deviceId: payload.deviceId, name: payload.name },
        openConnection: (signal) => this.connector.connectByPayload(payload, signal),
      });
    } catch (error) {
      this.failedTarget = null;
      this.showFailure(null, error);
    }
  }

  async connectToPair(deviceId: string, joinsDirectWifi?: boolean): Promise<void> {
    const device = this.context.stores.pairedDevices.getState().devices.find(({ id }) => id === deviceId);
    if (device === undefined) return this.showFailure(null, new ConnectError('invalid', `no pair has id ${deviceId}`));
    await this.connectToTarget({
      camera: { deviceId, name: device.name },
      openConnection: (signal) => this.connector.connectToPair(deviceId, { signal, joinsDirectWifi }),
    });
  }

  async retryConnecting(): Promise<void> {
    if (this.failedTarget !== null) await this.connectToTarget(this.failedTarget);
  }

  /** Aborts the attempt, or dismisses its failure. */
  cancelConnecting(): void {
    this.attempt?.abortController.abort();
    this.abandonAttempt();
    this.clearFailure(null);
    if (this.context.stores.connection.getState().role === null) this.connector.release();
  }

  setFailureReason(failureReason: ConnectFailureReason | null): void {
    this.connectWriter.setState({ failureReason });
  }

  private async connectToTarget(target: ConnectTarget): Promise<void> {
    if (!canEnterRole(this.context.stores.connection.getState(), 'monitor')) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const session = this.enterRole();
    this.attempt = { abortController, session };
    this.clearFailure(target.camera);
    session.startAttempt();
    try {
      const connection = await target.openConnection(signal);
      if (signal.aborted) return connection.close();
      await session.completeAttempt(connection);
      this.attempt = null;
    } catch (error) {
      if (signal.aborted) return;
      this.failedTarget = target;
      this.showFailure(target.camera, error);
      this.abandonAttempt();
    }
  }

  private abandonAttempt(): void {
    const session = this.attempt?.session;
    this.attempt = null;
    session?.abandonAttempt();
  }

  private clearFailure(camera: CameraIdentity | null): void {
    this.failedTarget = null;
    this.failureWatchers.runAll();
    this.unrelatedCodeTimer.cancel();
    this.connectWriter.setState({ camera, failureReason: null });
  }

  private showFailure(camera: CameraIdentity | null, error: unknown): void {
    if (!(error instanceof ConnectError)) this.context.platform.logError('connect to camera', error);
    const failureReason: ConnectFailureReason = error instanceof ConnectError ? error.reason : 'timeout';
    this.connectWriter.setState({ camera, failureReason });
    this.failureWatchers.runAll();
    this.failureWatchers.add(this.connector.watchFailureCause(failureReason, () => void this.retryConnecting()));
    if (failureReason !== 'unrelatedCode') return this.unrelatedCodeTimer.cancel();
    this.unrelatedCodeTimer.restart(UNRELATED_CODE_MESSAGE_MS, () => this.setFailureReason(null));
  }
}
