import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { clampToRange } from '@/services/math/clampToRange';
import type { Size } from '@/services/overlays/pictureGeometry';
import { AREA_SCRIM_OPACITY, liveColors } from '@/styles/designTokens';

const EDGE_OPACITY = 0.76;
const MIN_FADE_HEIGHT = 24;
const MAX_FADE_HEIGHTS = { shortScreen: 52, regularScreen: 72 };
/** A row's text ends this far inside its touch targets, so the fade can begin there. */
const TEXT_MARGIN = 8;
/** An ease-in-out curve. A straight fade shows a line at each of its ends. */
const FADE_CURVE = [1, 0.86, 0.6, 0.34, 0.15, 0.04, 0];

interface EdgeGradientProps {
  edge: 'top' | 'bottom';
  /** Of the line at that edge of the parent. */
  size: Size;
  /** From the line to the face, which the fade should not dim. */
  faceDistance: number;
}

/** Darkens the picture behind a line, and fades out beyond it. */
export function EdgeGradient({ edge, size, faceDistance }: EdgeGradientProps): ReactElement {
  const gradientId = useId();
  const maxFadeHeight = MAX_FADE_HEIGHTS[useIsShortScreen() ? 'shortScreen' : 'regularScreen'];
  const fadeHeight = clampToRange(faceDistance + TEXT_MARGIN, { min: MIN_FADE_HEIGHT, max: maxFadeHeight });
  const textHeight = Math.max(0, size.height - TEXT_MARGIN);
  const height = textHeight + fadeHeight;
  const stops = [
    { distance: 0, opacity: EDGE_OPACITY },
    ...FADE_CURVE.map((fraction, index) => ({
      distance: textHeight + (fadeHeight * index) / (FADE_CURVE.length - 1),
      opacity: AREA_SCRIM_OPACITY * fraction,
    })),
  ];

  return (
    <View style={[styles.gradient, { [edge]: 0 }]}>
      <Svg width={size.width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={edge === 'top' ? 0 : 1} y2={edge === 'top' ? 1 : 0}>
            {stops.map(({ distance, opacity }, index) => (
              <Stop key={index} offset={distance / height} stopColor={liveColors.background} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={size.width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', start: 0, pointerEvents: 'none' },
});
