import { gcm } from '@noble/ciphers/aes.js';

import { addBatchMethods } from '@/dev/network/addBatchMethods';
import type { Cipher } from '@/services/platform/Cipher';

/** The browser's own AES-GCM is asynchronous, and `Cipher` is not. */
export const nobleCipher: Cipher = addBatchMethods({
  encrypt: (key, nonce, plaintext) => gcm(key, nonce).encrypt(plaintext),
  decrypt(key, nonce, ciphertext) {
    const cipher = gcm(key, nonce);
    try {
      return cipher.decrypt(ciphertext);
    } catch {
      return null;
    }
  },
});
