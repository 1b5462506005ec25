import type { CountdownAction } from '@/services/protocol/sessionTypes';
import type { CameraState } from '@/services/session/cameraStore';
import { isSessionInProgress } from '@/services/session/connectionStore';
import type { RoleContext } from '@/services/session/RoleContext';
import type { StoreWriter } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

type CountdownOutcome = 'elapsed' | 'cancelled';

/** The 3 or 10 s timer before a recording or a photo. It survives a lost link and ends with the session. */
export class Countdown {
  private readonly timer: RestartableTimer;
  private resolveOutcome: ((outcome: CountdownOutcome) => void) | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly cameraWriter: StoreWriter<CameraState, 'countdown'>,
  ) {
    this.timer = new RestartableTimer(context.platform.clock);
    context.cleanup.add(watchSelection(context.stores.connection, isSessionInProgress, () => this.cancel()));
  }

  /** Replaces a running countdown. */
  start(action: CountdownAction, durationMs: number): Promise<CountdownOutcome> {
    this.cancel();
    const endsAtMs = this.context.platform.clock.getMonotonicMs() + durationMs;
    this.cameraWriter.setState({ countdown: { action, endsAtMs } });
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
    this.cameraWriter.setState({ countdown: null });
  }
}
