import { useMemo } from 'react';

import { useSessionStore } from '@/hooks/useStores';
import { getSupportedControls, type RulerControl } from '@/services/controls/rulerStops';

export function useSupportedControls(): RulerControl[] {
  const capabilities = useSessionStore((session) => session.capabilities);
  const fps = useSessionStore((session) => session.settings.fps);
  return useMemo(() => (capabilities === null ? [] : getSupportedControls(capabilities, fps)), [capabilities, fps]);
}
