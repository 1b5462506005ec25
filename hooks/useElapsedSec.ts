import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

const POLL_INTERVAL_MS = 100;

/**
 * Whole seconds since the `Clock` time `startedAtMs`: negative before it, and 0 when it is null.
 * The caller renders once per second.
 */
export function useElapsedSec(startedAtMs: number | null): number {
  const { appLifecycle, clock } = useRuntime().platform;
  const isRunning = startedAtMs !== null;
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!isRunning) return () => {};
      // In the background, Android queues every render and replays them all on return.
      let isForeground = true;
      const unsubscribe = appLifecycle.onForegroundChange((isNowForeground) => (isForeground = isNowForeground));
      const cancelInterval = clock.startInterval(POLL_INTERVAL_MS, () => {
        if (isForeground) onChange();
      });
      return () => {
        unsubscribe();
        cancelInterval();
      };
    },
    [appLifecycle, clock, isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    isRunning ? Math.floor((clock.getMonotonicMs() - startedAtMs) / 1000) : 0,
  );
}
