import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { usePrompterStore } from '@/hooks/useStores';
import { clampToRange } from '@/services/math/clampToRange';
import type { LineLayout, PrompterLine } from '@/services/prompter/lineLayout';
import { findVisibleSpans, getVisibleText, type PrompterScript } from '@/services/prompter/prompterScript';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { TextRange } from '@/services/scriptText/TextRange';
import { darkColors, liveColors } from '@/styles/designTokens';
import { getFontStyle } from '@/styles/getFontStyle';

/** Android takes a text's direction from its first letter, which in a wrapped line may be that of a foreign name. */
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' } as const;
/** A text view clips at its bounds, so it overlaps its neighbors to leave room for stacked marks. */
const TEXT_HEIGHT_EM = 2.2;
/** In column widths: wide enough that the platform never wraps a line again. */
const TEXT_BOX_WIDTH_RATIO = 4;
/** The opacity above the reading line. A heading disappears there, because the section label then shows it. */
const PASSED_OPACITIES = { speech: 0.55, cue: 1, heading: 0 };
/** A line fades out between these fractions of its height outside the viewport, so none rests half cut off. */
const EDGE_FADE_FRACTIONS = [0.12, 0.28];

interface ScriptLineProps {
  script: PrompterScript;
  line: PrompterLine;
  layout: LineLayout;
  scrollTopDp: SharedValue<number>;
  readingLineTopDp: number;
  viewportHeightDp: number;
}

function renderText(script: PrompterScript, line: PrompterLine, spokenEnd: number): ReactNode {
  const text = getVisibleText(script, line);
  const directionMark = DIRECTION_MARKS[line.direction];
  const hasEmphasis = line.kind === 'speech' && findVisibleSpans(script, line).some(({ isEmphasized }) => isEmphasized);
  if (!hasEmphasis && spokenEnd === line.start) return directionMark + text;

  const renderSpans = (range: TextRange, emphasisStyle?: TextStyle): ReactNode =>
    findVisibleSpans(script, range).map((span) => (
      <Text key={span.start} style={span.isEmphasized && [emphasisStyle, getFontStyle(text, 'bold')]}>
        {getVisibleText(script, span)}
      </Text>
    ));
  return (
    <>
      {directionMark}
      {spokenEnd > line.start && (
        <Text testID="spoken-words" style={styles.spoken}>
          {renderSpans({ start: line.start, end: spokenEnd })}
        </Text>
      )}
      {renderSpans({ start: spokenEnd, end: line.end }, styles.emphasis)}
    </>
  );
}

/** The end of the part of `line` that speech recognition has heard. */
function getSpokenEnd({ isOffsetSpoken, characterOffset }: PrompterState, { kind, start, end }: PrompterLine): number {
  return isOffsetSpoken && kind === 'speech' ? clampToRange(characterOffset, { min: start, max: end }) : start;
}

export const ScriptLine = memo(function ScriptLine({
  script,
  line,
  layout,
  scrollTopDp,
  readingLineTopDp,
  viewportHeightDp,
}: ScriptLineProps): ReactElement {
  const [scale, setScale] = useState(1);
  const { kind, topDp, direction } = line;
  const { columnWidthDp } = layout;
  const fontPt = kind === 'speech' ? layout.fontPt : layout.noteFontPt;
  const lineHeightDp = kind === 'speech' ? layout.lineHeightDp : layout.noteLineHeightDp;
  const spokenEnd = usePrompterStore((state) => getSpokenEnd(state, line));
  // Spoken words are already dimmed by their color.
  const passedOpacity = spokenEnd > line.start ? 1 : PASSED_OPACITIES[kind];
  const text = getVisibleText(script, line);
  const textHeightDp = Math.round(fontPt * TEXT_HEIGHT_EM);

  const scrollStyle = useAnimatedStyle(() => {
    const distanceDp = topDp - scrollTopDp.get();
    const translateY = readingLineTopDp + distanceDp;
    const overflowDp = Math.max(-translateY, translateY + lineHeightDp - viewportHeightDp);
    const edgeOpacity = interpolate(overflowDp / lineHeightDp, EDGE_FADE_FRACTIONS, [1, 0], Extrapolation.CLAMP);
    const readingOpacity = interpolate(distanceDp / lineHeightDp, [-1, 0], [passedOpacity, 1], Extrapolation.CLAMP);
    return { opacity: edgeOpacity * readingOpacity, transform: [{ translateY }] };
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
        testID={kind === 'speech' ? 'script-line' : `script-${kind}`}
        allowFontScaling={false}
        onLayout={({ nativeEvent }) => setScale(Math.min(1, columnWidthDp / nativeEvent.layout.width))}
        style={[
          styles.text,
          styles[kind],
          kind !== 'cue' && getFontStyle(text, 'semibold'),
          { fontSize: fontPt, lineHeight: textHeightDp, writingDirection: direction, transform: [{ scale }] },
        ]}
      >
        {renderText(script, line, spokenEnd)}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', alignSelf: 'center', alignItems: 'center', pointerEvents: 'none' },
  text: { textAlign: 'center' },
  speech: { color: liveColors.onBackground },
  heading: { color: darkColors.primary },
  // In the system font, since the app ships no italic Inter.
  cue: { color: darkColors.cue, fontStyle: 'italic', fontWeight: '500' },
  spoken: { color: `rgba(255, 255, 255, ${PASSED_OPACITIES.speech})` },
  emphasis: { color: liveColors.emphasis },
});
