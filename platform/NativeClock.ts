import type { DeviceModule } from '@/modules/device';
import type { CancelTimer, Clock } from '@/services/time/Clock';

/** Runs timers natively, because Android stops JavaScript's own while the app is in the background. */
export class NativeClock implements Clock {
  private readonly callbacks = new Map<number, () => void>();
  private lastTimerId = 0;

  constructor(private readonly module: DeviceModule) {
    module.addListener('onTimerElapsed', ({ timerId }) => {
      const callback = this.callbacks.get(timerId);
      this.callbacks.delete(timerId);
      callback?.();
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
    this.callbacks.set(timerId, callback);
    this.module.startTimer(timerId, Math.max(0, Math.ceil(delayMs)));
    return () => {
      if (this.callbacks.delete(timerId)) this.module.cancelTimer(timerId);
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
}
