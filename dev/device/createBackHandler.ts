import { router } from 'expo-router';
import type { HardwareBackPressEvent } from 'react-native';

import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { AppPlatform } from '@/platform/AppPlatform';

/** Android's Back: the newest handler that returns true consumes a press, and navigation gets the rest. */
export function createBackHandler(environment: PhoneEnvironment): AppPlatform['backHandler'] {
  const handlers = new Set<(event: HardwareBackPressEvent) => unknown>();
  const unsubscribe = environment.phone.backPresses.subscribe(() => {
    const event = new Event('hardwareBackPress');
    const isConsumed = [...handlers].reverse().some((handler) => handler(event));
    if (!isConsumed && router.canGoBack()) router.back();
  });
  environment.releaseOnExit(unsubscribe);

  return {
    addEventListener(_eventName, handler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  };
}
