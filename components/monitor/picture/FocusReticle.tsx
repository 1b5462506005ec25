import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import type { Point } from '@/services/overlays/pictureGeometry';
import { liveColors, motion, spacing } from '@/styles/designTokens';

const SIZE = 72;
const INITIAL_SCALE = 1.35;
const FADE_DELAY_MS = 2000;
const HELD_OPACITY = 0.5;

/** Marks the held focus point, `x` and `y` from the center of the parent. It appears brightly, and then fades by half. */
export function FocusReticle({ x, y }: Point): ReactElement {
  const scale = useSharedValue(INITIAL_SCALE);
  const opacity = useSharedValue(1);

  useEffect(() => {
    scale.set(withTiming(1, { duration: motion.sheetMs }));
    opacity.set(withDelay(FADE_DELAY_MS, withTiming(HELD_OPACITY, { duration: motion.sheetMs })));
  }, [scale, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
  }));

  return <Animated.View testID="focus-reticle" style={[styles.reticle, animatedStyle]} />;
}

const styles = StyleSheet.create({
  reticle: {
    width: SIZE,
    height: SIZE,
    borderWidth: 2,
    borderRadius: spacing.sm,
    borderColor: liveColors.amber,
    pointerEvents: 'none',
  },
});
