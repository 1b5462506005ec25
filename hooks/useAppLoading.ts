import { useCallback, useEffect, useState } from 'react';

import type { AppRuntime } from '@/services/createAppRuntime';

type LoadingStatus = 'loading' | 'ready' | 'failed';

/** Only the stored data is essential: the app still works without the portrait lock. */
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
