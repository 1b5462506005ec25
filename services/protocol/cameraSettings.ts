import { z } from 'zod';

import { createClampedNumberSchema, createTolerantListSchema } from '@/services/protocol/tolerantSchemas';

export const RESOLUTIONS = ['720p', '1080p', '4K'] as const;
export const FRAME_RATES = [24, 25, 30, 50, 60] as const;
export const MAINS_FREQUENCIES_HZ = [50, 60] as const;
const MAX_LENS_COUNT = 16;
const TIMER_DURATIONS_SEC = [0, 3, 10] as const;

export const captureFormatSchema = z.object({ resolution: z.enum(RESOLUTIONS), fps: z.literal(FRAME_RATES) });
export type CaptureFormat = z.infer<typeof captureFormatSchema>;
export type Resolution = CaptureFormat['resolution'];
export type FrameRate = CaptureFormat['fps'];
export type MainsHz = (typeof MAINS_FREQUENCIES_HZ)[number];

// These bounds are far outside every phone's limits, to which the camera clamps its settings as well.
const zoomSchema = createClampedNumberSchema(0.1, 1000);
const evBiasSchema = createClampedNumberSchema(-100, 100);
const isoSchema = createClampedNumberSchema(1, 1e7);
const shutterNsSchema = createClampedNumberSchema(1, 1e12);
const wbKelvinSchema = createClampedNumberSchema(1, 1e5);

/** Null selects the automatic mode. `focus` runs from 0 (nearest) to 1 (infinity). */
export const cameraControlsSchema = z.object({
  zoom: zoomSchema,
  evBias: evBiasSchema,
  iso: isoSchema.nullable(),
  shutterNs: shutterNsSchema.nullable(),
  focus: createClampedNumberSchema(0, 1).nullable(),
  wbKelvin: wbKelvinSchema.nullable(),
  aeLock: z.boolean(),
  awbLock: z.boolean(),
  /** Anti-flicker: the frequency on which the lamps run. */
  mainsHz: z.literal(MAINS_FREQUENCIES_HZ).nullable(),
});
export type CameraControls = z.infer<typeof cameraControlsSchema>;

/** A point of the unrotated encoded frame, from 0 to 1, with the origin at the top left. */
export const framePointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export type FramePoint = z.infer<typeof framePointSchema>;

/** `zoom` is relative to the main lens, and selects the lens. A null `mainsHz` follows the camera phone's region. */
export const cameraSettingsSchema = z.object({
  ...cameraControlsSchema.shape,
  ...captureFormatSchema.shape,
  /** The tapped point on which the focus is held. */
  focusPoint: framePointSchema.nullable(),
  isStabilized: z.boolean(),
  timerSec: z.literal(TIMER_DURATIONS_SEC),
});
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

/** Unlike a requested value, a reported one has a fallback. */
export const reportedSettingsSchema = cameraSettingsSchema.extend({
  resolution: cameraSettingsSchema.shape.resolution.catch('1080p'),
  fps: cameraSettingsSchema.shape.fps.catch(30),
  mainsHz: cameraSettingsSchema.shape.mainsHz.catch(null),
  timerSec: cameraSettingsSchema.shape.timerSec.catch(0),
});

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  zoom: 1,
  evBias: 0,
  iso: null,
  shutterNs: null,
  focus: null,
  wbKelvin: null,
  aeLock: false,
  awbLock: false,
  mainsHz: null,
  focusPoint: null,
  isStabilized: false,
  timerSec: 0,
  resolution: '1080p',
  fps: 30,
};

export interface ValueRange {
  min: number;
  max: number;
}

function createRangeSchema(valueSchema: z.ZodNumber): z.ZodType<ValueRange | null> {
  return z.object({ min: valueSchema, max: valueSchema }).nullable();
}

/** A null range is a control that the camera lacks. */
export const controlLimitsSchema = z.object({
  evBiasRange: createRangeSchema(evBiasSchema),
  isoRange: createRangeSchema(isoSchema),
  shutterNsRange: createRangeSchema(shutterNsSchema),
  wbKelvinRange: createRangeSchema(wbKelvinSchema),
  hasManualFocus: z.boolean(),
  hasPointFocus: z.boolean(),
  hasAeLock: z.boolean(),
  hasAwbLock: z.boolean(),
});
export type ControlLimits = z.infer<typeof controlLimitsSchema>;

/** The limits and formats of the active lens, and the zoom range of all lenses together. */
export const cameraCapabilitiesSchema = z.object({
  ...controlLimitsSchema.shape,
  formats: createTolerantListSchema(captureFormatSchema).refine((formats) => formats.length > 0),
  lensId: z.string(),
  /** The active lens's own zoom. */
  lensZoom: zoomSchema,
  /** The zoom of every lens, in ascending order. */
  lensZooms: z.array(zoomSchema).max(MAX_LENS_COUNT),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** This and `hasPhoto` describe the current format. */
  hasStabilization: z.boolean(),
  hasPhoto: z.boolean(),
  regionMainsHz: reportedSettingsSchema.shape.mainsHz,
});
export type CameraCapabilities = z.infer<typeof cameraCapabilitiesSchema>;

/** How the camera's settings relate to those that were asked for. */
export const settingsStatusSchema = z.object({
  /** A zoom that needs another lens, and applies when the recording ends. */
  pendingZoom: zoomSchema.nullable(),
  /** Stabilization switches when the recording ends. */
  isStabilizationPending: z.boolean(),
  /** What keeps the format below the requested one. */
  formatLimit: z.enum(['thermal', 'lens']).nullable().catch(null),
  /** Values of an earlier session are in use, and nothing has been changed or recorded since. */
  isRestored: z.boolean(),
});
export type SettingsStatus = z.infer<typeof settingsStatusSchema>;

export const PLAIN_SETTINGS_STATUS: SettingsStatus = {
  pendingZoom: null,
  isStabilizationPending: false,
  formatLimit: null,
  isRestored: false,
};

/** What the sensor uses now, automatic or manual. Null where the camera does not report a value. */
export const sensorValuesSchema = cameraControlsSchema.pick({
  iso: true,
  shutterNs: true,
  focus: true,
  wbKelvin: true,
});
export type SensorValues = z.infer<typeof sensorValuesSchema>;

export const UNKNOWN_SENSOR_VALUES: SensorValues = { iso: null, shutterNs: null, focus: null, wbKelvin: null };
