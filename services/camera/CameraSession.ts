import { FREE_LIMITS } from '@/services/billing/proFeatures';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import type { CommandExecutor } from '@/services/camera/CommandExecutor';
import { MonitorChannel } from '@/services/camera/MonitorChannel';
import type { Recorder } from '@/services/camera/Recorder';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import { RECONNECT_WINDOW_MS } from '@/services/session/reconnectTiming';
import { isCameraInSession, type SessionStore } from '@/services/session/sessionStore';
import { getProSource } from '@/services/session/shareEntitlement';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** Begins, resumes and ends sessions on the camera, which decides their tier and their free deadline. */
export class CameraSession {
  private readonly store: SessionStore;
  /** Ending waits for the recording to be saved, and the next session waits for that. */
  private readonly transitions = new TaskQueue();
  private readonly freeTimer: RestartableTimer;
  private readonly reconnectTimer: RestartableTimer;
  private channel: MonitorChannel | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly capture: CaptureCoordinator,
    private readonly recorder: Recorder,
    private readonly commands: CommandExecutor,
  ) {
    this.store = context.stores.session;
    this.freeTimer = new RestartableTimer(context.platform.clock);
    this.reconnectTimer = new RestartableTimer(context.platform.clock);
    context.stores.entitlement.subscribe(() => this.updatePro());
    watchSelection(
      this.store,
      (session) => session.recordingPhase,
      () => this.endAbandonedSession(),
    );
  }

  /** True while the session or the connection belongs to a monitor other than `deviceId`. */
  isBusyFor(deviceId: string): boolean {
    const monitor = this.isInProgress() ? this.store.getState().peer : this.channel?.connection.peer;
    return monitor ? monitor.deviceId !== deviceId : false;
  }

  /** Replaces the same monitor's previous connection. */
  acceptConnection(connection: PeerConnection): void {
    if (this.isBusyFor(connection.peer.deviceId)) return connection.close();
    this.closeConnection();
    const channel = new MonitorChannel(this.context, connection, this.commands, {
      onSessionRequest: (sessionId) =>
        void this.transitions.enqueue(async () => this.answerRequest(channel, sessionId)),
      onEntitlementChange: () => this.updatePro(),
      onLeave: () => void this.endSession('monitorLeft'),
      onClose: () => this.handleClose(),
    });
    this.channel = channel;
    if (this.store.getState().connectionState === 'advertising') {
      this.store.setState({ connectionState: 'authenticated' });
    }
    channel.open();
  }

  closeConnection(): void {
    this.channel?.connection.close();
  }

  /** Resolves when any recording is saved and capture has stopped. Never rejects. */
  endSession(reason: SessionEndReason): Promise<void> {
    return this.transitions.enqueue(async () => {
      if (!this.isInProgress()) return;
      const channel = this.channel;
      this.freeTimer.cancel();
      this.reconnectTimer.cancel();
      this.capture.setConnection(null);
      this.store.setState({ connectionState: 'ended', endReason: reason, reconnectEndsAtMs: null });

      await this.recorder.stopRecording(reason === 'limit' ? 'limit' : 'link');
      channel?.endSession(reason);
      this.store.setState({ proActive: false, proSource: null, freeEndsAtMs: null });
      this.capture.setPaused('resting', false);
      await this.capture.synchronizeHardware();
    });
  }

  private isInProgress(): boolean {
    return isCameraInSession(this.store.getState());
  }

  private answerRequest(channel: MonitorChannel, requestedSessionId: string | null): void {
    if (channel !== this.channel) return;
    const { sessionId, endReason } = this.store.getState();
    // This app has restarted, or has left the camera role, since the requested session.
    if (requestedSessionId !== null && requestedSessionId !== sessionId) return channel.endSession('cameraLeft');
    if (requestedSessionId !== null && endReason !== null) return channel.endSession(endReason);

    const { peer, transport } = channel.connection;
    if (!this.isInProgress()) this.beginSession(peer.deviceId);
    this.reconnectTimer.cancel();
    this.store.setState({ connectionState: 'live', peer, transport, reconnectEndsAtMs: null });
    this.updatePro();
    channel.startSession();
    this.capture.setConnection(channel.connection);
  }

  private beginSession(monitorDeviceId: string): void {
    const { clock, random } = this.context.platform;
    const { peer: previousMonitor, lastRecording } = this.store.getState();
    this.freeTimer.restart(FREE_LIMITS.sessionDurationMs, () => void this.endSession('limit'));
    this.store.setState({
      sessionId: random.createUuid(),
      endReason: null,
      freeEndsAtMs: clock.getMonotonicMs() + FREE_LIMITS.sessionDurationMs,
      notices: [],
      // A monitor that lost the link during the previous session has yet to learn how its recording ended.
      lastRecording: previousMonitor?.deviceId === monitorDeviceId ? lastRecording : null,
    });
  }

  /** Once either phone has reported Pro, it lasts until the session ends. */
  private updatePro(): void {
    const { entitlement } = this.context.stores;
    const hasPro = entitlement.getState().pro || this.channel?.isMonitorPro === true;
    if (!hasPro || !this.isInProgress()) return;
    this.freeTimer.cancel();
    this.store.setState({ proActive: true, proSource: getProSource(entitlement), freeEndsAtMs: null });
  }

  private handleClose(): void {
    this.channel = null;
    this.capture.setConnection(null);
    const { connectionState } = this.store.getState();
    if (connectionState === 'authenticated') this.store.setState({ connectionState: 'advertising' });
    if (connectionState !== 'live') return;

    this.reconnectTimer.restart(RECONNECT_WINDOW_MS, () => {
      this.store.setState({ reconnectEndsAtMs: null });
      this.endAbandonedSession();
    });
    const reconnectEndsAtMs = this.context.platform.clock.getMonotonicMs() + RECONNECT_WINDOW_MS;
    this.store.setState({ connectionState: 'reconnecting', reconnectEndsAtMs });
  }

  /** A session whose monitor has not returned lasts as long as its recording. */
  private endAbandonedSession(): void {
    const { role, connectionState, recordingPhase } = this.store.getState();
    const isAbandoned = role === 'camera' && connectionState === 'reconnecting' && !this.reconnectTimer.isPending;
    if (isAbandoned && recordingPhase === 'idle') void this.endSession('linkLost');
  }
}
