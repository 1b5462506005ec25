import type { CameraConnector } from '@/services/connection/CameraConnector';
import type { CameraIdentity } from '@/services/connection/connectStore';
import type { MonitorSession } from '@/services/monitor/MonitorSession';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import { parsePairingPayload } from '@/services/pairing/pairingPayload';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

const UNRELATED_CODE_MESSAGE_MS = 3_000;

interface ConnectTarget {
  camera: CameraIdentity;
  openConnection(signal: AbortSignal): Promise<PeerConnection>;
}

/** A connection attempt that the user started: its progress, its failure, and trying again. */
export class ConnectFlow {
  private readonly unrelatedCodeTimer: RestartableTimer;
  private attempt: AbortController | null = null;
  private failedTarget: ConnectTarget | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly connector: CameraConnector,
    private readonly session: MonitorSession,
  ) {
    this.unrelatedCodeTimer = new RestartableTimer(context.platform.clock);
  }

  /** The scanner repeats a code while it is in view, so codes are ignored until a failure is dismissed. */
  async connectByCode(text: string): Promise<void> {
    const { connect } = this.context.stores;
    const { failureReason } = connect.getState();
    if (!this.canStartAttempt() || (failureReason !== null && failureReason !== 'unrelatedCode')) return;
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
    const { connect, session } = this.context.stores;
    if (this.attempt !== null) {
      this.attempt.abort();
      this.session.closeChannel();
      this.endAttempt();
    }
    this.failedTarget = null;
    this.unrelatedCodeTimer.cancel();
    connect.setState({ camera: null, failureReason: null });
    if (session.getState().role === null) this.connector.release();
  }

  private canStartAttempt(): boolean {
    const { role, connectionState } = this.context.stores.session.getState();
    return role === null || (role === 'monitor' && connectionState === 'ended');
  }

  private async connectToTarget(target: ConnectTarget): Promise<void> {
    if (!this.canStartAttempt()) return;
    const { connect, session } = this.context.stores;
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.failedTarget = null;
    this.unrelatedCodeTimer.cancel();
    connect.setState({ camera: target.camera, failureReason: null });
    session.setState({ role: 'monitor', connectionState: 'connecting' });
    try {
      const connection = await target.openConnection(signal);
      if (signal.aborted) return connection.close();
      session.setState({ connectionState: 'authenticated', notices: [] });
      await this.session.joinSession(connection, null);
      this.attempt = null;
    } catch (error) {
      if (signal.aborted) return;
      this.failedTarget = target;
      this.showFailure(target.camera, error);
      this.endAttempt();
    }
  }

  /** Returns to the ended session that "Start again" was pressed on, or else leaves the monitor role. */
  private endAttempt(): void {
    const { session } = this.context.stores;
    this.attempt = null;
    session.setState(session.getState().sessionId === null ? session.getInitialState() : { connectionState: 'ended' });
  }

  private showFailure(camera: CameraIdentity | null, error: unknown): void {
    const { connect } = this.context.stores;
    if (!(error instanceof ConnectError)) this.context.platform.logError('connect to camera', error);
    const failureReason: ConnectFailureReason = error instanceof ConnectError ? error.reason : 'timeout';
    connect.setState({ camera, failureReason });
    if (failureReason !== 'unrelatedCode') return this.unrelatedCodeTimer.cancel();
    this.unrelatedCodeTimer.restart(UNRELATED_CODE_MESSAGE_MS, () => connect.setState({ failureReason: null }));
  }
}
