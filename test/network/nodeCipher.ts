import { createCipheriv, createDecipheriv } from 'node:crypto';

import { addBatchMethods } from '@/dev/network/addBatchMethods';
import { TAG_BYTES, type Cipher } from '@/services/platform/Cipher';

export const nodeCipher: Cipher = addBatchMethods({
  encrypt(key, nonce, plaintext) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const ciphertext = new Uint8Array(plaintext.length + TAG_BYTES);
    ciphertext.set(cipher.update(plaintext));
    cipher.final();
    ciphertext.set(cipher.getAuthTag(), plaintext.length);
    return ciphertext;
  },

  decrypt(key, nonce, ciphertext) {
    if (ciphertext.length < TAG_BYTES) return null;
    const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
    try {
      decipher.final();
    } catch {
      return null;
    }
    return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
  },
});
