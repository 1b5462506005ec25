import { z } from 'zod';

import {
  cameraSettingsSchema,
  DEFAULT_CAMERA_SETTINGS,
  FRAME_RATES,
  RESOLUTIONS,
} from '@/services/protocol/cameraSettings';
import { deviceNameSchema } from '@/services/protocol/deviceIdentity';
import { CAPTURE_MODES } from '@/services/protocol/sessionTypes';
import { TRANSPORTS } from '@/services/protocol/transports';

// Each field has a default, so a record that an earlier release stored stays valid when a field is added.

export const localDeviceSchema = z.object({ id: z.uuid(), name: deviceNameSchema });
export type LocalDevice = z.infer<typeof localDeviceSchema>;

export const IDLE_TIMEOUTS_MIN = [1, 2, 5, 10, 30] as const;

export const appPrefsSchema = z.object({
  /** Null follows the phone's language. */
  language: z.string().nullable().default(null),
  /** The format of this phone as a camera. Settings and the monitor both change it. */
  defaultResolution: z.enum(RESOLUTIONS).default('1080p'),
  defaultFps: z.literal(FRAME_RATES).default(30),
  mainsHz: cameraSettingsSchema.shape.mainsHz.default(null),
  idleTimeoutMin: z.literal(IDLE_TIMEOUTS_MIN).default(2),
  cameraMode: z.enum(CAPTURE_MODES).default('camera'),
  cameraTransport: z.enum(TRANSPORTS).default('wifi'),
  directWifiBand: z.enum(['5GHz', '2.4GHz']).default('5GHz'),
  /** Apple requires consent before free storage is shown on another device. Null until the user answers. */
  sharesFreeStorage: z.boolean().nullable().default(null),
});
export type AppPrefs = z.infer<typeof appPrefsSchema>;

/** The Pro values that return in the next session. Locks and a focus point are measurements, and do not. */
export const cameraPrefsSchema = cameraSettingsSchema.pick({
  zoom: true,
  evBias: true,
  iso: true,
  shutterNs: true,
  focus: true,
  wbKelvin: true,
  isStabilized: true,
  timerSec: true,
});
export type CameraPrefs = z.infer<typeof cameraPrefsSchema>;

export const DEFAULT_CAMERA_PREFS: CameraPrefs = cameraPrefsSchema.parse(DEFAULT_CAMERA_SETTINGS);

export const ZEBRA_THRESHOLD_RANGE = { min: 70, max: 100 } as const;
export const PEAK_COLORS = ['green', 'red', 'blue', 'yellow'] as const;
export const SAFE_AREAS = ['off', '90', '80'] as const;
export const CROP_GUIDES = ['off', '9:16', '4:5', '1:1', '16:9'] as const;

export const overlayPrefsSchema = z.object({
  zebra: z.boolean().default(false),
  zebraThreshold: z.int().min(ZEBRA_THRESHOLD_RANGE.min).max(ZEBRA_THRESHOLD_RANGE.max).default(95),
  peaking: z.boolean().default(false),
  peakColor: z.enum(PEAK_COLORS).default('green'),
  histogram: z.boolean().default(false),
  falseColor: z.boolean().default(false),
  grid: z.boolean().default(false),
  safeArea: z.enum(SAFE_AREAS).default('off'),
  cropGuide: z.enum(CROP_GUIDES).default('off'),
  isVideoFlipped: z.boolean().default(false),
});
export type OverlayPrefs = z.infer<typeof overlayPrefsSchema>;
