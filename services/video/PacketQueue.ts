import { MAX_FRAME_CREDITS, type EncodedPacket, type VideoSource } from '@/services/platform/VideoSource';

export interface QueuedPacket extends EncodedPacket {
  encodedAtMs: number;
}

/** Holds encoded packets while the link is full. Unlike those in the link's own queue, they can still be discarded. */
export class PacketQueue {
  private packets: QueuedPacket[] = [];
  /** Null unless packets were discarded and no keyframe has followed. */
  private keyframeRequestedAtMs: number | null = null;

  constructor(private readonly source: Pick<VideoSource, 'requestKeyframe'>) {}

  get isEmpty(): boolean {
    return this.packets.length === 0;
  }

  get byteCount(): number {
    return this.packets.reduce((total, { accessUnit }) => total + accessUnit.length, 0);
  }

  /** Drops `packet` if it refers to a discarded one. */
  addPacket(packet: EncodedPacket, nowMs: number): void {
    if (packet.isKeyframe) this.keyframeRequestedAtMs = null;
    if (this.keyframeRequestedAtMs === null) {
      this.packets.push({ ...packet, encodedAtMs: nowMs });
    } else if (packet.captureTimeMs > this.keyframeRequestedAtMs) {
      // The encoder has lost the request.
      this.replaceWithKeyframe(nowMs);
    }
  }

  /** Returns the oldest packet if `canSend` is true or the queue is over its limit of `MAX_FRAME_CREDITS`. */
  takePacket(canSend: boolean): QueuedPacket | undefined {
    return canSend || this.packets.length > MAX_FRAME_CREDITS ? this.packets.shift() : undefined;
  }

  replaceWithKeyframe(nowMs: number): void {
    this.packets = [];
    this.keyframeRequestedAtMs = nowMs;
    this.source.requestKeyframe();
  }
}
