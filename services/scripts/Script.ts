import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 50_000;

export const scriptSchema = z.object({
  id: z.uuid(),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  body: z.string().max(MAX_BODY_LENGTH),
  position: z.int(),
  updatedAt: z.iso.datetime(),
});
export type Script = z.infer<typeof scriptSchema>;

export const scriptContentSchema = scriptSchema.pick({ title: true, body: true });
export type ScriptContent = z.infer<typeof scriptContentSchema>;
