import { useEffect, useEffectEvent, useState } from 'react';

import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useIsReadingUnderGlass, useIsUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectionStore } from '@/hooks/useStores';
import { hasSessionEnded } from '@/services/session/connectionStore';

export interface CleanView {
  isActive: boolean;
  /** True while the clean view is the one that is read in beam-splitter glass between takes. */
  isInGlass: boolean;
  toggleCleanView(): void;
}

/** Under beam-splitter glass, clean view is the default, and each take returns to it. */
export function useCleanView(sheets: MonitorSheets): CleanView {
  const { monitorController } = useRuntime();
  const isUnderGlass = useIsUnderGlass();
  const isReading = useIsReadingUnderGlass();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const [isRequested, setIsRequested] = useState(false);
  const [hasControlsUnderGlass, setHasControlsUnderGlass] = useState(false);
  if (hasControlsUnderGlass && (isReading || !isUnderGlass)) setHasControlsUnderGlass(false);
  if (sheets.hasSheetOrRuler && isReading) sheets.closeSheet();

  const isActive = (isUnderGlass ? !hasControlsUnderGlass : isRequested && !hasEnded) && !sheets.hasSheetOrRuler;

  function toggleCleanView(): void {
    sheets.closeSheet();
    if (isUnderGlass) setHasControlsUnderGlass(isActive);
    else setIsRequested(!isActive);
  }

  const handleKey = useEffectEvent(toggleCleanView);
  useEffect(() => monitorController.onCleanViewToggle(() => handleKey()), [monitorController]);

  return { isActive, isInGlass: isActive && isUnderGlass, toggleCleanView };
}
