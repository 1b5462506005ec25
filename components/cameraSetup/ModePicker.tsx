import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '@/components/ui/OptionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import type { CaptureMode } from '@/services/protocol/sessionTypes';
import { spacing } from '@/styles/designTokens';

const MODES = [
  {
    mode: 'camera',
    icon: 'photo-camera',
    titleKey: 'cameraSetup.mode.camera',
    descriptionKey: 'cameraSetup.mode.cameraDescription',
  },
  {
    mode: 'mirror',
    icon: 'mobile-screen-share',
    titleKey: 'cameraSetup.mode.mirror',
    descriptionKey: 'cameraSetup.mode.mirrorDescription',
  },
] as const;

export function ModePicker(): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const selectedMode = useCameraStore((camera) => camera.mode);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();

  function selectMode(mode: CaptureMode): void {
    if (mode !== selectedMode) void cameraController.selectMode(mode);
  }

  // On a short screen or with large text, the cards would push the QR code out of view.
  if (isShortScreen || isLargeText) {
    const options = MODES.map(({ mode, titleKey }) => ({ value: mode, label: t(titleKey) }));
    return (
      <SegmentedControl
        label={t('cameraSetup.mode.label')}
        options={options}
        value={selectedMode}
        onChange={selectMode}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('cameraSetup.mode.label')} style={styles.cards}>
      {MODES.map(({ mode, icon, titleKey, descriptionKey }) => (
        <OptionCard
          key={mode}
          icon={icon}
          title={t(titleKey)}
          description={t(descriptionKey)}
          isSelected={mode === selectedMode}
          onPress={() => selectMode(mode)}
          style={styles.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
});
