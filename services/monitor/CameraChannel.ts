import { CleanupList } from '@/services/events/CleanupList';
import type { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import { SettingsCoalescer, type SettingsRequest } from '@/services/monitor/SettingsCoalescer';
import { TakeChannel, type TakeChannelDependencies } from '@/services/monitor/TakeChannel';
import type { Command, ControlMessage } from '@/services/protocol/controlMessages';
import type { MessageMismatch } from '@/services/protocol/decodeControlMessage';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import type { ReplayState } from '@/services/replay/replayStore';
import type { CameraState } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { shareEntitlement } from '@/services/session/shareEntitlement';
import type { StoreWriter } from '@/services/state/storeAccess';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { VideoReceiver } from '@/services/video/VideoReceiver';
import type { VideoState } from '@/services/video/videoStore';

/** The camera answers at once, unless it is still saving the previous session's recording. */
const SESSION_REQUEST_TIMEOUT_MS = 8000;
/** Without one of these, the monitor would say something false about the session or the recording. */
const ESSENTIAL_MESSAGE_TYPES = ['session.state', 'record.state'];

export interface CameraChannelDependencies extends TakeChannelDependencies {
  replica: CameraStateReplica;
  notices: NoticeQueue;
  settingsWriter: StoreWriter<CameraState, 'settings'>;
  videoWriter: StoreWriter<VideoState>;
}

interface CameraChannelListener {
  onSessionState(sessionId: string): void;
  onSessionEnd(reason: SessionEndReason): void;
  /** One phone cannot read a message that the session depends on. */
  onUpdateRequired(): void;
  /** Not called after `close`, `onSessionEnd` or `onUpdateRequired`. */
  onLinkLost(unansweredSettings: SettingsRequest | null): void;
}

/** The monitor's end of one connection to a camera. */
export class CameraChannel {
  readonly settings: SettingsCoalescer;
  private readonly cleanup = new CleanupList();
  /** Pending until the camera has reported its session. */
  private readonly requestTimer: RestartableTimer;
  private readonly unansweredStartSeqs = new Set<number>();
  private readonly unansweredPhotoSeqs = new Set<number>();
  private hasShownUpdateNotice = false;

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState; video: VideoState }>,
    readonly connection: PeerConnection,
    private readonly dependencies: CameraChannelDependencies,
    private readonly listener: CameraChannelListener,
  ) {
    this.requestTimer = new RestartableTimer(context.platform.clock);
    this.settings = new SettingsCoalescer(context, dependencies.settingsWriter, dependencies.notices, connection);
  }

  /** True while the camera may have started a take that it has not yet reported. */
  get hasUnansweredStart(): boolean {
    return this.unansweredStartSeqs.size > 0;
  }

  /** A `sessionId` resumes only that session. Null joins the camera's session, or starts one. */
  requestSession(sessionId: string | null): void {
    const { connection } = this;
    const videoReceiver = new VideoReceiver(this.context, this.dependencies.videoWriter, connection);
    videoReceiver.start();
    const takeChannel = new TakeChannel(this.context, connection, videoReceiver, this.dependencies);
    this.cleanup.add(
      () => takeChannel.stop(),
      () => videoReceiver.stop(),
      () => this.requestTimer.cancel(),
      () => this.settings.discardChanges(),
      connection.onMessage((message) => this.handleMessage(message)),
      connection.onMismatch((mismatch) => this.handleMismatch(mismatch)),
      connection.onClose(() => this.handleLinkLost()),
      shareEntitlement(this.context.stores.entitlement, connection),
    );
    connection.sendMessage({ type: 'session.start', payload: { sessionId } });
    this.requestTimer.restart(SESSION_REQUEST_TIMEOUT_MS, () => connection.close());
    connection.startReceiving();
  }

  sendCommand(command: Command): void {
    const seq = this.connection.sendMessage(command);
    if (command.type === 'record.start' || command.type === 'record.retake') this.unansweredStartSeqs.add(seq);
    if (command.type === 'photo.take') this.unansweredPhotoSeqs.add(seq);
  }

  close(): void {
    this.cleanup.runAll();
    this.connection.close();
  }

  private handleLinkLost(): void {
    const { notices, replica } = this.dependencies;
    const unansweredSettings = this.settings.getUnansweredRequest();
    this.cleanup.runAll();
    replica.handleLinkLost(this.hasUnansweredStart);
    if (this.unansweredPhotoSeqs.size > 0) notices.addNotice({ kind: 'photoUnconfirmed' });
    this.listener.onLinkLost(unansweredSettings);
  }

  private reportTransport(): void {
    const { notices } = this.dependencies;
    const { transport, peer } = this.connection;
    const selectedTransport = peer.selectedTransport ?? transport;
    if (selectedTransport === transport) notices.dismissNotice('transportFallback');
    else notices.addNotice({ kind: 'transportFallback', transport, selectedTransport });
  }

  private closeForUpdate(): void {
    this.close();
    this.dependencies.replica.handleLinkLost(this.hasUnansweredStart);
    this.listener.onUpdateRequired();
  }

  private handleMismatch({ type, isSkipped }: MessageMismatch): void {
    if (isSkipped && ESSENTIAL_MESSAGE_TYPES.includes(type)) return this.closeForUpdate();
    if (!this.hasShownUpdateNotice) this.dependencies.notices.addNotice({ kind: 'newerPeer' });
    this.hasShownUpdateNotice = true;
  }

  private handleMessage(message: ControlMessage): void {
    this.dependencies.replica.applyMessage(message);
    switch (message.type) {
      case 'settings.state':
        return this.settings.confirmSettings(message.payload.settings);
      case 'command.result':
        this.unansweredStartSeqs.delete(message.payload.commandSeq);
        this.unansweredPhotoSeqs.delete(message.payload.commandSeq);
        if (this.requestTimer.isPending && message.payload.refusalReason === 'updateRequired')
          return this.closeForUpdate();
        return this.settings.completeCommand(message.payload.commandSeq, message.payload.refusalReason === null);
      case 'session.state':
        if (this.requestTimer.isPending) this.reportTransport();
        this.requestTimer.cancel();
        return this.listener.onSessionState(message.payload.sessionId);
      case 'session.end':
        this.close();
        return this.listener.onSessionEnd(message.payload.reason);
    }
  }
}
