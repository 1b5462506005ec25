import type { LinkModule } from '@/modules/link';
import { packBatch, unpackBatch } from '@/platform/link/batchCodec';
import type { Cipher } from '@/services/platform/Cipher';

export function createCipher(module: LinkModule): Cipher {
  return {
    encrypt: (key, nonce, plaintext) => module.encrypt(key, nonce, plaintext),
    decrypt: (key, nonce, ciphertext) => module.decrypt(key, nonce, ciphertext),
    encryptBatch: (key, messages) => unpackBatch(module.encryptBatch(key, packBatch(messages))),
    decryptBatch: (key, messages) => unpackBatch(module.decryptBatch(key, packBatch(messages))),
  };
}
