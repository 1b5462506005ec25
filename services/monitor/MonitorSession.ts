import type { CameraConnector } from '@/services/connection/CameraConnector';
import { CameraChannel, type CameraChannelDependencies } from '@/services/monitor/CameraChannel';
import { ReconnectLoop } from '@/services/monitor/ReconnectLoop';
import { SettingsRetry } from '@/services/monitor/SettingsRetry';
import { ConnectError, type ConnectFailureReason } from '@/services/pairing/ConnectError';
import type { Command } from '@/services/protocol/controlMessages';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import type { ReplayState } from '@/services/replay/replayStore';
import { isTakeUnderway } from '@/services/session/cameraStore';
import { isLinkLive, isSessionInProgress, type ConnectionStore } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { VideoState } from '@/services/video/videoStore';

interface MonitorSessionDependencies extends CameraChannelDependencies {
  connectionStore: ConnectionStore;
  connector: CameraConnector;
  /** Called with the reason why the retries failed, and with null when they start or the camera stays unreachable. */
  onRetryOutcome(failureReason: ConnectFailureReason | null): void;
}

/** The monitor's side of a session: joining it, getting it back after a lost link, and leaving it. */
export class MonitorSession {
  private readonly store: ConnectionStore;
  private readonly reconnectLoop: ReconnectLoop;
  private readonly settingsRetry: SettingsRetry;
  private channel: CameraChannel | null = null;
  /** True after Disconnect, while the camera ends its take. */
  private isLeaving = false;
  /** True when the retries ran out, so the camera may still hold the session. */
  private canResume = false;
  /** True when the last retry reached the camera phone, but no app there. */
  private isCameraClosed = false;
  private isCoveredByJoinDialog = false;

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState; video: VideoState }>,
    private readonly dependencies: MonitorSessionDependencies,
  ) {
    this.store = dependencies.connectionStore;
    this.settingsRetry = new SettingsRetry(context, dependencies.notices);
    this.reconnectLoop = new ReconnectLoop(
      context.platform.clock,
      (signal) => this.resumeSession(signal),
      (reason) => this.handleRetryFailure(reason),
      (refusalReason) => this.handleRetriesFailed(refusalReason),
    );
    context.cleanup.add(
      context.platform.appLifecycle.onForegroundChange((isForeground) => this.handleForegroundChange(isForeground)),
      () => this.reconnectLoop.stop(),
      () => this.closeChannel(),
    );
  }

  /** Null unless the session is live, so that no command waits for a link. */
  get liveChannel(): CameraChannel | null {
    return isLinkLive(this.store.getState()) && !this.isLeaving ? this.channel : null;
  }

  sendCommand(command: Command): void {
    this.liveChannel?.sendCommand(command);
  }

  startAttempt(): void {
    this.store.dispatch({ type: 'attemptStarted' });
  }

  /** Resolves when the camera has answered. Rejects with `ConnectError` when there is no session to show. */
  completeAttempt(connection: PeerConnection): Promise<void> {
    this.dependencies.notices.dismissAllNotices();
    this.store.dispatch({ type: 'peerAuthenticated' });
    return this.joinSession(connection, null);
  }

  /** Returns to the ended session that "Start again" was pressed on, or else leaves the monitor role. */
  abandonAttempt(): void {
    this.closeChannel();
    this.store.dispatch({ type: 'attemptEnded' });
  }

  /** Ends the session on both phones. If a take or its timer may be running, it waits until the camera ends that. */
  disconnect(): void {
    const channel = this.liveChannel;
    channel?.connection.sendMessage({ type: 'session.end', payload: { reason: 'monitorLeft' } });
    const mayBeRecording = channel?.hasUnansweredStart || isTakeUnderway(this.context.stores.camera.getState());
    if (channel !== null && mayBeRecording) this.isLeaving = true;
    else this.leaveRole();
  }

  private joinSession(connection: PeerConnection, requestedSessionId: string | null): Promise<void> {
    const { peer, transport } = connection;
    this.closeChannel();
    return new Promise((resolve, reject) => {
      this.channel = new CameraChannel(this.context, connection, this.dependencies, {
        onSessionState: (sessionId) => {
          this.store.dispatch({ type: 'sessionJoined', sessionId, peer, transport });
          this.reconnectLoop.stop();
          if (this.liveChannel) this.settingsRetry.retryRequest(this.liveChannel.settings);
          resolve();
        },
        onSessionEnd: (reason) => {
          this.channel = null;
          if (this.store.getState().phase === 'authenticated') {
            return reject(new ConnectError('refused', `session.end with reason ${reason} preceded session.state`));
          }
          this.handleSessionEnd(reason);
          resolve();
        },
        onUpdateRequired: () => {
          this.reconnectLoop.stop();
          if (isSessionInProgress(this.store.getState())) this.handleRetriesFailed('version');
          reject(new ConnectError('version', 'one phone cannot read a message that the session depends on'));
        },
        onLinkLost: (unansweredSettings) => {
          if (unansweredSettings) this.settingsRetry.storeRequest(unansweredSettings);
          this.handleLinkLost();
          reject(new ConnectError('refused', 'the connection closed before session.state arrived'));
        },
      });
      this.channel.requestSession(requestedSessionId);
    });
  }

  private leaveRole(): void {
    this.store.dispatch({ type: 'roleLeft' });
    this.dependencies.connector.release();
  }

  private closeChannel(): void {
    this.channel?.close();
    this.channel = null;
  }

  private handleSessionEnd(reason: SessionEndReason): void {
    if (this.isLeaving || reason === 'monitorLeft') return this.leaveRole();
    this.reconnectLoop.stop();
    this.canResume = false;
    this.store.dispatch({ type: 'sessionEnded', reason });
    this.dependencies.replica.forgetTier();
  }

  private handleLinkLost(): void {
    this.channel = null;
    // The camera may not have received the Disconnect, and would then record on unattended.
    this.isLeaving = false;
    if (isLinkLive(this.store.getState())) this.startReconnecting('linkLost');
  }

  /** Android counts its Wi-Fi join dialog as the background. New retries after it would reopen it without end. */
  private handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) this.isCoveredByJoinDialog = this.dependencies.connector.isJoinPending;
    if (!isForeground || this.isCoveredByJoinDialog) return;

    const { phase } = this.store.getState();
    if (phase === 'reconnecting' || (phase === 'ended' && this.canResume)) this.startReconnecting('retriesRestarted');
  }

  private startReconnecting(eventType: 'linkLost' | 'retriesRestarted'): void {
    this.closeChannel();
    this.isCameraClosed = false;
    this.dependencies.onRetryOutcome(null);
    this.store.dispatch({ type: eventType, atMs: this.context.platform.clock.getMonotonicMs() });
    this.reconnectLoop.restart();
  }

  private async resumeSession(signal: AbortSignal): Promise<void> {
    const { peer, sessionId } = this.store.getState();
    if (peer === null) return;
    const connection = await this.dependencies.connector.connectToPair(peer.deviceId, { signal, isRetry: true });
    if (signal.aborted) return connection.close();
    await this.joinSession(connection, sessionId);
  }

  private handleRetryFailure(reason: ConnectFailureReason): void {
    this.isCameraClosed = reason === 'refused';
    this.dependencies.replica.handleRetryFailure(reason);
  }

  private handleRetriesFailed(refusalReason: ConnectFailureReason | null): void {
    this.closeChannel();
    this.canResume = refusalReason === null;
    this.dependencies.onRetryOutcome(refusalReason ?? (this.isCameraClosed ? 'refused' : null));
    this.store.dispatch({ type: 'sessionEnded', reason: 'linkLost' });
    this.dependencies.replica.forgetFreeDeadline();
  }
}
