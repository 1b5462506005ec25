import { HEADER_BYTES } from '@/services/protocol/packetCodec';
import type { ControlPacket } from '@/services/protocol/packets';
import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';
import { MAX_DATAGRAM_PACKET_BYTES } from '@/services/transport/datagram/DatagramCipher';
import type { DatagramPath } from '@/services/transport/datagram/DatagramPath';

const MAX_COPY_BYTES = MAX_DATAGRAM_PACKET_BYTES - HEADER_BYTES.control;
const MAX_PENDING_COPIES = 32;
const COPY_LIFETIME_MS = 1000;
const MIN_REPEAT_INTERVAL_MS = 30;

/**
 * Sends a copy of each control message as a datagram, and repeats it until it is acknowledged. TCP takes 200 ms or
 * more to repair a lost message. The stream still carries every message, so a copy may be omitted or given up.
 */
export class ControlRepeater {
  private copies: (ControlPacket & { sentAtMs: number })[] = [];
  private readonly timer: RestartableTimer;

  constructor(
    private readonly clock: Clock,
    private readonly path: DatagramPath,
  ) {
    this.timer = new RestartableTimer(clock);
  }

  sendCopy(messageNumber: number, body: Uint8Array): void {
    if (body.length > MAX_COPY_BYTES || this.copies.length >= MAX_PENDING_COPIES) return;
    const copy = { kind: 'control', messageNumber, body, sentAtMs: this.clock.getMonotonicMs() } as const;
    this.copies.push(copy);
    this.path.sendPackets([copy]);
    this.timer.startUnlessPending(MIN_REPEAT_INTERVAL_MS, () => this.repeatCopies());
  }

  acknowledgeMessages(lastMessageNumber: number): void {
    this.copies = this.copies.filter(({ messageNumber }) => messageNumber > lastMessageNumber);
    if (this.copies.length === 0) this.timer.cancel();
  }

  stop(): void {
    this.timer.cancel();
  }

  private repeatCopies(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.copies = this.copies.filter(({ sentAtMs }) => nowMs - sentAtMs < COPY_LIFETIME_MS);
    if (this.copies.length === 0) return;
    this.path.sendPackets(this.copies);
    // The interval doubles with each repeat, so that a slow link is not flooded.
    const intervalMs = nowMs - this.copies[0].sentAtMs;
    this.timer.restart(Math.max(MIN_REPEAT_INTERVAL_MS, intervalMs), () => this.repeatCopies());
  }
}
