import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpaceLeftNote } from '@/components/monitor/sheets/SpaceLeftNote';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isResolutionLocked } from '@/services/billing/proFeatures';
import { FRAME_RATES, RESOLUTIONS, type Resolution } from '@/services/protocol/cameraSettings';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { spacing } from '@/styles/designTokens';

const FORMAT_LIMIT_KEYS = { thermal: 'monitor.format.limitedByHeat', lens: 'monitor.format.limitedByLens' } as const;

/** The camera's resolutions, its frame rates at the selected one, and how much video fits. */
export function FormatPicker(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { monitorController } = useRuntime();
  const openPaywall = useOpenPaywall();
  const isPro = useIsPro();
  const formats = useCameraStore((camera) => camera.capabilities?.formats) ?? [];
  const selectedResolution = useCameraStore((camera) => camera.settings.resolution);
  const selectedFps = useCameraStore((camera) => camera.settings.fps);
  const formatLimit = useCameraStore((camera) => camera.settingsStatus.formatLimit);
  const isBusyRecording = useCameraStore(isRecorderBusy);

  const resolutions = RESOLUTIONS.filter((resolution) => formats.some((format) => format.resolution === resolution));
  const frameRates = FRAME_RATES.filter((fps) =>
    formats.some((format) => format.resolution === selectedResolution && format.fps === fps),
  );

  function selectResolution(resolution: Resolution): void {
    if (isResolutionLocked(resolution, isPro)) openPaywall();
    else monitorController.changeSettings({ resolution });
  }

  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('monitor.format.resolution')}
        options={resolutions.map((value) => ({ value, label: value, hasProBadge: isResolutionLocked(value, isPro) }))}
        value={selectedResolution}
        onChange={selectResolution}
        isDisabled={isBusyRecording}
      />
      <SegmentedControl
        label={t('monitor.format.frameRate')}
        options={frameRates.map((fps) => ({
          value: fps,
          label: fps === selectedFps ? t('format.fps', { fps }) : formatNumber(fps),
          accessibilityLabel: t('format.fps', { fps }),
        }))}
        value={selectedFps}
        onChange={(fps) => monitorController.changeSettings({ fps })}
        isDisabled={isBusyRecording}
      />
      {formatLimit !== null && (
        <AppText role="alert" variant="caption" color="caution" isCentered>
          {t(FORMAT_LIMIT_KEYS[formatLimit])}
        </AppText>
      )}
      <SpaceLeftNote />
      {isBusyRecording && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('session.refused.recording')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
