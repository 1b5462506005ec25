import { toBase64 } from '@exodus/bytes/base64.js';

import { CameraSensor } from '@/dev/media/CameraSensor';
import { createDrawingContext, drawCoverImage, getRotatedSize } from '@/dev/media/canvas';
import { getAudioInput, getAudioLevel } from '@/dev/media/microphone';
import { PREVIEW_LENSES } from '@/dev/media/previewLenses';
import { Recorder } from '@/dev/media/Recorder';
import type { Scene } from '@/dev/media/Scene';
import { StreamEncoder, type CapturedFrame } from '@/dev/media/StreamEncoder';
import { VideoFiles } from '@/dev/media/VideoFiles';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { CleanupList } from '@/services/events/CleanupList';
import { EventChannel } from '@/services/events/EventChannel';
import type {
  AbortedRecording,
  CameraDevice,
  CaptureConfig,
  Lens,
  RecordingOptions,
  SavedPhoto,
  SavedVideo,
  StartedRecording,
  UnsavedFile,
} from '@/services/platform/CameraDevice';
import { PlatformError } from '@/services/platform/PlatformError';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import {
  DEFAULT_CAMERA_SETTINGS,
  type CameraControls,
  type FramePoint,
  type SensorValues,
} from '@/services/protocol/cameraSettings';

const PHOTO_SIZE = { width: 1920, height: 1080 };
const THUMBNAIL_SIZE = { width: 160, height: 90 };
const SENSOR_VALUES_INTERVAL_MS = 500;
const TILT_INTERVAL_MS = 100;
const AUDIO_LEVEL_INTERVAL_MS = 100;
/** In simulated time. Without it, the take log would record skipped time as silence. */
const MAX_AUDIO_LEVEL_GAP_MS = 2000;

