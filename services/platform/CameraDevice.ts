import type { Subscribe } from '@/services/events/EventChannel';
import type { RotationDegrees, VideoSource } from '@/services/platform/VideoSource';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type {
  CameraControls,
  CaptureFormat,
  ControlLimits,
  FramePoint,
  SensorValues,
} from '@/services/protocol/cameraSettings';
import type { TrackFormat } from '@/services/protocol/takeMessages';

/** The localized text of Android's foreground service notification. */
export interface NotificationText {
  channelName: string;
  title: string;
  body: string;
}

/** Bold white text in the bottom right corner of the upright frame. Sizes are fractions of its shorter side. */
export interface Watermark {
  text: string;
  fontSizeFraction: number;
  marginFraction: number;
  opacity: number;
}

export interface RecordingOptions {
  /** The file keeps it through recovery. */
  fileName: string;
  videoBitrateBps: number;
  watermark: Watermark | null;
}

/** A file that the gallery has confirmed. */
export interface SavedVideo {
  /** On iOS it is empty in a result of `findSavedVideo`. */
  galleryUri: string;
  /** For `VideoFileReader`. On iOS it is a clone, which lasts until the `FileCache` is emptied. */
  readableUri: string;
  /** The gallery changes a requested name that is taken. */
  fileName: string;
  trackFormat: TrackFormat;
  /** Of the video track, as read from the file. */
  durationMs: number;
  /** Of the audio track, without silence that replaced a lost microphone. 0 when the file has no such track. */
  audioDurationMs: number;
}

/** A recording that is on the phone but not in the gallery. */
export interface UnsavedFile {
  fileUri: string;
  sizeBytes: number;
  /** False when no recovery can save it. */
  isPlayable: boolean;
}

export interface StartedRecording {
  /** On the time base of `EncodedPacket.captureTimeMs`. Null on Android, where CameraX does not tell it. */
  firstFrameTimeMs: number | null;
  /** The rotation that the file keeps, however the phone is turned later. */
  rotationDegrees: RotationDegrees;
}

export interface LensFormat extends CaptureFormat {
  /** The camera lowers the frame rate in dim light. */
  isRateVariable: boolean;
  /** The camera takes no photos in this format. */
  isVideoOnly: boolean;
  hasStabilization: boolean;
}

/** One back camera as the phone reports it. Changing to another restarts capture. */
export interface Lens extends ControlLimits {
  id: string;
  /** Its magnification relative to the main lens. Its other zoom values are multiples of this one. */
  baseZoom: number;
  minZoom: number;
  maxZoom: number;
  /** The lenses among which this camera switches by itself as it zooms. */
  innerLensZooms: number[];
  formats: LensFormat[];
}

/** What only a restart of capture can change. */
export interface CaptureConfig extends CaptureFormat {
  lensId: string;
  videoBitrateBps: number;
  isStabilized: boolean;
  /** Whether recordings may have a watermark, for which Android copies every frame. */
  isWatermarked: boolean;
}

export interface SavedPhoto {
  /** An upright JPEG whose longer side is at most 160 px. */
  thumbnailBase64: string;
}

export interface AbortedRecording {
  cause: 'interrupted' | 'storage' | 'error';
  /** Null when the file could not be put in the gallery. `recoverRecordings` tries again. */
  video: SavedVideo | null;
}

/** The back camera and the microphone. */
export interface CameraDevice extends VideoSource {
  /**
   * Resolves with the back cameras, the main one first. Rejects with ERR_CAMERA_UNAVAILABLE.
   * Call in the foreground: it starts Android's foreground service.
   */
  open(notification: NotificationText): Promise<Lens[]>;
  /** Finalizes any recording and releases everything. */
  close(): Promise<void>;
  /** Starts the sensor and microphone, or restarts them with `config`. A running stream continues. Not while recording. */
  startCapture(config: CaptureConfig): Promise<void>;
  /** Stops the sensor and microphone. The foreground service stays. */
  stopCapture(): Promise<void>;
  /** Lowers the frame rate without restarting capture, also while recording, until the next `startCapture`. */
  limitFrameRate(fps: number): Promise<void>;
  /** `zoom` is relative to the lens. `iso` and `shutterNs` are both null or both set. Call after each `startCapture`. */
  applyControls(controls: CameraControls): Promise<void>;
  /** Focuses on `point`, until the next call, `releaseFocusPoint`, a manual `focus` or `startCapture`. */
  focusAtPoint(point: FramePoint): Promise<void>;
  /** Returns to continuous autofocus. Changes nothing under a manual `focus`. */
  releaseFocusPoint(): Promise<void>;
  /** Resolves once the file is being written. Rejects with ERR_RECORDING_FAILED. */
  startRecording(options: RecordingOptions): Promise<StartedRecording>;
  /** Rejects with ERR_RECORDING_FAILED, or with ERR_GALLERY_FAILED, which keeps the file for recovery. */
  stopRecording(): Promise<SavedVideo>;
  /** Saves a photo to the gallery. Rejects with ERR_PHOTO_FAILED or ERR_GALLERY_FAILED. */
  takePhoto(): Promise<SavedPhoto>;
  /**
   * Puts the unsaved recordings of this run and of earlier ones in the gallery, and resolves with those that got there.
   * This and the next three need no `open`, and must not be called during a recording. They reject with ERR_GALLERY_FAILED.
   */
  recoverRecordings(): Promise<SavedVideo[]>;
  listUnsavedFiles(): Promise<UnsavedFile[]>;
  /** Ignores a `fileUri` that `listUnsavedFiles` would not list. */
  deleteUnsavedFile(fileUri: string): Promise<void>;
  /** The recording that was started as `fileName`, in this run or an earlier one. Null if it never reached the gallery. */
  findSavedVideo(fileName: string): Promise<SavedVideo | null>;
  /** Native code finalized a recording for which `stopRecording` had not been called. */
  onRecordingAborted: Subscribe<AbortedRecording>;
  /** True while the operating system withholds the camera. Capture resumes by itself. */
  onInterruptionChange: Subscribe<boolean>;
  /** Capture needs another `startCapture` once no recording runs, as after a microphone is attached on Android. */
  onRestartRequired: Subscribe<void>;
  /** The phone's clockwise angle from portrait, ten times per second during capture. Null while it lies flat. */
  onTilt: Subscribe<number | null>;
  /** Twice per second during capture. */
  onSensorValues: Subscribe<SensorValues>;
  /** Ten times per second during capture. */
  onAudioLevel: Subscribe<AudioLevel>;
  /** When capture starts and on each change. Null while a call or another app has the microphone. */
  onAudioInputChange: Subscribe<AudioInput | null>;
}
