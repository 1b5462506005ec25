import { WindowedMinimum } from '@/services/math/WindowedMinimum';
import type { PeerConnection, VideoDelivery } from '@/services/transport/PeerConnection';

// docs/performance.md explains these rules and lists the links on which they were tuned.
const BASE_DELAY_WINDOW_MS = 5000;
const MAX_QUEUE_DELAY_MS = 50;
const MIN_QUEUE_DELAY_LIMIT_MS = 20;
const MAX_DRAIN_DURATION_MS = 70;
const TIMING_RESOLUTION_MS = 1;

const JITTER_GAIN = 1 / 32;
const JITTER_ALLOWANCE_FACTOR = 5;
const MAX_JITTER_ALLOWANCE_MS = 120;
/** Limits what one stall adds to the estimate. */
const MAX_JITTER_SAMPLE_MS = 60;

interface InFlightPacket {
  sequenceNumber: number;
  byteCount: number;
  sentAtMs: number;
}

/** What one delivery says about the link. */
export interface Receipt {
  /** In the monitor's link time, so that a delay on the way back does not distort it. */
  deliveredAtMs: number;
  byteCount: number;
  /** How long the link was busy with these bytes. */
  transmissionMs: number;
  /** The one-way delay in excess of the fastest recent one. */
  queueDelayMs: number;
  /** How much of a delay the link's jitter can explain. */
  jitterAllowanceMs: number;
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
  private lastDeliveredSentAtMs = -Infinity;
  private retransmittedAtMs = -Infinity;

  constructor(private readonly pings: Pick<PeerConnection, 'getMinRoundTripMs' | 'fromPeerLinkTimeMs'>) {}

  get oldestSentAtMs(): number | null {
    return this.inFlightPackets.at(0)?.sentAtMs ?? null;
  }

  private get jitterAllowanceMs(): number {
    return Math.min(this.jitterMs * JITTER_ALLOWANCE_FACTOR, MAX_JITTER_ALLOWANCE_MS);
  }

  addPacket(packet: InFlightPacket): void {
    this.inFlightPackets.push(packet);
  }

  /** The packets in flight were lost, not queued, so their age no longer shows a full link. */
  recordRetransmission(nowMs: number): void {
    this.retransmittedAtMs = nowMs;
  }

  /** Returns null when `delivery` names no packet in flight. */
  acknowledgePackets({ deliveredSeq, deliveredAtMs }: VideoDelivery, nowMs: number): Receipt | null {
    const packets = this.inFlightPackets.filter(({ sequenceNumber }) => sequenceNumber <= deliveredSeq);
    if (packets.length === 0) return null;
    this.inFlightPackets.splice(0, packets.length);

    const { sentAtMs } = packets[packets.length - 1];
    const baseTransitMs = this.updateBaseDelays(deliveredAtMs - sentAtMs, nowMs - sentAtMs, nowMs);
    const previousDeliveredAtMs = this.lastReceipt?.deliveredAtMs ?? -Infinity;
    const transmissionStartMs = Math.max(previousDeliveredAtMs, packets[0].sentAtMs + baseTransitMs);

    // A packet that has caught up with the one before it was not held by a slow link, so its delay was jitter.
    const hasCaughtUp = deliveredAtMs - previousDeliveredAtMs < (sentAtMs - this.lastDeliveredSentAtMs) / 2;
    const jitterSampleMs = hasCaughtUp ? nowMs - sentAtMs - this.baseRoundTripMs : 0;
    this.jitterMs += (Math.min(jitterSampleMs, MAX_JITTER_SAMPLE_MS) - this.jitterMs) * JITTER_GAIN;

    this.lastDeliveredSentAtMs = sentAtMs;
    this.lastReceipt = {
      deliveredAtMs,
      byteCount: sumBytes(packets),
      transmissionMs: Math.max(TIMING_RESOLUTION_MS, deliveredAtMs - transmissionStartMs),
      queueDelayMs: deliveredAtMs - sentAtMs - baseTransitMs,
      jitterAllowanceMs: this.jitterAllowanceMs,
    };
    return this.lastReceipt;
  }

  /** Later deliveries of these packets give no receipt. */
  forgetPackets(): void {
    this.inFlightPackets = [];
  }

  /** `committedMs` is the video that the encoder will emit even if it gets no more credits. */
  isLinkFull(committedMs: number, nowMs: number): boolean {
    const { oldestSentAtMs } = this;
    if (oldestSentAtMs === null) return false;
    const expectedMs = this.baseRoundTripMs + this.jitterAllowanceMs;
    const queueDelayMs = nowMs - Math.max(oldestSentAtMs, this.retransmittedAtMs) - expectedMs;
    if (queueDelayMs > Math.max(MIN_QUEUE_DELAY_LIMIT_MS, MAX_QUEUE_DELAY_MS - committedMs)) return true;
    return this.getDrainDurationMs() - expectedMs > MAX_DRAIN_DURATION_MS;
  }

  /** How long the bytes in flight will take at the rate of the last receipt. */
  private getDrainDurationMs(): number {
    if (!this.lastReceipt) return 0;
    return (sumBytes(this.inFlightPackets) * this.lastReceipt.transmissionMs) / this.lastReceipt.byteCount;
  }

  /** Returns the base transit. On a link that stays slow, every packet's delay includes its transmission. A ping's does not. */
  private updateBaseDelays(transitMs: number, roundTripMs: number, nowMs: number): number {
    const pingRoundTripMs = this.pings.getMinRoundTripMs() ?? Infinity;
    const pingTransitMs = pingRoundTripMs / 2 - (this.pings.fromPeerLinkTimeMs(0) ?? 0);
    this.baseRoundTripMs = Math.min(this.roundTrips.addValue(roundTripMs, nowMs), pingRoundTripMs);
    return Math.min(this.transits.addValue(transitMs, nowMs), pingTransitMs);
  }
}

export function sumBytes(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, { byteCount }) => total + byteCount, 0);
}
