import { useState } from 'react';

import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import type { RulerControl } from '@/services/controls/rulerStops';

export type SheetName = 'settings' | 'tools' | 'format' | 'scriptPicker' | 'prompterOptions';

const SHEETS_NEEDING_LINK: SheetName[] = ['settings', 'tools', 'format'];

export interface MonitorSheets {
  activeSheet: SheetName | null;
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

  if (!isConnected && activeSheet !== null && SHEETS_NEEDING_LINK.includes(activeSheet)) setActiveSheet(null);

  return {
    activeSheet,
    selectedControl,
    openSheet: setActiveSheet,
    openRuler(control) {
      setSelectedControl(control);
      setActiveSheet('settings');
    },
    closeSheet: () => setActiveSheet(null),
  };
}
