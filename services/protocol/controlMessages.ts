import { z } from 'zod';

import { audioInputSchema, audioLevelSchema } from '@/services/protocol/audioState';
import {
  cameraCapabilitiesSchema,
  cameraSettingsSchema,
  framePointSchema,
  sensorValuesSchema,
} from '@/services/protocol/cameraSettings';
import { linkPayloadSchemas } from '@/services/protocol/linkMessages';
import {
  cameraStatusSchema,
  CAPTURE_MODES,
  captureStateSchema,
  COUNTDOWN_ACTIONS,
  RECORDING_PHASES,
  recordingSchema,
  refusalReasonSchema,
  sessionEndReasonSchema,
} from '@/services/protocol/sessionTypes';
import { videoPayloadSchemas } from '@/services/protocol/videoMessages';

const emptyPayloadSchema = z.object({});

/** From the monitor. The camera reports what each one changed, then answers with `command.result`. */
const commandPayloadSchemas = {
  'settings.set': cameraSettingsSchema.partial(),
  'focus.set': framePointSchema,
  'record.start': emptyPayloadSchema,
  'record.stop': emptyPayloadSchema,
  'record.retake': emptyPayloadSchema,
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
    freeRemainingMs: z.number().nullable(),
    captureState: captureStateSchema,
  }),
  'settings.state': z.object({ settings: cameraSettingsSchema, capabilities: cameraCapabilitiesSchema.nullable() }),
  'record.state': z.object({
    phase: z.enum(RECORDING_PHASES),
    elapsedMs: z.number().nullable(),
    takeNumber: z.int(),
    countdown: z.object({ action: z.enum(COUNTDOWN_ACTIONS), remainingMs: z.number() }).nullable(),
    lastRecording: recordingSchema.nullable(),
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
};

type MessageType = keyof typeof payloadSchemas;
export type Payload<Type extends MessageType> = z.infer<(typeof payloadSchemas)[Type]>;

/** Every encrypted control message, without the `seq` that the connection adds. */
export type ControlMessage = { [Type in MessageType]: { type: Type; payload: Payload<Type> } }[MessageType];

export type Command = Extract<ControlMessage, { type: keyof typeof commandPayloadSchemas }>;

export function isCommand(message: ControlMessage): message is Command {
  return message.type in commandPayloadSchemas;
}
