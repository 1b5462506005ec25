import { ByteQueue } from '@/services/transport/ByteQueue';
import { decodeHeader, HEADER_BYTES, type UsbChunk, type UsbChunkHeader } from '@/services/transport/usb/usbChunk';

/** Finds the chunks in the bytes read from the pipe, which can start or break off anywhere when an app restarts. */
export class UsbChunkReader {
  private readonly buffer = new ByteQueue();
  /** The consumed header of a chunk whose payload is incomplete. */
  private header: UsbChunkHeader | null = null;

  /** Returns the chunks that `bytes` completes. */
  readChunks(bytes: Uint8Array): UsbChunk[] {
    // A read that starts with a header means that the incomplete chunk was truncated and will never be finished.
    if (this.header && decodeHeader(bytes)) this.reset();
    this.buffer.pushBytes(bytes);

    const chunks: UsbChunk[] = [];
    for (let chunk = this.takeChunk(); chunk; chunk = this.takeChunk()) chunks.push(chunk);
    return chunks;
  }

  reset(): void {
    this.buffer.clear();
    this.header = null;
  }

  private takeChunk(): UsbChunk | null {
    while (!this.header && this.buffer.byteCount >= HEADER_BYTES) {
      this.header = decodeHeader(this.buffer.peekBytes(HEADER_BYTES));
      this.buffer.skipBytes(this.header ? HEADER_BYTES : 1);
    }
    if (!this.header || this.buffer.byteCount < this.header.payloadLength) return null;

    const { connectionId, kind, streamName, payloadLength } = this.header;
    this.header = null;
    return { connectionId, kind, streamName, payload: this.buffer.takeBytes(payloadLength) };
  }
}
