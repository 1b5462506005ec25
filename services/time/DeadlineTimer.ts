import type { Clock } from '@/services/time/Clock';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** A deadline that moves with every frame. Postponing it starts no timer, which is a native call on a phone. */
export class DeadlineTimer {
  private deadlineMs: number | null = null;
  private timerDueAtMs = 0;
  private readonly timer: RestartableTimer;

  constructor(
    private readonly clock: Clock,
    private readonly onExpire: () => void,
  ) {
    this.timer = new RestartableTimer(clock);
  }

  /** Null suspends the deadline. */
  setDeadline(deadlineMs: number | null): void {
    this.deadlineMs = deadlineMs;
    if (deadlineMs === null || (this.timer.isPending && this.timerDueAtMs <= deadlineMs)) return;

    this.timerDueAtMs = deadlineMs;
    this.timer.restart(Math.max(0, deadlineMs - this.clock.getMonotonicMs()), () => this.handleTimeout());
  }

  stop(): void {
    this.timer.cancel();
  }

  private handleTimeout(): void {
    if (this.deadlineMs === this.timerDueAtMs) this.onExpire();
    else this.setDeadline(this.deadlineMs);
  }
}
