import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { liveColors, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/styles/designTokens';

/** The timer's seconds, as large as two digits and the Cancel button allow in the parent. */
export function Countdown({ style }: { style?: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { monitorController } = useRuntime();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const endsAtMs = useCameraStore((camera) => camera.countdown?.endsAtMs ?? null);
  // The camera ends the countdown, so 1 stays until its message arrives.
  const secondsText = formatNumber(Math.max(1, useRemainingSec(endsAtMs)));
  const fontSize = Math.max(typography.display.fontSize, Math.round(Math.min(width * 0.7, height * 0.65)));

  useAnnouncement(secondsText);

  return (
    <View style={[styles.overlay, style]} onLayout={handleLayout}>
      <AppText
        testID="countdown"
        weight="bold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {secondsText}
      </AppText>
      <PressableSurface
        aria-label={t('common.cancel')}
        onPress={() => monitorController.cancelCountdown()}
        style={styles.cancelButton}
      >
        <AppText variant="subtitle">{t('common.cancel')}</AppText>
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  cancelButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: liveColors.control,
  },
});
