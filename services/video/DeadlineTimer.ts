import type { CancelTimer, Clock } from '@/services/time/Clock';

/** A deadline that moves with every frame. Postponing it starts no timer, which is a native call on Android. */
export class DeadlineTimer {
  private deadlineMs: number | null = null;
  private timer: { dueAtMs: number; cancel: CancelTimer } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onExpire: () => void,
  ) {}

  /** Null suspends the deadline. */
  setDeadline(deadlineMs: number | null): void {
    this.deadlineMs = deadlineMs;
    if (deadlineMs === null || (this.timer !== null && this.timer.dueAtMs <= deadlineMs)) return;

    this.timer?.cancel();
    const delayMs = Math.max(0, deadlineMs - this.clock.getMonotonicMs());
    this.timer = {
      dueAtMs: deadlineMs,
      cancel: this.clock.startTimeout(delayMs, () => this.handleTimeout(deadlineMs)),
    };
  }

  stop(): void {
    this.timer?.cancel();
    this.timer = null;
  }

  private handleTimeout(dueAtMs: number): void {
    this.timer = null;
    if (this.deadlineMs === dueAtMs) this.onExpire();
    else this.setDeadline(this.deadlineMs);
  }
}
