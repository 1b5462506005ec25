import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { darkColors, DISABLED_OPACITY, liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** The take number and the Retake button. It renders nothing between recordings. */
export function RetakeButton(): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const recordingPhase = useCameraStore((camera) => camera.recordingPhase);
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  if (recordingPhase !== 'recording' && recordingPhase !== 'saving') return null;

  const isDisabled = !isConnected || recordingPhase === 'saving';
  return (
    <View style={styles.pill}>
      <AppText variant="labelLarge" color="onSurfaceVariant" isTabular numberOfLines={1} style={styles.takeNumber}>
        {t('session.take', { takeNumber })}
      </AppText>
      <View style={styles.divider} />
      <PressableSurface
        aria-label={t('monitor.retake')}
        disabled={isDisabled}
        onPress={() => monitorController.retakeRecording()}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Icon name="replay" size={20} />
        <AppText variant="labelLarge" numberOfLines={1} style={styles.label}>
          {t('monitor.retake')}
        </AppText>
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.full,
    backgroundColor: liveColors.scrim,
  },
  takeNumber: { flexShrink: 0, paddingStart: spacing.lg, paddingEnd: spacing.md },
  divider: { width: 1, height: 20, backgroundColor: darkColors.outline },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
