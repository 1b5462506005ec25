import { DatagramBatcher } from '@/dev/network/DatagramBatcher';
import type { FakeMedium, WireWrite } from '@/dev/network/FakeMedium';
import { FakeRadio } from '@/dev/network/FakeRadio';
import type { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import { RetransmissionQueue } from '@/dev/network/RetransmissionQueue';
import { EventChannel } from '@/services/events/EventChannel';
import { MAX_DATAGRAM_BYTES, type DatagramSocket } from '@/services/platform/DatagramSocket';
import type { ByteStream } from '@/services/platform/Link';

export const CABLE_NETWORK_NAME = 'cable';

/** One end of an in-memory TCP connection, and the UDP socket on the same port. */
export class FakeStream implements ByteStream {
  peer!: FakeStream;
  isReachable = true;
  private readonly radio: FakeRadio;
  private readonly incomingPackets: RetransmissionQueue;
  private readonly batcher: DatagramBatcher;
  private datagrams: EventChannel<Uint8Array[]> | null = null;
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
    // A new radio has no faults.
    this.radio = networkName === CABLE_NETWORK_NAME ? new FakeRadio(medium.clock) : medium.radio;
    this.incomingPackets = new RetransmissionQueue(medium.clock, this.radio, medium);
    this.batcher = new DatagramBatcher(medium.clock, (datagrams) => this.datagrams?.emit(datagrams));
    medium.openStreams.add(this);
  }

  write(bytes: Uint8Array): void {
    if (!this.medium.openStreams.has(this)) return;
    this.transmitBytes(this.medium.prepareWrite({ ...this.origin, bytes }), (packet) => this.peer.receiveBytes(packet));
  }

  close(): void {
    if (!this.medium.openStreams.delete(this)) return;
    this.incomingPackets.clear();
    if (this.peer.canReceive()) this.transmitBytes(new Uint8Array(), () => this.peer.fail());
    else this.transmitter.discardFlow(this);
  }

  /** Closes this end as the operating system would, without telling the peer. */
  fail(): void {
    this.transmitter.discardFlow(this);
    this.incomingPackets.clear();
    if (this.medium.openStreams.delete(this)) this.closed.emit();
  }

  openDatagramSocket(): DatagramSocket {
    const datagrams = new EventChannel<Uint8Array[]>();
    this.datagrams = datagrams;
    return {
      send: (outgoingDatagrams) => {
        if (this.datagrams === datagrams) this.transmitDatagrams(outgoingDatagrams);
      },
      close: () => {
        if (this.datagrams === datagrams) this.datagrams = null;
      },
      onDatagrams: datagrams.subscribe,
    };
  }

  private transmitBytes(bytes: Uint8Array, deliverBytes: (bytes: Uint8Array) => void): void {
    const { peer } = this;
    function deliverIfReachable(packet: Uint8Array): void {
      if (peer.canReceive()) deliverBytes(packet);
    }
    this.transmitter.enqueue(this, {
      bytes,
      jitterMs: this.radio.sampleJitterMs(),
      deliverSegment: (segment) => {
        if (peer.canReceive()) peer.incomingPackets.receiveSegment(segment, deliverIfReachable);
      },
    });
  }

  private transmitDatagrams(datagrams: Uint8Array[]): void {
    const jitterMs = this.radio.sampleJitterMs();
    for (const datagram of datagrams) {
      if (datagram.length > MAX_DATAGRAM_BYTES) throw new RangeError(`datagram length ${datagram.length} is too large`);
      for (const bytes of this.medium.prepareDatagram({ ...this.origin, bytes: datagram.slice() })) {
        if (this.transmitter.queuedByteCount + bytes.length > this.medium.maxQueueBytes) continue;
        // As a flow of its own, each datagram waits behind everything that was queued before it.
        this.transmitter.enqueue(
          {},
          {
            bytes,
            jitterMs,
            deliverSegment: () => this.radio.carryDatagram(() => this.peer.receiveDatagram(bytes)),
          },
        );
      }
    }
  }

  // In the preview each phone is a JavaScript realm, and the copy makes `instanceof Uint8Array` hold in this one.
  private receiveBytes(bytes: Uint8Array): void {
    this.medium.deliverSegment(new Uint8Array(bytes), this.data);
  }

  private receiveDatagram(bytes: Uint8Array): void {
    if (this.canReceive()) this.batcher.addDatagram(new Uint8Array(bytes));
  }

  private canReceive(): boolean {
    return this.isReachable && this.medium.openStreams.has(this);
  }
}
