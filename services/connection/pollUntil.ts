import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { RestartableTimer } from '@/services/time/RestartableTimer';

const POLL_INTERVAL_MS = 1000;

/** Calls `listener` once `predicate` resolves with true. For changes of the system that no event reports. */
export function pollUntil(
  { clock, logError }: Pick<ServicePlatform, 'clock' | 'logError'>,
  predicate: () => Promise<boolean>,
  listener: () => void,
): Unsubscribe {
  const timer = new RestartableTimer(clock);
  let isStopped = false;

  async function checkPredicate(): Promise<void> {
    const isTrue = await predicate().catch((error: unknown) => logError('pollUntil', error));
    if (isStopped) return;
    if (isTrue) listener();
    else timer.restart(POLL_INTERVAL_MS, checkPredicate);
  }

  timer.restart(POLL_INTERVAL_MS, checkPredicate);
  return () => {
    isStopped = true;
    timer.cancel();
  };
}
