import { toBase64 } from '@exodus/bytes/base64.js';
import type { z } from 'zod';

import { ConnectError } from '@/services/pairing/ConnectError';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';
import { authErrorSchema, type StreamRequest } from '@/services/protocol/handshakeSchemas';
import { decodeMessage, encodeMessage } from '@/services/protocol/messageCodec';
import { PROTOCOL_VERSION } from '@/services/protocol/pairingSchemas';
import { ProtocolError } from '@/services/protocol/ProtocolError';

export const HANDSHAKE_TIMEOUT_MS = 5000;
const HANDSHAKE_SEQ = 0;
const NONCE_BYTES = 32;

type HandshakeType = 'hello' | 'auth' | 'auth.error' | 'device.info';

export function encodeHandshakeMessage(type: HandshakeType, payload: object): Uint8Array {
  return encodeMessage(type, HANDSHAKE_SEQ, payload);
}

/** Encodes this phone's `hello` with a fresh nonce. Only a monitor passes `request`. */
export function createHelloBody(
  { platform, stores }: ServiceContext<{ prefs: PrefsState }>,
  request?: StreamRequest,
): Uint8Array {
  return encodeHandshakeMessage('hello', {
    v: PROTOCOL_VERSION,
    deviceId: stores.prefs.getState().device.id,
    nonce: toBase64(platform.random.createBytes(NONCE_BYTES)),
    ...request,
  });
}

/** Throws `ProtocolError` unless `body` is a valid message of `expectedType`. */
export function decodePayload<Payload>(
  body: Uint8Array,
  expectedType: HandshakeType,
  schema: z.ZodType<Payload>,
): Payload {
  const message = decodeMessage(body, { [expectedType]: schema });
  if (message === null) throw new ProtocolError(`the message type differs from expectedType "${expectedType}"`);
  return message.payload;
}

/** Throws `ConnectError` when `body` is the camera's `auth.error`. */
export function assertNotRefusal(body: Uint8Array): void {
  const reason = decodeMessage(body, { 'auth.error': authErrorSchema })?.payload.reason;
  if (reason) throw new ConnectError(reason, `the camera refused the handshake with reason "${reason}"`);
}
