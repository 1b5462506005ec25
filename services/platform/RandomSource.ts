/** Cryptographically secure random values. */
export interface RandomSource {
  createBytes(byteCount: number): Uint8Array;
  /** A lower-case version 4 UUID. */
  createUuid(): string;
}
