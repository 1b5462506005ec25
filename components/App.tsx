import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { LoadFailedScreen } from '@/components/navigation/LoadFailedScreen';
import { UnsavedPreferencesBanner } from '@/components/navigation/UnsavedPreferencesBanner';
import { ReceivedScriptImport } from '@/components/scripts/ReceivedScriptImport';
import { useAppLoading } from '@/hooks/useAppLoading';
import type { AppPlatform } from '@/platform/AppPlatform';
import type { AppRuntime } from '@/services/createAppRuntime';

const routes = require.context('../app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: AppRuntime<AppPlatform> }): ReactElement | null {
  const { status, retryLoading } = useAppLoading(runtime);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  return (
    <AppProviders runtime={runtime}>
      {status === 'failed' ? <LoadFailedScreen onRetry={retryLoading} /> : <ExpoRoot context={routes} />}
      {status !== 'failed' && <ReceivedScriptImport />}
      <UnsavedPreferencesBanner />
    </AppProviders>
  );
}
