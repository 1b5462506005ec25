import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Lets the phone rotate while the calling screen is focused. */
export function useRotation(): void {
  const { display, logError } = useRuntime().platform;

  useFocusEffect(
    useCallback(() => {
      function setRotationAllowed(isAllowed: boolean): void {
        display.setRotationAllowed(isAllowed).catch((error) => logError('display.setRotationAllowed', error));
      }
      setRotationAllowed(true);
      return () => setRotationAllowed(false);
    }, [display, logError]),
  );
}
