import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatDecimal } from '@/hooks/monitor/useFormatDecimal';
import { useFormatters } from '@/hooks/useFormatters';
import { formatControlValue } from '@/services/controls/controlReadings';
import type { Look, LookSettings } from '@/services/looks/Look';
import { listDifferingSettings, type LookSettingName } from '@/services/looks/lookDifferences';
import { DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';

const NAME_KEYS = {
  resolution: 'monitor.format.resolution',
  fps: 'monitor.format.frameRate',
  zoom: 'monitor.controls.zoom',
  evBias: 'monitor.controls.evBias',
  iso: 'monitor.controls.iso',
  shutterNs: 'monitor.controls.shutter',
  wbKelvin: 'monitor.controls.whiteBalance',
  focus: 'monitor.controls.focus',
  isStabilized: 'monitor.controls.stabilization',
} as const satisfies Record<LookSettingName, ParseKeys>;

interface LookText {
  /** The format, and each value that is not its default. */
  summarizeSettings(settings: LookSettings): string;
  /** Null when `settings` are those of `look`. */
  describeDifferences(look: Look, settings: LookSettings): string | null;
}

export function useLookText(): LookText {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const formatDecimal = useFormatDecimal();

  function formatValue(name: LookSettingName, settings: LookSettings): string {
    if (name === 'resolution') return settings.resolution;
    if (name === 'fps') return t('format.fps', { fps: settings.fps });
    if (name === 'isStabilized') return t(settings.isStabilized ? 'looks.on' : 'common.off');
    if (name === 'zoom') return `${formatNumber(settings.zoom, { maximumFractionDigits: 2 })}×`;
    const value = settings[name];
    if (value === null) return t('monitor.controls.auto');
    return formatControlValue(name, value, formatDecimal);
  }

  function summarizeSettings(settings: LookSettings): string {
    const { resolution, fps } = settings;
    const manualValues = listDifferingSettings({ ...DEFAULT_CAMERA_SETTINGS, resolution, fps }, settings).map((name) =>
      t('looks.setting', { setting: t(NAME_KEYS[name]), saved: formatValue(name, settings) }),
    );
    return joinDetails([resolution, formatValue('fps', settings), ...manualValues]);
  }

  function describeDifferences(look: Look, settings: LookSettings): string | null {
    const differences = listDifferingSettings(look.settings, settings).map((name) =>
      t('looks.difference', {
        setting: t(NAME_KEYS[name]),
        current: formatValue(name, settings),
        saved: formatValue(name, look.settings),
      }),
    );
    return differences.length === 0 ? null : joinDetails([t('looks.differs', { name: look.name }), ...differences]);
  }

  return { summarizeSettings, describeDifferences };
}
