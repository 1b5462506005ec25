/** An H.264 syntax structure is truncated or has a value outside its range. */
export class BitstreamError extends Error {
  override readonly name = 'BitstreamError';
}
