import { CleanupList } from '@/services/events/CleanupList';
import type { CameraStateReplica } from '@/services/monitor/CameraStateReplica';
import { SettingsCoalescer } from '@/services/monitor/SettingsCoalescer';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import type { SessionEndReason } from '@/services/protocol/sessionTypes';
import type { CameraState } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';
import { shareEntitlement } from '@/services/session/shareEntitlement';
import type { StoreWriter } from '@/services/state/storeAccess';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { VideoReceiver } from '@/services/video/VideoReceiver';
import type { VideoState } from '@/services/video/videoStore';

export interface CameraChannelDependencies {
  replica: CameraStateReplica;
  notices: NoticeQueue;
  settingsWriter: StoreWriter<CameraState, 'settings'>;
  videoWriter: StoreWriter<VideoState>;
}

interface CameraChannelListener {
  onSessionState(sessionId: string): void;
  onSessionEnd(reason: SessionEndReason): void;
  /** Not called after `close` or `onSessionEnd`. */
  onLinkLost(): void;
}

/** The monitor's end of one connection to a camera. */
export class CameraChannel {
  readonly settings: SettingsCoalescer;
  private readonly cleanup = new CleanupList();

  constructor(
    private readonly context: RoleContext<{ video: VideoState }>,
    readonly connection: PeerConnection,
    private readonly dependencies: CameraChannelDependencies,
    private readonly listener: CameraChannelListener,
  ) {
    this.settings = new SettingsCoalescer(context, dependencies.settingsWriter, dependencies.notices, connection);
  }

  /** A `sessionId` resumes only that session. Null joins the camera's session, or starts one. */
  requestSession(sessionId: string | null): void {
    const { connection } = this;
    const videoReceiver = new VideoReceiver(this.context, this.dependencies.videoWriter, connection);
    videoReceiver.start();
    this.cleanup.add(
      () => videoReceiver.stop(),
      () => this.settings.discardChanges(),
      connection.onMessage((message) => this.handleMessage(message)),
      connection.onClose(() => {
        this.cleanup.runAll();
        this.listener.onLinkLost();
      }),
      shareEntitlement(this.context.stores.entitlement, connection),
    );
    connection.sendMessage({ type: 'session.start', payload: { sessionId } });
    connection.startReceiving();
  }

  close(): void {
    this.cleanup.runAll();
    this.connection.close();
  }

  private handleMessage(message: ControlMessage): void {
    this.dependencies.replica.applyMessage(message);
    switch (message.type) {
      case 'settings.state':
        return this.settings.confirmSettings(message.payload.settings);
      case 'command.result':
        return this.settings.completeCommand(message.payload.commandSeq);
      case 'session.state':
        return this.listener.onSessionState(message.payload.sessionId);
      case 'session.end':
        this.close();
        return this.listener.onSessionEnd(message.payload.reason);
    }
  }
}
