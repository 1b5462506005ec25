import { getTierLimits, isFeatureLocked } from '@/services/billing/proFeatures';
import { DetailRequest } from '@/services/camera/DetailRequest';
import { LocalStream } from '@/services/camera/LocalStream';
import { PreviewStream } from '@/services/camera/PreviewStream';
import { RotationLock } from '@/services/camera/RotationLock';
import { SensorControl } from '@/services/camera/SensorControl';
import { TaskQueue } from '@/services/events/TaskQueue';
import type { StreamFormat } from '@/services/platform/VideoSource';
import type { CaptureState } from '@/services/protocol/sessionTypes';
import { hasOpenFile, type CameraState } from '@/services/session/cameraStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import { isThermalThrottled } from '@/services/session/recordingRules';
import type { RoleContext } from '@/services/session/RoleContext';
import type { TierState } from '@/services/session/tierStore';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { PeerConnection } from '@/services/transport/PeerConnection';

const CAMERA_PREVIEW_SHORT_SIDE_PX = 720;
const DETAILED_PREVIEW_SHORT_SIDE_PX = 1080;
const MIRRORING_FPS = 30;
/** Android's camera service takes a few seconds to return after it has died. */
const RESTART_RETRY_DELAY_MS = 2000;

/** The reasons why no picture flows, in the order in which they are reported. */
const PAUSE_REASONS = ['resting', 'screenLocked', 'interrupted', 'failed'] as const satisfies CaptureState[];
type PauseReason = (typeof PAUSE_REASONS)[number];

function getStreamFormat(
  { mode, settings, cameraStatus }: CameraState,
  { proActive }: TierState,
  isDetailRequested: boolean,
): StreamFormat {
  if (mode === 'mirror') return { shortSidePx: getTierLimits(proActive).mirrorShortSidePx, fps: MIRRORING_FPS };
  const isDetailed =
    isDetailRequested &&
    !isFeatureLocked('magnifier', proActive) &&
    !isThermalThrottled(cameraStatus) &&
    settings.resolution !== '720p';
  return { shortSidePx: isDetailed ? DETAILED_PREVIEW_SHORT_SIDE_PX : CAMERA_PREVIEW_SHORT_SIDE_PX, fps: settings.fps };
}

