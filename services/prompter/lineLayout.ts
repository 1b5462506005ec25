import { FONT_PT_RANGE } from '@/services/preferences/prompterPrefs';
import { SPACE_WIDTH_EM } from '@/services/prompter/characterMetrics';
import type { Segment, TextSegmenter } from '@/services/prompter/TextSegmenter';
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
const OVERSCAN_LINE_COUNT = 3;

export interface PrompterLine {
  start: number;
  end: number;
  topDp: number;
  direction: TextDirection;
}

export interface LineLayout {
  lines: PrompterLine[];
  fontPt: number;
  columnWidthDp: number;
  lineHeightDp: number;
  /** Where a paragraph after the last line would begin. */
  endTopDp: number;
}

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

/** Breaks lines from estimated widths. The view scales down a line that turns out wider than the column. */
export function layOutLines(segmenter: TextSegmenter, fontPt: number, columnWidthDp: number): LineLayout {
  const lineWidthEm = Math.min(MAX_LINE_WIDTH_EM, columnWidthDp / fontPt);
  const maxWordWidthEm = columnWidthDp / Math.max(FONT_PT_RANGE.min, fontPt * MIN_WORD_SCALE);
  const lineHeightEm = STACKED_MARKS_PATTERN.test(segmenter.text) ? STACKED_MARKS_LINE_HEIGHT_EM : LINE_HEIGHT_EM;
  const lineHeightDp = Math.round(fontPt * lineHeightEm);
  const lines: PrompterLine[] = [];
  let topDp = 0;
  for (const { direction, segments } of segmenter.paragraphs) {
    const fittingSegments = segments.flatMap((segment) =>
      segment.widthEm > maxWordWidthEm ? segmenter.splitSegment(segment, lineWidthEm) : segment,
    );
    for (const { start, end } of fillLines(fittingSegments, lineWidthEm)) {
      lines.push({ start, end, topDp, direction });
      topDp += lineHeightDp;
    }
    topDp += Math.round(fontPt * PARAGRAPH_GAP_EM);
  }
  return { lines, fontPt, columnWidthDp, lineHeightDp, endTopDp: topDp };
}

/** Binary search for the last line whose `key` is at most `value`; 0 when there is none. */
function findLastLineIndex(lines: PrompterLine[], key: 'start' | 'topDp', value: number): number {
  let low = 0;
  let high = lines.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (lines[middle][key] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

// In the functions below, the index `lines.length` stands for the end of the script.

export function findLineIndexAtOffset({ lines }: LineLayout, characterOffset: number): number {
  const endOffset = lines.at(-1)?.end ?? 0;
  return characterOffset >= endOffset ? lines.length : findLastLineIndex(lines, 'start', characterOffset);
}

export function findNearestLineIndex({ lines, lineHeightDp, endTopDp }: LineLayout, scrollTopDp: number): number {
  const centerDp = scrollTopDp + lineHeightDp / 2;
  return centerDp >= endTopDp ? lines.length : findLastLineIndex(lines, 'topDp', centerDp);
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
