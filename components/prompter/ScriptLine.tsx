import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LineLayout, PrompterLine } from '@/services/prompter/lineLayout';
import { liveColors } from '@/styles/designTokens';
import { getFontStyle } from '@/styles/getFontStyle';

/** Android takes a text's direction from its first letter, which in a wrapped line may be that of a foreign name. */
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' } as const;
/** A text view clips at its bounds, so it overlaps its neighbors to leave room for stacked marks. */
const TEXT_HEIGHT_EM = 2.2;
/** In column widths: wide enough that the platform never wraps a line again. */
const TEXT_BOX_WIDTH_RATIO = 4;
const DISTANCES_IN_LINES = [-1, 0, 1, 2];
const OPACITIES = [0.55, 1, 0.85, 0.62];
/** A line fades out between these fractions of its height outside the viewport, so none rests half cut off. */
const EDGE_FADE_FRACTIONS = [0.12, 0.28];

interface ScriptLineProps {
  scriptText: string;
  line: PrompterLine;
  layout: LineLayout;
  scrollTopDp: SharedValue<number>;
  readingLineTopDp: number;
  viewportHeightDp: number;
}

export const ScriptLine = memo(function ScriptLine({
  scriptText,
  line: { start, end, topDp, direction },
  layout: { fontPt, lineHeightDp, columnWidthDp },
  scrollTopDp,
  readingLineTopDp,
  viewportHeightDp,
}: ScriptLineProps): ReactElement {
  const [scale, setScale] = useState(1);
  const text = scriptText.slice(start, end).replace(/\s+/g, ' ');
  const textHeightDp = Math.round(fontPt * TEXT_HEIGHT_EM);

  const scrollStyle = useAnimatedStyle(() => {
    const distanceDp = topDp - scrollTopDp.get();
    const translateY = readingLineTopDp + distanceDp;
    const overflowDp = Math.max(-translateY, translateY + lineHeightDp - viewportHeightDp);
    const edgeOpacity = interpolate(overflowDp / lineHeightDp, EDGE_FADE_FRACTIONS, [1, 0], Extrapolation.CLAMP);
    const emphasis = interpolate(distanceDp / lineHeightDp, DISTANCES_IN_LINES, OPACITIES, Extrapolation.CLAMP);
    return { opacity: edgeOpacity * emphasis, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      style={[
        styles.box,
        { top: (lineHeightDp - textHeightDp) / 2, width: columnWidthDp * TEXT_BOX_WIDTH_RATIO, height: textHeightDp },
        scrollStyle,
      ]}
    >
      <Text
        testID="script-line"
        allowFontScaling={false}
        onLayout={({ nativeEvent }) => setScale(Math.min(1, columnWidthDp / nativeEvent.layout.width))}
        style={[
          styles.text,
          getFontStyle(text, 'semibold'),
          { fontSize: fontPt, lineHeight: textHeightDp, writingDirection: direction, transform: [{ scale }] },
        ]}
      >
        {DIRECTION_MARKS[direction] + text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', alignSelf: 'center', alignItems: 'center', pointerEvents: 'none' },
  text: { color: liveColors.onBackground, textAlign: 'center' },
});