/** Makes the sensor and the preview stream follow the session, one hardware call at a time. */
export class CaptureCoordinator {
  readonly rotationLock: RotationLock;
  private readonly hardwareQueue = new TaskQueue();
  private readonly pauseReasons = new Set<PauseReason>();
  private readonly sensor: SensorControl;
  private readonly previewStream: PreviewStream;
  private readonly localStream: LocalStream;
  private readonly detailRequest: DetailRequest;
  private readonly restartTimer: RestartableTimer;
  private connection: PeerConnection | null = null;
  private isViewfinderOpen = false;
  private queuedSynchronization: Promise<boolean> | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'captureState' | 'sensorValues' | 'isCameraTurned'>,
  ) {
    const { platform, stores, cleanup } = context;
    this.rotationLock = new RotationLock(platform.camera, cameraWriter);
    this.sensor = new SensorControl(platform.camera);
    this.previewStream = new PreviewStream(context);
    this.localStream = new LocalStream(platform.camera);
    this.restartTimer = new RestartableTimer(platform.clock);

    const synchronizeHardware = (): void => void this.synchronizeHardware();
    this.detailRequest = new DetailRequest(platform.clock, this.previewStream, synchronizeHardware);
    cleanup.add(
      () => this.detailRequest.setRequested(false),
      platform.camera.onSensorValues((sensorValues) => cameraWriter.setState({ sensorValues })),
      platform.camera.onInterruptionChange((isInterrupted) => this.setPaused('interrupted', isInterrupted)),
      platform.camera.onRestartRequired(() => {
        this.sensor.requireRestart();
        synchronizeHardware();
      }),
      () => this.restartTimer.cancel(),
      platform.screenCapture.onLockChange((isLocked) => this.setPaused('screenLocked', isLocked)),
      watchSelection(stores.connection, isSessionInProgress, synchronizeHardware),
      watchSelection(stores.tier, (tier) => tier.proActive, synchronizeHardware),
      watchSelection(
        stores.camera,
        (state) => [state.captureState, state.settings, state.recordingPhase, isThermalThrottled(state.cameraStatus)],
        synchronizeHardware,
      ),
    );
  }

  /** Frames go only to the connection of a live session. */
  setConnection(connection: PeerConnection | null): void {
    this.connection = connection;
    this.setDetailRequested(false);
  }

  setDetailRequested(isRequested: boolean): void {
    this.detailRequest.setRequested(isRequested);
    void this.synchronizeHardware();
  }

  /** While it is open, the encoder also runs without a connection and during the monitor's replay. */
  setViewfinderOpen(isOpen: boolean): void {
    this.isViewfinderOpen = isOpen;
    void this.synchronizeHardware();
  }

  setPaused(reason: PauseReason, isPaused: boolean): void {
    if (isPaused) this.pauseReasons.add(reason);
    else this.pauseReasons.delete(reason);
    this.publishCaptureState();
  }

  clearPauseReasons(): void {
    this.pauseReasons.clear();
    this.publishCaptureState();
  }

  /** Resolves with false when the camera is not capturing with the current settings. Never rejects. */
  synchronizeHardware(): Promise<boolean> {
    // Callers share a pass that has not begun, because each pass can take seconds while the camera fails to open.
    this.queuedSynchronization ??= this.hardwareQueue.enqueue(() => {
      this.queuedSynchronization = null;
      return this.applySessionState();
    });
    return this.queuedSynchronization;
  }

  /** Synchronizes the hardware, then runs `task` before any further change reaches it. */
  runExclusively<Result>(task: (isSensorReady: boolean) => Promise<Result>): Promise<Result> {
    return this.hardwareQueue.enqueue(async () => task(await this.applySessionState()));
  }

  private publishCaptureState(): void {
    const captureState = PAUSE_REASONS.find((reason) => this.pauseReasons.has(reason)) ?? 'active';
    this.cameraWriter.setState({ captureState });
  }

  private async applySessionState(): Promise<boolean> {
    const isSensorSynchronized = await this.tryOperation('synchronizeSensor', () => this.synchronizeSensor());
    const isStreamSynchronized = await this.tryOperation('synchronizeStream', () => this.synchronizeStream());
    // A sensor that rejects a change during a recording keeps running.
    const isSensorWorking = isSensorSynchronized || hasOpenFile(this.context.stores.camera.getState());
    this.setPaused('failed', !isSensorWorking || !isStreamSynchronized);
    if (!isSensorWorking && this.sensor.isRestartRequired) {
      this.restartTimer.restart(RESTART_RETRY_DELAY_MS, () => void this.synchronizeHardware());
    }
    return this.sensor.isReady;
  }

  private async synchronizeSensor(): Promise<void> {
    const { camera, connection, tier } = this.context.stores;
    const { settings, capabilities } = camera.getState();
    const isFileOpen = hasOpenFile(camera.getState());
    const needsPreview = isSessionInProgress(connection.getState()) && !this.pauseReasons.has('resting');
    if (capabilities !== null && (needsPreview || isFileOpen)) {
      const { isWatermarked } = getTierLimits(tier.getState().proActive);
      return this.sensor.applySettings({ settings, capabilities, isWatermarked, isFileOpen });
    }

    // A stopped camera does not report the end of an interruption.
    this.setPaused('interrupted', false);
    return this.sensor.stopCapture();
  }

  private async synchronizeStream(): Promise<void> {
    const { platform, stores } = this.context;
    const camera = stores.camera.getState();
    const format = getStreamFormat(camera, stores.tier.getState(), this.detailRequest.isActive);
    const { connection } = this;
    if (connection === null || this.pauseReasons.has('resting')) {
      await this.previewStream.stop();
      return this.isViewfinderOpen && this.sensor.isReady
        ? this.localStream.ensureRunning(format)
        : this.localStream.stop();
    }

    await this.localStream.stop();
    const source = camera.mode === 'camera' ? this.rotationLock.source : platform.screenCapture;
    const sender = await this.previewStream.ensureRunning(source, connection, format);
    sender.setThermalThrottled(isThermalThrottled(camera.cameraStatus));
    sender.setPauseAllowed(!this.isViewfinderOpen);
  }

  private async tryOperation(name: string, operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      this.context.platform.logError(name, error);
      return false;
    }
  }
}
