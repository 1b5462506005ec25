import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useFormatDecimal } from '@/hooks/monitor/useFormatDecimal';
import { useCameraStore } from '@/hooks/useStores';
import { formatControlValue, getControlReading, type ControlReading } from '@/services/controls/controlReadings';
import type { RulerControl } from '@/services/controls/rulerStops';

const NAME_KEYS = {
  evBias: { short: 'monitor.controls.evBias', full: 'monitor.controls.evBiasFull' },
  iso: { short: 'monitor.controls.iso', full: 'monitor.controls.iso' },
  shutterNs: { short: 'monitor.controls.shutter', full: 'monitor.controls.shutter' },
  wbKelvin: { short: 'monitor.controls.whiteBalance', full: 'monitor.controls.whiteBalanceFull' },
  focus: { short: 'monitor.controls.focus', full: 'monitor.controls.focus' },
} as const;

interface ControlDisplay extends ControlReading {
  shortName: string;
  fullName: string;
  valueText: string;
}

export function useControlDisplay(control: RulerControl): ControlDisplay {
  const { t } = useTranslation();
  const formatDecimal = useFormatDecimal();
  const { mode, value } = useCameraStore(
    useShallow(({ settings, sensorValues }) => getControlReading(control, settings, sensorValues)),
  );
  // The lens position changes constantly under autofocus, and tells the user nothing.
  const isValueHidden = value === null || (control === 'focus' && mode !== 'manual');
  const modeText = t(control === 'focus' && mode === 'locked' ? 'monitor.controls.held' : 'monitor.controls.auto');

  return {
    mode,
    value,
    shortName: t(NAME_KEYS[control].short),
    fullName: t(NAME_KEYS[control].full),
    valueText: isValueHidden ? modeText : formatControlValue(control, value, formatDecimal),
  };
}
