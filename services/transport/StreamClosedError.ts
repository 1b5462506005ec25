/** The stream ended without a protocol violation: either side closed it, or the transport failed. */
export class StreamClosedError extends Error {
  override readonly name = 'StreamClosedError';
}
