import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { createAdjustableProps } from '@/components/ui/createAdjustableProps';
import { DirectionView } from '@/components/ui/DirectionView';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { useReplayStore } from '@/hooks/useStores';
import { getReplayedMedia } from '@/services/replay/replayStore';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { Take } from '@/services/takes/Take';
import { darkColors, liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 4;

/** The position in a replay. Amber marks under the track show the take's faults, and the track breaks at a gap. */
export function SeekBar({ take }: { take: Take }): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { formatClock } = useFormatters();
  const [{ width }, handleLayout] = useLayoutSize();
  const positionMs = useReplayStore((replay) => replay.positionMs);
  const media = useReplayStore(getReplayedMedia);
  const duration = useTakeText().getDuration(take);
  if (media === null) return null;

  const { durationMs, gaps } = media;
  const position = positionMs < durationMs ? formatClock(positionMs / 1000) : duration;
  const toPercent = (timeMs: number): DimensionValue => `${(100 * timeMs) / Math.max(1, durationMs)}%`;
  const seekToTouch = ({ x }: { x: number }): void =>
    monitorController.seekReplay(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * durationMs);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);
  const adjustableProps = createAdjustableProps(t('replay.position'), position, (stepCount) =>
    monitorController.stepReplay(stepCount),
  );

  function renderRanges(ranges: TimeRange[], style: ViewStyle): ReactElement[] {
    return ranges.map(({ startMs, endMs }, index) => (
      <View
        key={index}
        style={[styles.range, style, { start: toPercent(startMs), width: toPercent(endMs - startMs) }]}
      />
    ));
  }

  return (
    <DirectionView direction="ltr" style={styles.row}>
      <AppText variant="labelLarge" isTabular>
        {position}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View {...adjustableProps} style={styles.touchTarget} onLayout={handleLayout}>
          <View style={styles.track}>
            <View style={[styles.range, styles.played, { width: toPercent(positionMs) }]} />
            {renderRanges(gaps, styles.gap)}
            {renderRanges(take.faults, styles.fault)}
            <View style={[styles.thumb, { start: toPercent(positionMs) }]} />
          </View>
        </View>
      </GestureDetector>
      <AppText variant="labelLarge" isTabular>
        {duration}
      </AppText>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  touchTarget: { flex: 1, justifyContent: 'center', height: MIN_TOUCH_SIZE, paddingHorizontal: THUMB_SIZE / 2 },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: darkColors.outline,
    pointerEvents: 'none',
  },
  range: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.full },
  played: { backgroundColor: darkColors.primary },
  gap: { borderRadius: 0, backgroundColor: darkColors.surfaceContainerHighest },
  fault: { top: 2 * TRACK_HEIGHT, minWidth: TRACK_HEIGHT, backgroundColor: liveColors.amber },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: liveColors.onBackground,
  },
});
