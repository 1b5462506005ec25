import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useSessionStore } from '@/hooks/useStores';

const RELOCK_TIMEOUT_MS = 15_000;

/** Locks the camera phone's controls during a recording. An unlock expires, and never carries over to the next take. */
export function useTouchLock(): { isLocked: boolean; unlockTouches(): void } {
  const { clock } = useRuntime().platform;
  const isRecording = useSessionStore((session) => session.recordingPhase !== 'idle');
  const takeNumber = useSessionStore((session) => session.takeNumber);
  const [unlockedTakeNumber, setUnlockedTakeNumber] = useState<number | null>(null);

  useEffect(() => {
    if (unlockedTakeNumber === null) return;
    return clock.startTimeout(RELOCK_TIMEOUT_MS, () => setUnlockedTakeNumber(null));
  }, [clock, unlockedTakeNumber]);

  return {
    isLocked: isRecording && unlockedTakeNumber !== takeNumber,
    unlockTouches: () => setUnlockedTakeNumber(takeNumber),
  };
}
