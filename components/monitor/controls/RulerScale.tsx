import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { darkColors, liveColors } from '@/styles/designTokens';

export const STOP_SPACING = 20;
export const RULER_HEIGHT = 52;
export const MARK_RADIUS = 4;

const LABEL_WIDTH = 64;
const TICK_BASELINE = 27;
/** A label is invisible once its center is this close to an end of the ruler, so that none is cut in half. */
const LABEL_FADE_MARGIN = 14;

interface RulerScaleProps {
  stopLabels: (string | null)[];
  markedIndexes: number[];
  highlightedIndex: number | null;
  /** The fractional stop index under the needle. */
  position: SharedValue<number>;
  visibleWidth: number;
}

export function getScaleWidth(stopCount: number): number {
  return LABEL_WIDTH + (stopCount - 1) * STOP_SPACING;
}

function createTickPath(positions: number[], tickHeight: number): string {
  return positions
    .map((position) => `M${LABEL_WIDTH / 2 + position * STOP_SPACING} ${TICK_BASELINE} v${-tickHeight}`)
    .join(' ');
}

function StopLabel({
  index,
  stopLabels,
  markedIndexes,
  highlightedIndex,
  position,
  visibleWidth,
}: RulerScaleProps & { index: number }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => {
    const distanceToEnd = visibleWidth / 2 - Math.abs(index - position.get()) * STOP_SPACING;
    return { opacity: clamp(distanceToEnd / LABEL_FADE_MARGIN - 1, 0, 1) };
  });
  const restingColor = markedIndexes.includes(index) ? 'success' : 'onSurfaceVariant';

  return (
    <Animated.View style={[styles.label, { start: index * STOP_SPACING }, fadeStyle]}>
      <AppText variant="label" color={index === highlightedIndex ? 'caution' : restingColor} isCentered isTabular>
        {stopLabels[index]}
      </AppText>
    </Animated.View>
  );
}

/** The ticks and labels. They increase to the right in every language. */
export function RulerScale(props: RulerScaleProps): ReactElement {
  const { stopLabels, markedIndexes } = props;
  const indexes = stopLabels.map((_, index) => index);
  const majorIndexes = indexes.filter((index) => stopLabels[index] !== null);
  const halfStopPositions = indexes.slice(1).map((index) => index - 0.5);
  const size = { width: getScaleWidth(stopLabels.length), height: RULER_HEIGHT };

  return (
    <DirectionView direction="ltr" style={size}>
      <Svg {...size} strokeLinecap="round">
        <Path d={createTickPath(halfStopPositions, 7)} stroke={liveColors.track} strokeWidth={1.5} />
        <Path d={createTickPath(indexes, 12)} stroke={darkColors.onSurfaceVariant} strokeWidth={1.5} />
        <Path d={createTickPath(majorIndexes, 19)} stroke={liveColors.onBackground} strokeWidth={2} />
        {markedIndexes.map((index) => (
          <Circle
            key={index}
            cx={LABEL_WIDTH / 2 + index * STOP_SPACING}
            cy={TICK_BASELINE - 19}
            r={MARK_RADIUS}
            fill={darkColors.success}
          />
        ))}
      </Svg>
      {majorIndexes.map((index) => (
        <StopLabel key={index} {...props} index={index} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
