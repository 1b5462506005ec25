import { useMemo } from 'react';

import { useCameraStore } from '@/hooks/useStores';
import { getSupportedControls, type RulerControl } from '@/services/controls/rulerStops';

export function useSupportedControls(): RulerControl[] {
  const capabilities = useCameraStore((camera) => camera.capabilities);
  const fps = useCameraStore((camera) => camera.settings.fps);
  return useMemo(() => (capabilities === null ? [] : getSupportedControls(capabilities, fps)), [capabilities, fps]);
}
