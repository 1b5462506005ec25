import type { FakeRadio } from '@/dev/network/FakeRadio';
import { PACKET_BYTES, type LinkConditions } from '@/dev/network/FakeTransmitter';
import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Linux's minimum retransmission timeout. */
const MIN_TIMEOUT_MS = 200;

interface Packet {
  isLost: boolean;
  deliver(): void;
}

/**
 * TCP's loss recovery in one direction. A lost packet blocks those behind it. It is sent again one round trip after
 * a later packet arrives, and otherwise after a timeout that doubles with each failure.
 */
export class RetransmissionQueue {
  /** Starts with a lost packet, unless it is empty. */
  private packets: Packet[] = [];
  private readonly timer: RestartableTimer;
  private canRetransmitFast = false;

  constructor(
    clock: Clock,
    private readonly radio: FakeRadio,
    private readonly conditions: LinkConditions,
  ) {
    this.timer = new RestartableTimer(clock);
  }

  receiveSegment(segment: Uint8Array, deliverBytes: (bytes: Uint8Array) => void): void {
    if (!this.radio.canLosePackets && this.packets.length === 0) return deliverBytes(segment);
    // An empty segment, which closes the stream, is one packet too.
    for (let offset = 0; offset < Math.max(segment.length, 1); offset += PACKET_BYTES) {
      const bytes = segment.subarray(offset, offset + PACKET_BYTES);
      this.receivePacket({ isLost: this.radio.sampleLoss(), deliver: () => deliverBytes(bytes) });
    }
  }

  clear(): void {
    this.packets = [];
    this.timer.cancel();
  }

  private receivePacket(packet: Packet): void {
    if (this.packets.length === 0 && !packet.isLost) return packet.deliver();
    this.packets.push(packet);
    if (this.packets.length === 1) {
      this.canRetransmitFast = true;
      this.startTimeout(0);
    } else if (this.canRetransmitFast && !packet.isLost) {
      this.canRetransmitFast = false;
      this.timer.restart(2 * this.conditions.delayMs, () => this.retransmitPackets(0));
    }
  }

  private startTimeout(timeoutCount: number): void {
    const timeoutMs = (MIN_TIMEOUT_MS + 2 * this.conditions.delayMs) * 2 ** timeoutCount;
    this.timer.restart(timeoutMs, () => this.retransmitPackets(timeoutCount + 1));
  }

  private retransmitPackets(timeoutCount: number): void {
    this.canRetransmitFast = false;
    if (this.radio.sampleLoss()) return this.startTimeout(timeoutCount);
    const [firstPacket, ...laterPackets] = this.packets.splice(0);
    firstPacket.deliver();
    for (const { isLost, deliver } of laterPackets) {
      this.receivePacket({ isLost: isLost && this.radio.sampleLoss(), deliver });
    }
  }
}
