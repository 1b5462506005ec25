import type { CaptureFormat } from '@/services/protocol/cameraSettings';
import type { CameraStatus, CaptureMode } from '@/services/protocol/sessionTypes';
import { getStorageRemainingSec } from '@/services/session/recordingRules';

const LOW_BATTERY_PERCENT = 15;
const LOW_STORAGE_SEC = 5 * 60;

export type CameraWarning = 'tooHot' | 'hot' | 'storageLow' | 'batteryLow';

/** The conditions that both phones warn about, most urgent first. */
export function getCameraWarnings(status: CameraStatus, mode: CaptureMode, format: CaptureFormat): CameraWarning[] {
  const { thermalLevel, storageFreeMb, batteryPercent, isCharging } = status;
  const warnings: CameraWarning[] = [];
  if (thermalLevel === 3) warnings.push('tooHot');
  if (thermalLevel === 2) warnings.push('hot');
  if (mode === 'camera' && storageFreeMb !== null && getStorageRemainingSec(storageFreeMb, format) < LOW_STORAGE_SEC) {
    warnings.push('storageLow');
  }
  if (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && !isCharging) warnings.push('batteryLow');
  return warnings;
}
