import type { CancelTimer, Clock } from '@/services/time/Clock';

export const PACKET_BYTES = 1460;
const SEGMENT_DURATION_MS = 5;

export interface LinkConditions {
  /** One-way delay. */
  delayMs: number;
  /** In each direction. A change also applies to bytes that are already queued. */
  bitsPerSecond: number;
}

export interface Transmission {
  bytes: Uint8Array;
  /** Added to the delay. Later transmissions do not overtake this one. */
  jitterMs?: number;
  /** Called with each segment of `bytes` as it arrives. */
  deliverSegment(segment: Uint8Array): void;
  /** Called when the last byte has left the sender. */
  onSent?(): void;
}

/** One phone's outgoing bandwidth. Its flows take turns, one segment each, and each flow stays in order. */
export class FakeTransmitter {
  queuedByteCount = 0;
  private readonly queuesByFlow = new Map<object, Transmission[]>();
  private readonly arrivals: { dueAtMs: number; deliver(): void }[] = [];
  private cancelArrivalTimer: CancelTimer | null = null;
  private isSending = false;

  constructor(
    private readonly clock: Clock,
    private readonly conditions: LinkConditions,
  ) {}

  enqueue(flow: object, transmission: Transmission): void {
    this.queuedByteCount += transmission.bytes.length;
    const queue = this.queuesByFlow.get(flow) ?? [];
    queue.push(transmission);
    this.queuesByFlow.set(flow, queue);
    this.sendSegments();
  }

  discardFlow(flow: object): void {
    for (const { bytes } of this.queuesByFlow.get(flow) ?? []) this.queuedByteCount -= bytes.length;
    this.queuesByFlow.delete(flow);
  }

  /** The link has been free for `idleMs`, so that a late timer, as in a busy browser, costs no bandwidth. */
  private sendSegments(idleMs = 0): void {
    let remainingMs = -idleMs;
    while (!this.isSending && this.queuesByFlow.size > 0) {
      const bytesPerMs = this.conditions.bitsPerSecond / 8000;
      const segment = this.takeSegment(Math.max(PACKET_BYTES, Math.floor(bytesPerMs * SEGMENT_DURATION_MS)));
      remainingMs += segment.bytes.length / bytesPerMs;
      if (remainingMs <= 0) {
        this.propagateSegment(segment);
        continue;
      }
      this.isSending = true;
      const sentAtMs = this.clock.getMonotonicMs() + remainingMs;
      this.clock.startTimeout(remainingMs, () => {
        this.isSending = false;
        this.propagateSegment(segment);
        this.sendSegments(Math.max(0, this.clock.getMonotonicMs() - sentAtMs));
      });
    }
  }

  private takeSegment(maxBytes: number): Transmission {
    const [[flow, queue]] = this.queuesByFlow;
    let segment = queue.shift()!;
    if (segment.bytes.length > maxBytes) {
      queue.unshift({ ...segment, bytes: segment.bytes.subarray(maxBytes) });
      segment = { ...segment, bytes: segment.bytes.subarray(0, maxBytes), onSent: undefined };
    }
    this.queuedByteCount -= segment.bytes.length;
    // Reinserting moves the flow to the end of the round.
    this.queuesByFlow.delete(flow);
    if (queue.length > 0) this.queuesByFlow.set(flow, queue);
    return segment;
  }

  private propagateSegment({ bytes, jitterMs = 0, deliverSegment, onSent }: Transmission): void {
    const dueAtMs = this.clock.getMonotonicMs() + this.conditions.delayMs + jitterMs;
    this.arrivals.push({ dueAtMs, deliver: () => deliverSegment(bytes) });
    this.scheduleArrival();
    onSent?.();
  }

  private scheduleArrival(): void {
    if (this.cancelArrivalTimer || this.arrivals.length === 0) return;
    this.cancelArrivalTimer = this.clock.startTimeout(this.arrivals[0].dueAtMs - this.clock.getMonotonicMs(), () => {
      const nowMs = Math.max(this.clock.getMonotonicMs(), this.arrivals[0].dueAtMs);
      const pendingIndex = this.arrivals.findIndex(({ dueAtMs }) => dueAtMs > nowMs);
      const dueArrivals = this.arrivals.splice(0, pendingIndex === -1 ? this.arrivals.length : pendingIndex);
      for (const arrival of dueArrivals) arrival.deliver();
      this.cancelArrivalTimer = null;
      this.scheduleArrival();
    });
  }
}
