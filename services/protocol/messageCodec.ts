import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { ProtocolError } from '@/services/protocol/ProtocolError';

const envelopeSchema = z.object({ type: z.string(), seq: z.int().nonnegative(), payload: z.unknown() });

type PayloadSchemas = Record<string, z.ZodType>;

/** The union of the messages that `Schemas` describes, by message type. */
type MessageOf<Schemas extends PayloadSchemas> = {
  [Type in keyof Schemas]: { type: Type; seq: number; payload: z.infer<Schemas[Type]> };
}[keyof Schemas];

export function encodeMessage(type: string, seq: number, payload: object): Uint8Array {
  return utf8fromString(JSON.stringify({ type, seq, payload }));
}

/** Throws unless `body` is JSON with a `type` and a `seq`. */
export function decodeEnvelope(body: Uint8Array): z.infer<typeof envelopeSchema> {
  return envelopeSchema.parse(JSON.parse(utf8toString(body)));
}

/** Returns null for a type that `payloadSchemas` lacks. Throws `ProtocolError` for a malformed message. */
export function decodeMessage<Schemas extends PayloadSchemas>(
  body: Uint8Array,
  payloadSchemas: Schemas,
): MessageOf<Schemas> | null {
  try {
    const { type, seq, payload } = decodeEnvelope(body);
    if (!Object.hasOwn(payloadSchemas, type)) return null;
    return { type, seq, payload: payloadSchemas[type].parse(payload) } as MessageOf<Schemas>;
  } catch (error) {
    throw new ProtocolError(`body of length ${body.length} is not a valid message`, { cause: error });
  }
}
