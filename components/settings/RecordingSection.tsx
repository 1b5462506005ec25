import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerRow } from '@/components/settings/PickerRow';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import type { PickerOption } from '@/components/ui/PickerSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { isResolutionLocked } from '@/services/billing/proFeatures';
import { IDLE_TIMEOUTS_MIN } from '@/services/preferences/preferenceSchemas';
import { FRAME_RATES, RESOLUTIONS, type Resolution } from '@/services/protocol/cameraSettings';
import { spacing } from '@/styles/designTokens';

export function RecordingSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { preferences } = useRuntime();
  const isPro = useIsPro();
  const appPrefs = usePrefsStore((prefs) => prefs.app);

  /** A locked resolution can still be chosen, because the monitor may own Pro. */
  function createResolutionOption(resolution: Resolution): PickerOption<Resolution> {
    const option = { value: resolution, label: resolution };
    if (!isResolutionLocked(resolution, isPro)) return option;
    return { ...option, hasProBadge: true, description: t('settings.resolutionNeedsPro') };
  }

  return (
    <View style={styles.section}>
      <ListSection title={t('settings.recording')}>
        <PickerRow
          icon="high-quality"
          title={t('settings.resolution')}
          options={RESOLUTIONS.map(createResolutionOption)}
          value={appPrefs.defaultResolution}
          onChange={(defaultResolution) => void preferences.updateSection('app', { defaultResolution })}
        />
        <PickerRow
          icon="speed"
          title={t('settings.frameRate')}
          options={FRAME_RATES.map((fps) => ({ value: fps, label: t('format.fps', { fps }) }))}
          value={appPrefs.defaultFps}
          onChange={(defaultFps) => void preferences.updateSection('app', { defaultFps })}
        />
        <PickerRow
          icon="bedtime"
          title={t('settings.idleTimeout')}
          options={IDLE_TIMEOUTS_MIN.map((minutes) => ({ value: minutes, label: formatDuration(minutes * 60) }))}
          value={appPrefs.idleTimeoutMin}
          onChange={(idleTimeoutMin) => void preferences.updateSection('app', { idleTimeoutMin })}
        />
      </ListSection>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
        {t('settings.recordingNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
