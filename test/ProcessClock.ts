import type { CancelTimer, Clock } from '@/services/time/Clock';

/** One app process's view of a shared clock. Its timers end when the process is killed. */
export class ProcessClock implements Clock {
  private isKilled = false;

  constructor(private readonly clock: Clock) {}

  kill() {
    this.isKilled = true;
  }

  getMonotonicMs() {
    return this.clock.getMonotonicMs();
  }

  getDate() {
    return this.clock.getDate();
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimer {
    return this.clock.startTimeout(delayMs, () => {
      if (!this.isKilled) callback();
    });
  }

  startInterval(intervalMs: number, callback: () => void): CancelTimer {
    const cancelTimer = this.clock.startInterval(intervalMs, () => (this.isKilled ? cancelTimer() : callback()));
    return cancelTimer;
  }
}
