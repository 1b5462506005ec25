import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import type {
  AbortedRecording,
  CameraDevice,
  CaptureConfig,
  Lens,
  RecordingOptions,
} from '@/services/platform/CameraDevice';
import { PlatformError, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import {
  FRAME_RATES,
  RESOLUTIONS,
  type CameraControls,
  type CaptureFormat,
  type FramePoint,
  type SensorValues,
} from '@/services/protocol/cameraSettings';
import { FakeGallery, type GalleryVideo } from '@/test/FakeGallery';
import { FakeVideoSource } from '@/test/video/FakeVideoSource';

export const FULL_CAPABILITIES: Lens = {
  id: 'main',
  formats: RESOLUTIONS.flatMap((resolution) =>
    FRAME_RATES.map((fps) => ({
      resolution,
      fps,
      isRateVariable: false,
      isVideoOnly: false,
      hasStabilization: resolution !== '4K',
    })),
  ),
  baseZoom: 1,
  innerLensZooms: [],
  minZoom: 1,
  maxZoom: 8,
  evBiasRange: { min: -4, max: 4 },
  isoRange: { min: 50, max: 3200 },
  shutterNsRange: { min: 125_000, max: 500_000_000 },
  wbKelvinRange: { min: 2000, max: 10_000 },
  hasManualFocus: true,
  hasPointFocus: true,
  hasAeLock: true,
  hasAwbLock: true,
};

/** A camera that records a call made in the wrong state in `contractViolations` and rejects it. */
export class FakeCamera extends FakeVideoSource implements CameraDevice {
  /** The main lens. */
  capabilities = FULL_CAPABILITIES;
  otherLenses: Lens[] = [];
  gallery = new FakeGallery();
  /** How long each call takes. */
  callDurationMs = 0;
  /** The code with which each named method rejects. */
  failures: Partial<Record<keyof CameraDevice, PlatformErrorCode>> = {};
  /** How much shorter than its picture each file's sound is. Infinity leaves no audio track. */
  lostAudioMs = 0;
  /** False imitates 4K on a Tensor phone, where `kill` leaves a file that does not play. */
  isFileCrashSafe = true;
  /** How long after the file's first frame `startRecording` resolves. */
  startReportDelayMs = 0;
  /** True imitates iOS. */
  reportsFirstFrameTime = false;
  audioLevelIntervalMs = 100;
  audioLevel: AudioLevel = { averageDb: -58, peakDb: -48 };
  sensorValues: SensorValues = { iso: 400, shutterNs: 10_000_000, focus: 0.6, wbKelvin: 5200 };
  tiltDegrees: number | null = 0;

  isOpen = false;
  /** Null while the sensor is stopped. */
  captureFormat: CaptureFormat | null = null;
  captureConfig: CaptureConfig | null = null;
  controls: CameraControls | null = null;
  focusPoint: FramePoint | null = null;
  readonly contractViolations: string[] = [];

  private isInterrupted = false;
  private audioInput: AudioInput | null = { kind: 'builtIn', name: 'Microphone' };
  private openFile: Omit<GalleryVideo, 'durationMs' | 'audioDurationMs'> | null = null;
  /** An aborted recording that is still being saved. */
  private abortedVideo: GalleryVideo | null = null;
  private readonly captureTimers = new CleanupList();
  private readonly abortedRecordings = new EventChannel<AbortedRecording>();
  private readonly interruptionChanges = new EventChannel<boolean>();
  private readonly sensorReports = new EventChannel<SensorValues>();
  private readonly audioLevels = new EventChannel<AudioLevel>();
  private readonly audioInputChanges = new EventChannel<AudioInput | null>();
  private readonly restartRequests = new EventChannel<void>();
  private readonly tiltReports = new EventChannel<number | null>();
  readonly onRestartRequired = this.restartRequests.subscribe;
  readonly onTilt = this.tiltReports.subscribe;
  readonly onRecordingAborted = this.abortedRecordings.subscribe;
  readonly onInterruptionChange = this.interruptionChanges.subscribe;
  readonly onSensorValues = this.sensorReports.subscribe;
  readonly onAudioLevel = this.audioLevels.subscribe;
  readonly onAudioInputChange = this.audioInputChanges.subscribe;

  get isRecording() {
    return this.openFile !== null;
  }

  get recordedDurationMs() {
    return this.openFile ? this.clock.getMonotonicMs() - this.openFile.startedAtMs : 0;
  }

  async open() {
    await this.runCall('open', !this.isOpen);
    this.isOpen = true;
    return [this.capabilities, ...this.otherLenses];
  }

  async close() {
    await this.runCall('close', this.isOpen && !this.isRecording);
    this.releaseSensor();
    await this.stopStream();
    this.isOpen = false;
  }

  async startCapture(config: CaptureConfig) {
    await this.runCall('startCapture', this.isOpen && !this.isRecording);
    this.releaseSensor();
    this.captureConfig = config;
    this.captureFormat = { resolution: config.resolution, fps: config.fps };
    this.audioInputChanges.emit(this.audioInput);
    this.sensorReports.emit(this.sensorValues);
    this.captureTimers.add(
      this.clock.startInterval(this.audioLevelIntervalMs, () => {
        this.audioLevels.emit(this.audioLevel);
        this.tiltReports.emit(this.tiltDegrees);
      }),
    );
  }

  async stopCapture() {
    await this.runCall('stopCapture', !this.isRecording);
    this.releaseSensor();
  }

  async limitFrameRate(fps: CaptureFormat['fps']) {
    await this.runCall('limitFrameRate', this.captureFormat !== null);
    this.captureFormat = { ...this.captureFormat!, fps };
  }

  async applyControls(controls: CameraControls) {
    await this.runCall('applyControls', this.captureFormat !== null);
    this.controls = controls;
    if (controls.focus !== null) this.focusPoint = null;
  }

  async focusAtPoint(point: FramePoint) {
    await this.runCall('focusAtPoint', this.captureFormat !== null);
    this.focusPoint = point;
  }

  async releaseFocusPoint() {
    await this.runCall('releaseFocusPoint', this.captureFormat !== null);
    this.focusPoint = null;
  }

  async startRecording({ fileName, watermark }: RecordingOptions) {
    const canDrawWatermark = watermark === null || this.captureConfig?.isWatermarked === true;
    await this.runCall('startRecording', this.captureFormat !== null && !this.isRecording && canDrawWatermark);
    if (this.isInterrupted) throw new PlatformError('ERR_RECORDING_FAILED', 'the camera is interrupted');
    const { rotationDegrees } = this;
    const startedAtMs = this.clock.getMonotonicMs();
    const file = this.gallery.createFile(fileName, this.captureFormat!, rotationDegrees, this.lostAudioMs < Infinity);
    this.openFile = { ...file, isWatermarked: watermark !== null, startedAtMs };
    if (this.startReportDelayMs > 0) await this.waitFor(this.startReportDelayMs);
    return { rotationDegrees, firstFrameTimeMs: this.reportsFirstFrameTime ? startedAtMs : null };
  }

  /** As on a phone, it takes over an aborted recording that is still being saved, which then has no event. */
  async stopRecording() {
    const video = this.abortedVideo ?? this.closeFile();
    this.abortedVideo = null;
    await this.runCall('stopRecording', video !== null);
    if (this.gallery.refusesVideos) throw new PlatformError('ERR_GALLERY_FAILED', 'the gallery refuses videos');
    this.gallery.finishVideo(video!);
    return video!;
  }

  async takePhoto() {
    await this.runCall('takePhoto', this.captureFormat !== null);
    this.gallery.photoCount += 1;
    return { thumbnailBase64: '/9j/2Q==' };
  }

  async recoverRecordings() {
    await this.runCall('recoverRecordings', !this.isRecording);
    return this.gallery.recoverVideos();
  }

  async listUnsavedFiles() {
    await this.runCall('listUnsavedFiles', !this.isRecording);
    return this.gallery.listUnsavedFiles();
  }

  /** Deleting a file that plays would lose a take, so it counts as a violation. */
  async deleteUnsavedFile(fileUri: string) {
    const isPlayable = this.gallery.unfinishedVideos.some(({ galleryUri }) => galleryUri === fileUri);
    await this.runCall('deleteUnsavedFile', !this.isRecording && !isPlayable);
    this.gallery.unplayableFiles = this.gallery.unplayableFiles.filter((file) => file.fileUri !== fileUri);
  }

  async findSavedVideo(fileName: string) {
    await this.runCall('findSavedVideo', !this.isRecording);
    return this.gallery.findVideo(fileName);
  }

  /** As on a phone, an interruption finalizes a running recording natively. */
  setInterrupted(isInterrupted: boolean) {
    if (isInterrupted) this.abortRecording('interrupted');
    this.isInterrupted = isInterrupted;
    this.isPaused = isInterrupted;
    this.interruptionChanges.emit(isInterrupted);
  }

  /** The event follows the save, which takes `callDurationMs`. */
  abortRecording(cause: AbortedRecording['cause']) {
    const video = this.closeFile();
    if (video === null) return;
    this.abortedVideo = video;
    const finishSave = () => {
      if (this.abortedVideo !== video) return;
      this.abortedVideo = null;
      const { refusesVideos } = this.gallery;
      if (!refusesVideos) this.gallery.finishVideo(video);
      this.abortedRecordings.emit({ cause, video: refusesVideos ? null : video });
    };
    if (this.callDurationMs === 0) finishSave();
    else this.clock.startTimeout(this.callDurationMs, finishSave);
  }

  reportSensorValues(changes: Partial<SensorValues>) {
    this.sensorValues = { ...this.sensorValues, ...changes };
    this.sensorReports.emit(this.sensorValues);
  }

  setAudioInput(input: AudioInput | null) {
    this.audioInput = input;
    this.audioInputChanges.emit(input);
  }

  requireRestart() {
    this.restartRequests.emit();
  }

  /** Imitates a killed app, which leaves its recording unfinished. */
  kill() {
    const video = this.closeFile();
    if (video !== null && !this.isFileCrashSafe) this.gallery.damageLastVideo();
  }

  private closeFile(): GalleryVideo | null {
    if (this.openFile === null) return null;
    const durationMs = this.clock.getMonotonicMs() - this.openFile.startedAtMs;
    const video = { ...this.openFile, durationMs, audioDurationMs: Math.max(0, durationMs - this.lostAudioMs) };
    this.openFile = null;
    this.gallery.unfinishedVideos.push(video);
    return video;
  }

  private releaseSensor() {
    this.captureTimers.runAll();
    this.captureFormat = null;
    this.captureConfig = null;
    this.controls = null;
    this.focusPoint = null;
  }

  private waitFor(durationMs: number) {
    return new Promise<void>((resolve) => this.clock.startTimeout(durationMs, resolve));
  }

  private async runCall(method: keyof CameraDevice, isAllowed: boolean) {
    if (!isAllowed) {
      this.contractViolations.push(method);
      throw new PlatformError('ERR_UNEXPECTED', `${method} was called in the wrong state`);
    }
    if (this.callDurationMs > 0) await this.waitFor(this.callDurationMs);
    const code = this.failures[method];
    if (code) throw new PlatformError(code, `${method} failed`);
  }
}
