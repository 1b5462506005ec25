/** About one second of video. */
const AVERAGING_DATAGRAM_COUNT = 512;
/** A longer run of losses is an outage, which parity cannot repair. */
const MAX_RANDOM_LOSS_RUN = 4;

/** Estimates random loss and notices reordering, from the counters of the datagrams that arrive. */
export class LossEstimator {
  private lossesPerArrival = 0;
  private arrivalsSinceReordering = Infinity;

  get lossFraction(): number {
    return this.lossesPerArrival / (1 + this.lossesPerArrival);
  }

  get isReordering(): boolean {
    return this.arrivalsSinceReordering < AVERAGING_DATAGRAM_COUNT;
  }

  /** `counterStep` is the datagram's counter minus the highest one before it: 1 on a perfect link. */
  addArrival(counterStep: number): void {
    const isLate = counterStep < 0;
    this.arrivalsSinceReordering = isLate ? 0 : this.arrivalsSinceReordering + 1;
    // A late datagram was counted as lost when a later one overtook it.
    const lossCount = isLate ? -1 : counterStep - 1;
    if (lossCount > MAX_RANDOM_LOSS_RUN) return;
    const change = (lossCount - this.lossesPerArrival) / AVERAGING_DATAGRAM_COUNT;
    this.lossesPerArrival = Math.max(0, this.lossesPerArrival + change);
  }
}
