import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import type { AbortedRecording, CameraDevice, RecordingOptions, SavedVideo } from '@/services/platform/CameraDevice';
import { PlatformError, type PlatformErrorCode } from '@/services/platform/PlatformError';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import {
  FRAME_RATES,
  RESOLUTIONS,
  type CameraCapabilities,
  type CameraControls,
  type CaptureFormat,
  type FramePoint,
  type SensorValues,
} from '@/services/protocol/cameraSettings';
import { FakeVideoSource } from '@/test/video/FakeVideoSource';

export interface GalleryVideo extends SavedVideo, CaptureFormat {
  isWatermarked: boolean;
}

/** What survives a restart of the app. */
export class FakeGallery {
  readonly videos: GalleryVideo[] = [];
  readonly unfinishedVideos: GalleryVideo[] = [];
  photoCount = 0;
  startedRecordingCount = 0;

  finishVideo(video: GalleryVideo) {
    this.videos.push(...this.unfinishedVideos.splice(this.unfinishedVideos.indexOf(video), 1));
  }
}

export const FULL_CAPABILITIES: CameraCapabilities = {
  formats: RESOLUTIONS.flatMap((resolution) => FRAME_RATES.map((fps) => ({ resolution, fps }))),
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
  capabilities = FULL_CAPABILITIES;
  gallery = new FakeGallery();
  /** How long each call takes. */
  callDurationMs = 0;
  /** The code with which each named method rejects. */
  failures: Partial<Record<keyof CameraDevice, PlatformErrorCode>> = {};
  audioLevelIntervalMs = 100;
  audioLevel: AudioLevel = { averageDb: -58, peakDb: -48 };
  sensorValues: SensorValues = { iso: 400, shutterNs: 10_000_000, focus: 0.6, wbKelvin: 5200 };

  isOpen = false;
  /** Null while the sensor is stopped. */
  captureFormat: CaptureFormat | null = null;
  controls: CameraControls | null = null;
  focusPoint: FramePoint | null = null;
  readonly contractViolations: string[] = [];

  private isInterrupted = false;
  private audioInput: AudioInput | null = { kind: 'builtIn', name: 'Microphone' };
  private openFile: (Omit<GalleryVideo, 'durationMs'> & { startedAtMs: number }) | null = null;
  /** An aborted recording that is still being saved. */
  private abortedVideo: GalleryVideo | null = null;
  private readonly captureTimers = new CleanupList();
  private readonly abortedRecordings = new EventChannel<AbortedRecording>();
  private readonly interruptionChanges = new EventChannel<boolean>();
  private readonly sensorReports = new EventChannel<SensorValues>();
  private readonly audioLevels = new EventChannel<AudioLevel>();
  private readonly audioInputChanges = new EventChannel<AudioInput | null>();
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
    return this.capabilities;
  }

  async close() {
    await this.runCall('close', this.isOpen && !this.isRecording);
    this.releaseSensor();
    await this.stopStream();
    this.isOpen = false;
  }

  async startCapture(format: CaptureFormat) {
    await this.runCall('startCapture', this.isOpen && !this.isRecording);
    this.releaseSensor();
    this.captureFormat = format;
    this.audioInputChanges.emit(this.audioInput);
    this.sensorReports.emit(this.sensorValues);
    this.captureTimers.add(
      this.clock.startInterval(this.audioLevelIntervalMs, () => this.audioLevels.emit(this.audioLevel)),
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
  }

  async focusAtPoint(point: FramePoint) {
    await this.runCall('focusAtPoint', this.captureFormat !== null);
    this.focusPoint = point;
  }

  async startRecording({ watermark }: RecordingOptions) {
    await this.runCall('startRecording', this.captureFormat !== null && !this.isRecording);
    if (this.isInterrupted) throw new PlatformError('ERR_RECORDING_FAILED', 'the camera is interrupted');
    this.openFile = {
      ...this.captureFormat!,
      galleryUri: `gallery://videos/${++this.gallery.startedRecordingCount}`,
      isWatermarked: watermark !== null,
      startedAtMs: this.clock.getMonotonicMs(),
    };
  }

  /** As on a phone, it takes over an aborted recording that is still being saved, which then has no event. */
  async stopRecording() {
    const video = this.abortedVideo ?? this.closeFile();
    this.abortedVideo = null;
    await this.runCall('stopRecording', video !== null);
    this.gallery.finishVideo(video!);
    return video!;
  }

  async takePhoto() {
    await this.runCall('takePhoto', this.captureFormat !== null);
    this.gallery.photoCount += 1;
    return { thumbnailBase64: '/9j/2Q==' };
  }

  async recoverRecordings() {
    await this.runCall('recoverRecordings', true);
    const videos = this.gallery.unfinishedVideos.splice(0);
    this.gallery.videos.push(...videos);
    return videos;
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
      this.gallery.finishVideo(video);
      this.abortedRecordings.emit({ cause, video });
    };
    if (this.callDurationMs === 0) finishSave();
    else this.clock.startTimeout(this.callDurationMs, finishSave);
  }

  setAudioInput(input: AudioInput | null) {
    this.audioInput = input;
    this.audioInputChanges.emit(input);
  }

  /** Imitates a killed app, which leaves its recording unfinished. */
  kill() {
    this.closeFile();
  }

  private closeFile(): GalleryVideo | null {
    if (this.openFile === null) return null;
    const { startedAtMs, ...file } = this.openFile;
    const video = { ...file, durationMs: this.clock.getMonotonicMs() - startedAtMs };
    this.openFile = null;
    this.gallery.unfinishedVideos.push(video);
    return video;
  }

  private releaseSensor() {
    this.captureTimers.runAll();
    this.captureFormat = null;
    this.controls = null;
  }

  private async runCall(method: keyof CameraDevice, isAllowed: boolean) {
    if (!isAllowed) {
      this.contractViolations.push(method);
      throw new PlatformError('ERR_UNEXPECTED', `${method} was called in the wrong state`);
    }
    if (this.callDurationMs > 0) {
      await new Promise<void>((resolve) => this.clock.startTimeout(this.callDurationMs, resolve));
    }
    const code = this.failures[method];
    if (code) throw new PlatformError(code, `${method} failed`);
  }
}