function encodeUprightJpeg({ canvas, rotationDegrees }: CapturedFrame, size: FrameSize): Promise<Blob> {
  const context = createDrawingContext(getRotatedSize(size, rotationDegrees));
  drawCoverImage(context, canvas, rotationDegrees);
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export class PreviewCamera extends StreamEncoder implements CameraDevice {
  private readonly abortedRecordings = new EventChannel<AbortedRecording>();
  private readonly interruptions = new EventChannel<boolean>();
  private readonly sensorValues = new EventChannel<SensorValues>();
  private readonly audioLevels = new EventChannel<AudioLevel>();
  private readonly audioInputs = new EventChannel<AudioInput | null>();
  private readonly tilts = new EventChannel<number | null>();
  private readonly captureCleanups = new CleanupList();
  private readonly sensor: CameraSensor;
  private readonly videoFiles: VideoFiles;
  private lenses: Lens[] = [];
  private resolution = DEFAULT_CAMERA_SETTINGS.resolution;
  private recorder: Recorder | null = null;

  readonly onRecordingAborted = this.abortedRecordings.subscribe;
  readonly onInterruptionChange = this.interruptions.subscribe;
  /** The preview's microphone changes without a restart. */
  readonly onRestartRequired = new EventChannel<void>().subscribe;
  readonly onTilt = this.tilts.subscribe;
  readonly onSensorValues = this.sensorValues.subscribe;
  readonly onAudioLevel = this.audioLevels.subscribe;
  readonly onAudioInputChange = this.audioInputs.subscribe;

  constructor(
    environment: PhoneEnvironment,
    private readonly scene: Scene,
  ) {
    super(environment);
    this.sensor = new CameraSensor(environment, scene);
    this.videoFiles = new VideoFiles(environment);
    const onInterruptionChange = environment.watchValue(() => this.isInterrupted());
    onInterruptionChange((isInterrupted) => {
      this.interruptions.emit(isInterrupted);
      if (isInterrupted) void this.abortRecording('interrupted');
    });
    const onFaultChange = environment.watchValue(() => environment.conditions.fault);
    onFaultChange((fault) => {
      if (fault === 'recordingFails') void this.abortRecording('error');
    });
  }

  async open(): Promise<Lens[]> {
    await this.environment.waitWhileFault('cameraOpenHangs');
    this.environment.throwOnFault('cameraOpenFails', 'ERR_CAMERA_UNAVAILABLE');
    await this.scene.load();
    this.lenses = PREVIEW_LENSES[this.environment.conditions.cameraHardware];
    return this.lenses;
  }

  async close(): Promise<void> {
    await this.abortRecording('interrupted');
    await this.stopCapture();
    await this.stopStream();
  }

  async startCapture({ lensId, resolution, fps, isStabilized }: CaptureConfig): Promise<void> {
    const { environment } = this;
    environment.throwOnFault('cameraOpenFails', 'ERR_CAMERA_UNAVAILABLE');
    const lens = this.lenses.find(({ id }) => id === lensId);
    if (!lens) throw new PlatformError('ERR_CAMERA_UNAVAILABLE', `No open camera has lensId ${lensId}`);
    const onAudioInputChange = environment.watchValue(() => getAudioInput(environment.conditions));
    this.captureCleanups.runAll();
    this.resolution = resolution;
    this.sensor.restart(lens.baseZoom, isStabilized, fps);
    this.frameLoop.start(fps);
    this.captureCleanups.add(
      () => this.frameLoop.stop(),
      environment.startSensorInterval(SENSOR_VALUES_INTERVAL_MS, () =>
        this.sensorValues.emit(this.sensor.measureValues()),
      ),
      environment.startSensorInterval(AUDIO_LEVEL_INTERVAL_MS, () => this.emitAudioLevel()),
      environment.clock.startInterval(MAX_AUDIO_LEVEL_GAP_MS, () => this.emitAudioLevel()),
      environment.startSensorInterval(TILT_INTERVAL_MS, () => this.tilts.emit(this.sensor.measureTiltDegrees())),
      onAudioInputChange((input) => this.audioInputs.emit(input)),
    );
    this.audioInputs.emit(getAudioInput(environment.conditions));
  }

  async stopCapture(): Promise<void> {
    this.captureCleanups.runAll();
  }

  async limitFrameRate(fps: number): Promise<void> {
    this.frameLoop.limitFrameRate(fps);
  }

  async applyControls(controls: CameraControls): Promise<void> {
    this.sensor.applyControls(controls);
  }

  async focusAtPoint(point: FramePoint): Promise<void> {
    this.sensor.focusAtPoint(point);
  }

  async releaseFocusPoint(): Promise<void> {
    this.sensor.releaseFocusPoint();
  }

  async startRecording(options: RecordingOptions): Promise<StartedRecording> {
    this.environment.throwOnFault('recordingFails', 'ERR_RECORDING_FAILED');
    const firstFrame = this.sensor.captureFrame();
    const { rotationDegrees } = firstFrame;
    const recorder = new Recorder(this.environment, { ...options, resolution: this.resolution, rotationDegrees });
    await recorder.start(firstFrame);
    this.recorder = recorder;
    return { rotationDegrees, firstFrameTimeMs: recorder.startedAtMs };
  }

  async stopRecording(): Promise<SavedVideo> {
    const { recorder } = this;
    if (recorder === null) throw new PlatformError('ERR_RECORDING_FAILED', 'stopRecording found no recording');
    this.recorder = null;
    await recorder.finalize();
    return this.videoFiles.publishFile(recorder.fileIndex);
  }

  async takePhoto(): Promise<SavedPhoto> {
    this.environment.throwOnFault('galleryFails', 'ERR_GALLERY_FAILED');
    const { gallery } = this.environment.phone;
    const frame = this.sensor.captureFrame();
    const [photo, thumbnail] = await Promise.all(
      [PHOTO_SIZE, THUMBNAIL_SIZE].map((size) => encodeUprightJpeg(frame, size)),
    );
    const fileIndex = gallery.createFile('photo', `Viewpair-${gallery.store.getState().files.length + 1}.jpg`);
    gallery.appendToFile(fileIndex, photo);
    gallery.publishFile(fileIndex);
    return { thumbnailBase64: toBase64(new Uint8Array(await thumbnail.arrayBuffer())) };
  }

  async recoverRecordings(): Promise<SavedVideo[]> {
    return this.requireIdleFiles().recoverFiles();
  }

  async listUnsavedFiles(): Promise<UnsavedFile[]> {
    return this.requireIdleFiles().listUnsavedFiles();
  }

  async deleteUnsavedFile(fileUri: string): Promise<void> {
    this.requireIdleFiles().deleteUnsavedFile(fileUri);
  }

  async findSavedVideo(fileName: string): Promise<SavedVideo | null> {
    return this.requireIdleFiles().findSavedVideo(fileName);
  }

  protected processFrame(): void {
    if (this.isInterrupted()) return;
    let frame: CapturedFrame | undefined;
    const captureFrame = (): CapturedFrame => (frame ??= this.sensor.captureFrame());
    this.encodeFrame(captureFrame);
    this.recorder?.addFrame(captureFrame).catch((error: unknown) => {
      console.error('Recorder.addFrame failed', error);
      void this.abortRecording('error');
    });
  }

  /** iOS takes the camera from an app that leaves the foreground. Android's foreground service keeps it. */
  private emitAudioLevel(): void {
    const { conditions, clock } = this.environment;
    this.audioLevels.emit(getAudioLevel(conditions, clock.getMonotonicMs()));
  }

  private isInterrupted(): boolean {
    const { conditions, platform } = this.environment;
    return conditions.isCameraInterrupted || (platform === 'ios' && conditions.appState !== 'foreground');
  }

  private requireIdleFiles(): VideoFiles {
    if (this.recorder !== null) throw new PlatformError('ERR_GALLERY_FAILED', 'A recording is active');
    return this.videoFiles;
  }

  private async abortRecording(cause: AbortedRecording['cause']): Promise<void> {
    if (this.recorder === null) return;
    this.abortedRecordings.emit({ cause, video: await this.stopRecording().catch(() => null) });
  }
}
