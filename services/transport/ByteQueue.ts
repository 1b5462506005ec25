/** Received bytes in order. A read that lies within one chunk returns a view of it instead of a copy. */
export class ByteQueue {
  private chunks: Uint8Array[] = [];
  private queuedByteCount = 0;

  get byteCount(): number {
    return this.queuedByteCount;
  }

  pushBytes(chunk: Uint8Array): void {
    if (chunk.length === 0) return;
    this.chunks.push(chunk);
    this.queuedByteCount += chunk.length;
  }

  /** `length` must not exceed `byteCount`, here and in `skipBytes` and `takeBytes`. */
  peekBytes(length: number): Uint8Array {
    if (this.chunks.length > 0 && this.chunks[0].length >= length) return this.chunks[0].subarray(0, length);

    const bytes = new Uint8Array(length);
    for (let index = 0, offset = 0; offset < length; index++) {
      const part = this.chunks[index].subarray(0, length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  skipBytes(length: number): void {
    let chunkCount = 0;
    let remainingLength = length;
    while (remainingLength > 0 && remainingLength >= this.chunks[chunkCount].length) {
      remainingLength -= this.chunks[chunkCount].length;
      chunkCount += 1;
    }
    this.chunks.splice(0, chunkCount);
    if (remainingLength > 0) this.chunks[0] = this.chunks[0].subarray(remainingLength);
    this.queuedByteCount -= length;
  }

  takeBytes(length: number): Uint8Array {
    const bytes = this.peekBytes(length);
    this.skipBytes(length);
    return bytes;
  }

  clear(): void {
    this.chunks = [];
    this.queuedByteCount = 0;
  }
}
