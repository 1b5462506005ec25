import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useRuntime } from '@/hooks/useRuntime';
import type { Point } from '@/services/overlays/pictureGeometry';
import { liveColors, motion, spacing } from '@/styles/designTokens';

const SIZE = 72;
const INITIAL_SCALE = 1.35;
const TIMEOUT_MS = 2000;

interface FocusReticleProps {
  /** From the center of the parent. A new object restarts the animation and the timeout. */
  offset: Point;
  onTimeout(): void;
}

export function FocusReticle({ offset, onTimeout }: FocusReticleProps): ReactElement {
  const { clock } = useRuntime().platform;
  const scale = useSharedValue(INITIAL_SCALE);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    scale.set(INITIAL_SCALE);
    scale.set(withTiming(1, { duration: motion.sheetMs }));
    return clock.startTimeout(TIMEOUT_MS, () => handleTimeout());
  }, [clock, scale, offset]);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale: scale.get() }],
  }));

  return <Animated.View testID="focus-reticle" style={[styles.reticle, transformStyle]} />;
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
