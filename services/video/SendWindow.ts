import { WindowedMinimum } from '@/services/math/WindowedMinimum';
import type { PeerConnection, VideoDelivery } from '@/services/transport/PeerConnection';
import type { EncoderPipeline } from '@/services/video/FrameCredits';

// These limits were tuned in virtual time on: a cut from 20 to 1.5 Mbit/s, steady links of 0.2 to 5 Mbit/s, up to 40 ms
// of jitter, stalls of 100 and 150 ms, a round trip that jumps to 120 ms, 15% and 30% random loss, and the benchmarks'
// codecs and LOSSY_PROFILES.

/** A jump in the round trip looks like a queue for this long, and costs frames, bitrate and delay meanwhile. */
const BASE_DELAY_WINDOW_MS = 5000;
const MAX_OVERDUE_MS = 40;
const MIN_OVERDUE_LIMIT_MS = 12;
const MAX_QUEUE_MS = 60;
/** Keeps the link's own queue so short that a command waits behind about one frame. */
const MAX_IN_FLIGHT_QUEUE_MS = 45;
/** A queue that never empties would become part of the base delay, and then grow without limit. */
const MAX_STANDING_QUEUE_DURATION_MS = 1000;
const TIMING_RESOLUTION_MS = 1;

/** Half the frame interval at 30 fps. */
const MAX_CATCH_UP_GAP_MS = 17;
const JITTER_GAIN = 1 / 32;
const JITTER_ALLOWANCE_FACTOR = 5;
const MAX_JITTER_ALLOWANCE_MS = 120;
/** Limits what one stall adds to the estimate. */
const MAX_JITTER_SAMPLE_MS = 60;

interface InFlightPacket {
  sequenceNumber: number;
  byteCount: number;
  encodedAtMs: number;
  sentAtMs: number;
}

/** What one delivery says about the link. */
export interface Receipt {
  /** In the monitor's link time, so that a delay on the way back does not distort it. */
  deliveredAtMs: number;
  byteCount: number;
  /** How long the link was busy with these bytes. */
  transmissionMs: number;
  /** The wait before sending, plus the one-way delay in excess of the fastest recent one. */
  queueDelayMs: number;
  /** How much of a delay the link's jitter can explain. */
  jitterAllowanceMs: number;
  isGradual: VideoDelivery['isGradual'];
}

/** Tracks the packets that the monitor has not received, and decides whether the link has room for another. */
export class SendWindow {
  private inFlightPackets: InFlightPacket[] = [];
  private readonly roundTrips = new WindowedMinimum(BASE_DELAY_WINDOW_MS);
  /** One-way delays, plus the constant offset between the two phones' clocks. */
  private readonly transits = new WindowedMinimum(BASE_DELAY_WINDOW_MS);
  private baseRoundTripMs = 0;
  private jitterMs = 0;
  private lastReceipt: Receipt | null = null;
  private lastEncodedAtMs = -Infinity;
  private lastProgressAtMs = -Infinity;
  private lastEmptyAtMs = 0;

  constructor(private readonly pings: Pick<PeerConnection, 'getMinRoundTripMs' | 'fromPeerLinkTimeMs'>) {}

  get oldestSentAtMs(): number | null {
    return this.inFlightPackets.at(0)?.sentAtMs ?? null;
  }

  private get jitterAllowanceMs(): number {
    return Math.min(this.jitterMs * JITTER_ALLOWANCE_FACTOR, MAX_JITTER_ALLOWANCE_MS);
  }

  addPacket(packet: InFlightPacket): void {
    if (this.inFlightPackets.length === 0) this.lastEmptyAtMs = packet.sentAtMs;
    this.inFlightPackets.push(packet);
  }

  /** The packets in flight were lost, not queued, so their age no longer shows a full link. */
  recordRetransmission(nowMs: number): void {
    this.lastProgressAtMs = nowMs;
  }

