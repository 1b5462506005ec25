import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { darkColors, radius } from '@/styles/designTokens';

export const ZOOM_THUMB_SIZE = 36;

const LABEL_WIDTH = 28;
/** The thumb covers part of a label that is closer to its center. */
export const LABEL_HIDING_DISTANCE = ZOOM_THUMB_SIZE / 2 + 5;

export interface ZoomStop {
  /** From 0 to 1. */
  position: number;
  label: string;
}

interface ZoomTrackProps {
  stops: ZoomStop[];
  width: number;
  /** The stop under the thumb. */
  hiddenStop: ZoomStop | null;
}

/** The center of the thumb or of a label in a slider of `width`. */
export function getZoomOffset(position: number, width: number): number {
  return ZOOM_THUMB_SIZE / 2 + position * (width - ZOOM_THUMB_SIZE);
}

/** From the center of a label to the line beside it. */
function getLineGap({ label }: ZoomStop): number {
  return label.length === 1 ? 10 : 16;
}

/** The labels of the stops, and the line that runs between them to the end of the scale. */
export const ZoomTrack = memo(function ZoomTrack({ stops, width, hiddenStop }: ZoomTrackProps): ReactElement[] {
  return stops.map((stop, index) => {
    const offset = getZoomOffset(stop.position, width);
    const nextStop = stops.at(index + 1);
    const lineEnd = nextStop ? getZoomOffset(nextStop.position, width) - getLineGap(nextStop) : getZoomOffset(1, width);
    const lineStart = offset + getLineGap(stop);
    return (
      <View key={stop.label} style={styles.layer}>
        <View style={[styles.line, { start: lineStart, width: Math.max(0, lineEnd - lineStart) }]} />
        {stop !== hiddenStop && (
          <AppText
            variant="label"
            isCentered
            allowFontScaling={false}
            style={[styles.label, { start: offset - LABEL_WIDTH / 2 }]}
          >
            {stop.label}
          </AppText>
        )}
      </View>
    );
  });
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'center' },
  line: { position: 'absolute', height: 2, borderRadius: radius.full, backgroundColor: darkColors.outline },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
