import { TAG_BYTES, type Cipher } from '@/services/platform/Cipher';

function appendTag(bytes: Uint8Array) {
  const taggedBytes = new Uint8Array(bytes.length + TAG_BYTES);
  taggedBytes.set(bytes);
  return taggedBytes;
}

const removeTag = (bytes: Uint8Array) => bytes.subarray(0, -TAG_BYTES);

/** Has the sizes of AES-GCM, and neither its cost nor its protection. */
export const identityCipher: Cipher = {
  encrypt: (_key, _nonce, plaintext) => appendTag(plaintext),
  decrypt: (_key, _nonce, ciphertext) => removeTag(ciphertext),
  encryptBatch: (_key, messages) => messages.map(appendTag),
  decryptBatch: (_key, messages) => messages.map(removeTag),
};
