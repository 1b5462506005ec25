import { utf8fromString } from '@exodus/bytes/utf8.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { SECRET_BYTES } from '@/services/protocol/pairingSchemas';
import type { FrameKeys } from '@/services/transport/FrameCipher';
import { encodeFrame } from '@/services/transport/FrameStream';

export type HandshakeRole = 'camera' | 'monitor';

/** What both phones know after the `hello` messages of one stream. */
interface KeyMaterial {
  /** The QR secret while pairing, and the shared secret otherwise. */
  secret: Uint8Array;
  transcriptHash: Uint8Array;
}

export function computeTranscriptHash(monitorHelloBody: Uint8Array, cameraHelloBody: Uint8Array): Uint8Array {
  return sha256(concatBytes(encodeFrame(monitorHelloBody), encodeFrame(cameraHelloBody)));
}

export function computeProof({ secret, transcriptHash }: KeyMaterial, prover: HandshakeRole): Uint8Array {
  return hmac(sha256, secret, concatBytes(utf8fromString(prover), transcriptHash));
}

/** Compares in constant time. */
export function isProofValid(keyMaterial: KeyMaterial, prover: HandshakeRole, proof: Uint8Array): boolean {
  const expectedProof = computeProof(keyMaterial, prover);
  const differingBits = expectedProof.reduce((bits, byte, index) => bits | (byte ^ proof[index]), 0);
  return differingBits === 0 && proof.length === expectedProof.length;
}

export function deriveSharedSecret(keyMaterial: KeyMaterial): Uint8Array {
  return deriveKey(keyMaterial, 'pairing');
}

export function deriveFrameKeys(keyMaterial: KeyMaterial, ownRole: HandshakeRole): FrameKeys {
  const cameraKey = deriveKey(keyMaterial, 'camera-to-monitor');
  const monitorKey = deriveKey(keyMaterial, 'monitor-to-camera');
  return ownRole === 'camera'
    ? { sendKey: cameraKey, receiveKey: monitorKey }
    : { sendKey: monitorKey, receiveKey: cameraKey };
}

function deriveKey({ secret, transcriptHash }: KeyMaterial, info: string): Uint8Array {
  return hkdf(sha256, secret, transcriptHash, utf8fromString(info), SECRET_BYTES);
}
