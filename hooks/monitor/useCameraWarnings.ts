import { useShallow } from 'zustand/react/shallow';

import { useSessionStore } from '@/hooks/useStores';
import { getCameraWarnings, type CameraWarning } from '@/services/session/cameraWarnings';

export function useCameraWarnings(): CameraWarning[] {
  return useSessionStore(
    useShallow(({ cameraStatus, mode, settings }) =>
      cameraStatus === null ? [] : getCameraWarnings(cameraStatus, mode, settings),
    ),
  );
}
