import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/styles/designTokens';

const PULSE_DURATION_MS = 900;

/** A status line with a pulsing dot, for a wait that needs nothing from the user. */
export function WaitingPill({ label }: { label: string }): ReactElement {
  const colors = useColors();
  const dotOpacity = useSharedValue(1);
  const dotStyle = useAnimatedStyle(() => ({ opacity: dotOpacity.get() }));
  useAnnouncement(label);

  useEffect(() => {
    dotOpacity.set(withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true));
  }, [dotOpacity]);

  return (
    <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
      <Animated.View style={[styles.dot, { backgroundColor: colors.primary }, dotStyle]} />
      <AppText variant="labelLarge" color="onPrimaryContainer" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
