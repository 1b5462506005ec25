import { z } from 'zod';

import { ConnectError } from '@/services/pairing/ConnectError';
import { PAIRING_PAYLOAD_VERSION, pairingPayloadSchema, type PairingPayload } from '@/services/protocol/pairingSchemas';
import { CAPTURE_MODES } from '@/services/protocol/sessionTypes';
import { TRANSPORTS } from '@/services/protocol/transports';

/** Text with most of these keys is a Viewpair code, even when it is no longer valid JSON. */
const SIGNATURE_KEYS = ['"v"', '"deviceId"', '"secret"', '"transport"', '"mode"'];
const MIN_SIGNATURE_KEY_COUNT = 3;

/** A well-formed value that only another version of the app can have written. */
const otherVersionSchema = z.union([
  z.object({ v: z.int().gt(PAIRING_PAYLOAD_VERSION) }),
  z.object({ mode: z.string().refine((mode) => !CAPTURE_MODES.some((knownMode) => knownMode === mode)) }),
  z.object({ transport: z.string().refine((name) => !TRANSPORTS.some((transport) => transport === name)) }),
]);

/** Returns ASCII only, because a QR code declares no character set and scanners guess it. */
export function serializePairingPayload(payload: PairingPayload): string {
  return JSON.stringify(payload).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Throws `ConnectError` with the reason `unrelatedCode`, `invalid` or `version`. */
export function parsePairingPayload(text: string): PairingPayload {
  if (SIGNATURE_KEYS.filter((key) => text.includes(key)).length < MIN_SIGNATURE_KEY_COUNT) {
    throw new ConnectError('unrelatedCode', 'text is not a Viewpair pairing code');
  }
  try {
    const json: unknown = JSON.parse(text);
    if (!otherVersionSchema.safeParse(json).success) return pairingPayloadSchema.parse(json);
  } catch (error) {
    throw new ConnectError('invalid', 'text is a damaged pairing code', { cause: error });
  }
  throw new ConnectError('version', 'text has a v, mode or transport that this version does not know');
}
