import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { expand, extract } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '@/services/platform/RandomSource';
import type { Auth } from '@/services/protocol/handshakeSchemas';
import { SECRET_BYTES } from '@/services/protocol/pairingSchemas';
import type { StreamName } from '@/services/protocol/transports';
import type { FrameKeys } from '@/services/transport/FrameCipher';
import { encodeFrame } from '@/services/transport/FrameStream';

export type HandshakeRole = 'camera' | 'monitor';

/** The u-coordinate 9. `getPublicKey` would first build a table, which takes twenty times as long as one exchange. */
const BASE_POINT = Uint8Array.from({ length: 32 }, (_, index) => (index === 0 ? 9 : 0));
const NO_BYTES = new Uint8Array();

interface KeyMaterial {
  /** The QR secret or the shared secret on the control stream, and the video secret on the video stream. */
  secret: Uint8Array;
  transcriptHash: Uint8Array;
  /** Fresh random bytes on the control stream, and null on the video stream. */
  privateKey: Uint8Array | null;
}

export interface StreamKeys {
  frameKeys: FrameKeys;
  /** Authenticates the video stream of the same link. */
  videoSecret: Uint8Array;
  /** Becomes the pair's secret after a scan. */
  sharedSecret: Uint8Array;
}

export function computeTranscriptHash(monitorHelloBody: Uint8Array, cameraHelloBody: Uint8Array): Uint8Array {
  return sha256(concatBytes(encodeFrame(monitorHelloBody), encodeFrame(cameraHelloBody)));
}

export function createPrivateKey(random: RandomSource, streamName: StreamName): Uint8Array | null {
  return streamName === 'control' ? random.createBytes(SECRET_BYTES) : null;
}

export function createAuth(keyMaterial: KeyMaterial, prover: HandshakeRole): Auth {
  const publicKey = keyMaterial.privateKey && toBase64(x25519.scalarMult(keyMaterial.privateKey, BASE_POINT));
  return { proof: toBase64(computeProof(keyMaterial, prover, publicKey)), publicKey };
}

/** Compares in constant time, and does no curve arithmetic, so that a stranger cannot slow the video. */
export function isAuthValid(keyMaterial: KeyMaterial, prover: HandshakeRole, auth: Auth): boolean {
  const proof = fromBase64(auth.proof);
  const expectedProof = computeProof(keyMaterial, prover, auth.publicKey);
  const differingBits = expectedProof.reduce((bits, byte, index) => bits | (byte ^ proof[index]), 0);
  return differingBits === 0 && (auth.publicKey === null) === (keyMaterial.privateKey === null);
}

/** Throws for a public key of low order. */
export function deriveStreamKeys(keyMaterial: KeyMaterial, ownRole: HandshakeRole, { publicKey }: Auth): StreamKeys {
  const { secret, transcriptHash, privateKey } = keyMaterial;
  const exchangedSecret =
    privateKey && publicKey ? x25519.getSharedSecret(privateKey, fromBase64(publicKey)) : NO_BYTES;
  const rootKey = extract(sha256, concatBytes(secret, exchangedSecret), transcriptHash);
  const deriveKey = (info: string): Uint8Array => expand(sha256, rootKey, utf8fromString(info), SECRET_BYTES);
  const peerRole = ownRole === 'camera' ? 'monitor' : 'camera';
  return {
    frameKeys: { sendKey: deriveKey(`${ownRole}-to-${peerRole}`), receiveKey: deriveKey(`${peerRole}-to-${ownRole}`) },
    videoSecret: deriveKey('video'),
    sharedSecret: deriveKey('pairing'),
  };
}

function computeProof(
  { secret, transcriptHash }: KeyMaterial,
  prover: HandshakeRole,
  publicKey: string | null,
): Uint8Array {
  return hmac(sha256, secret, concatBytes(utf8fromString(prover), transcriptHash, fromBase64(publicKey ?? '')));
}
