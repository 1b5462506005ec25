import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { updateChunks } from '@/services/scriptText/textChunks';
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

const MarkedChunk = memo(function MarkedChunk({ text }: { text: string }): ReactNode {
  return text
    .split(MARKED_LINE_PATTERN)
    .map((part, index) => (index % 2 === 0 ? part : <MarkedText key={index} text={part} length={part.length} />));
});

/** A long script has over a thousand lines. In chunks, a keystroke compares only the few around the caret. */
function ChunkedText({ text }: { text: string }): ReactNode {
  const [rendered, setRendered] = useState(() => ({ text, chunks: updateChunks([], text) }));
  if (text !== rendered.text) setRendered({ text, chunks: updateChunks(rendered.chunks, text) });
  return rendered.chunks.map((chunk) => <MarkedChunk key={chunk.id} text={chunk.text} />);
}

interface MarkedBodyProps {
  body: string;
  /** The word to highlight. The text after it is muted. */
  wordLimit: WordLimit | null;
}

/** The children of a `Text`. */
export function MarkedBody({ body, wordLimit }: MarkedBodyProps): ReactElement {
  const colors = useColors();
  if (wordLimit === null) return <ChunkedText text={body} />;

  const lineEnd = `${body}\n`.indexOf('\n', wordLimit.wordEnd);
  return (
    <>
      <MarkedText text={body.slice(0, lineEnd)} length={wordLimit.wordStart} />
      <Text style={styles.lastFreeWord}>{body.slice(wordLimit.wordStart, wordLimit.wordEnd)}</Text>
      <Text style={{ color: colors.onSurfaceMuted }}>{body.slice(wordLimit.wordEnd)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  lastFreeWord: { color: liveColors.onAmber, backgroundColor: liveColors.amber },
});
