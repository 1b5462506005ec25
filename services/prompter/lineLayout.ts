import { FONT_PT_RANGE } from '@/services/preferences/prompterPrefs';
import { SPACE_WIDTH_EM } from '@/services/prompter/characterMetrics';
import type { Segment, TextSegmenter } from '@/services/prompter/TextSegmenter';
import type { TextBlock } from '@/services/prompter/textBlocks';
import { findLastIndexAtMost, findRangeIndex, type TextRange } from '@/services/scriptText/TextRange';
import type { TextDirection } from '@/services/scripts/textDirection';

const LINE_HEIGHT_EM = 1.3;
const STACKED_MARKS_LINE_HEIGHT_EM = 1.55;
/** Arabic, Devanagari, Thai and Vietnamese, whose marks would touch the next line at the normal height. */
const STACKED_MARKS_PATTERN = /[\u0620-\u06D3\u0904-\u0939\u0E01-\u0E2E\u1EA0-\u1EF9]/;
const PARAGRAPH_GAP_EM = 0.4;
/** On longer lines, the camera sees the reader's eyes move. */
export const MAX_LINE_WIDTH_EM = 16;
/** A word wider than the column is drawn smaller, down to this scale. A longer one is split. */
const MIN_WORD_SCALE = 0.5;
/** Of headings and cues. */
const NOTE_FONT_SCALE = 0.55;
const MIN_NOTE_FONT_PT = 16;
const NOTE_LINE_HEIGHT_EM = 1.55;
const OVERSCAN_LINE_COUNT = 3;
/** On each side of the reading line. One cue can fill thousands of lines between two spoken ones. */
const MAX_RENDERED_NOTE_LINE_COUNT = 40;

export interface PrompterLine extends TextRange {
  kind: TextBlock['kind'];
  topDp: number;
  direction: TextDirection;
}

export interface LineLayout {
  /** The lines that come to the reading line, each for the same duration. */
  lines: PrompterLine[];
  /** The lines of headings and cues. They lie between `lines`, and take no time. */
  noteLines: PrompterLine[];
  fontPt: number;
  noteFontPt: number;
  columnWidthDp: number;
  lineHeightDp: number;
  noteLineHeightDp: number;
  /** Where a paragraph after the last line would begin. */
  endTopDp: number;
}

/** Its column width applies until a view reports the real one. */
export const EMPTY_LAYOUT: LineLayout = {
  lines: [],
  noteLines: [],
  fontPt: 0,
  noteFontPt: 0,
  columnWidthDp: 320,
  lineHeightDp: 0,
  noteLineHeightDp: 0,
  endTopDp: 0,
};

function fillLines(segments: Segment[], lineWidthEm: number): Segment[] {
  let line = { ...segments[0] };
  const lines = [line];
  for (const segment of segments.slice(1)) {
    const widthEm = line.widthEm + (line.end < segment.start ? SPACE_WIDTH_EM : 0) + segment.widthEm;
    if (widthEm <= lineWidthEm) {
      line.end = segment.end;
      line.widthEm = widthEm;
    } else {
      line = { ...segment };
      lines.push(line);
    }
  }
  return lines;
}

function breakBlock(segmenter: TextSegmenter, segments: Segment[], fontPt: number, columnWidthDp: number): Segment[] {
  const lineWidthEm = Math.min(MAX_LINE_WIDTH_EM, columnWidthDp / fontPt);
  const minFontPt = Math.min(fontPt, Math.max(FONT_PT_RANGE.min, fontPt * MIN_WORD_SCALE));
  const fittingSegments = segments.flatMap((segment) => {
    if (segment.widthEm <= lineWidthEm) return segment;
    return segmenter
      .splitIntoWords(segment)
      .flatMap((word) => (word.widthEm > columnWidthDp / minFontPt ? segmenter.splitWord(word, lineWidthEm) : word));
  });
  return fillLines(fittingSegments, lineWidthEm);
}

