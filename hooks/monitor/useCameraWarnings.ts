import { useShallow } from 'zustand/react/shallow';

import { useCameraStore } from '@/hooks/useStores';
import { getCameraWarnings, type CameraWarning } from '@/services/session/cameraWarnings';

export function useCameraWarnings(): CameraWarning[] {
  return useCameraStore(
    useShallow(({ cameraStatus, mode, settings }) =>
      cameraStatus === null ? [] : getCameraWarnings(cameraStatus, mode, settings),
    ),
  );
}
