import { useState } from 'react';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useIsPro } from '@/hooks/useIsPro';
import { useNoticesStore, useReplayStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { RulerControl } from '@/services/controls/rulerStops';
import { isReplaying } from '@/services/replay/replayStore';

export type SheetName =
  'settings' | 'tools' | 'format' | 'takes' | 'messages' | 'scriptPicker' | 'sections' | 'prompterOptions';

const PICTURE_SHEETS: SheetName[] = ['settings', 'tools', 'format'];
const REPLAY_SHEETS: SheetName[] = ['tools', 'takes', 'messages'];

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
  const hasMessages = useNoticesStore((notices) => notices.messages.length > 0);
  const controls = useSupportedControls();
  const closeSheet = (): void => setSelection({});

  function isSheetAvailable(name: SheetName): boolean {
    if (name === 'messages' && !hasMessages) return false;
    if (isReplay) return REPLAY_SHEETS.includes(name);
    return isConnected || !PICTURE_SHEETS.includes(name);
  }

  function isRulerAvailable(control: RulerControl): boolean {
    return isConnected && !isReplay && !areControlsLocked && controls.includes(control);
  }

  if (activeSheet !== null && !isSheetAvailable(activeSheet)) closeSheet();
  if (rulerControl !== null && !isRulerAvailable(rulerControl)) closeSheet();

  return {
    activeSheet,
    isAdjustingPicture: activeSheet !== null && PICTURE_SHEETS.includes(activeSheet),
    rulerControl,
    hasSheetOrRuler: activeSheet !== null || rulerControl !== null,
    openSheet: (name) => setSelection({ activeSheet: name }),
    openRuler: (control) => setSelection({ rulerControl: control }),
    closeSheet,
  };
}
