import { z } from 'zod';

import { recordingSchema } from '@/services/protocol/sessionTypes';
import { createTolerantListSchema, durationMsSchema } from '@/services/protocol/tolerantSchemas';

export const MAX_SECTION_TITLE_LENGTH = 80;
export const MAX_TAKE_NUMBER = 9999;
export const AUDIO_CHUNK_BYTES = 16 * 1024;

const shortTextSchema = z.string().max(255);
const timeMsSchema = z.int().nonnegative();

const scriptPositionSchema = z.object({
  scriptId: shortTextSchema,
  /** From 1. */
  sectionNumber: z.int().positive(),
  /** Empty for the text before the first heading. */
  sectionTitle: z.string().max(MAX_SECTION_TITLE_LENGTH),
  /** From `SentenceAnchors`. */
  sentenceAnchor: shortTextSchema,
});
export type ScriptPosition = z.infer<typeof scriptPositionSchema>;

/** What the monitor says about a take that it asks for. The camera returns it in each report. */
export const takeLabelSchema = z.object({
  /** The start of the file name. */
  namePrefix: shortTextSchema,
  takeNumber: z.int().min(1).max(MAX_TAKE_NUMBER),
  /** Where the reading began. Null without a script. */
  position: scriptPositionSchema.nullable(),
  replacedTakeId: shortTextSchema.nullable(),
});
export type TakeLabel = z.infer<typeof takeLabelSchema>;

/** Times count from the file's first frame. They are equal for an event without a duration. */
const takeFaultSchema = z.object({
  kind: z.enum(['noSound', 'clipping', 'microphoneChange', 'cameraTurned', 'other']).catch('other'),
  startMs: timeMsSchema,
  endMs: timeMsSchema,
});
export type TakeFault = z.infer<typeof takeFaultSchema>;

/** As read from the saved file. The audio values are 0 without an audio track. */
export const trackFormatSchema = z.object({
  /** The size of the stored frames, before `rotationDegrees` turns them clockwise. */
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  rotationDegrees: z.int(),
  audioChannelCount: z.int().nonnegative(),
  audioSampleRateHz: z.int().nonnegative(),
});
export type TrackFormat = z.infer<typeof trackFormatSchema>;

export const takeReportSchema = z.object({
  /** The id of the `Recording`. */
  id: z.uuid(),
  label: takeLabelSchema,
  /** `unsaved`: it has ended, and is not in the gallery. Recovery may still make it `saved`. */
  status: z.enum(['recording', 'unsaved', 'saved']).catch('unsaved'),
  /** Once saved, the name that the gallery gave the file. */
  fileName: shortTextSchema,
  startedAt: z.iso.datetime(),
  durationMs: timeMsSchema,
  resolution: shortTextSchema,
  fps: z.int().positive(),
  /** Null until it is saved. */
  trackFormat: trackFormatSchema.nullable(),
  /** Null until it has ended. */
  endReason: recordingSchema.shape.endReason.nullable(),
  faults: createTolerantListSchema(takeFaultSchema),
});
export type TakeReport = z.infer<typeof takeReportSchema>;

/** It is a UUID because it names files. */
const takeIdSchema = takeReportSchema.shape.id;
const transferIdSchema = z.uint32();

export const takePayloadSchemas = {
  /** From the camera, as it opens a file and on each connection while that is open. */
  'take.timing': z.object({ takeId: takeIdSchema, originLinkTimeMs: durationMsSchema }),
  /** From the camera. `firstFrameOffsetMs` counts from the origin in `take.timing`. */
  'take.report': z.object({ report: takeReportSchema, firstFrameOffsetMs: durationMsSchema }),
  /** From the monitor, once it has stored the report with this status. */
  'take.ack': z.object({ takeId: takeIdSchema, status: takeReportSchema.shape.status }),
  /** From the monitor. It replaces any earlier request, and gets no answer during a take. */
  'take.media.request': z.object({ takeId: takeIdSchema, transferId: transferIdSchema }),
  'take.thumbnail': z.object({ takeId: takeIdSchema, thumbnailBase64: z.base64() }),
  /** `byteCount` is null when the camera cannot send the sound. */
  'take.audio.size': z.object({ transferId: transferIdSchema, byteCount: z.int().positive().nullable() }),
  /** From the monitor. The camera answers each with the next audio chunk. */
  'take.audio.pull': z.object({ transferId: transferIdSchema }),
};
