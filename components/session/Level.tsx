import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import { darkColors, liveColors, motion, radius, spacing } from '@/styles/designTokens';

/** Keeps a line visible over a white wall. */
const LINE_OUTLINE = '0 0 0 1px rgba(0, 0, 0, 0.6)';

/** The true horizon between two fixed marks, below where a face is. It shows only while the camera is tilted. */
export function Level({ isFlipped = false }: { isFlipped?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const levelDegrees = useCameraStore((camera) => camera.levelDegrees);
  // The scene turns against the camera.
  const horizonDegrees = (levelDegrees ?? 0) * (isFlipped ? 1 : -1);
  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${horizonDegrees}deg`, { duration: motion.pressMs }) }],
  }));
  if (levelDegrees === null) return null;

  const isStraight = levelDegrees === 0;
  const degrees = Math.abs(levelDegrees);
  return (
    <View style={styles.layer}>
      <View
        accessible
        role="img"
        aria-label={isStraight ? t('session.level.straight') : t('session.level.tilted', { degrees })}
        style={styles.level}
      >
        <View style={[styles.line, styles.mark, isStraight && styles.straight]} />
        <Animated.View style={[styles.line, styles.horizon, isStraight && styles.straight, horizonStyle]} />
        <View style={[styles.line, styles.mark, isStraight && styles.straight]} />
        <View style={styles.badge}>
          {isStraight ? (
            <Icon name="check" size={20} color={darkColors.success} />
          ) : (
            <AppText variant="labelLarge" color="caution" isTabular>
              {`${formatNumber(degrees)}°`}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: '62%', start: 0, end: 0, alignItems: 'center', pointerEvents: 'none' },
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: '72%',
    maxWidth: 360,
    height: 28,
  },
  line: { height: 3, borderRadius: radius.full, boxShadow: LINE_OUTLINE },
  mark: { flex: 1, backgroundColor: liveColors.onBackground },
  horizon: { flex: 8, backgroundColor: liveColors.amber },
  straight: { backgroundColor: darkColors.success },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    minWidth: 40,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: liveColors.control,
  },
});
