import { setImmediate } from 'node:timers/promises';

import type { CancelTimer, Clock } from '@/services/time/Clock';

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Virtual time, shared by every phone of a test. */
export class FakeClock implements Clock {
  /** The wall clock at monotonic time 0. Assign it to imitate a user who changes the phone's clock. */
  wallClockOriginMs = Date.UTC(2027, 0, 15, 12);
  private nowMs = 0;
  private readonly timers = new Set<Timer>();

  get timerCount(): number {
    return this.timers.size;
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  getDate(): Date {
    return new Date(this.wallClockOriginMs + this.nowMs);
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueAtMs: this.nowMs + Math.max(0, delayMs), intervalMs: null, callback });
  }

  startInterval(intervalMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueAtMs: this.nowMs + intervalMs, intervalMs, callback });
  }

  /** Runs each timer that falls due, in order, and drains the microtask queue after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await setImmediate();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      await this.runTimer(timer);
    }
    this.nowMs = endMs;
  }

  /** Runs timers until `promise` has a result, and returns that result. */
  async advanceUntilResolved<Result>(promise: Promise<Result>, timeoutMs = 60_000): Promise<Result> {
    const endMs = this.nowMs + timeoutMs;
    let isPending = true;
    void Promise.allSettled([promise]).then(() => (isPending = false));
    await setImmediate();
    while (isPending) {
      const timer = this.findNextTimer(endMs);
      if (!timer) throw new Error(`promise is still pending after timeoutMs ${timeoutMs}`);
      await this.runTimer(timer);
    }
    return promise;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findNextTimer(endMs: number): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueAtMs <= endMs && (nextTimer === null || timer.dueAtMs < nextTimer.dueAtMs)) nextTimer = timer;
    }
    return nextTimer;
  }

  private async runTimer(timer: Timer): Promise<void> {
    this.nowMs = timer.dueAtMs;
    if (timer.intervalMs === null) this.timers.delete(timer);
    else timer.dueAtMs += timer.intervalMs;
    timer.callback();
    await setImmediate();
  }
}
