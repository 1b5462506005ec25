import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { getTakeKey, isRecorderBusy } from '@/services/session/cameraStore';

const RELOCK_TIMEOUT_MS = 15_000;

/** Locks the camera phone's controls during a recording. An unlock expires, and never carries over to the next take. */
export function useTouchLock(): { isLocked: boolean; unlockTouches(): void } {
  const { clock } = useRuntime().platform;
  const isBusyRecording = useCameraStore(isRecorderBusy);
  const takeKey = useCameraStore(getTakeKey);
  const [unlockedTakeKey, setUnlockedTakeKey] = useState<string | null>(null);

  useEffect(() => {
    if (unlockedTakeKey === null) return;
    return clock.startTimeout(RELOCK_TIMEOUT_MS, () => setUnlockedTakeKey(null));
  }, [clock, unlockedTakeKey]);

  return {
    isLocked: isBusyRecording && unlockedTakeKey !== takeKey,
    unlockTouches: () => setUnlockedTakeKey(takeKey),
  };
}
