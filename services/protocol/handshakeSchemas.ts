import { z } from 'zod';

import { peerNameSchema, peerPlatformSchema } from '@/services/protocol/deviceIdentity';
import { base64Of32BytesSchema, hostSchema, wifiCredentialsSchema } from '@/services/protocol/pairingSchemas';
import { createTolerantListSchema } from '@/services/protocol/tolerantSchemas';
import { STREAM_NAMES, TRANSPORTS } from '@/services/protocol/transports';

/** The fields that a `hello` keeps in every protocol version. */
export const helloIdentitySchema = z.object({ v: z.int(), deviceId: z.uuid() });
export const cameraHelloSchema = helloIdentitySchema.extend({ nonce: base64Of32BytesSchema });
export const monitorHelloSchema = cameraHelloSchema.extend({ stream: z.enum(STREAM_NAMES), isPairing: z.boolean() });
export type MonitorHello = z.infer<typeof monitorHelloSchema>;
export type StreamRequest = Pick<MonitorHello, 'stream' | 'isPairing'>;

export const authSchema = z.object({ proof: base64Of32BytesSchema });

export const authErrorSchema = z.object({ reason: z.enum(['invalid', 'busy', 'version']).catch('version') });
export type AuthErrorReason = z.infer<typeof authErrorSchema>['reason'];

export const peerInfoSchema = z.object({
  name: peerNameSchema,
  platform: peerPlatformSchema,
  appVersion: z.string().max(64).catch(''),
  features: createTolerantListSchema(z.string()).catch([]),
  /** Only the monitor knows which route it took. The camera repeats its value. */
  transport: z.enum(TRANSPORTS).catch('wifi'),
  /** The sender's address on the shared network, at which to look for it after the phones swap roles. */
  host: hostSchema.nullable().catch(null),
  /** The group that the sender hosts as a camera. */
  wifiCredentials: wifiCredentialsSchema.nullable().catch(null),
});
export type PeerInfo = z.infer<typeof peerInfoSchema>;
