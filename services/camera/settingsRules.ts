import { shallow } from 'zustand/vanilla/shallow';

import { isFeatureLocked, isResolutionLocked, type Feature } from '@/services/billing/proFeatures';
import { findLensFormat } from '@/services/camera/lensRules';
import { clampToRange } from '@/services/math/clampToRange';
import type { Lens } from '@/services/platform/CameraDevice';
import { cameraPrefsSchema, DEFAULT_CAMERA_PREFS } from '@/services/preferences/preferenceSchemas';
import {
  DEFAULT_CAMERA_SETTINGS,
  RESOLUTIONS,
  type CameraSettings,
  type CaptureFormat,
  type FrameRate,
  type SensorValues,
  type SettingsStatus,
  type ValueRange,
} from '@/services/protocol/cameraSettings';

const NS_PER_SEC = 1e9;
/** Under heat. 50 fps goes to 25, which still matches the lamps. */
const THROTTLED_FRAME_RATES: Record<FrameRate, FrameRate> = { 24: 24, 25: 25, 30: 30, 50: 25, 60: 30 };
/** For each requested rate, the rates to take in order of preference. */
const FRAME_RATE_PREFERENCES: Record<FrameRate, FrameRate[]> = {
  24: [24, 25, 30, 50, 60],
  25: [25, 30, 24, 50, 60],
  30: [30, 25, 24, 60, 50],
  50: [50, 60, 25, 30, 24],
  60: [60, 50, 30, 25, 24],
};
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
  focusPoint: 'focus',
  isStabilized: 'stabilization',
  mainsHz: 'antiFlicker',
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

/** Puts each setting that the tier lacks at its default. */
export function removeLockedValues(settings: CameraSettings, isPro: boolean): CameraSettings {
  const lockedDefaults = getLockedSettings(isPro).map((name) => [name, DEFAULT_CAMERA_SETTINGS[name]]);
  const { resolution } = isResolutionLocked(settings.resolution, isPro) ? DEFAULT_CAMERA_SETTINGS : settings;
  return { ...settings, ...Object.fromEntries(lockedDefaults), resolution };
}

/**
 * Exposure is wholly manual or wholly automatic: a manual ISO or shutter freezes the other at the sensor's value.
 * A focus point replaces a manual focus, and any change of `focus`, to automatic too, releases the point.
 */
export function mergeSettings(
  settings: CameraSettings,
  changes: Partial<CameraSettings>,
  sensorValues: SensorValues,
): CameraSettings {
  const merged = { ...settings, ...changes };
  if (changes.focusPoint) merged.focus = null;
  else if ('focus' in changes) merged.focusPoint = null;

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
  /** Of the selected lens, from `listUsableLenses`. */
  capabilities: Lens;
  isPro: boolean;
  isThrottled: boolean;
}

/** The allowed format nearest to `requested`, in resolution first and then in frame rate. */
function selectFormat(requested: CaptureFormat, { capabilities, isPro, isThrottled }: SettingsLimits): CaptureFormat {
  const getResolutionDistance = ({ resolution }: CaptureFormat): number =>
    Math.abs(RESOLUTIONS.indexOf(resolution) - RESOLUTIONS.indexOf(requested.resolution));
  const limitFps = (fps: FrameRate): FrameRate => (isThrottled ? THROTTLED_FRAME_RATES[fps] : fps);
  const getFpsDistance = ({ fps }: CaptureFormat): number =>
    FRAME_RATE_PREFERENCES[limitFps(requested.fps)].indexOf(fps);

  const [{ resolution, fps }] = capabilities.formats
    .filter((format) => !isResolutionLocked(format.resolution, isPro))
    .sort((a, b) => getResolutionDistance(a) - getResolutionDistance(b) || getFpsDistance(a) - getFpsDistance(b));
  return { resolution, fps: limitFps(fps) };
}

/** The settings nearest to `requested` that the tier, the camera and its temperature allow. */
export function limitSettings(requested: CameraSettings, limits: SettingsLimits): CameraSettings {
  const { capabilities, isPro } = limits;
  const settings = removeLockedValues(requested, isPro);
  const format = selectFormat(settings, limits);
  const oneFrameRange = { min: 0, max: Math.floor(NS_PER_SEC / format.fps) };
  const iso = clampManualValue(settings.iso, capabilities.isoRange);
  const shutterNs = clampManualValue(settings.shutterNs, capabilities.shutterNsRange, oneFrameRange);
  const evBias = clampManualValue(settings.evBias, capabilities.evBiasRange, EV_BIAS_RANGE) ?? 0;
  const isExposureManual = iso !== null && shutterNs !== null;

  return {
    ...format,
    ...(isExposureManual ? { iso, shutterNs, evBias: 0 } : { iso: null, shutterNs: null, evBias }),
    zoom: clampToRange(settings.zoom, { min: capabilities.minZoom, max: capabilities.maxZoom }),
    focus: clampManualValue(settings.focus, capabilities.hasManualFocus ? FOCUS_RANGE : null),
    wbKelvin: clampManualValue(settings.wbKelvin, capabilities.wbKelvinRange, WB_KELVIN_RANGE),
    aeLock: settings.aeLock && capabilities.hasAeLock,
    awbLock: settings.awbLock && capabilities.hasAwbLock,
    focusPoint: capabilities.hasPointFocus ? settings.focusPoint : null,
    isStabilized: settings.isStabilized && findLensFormat(capabilities, format)?.hasStabilization === true,
    mainsHz: settings.mainsHz,
    timerSec: settings.timerSec,
  };
}

/** A recording keeps its format and stabilization, whatever is requested. Only heat lowers its frame rate. */
export function limitSettingsInRecording(
  requested: CameraSettings,
  { resolution, fps, isStabilized }: CameraSettings,
  limits: SettingsLimits,
): CameraSettings {
  return { ...limitSettings({ ...requested, resolution, fps }, limits), isStabilized };
}

/** Why the format is not the one that `mainLens` would use on a cool phone. */
export function getFormatLimit(
  requested: CaptureFormat,
  mainLens: Lens,
  limits: SettingsLimits,
): SettingsStatus['formatLimit'] {
  const format = selectFormat(requested, limits);
  if (!shallow(format, selectFormat(requested, { ...limits, isThrottled: false }))) return 'thermal';
  return shallow(format, selectFormat(requested, { ...limits, capabilities: mainLens })) ? null : 'lens';
}

/** True when a value that returns in the next session, other than the format and anti-flicker, is not its default. */
export function hasRememberedValue(settings: CameraSettings): boolean {
  return !shallow(cameraPrefsSchema.parse(settings), DEFAULT_CAMERA_PREFS);
}
