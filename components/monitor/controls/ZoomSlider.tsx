import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  getZoomOffset,
  LABEL_HIDING_DISTANCE,
  ZOOM_THUMB_SIZE,
  ZoomTrack,
  type ZoomStop,
} from '@/components/monitor/controls/ZoomTrack';
import { AppText } from '@/components/ui/AppText';
import { createAdjustableProps } from '@/components/ui/createAdjustableProps';
import { ProBadge } from '@/components/ui/ProBadge';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** A drag rests on a stop within this part of the scale. */
const DETENT_SPAN = 0.03;
const ACCESSIBILITY_STEP = 0.05;

interface ZoomSliderProps {
  label: string;
  stops: ZoomStop[];
  /** From 0 to 1. */
  position: number;
  thumbText: string;
  valueText: string;
  /** The value waits for the end of the recording. */
  isPending: boolean;
  hasProBadge: boolean;
  onChange(position: number): void;
}

/** A drag zooms freely and rests at each stop. A tap selects the nearest stop. Lay it out from left to right. */
export function ZoomSlider({
  label,
  stops,
  position,
  thumbText,
  valueText,
  isPending,
  hasProBadge,
  onChange,
}: ZoomSliderProps): ReactElement {
  const { haptics } = useRuntime().platform;
  const [{ width }, handleLayout] = useLayoutSize();
  const travel = Math.max(1, width - ZOOM_THUMB_SIZE);

  function findNearestStop(targetPosition: number, maxDistance: number): ZoomStop | null {
    const getDistance = (stop: ZoomStop): number => Math.abs(stop.position - targetPosition);
    const nearStops = stops.filter((stop) => getDistance(stop) <= maxDistance);
    return nearStops.sort((first, second) => getDistance(first) - getDistance(second)).at(0) ?? null;
  }

  function moveThumb(targetPosition: number, snapDistance: number): void {
    const stop = findNearestStop(targetPosition, snapDistance);
    if (stop?.position === position) return;
    if (stop !== null) haptics.playEffect('step');
    onChange(stop?.position ?? targetPosition);
  }

  const getTouchPosition = (x: number): number => (x - ZOOM_THUMB_SIZE / 2) / travel;
  const dragGesture = Gesture.Pan()
    .withTestId('zoom-drag')
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .onUpdate(({ x }) => moveThumb(getTouchPosition(x), DETENT_SPAN));
  const tapGesture = Gesture.Tap()
    .withTestId('zoom-tap')
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(({ x }) => moveThumb(getTouchPosition(x), Infinity));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        {...createAdjustableProps(label, valueText, (stepCount) =>
          moveThumb(position + stepCount * ACCESSIBILITY_STEP, DETENT_SPAN),
        )}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <ZoomTrack stops={stops} width={width} hiddenStop={findNearestStop(position, LABEL_HIDING_DISTANCE / travel)} />
        <View
          style={[
            styles.thumb,
            isPending && styles.pendingThumb,
            { start: getZoomOffset(position, width) - ZOOM_THUMB_SIZE / 2 },
          ]}
        >
          <AppText variant="label" weight="bold" color={isPending ? 'caution' : 'surface'} allowFontScaling={false}>
            {thumbText}
          </AppText>
          {hasProBadge && <ProBadge style={styles.badge} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
  thumb: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ZOOM_THUMB_SIZE,
    height: ZOOM_THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: liveColors.onBackground,
  },
  badge: { position: 'absolute', top: -6, end: -spacing.lg },
  pendingThumb: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: liveColors.amber,
    backgroundColor: liveColors.control,
  },
});
