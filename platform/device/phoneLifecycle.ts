import { AppState } from 'react-native';

import { toUnsubscribe } from '@/platform/native/nativeCalls';
import type { AppLifecycle } from '@/services/platform/AppLifecycle';

export const phoneLifecycle: AppLifecycle = {
  onForegroundChange(listener) {
    // iOS is "inactive" under a system prompt or a store sheet, while the app keeps running.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return toUnsubscribe(subscription);
  },
};
