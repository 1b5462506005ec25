import { payloadSchemas, type ControlMessage } from '@/services/protocol/controlMessages';
import { decodeEnvelope } from '@/services/protocol/messageCodec';

/** A message that this version does not fully understand, which means that its sender is newer. */
export interface MessageMismatch {
  type: string;
  seq: number;
  /** False when the message was delivered, with a fallback value or without some list entries. */
  isSkipped: boolean;
}

export interface DecodedMessage {
  message: (ControlMessage & { seq: number }) | null;
  mismatch: MessageMismatch | null;
}

/** Throws only when `body` has no valid envelope. */
export function decodeControlMessage(body: Uint8Array): DecodedMessage {
  const { type, seq, payload } = decodeEnvelope(body);
  const schema = Object.hasOwn(payloadSchemas, type) ? payloadSchemas[type as keyof typeof payloadSchemas] : null;
  const result = schema?.safeParse(payload);
  if (!result?.success) return { message: null, mismatch: { type, seq, isSkipped: true } };
  return {
    message: { type, seq, payload: result.data } as DecodedMessage['message'],
    mismatch: hasReplacedValue(payload, result.data) ? { type, seq, isSkipped: false } : null,
  };
}

/** An unknown field, which only `sent` has, and a default, which only `parsed` has, are not replacements. */
function hasReplacedValue(sent: unknown, parsed: unknown): boolean {
  if (!isObject(sent) || !isObject(parsed)) return sent !== undefined && sent !== parsed;
  if (Array.isArray(parsed) && sent.length !== parsed.length) return true;
  return Object.keys(parsed).some((key) => hasReplacedValue(sent[key], parsed[key]));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
