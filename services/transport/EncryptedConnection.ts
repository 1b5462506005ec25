import { EventChannel, type Subscribe } from '@/services/events/EventChannel';
import { CLOSE_LINGER_MS } from '@/services/platform/Link';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { ControlMessage } from '@/services/protocol/controlMessages';
import {
  decodeControlMessage,
  type DecodedMessage,
  type MessageMismatch,
} from '@/services/protocol/decodeControlMessage';
import { encodeMessage } from '@/services/protocol/messageCodec';
import type { AudioChunk } from '@/services/protocol/packets';
import type { StreamName, Transport } from '@/services/protocol/transports';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import type { FrameStream } from '@/services/transport/FrameStream';
import { Heartbeat } from '@/services/transport/Heartbeat';
import { PacketRouter } from '@/services/transport/PacketRouter';
import type { Peer, PeerConnection, ReceivedMessage, VideoDelivery } from '@/services/transport/PeerConnection';
import { StreamClosedError } from '@/services/transport/StreamClosedError';

/** A `PeerConnection` over two streams that have completed their handshakes. */
export class EncryptedConnection implements PeerConnection {
  private readonly messages = new EventChannel<ReceivedMessage>();
  private readonly audioChunks = new EventChannel<AudioChunk>();
  private readonly mismatches = new EventChannel<MessageMismatch>();
  private readonly closed = new EventChannel();
  private readonly router: PacketRouter;
  private readonly heartbeat: Heartbeat;
  private readonly lingerTimer: RestartableTimer;
  private state: 'buffering' | 'receiving' | 'closed' = 'buffering';
  private lastSeq = 0;

  readonly onMessage = this.messages.subscribe;
  readonly onMismatch = this.mismatches.subscribe;
  readonly onVideoBody: Subscribe<Uint8Array>;
  readonly onVideoDelivery: Subscribe<VideoDelivery>;
  readonly onVideoRetransmit: Subscribe;
  readonly onAudioChunk = this.audioChunks.subscribe;
  readonly onClose = this.closed.subscribe;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'clock' | 'logError'>,
    streams: Record<StreamName, FrameStream>,
    readonly peer: Peer,
    readonly transport: Transport,
  ) {
    this.lingerTimer = new RestartableTimer(platform.clock);
    this.heartbeat = new Heartbeat(
      platform.clock,
      (message) => this.sendMessage(message),
      () => this.close(),
    );
    // A cable loses no packets, also where the phones reach each other through it by TCP.
    const datagramPath = transport === 'usb' ? null : streams.video.openDatagramPath(platform.logError);
    this.router = new PacketRouter(platform.clock, streams, datagramPath, {
      getLinkTimeMs: () => this.toLinkTimeMs(platform.clock.getMonotonicMs()),
      onControlBody: (body) => this.receiveControlBody(body),
      onAudioChunk: (chunk) => this.audioChunks.emit(chunk),
      onStreamEnd: (streamName, reason) => this.handleStreamEnd(streamName, reason),
    });
    this.onVideoBody = this.router.bodyReceiver.onBody;
    this.onVideoDelivery = this.router.bodySender.onDelivery;
    this.onVideoRetransmit = this.router.bodySender.onRetransmit;
  }

  startReceiving(): void {
    if (this.state !== 'buffering') return;
    this.state = 'receiving';
    this.heartbeat.start();
    this.router.startReceiving();
  }

  sendMessage({ type, payload }: ControlMessage): number {
    this.lastSeq += 1;
    this.router.sendControlBody(encodeMessage(type, this.lastSeq, payload));
    return this.lastSeq;
  }

  sendVideoBody(body: Uint8Array): number {
    return this.router.sendVideoBody(body);
  }

  sendAudioChunk(chunk: AudioChunk): void {
    this.router.sendAudioChunk(chunk);
  }

  toLinkTimeMs(monotonicMs: number): number {
    return this.heartbeat.toLinkTimeMs(monotonicMs);
  }

  fromPeerLinkTimeMs(peerLinkTimeMs: number): number | null {
    return this.heartbeat.fromPeerLinkTimeMs(peerLinkTimeMs);
  }

  getMinRoundTripMs(): number | null {
    return this.heartbeat.getMinRoundTripMs();
  }

  close(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.heartbeat.stop();
    this.lingerTimer.cancel();
    this.router.close();
    this.closed.emit();
  }

  private receiveControlBody(body: Uint8Array): void {
    this.heartbeat.recordActivity();
    const { message, mismatch } = this.decodeControlBody(body);
    if (mismatch) this.mismatches.emit(mismatch);
    if (message?.type === 'ping') this.heartbeat.answerPing(message.payload);
    else if (message?.type === 'pong') this.heartbeat.recordPong(message.payload);
    else if (message) this.messages.emit(message);
  }

  private decodeControlBody(body: Uint8Array): DecodedMessage {
    try {
      return decodeControlMessage(body);
    } catch (error) {
      // The frame was authentic, so the peer would only send it again after a reconnect.
      this.platform.logError('connection.decodeMessage', error);
      return { message: null, mismatch: null };
    }
  }

  private handleStreamEnd(streamName: StreamName, reason: unknown): void {
    if (this.state === 'closed') return;
    if (!(reason instanceof StreamClosedError)) {
      this.platform.logError(`connection.readFrame ${streamName}`, reason);
      this.close();
    } else if (streamName === 'video') {
      // The close of the video stream can overtake the peer's last control messages, such as `session.end`.
      this.lingerTimer.restart(CLOSE_LINGER_MS, () => this.close());
    } else {
      this.close();
    }
  }
}
