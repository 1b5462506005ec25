import type { CancelTimer, Clock } from '@/services/time/Clock';

const MAX_TICK_INTERVAL_MS = 25;
/** Both phones share one thread. A longer stall, from load or a breakpoint, must not look like a slow or lost link. */
const MAX_COUNTED_STALL_MS = 125;

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Unlike `setTimeout`, a message has no minimum delay. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** The time of both phones and their link. It follows real time, and can be paused or fast-forwarded. */
export class SimulationClock implements Clock {
  private nowMs = 0;
  private lastRealTimeMs = performance.now();
  private lastTickAtMs = 0;
  private nextTickAtMs = 0;
  private isPaused = false;
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly timers = new Set<Timer>();

  constructor() {
    this.scheduleTick();
  }

  getMonotonicMs(): number {
    const realTimeMs = performance.now();
    const elapsedMs = this.isPaused ? 0 : realTimeMs - this.lastRealTimeMs;
    this.nowMs = Math.min(this.nowMs + elapsedMs, this.lastTickAtMs + MAX_COUNTED_STALL_MS);
    this.lastRealTimeMs = realTimeMs;
    return this.nowMs;
  }

  getDate(): Date {
    return new Date();
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueAtMs: this.getMonotonicMs() + delayMs, intervalMs: null, callback });
  }

  startInterval(intervalMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueAtMs: this.getMonotonicMs() + intervalMs, intervalMs, callback });
  }

  /** For sensors: it stops during a pause, but `advanceTime` does not make it run more often. */
  startRealTimeInterval(intervalMs: number, callback: () => void): CancelTimer {
    const interval = setInterval(() => {
      if (!this.isPaused) callback();
    }, intervalMs);
    return () => clearInterval(interval);
  }

  setPaused(isPaused: boolean): void {
    this.nowMs = this.getMonotonicMs();
    this.isPaused = isPaused;
  }

  /** Jumps from timer to timer, so that every ping is still sent, delivered and answered. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.getMonotonicMs() + durationMs;
    while (this.getMonotonicMs() < endMs) {
      this.nowMs = Math.max(this.nowMs, Math.min(this.getNextDueTimeMs(), endMs));
      this.lastTickAtMs = this.nowMs;
      this.runDueTimers();
      await yieldToEventLoop();
    }
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    if (timer.dueAtMs < this.nextTickAtMs) this.scheduleTick();
    return () => {
      this.timers.delete(timer);
    };
  }

  private getNextDueTimeMs(): number {
    return Math.min(...Array.from(this.timers, (timer) => timer.dueAtMs));
  }

  private scheduleTick(): void {
    this.nextTickAtMs = Math.min(this.getNextDueTimeMs(), this.lastTickAtMs + MAX_TICK_INTERVAL_MS);
    clearTimeout(this.tickTimeout);
    this.tickTimeout = setTimeout(() => this.runDueTimers(), Math.ceil(this.nextTickAtMs - this.getMonotonicMs()));
  }

  private runDueTimers(): void {
    const nowMs = this.getMonotonicMs();
    this.lastTickAtMs = nowMs;
    const dueTimers = [...this.timers].filter((timer) => timer.dueAtMs <= nowMs).sort((a, b) => a.dueAtMs - b.dueAtMs);
    try {
      for (const timer of dueTimers) {
        if (!this.timers.has(timer)) continue;
        if (timer.intervalMs === null) this.timers.delete(timer);
        else timer.dueAtMs = nowMs + timer.intervalMs - ((nowMs - timer.dueAtMs) % timer.intervalMs);
        timer.callback();
      }
    } finally {
      this.scheduleTick();
    }
  }
}