/** Breaks lines from estimated widths. The view scales down a line that turns out wider than the column. */
export function layOutLines(segmenter: TextSegmenter, fontPt: number, columnWidthDp: number): LineLayout {
  const lineHeightEm = STACKED_MARKS_PATTERN.test(segmenter.text) ? STACKED_MARKS_LINE_HEIGHT_EM : LINE_HEIGHT_EM;
  const lineHeightDp = Math.round(fontPt * lineHeightEm);
  const noteFontPt = Math.max(MIN_NOTE_FONT_PT, Math.round(fontPt * NOTE_FONT_SCALE));
  const noteLineHeightDp = Math.round(noteFontPt * NOTE_LINE_HEIGHT_EM);
  const paragraphGapDp = Math.round(fontPt * PARAGRAPH_GAP_EM);
  const spokenLines: PrompterLine[] = [];
  const noteLines: PrompterLine[] = [];
  let topDp = 0;
  let followsSpeech = false;
  for (const { kind, direction, opensParagraph, segments } of segmenter.blocks) {
    if (segments.length === 0) continue;
    // A heading or cue stays close to the text after it, so that it shows above the reading line.
    if (opensParagraph && followsSpeech) topDp += paragraphGapDp;
    const isSpeech = kind === 'speech';
    for (const { start, end } of breakBlock(segmenter, segments, isSpeech ? fontPt : noteFontPt, columnWidthDp)) {
      (isSpeech ? spokenLines : noteLines).push({ start, end, kind, topDp, direction });
      topDp += isSpeech ? lineHeightDp : noteLineHeightDp;
    }
    followsSpeech = isSpeech;
  }
  const sizes = { fontPt, noteFontPt, columnWidthDp, lineHeightDp, noteLineHeightDp, endTopDp: topDp + paragraphGapDp };
  // A script of only headings and cues scrolls through those.
  if (spokenLines.length === 0) return { ...sizes, lines: noteLines, noteLines: [] };
  return { ...sizes, lines: spokenLines, noteLines };
}

// In the functions below, the index `lines.length` stands for the end of the script.

/** An offset between two lines, such as one in a cue, belongs to the line after it. */
export function findLineIndexAtOffset({ lines }: LineLayout, characterOffset: number): number {
  return findRangeIndex(lines, characterOffset);
}

export function findNearestLineIndex({ lines, lineHeightDp, endTopDp }: LineLayout, scrollTopDp: number): number {
  const centerDp = scrollTopDp + lineHeightDp / 2;
  return centerDp >= endTopDp ? lines.length : Math.max(0, findLastIndexAtMost(lines, 'topDp', centerDp));
}

export function getLineOffset({ lines }: LineLayout, lineIndex: number): number {
  return lines[lineIndex]?.start ?? lines.at(-1)?.end ?? 0;
}

export function getLineTopDp({ lines, endTopDp }: LineLayout, lineIndex: number): number {
  return lines[lineIndex]?.topDp ?? endTopDp;
}

/** The lines in a viewport whose reading line shows `lineIndex`, and a few on each side that may scroll in next. */
export function findRenderedLineIndices(
  { lines, lineHeightDp }: LineLayout,
  lineIndex: number,
  readingLineTopDp: number,
  viewportHeightDp: number,
): number[] {
  const topIndex = lineIndex - Math.ceil(readingLineTopDp / lineHeightDp);
  const firstIndex = Math.max(0, topIndex - OVERSCAN_LINE_COUNT);
  const bottomIndex = Math.max(lineIndex, topIndex + Math.ceil(viewportHeightDp / lineHeightDp));
  const lastIndex = Math.min(lines.length, bottomIndex + OVERSCAN_LINE_COUNT);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
}

/** The headings and cues that precede each of `renderedLineIndices`. */
export function findRenderedNoteLines(
  layout: LineLayout,
  lineIndex: number,
  renderedLineIndices: number[],
): PrompterLine[] {
  const countNoteLinesAbove = (index: number): number =>
    index < 0 ? 0 : findLastIndexAtMost(layout.noteLines, 'topDp', getLineTopDp(layout, index)) + 1;
  const firstLineIndex = renderedLineIndices[0];
  const lastLineIndex = renderedLineIndices[renderedLineIndices.length - 1];
  const countAboveReadingLine = countNoteLinesAbove(lineIndex);
  return layout.noteLines.slice(
    Math.max(countNoteLinesAbove(firstLineIndex - 1), countAboveReadingLine - MAX_RENDERED_NOTE_LINE_COUNT),
    Math.min(countNoteLinesAbove(lastLineIndex), countAboveReadingLine + MAX_RENDERED_NOTE_LINE_COUNT),
  );
}
