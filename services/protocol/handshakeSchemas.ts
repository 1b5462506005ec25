import { z } from 'zod';

import { peerNameSchema, peerPlatformSchema } from '@/services/protocol/deviceIdentity';
import { base64Of32BytesSchema, hostSchema, wifiCredentialsSchema } from '@/services/protocol/pairingSchemas';
import { createTolerantListSchema } from '@/services/protocol/tolerantSchemas';
import { STREAM_NAMES, TRANSPORTS, type StreamName } from '@/services/protocol/transports';

/** The fields that a `hello` keeps in every protocol version. */
export const helloIdentitySchema = z.object({ v: z.int(), deviceId: z.uuid() });
export const cameraHelloSchema = helloIdentitySchema.extend({ nonce: base64Of32BytesSchema });
export const monitorHelloSchema = cameraHelloSchema.extend({
  /** Null for a stream that this version does not know. */
  stream: z.enum(STREAM_NAMES).nullable().catch(null),
  isPairing: z.boolean(),
});

export interface StreamRequest {
  stream: StreamName;
  isPairing: boolean;
}

/** `publicKey` is null on the video stream, whose secret comes from the control stream's exchange. */
export const authSchema = z.object({ proof: base64Of32BytesSchema, publicKey: base64Of32BytesSchema.nullable() });
export type Auth = z.infer<typeof authSchema>;

export const authErrorSchema = z.object({ reason: z.enum(['invalid', 'busy', 'version']).catch('version') });
export type AuthErrorReason = z.infer<typeof authErrorSchema>['reason'];

export const peerInfoSchema = z.object({
  name: peerNameSchema,
  platform: peerPlatformSchema,
  appVersion: z.string().max(64).catch(''),
  features: createTolerantListSchema(z.string()).catch([]),
  /** Only the monitor knows which route it took. The camera repeats its value. */
  transport: z.enum(TRANSPORTS).catch('wifi'),
  /** What the user chose on the camera. A monitor sends null. */
  selectedTransport: z.enum(TRANSPORTS).nullable().catch(null),
  /** The sender's address on the shared network, at which to look for it next time. */
  host: hostSchema.nullable().catch(null),
  /** The group that the sender hosts as a camera. */
  wifiCredentials: wifiCredentialsSchema.nullable().catch(null),
});
export type PeerInfo = z.infer<typeof peerInfoSchema>;
