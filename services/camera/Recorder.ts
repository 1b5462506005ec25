import { getTierLimits } from '@/services/billing/proFeatures';
import { WATERMARK } from '@/services/billing/watermark';
import { ActiveTake } from '@/services/camera/ActiveTake';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import type { RecordingRecovery } from '@/services/camera/RecordingRecovery';
import type { StatusWatcher } from '@/services/camera/StatusWatcher';
import type { TakeJournal } from '@/services/camera/TakeJournal';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { SavedVideo } from '@/services/platform/CameraDevice';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { Recording, RecordingEndReason, RefusalReason } from '@/services/protocol/sessionTypes';
import type { TakeLabel } from '@/services/protocol/takeMessages';
import type { CameraState } from '@/services/session/cameraStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import {
  getMissingSoundSec,
  getVideoBitrateBps,
  MIN_STORAGE_TO_CONTINUE_MB,
  MIN_STORAGE_TO_START_MB,
} from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';

type RecordingField = 'recordingPhase' | 'recordingStartedAtMs' | 'takeNumber' | 'lastRecording' | 'isWatermarked';

interface ActiveRecording extends Pick<Recording, 'resolution' | 'watermarked'> {
  take: ActiveTake;
}

/** Starts, protects and saves recordings. It never looks at the link, so a lost link cannot stop one. */
export class Recorder {
  private readonly queue = new TaskQueue();
  private activeRecording: ActiveRecording | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, RecordingField>,
    private readonly notices: NoticeQueue,
    private readonly capture: CaptureCoordinator,
    private readonly statusWatcher: StatusWatcher,
    private readonly recovery: RecordingRecovery,
    private readonly journal: TakeJournal,
  ) {
    context.cleanup.add(
      context.platform.camera.onRecordingAborted(({ cause, video }) => this.finishRecording(cause, video)),
      watchSelection(
        context.stores.camera,
        (camera) => [camera.cameraStatus, camera.recordingPhase],
        () => this.protectRecording(),
      ),
    );
  }

  /** Changes nothing while a recording is running. */
  startRecording(label?: TakeLabel): Promise<RefusalReason | null> {
    return this.queue.enqueue(async () => {
      if (this.activeRecording !== null) return null;
      const refusalReason = await this.findRefusalReason();
      if (refusalReason !== null) return refusalReason;

      this.cameraWriter.setState({ recordingPhase: 'starting' });
      await this.recovery.waitUntilIdle();
      const hasStarted = await this.capture.runExclusively(async (isReady) => isReady && this.openFile(label));
      if (hasStarted) return null;
      this.cameraWriter.setState({ recordingPhase: 'idle' });
      return 'failed';
    });
  }

  /** Resolves when the file is saved. Changes nothing without a recording, and never rejects. */
  stopRecording(endReason: RecordingEndReason): Promise<void> {
    return this.queue.enqueue(async () => {
      if (this.activeRecording === null) return;
      const { camera, logError } = this.context.platform;
      this.cameraWriter.setState({ recordingPhase: 'saving' });
      this.activeRecording.take.markStopped(endReason);
      try {
        this.finishRecording(endReason, await camera.stopRecording());
      } catch (error) {
        logError('camera.stopRecording', error);
        if (getPlatformErrorCode(error) === 'ERR_RECORDING_FAILED') await this.waitForQueuedEvents();
        this.finishRecording('error', null);
      }
    });
  }

  async findRefusalReason(): Promise<RefusalReason | null> {
    await this.statusWatcher.refreshStatus();
    const { camera, connection } = this.context.stores;
    const isAvailable = isSessionInProgress(connection.getState()) && camera.getState().captureState !== 'interrupted';
    if (!isAvailable) return 'unavailable';
    return this.statusWatcher.getProtectionReason(MIN_STORAGE_TO_START_MB);
  }

  forgetLastRecording(): void {
    this.cameraWriter.setState({ lastRecording: null });
  }

  private async openFile(label?: TakeLabel): Promise<boolean> {
    const { camera, clock, logError } = this.context.platform;
    const { settings } = this.context.stores.camera.getState();
    const { isWatermarked } = getTierLimits(this.context.stores.tier.getState().proActive);
    const take = new ActiveTake(this.context, this.journal, label);
    try {
      const watermark = isWatermarked ? WATERMARK : null;
      const { rotationDegrees, firstFrameTimeMs } = await camera.startRecording({
        fileName: take.report.fileName,
        videoBitrateBps: getVideoBitrateBps(settings),
        watermark,
      });
      this.capture.rotationLock.setFileRotation(rotationDegrees);
      take.markStarted(firstFrameTimeMs);
    } catch (error) {
      logError('camera.startRecording', error);
      take.cancelTake();
      return false;
    }

    this.activeRecording = { take, resolution: settings.resolution, watermarked: isWatermarked };
    this.cameraWriter.setState({
      recordingPhase: 'recording',
      recordingStartedAtMs: clock.getMonotonicMs(),
      takeNumber: take.report.label.takeNumber,
      isWatermarked,
    });
    return true;
  }

  /** On iOS a rejection overtakes earlier events, such as the `onRecordingAborted` of a file that was just saved. */
  private waitForQueuedEvents(): Promise<void> {
    return new Promise((resolve) => this.context.platform.clock.startTimeout(0, resolve));
  }

  private protectRecording(): void {
    if (this.activeRecording === null) return;
    const reason = this.statusWatcher.getProtectionReason(MIN_STORAGE_TO_CONTINUE_MB);
    if (reason !== null) void this.stopRecording(reason);
  }

  /** Only the first call for a recording counts: native code can abort it while `stopRecording` is on its way. */
  private finishRecording(endReason: RecordingEndReason, video: SavedVideo | null): void {
    if (this.activeRecording === null) return;
    const nowMs = this.context.platform.clock.getMonotonicMs();
    const { recordingStartedAtMs } = this.context.stores.camera.getState();
    const durationMs = video?.durationMs ?? nowMs - (recordingStartedAtMs ?? nowMs);
    const { take, ...format } = this.activeRecording;
    const recording: Recording = {
      ...format,
      id: take.report.id,
      takeNumber: take.report.label.takeNumber,
      startedAt: take.report.startedAt,
      durationSec: Math.round(durationMs / 1000),
      galleryUri: video?.galleryUri ?? null,
      endReason,
      missingSoundSec: video === null ? 0 : getMissingSoundSec(video),
    };
    this.activeRecording = null;
    take.finishTake(endReason, video);
    this.cameraWriter.setState({ recordingPhase: 'idle', recordingStartedAtMs: null, lastRecording: recording });
    this.capture.rotationLock.setFileRotation(null);
    this.notices.reportRecording(recording);
    if (video === null) this.recovery.countUnsavedRecording();
  }
}
