import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import type { CameraStatus } from '@/services/protocol/sessionTypes';
import { darkColors, liveColors, spacing } from '@/styles/designTokens';

const BATTERY_ICONS: IconName[] = [
  'battery-0-bar',
  'battery-1-bar',
  'battery-2-bar',
  'battery-3-bar',
  'battery-4-bar',
  'battery-5-bar',
  'battery-6-bar',
  'battery-full',
];

function getBatteryIcon({ batteryPercent, isCharging }: CameraStatus): IconName {
  if (isCharging) return 'battery-charging-full';
  if (batteryPercent === null) return 'battery-unknown';
  return BATTERY_ICONS[Math.round((batteryPercent / 100) * (BATTERY_ICONS.length - 1))];
}

/** The camera phone's battery and temperature. */
export function CameraStatusChip({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent, joinDetails } = useFormatters();
  const { getThermalLabel } = useSessionMessages();
  const status = useCameraStore((camera) => camera.cameraStatus);
  const warnings = useCameraWarnings();
  if (status === null) return null;

  const isHot = warnings.includes('hot') || warnings.includes('tooHot');
  const percent = status.batteryPercent === null ? undefined : formatPercent(status.batteryPercent);
  const thermalLabel = getThermalLabel(status.thermalLevel);
  const details = [
    ...(percent === undefined ? [] : [t('monitor.camera.battery', { percent })]),
    ...(status.isCharging ? [t('monitor.camera.charging')] : []),
    t('monitor.camera.temperature', { level: thermalLabel }),
  ];

  return (
    <Chip
      icon={getBatteryIcon(status)}
      iconColor={warnings.includes('batteryLow') ? liveColors.amber : undefined}
      label={percent}
      accessibilityLabel={joinDetails(details)}
      style={styles.chip}
    >
      <Icon
        name={isHot ? 'local-fire-department' : 'device-thermostat'}
        size={16}
        color={isHot ? liveColors.amber : darkColors.success}
      />
      {!isCompact && (
        <AppText variant="label" color={isHot ? 'caution' : 'onSurface'} numberOfLines={1} style={styles.thermalLabel}>
          {status.thermalLevel === 0 ? t('monitor.camera.temperatureOk') : thermalLabel}
        </AppText>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, gap: 2, marginEnd: spacing.sm, paddingStart: 6, paddingEnd: spacing.sm },
  thermalLabel: { flexShrink: 100 },
});
