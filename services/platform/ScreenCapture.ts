import type { Subscribe } from '@/services/events/EventChannel';
import type { NotificationText } from '@/services/platform/CameraDevice';
import type { VideoSource } from '@/services/platform/VideoSource';

/** The whole screen. It follows rotation and resubmits its newest frame after 250 ms without output. */
export interface ScreenCapture extends VideoSource {
  /** False before iOS 27. */
  readonly isSupported: boolean;
  /** Asks for consent, which then covers every `startStream`. Rejects with ERR_CAPTURE_REFUSED or ERR_CAPTURE_FAILED. */
  open(notification: NotificationText): Promise<void>;
  close(): Promise<void>;
  /** The user or the system ended the capture. Another `open` needs new consent. */
  onStop: Subscribe;
  /** True while the phone is locked. */
  onLockChange: Subscribe<boolean>;
}
