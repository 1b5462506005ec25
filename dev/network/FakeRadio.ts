import type { Clock } from '@/services/time/Clock';

const MAX_REORDER_DELAY_MS = 10;
// The Park-Miller generator.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** What Wi-Fi and direct Wi-Fi do to packets, in both directions. A cable has none of these faults. */
export class FakeRadio {
  /** The fraction of packets that are lost. */
  lossRate = 0;
  /** Above 1, losses come in bursts of this mean length, at the same `lossRate`. */
  meanBurstPacketCount = 1;
  /** Every packet is lost during the last `durationMs` of each period. */
  outage: { durationMs: number; periodMs: number } | null = null;
  /** Every packet is lost, and neither phone is told. */
  isDown = false;
  /** The mean of an exponential delay that is added to each write or send. It does not reorder. */
  jitterMs = 0;
  /** The fraction of datagrams that arrive up to 10 ms late. */
  reorderRate = 0;
  /** The fraction of datagrams that arrive twice. */
  duplicateRate = 0;
  /** The same seed and traffic give the same faults. */
  randomSeed = 123_456_789;
  private isInBurst = false;

  constructor(private readonly clock: Clock) {}

  get canLosePackets(): boolean {
    return this.isDown || this.outage !== null || this.lossRate > 0;
  }

  sampleLoss(): boolean {
    if (this.isDown || this.isInOutage()) return true;
    if (this.meanBurstPacketCount <= 1) return this.sampleUniform() < this.lossRate;
    // The Gilbert model, whose stationary probability of being in a burst is `lossRate`.
    const burstEndRate = 1 / this.meanBurstPacketCount;
    const burstStartRate = (burstEndRate * this.lossRate) / (1 - this.lossRate);
    this.isInBurst = this.sampleUniform() < (this.isInBurst ? 1 - burstEndRate : burstStartRate);
    return this.isInBurst;
  }

  sampleJitterMs(): number {
    return -this.jitterMs * Math.log(this.sampleUniform());
  }

  /** Calls `deliver` once for each copy of a datagram that gets through. */
  carryDatagram(deliver: () => void): void {
    if (this.sampleLoss()) return;
    if (this.sampleUniform() < this.duplicateRate) deliver();
    if (this.sampleUniform() >= this.reorderRate) deliver();
    else this.clock.startTimeout(this.sampleUniform() * MAX_REORDER_DELAY_MS, deliver);
  }

  private isInOutage(): boolean {
    if (!this.outage) return false;
    const { durationMs, periodMs } = this.outage;
    return this.clock.getMonotonicMs() % periodMs >= periodMs - durationMs;
  }

  /** Returns a number above 0 and below 1. */
  private sampleUniform(): number {
    this.randomSeed = (this.randomSeed * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return this.randomSeed / RANDOM_MODULUS;
  }
}
