/** The minimum of the values that were added within `windowMs` of the latest one. */
export class WindowedMinimum {
  /** Ascending in both fields, so the first is the minimum. */
  private samples: { addedAtMs: number; value: number }[] = [];

  constructor(private readonly windowMs: number) {}

  /** Returns the new minimum. */
  addValue(value: number, nowMs: number): number {
    this.samples = this.samples.filter((sample) => sample.value < value && nowMs - sample.addedAtMs <= this.windowMs);
    this.samples.push({ addedAtMs: nowMs, value });
    return this.samples[0].value;
  }
}
