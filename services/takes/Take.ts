import { z } from 'zod';

import { takeLabelSchema, takeReportSchema } from '@/services/protocol/takeMessages';

/** In the file's own time. */
const timeRangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nonnegative() });

/** One attempt at a sentence. */
const readingSchema = z.object({
  /** From `SentenceAnchors`. */
  anchor: z.string(),
  ...timeRangeSchema.shape,
  isComplete: z.boolean(),
  /** The times are from the scroll position, not from speech recognition. */
  isEstimated: z.boolean(),
  /** The user chose this take for the sentence. */
  isChosen: z.boolean(),
});
export type TakeReading = z.infer<typeof readingSchema>;

/** An entry of the take log: the camera's latest report, and what the monitor adds to it. */
export const takeSchema = z.object({
  ...takeReportSchema.omit({ label: true }).shape,
  ...takeLabelSchema.pick({ takeNumber: true, position: true }).shape,
  cameraName: z.string(),
  /** Each list is in time order. A take can continue from one script into the next. */
  readingsByScriptId: z.record(z.string(), z.array(readingSchema)),
  pauses: z.array(timeRangeSchema),
  /** As in the latest `take.report`. */
  firstFrameOffsetMs: z.number(),
  isStarred: z.boolean(),
  /** A retake followed it. */
  isReplaced: z.boolean(),
});
export type Take = z.infer<typeof takeSchema>;
