import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAntiFlickerOptions } from '@/hooks/useAntiFlickerOptions';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import type { MainsHz } from '@/services/protocol/cameraSettings';
import { spacing } from '@/styles/designTokens';

const AUTOMATIC = 'auto';

export function AntiFlickerPicker(): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const mainsHz = useCameraStore((camera) => camera.settings.mainsHz);
  const options = useAntiFlickerOptions(useCameraStore((camera) => camera.capabilities?.regionMainsHz ?? null));

  return (
    <View style={styles.picker}>
      <AppText aria-hidden variant="caption" color="onSurfaceVariant">
        {t('settings.antiFlicker')}
      </AppText>
      <SegmentedControl<MainsHz | typeof AUTOMATIC>
        label={t('settings.antiFlicker')}
        options={options.map(({ value, label }) => ({ value: value ?? AUTOMATIC, label }))}
        value={mainsHz ?? AUTOMATIC}
        onChange={(value) => monitorController.changeSettings({ mainsHz: value === AUTOMATIC ? null : value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
});
