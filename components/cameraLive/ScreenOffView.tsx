import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { SystemBars } from '@/components/ui/SystemBars';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { useHoldGesture } from '@/hooks/useHoldGesture';
import { useRuntime } from '@/hooks/useRuntime';
import { useNoticesStore } from '@/hooks/useStores';
import { liveColors, radius, spacing } from '@/styles/designTokens';

const HINT_TIMEOUT_MS = 2500;

/** Black, except for a brief hint after each touch and the alert for a recording that stopped by itself. */
export function ScreenOffView(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { cameraController, platform } = useRuntime();
  const { describeNotice } = useSessionMessages();
  const notice = useNoticesStore(({ notices }) => notices.find(({ kind }) => kind === 'recordingEnded'));
  const message = notice && describeNotice(notice);
  const [isHintShown, setIsHintShown] = useState(true);
  const { isHeld, progressStyle, pressableProps } = useHoldGesture(() => cameraController.setScreenOff(false));
  if (isHeld && !isHintShown) setIsHintShown(true);
  useBackHandler(() => setIsHintShown(true));

  useEffect(() => {
    if (isHeld || !isHintShown) return;
    return platform.clock.startTimeout(HINT_TIMEOUT_MS, () => setIsHintShown(false));
  }, [platform.clock, isHeld, isHintShown]);

  return (
    <Pressable role="button" aria-label={t('cameraLive.holdToWake')} {...pressableProps} style={styles.screen}>
      <SystemBars isHidden />
      {message?.tone === 'caution' && <Banner {...message} style={styles.alert} />}
      {isHintShown && (
        <View style={styles.hint}>
          <Icon name="touch-app" size={32} color={colors.onSurfaceVariant} />
          <AppText variant="subtitle" color="onSurfaceVariant" isCentered>
            {t('cameraLive.holdToWake')}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
            <Animated.View style={[styles.progress, { backgroundColor: colors.primary }, progressStyle]} />
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
    backgroundColor: liveColors.background,
  },
  alert: { width: '100%', maxWidth: 420 },
  hint: { alignItems: 'center', gap: spacing.md },
  track: { width: 120, height: 4, borderRadius: radius.full, overflow: 'hidden' },
  progress: { height: '100%' },
});
