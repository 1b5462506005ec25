import type { DeviceModule } from '@/modules/device';
import type { AppLifecycle } from '@/services/platform/AppLifecycle';
import type { CancelTimer, Clock } from '@/services/time/Clock';

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** Runs timers natively, because Android stops JavaScript's own while the app is in the background. */
export class NativeClock implements Clock {
  private readonly timers = new Map<number, Timer>();
  private lastTimerId = 0;

  constructor(
    private readonly module: DeviceModule,
    appLifecycle: AppLifecycle,
  ) {
    module.addListener('onTimerElapsed', ({ timerId }) => {
      const timer = this.timers.get(timerId);
      this.timers.delete(timerId);
      timer?.callback();
    });
    // Native timers stop while the phone sleeps, and `getMonotonicMs` does not.
    appLifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      for (const [timerId, { dueAtMs }] of this.timers) this.startNativeTimer(timerId, dueAtMs - this.getMonotonicMs());
    });
  }

  getMonotonicMs(): number {
    return this.module.getMonotonicMs();
  }

  getDate(): Date {
    return new Date();
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimer {
    const timerId = ++this.lastTimerId;
    this.timers.set(timerId, { dueAtMs: this.getMonotonicMs() + delayMs, callback });
    this.startNativeTimer(timerId, delayMs);
    return () => {
      if (this.timers.delete(timerId)) this.module.cancelTimer(timerId);
    };
  }

  /** A chain of timeouts, so that a suspended app gets one callback on waking instead of a backlog. */
  startInterval(intervalMs: number, callback: () => void): CancelTimer {
    const runIteration = (): void => {
      cancelTimeout = this.startTimeout(intervalMs, runIteration);
      callback();
    };
    let cancelTimeout = this.startTimeout(intervalMs, runIteration);
    return () => cancelTimeout();
  }

  /** Replaces a native timer with the same `timerId`. */
  private startNativeTimer(timerId: number, delayMs: number): void {
    this.module.startTimer(timerId, Math.max(0, Math.ceil(delayMs)));
  }
}
