// The package's index would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import type { AppRuntime } from '@/services/createAppRuntime';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

type LoadingStatus = 'loading' | 'ready' | 'failed';

/** Only the stored data is essential: the app still works in the system font, or without the portrait lock. */
async function loadApp(runtime: AppRuntime): Promise<LoadingStatus> {
  const { display, logError } = runtime.platform;
  const [status] = await Promise.all([
    runtime.load().then(
      (): LoadingStatus => 'ready',
      (error: unknown): LoadingStatus => {
        logError('runtime.load', error);
        return 'failed';
      },
    ),
    loadAsync(FONTS).catch((error: unknown) => logError('font.loadAsync', error)),
    display.setRotationAllowed(false).catch((error: unknown) => logError('display.setRotationAllowed', error)),
  ]);
  return status;
}

export function useAppLoading(runtime: AppRuntime): { status: LoadingStatus; retryLoading(): void } {
  const [status, setStatus] = useState<LoadingStatus>('loading');
  const startLoading = useCallback(() => void loadApp(runtime).then(setStatus), [runtime]);
  useEffect(startLoading, [startLoading]);
  return { status, retryLoading: startLoading };
}
