import { useState } from 'react';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useIsPro } from '@/hooks/useIsPro';
import { useReplayStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { RulerControl } from '@/services/controls/rulerStops';
import { isReplaying } from '@/services/replay/replayStore';

export type SheetName = 'settings' | 'tools' | 'format' | 'takes' | 'scriptPicker' | 'sections' | 'prompterOptions';

const PICTURE_SHEETS: SheetName[] = ['settings', 'tools', 'format'];
const REPLAY_SHEETS: SheetName[] = ['tools', 'takes'];

/** At most one sheet or one ruler is open. */
export interface MonitorSheets {
  activeSheet: SheetName | null;
  /** True while the open sheet changes the picture or its overlays. Losing the link closes such a sheet. */
  isAdjustingPicture: boolean;
  /** The control whose ruler is over the picture. */
  rulerControl: RulerControl | null;
  hasSheetOrRuler: boolean;
  openSheet(name: SheetName): void;
  openRuler(control: RulerControl): void;
  /** Closes the sheet or the ruler. */
  closeSheet(): void;
}

export function useMonitorSheets(): MonitorSheets {
  const [{ activeSheet = null, rulerControl = null }, setSelection] = useState<{
    activeSheet?: SheetName;
    rulerControl?: RulerControl;
  }>({});
  const isConnected = useIsConnected();
  const isReplay = useReplayStore(isReplaying);
  const areControlsLocked = isFeatureLocked('exposure', useIsPro());
  const controls = useSupportedControls();
  const closeSheet = (): void => setSelection({});

  const isAdjustingPicture = activeSheet !== null && PICTURE_SHEETS.includes(activeSheet);
  if (isAdjustingPicture && !isConnected && !isReplay) closeSheet();
  if (isReplay && (activeSheet === null ? rulerControl !== null : !REPLAY_SHEETS.includes(activeSheet))) closeSheet();
  if (rulerControl !== null && (!isConnected || areControlsLocked || !controls.includes(rulerControl))) closeSheet();

  return {
    activeSheet,
    isAdjustingPicture,
    rulerControl,
    hasSheetOrRuler: activeSheet !== null || rulerControl !== null,
    openSheet: (name) => setSelection({ activeSheet: name }),
    openRuler: (control) => setSelection({ rulerControl: control }),
    closeSheet,
  };
}
