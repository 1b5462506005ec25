import type { UsbPort } from '@/services/platform/UsbPort';
import { STREAM_NAMES, type StreamName } from '@/services/protocol/transports';
import { encodeChunk, getPayloadLength, type UsbChunk } from '@/services/transport/usb/usbChunk';

/** Writes one chunk at a time, control first, so that a command waits behind at most one chunk of video. */
export class UsbChunkWriter {
  private queues: Record<StreamName, UsbChunk[]> = { control: [], video: [] };
  private isWriting = false;

  constructor(
    private readonly port: UsbPort,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** A payload of any length is accepted, and split as it is written. */
  enqueueChunk(chunk: UsbChunk): void {
    this.queues[chunk.streamName].push(chunk);
    if (!this.isWriting) this.writeNextChunk();
  }

  discardConnection(connectionId: number): void {
    for (const streamName of STREAM_NAMES) {
      this.queues[streamName] = this.queues[streamName].filter((chunk) => chunk.connectionId !== connectionId);
    }
  }

  clear(): void {
    this.queues = { control: [], video: [] };
  }

  private writeNextChunk(): void {
    const queue = this.queues.control.length > 0 ? this.queues.control : this.queues.video;
    const chunk = queue.shift();
    this.isWriting = chunk !== undefined;
    if (!chunk) return;

    const payloadLength = getPayloadLength(chunk.payload.length);
    if (payloadLength < chunk.payload.length) {
      queue.unshift({ ...chunk, payload: chunk.payload.subarray(payloadLength) });
    }
    this.port.write(encodeChunk({ ...chunk, payload: chunk.payload.subarray(0, payloadLength) })).then(
      () => this.writeNextChunk(),
      (error: unknown) => {
        this.onFailure(error);
        this.writeNextChunk();
      },
    );
  }
}
