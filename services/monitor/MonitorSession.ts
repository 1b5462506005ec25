import type { CameraConnector } from '@/services/connection/CameraConnector';
import { CameraChannel } from '@/services/monitor/CameraChannel';
import type { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import { ReconnectLoop } from '@/services/monitor/ReconnectLoop';
import { ConnectError } from '@/services/pairing/ConnectError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import { RECONNECT_WINDOW_MS } from '@/services/session/reconnectTiming';
import { resetSession, type SessionStore } from '@/services/session/sessionStore';
import type { PeerConnection } from '@/services/transport/PeerConnection';

/** The monitor's side of a session: joining it, getting it back after a lost link, and leaving it. */
export class MonitorSession {
  private readonly store: SessionStore;
  private readonly reconnectLoop: ReconnectLoop;
  private channel: CameraChannel | null = null;
  /** True after Disconnect, while the camera saves its recording. */
  private isLeaving = false;
  /** True when the retries ran out, so the camera may still hold the session. */
  private canResume = false;
  private isCoveredByJoinDialog = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly connector: CameraConnector,
    private readonly replica: CameraStateReplica,
  ) {
    this.store = context.stores.session;
    this.reconnectLoop = new ReconnectLoop(
      context.platform.clock,
      (signal) => this.resumeSession(signal),
      (refusalReason) => {
        this.closeChannel();
        this.canResume = refusalReason === null;
        context.stores.connect.setState({ failureReason: refusalReason });
        this.showEnded('linkLost');
      },
    );
    context.platform.appLifecycle.onForegroundChange((isForeground) => this.handleForegroundChange(isForeground));
  }

  /** Null unless the session is live, so that no command waits for a link. */
  get liveChannel(): CameraChannel | null {
    return this.store.getState().connectionState === 'live' && !this.isLeaving ? this.channel : null;
  }

  /** Resolves when the camera has answered. Rejects with `ConnectError` when there is no session to show. */
  joinSession(connection: PeerConnection, sessionId: string | null): Promise<void> {
    this.closeChannel();
    this.store.setState({ peer: connection.peer, transport: connection.transport });
    return new Promise((resolve, reject) => {
      this.channel = new CameraChannel(this.context, connection, this.replica, {
        onSessionState: () => {
          this.reconnectLoop.stop();
          resolve();
        },
        onSessionEnd: (reason) => {
          this.channel = null;
          if (this.store.getState().connectionState === 'authenticated') {
            return reject(new ConnectError('refused', `session.end with reason ${reason} preceded session.state`));
          }
          this.handleSessionEnd(reason);
          resolve();
        },
        onLinkLost: () => {
          this.handleLinkLost();
          reject(new ConnectError('timeout', 'the connection closed before session.state arrived'));
        },
      });
      this.channel.requestSession(sessionId);
    });
  }

  /** Ends the session on both phones. During a recording, it waits until the camera has saved the file. */
  disconnect(): void {
    const channel = this.liveChannel;
    channel?.connection.sendMessage({ type: 'session.end', payload: { reason: 'monitorLeft' } });
    if (channel !== null && this.store.getState().recordingPhase !== 'idle') this.isLeaving = true;
    else this.leaveRole();
  }

  closeChannel(): void {
    this.channel?.close();
    this.channel = null;
  }

  private leaveRole(): void {
    const { video } = this.context.stores;
    this.reconnectLoop.stop();
    this.closeChannel();
    this.isLeaving = false;
    this.connector.release();
    resetSession(this.store);
    video.setState(video.getInitialState());
  }

  private handleSessionEnd(reason: SessionEndReason): void {
    if (this.isLeaving || reason === 'monitorLeft') return this.leaveRole();
    this.reconnectLoop.stop();
    this.canResume = false;
    this.showEnded(reason);
    this.store.setState({ proActive: false, proSource: null });
  }

  private handleLinkLost(): void {
    this.channel = null;
    // The camera may not have received the Disconnect, and would then record on unattended.
    this.isLeaving = false;
    if (this.store.getState().connectionState === 'live') this.startReconnecting();
  }

  /** Android counts its Wi-Fi join dialog as the background. New retries after it would reopen it without end. */
  private handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) this.isCoveredByJoinDialog = this.connector.isJoinPending;
    if (!isForeground || this.isCoveredByJoinDialog) return;

    const { role, connectionState } = this.store.getState();
    const hasLostLink = connectionState === 'reconnecting' || (connectionState === 'ended' && this.canResume);
    if (role === 'monitor' && hasLostLink) this.startReconnecting();
  }

  private startReconnecting(): void {
    this.closeChannel();
    const reconnectEndsAtMs = this.context.platform.clock.getMonotonicMs() + RECONNECT_WINDOW_MS;
    this.context.stores.connect.setState({ failureReason: null });
    this.store.setState({ connectionState: 'reconnecting', reconnectEndsAtMs, endReason: null, countdown: null });
    this.reconnectLoop.restart();
  }

  private async resumeSession(signal: AbortSignal): Promise<void> {
    const { peer, sessionId } = this.store.getState();
    if (peer === null) return;
    const connection = await this.connector.connectToPair(peer.deviceId, { signal, isRetry: true });
    if (signal.aborted) return connection.close();
    await this.joinSession(connection, sessionId);
  }

  private showEnded(endReason: SessionEndReason): void {
    this.store.setState({ connectionState: 'ended', endReason, freeEndsAtMs: null, reconnectEndsAtMs: null });
  }
}
