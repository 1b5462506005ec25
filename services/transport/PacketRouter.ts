import { encodePacket, parsePacket } from '@/services/protocol/packetCodec';
import type { AudioChunk, Packet } from '@/services/protocol/packets';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import type { StreamName } from '@/services/protocol/transports';
import type { Clock } from '@/services/time/Clock';
import { BodyReceiver } from '@/services/transport/BodyReceiver';
import { BodySender } from '@/services/transport/BodySender';
import { ControlRepeater } from '@/services/transport/datagram/ControlRepeater';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';
import type { Route } from '@/services/transport/datagram/RouteSelector';
import type { FrameStream } from '@/services/transport/FrameStream';

interface RouterListener {
  getLinkTimeMs(): number;
  /** Called once for each control message, in order. */
  onControlBody(body: Uint8Array): void;
  onAudioChunk(chunk: AudioChunk): void;
  onStreamEnd(streamName: StreamName, reason: unknown): void;
}

/** Carries control messages and video bodies over a connection's two streams and its datagrams, if it has any. */
export class PacketRouter {
  readonly bodySender: BodySender;
  readonly bodyReceiver: BodyReceiver;
  private readonly controlRepeater: ControlRepeater | null;
  private sentMessageCount = 0;
  private streamMessageCount = 0;
  private deliveredMessageCount = 0;
  private isClosed = false;

  constructor(
    clock: Clock,
    private readonly streams: Record<StreamName, FrameStream>,
    private readonly datagramPath: DatagramPath | null,
    private readonly listener: RouterListener,
  ) {
    const sendOnStream = (packet: Packet): void => streams.video.writeFrame(encodePacket(packet));
    this.bodySender = new BodySender(clock, sendOnStream, datagramPath);
    this.bodyReceiver = new BodyReceiver(sendOnStream, datagramPath);
    this.controlRepeater = datagramPath && new ControlRepeater(clock, datagramPath);
  }

  startReceiving(): void {
    this.datagramPath?.startReceiving((packets) => this.receivePackets(packets, 'datagrams'));
    this.bodySender.start();
    this.streams.control.setReceiver({
      onFrame: (body) => this.receiveControlBody(++this.streamMessageCount, body),
      onEnd: (reason) => this.listener.onStreamEnd('control', reason),
    });
    this.streams.video.setReceiver({
      onFrame: (body) => this.receiveVideoFrame(body),
      onEnd: (reason) => this.listener.onStreamEnd('video', reason),
    });
  }

  sendControlBody(body: Uint8Array): void {
    if (this.isClosed) return;
    this.streams.control.writeFrame(body);
    this.controlRepeater?.sendCopy(++this.sentMessageCount, body);
  }

  /** Returns the body's sequence number. */
  sendVideoBody(body: Uint8Array): number {
    if (!this.isClosed) this.bodySender.sendBody(body);
    return this.bodySender.sentSeq;
  }

  sendAudioChunk(chunk: AudioChunk): void {
    this.streams.video.writeFrame(encodePacket({ kind: 'audio', ...chunk }));
  }

  close(): void {
    this.isClosed = true;
    this.bodySender.stop();
    this.controlRepeater?.stop();
    this.datagramPath?.close();
    this.streams.control.close();
    this.streams.video.close();
  }

  private receiveVideoFrame(body: Uint8Array): void {
    let packet: Packet | null;
    try {
      packet = parsePacket(body);
    } catch (error) {
      return this.streams.video.close(error);
    }
    if (packet) this.receivePackets([packet], 'stream');
  }

  private receivePackets(packets: Packet[], route: Route): void {
    this.bodyReceiver.receivePackets(packets, route, this.listener.getLinkTimeMs());
    for (const packet of packets) {
      // A listener can close the connection between two packets.
      if (!this.isClosed) this.receivePacket(packet, route);
    }
    if (packets.some(({ kind }) => kind === 'control')) {
      this.datagramPath?.sendPackets([{ kind: 'controlAck', messageNumber: this.deliveredMessageCount }]);
    }
  }

  private receivePacket(packet: Packet, route: Route): void {
    switch (packet.kind) {
      case 'control':
        return this.receiveControlBody(packet.messageNumber, packet.body);
      case 'controlAck':
        return this.controlRepeater?.acknowledgeMessages(packet.messageNumber);
      case 'audio':
        return this.listener.onAudioChunk(packet);
      case 'report': {
        const { sentSeq } = this.bodySender;
        if (packet.deliveredSeq <= sentSeq) return this.bodySender.handleReport(packet, route);
        this.streams.video.close(new ProtocolError(`deliveredSeq ${packet.deliveredSeq} exceeds sentSeq ${sentSeq}`));
      }
    }
  }

  /** Each message arrives on the stream, and usually as a datagram too. The first copy that is in order counts. */
  private receiveControlBody(messageNumber: number, body: Uint8Array): void {
    if (messageNumber !== this.deliveredMessageCount + 1) return;
    this.deliveredMessageCount = messageNumber;
    this.listener.onControlBody(body);
  }
}
