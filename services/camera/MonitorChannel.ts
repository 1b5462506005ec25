import type { CommandExecutor } from '@/services/camera/CommandExecutor';
import type { CommandRateLimiter } from '@/services/camera/CommandRateLimiter';
import { StatePublisher } from '@/services/camera/StatePublisher';
import { CleanupList } from '@/services/events/CleanupList';
import { isCommand, type Command } from '@/services/protocol/controlMessages';
import type { MessageMismatch } from '@/services/protocol/decodeControlMessage';
import type { RefusalReason, SessionEndReason } from '@/services/protocol/sessionTypes';
import { isLinkLive } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { shareEntitlement } from '@/services/session/shareEntitlement';
import type { PeerConnection, ReceivedMessage } from '@/services/transport/PeerConnection';

interface MonitorChannelListener {
  onSessionRequest(sessionId: string | null): void;
  onEntitlementChange(): void;
  onNewerMonitor(): void;
  onLeave(): void;
  onClose(): void;
}

/** The camera's end of one connection to a monitor. It carries out commands only after `startSession`. */
export class MonitorChannel {
  /** Null until the monitor's `entitlement` message arrives. */
  isMonitorPro: boolean | null = null;
  private state: 'authenticated' | 'requested' | 'live' = 'authenticated';
  private hasSkippedMessage = false;
  private readonly publisher: StatePublisher;
  private readonly cleanup = new CleanupList();

  constructor(
    private readonly context: RoleContext,
    readonly connection: PeerConnection,
    private readonly commands: CommandExecutor,
    private readonly rateLimiter: CommandRateLimiter,
    private readonly listener: MonitorChannelListener,
  ) {
    this.publisher = new StatePublisher(context, connection);
  }

  open(): void {
    this.cleanup.add(
      this.connection.onMessage((message) => this.handleMessage(message)),
      this.connection.onMismatch((mismatch) => this.handleMismatch(mismatch)),
      this.connection.onClose(() => {
        this.cleanup.runAll();
        this.listener.onClose();
      }),
      shareEntitlement(this.context.stores.entitlement, this.connection),
    );
    this.connection.startReceiving();
  }

  startSession(): void {
    this.state = 'live';
    this.cleanup.add(
      () => this.publisher.stop(),
      this.commands.onPhotoSaved((photo) => this.connection.sendMessage({ type: 'photo.saved', payload: photo })),
    );
    this.publisher.start();
  }

  /** Tells the monitor how the last recording and the session ended, then closes. */
  endSession(reason: SessionEndReason): void {
    this.publisher.sendRecordState();
    this.connection.sendMessage({ type: 'session.end', payload: { reason } });
    this.connection.close();
  }

  private handleMessage(message: ReceivedMessage): void {
    if (message.type === 'entitlement') {
      this.isMonitorPro = message.payload.pro;
      this.listener.onEntitlementChange();
    } else if (message.type === 'session.start' && this.state === 'authenticated' && this.isMonitorPro !== null) {
      this.state = 'requested';
      this.listener.onSessionRequest(message.payload.sessionId);
    } else if (message.type === 'session.end' && this.state === 'live') {
      this.listener.onLeave();
    } else if (isCommand(message)) {
      this.handleCommand(message, message.seq);
    }
  }

  /** A skipped message may be a command, which this version cannot tell, so each gets a result. */
  private handleMismatch({ seq, isSkipped }: MessageMismatch): void {
    if (!isSkipped) return;
    this.sendResult(seq, 'updateRequired');
    if (!this.hasSkippedMessage) this.listener.onNewerMonitor();
    this.hasSkippedMessage = true;
  }

  private handleCommand(command: Command, commandSeq: number): void {
    if (this.state !== 'live') this.sendResult(commandSeq, 'unavailable');
    else if (!this.rateLimiter.admitCommand(command)) this.sendResult(commandSeq, 'rateLimited');
    else void this.answerCommand(command, commandSeq);
  }

  private async answerCommand(command: Command, commandSeq: number): Promise<void> {
    const isLive = isLinkLive(this.context.stores.connection.getState());
    const refusalReason = isLive ? await this.commands.executeCommand(command) : 'unavailable';
    // A change of settings has been published already, and the monitor holds unchanged ones.
    if (command.type !== 'settings.set' && command.type !== 'focus.set') this.publisher.sendRecordState();
    this.sendResult(commandSeq, refusalReason);
  }

  private sendResult(commandSeq: number, refusalReason: RefusalReason | null): void {
    this.connection.sendMessage({ type: 'command.result', payload: { commandSeq, refusalReason } });
  }
}
