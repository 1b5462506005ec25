import type { PressableProps } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { motion } from '@/styles/designTokens';

const HOLD_DURATION_MS = 1000;

interface HoldGesture {
  /** Runs from 0 to 1 during the hold. */
  progress: SharedValue<number>;
  pressableProps: Omit<PressableProps, 'style' | 'children'>;
}

/** A one-second hold. A screen reader or switch control completes it with its ordinary activation instead. */
export function useHoldGesture(onHoldComplete: () => void): HoldGesture {
  const progress = useSharedValue(0);

  return {
    progress,
    pressableProps: {
      delayLongPress: HOLD_DURATION_MS,
      onLongPress: () => onHoldComplete(),
      // Under reduced motion the progress would jump to 1 and report a hold that is not complete.
      onPressIn: () =>
        progress.set(
          withTiming(1, { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
        ),
      onPressOut: () => progress.set(withTiming(0, { duration: motion.pressMs })),
      // TalkBack sends the `activate` action, and VoiceOver an accessibility tap.
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => onHoldComplete(),
      onAccessibilityTap: () => onHoldComplete(),
    },
  };
}
