import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { CountdownAction } from '@/services/protocol/sessionTypes';
import { isSessionInProgress } from '@/services/session/sessionStore';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

type CountdownOutcome = 'elapsed' | 'cancelled';

/** The 3 or 10 s timer before a recording or a photo. It survives a lost link and ends with the session. */
export class Countdown {
  private readonly timer: RestartableTimer;
  private resolveOutcome: ((outcome: CountdownOutcome) => void) | null = null;

  constructor(private readonly context: ServiceContext) {
    this.timer = new RestartableTimer(context.platform.clock);
    watchSelection(context.stores.session, isSessionInProgress, () => this.cancel());
  }

  /** Replaces a running countdown. */
  start(action: CountdownAction, durationMs: number): Promise<CountdownOutcome> {
    this.cancel();
    const endsAtMs = this.context.platform.clock.getMonotonicMs() + durationMs;
    this.context.stores.session.setState({ countdown: { action, endsAtMs } });
    this.timer.restart(durationMs, () => this.finishCountdown('elapsed'));
    return new Promise((resolve) => {
      this.resolveOutcome = resolve;
    });
  }

  cancel(): void {
    this.finishCountdown('cancelled');
  }

  private finishCountdown(outcome: CountdownOutcome): void {
    if (this.resolveOutcome === null) return;
    this.timer.cancel();
    this.resolveOutcome(outcome);
    this.resolveOutcome = null;
    this.context.stores.session.setState({ countdown: null });
  }
}
