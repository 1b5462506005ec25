import { z } from 'zod';

import { deviceNameSchema, peerNameSchema } from '@/services/protocol/deviceIdentity';
import { CAPTURE_MODES } from '@/services/protocol/sessionTypes';
import { TRANSPORTS } from '@/services/protocol/transports';

export const PROTOCOL_VERSION = 2;
/** The QR payload has not changed since protocol 1. */
export const PAIRING_PAYLOAD_VERSION = 1;
export const SECRET_BYTES = 32;
/** Below the ephemeral ranges of Android and iOS, so that a camera usually has the same port after a restart. */
export const DEFAULT_PORT = 28_473;
/** An iPhone keeps a port taken for about a minute after its listener closes, so it may need the next one. */
export const FIXED_PORTS = [DEFAULT_PORT, 28_474, 28_475, 28_476];

/** Exactly 32 bytes in canonical base64, which leaves the last two bits of the final character zero. */
export const base64Of32BytesSchema = z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);

/** Never a name, which would need a DNS query, or a form such as `010.0.0.1` that parsers read differently. */
export const hostSchema = z.union([z.ipv4(), z.string().regex(z.regexes.ipv6)]);
export const portSchema = z.int().min(1).max(65_535);

export const wifiCredentialsSchema = z.object({
  // The prefix keeps a QR code or a peer from making this phone join an ordinary network.
  ssid: z.string().regex(/^DIRECT-[A-Za-z0-9]{2}[ -~]{0,23}$/),
  passphrase: z.string().regex(/^[ -~]{8,63}$/),
});

/** The JSON in the QR code. */
export const pairingPayloadSchema = z
  .object({
    v: z.literal(PAIRING_PAYLOAD_VERSION),
    deviceId: z.uuid(),
    name: deviceNameSchema.pipe(peerNameSchema),
    secret: base64Of32BytesSchema,
    host: hostSchema.nullable(),
    port: portSchema,
    transport: z.enum(TRANSPORTS),
    mode: z.enum(CAPTURE_MODES),
    ...wifiCredentialsSchema.partial().shape,
  })
  .refine(({ ssid, passphrase }) => (ssid === undefined) === (passphrase === undefined));

export type PairingPayload = z.infer<typeof pairingPayloadSchema>;
