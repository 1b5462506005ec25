import { z } from 'zod';

import { ConnectError } from '@/services/pairing/ConnectError';
import { pairingPayloadSchema, PROTOCOL_VERSION, type PairingPayload } from '@/services/protocol/pairingSchemas';

/** Text with most of these keys is a Viewpair code, even when it is no longer valid JSON. */
const SIGNATURE_KEYS = ['"v"', '"deviceId"', '"secret"', '"transport"', '"mode"'];
const MIN_SIGNATURE_KEY_COUNT = 3;

const versionSchema = z.object({ v: z.int().positive() });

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
  let version: number;
  try {
    const json: unknown = JSON.parse(text);
    version = versionSchema.parse(json).v;
    if (version === PROTOCOL_VERSION) return pairingPayloadSchema.parse(json);
  } catch (error) {
    throw new ConnectError('invalid', 'text is a damaged pairing code', { cause: error });
  }
  throw new ConnectError('version', `v ${version} differs from the protocol version ${PROTOCOL_VERSION}`);
}
