const WINDOW_SIZE = 2048;

/** Accepts each datagram counter once. Counters start at 1. */
export class ReplayWindow {
  highestCounter = 0;
  /** The last accepted counter for each remainder modulo `WINDOW_SIZE`. */
  private readonly acceptedCounters = new Float64Array(WINDOW_SIZE);

  /** Returns false for a counter that was accepted before, or is too old to tell. */
  acceptCounter(counter: number): boolean {
    const index = counter % WINDOW_SIZE;
    if (counter <= this.acceptedCounters[index]) return false;
    this.acceptedCounters[index] = counter;
    this.highestCounter = Math.max(this.highestCounter, counter);
    return true;
  }
}
