import type { Clock } from '@/services/time/Clock';
import type { PeerConnection } from '@/services/transport/PeerConnection';
import { DeadlineTimer } from '@/services/video/DeadlineTimer';
import { MIN_DECODER_BACKLOG_LIMIT } from '@/services/video/SendWindow';

/** A packet counts as consumed after this time, so that a stalled decoder or a lost event cannot stop the sender. */
const CONSUME_TIMEOUT_MS = 500;

/** Tells the sender which packets have arrived and which have left the decoder. */
export class PacketAcknowledger {
  private unconsumedPackets: { sequenceNumber: number; receivedAtMs: number }[] = [];
  private receivedSeq = 0;
  private consumedSeq = 0;
  private reportedBacklogCount = 0;
  private readonly consumeTimer: DeadlineTimer;

  constructor(
    private readonly clock: Clock,
    private readonly connection: PeerConnection,
  ) {
    this.consumeTimer = new DeadlineTimer(clock, () => this.markConsumed(this.unconsumedPackets[0].sequenceNumber));
  }

  markReceived(sequenceNumber: number): void {
    this.receivedSeq = sequenceNumber;
    this.unconsumedPackets.push({ sequenceNumber, receivedAtMs: this.clock.getMonotonicMs() });
    this.updateConsumeDeadline();
    this.sendAcknowledgement();
  }

  markDiscarded(sequenceNumber: number): void {
    this.receivedSeq = sequenceNumber;
    this.consumePackets(sequenceNumber);
    this.sendAcknowledgement();
  }

  markConsumed(sequenceNumber: number): void {
    if (sequenceNumber <= this.consumedSeq) return;
    this.consumePackets(sequenceNumber);
    // Unless the sender may be waiting for it, the next receipt carries this, which halves the message count.
    if (this.reportedBacklogCount >= MIN_DECODER_BACKLOG_LIMIT) this.sendAcknowledgement();
  }

  markAllConsumed(): void {
    this.markConsumed(this.receivedSeq);
  }

  stop(): void {
    this.markAllConsumed();
    this.consumeTimer.stop();
  }

  private consumePackets(lastSequenceNumber: number): void {
    this.consumedSeq = lastSequenceNumber;
    this.unconsumedPackets = this.unconsumedPackets.filter((packet) => packet.sequenceNumber > lastSequenceNumber);
    this.updateConsumeDeadline();
  }

  private updateConsumeDeadline(): void {
    const oldestPacket = this.unconsumedPackets.at(0);
    this.consumeTimer.setDeadline(oldestPacket ? oldestPacket.receivedAtMs + CONSUME_TIMEOUT_MS : null);
  }

  private sendAcknowledgement(): void {
    const { receivedSeq, consumedSeq } = this;
    this.reportedBacklogCount = receivedSeq - consumedSeq;
    this.connection.sendMessage({ type: 'video.ack', payload: { receivedSeq, consumedSeq } });
  }
}
