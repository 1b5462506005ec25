import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { StatusCard } from '@/components/ui/StatusCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useAudioStore, useCameraStore } from '@/hooks/useStores';
import { getCameraWarnings } from '@/services/session/cameraWarnings';
import { getStorageRemainingSec } from '@/services/session/recordingRules';
import { spacing } from '@/styles/designTokens';

export function CameraStatusCards(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const { getMicrophoneName, getThermalLabel } = useSessionMessages();
  const isLargeText = useIsLargeText();
  const isLandscape = useIsLandscape();
  const fillsColumn = useIsShortScreen() && isLandscape;
  const status = useCameraStore((camera) => camera.cameraStatus);
  const mode = useCameraStore((camera) => camera.mode);
  const resolution = useCameraStore((camera) => camera.settings.resolution);
  const fps = useCameraStore((camera) => camera.settings.fps);
  const audioInput = useAudioStore((audio) => audio.input);
  const hasAudioWarning = useAudioStore((audio) => audio.warning !== null);
  if (status === null) return null;

  const { batteryPercent, isCharging, storageFreeMb, thermalLevel } = status;
  const warnings = getCameraWarnings(status, mode, { resolution, fps });
  const isSingleColumn = isLargeText || (fillsColumn && mode === 'mirror');
  const cardStyle = isSingleColumn ? styles.fullWidthCard : styles.halfWidthCard;

  return (
    <View style={[styles.grid, fillsColumn && styles.stretched]}>
      <StatusCard
        icon={isCharging ? 'battery-charging-full' : 'battery-std'}
        label={isCharging ? t('cameraLive.charging') : t('cameraLive.battery')}
        value={batteryPercent === null ? null : formatPercent(batteryPercent)}
        hasWarning={warnings.includes('batteryLow')}
        style={cardStyle}
      />
      <StatusCard
        icon="thermostat"
        label={t('cameraLive.temperature')}
        value={getThermalLabel(thermalLevel)}
        valueColor={thermalLevel === 0 ? 'success' : 'onSurface'}
        hasWarning={warnings.includes('hot') || warnings.includes('tooHot')}
        style={cardStyle}
      />
      {mode === 'camera' && (
        <>
          <StatusCard
            icon="sd-card"
            label={t('cameraLive.spaceLeft')}
            value={
              storageFreeMb === null ? null : formatDuration(getStorageRemainingSec(storageFreeMb, { resolution, fps }))
            }
            hasWarning={warnings.includes('storageLow')}
            style={cardStyle}
          />
          <StatusCard
            icon="mic"
            label={t('cameraLive.microphone')}
            value={audioInput === null ? null : getMicrophoneName(audioInput)}
            hasWarning={hasAudioWarning}
            style={cardStyle}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: spacing.sm },
  stretched: { flexGrow: 1 },
  halfWidthCard: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCard: { flexBasis: '100%' },
});
