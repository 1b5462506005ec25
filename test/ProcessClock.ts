import type { CancelTimer, Clock } from '@/services/time/Clock';

/** One app process's view of a shared clock. Its timers wait while the process is suspended, and end when it is killed. */
export class ProcessClock implements Clock {
  private state: 'running' | 'suspended' | 'killed' = 'running';
  private readonly overdueTimers = new Set<{ callback(): void }>();

  constructor(private readonly clock: Clock) {}

  kill() {
    this.state = 'killed';
  }

  suspend() {
    this.state = 'suspended';
  }

  /** Runs each timer that fell due during the suspension, once. */
  resume() {
    this.state = 'running';
    for (const { callback } of this.overdueTimers) callback();
    this.overdueTimers.clear();
  }

  getMonotonicMs() {
    return this.clock.getMonotonicMs();
  }

  getDate() {
    return this.clock.getDate();
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimer {
    return this.startTimer('startTimeout', delayMs, callback);
  }

  startInterval(intervalMs: number, callback: () => void): CancelTimer {
    return this.startTimer('startInterval', intervalMs, callback);
  }

  private startTimer(method: 'startTimeout' | 'startInterval', durationMs: number, callback: () => void): CancelTimer {
    const timer = { callback };
    const cancelTimer = this.clock[method](durationMs, () => {
      if (this.state === 'running') callback();
      else if (this.state === 'suspended') this.overdueTimers.add(timer);
      else cancelTimer();
    });
    return () => {
      cancelTimer();
      this.overdueTimers.delete(timer);
    };
  }
}
