import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusItem } from '@/components/monitor/status/StatusItem';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import type { IconName } from '@/components/ui/Icon';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import type { CameraStatus } from '@/services/protocol/sessionTypes';
import { darkColors, spacing } from '@/styles/designTokens';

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
export function CameraHealth(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent, joinDetails } = useFormatters();
  const { getThermalLabel } = useSessionMessages();
  const status = useCameraStore((camera) => camera.cameraStatus);
  const warnings = useCameraWarnings();
  if (status === null) return null;

  const percent = status.batteryPercent === null ? undefined : formatPercent(status.batteryPercent);
  const thermalLabel = getThermalLabel(status.thermalLevel);
  const details = [
    ...(percent === undefined ? [] : [t('monitor.camera.battery', { percent })]),
    ...(status.isCharging ? [t('monitor.camera.charging')] : []),
    t('monitor.camera.temperature', { level: thermalLabel }),
  ];

  return (
    <View accessible aria-label={joinDetails(details)} style={styles.row}>
      <StatusItem
        icon={getBatteryIcon(status)}
        value={percent}
        alert={warnings.includes('batteryLow') ? t('monitor.alerts.batteryLow') : undefined}
      />
      <StatusItem
        icon="device-thermostat"
        iconColor={darkColors.success}
        alert={status.thermalLevel > 0 ? thermalLabel : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
