import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { darkColors, liveColors } from '@/styles/designTokens';

export const STOP_SPACING = 20;
export const RULER_HEIGHT = 52;

const LABEL_WIDTH = 64;
const TICK_BASELINE = 27;

interface RulerScaleProps {
  stopLabels: (string | null)[];
  highlightedIndex: number | null;
}

export function getScaleWidth(stopCount: number): number {
  return LABEL_WIDTH + (stopCount - 1) * STOP_SPACING;
}

function createTickPath(positions: number[], tickHeight: number): string {
  return positions
    .map((position) => `M${LABEL_WIDTH / 2 + position * STOP_SPACING} ${TICK_BASELINE} v${-tickHeight}`)
    .join(' ');
}

/** The ticks and labels. They increase to the right in every language. */
export function RulerScale({ stopLabels, highlightedIndex }: RulerScaleProps): ReactElement {
  const indexes = stopLabels.map((_, index) => index);
  const majorIndexes = indexes.filter((index) => stopLabels[index] !== null);
  const halfStopPositions = indexes.slice(1).map((index) => index - 0.5);
  const size = { width: getScaleWidth(stopLabels.length), height: RULER_HEIGHT };

  return (
    <DirectionView direction="ltr" style={size}>
      <Svg {...size} strokeLinecap="round">
        <Path d={createTickPath(halfStopPositions, 7)} stroke={darkColors.outlineVariant} strokeWidth={1.5} />
        <Path d={createTickPath(indexes, 12)} stroke={darkColors.outline} strokeWidth={1.5} />
        <Path d={createTickPath(majorIndexes, 19)} stroke={darkColors.onSurface} strokeWidth={2} />
      </Svg>
      {majorIndexes.map((index) => (
        <AppText
          key={index}
          variant="label"
          color={index === highlightedIndex ? 'caution' : 'onSurfaceVariant'}
          isCentered
          isTabular
          style={[styles.label, { start: index * STOP_SPACING }]}
        >
          {stopLabels[index]}
        </AppText>
      ))}
    </DirectionView>
  );
}

/** Fades both ends of the scale into the sheet. */
export function RulerEdgeFade({ width }: { width: number }): ReactElement {
  return (
    <Svg width={width} height={RULER_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="rulerEdgeFade" x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={liveColors.sheet} stopOpacity={1} />
          <Stop offset={0.18} stopColor={liveColors.sheet} stopOpacity={0} />
          <Stop offset={0.82} stopColor={liveColors.sheet} stopOpacity={0} />
          <Stop offset={1} stopColor={liveColors.sheet} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={RULER_HEIGHT} fill="url(#rulerEdgeFade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
