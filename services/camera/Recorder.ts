import { getTierLimits } from '@/services/billing/proFeatures';
import type { CaptureCoordinator } from '@/services/camera/CaptureCoordinator';
import type { RecordingRecovery } from '@/services/camera/RecordingRecovery';
import type { StatusWatcher } from '@/services/camera/StatusWatcher';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { SavedVideo, Watermark } from '@/services/platform/CameraDevice';
import { getPlatformErrorCode } from '@/services/platform/PlatformError';
import type { Recording, RecordingEndReason, RefusalReason } from '@/services/protocol/sessionTypes';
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

const WATERMARK: Watermark = { text: 'Viewpair', fontSizeFraction: 0.04, marginFraction: 0.035, opacity: 0.8 };

type RecordingField = 'recordingPhase' | 'recordingStartedAtMs' | 'takeNumber' | 'lastRecording' | 'isWatermarked';
type ActiveRecording = Omit<Recording, 'durationSec' | 'galleryUri' | 'endReason' | 'missingSoundSec'>;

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
  startRecording(): Promise<RefusalReason | null> {
    return this.queue.enqueue(async () => {
      if (this.activeRecording !== null) return null;
      const refusalReason = await this.findRefusalReason();
      if (refusalReason !== null) return refusalReason;

      this.cameraWriter.setState({ recordingPhase: 'starting' });
      await this.recovery.waitUntilIdle();
      const hasStarted = await this.capture.runExclusively(async (isReady) => isReady && this.openFile());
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

  private async openFile(): Promise<boolean> {
    const { camera, clock, random, logError } = this.context.platform;
    const { settings, takeNumber } = this.context.stores.camera.getState();
    const { isWatermarked } = getTierLimits(this.context.stores.tier.getState().proActive);
    try {
      const watermark = isWatermarked ? WATERMARK : null;
      const { rotationDegrees } = await camera.startRecording({
        videoBitrateBps: getVideoBitrateBps(settings),
        watermark,
      });
      this.capture.rotationLock.setFileRotation(rotationDegrees);
    } catch (error) {
      logError('camera.startRecording', error);
      return false;
    }

    this.activeRecording = {
      id: random.createUuid(),
      takeNumber: takeNumber + 1,
      startedAt: clock.getDate().toISOString(),
      resolution: settings.resolution,
      watermarked: isWatermarked,
    };
    this.cameraWriter.setState({
      recordingPhase: 'recording',
      recordingStartedAtMs: clock.getMonotonicMs(),
      takeNumber: this.activeRecording.takeNumber,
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
    const recording: Recording = {
      ...this.activeRecording,
      durationSec: Math.round(durationMs / 1000),
      galleryUri: video?.galleryUri ?? null,
      endReason,
      missingSoundSec: video === null ? 0 : getMissingSoundSec(video),
    };
    this.activeRecording = null;
    this.cameraWriter.setState({ recordingPhase: 'idle', recordingStartedAtMs: null, lastRecording: recording });
    this.capture.rotationLock.setFileRotation(null);
    this.notices.reportRecording(recording);
    if (video === null) this.recovery.countUnsavedRecording();
  }
}
