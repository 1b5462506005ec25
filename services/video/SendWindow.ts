import { clampToRange } from '@/services/math/clampToRange';
import type { Payload } from '@/services/protocol/controlMessages';

const BASE_RTT_WINDOW_MS = 5000;
const MAX_QUEUE_DELAY_MS = 50;
const MAX_IN_FLIGHT_DURATION_MS = 80;
const MIN_IN_FLIGHT_LIMIT_BYTES = 16_000;
const MAX_DECODER_BACKLOG_MS = 100;
/** The sender never waits for a decoder that has fewer unconsumed packets than this. */
export const MIN_DECODER_BACKLOG_LIMIT = 3;

interface InFlightPacket {
  sequenceNumber: number;
  byteCount: number;
  sentAtMs: number;
}

/** What one acknowledgement says about the link. */
export interface Receipt {
  receivedAtMs: number;
  byteCount: number;
  /** The round trip in excess of the fastest recent one. */
  queueDelayMs: number;
}

/** Tracks the packets that the monitor has not received or consumed, and decides whether another may be encoded. */
export class SendWindow {
  private inFlightPackets: InFlightPacket[] = [];
  private sentSeq = 0;
  private consumedSeq = 0;
  private baseRttMs = 0;
  /** Ascending in both fields, so the first entry is the minimum of the last `BASE_RTT_WINDOW_MS`. */
  private rttSamples: { measuredAtMs: number; rttMs: number }[] = [];

  constructor(private readonly getMinPingRttMs: () => number | null) {}

  get oldestSentAtMs(): number | null {
    return this.inFlightPackets.at(0)?.sentAtMs ?? null;
  }

  /** Returns the packet's sequence number. */
  addPacket(byteCount: number, nowMs: number): number {
    this.sentSeq++;
    this.inFlightPackets.push({ sequenceNumber: this.sentSeq, byteCount, sentAtMs: nowMs });
    return this.sentSeq;
  }

  /** Returns null when the acknowledgement names no newly received packet. */
  acknowledgePackets({ receivedSeq, consumedSeq }: Payload<'video.ack'>, nowMs: number): Receipt | null {
    this.consumedSeq = clampToRange(consumedSeq, { min: this.consumedSeq, max: this.sentSeq });
    const receivedPackets = this.inFlightPackets.filter(({ sequenceNumber }) => sequenceNumber <= receivedSeq);
    const newestPacket = receivedPackets.at(-1);
    if (!newestPacket) return null;

    this.inFlightPackets.splice(0, receivedPackets.length);
    const rttMs = nowMs - newestPacket.sentAtMs;
    this.updateBaseRtt(rttMs, nowMs);
    return { receivedAtMs: nowMs, byteCount: sumBytes(receivedPackets), queueDelayMs: rttMs - this.baseRttMs };
  }

  /** Treats every packet as consumed. Sequence numbers continue, so late acknowledgements change nothing. */
  forgetPackets(): void {
    this.inFlightPackets = [];
    this.consumedSeq = this.sentSeq;
  }

  isLinkFull(bitrateBps: number, nowMs: number): boolean {
    const { oldestSentAtMs, baseRttMs } = this;
    if (oldestSentAtMs === null) return false;
    if (nowMs - oldestSentAtMs > baseRttMs + MAX_QUEUE_DELAY_MS) return true;
    const limitBytes = ((bitrateBps / 8) * (baseRttMs + MAX_IN_FLIGHT_DURATION_MS)) / 1000;
    return sumBytes(this.inFlightPackets) > Math.max(MIN_IN_FLIGHT_LIMIT_BYTES, limitBytes);
  }

  isDecoderFull(fps: number): boolean {
    const backlogCount = this.sentSeq - this.inFlightPackets.length - this.consumedSeq;
    return backlogCount >= Math.max(MIN_DECODER_BACKLOG_LIMIT, (fps * MAX_DECODER_BACKLOG_MS) / 1000);
  }

  private updateBaseRtt(rttMs: number, nowMs: number): void {
    this.rttSamples = this.rttSamples.filter(
      (sample) => sample.rttMs < rttMs && nowMs - sample.measuredAtMs <= BASE_RTT_WINDOW_MS,
    );
    this.rttSamples.push({ measuredAtMs: nowMs, rttMs });
    // On a link that stays slow, every packet's round trip includes its transmission time. A ping's does not.
    this.baseRttMs = Math.min(this.rttSamples[0].rttMs, this.getMinPingRttMs() ?? Infinity);
  }
}

export function sumBytes(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, { byteCount }) => total + byteCount, 0);
}
