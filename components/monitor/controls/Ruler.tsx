import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getScaleWidth, RULER_HEIGHT, RulerScale, STOP_SPACING } from '@/components/monitor/controls/RulerScale';
import { createAdjustableProps } from '@/components/ui/createAdjustableProps';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { liveColors, motion, radius, spacing } from '@/styles/designTokens';

interface RulerProps {
  label: string;
  /** One entry per stop: its text, or null for a minor stop. */
  stopLabels: (string | null)[];
  /** The stops that get a green dot. */
  markedIndexes: number[];
  selectedIndex: number;
  valueText: string;
  isManual: boolean;
  onSelect(index: number): void;
}

/** A scale that slides under a fixed needle. A drag, a tap on a stop and a screen reader's swipe all adjust it. */
export function Ruler({
  label,
  stopLabels,
  markedIndexes,
  selectedIndex,
  valueText,
  isManual,
  onSelect,
}: RulerProps): ReactElement {
  const { haptics } = useRuntime().platform;
  const [{ width }, handleLayout] = useLayoutSize();
  const [isDragging, setIsDragging] = useState(false);
  /** The fractional stop index under the needle. */
  const position = useSharedValue(selectedIndex);
  const lastIndex = stopLabels.length - 1;

  useEffect(() => {
    if (!isDragging) position.set(withTiming(selectedIndex, { duration: motion.pressMs }));
  }, [isDragging, position, selectedIndex]);

  function selectStop(index: number): void {
    haptics.playEffect('step');
    onSelect(clamp(index, 0, lastIndex));
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-spacing.xs, spacing.xs])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({ changeX }) => {
      const previousIndex = Math.round(position.get());
      position.set(clamp(position.get() - changeX / STOP_SPACING, 0, lastIndex));
      const index = Math.round(position.get());
      if (index !== previousIndex) scheduleOnRN(selectStop, index);
    })
    .onEnd(() => scheduleOnRN(setIsDragging, false));
  const tapGesture = Gesture.Tap()
    .withTestId('ruler-tap')
    .maxDistance(spacing.sm)
    .onStart(({ x }) => scheduleOnRN(selectStop, Math.round(position.get() + (x - width / 2) / STOP_SPACING)));

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (lastIndex / 2 - position.get()) * STOP_SPACING }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        {...createAdjustableProps(label, valueText, (stepCount) => selectStop(selectedIndex + stepCount))}
        onLayout={handleLayout}
        style={styles.ruler}
      >
        <Animated.View style={[styles.scale, { width: getScaleWidth(stopLabels.length) }, scaleStyle]}>
          <RulerScale
            stopLabels={stopLabels}
            markedIndexes={markedIndexes}
            highlightedIndex={isManual ? selectedIndex : null}
            position={position}
            visibleWidth={width}
          />
        </Animated.View>
        <View style={[styles.needle, isManual && styles.manualNeedle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { flex: 1, alignItems: 'center', height: RULER_HEIGHT, overflow: 'hidden' },
  scale: { position: 'absolute' },
  needle: { width: 3, height: 30, borderRadius: radius.full, backgroundColor: liveColors.onBackground },
  manualNeedle: { backgroundColor: liveColors.amber },
});
