import { CleanupList } from '@/services/events/CleanupList';
import type { ControlMessage, Payload } from '@/services/protocol/controlMessages';
import { ClipRecorder } from '@/services/replay/ClipRecorder';
import { MediaDownloader } from '@/services/replay/MediaDownloader';
import type { ReplayCache } from '@/services/replay/ReplayCache';
import { isReplaying, type ReplayState } from '@/services/replay/replayStore';
import { isRecorderBusy } from '@/services/session/cameraStore';
import type { RoleContext } from '@/services/session/RoleContext';
import { watchSelection } from '@/services/state/watchSelection';
import type { TakeLog } from '@/services/takes/TakeLog';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import type { VideoReceiver } from '@/services/video/VideoReceiver';

export interface TakeChannelDependencies {
  takeLog: TakeLog;
  replayCache: ReplayCache;
}

/** Fills the take log and the replay cache from one connection, and pauses its live picture during a replay. */
export class TakeChannel {
  private readonly cleanup = new CleanupList();
  private clipRecorder: ClipRecorder | null = null;

  constructor(
    private readonly context: RoleContext<{ replay: ReplayState }>,
    private readonly connection: PeerConnection,
    videoReceiver: VideoReceiver,
    private readonly dependencies: TakeChannelDependencies,
  ) {
    const { camera, replay } = context.stores;
    const downloader = new MediaDownloader(context, connection, dependencies.replayCache);
    videoReceiver.setPaused(isReplaying(replay.getState()));
    this.cleanup.add(
      () => downloader.stop(),
      () => this.stopCaching(),
      connection.onMessage((message) => this.handleMessage(message)),
      videoReceiver.onBody((body) => this.clipRecorder?.addBody(body)),
      watchSelection(replay, isReplaying, (isPaused) => videoReceiver.setPaused(isPaused)),
      // A take whose file does not open has no report.
      watchSelection(camera, isRecorderBusy, (isBusy) => {
        if (!isBusy) this.stopCaching();
      }),
    );
  }

  stop(): void {
    this.cleanup.runAll();
  }

  private handleMessage({ type, payload }: ControlMessage): void {
    if (type === 'take.report') void this.applyReport(payload);
    if (type !== 'take.timing') return;
    this.stopCaching();
    const clip = this.dependencies.replayCache.getClip(payload.takeId);
    this.clipRecorder = new ClipRecorder(this.context, this.connection, clip, payload);
  }

  /** Without an acknowledgement, the camera repeats the report on the next connection. */
  private async applyReport(payload: Payload<'take.report'>): Promise<void> {
    const { takeLog, replayCache } = this.dependencies;
    const { id: takeId, status } = payload.report;
    if (status !== 'recording' && takeId === this.clipRecorder?.timing.takeId) this.stopCaching();
    takeLog.applyReport(payload.report, this.connection.peer.name, payload.firstFrameOffsetMs);
    replayCache.applyReport(payload);
    if (await takeLog.saveChanges()) this.connection.sendMessage({ type: 'take.ack', payload: { takeId, status } });
  }

  private stopCaching(): void {
    this.clipRecorder?.stop();
    this.clipRecorder = null;
  }
}
