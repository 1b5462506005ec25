/** 1 MB of chunks. */
const MAX_WINDOW_SIZE = 64;
/** A link that is too slow for even one chunk at a time stays idle for this multiple of the excess. */
const IDLE_FACTOR = 3;

/** Limits the audio chunks on their way to those that the link carries within a given queueing delay. */
export class PullWindow {
  private readonly pullTimesMs: number[] = [];
  private windowSize = 2;

  get canPull(): boolean {
    return this.pullTimesMs.length < this.windowSize;
  }

  addPull(nowMs: number): void {
    this.pullTimesMs.push(nowMs);
  }

  /** Returns how long to wait before the next pull. */
  addChunk(nowMs: number, maxRoundTripMs: number): number {
    const excessMs = nowMs - (this.pullTimesMs.shift() ?? nowMs) - maxRoundTripMs;
    if (excessMs > 0 && this.windowSize === 1) return excessMs * IDLE_FACTOR;
    this.windowSize = Math.min(MAX_WINDOW_SIZE, this.windowSize + (excessMs > 0 ? -1 : 1));
    return 0;
  }
}
