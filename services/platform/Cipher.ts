export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** Synchronous AES-256-GCM with a 32-byte key and no associated data. */
export interface Cipher {
  /** Returns the ciphertext followed by its tag. */
  encrypt(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Returns null when `ciphertext` fails authentication. */
  decrypt(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Uint8Array | null;
  /** One native call. Each message is a nonce and a plaintext, and each result is that nonce, ciphertext and tag. */
  encryptBatch(key: Uint8Array, messages: Uint8Array[]): Uint8Array[];
  /** The reverse of `encryptBatch`. Omits each message that fails authentication. */
  decryptBatch(key: Uint8Array, messages: Uint8Array[]): Uint8Array[];
}
