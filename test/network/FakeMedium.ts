import { EventChannel } from '@/services/events/EventChannel';
import type { ByteStream } from '@/services/platform/Link';
import type { StreamName } from '@/services/protocol/transports';
import type { Clock } from '@/services/time/Clock';
import type { FakeTransmitter, LinkConditions } from '@/test/network/FakeTransmitter';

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
  refusesConnections = false;
  /** Replaces the bytes of each write before they are sent. */
  transformWrite: ((write: WireWrite) => Uint8Array) | null = null;
  readonly openStreams = new Set<FakeStream>();
  private capturedWrites: WireWrite[] | null = null;
  private bytesUntilDrop = Infinity;

  constructor(readonly clock: Clock) {}

  /** Counts stream ends, so a live link has four. */
  get openStreamCount() {
    return this.openStreams.size;
  }

  /** Resets every open stream. Both ends see the close, and bytes in flight are lost. */
  dropStreams() {
    const streams = [...this.openStreams];
    this.makeStreamsHalfOpen();
    for (const stream of streams) stream.fail();
  }

  /** Calls `dropStreams` once, after `byteCount` more bytes have arrived in either direction. */
  dropAfterBytes(byteCount: number) {
    this.bytesUntilDrop = byteCount;
  }

  /** Every open stream stops delivering, and neither end is told. New streams work. */
  makeStreamsHalfOpen() {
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

  deliverSegment(segment: Uint8Array, data: EventChannel<Uint8Array>) {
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

/** One end of an in-memory TCP connection. */
export class FakeStream implements ByteStream {
  peer!: FakeStream;
  isReachable = true;
  private readonly data = new EventChannel<Uint8Array>();
  private readonly closed = new EventChannel();
  readonly onData = this.data.subscribe;
  readonly onClose = this.closed.subscribe;

  constructor(
    private readonly medium: FakeMedium,
    readonly transmitter: FakeTransmitter,
    readonly networkName: string,
    readonly origin: Omit<WireWrite, 'bytes'>,
  ) {
    medium.openStreams.add(this);
  }

  write(bytes: Uint8Array) {
    if (!this.medium.openStreams.has(this)) return;
    this.transmitter.enqueue(this, {
      bytes: this.medium.prepareWrite({ ...this.origin, bytes }),
      deliverSegment: (segment) => {
        if (this.peer.canReceive()) this.medium.deliverSegment(segment, this.peer.data);
      },
    });
  }

  close() {
    if (!this.medium.openStreams.delete(this)) return;
    if (!this.peer.canReceive()) return this.transmitter.discardFlow(this);
    this.transmitter.enqueue(this, {
      bytes: new Uint8Array(),
      deliverSegment: () => {
        if (this.peer.canReceive()) this.peer.fail();
      },
    });
  }

  /** Closes this end as the operating system would, without telling the peer. */
  fail() {
    this.transmitter.discardFlow(this);
    if (this.medium.openStreams.delete(this)) this.closed.emit();
  }

  private canReceive() {
    return this.isReachable && this.medium.openStreams.has(this);
  }
}
