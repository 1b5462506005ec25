import { toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';

import { PHONE_PLATFORMS } from '@/services/device/DeviceInfo';
import { ConnectError } from '@/services/pairing/ConnectError';
import {
  base64Of32BytesSchema,
  hostSchema,
  PROTOCOL_VERSION,
  wifiCredentialsSchema,
} from '@/services/pairing/pairingSchemas';
import { deviceNameSchema } from '@/services/preferences/preferenceSchemas';
import type { ServiceContext } from '@/services/ServiceContext';
import { STREAM_NAMES, TRANSPORTS } from '@/services/transport/Link';
import { ProtocolError } from '@/services/transport/ProtocolError';
import { decodeMessage, encodeMessage } from '@/services/transport/messageCodec';

export const HANDSHAKE_TIMEOUT_MS = 5000;
const HANDSHAKE_SEQ = 0;
const NONCE_BYTES = 32;

/** The fields that a `hello` keeps in every protocol version. */
export const helloIdentitySchema = z.object({ v: z.int(), deviceId: z.uuid() });
export const cameraHelloSchema = helloIdentitySchema.extend({ nonce: base64Of32BytesSchema });
export const monitorHelloSchema = cameraHelloSchema.extend({ stream: z.enum(STREAM_NAMES), isPairing: z.boolean() });
export type MonitorHello = z.infer<typeof monitorHelloSchema>;
export type StreamRequest = Pick<MonitorHello, 'stream' | 'isPairing'>;

export const authSchema = z.object({ proof: base64Of32BytesSchema });

const authErrorSchema = z.object({ reason: z.enum(['invalid', 'busy', 'version']).catch('invalid') });
export type AuthErrorReason = z.infer<typeof authErrorSchema>['reason'];

export const peerInfoSchema = z.object({
  name: deviceNameSchema,
  platform: z.enum(PHONE_PLATFORMS),
  appVersion: z.string().max(64),
  /** Only the monitor knows which route it took. The camera repeats its value. */
  transport: z.enum(TRANSPORTS),
  /** The sender's address on the shared network, at which to look for it after the phones swap roles. */
  host: hostSchema.nullable(),
  /** The group that the sender hosts as a camera. */
  wifiCredentials: wifiCredentialsSchema.nullable(),
});
export type PeerInfo = z.infer<typeof peerInfoSchema>;

type HandshakeType = 'hello' | 'auth' | 'auth.error' | 'device.info';

export function encodeHandshakeMessage(type: HandshakeType, payload: object): Uint8Array {
  return encodeMessage(type, HANDSHAKE_SEQ, payload);
}

/** Encodes this phone's `hello` with a fresh nonce. Only a monitor passes `request`. */
export function createHelloBody({ platform, stores }: ServiceContext, request?: StreamRequest): Uint8Array {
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
