export type CancelTimer = () => void;

/** The only source of time in services. Android stops JavaScript timers in the background. */
export interface Clock {
  /** Milliseconds from an arbitrary origin. Counts through sleep and ignores the user's clock setting. */
  getMonotonicMs(): number;
  /** The wall clock, for timestamps that are stored or shown. Never use it to measure a duration. */
  getDate(): Date;
  startTimeout(delayMs: number, callback: () => void): CancelTimer;
  startInterval(intervalMs: number, callback: () => void): CancelTimer;
}
