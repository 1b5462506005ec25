import { useState } from 'react';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { RulerControl } from '@/services/controls/rulerStops';

export type SheetName = 'settings' | 'tools' | 'format' | 'scriptPicker' | 'prompterOptions';

const PICTURE_SHEETS: SheetName[] = ['settings', 'tools', 'format'];

export interface MonitorSheets {
  activeSheet: SheetName | null;
  /** True while the open sheet changes the picture or its overlays. Losing the link closes such a sheet. */
  isAdjustingPicture: boolean;
  /** The control whose ruler the settings drawer shows. */
  selectedControl: RulerControl;
  openSheet(name: SheetName): void;
  openRuler(control: RulerControl): void;
  closeSheet(): void;
}

export function useMonitorSheets(): MonitorSheets {
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const [selectedControl, setSelectedControl] = useState<RulerControl>('evBias');
  const isConnected = useIsConnected();

  const isAdjustingPicture = activeSheet !== null && PICTURE_SHEETS.includes(activeSheet);
  if (isAdjustingPicture && !isConnected) setActiveSheet(null);

  return {
    activeSheet,
    isAdjustingPicture,
    selectedControl,
    openSheet: setActiveSheet,
    openRuler(control) {
      setSelectedControl(control);
      setActiveSheet('settings');
    },
    closeSheet: () => setActiveSheet(null),
  };
}
