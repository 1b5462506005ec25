import { clampToRange } from '@/services/math/clampToRange';

/** 1 MB of chunks. */
const MAX_WINDOW_SIZE = 64;
/** A link that is too slow for even one chunk at a time stays idle for this multiple of the excess. */
const IDLE_FACTOR = 3;

/** Limits the audio chunks on their way to those that the link carries within a given round trip. */
export class PullWindow {
  /** `pendingCount` includes the pull itself. */
  private readonly pulls: { sentAtMs: number; pendingCount: number }[] = [];
  private windowSize = 2;

  get canPull(): boolean {
    return this.pulls.length < this.windowSize;
  }

  addPull(nowMs: number): void {
    this.pulls.push({ sentAtMs: nowMs, pendingCount: this.pulls.length + 1 });
  }

  /** Returns how long to wait before the next pull. */
  addChunk(nowMs: number, maxRoundTripMs: number): number {
    const pull = this.pulls.shift();
    if (pull === undefined) return 0;
    const roundTripMs = nowMs - pull.sentAtMs;
    const fittingCount = Math.floor((pull.pendingCount * maxRoundTripMs) / roundTripMs);
    this.windowSize = clampToRange(fittingCount, { min: 1, max: Math.min(MAX_WINDOW_SIZE, this.windowSize + 1) });
    return fittingCount === 0 && this.pulls.length === 0 ? (roundTripMs - maxRoundTripMs) * IDLE_FACTOR : 0;
  }
}
