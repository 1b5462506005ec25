import type { RoleContext } from '@/services/session/RoleContext';
import type { ReadonlyStore } from '@/services/state/storeAccess';
import { watchSelection } from '@/services/state/watchSelection';
import { RestartableTimer } from '@/services/time/RestartableTimer';

/** Calls `onTimeout` when `isIdle` has held for the user's idle timeout without a `restart`. */
export class IdleTimer {
  private readonly timer: RestartableTimer;

  constructor(
    private readonly context: RoleContext,
    /** The stores that `isIdle` reads. */
    watchedStores: ReadonlyStore<unknown>[],
    private readonly isIdle: () => boolean,
    private readonly onTimeout: () => void,
  ) {
    this.timer = new RestartableTimer(context.platform.clock);
    context.cleanup.add(
      () => this.timer.cancel(),
      ...watchedStores.map((store) => watchSelection(store, isIdle, () => this.restart())),
    );
  }

  restart(): void {
    const timeoutMs = this.context.stores.prefs.getState().app.idleTimeoutMin * 60_000;
    if (this.isIdle()) this.timer.restart(timeoutMs, this.onTimeout);
    else this.timer.cancel();
  }
}
