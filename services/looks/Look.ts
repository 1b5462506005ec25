import { z } from 'zod';

import { audioInputSchema } from '@/services/protocol/audioState';
import { cameraSettingsSchema } from '@/services/protocol/cameraSettings';

export const MAX_LOOK_NAME_LENGTH = 30;

/** The values that shape the picture. Locks and a focus point are measurements, and are left out. */
export const lookSettingsSchema = cameraSettingsSchema.pick({
  resolution: true,
  fps: true,
  zoom: true,
  evBias: true,
  iso: true,
  shutterNs: true,
  wbKelvin: true,
  focus: true,
  isStabilized: true,
});
export type LookSettings = z.infer<typeof lookSettingsSchema>;

const lightReadingSchema = z.object({
  cameraId: z.string(),
  lensId: z.string(),
  /** From 0 to 255. */
  midtoneLuma: z.number(),
  /** ISO times the shutter in nanoseconds. Null when the camera does not report both. */
  exposure: z.number().positive().nullable(),
});
export type LightReading = z.infer<typeof lightReadingSchema>;

const lookReferenceSchema = z.object({
  /** Unrotated, like the frames of the stream. */
  jpegBase64: z.string(),
  frameLayout: z.object({
    width: z.int().positive(),
    height: z.int().positive(),
    rotationDegrees: z.literal([0, 90, 180, 270]),
  }),
  light: lightReadingSchema,
});
export type LookReference = z.infer<typeof lookReferenceSchema>;

export const lookSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Orders the looks. Unlike `savedAt`, an update does not change it. */
  createdAt: z.iso.datetime(),
  savedAt: z.iso.datetime(),
  cameraName: z.string(),
  settings: lookSettingsSchema,
  microphone: audioInputSchema.nullable(),
  /** Null when no live picture could be captured. */
  reference: lookReferenceSchema.nullable(),
});
export type Look = z.infer<typeof lookSchema>;
