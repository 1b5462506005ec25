import { FakeRadio } from '@/dev/network/FakeRadio';
import type { FakeStream } from '@/dev/network/FakeStream';
import type { LinkConditions } from '@/dev/network/FakeTransmitter';
import type { EventChannel } from '@/services/events/EventChannel';
import type { ByteStream } from '@/services/platform/Link';
import type { StreamName } from '@/services/protocol/transports';
import type { Clock } from '@/services/time/Clock';

export interface WireWrite {
  streamName: StreamName;
  /** The monitor connects and the camera listens. */
  sender: 'monitor' | 'camera';
  bytes: Uint8Array;
}

/** The conditions and faults that the streams of every `FakeLink` on it share. */
export class FakeMedium implements LinkConditions {
  delayMs = 0;
  bitsPerSecond = Infinity;
  /** A datagram is dropped when its phone already has this much queued, in streams and datagrams together. */
  maxQueueBytes = 256_000;
  blocksDatagrams = false;
  refusesConnections = false;
  /** Takes each new stream in place of the listener. */
  interceptStream: ((stream: ByteStream) => void) | null = null;
  /** Replaces each datagram with any number of datagrams before it is sent. */
  transformDatagram: ((datagram: WireWrite) => Uint8Array[]) | null = null;
  /** Replaces the bytes of each write before they are sent. */
  transformWrite: ((write: WireWrite) => Uint8Array) | null = null;
  readonly radio: FakeRadio;
  readonly openStreams = new Set<FakeStream>();
  private capturedWrites: WireWrite[] | null = null;
  private bytesUntilDrop = Infinity;

  constructor(readonly clock: Clock) {
    this.radio = new FakeRadio(clock);
  }

  /** Counts stream ends, so a live link has four. */
  get openStreamCount(): number {
    return this.openStreams.size;
  }

  /** Resets every open stream. Both ends see the close, and bytes in flight are lost. */
  dropStreams(): void {
    const streams = [...this.openStreams];
    this.makeStreamsHalfOpen();
    for (const stream of streams) stream.fail();
  }

  /** Calls `dropStreams` once, after `byteCount` more bytes have arrived in either direction. */
  dropAfterBytes(byteCount: number): void {
    this.bytesUntilDrop = byteCount;
  }

  /** Every open stream stops delivering, and neither end is told. New streams work. */
  makeStreamsHalfOpen(): void {
    for (const stream of this.openStreams) stream.isReachable = false;
  }

  /** Returns an array that receives every later write. */
  captureWrites(): WireWrite[] {
    return (this.capturedWrites = []);
  }

  prepareWrite(write: WireWrite): Uint8Array {
    const bytes = this.transformWrite?.(write) ?? write.bytes;
    this.capturedWrites?.push({ ...write, bytes });
    return bytes;
  }

  prepareDatagram(datagram: WireWrite): Uint8Array[] {
    if (this.blocksDatagrams) return [];
    return this.transformDatagram?.(datagram) ?? [datagram.bytes];
  }

  deliverSegment(segment: Uint8Array, data: EventChannel<Uint8Array>): void {
    if (segment.length < this.bytesUntilDrop) {
      this.bytesUntilDrop -= segment.length;
      data.emit(segment);
      return;
    }
    const lastBytes = segment.subarray(0, this.bytesUntilDrop);
    this.bytesUntilDrop = Infinity;
    if (lastBytes.length > 0) data.emit(lastBytes);
    this.dropStreams();
  }
}
