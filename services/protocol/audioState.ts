import { z } from 'zod';

import { createClampedNumberSchema } from '@/services/protocol/tolerantSchemas';

/** The level of digital silence. Every reported level is at least this. */
export const SILENCE_DB = -120;

const levelDbSchema = createClampedNumberSchema(SILENCE_DB, -SILENCE_DB);

/** dBFS over the last 100 ms: `averageDb` is the RMS level and `peakDb` the largest sample. */
export const audioLevelSchema = z.object({ averageDb: levelDbSchema, peakDb: levelDbSchema });
export type AudioLevel = z.infer<typeof audioLevelSchema>;

export const audioInputSchema = z.object({
  kind: z.enum(['builtIn', 'wired', 'usb', 'bluetooth', 'other']).catch('other'),
  /** The product name that the operating system reports. */
  name: z.string(),
});
export type AudioInput = z.infer<typeof audioInputSchema>;
