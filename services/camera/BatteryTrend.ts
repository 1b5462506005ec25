import { EMPTY_BATTERY_PERCENT } from '@/services/session/recordingRules';

const MAX_DROP_COUNT = 5;

interface BatterySample {
  percent: number;
  isCharging: boolean;
  atMs: number;
}

/** The direction and rate of the battery level. A weak charger can lose to a recording, so charging is not enough. */
export class BatteryTrend {
  private lastSample: BatterySample | null = null;
  /** The samples at which the level fell, since it last rose or the charger was attached or removed. */
  private drops: BatterySample[] = [];

  get isRising(): boolean {
    return this.lastSample !== null && this.lastSample.isCharging && this.drops.length === 0;
  }

  addSample(sample: BatterySample): void {
    const previous = this.lastSample ?? sample;
    this.lastSample = sample;
    if (sample.isCharging !== previous.isCharging || sample.percent > previous.percent) {
      this.drops = [];
    } else if (sample.percent < previous.percent) {
      this.drops = [...this.drops, sample].slice(-MAX_DROP_COUNT);
    }
  }

  /** Null until the level has fallen twice, since the time between two drops gives the rate. */
  getRemainingSec(): number | null {
    if (this.drops.length < 2) return null;
    const first = this.drops[0];
    const last = this.drops[this.drops.length - 1];
    const secPerPercent = (last.atMs - first.atMs) / 1000 / (first.percent - last.percent);
    return Math.round(Math.max(0, last.percent - EMPTY_BATTERY_PERCENT) * secPerPercent);
  }
}
