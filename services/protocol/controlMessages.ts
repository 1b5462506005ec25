import { z } from 'zod';

import { audioInputSchema, audioLevelSchema } from '@/services/protocol/audioState';
import {
  cameraCapabilitiesSchema,
  cameraSettingsSchema,
  framePointSchema,
  reportedSettingsSchema,
  sensorValuesSchema,
  settingsStatusSchema,
} from '@/services/protocol/cameraSettings';
import { linkPayloadSchemas } from '@/services/protocol/linkMessages';
import {
  cameraStatusSchema,
  CAPTURE_MODES,
  captureStateSchema,
  COUNTDOWN_ACTIONS,
  RECORDING_PHASES,
  recordingSchema,
  recoveryReportSchema,
  refusalReasonSchema,
  sessionEndReasonSchema,
} from '@/services/protocol/sessionTypes';
import { takeLabelSchema, takePayloadSchemas } from '@/services/protocol/takeMessages';
import { durationMsSchema } from '@/services/protocol/tolerantSchemas';
import { videoPayloadSchemas } from '@/services/protocol/videoMessages';

const emptyPayloadSchema = z.object({});
const recordPayloadSchema = z.object({ label: takeLabelSchema.optional() });

/** From the monitor. The camera reports what each one changed, then answers with `command.result`. */
const commandPayloadSchemas = {
  // Strict, because ignoring an unknown setting would report it as applied.
  'settings.set': cameraSettingsSchema.partial().strict(),
  'focus.set': framePointSchema,
  'stream.set': z.object({ isDetailed: z.boolean() }),
  'record.start': recordPayloadSchema,
  'record.stop': emptyPayloadSchema,
  'record.retake': recordPayloadSchema,
  'photo.take': emptyPayloadSchema,
  'countdown.cancel': emptyPayloadSchema,
  'camera.wake': emptyPayloadSchema,
};

const sessionPayloadSchemas = {
  /** The sender's own purchase, never Pro that a peer granted. */
  entitlement: z.object({ pro: z.boolean() }),
  /** An automatic retry names its session. A user's action sends null. */
  'session.start': z.object({ sessionId: z.string().nullable() }),
  'session.end': z.object({ reason: sessionEndReasonSchema }),
};

const cameraPayloadSchemas = {
  'session.state': z.object({
    sessionId: z.string(),
    mode: z.enum(CAPTURE_MODES),
    proActive: z.boolean(),
    freeRemainingMs: durationMsSchema.nullable(),
    captureState: captureStateSchema,
  }),
  'settings.state': z.object({
    settings: reportedSettingsSchema,
    capabilities: cameraCapabilitiesSchema.nullable().catch(null),
    status: settingsStatusSchema,
  }),
  'camera.level': z.object({ levelDegrees: z.int().min(-45).max(45).nullable() }),
  'record.state': z.object({
    // The fallback keeps Stop available.
    phase: z.enum(RECORDING_PHASES).catch('recording'),
    elapsedMs: durationMsSchema.nullable(),
    takeNumber: z.int(),
    countdown: z
      .object({ action: z.enum(COUNTDOWN_ACTIONS).catch('record'), remainingMs: durationMsSchema })
      .nullable(),
    lastRecording: recordingSchema.nullable(),
    isWatermarked: z.boolean(),
    isCameraTurned: z.boolean(),
    recovery: recoveryReportSchema,
  }),
  status: cameraStatusSchema,
  'sensor.values': sensorValuesSchema,
  'audio.level': audioLevelSchema,
  'audio.input': z.object({ input: audioInputSchema.nullable() }),
  'photo.saved': z.object({ thumbnailBase64: z.base64() }),
  'command.result': z.object({ commandSeq: z.int(), refusalReason: refusalReasonSchema.nullable() }),
};

export const payloadSchemas = {
  ...linkPayloadSchemas,
  ...videoPayloadSchemas,
  ...sessionPayloadSchemas,
  ...commandPayloadSchemas,
  ...cameraPayloadSchemas,
  ...takePayloadSchemas,
};

/** What this version announces in `device.info`: each message type and each setting that it understands. */
export const PROTOCOL_FEATURES = [
  ...Object.keys(payloadSchemas),
  ...Object.keys(cameraSettingsSchema.shape).map((name) => `settings.set.${name}`),
];

type MessageType = keyof typeof payloadSchemas;
export type Payload<Type extends MessageType> = z.infer<(typeof payloadSchemas)[Type]>;

/** Every encrypted control message, without the `seq` that the connection adds. */
export type ControlMessage = { [Type in MessageType]: { type: Type; payload: Payload<Type> } }[MessageType];

export type Command = Extract<ControlMessage, { type: keyof typeof commandPayloadSchemas }>;

export function isCommand(message: ControlMessage): message is Command {
  return message.type in commandPayloadSchemas;
}
