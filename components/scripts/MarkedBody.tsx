import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { clipRanges } from '@/services/scriptText/TextRange';
import { findTextSpans, type TextSpan } from '@/services/scriptText/textSpans';
import type { WordLimit } from '@/services/scriptText/wordCount';
import { liveColors, type Colors } from '@/styles/designTokens';
import { getFontStyle } from '@/styles/getFontStyle';

/** Splitting at it puts the lines that may hold a mark at the odd indices. */
const MARKED_LINE_PATTERN = /^(.*[#[*].*)/m;

function getSpanStyle({ kind, isEmphasized, isDelimiter }: TextSpan, text: string, colors: Colors): TextStyle | null {
  if (kind === 'heading') return { ...getFontStyle(text, 'bold'), color: colors.primary };
  if (kind === 'cue') return { color: colors.cue, backgroundColor: colors.cueSurface };
  if (isDelimiter) return { color: colors.onSurfaceMuted };
  return isEmphasized ? getFontStyle(text, 'bold') : null;
}

/** Draws the first `length` code units of `text`. Marks end with their line, so a keystroke renders one line again. */
const MarkedText = memo(function MarkedText({ text, length }: { text: string; length: number }): ReactNode {
  const colors = useColors();
  return clipRanges(findTextSpans(text), { start: 0, end: length }).map((span) => {
    const spanText = text.slice(span.start, span.end);
    const style = getSpanStyle(span, spanText, colors);
    if (style === null) return spanText;
    return (
      <Text key={span.start} style={style}>
        {spanText}
      </Text>
    );
  });
});

function renderLines(body: string): ReactNode[] {
  // An index as the key would change for every line below a new one.
  const occurrenceCounts = new Map<string, number>();
  return body.split(MARKED_LINE_PATTERN).map((text, index) => {
    if (index % 2 === 0) return text;
    const occurrenceCount = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrenceCount);
    return <MarkedText key={`${occurrenceCount} ${text}`} text={text} length={text.length} />;
  });
}

interface MarkedBodyProps {
  body: string;
  /** The word to highlight. The text after it is muted. */
  wordLimit: WordLimit | null;
}

export function MarkedBody({ body, wordLimit }: MarkedBodyProps): ReactElement {
  const colors = useColors();
  if (wordLimit === null) return <Text>{renderLines(body)}</Text>;

  const lineEnd = `${body}\n`.indexOf('\n', wordLimit.wordEnd);
  return (
    <Text>
      <MarkedText text={body.slice(0, lineEnd)} length={wordLimit.wordStart} />
      <Text style={styles.lastFreeWord}>{body.slice(wordLimit.wordStart, wordLimit.wordEnd)}</Text>
      <Text style={{ color: colors.onSurfaceMuted }}>{body.slice(wordLimit.wordEnd)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  lastFreeWord: { color: liveColors.onAmber, backgroundColor: liveColors.amber },
});
