import type { Clock } from '@/services/time/Clock';
import { DeadlineTimer } from '@/services/time/DeadlineTimer';
import type { VideoHeader } from '@/services/video/videoBody';

/** No H.264 decoder holds back more frames than this. */
const MAX_HELD_COUNT = 16;
const MAX_UNDRAWN_COUNT = 24;
const MAX_QUEUED_COUNT = 2;
const MAX_QUEUE_DELAY_MS = 65;
/** A full decoder that draws nothing for this long is waiting for input, or its events are lost. */
const IDLE_TIMEOUT_MS = 250;

interface UndrawnPacket {
  sequenceNumber: number;
  submittedAtMs: number;
  header: VideoHeader;
}

/**
 * Tracks the packets inside the decoder, and decides when the sender must pause. Many decoders return a frame only
 * once several more have arrived. Those held packets are no queue, and pausing for them would stop the picture.
 */
export class DecoderBacklog {
  private packets: UndrawnPacket[] = [];
  /** At least what the decoder holds: the fewest packets that were left after a draw, or that it was idle with. */
  private heldCount = MAX_HELD_COUNT;
  private isHeldCountConfirmed = false;
  private isFull = false;
  private readonly idleTimer: DeadlineTimer;

  constructor(
    private readonly clock: Clock,
    private readonly reportState: (isFull: boolean) => void,
  ) {
    this.idleTimer = new DeadlineTimer(clock, () => this.handleIdleDecoder());
  }

  /** True when no working decoder could have kept so many packets. */
  get isStalled(): boolean {
    return this.packets.length >= MAX_UNDRAWN_COUNT;
  }

  addPacket(sequenceNumber: number, header: VideoHeader): void {
    this.packets.push({ sequenceNumber, submittedAtMs: this.clock.getMonotonicMs(), header });
    // Each packet repeats the report, because a sender that has restarted its stream no longer knows it.
    if (this.isFull || this.hasQueue()) this.setFull(true);
  }

  /** Removes the packets up to a drawn one and returns its header, or returns null for an unknown packet. */
  takeDrawnPacket(sequenceNumber: number): VideoHeader | null {
    const index = this.packets.findIndex((packet) => packet.sequenceNumber === sequenceNumber);
    if (index === -1) return null;
    const { header } = this.packets[index];
    this.packets.splice(0, index + 1);
    this.heldCount = Math.min(this.heldCount, this.packets.length);

    // A slow decoder that has never been empty seems to hold packets. Only letting it drain tells the two apart.
    const needsDraining = this.heldCount > 0 && !this.isHeldCountConfirmed;
    if (this.isFull) this.setFull(needsDraining || this.hasQueue());
    return header;
  }

  clear(): void {
    this.packets = [];
    if (this.isFull) this.setFull(false);
    this.idleTimer.stop();
  }

  private hasQueue(): boolean {
    if (this.packets.length - this.heldCount <= MAX_QUEUED_COUNT) return false;
    return this.clock.getMonotonicMs() - this.packets[this.heldCount].submittedAtMs > MAX_QUEUE_DELAY_MS;
  }

  private handleIdleDecoder(): void {
    this.isHeldCountConfirmed = this.packets.length === this.heldCount;
    this.heldCount = this.packets.length;
    this.setFull(false);
  }

  private setFull(isFull: boolean): void {
    this.isFull = isFull;
    this.idleTimer.setDeadline(isFull ? this.clock.getMonotonicMs() + IDLE_TIMEOUT_MS : null);
    this.reportState(isFull);
  }
}
