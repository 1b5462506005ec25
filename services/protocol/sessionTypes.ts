import { z } from 'zod';

import { RESOLUTIONS } from '@/services/protocol/cameraSettings';
import { createClampedNumberSchema } from '@/services/protocol/tolerantSchemas';

// Each `catch` maps a value from a newer app to a general one, so that its message is not lost.

export const CAPTURE_MODES = ['camera', 'mirror'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

export const captureStateSchema = z
  .enum(['active', 'resting', 'interrupted', 'screenLocked', 'failed'])
  .catch('active');
export type CaptureState = z.infer<typeof captureStateSchema>;

export const sessionEndReasonSchema = z
  .enum(['limit', 'monitorLeft', 'cameraLeft', 'cameraRestarted', 'linkLost', 'mirroringStopped'])
  .catch('cameraLeft');
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;

/** `recording`: the format cannot change while recording. `unavailable`: the system has taken the camera. */
export const refusalReasonSchema = z
  .enum([
    'proRequired',
    'thermal',
    'storage',
    'battery',
    'recording',
    'unsupported',
    'unavailable',
    'gallery',
    'countdown',
    'photoUnavailable',
    'updateRequired',
    'rateLimited',
    'failed',
  ])
  .catch('failed');
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const recordingEndReasonSchema = z
  .enum(['user', 'thermal', 'storage', 'link', 'limit', 'battery', 'interrupted', 'error'])
  .catch('error');
export type RecordingEndReason = z.infer<typeof recordingEndReasonSchema>;

export const recordingSchema = z.object({
  id: z.string(),
  takeNumber: z.int(),
  startedAt: z.iso.datetime(),
  durationSec: z.int(),
  /** Null on the monitor for a resolution that this version does not know. */
  resolution: z.enum(RESOLUTIONS).nullable().catch(null),
  watermarked: z.boolean(),
  /** Null when the file did not reach the gallery. The camera keeps trying to recover it. */
  galleryUri: z.string().nullable(),
  endReason: recordingEndReasonSchema,
  /** By how much the file's sound is shorter than its picture. */
  missingSoundSec: z.int(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** The recordings that a crash or a failed save left outside the gallery. */
export const recoveryReportSchema = z.object({
  unsavedCount: z.int(),
  /** Files that no recovery can play. */
  damagedCount: z.int(),
  lastRecovered: z.object({ galleryUri: z.string(), durationSec: z.int() }).nullable(),
});
export type RecoveryReport = z.infer<typeof recoveryReportSchema>;

export const RECORDING_PHASES = ['idle', 'starting', 'recording', 'saving'] as const;
export type RecordingPhase = (typeof RECORDING_PHASES)[number];

export const COUNTDOWN_ACTIONS = ['record', 'photo'] as const;
export type CountdownAction = (typeof COUNTDOWN_ACTIONS)[number];

export const THERMAL_LEVELS = [0, 1, 2, 3] as const;
export type ThermalLevel = (typeof THERMAL_LEVELS)[number];

export const cameraStatusSchema = z.object({
  batteryPercent: createClampedNumberSchema(0, 100).nullable(),
  isCharging: z.boolean(),
  /** Until the battery stops a recording, at the measured drain. Null while unknown or not draining. */
  batteryRemainingSec: createClampedNumberSchema(0, 1e9).nullable(),
  thermalLevel: z.literal(THERMAL_LEVELS).catch(3),
  /** Null on the monitor when an iPhone's owner declined to share it. */
  storageFreeMb: createClampedNumberSchema(0, 1e9).nullable(),
});
export type CameraStatus = z.infer<typeof cameraStatusSchema>;
