import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Replaces Android's Back while the calling screen is focused. The handler that was enabled last receives it. */
export function useBackHandler(onBack: () => void, isEnabled: boolean = true): void {
  const { backHandler } = useRuntime().platform;
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, isActive]);
}
