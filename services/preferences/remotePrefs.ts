import { z } from 'zod';

export const remotePrefsSchema = z.object({
  /** The action id for each key code that the user changed. Null turns a default key off. */
  learnedKeys: z.record(z.string(), z.string().nullable()).default({}),
});
export type RemotePrefs = z.infer<typeof remotePrefsSchema>;
export type LearnedKeys = RemotePrefs['learnedKeys'];
