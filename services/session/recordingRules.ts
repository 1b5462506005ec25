import type { SavedVideo } from '@/services/platform/CameraDevice';
import type { CaptureFormat, Resolution } from '@/services/protocol/cameraSettings';
import type { CameraStatus, Recording } from '@/services/protocol/sessionTypes';

export const MIN_STORAGE_TO_START_MB = 500;
export const MIN_STORAGE_TO_CONTINUE_MB = 200;
export const EMPTY_BATTERY_PERCENT = 5;

const VIDEO_BITRATES_BPS: Record<Resolution, number> = { '720p': 8_000_000, '1080p': 16_000_000, '4K': 48_000_000 };
const HIGH_FRAME_RATE_BITRATE_FACTOR = 1.5;
export const AUDIO_BITRATE_BPS = 256_000;

export function getVideoBitrateBps({ resolution, fps }: CaptureFormat): number {
  return VIDEO_BITRATES_BPS[resolution] * (fps > 30 ? HIGH_FRAME_RATE_BITRATE_FACTOR : 1);
}

/** The recording time until the storage rule stops it. */
export function getStorageRemainingSec(storageFreeMb: number, format: CaptureFormat): number {
  const usableBits = Math.max(0, storageFreeMb - MIN_STORAGE_TO_CONTINUE_MB) * 8_000_000;
  return Math.floor(usableBits / (getVideoBitrateBps(format) + AUDIO_BITRATE_BPS));
}

/** Both tracks of a healthy file end within a few frames of each other. */
const MAX_TRACK_DIFFERENCE_MS = 1_000;

export function getMissingSoundSec({ durationMs, audioDurationMs }: SavedVideo): number {
  const missingMs = durationMs - audioDurationMs;
  return missingMs > MAX_TRACK_DIFFERENCE_MS ? Math.round(missingMs / 1000) : 0;
}

/** True when the file is in the gallery with all of its sound. */
export function isRecordingIntact({ galleryUri, missingSoundSec }: Recording): boolean {
  return galleryUri !== null && missingSoundSec === 0;
}

export type ProtectionReason = 'thermal' | 'storage' | 'battery';

/** Why a recording that needs `minStorageMb` must not run, or null when it may. */
export function getProtectionReason(
  { thermalLevel, storageFreeMb, batteryPercent }: CameraStatus,
  isBatteryRising: boolean,
  minStorageMb: number,
): ProtectionReason | null {
  if (thermalLevel === 3) return 'thermal';
  if (storageFreeMb !== null && storageFreeMb < minStorageMb) return 'storage';
  if (batteryPercent !== null && batteryPercent <= EMPTY_BATTERY_PERCENT && !isBatteryRising) return 'battery';
  return null;
}

export function isThermalThrottled(status: CameraStatus | null): boolean {
  return status !== null && status.thermalLevel >= 2;
}
