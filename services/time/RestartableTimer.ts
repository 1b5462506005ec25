import type { CancelTimer, Clock } from '@/services/time/Clock';

/** A timeout of which at most one is pending. */
export class RestartableTimer {
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  get isPending(): boolean {
    return this.cancelTimer !== null;
  }

  restart(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelTimer = this.clock.startTimeout(delayMs, () => {
      this.cancelTimer = null;
      callback();
    });
  }

  startUnlessPending(delayMs: number, callback: () => void): void {
    if (!this.isPending) this.restart(delayMs, callback);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
