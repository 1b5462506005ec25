/** About one second of video. */
const AVERAGING_DATAGRAM_COUNT = 512;
/** A longer run of losses is an outage, which parity cannot repair. */
const MAX_RANDOM_LOSS_RUN = 4;

/** Less than one frame, so that heavy loss shows in the first frame that it damages. */
const RECENT_DATAGRAM_COUNT = 10;
/** A longer run counts as this many, so that a single outage is not heavy loss. */
const MAX_RECENT_LOSS_RUN = 2;
const MIN_HEAVY_LOSS_FRACTION = 0.2;

/** Heavy loss is more than parity repairs, and often includes the retransmissions and reports themselves. */
export function isHeavyLoss(lossFraction: number): boolean {
  return lossFraction >= MIN_HEAVY_LOSS_FRACTION;
}

function toLossFraction(lossesPerArrival: number): number {
  return lossesPerArrival / (1 + lossesPerArrival);
}

/** Estimates random loss and notices reordering, from the counters of the datagrams that arrive. */
export class LossEstimator {
  private lossesPerArrival = 0;
  private recentLossesPerArrival = 0;
  private arrivalsSinceReordering = Infinity;

  /** The loss among the last few datagrams while that is heavy, and the long average otherwise. */
  get lossFraction(): number {
    const recentLossFraction = toLossFraction(this.recentLossesPerArrival);
    return isHeavyLoss(recentLossFraction) ? recentLossFraction : toLossFraction(this.lossesPerArrival);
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
    const recentLossCount = Math.min(lossCount, MAX_RECENT_LOSS_RUN);
    this.recentLossesPerArrival += (recentLossCount - this.recentLossesPerArrival) / RECENT_DATAGRAM_COUNT;
    if (lossCount > MAX_RANDOM_LOSS_RUN) return;
    const change = (lossCount - this.lossesPerArrival) / AVERAGING_DATAGRAM_COUNT;
    this.lossesPerArrival = Math.max(0, this.lossesPerArrival + change);
  }
}
