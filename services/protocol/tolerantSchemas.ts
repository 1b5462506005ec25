import { z } from 'zod';

/** The longest delay that every native timer accepts. */
const MAX_DURATION_MS = 2 ** 31 - 1;

/** Clamps a number from the other phone, so that no native call or loop receives an absurd one. */
export function createClampedNumberSchema(min: number, max: number): z.ZodNumber {
  return z.number().overwrite((value) => Math.min(Math.max(value, min), max));
}

/** Skips the entries that this version cannot read. */
export function createTolerantListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z.preprocess(
    (entries) => (Array.isArray(entries) ? entries.filter((entry) => entrySchema.safeParse(entry).success) : entries),
    z.array(entrySchema),
  );
}

/** Negative for a deadline that has just passed. */
export const durationMsSchema = createClampedNumberSchema(-MAX_DURATION_MS, MAX_DURATION_MS);
