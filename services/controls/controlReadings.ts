import { NS_PER_SECOND, type RulerControl } from '@/services/controls/rulerStops';
import { DEFAULT_CAMERA_PREFS } from '@/services/preferences/preferenceSchemas';
import type { CameraSettings, SensorValues } from '@/services/protocol/cameraSettings';

/** `locked` is an automatic value held by a lock or a tapped focus point. `disabled` is EV during manual exposure. */
type ControlMode = 'auto' | 'locked' | 'manual' | 'disabled';

export interface ControlReading {
  mode: ControlMode;
  /** Null for an automatic value that the camera does not report. */
  value: number | null;
}

export type FormatDecimal = (value: number, fractionDigits: number) => string;

export function getControlReading(
  control: RulerControl,
  settings: CameraSettings,
  sensorValues: SensorValues,
): ControlReading {
  const isExposureManual = settings.iso !== null || settings.shutterNs !== null;
  if (control === 'evBias') {
    if (isExposureManual) return { mode: 'disabled', value: settings.evBias };
    return { mode: settings.evBias === 0 ? 'auto' : 'manual', value: settings.evBias };
  }
  if (settings[control] !== null) return { mode: 'manual', value: settings[control] };

  // A manual ISO or shutter freezes the other.
  const isExposureLocked = settings.aeLock || isExposureManual;
  const locks = {
    iso: isExposureLocked,
    shutterNs: isExposureLocked,
    wbKelvin: settings.awbLock,
    focus: settings.focusPoint !== null,
  };
  return { mode: locks[control] ? 'locked' : 'auto', value: sensorValues[control] };
}

/** The changes that release both locks and a tapped focus point. */
export const RELEASE_CHANGES: Partial<CameraSettings> = { aeLock: false, awbLock: false, focusPoint: null };

/** The changes that return every Pro value to its default. The format and anti-flicker stay. */
export const RESET_CHANGES: Partial<CameraSettings> = { ...DEFAULT_CAMERA_PREFS, ...RELEASE_CHANGES };

/** The changes that return `control` to automatic. ISO and shutter are automatic only together. */
export function getAutomaticSettings(control: RulerControl): Partial<CameraSettings> {
  switch (control) {
    case 'evBias':
      return { evBias: 0 };
    case 'iso':
    case 'shutterNs':
      return { iso: null, shutterNs: null, aeLock: false };
    case 'wbKelvin':
      return { wbKelvin: null, awbLock: false };
    case 'focus':
      return { focus: null, focusPoint: null };
  }
}

/** Camera notation, which is the same in every language apart from the decimal separator. */
export function formatControlValue(control: RulerControl, value: number, formatDecimal: FormatDecimal): string {
  switch (control) {
    case 'evBias':
      return formatEvBias(value, formatDecimal);
    case 'iso':
      return String(Math.round(value));
    case 'shutterNs':
      return `1/${Math.max(1, Math.round(NS_PER_SECOND / value))}`;
    case 'wbKelvin':
      return `${Math.round(value / 100) * 100}K`;
    case 'focus':
      return value === 1 ? '∞' : formatDecimal(value, 2);
  }
}

function formatEvBias(evBias: number, formatDecimal: FormatDecimal): string {
  const magnitude = formatDecimal(Math.abs(evBias), 1);
  if (Math.abs(evBias) < 0.05) return magnitude;
  return evBias > 0 ? `+${magnitude}` : `−${magnitude}`;
}
