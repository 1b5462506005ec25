import { createView } from '@noble/hashes/utils.js';

import type { Cipher } from '@/services/platform/Cipher';
import { ProtocolError } from '@/services/protocol/ProtocolError';

const NONCE_BYTES = 12;

export interface FrameKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

/** Encrypts the frame bodies of one stream. The nonce is the frame's index, so a replayed or missing frame fails. */
export class FrameCipher {
  private sentFrameCount = 0;
  private receivedFrameCount = 0;

  constructor(
    private readonly cipher: Cipher,
    private readonly keys: FrameKeys,
  ) {}

  encryptBody(plaintext: Uint8Array): Uint8Array {
    return this.cipher.encrypt(this.keys.sendKey, createNonce(this.sentFrameCount++), plaintext);
  }

  decryptBody(ciphertext: Uint8Array): Uint8Array {
    const frameIndex = this.receivedFrameCount++;
    const plaintext = this.cipher.decrypt(this.keys.receiveKey, createNonce(frameIndex), ciphertext);
    if (plaintext === null) throw new ProtocolError(`the frame at frameIndex ${frameIndex} failed authentication`);
    return plaintext;
  }
}

function createNonce(frameIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  const view = createView(nonce);
  view.setUint32(4, Math.floor(frameIndex / 2 ** 32));
  view.setUint32(8, frameIndex % 2 ** 32);
  return nonce;
}
