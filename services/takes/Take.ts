import { z } from 'zod';

import { takeLabelSchema, takeReportSchema } from '@/services/protocol/takeMessages';

/** A sentence that was read to its end, at `endMs` of the take. `anchor` is from `SentenceAnchors`. */
const coveredSentenceSchema = z.object({ anchor: z.string(), endMs: z.number() });
export type CoveredSentence = z.infer<typeof coveredSentenceSchema>;

/** An entry of the take log: the camera's latest report, and what the monitor adds to it. */
export const takeSchema = z.object({
  ...takeReportSchema.omit({ label: true }).shape,
  ...takeLabelSchema.pick({ takeNumber: true, position: true }).shape,
  cameraName: z.string(),
  coveredSentences: z.array(coveredSentenceSchema),
  isStarred: z.boolean(),
  /** A retake followed it. */
  isReplaced: z.boolean(),
});
export type Take = z.infer<typeof takeSchema>;
