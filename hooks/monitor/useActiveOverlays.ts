import { useMemo } from 'react';

import { useIsPro } from '@/hooks/useIsPro';
import { usePrefsStore } from '@/hooks/useStores';
import { getActiveOverlays } from '@/services/overlays/activeOverlays';
import type { OverlayPrefs } from '@/services/preferences/preferenceSchemas';

export function useActiveOverlays(): OverlayPrefs {
  const overlays = usePrefsStore((prefs) => prefs.overlays);
  const isPro = useIsPro();
  return useMemo(() => getActiveOverlays(overlays, isPro), [overlays, isPro]);
}
