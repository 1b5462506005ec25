import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraPanel } from '@/components/cameraLive/CameraPanel';
import { ScreenOffView } from '@/components/cameraLive/ScreenOffView';
import { LiveTheme } from '@/components/ui/LiveTheme';
import { useRotation } from '@/hooks/useRotation';
import { useCameraRoleStore } from '@/hooks/useStores';

export function CameraLiveScreen(): ReactElement {
  const isScreenOff = useCameraRoleStore((cameraRole) => cameraRole.isScreenOff);
  useRotation();
  return (
    <LiveTheme>
      <Stack.Screen options={{ autoHideHomeIndicator: isScreenOff }} />
      {isScreenOff ? <ScreenOffView /> : <CameraPanel />}
    </LiveTheme>
  );
}
