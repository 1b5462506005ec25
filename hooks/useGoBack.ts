import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useConnectionStore } from '@/hooks/useStores';
import { getSessionScreen, type SessionScreen } from '@/services/session/connectionStore';

const SESSION_PATHS = {
  cameraSetup: '/camera/setup',
  cameraLive: '/camera/live',
  monitorLive: '/monitor/live',
} as const satisfies Record<SessionScreen, string>;

/** Returns to the previous screen. A deep link has none, so it leads to the session's screen or Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  const sessionScreen = useConnectionStore(getSessionScreen);

  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(sessionScreen === null ? '/' : SESSION_PATHS[sessionScreen]);
  }, [router, sessionScreen]);
}
