import { EventChannel } from '@/services/events/EventChannel';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import type { Clock } from '@/services/time/Clock';
import type { PeerConnection, ReceivedMessage } from '@/services/transport/PeerConnection';
import { FakeTransmitter, type LinkConditions } from '@/test/network/FakeTransmitter';

const MESSAGE_BYTES = new Uint8Array(100);

/** One end of a connection without handshake, encryption or pings. Both ends share one clock. */
export class FakePeerConnection implements PeerConnection {
  readonly peer = { deviceId: 'peer', name: 'Peer', platform: 'android' } as const;
  readonly transport = 'wifi';
  remoteEnd!: FakePeerConnection;
  isClosed = false;
  /** While true, video bodies vanish and messages still arrive. */
  losesVideoBodies = false;

  private readonly transmitter: FakeTransmitter;
  private messageCount = 0;
  private readonly messages = new EventChannel<ReceivedMessage>();
  private readonly videoBodies = new EventChannel<Uint8Array>();
  private readonly closed = new EventChannel();
  readonly onMessage = this.messages.subscribe;
  readonly onVideoBody = this.videoBodies.subscribe;
  readonly onClose = this.closed.subscribe;

  constructor(
    clock: Clock,
    private readonly link: LinkConditions,
  ) {
    this.transmitter = new FakeTransmitter(clock, link);
  }

  get listenerCount(): number {
    return this.messages.listenerCount + this.videoBodies.listenerCount + this.closed.listenerCount;
  }

  startReceiving(): void {}

  sendMessage(message: ControlMessage): number {
    const seq = ++this.messageCount;
    this.transmit(MESSAGE_BYTES, this.remoteEnd.messages, { ...message, seq });
    return seq;
  }

  sendVideoBody(body: Uint8Array): void {
    if (!this.losesVideoBodies) this.transmit(body, this.remoteEnd.videoBodies, body);
  }

  toLinkTimeMs(monotonicMs: number): number {
    return monotonicMs;
  }

  fromPeerLinkTimeMs(peerLinkTimeMs: number): number | null {
    return peerLinkTimeMs;
  }

  getMinRoundTripMs(): number | null {
    return 2 * this.link.delayMs;
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closed.emit();
    this.remoteEnd.close();
  }

  private transmit<Event>(bytes: Uint8Array, channel: EventChannel<Event>, event: Event): void {
    let remainingByteCount = bytes.length;
    this.transmitter.enqueue(channel, {
      bytes,
      deliverSegment: (segment) => {
        remainingByteCount -= segment.length;
        if (remainingByteCount === 0 && !this.isClosed) channel.emit(event);
      },
    });
  }
}
