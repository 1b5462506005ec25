import { createView } from '@noble/hashes/utils.js';

import { NONCE_BYTES, type Cipher } from '@/services/platform/Cipher';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import { writeUint64 } from '@/services/protocol/uint64';
import { DatagramCipher } from '@/services/transport/datagram/DatagramCipher';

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

  deriveDatagramCipher(): DatagramCipher {
    return new DatagramCipher(this.cipher, this.keys);
  }
}

function createNonce(frameIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  writeUint64(createView(nonce), 4, frameIndex);
  return nonce;
}
