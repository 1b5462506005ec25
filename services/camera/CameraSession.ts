import { FREE_LIMITS } from '@/services/billing/proFeatures';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import type { CommandExecutor } from '@/services/camera/CommandExecutor';
import { CommandRateLimiter } from '@/services/camera/CommandRateLimiter';
import { MonitorChannel } from '@/services/camera/MonitorChannel';
import type { Recorder } from '@/services/camera/Recorder';
import type { SettingsAuthority } from '@/services/camera/SettingsAuthority';
import type { TakeReporter } from '@/services/camera/TakeReporter';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { isLinkLive, isSessionInProgress, type ConnectionStore } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import { RECONNECT_WINDOW_MS } from '@/services/session/reconnectTiming';
import type { ConnectionState } from '@/services/session/reduceConnection';
import type { RoleContext } from '@/services/session/RoleContext';
import { getProSource } from '@/services/session/shareEntitlement';
import { NO_SESSION_TIER, type TierState } from '@/services/session/tierStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { Peer, PeerConnection } from '@/services/transport/PeerConnection';

interface CameraSessionDependencies {
  connectionStore: ConnectionStore;
  tierWriter: StoreWriter<TierState>;
  notices: NoticeQueue;
  capture: CaptureCoordinator;
  recorder: Recorder;
  takeReporter: TakeReporter;
  commands: CommandExecutor;
  settings: SettingsAuthority;
}

/** Begins, resumes and ends sessions on the camera, which decides their tier and their free deadline. */
export class CameraSession {
  /** Ending waits for the recording to be saved, and the next session waits for that. */
  private readonly transitions = new TaskQueue();
  private readonly freeTimer: RestartableTimer;
  private readonly reconnectTimer: RestartableTimer;
  /** Outlasts each link, so that reconnecting does not refill it. */
  private readonly rateLimiter: CommandRateLimiter;
  private channel: MonitorChannel | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly dependencies: CameraSessionDependencies,
  ) {
    this.freeTimer = new RestartableTimer(context.platform.clock);
    this.reconnectTimer = new RestartableTimer(context.platform.clock);
    this.rateLimiter = new CommandRateLimiter(context.platform.clock);
    context.cleanup.add(
      context.stores.entitlement.subscribe(() => this.updatePro()),
      watchSelection(context.stores.camera, isRecorderBusy, () => this.endAbandonedSession()),
    );
  }

  /** True while the session or the connection belongs to a monitor other than `deviceId`. */
  isBusyFor(deviceId: string): boolean {
    const monitor = this.isInProgress() ? this.getConnection().peer : this.channel?.connection.peer;
    return monitor ? monitor.deviceId !== deviceId : false;
  }

  /** Replaces the same monitor's previous connection. */
  acceptConnection(connection: PeerConnection): void {
    if (this.isBusyFor(connection.peer.deviceId)) return connection.close();
    this.closeConnection();
    const { commands, notices } = this.dependencies;
    const channel = new MonitorChannel(this.context, connection, commands, this.rateLimiter, {
      onSessionRequest: (sessionId) =>
        void this.transitions.enqueue(async () => this.answerRequest(channel, sessionId)),
      onEntitlementChange: () => this.updatePro(),
      onNewerMonitor: () => notices.addNotice({ kind: 'newerPeer' }),
      onLeave: () => void this.endSession('monitorLeft'),
      onClose: () => this.handleClose(),
    });
    this.channel = channel;
    this.dependencies.connectionStore.dispatch({ type: 'peerAuthenticated' });
    this.dependencies.takeReporter.serveConnection(connection);
    channel.open();
  }

  closeConnection(): void {
    this.channel?.connection.close();
  }

  /** Resolves when any recording is saved and capture has stopped. Never rejects. */
  endSession(reason: SessionEndReason): Promise<void> {
    return this.transitions.enqueue(async () => {
      if (!this.isInProgress()) return;
      const { capture, connectionStore, recorder, tierWriter } = this.dependencies;
      const channel = this.channel;
      this.freeTimer.cancel();
      this.reconnectTimer.cancel();
      capture.setConnection(null);
      connectionStore.dispatch({ type: 'sessionEnded', reason });

      await recorder.stopRecording(reason === 'limit' ? 'limit' : 'link');
      channel?.endSession(reason);
      tierWriter.setState(NO_SESSION_TIER);
      capture.setPaused('resting', false);
      await capture.synchronizeHardware();
    });
  }

  private getConnection(): ConnectionState {
    return this.context.stores.connection.getState();
  }

  private isInProgress(): boolean {
    return isSessionInProgress(this.getConnection());
  }

  private answerRequest(channel: MonitorChannel, requestedSessionId: string | null): void {
    if (channel !== this.channel) return;
    const { sessionId: lastSessionId, endReason } = this.getConnection();
    if (requestedSessionId !== null) {
      // This app has restarted, or has left the camera role, since the requested session.
      if (requestedSessionId !== lastSessionId) return channel.endSession('cameraRestarted');
      if (endReason !== null) return channel.endSession(endReason);
    }

    const { peer, transport } = channel.connection;
    const sessionId = lastSessionId !== null && this.isInProgress() ? lastSessionId : this.beginSession(peer);
    this.reconnectTimer.cancel();
    this.dependencies.connectionStore.dispatch({ type: 'sessionJoined', sessionId, peer, transport });
    this.updatePro();
    if (sessionId !== lastSessionId) this.dependencies.settings.restoreSettings();
    channel.startSession();
    this.dependencies.capture.setConnection(channel.connection);
  }

  /** Returns the id of the new session. */
  private beginSession(monitor: Peer): string {
    const { clock, random } = this.context.platform;
    const { notices, recorder, tierWriter } = this.dependencies;
    this.freeTimer.restart(FREE_LIMITS.sessionDurationMs, () => void this.endSession('limit'));
    tierWriter.setState({ freeEndsAtMs: clock.getMonotonicMs() + FREE_LIMITS.sessionDurationMs });
    notices.dismissAllNotices();
    // A monitor that lost the link during the previous session has yet to learn how its recording ended.
    if (this.getConnection().peer?.deviceId !== monitor.deviceId) recorder.forgetLastRecording();
    return random.createUuid();
  }

  /** Once either phone has reported Pro, it lasts until the session ends. */
  private updatePro(): void {
    const { entitlement } = this.context.stores;
    const hasPro = entitlement.getState().pro || this.channel?.isMonitorPro === true;
    if (!hasPro || !this.isInProgress()) return;
    this.freeTimer.cancel();
    this.dependencies.tierWriter.setState({
      proActive: true,
      proSource: getProSource(entitlement),
      freeEndsAtMs: null,
    });
  }

  private handleClose(): void {
    const { capture, connectionStore } = this.dependencies;
    this.channel = null;
    capture.setConnection(null);
    if (isLinkLive(this.getConnection())) {
      this.reconnectTimer.restart(RECONNECT_WINDOW_MS, () => {
        connectionStore.dispatch({ type: 'reconnectWindowElapsed' });
        this.endAbandonedSession();
      });
    }
    connectionStore.dispatch({ type: 'linkLost', atMs: this.context.platform.clock.getMonotonicMs() });
  }

  /** A session whose monitor has not returned lasts as long as its recording. */
  private endAbandonedSession(): void {
    const isAbandoned = this.getConnection().phase === 'reconnecting' && !this.reconnectTimer.isPending;
    if (isAbandoned && !isRecorderBusy(this.context.stores.camera.getState())) void this.endSession('linkLost');
  }
}
