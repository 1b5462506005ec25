import type { Subscribe } from '@/services/events/EventChannel';
import type { VideoSource } from '@/services/platform/VideoSource';
import type { AudioInput, AudioLevel } from '@/services/protocol/audioState';
import type {
  CameraCapabilities,
  CameraControls,
  CaptureFormat,
  FramePoint,
  SensorValues,
} from '@/services/protocol/cameraSettings';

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
  videoBitrateBps: number;
  watermark: Watermark | null;
}

/** A file that the gallery has confirmed. */
export interface SavedVideo {
  galleryUri: string;
  durationMs: number;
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
  /** Call in the foreground: it starts Android's foreground service. Rejects with ERR_CAMERA_UNAVAILABLE. */
  open(notification: NotificationText): Promise<CameraCapabilities>;
  /** Finalizes any recording and releases everything. */
  close(): Promise<void>;
  /** Starts the sensor and microphone, or changes their format. A running stream continues. Not while recording. */
  startCapture(format: CaptureFormat): Promise<void>;
  /** Stops the sensor and microphone. The foreground service stays. */
  stopCapture(): Promise<void>;
  /** Lowers the frame rate without restarting capture, also while recording, until the next `startCapture`. */
  limitFrameRate(fps: number): Promise<void>;
  /** `iso` and `shutterNs` are both null or both set. Call again after each `startCapture`. */
  applyControls(controls: CameraControls): Promise<void>;
  /** Focuses on `point`, until the next call or a manual `focus`. */
  focusAtPoint(point: FramePoint): Promise<void>;
  /** Resolves once the file is being written. Rejects with ERR_RECORDING_FAILED. */
  startRecording(options: RecordingOptions): Promise<void>;
  /** Rejects with ERR_RECORDING_FAILED, or with ERR_GALLERY_FAILED, which keeps the file for recovery. */
  stopRecording(): Promise<SavedVideo>;
  /** Saves a photo to the gallery. Rejects with ERR_PHOTO_FAILED or ERR_GALLERY_FAILED. */
  takePhoto(): Promise<SavedPhoto>;
  /** Puts unfinished recordings of earlier runs in the gallery. Needs no `open`. */
  recoverRecordings(): Promise<SavedVideo[]>;
  /** Native code finalized a recording for which `stopRecording` had not been called. */
  onRecordingAborted: Subscribe<AbortedRecording>;
  /** True while the operating system withholds the camera. Capture resumes by itself. */
  onInterruptionChange: Subscribe<boolean>;
  /** Twice per second during capture. */
  onSensorValues: Subscribe<SensorValues>;
  /** Ten times per second during capture. */
  onAudioLevel: Subscribe<AudioLevel>;
  /** When capture starts and on each change. Null while a call or another app has the microphone. */
  onAudioInputChange: Subscribe<AudioInput | null>;
}
