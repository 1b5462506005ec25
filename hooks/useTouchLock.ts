import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';

const RELOCK_TIMEOUT_MS = 15_000;

/** Locks the camera phone's controls during a recording. An unlock expires, and never carries over to the next take. */
export function useTouchLock(): { isLocked: boolean; unlockTouches(): void } {
  const { clock } = useRuntime().platform;
  const isBusyRecording = useCameraStore(isRecorderBusy);
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  const [unlockedTakeNumber, setUnlockedTakeNumber] = useState<number | null>(null);

  useEffect(() => {
    if (unlockedTakeNumber === null) return;
    return clock.startTimeout(RELOCK_TIMEOUT_MS, () => setUnlockedTakeNumber(null));
  }, [clock, unlockedTakeNumber]);

  return {
    isLocked: isBusyRecording && unlockedTakeNumber !== takeNumber,
    unlockTouches: () => setUnlockedTakeNumber(takeNumber),
  };
}
