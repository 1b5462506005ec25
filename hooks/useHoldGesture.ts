import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps, ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { useRuntime } from '@/hooks/useRuntime';
import { motion } from '@/styles/designTokens';

const HOLD_DURATION_MS = 1000;
/** Under reduced motion the progress would jump to its end and report a hold that is not complete. */
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldGesture {
  isHeld: boolean;
  /** A width that grows from 0 to 100% during the hold. */
  progressStyle: AnimatedStyle<ViewStyle>;
  pressableProps: Omit<PressableProps, 'style' | 'children'>;
}

/** A one-second hold. A screen reader or switch control completes it with its ordinary activation instead. */
export function useHoldGesture(onHoldComplete: () => void): HoldGesture {
  const { clock } = useRuntime().platform;
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle<ViewStyle>(() => ({ width: `${progress.get() * 100}%` }));
  const completeHold = useEffectEvent(onHoldComplete);

  // `onLongPress` would not do: it is cancelled without an event once the finger has drifted 10 dp.
  useEffect(() => {
    progress.set(isHeld ? withTiming(1, HOLD_TIMING) : withTiming(0, { duration: motion.pressMs }));
    if (isHeld) return clock.startTimeout(HOLD_DURATION_MS, () => completeHold());
  }, [clock, isHeld, progress]);

  return {
    isHeld,
    progressStyle,
    pressableProps: {
      onPressIn: () => setIsHeld(true),
      onPressOut: () => setIsHeld(false),
      // TalkBack sends the `activate` action, and VoiceOver an accessibility tap.
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: () => onHoldComplete(),
      onAccessibilityTap: () => onHoldComplete(),
    },
  };
}
