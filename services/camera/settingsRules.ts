import { isFeatureLocked, isResolutionLocked, type Feature } from '@/services/billing/proFeatures';
import { clampToRange } from '@/services/math/clampToRange';
import {
  DEFAULT_CAMERA_SETTINGS,
  RESOLUTIONS,
  type CameraCapabilities,
  type CameraSettings,
  type CaptureFormat,
  type SensorValues,
  type ValueRange,
} from '@/services/protocol/cameraSettings';

const NS_PER_SEC = 1e9;
const THROTTLED_FPS = 30;
const FALLBACK_ISO = 100;
const FOCUS_RANGE: ValueRange = { min: 0, max: 1 };
const EV_BIAS_RANGE: ValueRange = { min: -2, max: 2 };
const WB_KELVIN_RANGE: ValueRange = { min: 2500, max: 8000 };

type GatedSetting = Exclude<keyof CameraSettings, 'resolution'>;

const SETTING_FEATURES: Record<GatedSetting, Feature> = {
  zoom: 'zoom',
  evBias: 'exposure',
  iso: 'exposure',
  shutterNs: 'exposure',
  aeLock: 'exposure',
  focus: 'focus',
  wbKelvin: 'whiteBalance',
  awbLock: 'whiteBalance',
  timerSec: 'timer',
  fps: 'frameRate',
};

function getLockedSettings(isPro: boolean): GatedSetting[] {
  const names = Object.keys(SETTING_FEATURES) as GatedSetting[];
  return names.filter((name) => isFeatureLocked(SETTING_FEATURES[name], isPro));
}

export function hasLockedChange(changes: Partial<CameraSettings>, isPro: boolean): boolean {
  if (changes.resolution !== undefined && isResolutionLocked(changes.resolution, isPro)) return true;
  return getLockedSettings(isPro).some((name) => name in changes);
}

/** Exposure is wholly manual or wholly automatic: a manual ISO or shutter freezes the other at the sensor's value. */
export function mergeSettings(
  settings: CameraSettings,
  changes: Partial<CameraSettings>,
  sensorValues: SensorValues,
): CameraSettings {
  const merged = { ...settings, ...changes };
  if (typeof changes.iso === 'number' || typeof changes.shutterNs === 'number') {
    const halfFrameNs = NS_PER_SEC / merged.fps / 2;
    const iso = merged.iso ?? sensorValues.iso ?? FALLBACK_ISO;
    return { ...merged, iso, shutterNs: merged.shutterNs ?? sensorValues.shutterNs ?? halfFrameNs };
  }
  if (changes.iso === null || changes.shutterNs === null) return { ...merged, iso: null, shutterNs: null };
  return merged;
}

/** Null, which is automatic, when the camera lacks the control. */
function clampManualValue(value: number | null, cameraRange: ValueRange | null, appRange?: ValueRange): number | null {
  if (value === null || cameraRange === null) return null;
  return clampToRange(clampToRange(value, appRange ?? cameraRange), cameraRange);
}

interface SettingsLimits {
  capabilities: CameraCapabilities;
  isPro: boolean;
  isThrottled: boolean;
}

/** The allowed format nearest to `requested`, in resolution first and then in frame rate. */
function selectFormat(requested: CaptureFormat, { capabilities, isPro, isThrottled }: SettingsLimits): CaptureFormat {
  const getResolutionDistance = ({ resolution }: CaptureFormat): number =>
    Math.abs(RESOLUTIONS.indexOf(resolution) - RESOLUTIONS.indexOf(requested.resolution));
  const getFpsDistance = ({ fps }: CaptureFormat): number => Math.abs(fps - requested.fps);

  const [{ resolution, fps }] = capabilities.formats
    .filter((format) => !isResolutionLocked(format.resolution, isPro))
    .sort((a, b) => getResolutionDistance(a) - getResolutionDistance(b) || getFpsDistance(a) - getFpsDistance(b));
  return { resolution, fps: isThrottled && fps > THROTTLED_FPS ? THROTTLED_FPS : fps };
}

/** The settings nearest to `requested` that the tier, the camera and its temperature allow. */
export function limitSettings(requested: CameraSettings, limits: SettingsLimits): CameraSettings {
  const { capabilities, isPro } = limits;
  const lockedDefaults = getLockedSettings(isPro).map((name) => [name, DEFAULT_CAMERA_SETTINGS[name]]);
  const settings: CameraSettings = { ...requested, ...Object.fromEntries(lockedDefaults) };
  const format = selectFormat(settings, limits);
  const oneFrameRange = { min: 0, max: Math.floor(NS_PER_SEC / format.fps) };
  const iso = clampManualValue(settings.iso, capabilities.isoRange);
  const shutterNs = clampManualValue(settings.shutterNs, capabilities.shutterNsRange, oneFrameRange);
  const evBias = clampManualValue(settings.evBias, capabilities.evBiasRange, EV_BIAS_RANGE) ?? 0;
  const isExposureManual = iso !== null && shutterNs !== null;

  return {
    ...format,
    ...(isExposureManual ? { iso, shutterNs, evBias: 0 } : { iso: null, shutterNs: null, evBias }),
    zoom: clampToRange(settings.zoom, { min: 1, max: capabilities.maxZoom }),
    focus: clampManualValue(settings.focus, capabilities.hasManualFocus ? FOCUS_RANGE : null),
    wbKelvin: clampManualValue(settings.wbKelvin, capabilities.wbKelvinRange, WB_KELVIN_RANGE),
    aeLock: settings.aeLock && capabilities.hasAeLock,
    awbLock: settings.awbLock && capabilities.hasAwbLock,
    timerSec: settings.timerSec,
  };
}
