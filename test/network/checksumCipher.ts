import CRC32 from 'crc-32';

import { addBatchMethods } from '@/dev/network/addBatchMethods';
import { TAG_BYTES, type Cipher } from '@/services/platform/Cipher';

function computeTag(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array {
  const checksum = CRC32.buf(plaintext, CRC32.buf(nonce, CRC32.buf(key)));
  const tag = new Uint8Array(TAG_BYTES);
  tag.set([checksum >>> 24, checksum >>> 16, checksum >>> 8, checksum]);
  return tag;
}

/** Rejects a wrong key, a wrong nonce or a changed byte as AES-GCM does, at a fraction of its cost. It hides nothing. */
export const checksumCipher: Cipher = addBatchMethods({
  encrypt(key, nonce, plaintext) {
    const ciphertext = new Uint8Array(plaintext.length + TAG_BYTES);
    ciphertext.set(plaintext);
    ciphertext.set(computeTag(key, nonce, plaintext), plaintext.length);
    return ciphertext;
  },

  decrypt(key, nonce, ciphertext) {
    const plaintext = ciphertext.slice(0, -TAG_BYTES);
    const tag = computeTag(key, nonce, plaintext);
    return tag.every((byte, index) => byte === ciphertext[plaintext.length + index]) ? plaintext : null;
  },
});