  /** Returns null when `delivery` names no packet in flight. */
  acknowledgePackets({ deliveredSeq, deliveredAtMs, isGradual }: VideoDelivery, nowMs: number): Receipt | null {
    const packets = this.inFlightPackets.filter(({ sequenceNumber }) => sequenceNumber <= deliveredSeq);
    if (packets.length === 0) return null;
    this.inFlightPackets.splice(0, packets.length);

    const { encodedAtMs, sentAtMs } = packets[packets.length - 1];
    const baseTransitMs = this.updateBaseDelays(deliveredAtMs - sentAtMs, nowMs - sentAtMs, nowMs);
    const previousDeliveredAtMs = this.lastReceipt?.deliveredAtMs ?? -Infinity;
    const transmissionStartMs = Math.max(previousDeliveredAtMs, packets[0].sentAtMs + baseTransitMs);

    this.updateJitter(encodedAtMs, deliveredAtMs - previousDeliveredAtMs, nowMs);
    this.lastProgressAtMs = nowMs;
    this.lastReceipt = {
      deliveredAtMs,
      byteCount: sumBytes(packets),
      transmissionMs: Math.max(TIMING_RESOLUTION_MS, deliveredAtMs - transmissionStartMs),
      queueDelayMs: deliveredAtMs - encodedAtMs - baseTransitMs,
      jitterAllowanceMs: this.jitterAllowanceMs,
      isGradual,
    };
    return this.lastReceipt;
  }

  /** Later deliveries of these packets give no receipt. */
  forgetPackets(): void {
    this.inFlightPackets = [];
  }

  /** False while another packet would only wait in the link's own queue, from which it cannot be discarded. */
  canSendPacket(nowMs: number): boolean {
    return this.getOverdueMs(nowMs) <= MIN_OVERDUE_LIMIT_MS && this.estimateQueueMs(0) <= MAX_IN_FLIGHT_QUEUE_MS;
  }

  /** True while the encoder must skip frames. `unsentByteCount` is what it has emitted beyond the packets in flight. */
  isLinkFull({ committedMs, leadMs }: EncoderPipeline, unsentByteCount: number, nowMs: number): boolean {
    if (this.inFlightPackets.length === 0) return false;
    if (this.getOverdueMs(nowMs) > Math.max(MIN_OVERDUE_LIMIT_MS, MAX_OVERDUE_MS - committedMs)) return true;

    const hasQueue = (this.lastReceipt?.queueDelayMs ?? 0) - this.jitterAllowanceMs > MAX_OVERDUE_MS;
    if (hasQueue && nowMs - this.lastEmptyAtMs > MAX_STANDING_QUEUE_DURATION_MS) return true;

    return this.estimateQueueMs(unsentByteCount) - leadMs > MAX_QUEUE_MS;
  }

  /** How late the report for the oldest packet in flight is. */
  private getOverdueMs(nowMs: number): number {
    const oldestPacket = this.inFlightPackets.at(0);
    if (!oldestPacket) return 0;
    const startedAtMs = Math.max(oldestPacket.sentAtMs + this.baseRoundTripMs, this.lastProgressAtMs);
    return nowMs - startedAtMs - this.estimateTransmissionMs(oldestPacket.byteCount) - this.jitterAllowanceMs;
  }

  private estimateQueueMs(unsentByteCount: number): number {
    const transmissionMs = this.estimateTransmissionMs(sumBytes(this.inFlightPackets) + unsentByteCount);
    return transmissionMs - this.baseRoundTripMs - this.jitterAllowanceMs;
  }

  /** At the rate of the last receipt. */
  private estimateTransmissionMs(byteCount: number): number {
    if (!this.lastReceipt) return 0;
    return (byteCount * this.lastReceipt.transmissionMs) / this.lastReceipt.byteCount;
  }

  /** A packet that has caught up with the one before it was not held by a slow link, so its delay was jitter. */
  private updateJitter(encodedAtMs: number, deliveryGapMs: number, nowMs: number): void {
    const hasCaughtUp = deliveryGapMs < Math.min((encodedAtMs - this.lastEncodedAtMs) / 2, MAX_CATCH_UP_GAP_MS);
    const sampleMs = hasCaughtUp ? Math.min(nowMs - encodedAtMs - this.baseRoundTripMs, MAX_JITTER_SAMPLE_MS) : 0;
    this.jitterMs += (sampleMs - this.jitterMs) * JITTER_GAIN;
    this.lastEncodedAtMs = encodedAtMs;
  }

  /** Returns the base transit. */
  private updateBaseDelays(transitMs: number, roundTripMs: number, nowMs: number): number {
    // On a link that stays slow, every packet's delay includes its transmission time. A ping's does not.
    const pingRoundTripMs = this.pings.getMinRoundTripMs() ?? Infinity;
    const pingTransitMs = pingRoundTripMs / 2 - (this.pings.fromPeerLinkTimeMs(0) ?? 0);
    this.baseRoundTripMs = Math.min(this.roundTrips.addValue(roundTripMs, nowMs), pingRoundTripMs);
    return Math.min(this.transits.addValue(transitMs, nowMs), pingTransitMs);
  }
}

export function sumBytes(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, { byteCount }) => total + byteCount, 0);
}
