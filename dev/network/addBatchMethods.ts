import { concatBytes } from '@noble/hashes/utils.js';

import { NONCE_BYTES, TAG_BYTES, type Cipher } from '@/services/platform/Cipher';

/** Does what the link module's native loop does, for a cipher that handles one message at a time. */
export function addBatchMethods({ encrypt, decrypt }: Pick<Cipher, 'encrypt' | 'decrypt'>): Cipher {
  function transformMessages(transform: Cipher['decrypt'], key: Uint8Array, messages: Uint8Array[]): Uint8Array[] {
    return messages.flatMap((message) => {
      const nonce = message.subarray(0, NONCE_BYTES);
      const result = transform(key, nonce, message.subarray(NONCE_BYTES));
      return result ? [concatBytes(nonce, result)] : [];
    });
  }

  return {
    encrypt,
    decrypt,
    encryptBatch: (key, messages) => transformMessages(encrypt, key, messages),
    decryptBatch(key, messages) {
      const completeMessages = messages.filter(({ length }) => length >= NONCE_BYTES + TAG_BYTES);
      return transformMessages(decrypt, key, completeMessages);
    },
  };
}
