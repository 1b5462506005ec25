/** Synchronous AES-256-GCM with a 32-byte key, a 12-byte nonce and no associated data. */
export interface Cipher {
  /** Returns the ciphertext followed by the 16-byte tag. */
  encrypt(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Returns null when `ciphertext` fails authentication. */
  decrypt(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Uint8Array | null;
}
