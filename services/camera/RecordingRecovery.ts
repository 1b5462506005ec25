import type { RecoveryState } from '@/services/camera/recoveryStore';
import type { TakeJournal } from '@/services/camera/TakeJournal';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { SavedVideo, UnsavedFile } from '@/services/platform/CameraDevice';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import { isRecorderBusy, type CameraState } from '@/services/session/cameraStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { RestartableTimer } from '@/services/time/RestartableTimer';

const RETRY_INTERVAL_MS = 10_000;

/** Puts recordings that a crash or a failed save left behind in the gallery, and retries until none is left. */
export class RecordingRecovery {
  private readonly queue = new TaskQueue();
  private readonly retryTimer: RestartableTimer;

  constructor(
    private readonly context: ServiceContext<{ camera: CameraState; recovery: RecoveryState }>,
    private readonly recoveryWriter: StoreWriter<RecoveryState>,
    private readonly journal: TakeJournal,
  ) {
    this.retryTimer = new RestartableTimer(context.platform.clock);
  }

  /** Never rejects. */
  recoverRecordings(): Promise<void> {
    return this.queue.enqueue(() => this.runAttempt());
  }

  /** Reports a failed save at once, because a retake can postpone the next attempt until its own end. */
  countUnsavedRecording(): void {
    this.recoveryWriter.setState({ unsavedCount: this.context.stores.recovery.getState().unsavedCount + 1 });
    this.retryLater();
  }

  /** Resolves when no native recovery call is running. None starts while the recorder is busy. */
  waitUntilIdle(): Promise<void> {
    return this.queue.enqueue(async () => {});
  }

  deleteDamagedFiles(): Promise<void> {
    return this.queue.enqueue(() => this.runAttempt(this.context.stores.recovery.getState().damagedFiles));
  }

  dismissRecoveredVideos(): void {
    this.recoveryWriter.setState({ recoveredVideos: [] });
  }

  private retryLater(): void {
    this.retryTimer.restart(RETRY_INTERVAL_MS, () => void this.recoverRecordings());
  }

  private async runAttempt(filesToDelete: UnsavedFile[] = []): Promise<void> {
    const { camera, logError } = this.context.platform;
    // Native code would take the open file for an abandoned one.
    if (isRecorderBusy(this.context.stores.camera.getState())) return this.retryLater();
    try {
      for (const { fileUri } of filesToDelete) await camera.deleteUnsavedFile(fileUri);
      this.addRecoveredVideos(await camera.recoverRecordings());
      const files = await camera.listUnsavedFiles();
      const damagedFiles = files.filter((file) => !file.isPlayable);
      const unsavedCount = files.length - damagedFiles.length;
      this.recoveryWriter.setState({ damagedFiles, unsavedCount });
      if (unsavedCount > 0) this.retryLater();
      await this.reconcileJournal();
    } catch (error) {
      logError('camera.recoverRecordings', error);
      this.retryLater();
    }
  }

  private addRecoveredVideos(videos: SavedVideo[]): void {
    const lastRecoveredVideo = videos.at(-1);
    if (lastRecoveredVideo === undefined) return;
    const { recoveredVideos } = this.context.stores.recovery.getState();
    this.recoveryWriter.setState({ recoveredVideos: [...recoveredVideos, ...videos], lastRecoveredVideo });
    for (const video of videos) this.journal.markRecovered(video);
  }

  /** The app can end after the gallery has accepted a video and before the journal has stored that. */
  private async reconcileJournal(): Promise<void> {
    for (const { fileName } of this.journal.listUnsavedReports()) {
      const video = await this.context.platform.camera.findSavedVideo(fileName);
      if (video) this.journal.markRecovered(video);
    }
  }
}
