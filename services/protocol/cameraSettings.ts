import { z } from 'zod';

export const RESOLUTIONS = ['720p', '1080p', '4K'] as const;
export const FRAME_RATES = [24, 30, 60] as const;
const TIMER_DURATIONS_SEC = [0, 3, 10] as const;

export const captureFormatSchema = z.object({ resolution: z.enum(RESOLUTIONS), fps: z.literal(FRAME_RATES) });
export type CaptureFormat = z.infer<typeof captureFormatSchema>;
export type Resolution = CaptureFormat['resolution'];
export type FrameRate = CaptureFormat['fps'];

/** Null selects the automatic mode. `focus` runs from 0 (nearest) to 1 (infinity). */
export const cameraControlsSchema = z.object({
  zoom: z.number(),
  evBias: z.number(),
  iso: z.number().nullable(),
  shutterNs: z.number().nullable(),
  focus: z.number().nullable(),
  wbKelvin: z.number().nullable(),
  aeLock: z.boolean(),
  awbLock: z.boolean(),
});
export type CameraControls = z.infer<typeof cameraControlsSchema>;

export const cameraSettingsSchema = z.object({
  ...cameraControlsSchema.shape,
  ...captureFormatSchema.shape,
  timerSec: z.literal(TIMER_DURATIONS_SEC),
});
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  zoom: 1,
  evBias: 0,
  iso: null,
  shutterNs: null,
  focus: null,
  wbKelvin: null,
  aeLock: false,
  awbLock: false,
  timerSec: 0,
  resolution: '1080p',
  fps: 30,
};

const valueRangeSchema = z.object({ min: z.number(), max: z.number() });
export type ValueRange = z.infer<typeof valueRangeSchema>;

/** A null range is a control that the camera lacks. */
export const cameraCapabilitiesSchema = z.object({
  formats: z.array(captureFormatSchema).min(1),
  maxZoom: z.number(),
  evBiasRange: valueRangeSchema.nullable(),
  isoRange: valueRangeSchema.nullable(),
  shutterNsRange: valueRangeSchema.nullable(),
  wbKelvinRange: valueRangeSchema.nullable(),
  hasManualFocus: z.boolean(),
  hasPointFocus: z.boolean(),
  hasAeLock: z.boolean(),
  hasAwbLock: z.boolean(),
});
export type CameraCapabilities = z.infer<typeof cameraCapabilitiesSchema>;

/** What the sensor uses now, automatic or manual. Null where the camera does not report a value. */
export const sensorValuesSchema = cameraControlsSchema.pick({
  iso: true,
  shutterNs: true,
  focus: true,
  wbKelvin: true,
});
export type SensorValues = z.infer<typeof sensorValuesSchema>;

export const UNKNOWN_SENSOR_VALUES: SensorValues = { iso: null, shutterNs: null, focus: null, wbKelvin: null };

/** A point of the unrotated encoded frame, from 0 to 1, with the origin at the top left. */
export const framePointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export type FramePoint = z.infer<typeof framePointSchema>;
