import type { ServiceContext } from '@/services/platform/ServiceContext';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Calls `onTimeout` when `isIdle` has held for the user's idle timeout without a `restart`. */
export class IdleTimer {
  private readonly timer: RestartableTimer;

  constructor(
    private readonly context: ServiceContext,
    private readonly isIdle: () => boolean,
    private readonly onTimeout: () => void,
  ) {
    this.timer = new RestartableTimer(context.platform.clock);
    watchSelection(context.stores.session, isIdle, () => this.restart());
    watchSelection(context.stores.cameraRole, isIdle, () => this.restart());
  }

  restart(): void {
    const timeoutMs = this.context.stores.prefs.getState().app.idleTimeoutMin * 60_000;
    if (this.isIdle()) this.timer.restart(timeoutMs, this.onTimeout);
    else this.timer.cancel();
  }
}
