import { findEmphases, findNotes, type Mark, type Note } from '@/services/scriptText/scriptMarks';
import type { TextRange } from '@/services/scriptText/TextRange';

/** A run of text that is drawn in one style. */
export interface TextSpan extends TextRange {
  kind: 'speech' | Note['kind'];
  isEmphasized: boolean;
  /** True for `# `, `[`, `]` and `**`. */
  isDelimiter: boolean;
}

/** The first offset after `offset` at which `mark` or its content starts or ends. */
function getNextBoundary(mark: Mark | undefined, offset: number): number {
  if (mark === undefined) return Infinity;
  if (offset < mark.start) return mark.start;
  if (offset < mark.content.start) return mark.content.start;
  return offset < mark.content.end ? mark.content.end : mark.end;
}

function isInMark(mark: Mark | undefined, offset: number): boolean {
  return mark !== undefined && offset >= mark.start;
}

function isInDelimiter(mark: Mark, offset: number): boolean {
  return offset < mark.content.start || offset >= mark.content.end;
}

/** Returns spans that cover all of `body`, in order. Emphasis may lie inside a note, or around one. */
export function findTextSpans(body: string): TextSpan[] {
  const notes = findNotes(body);
  const emphases = findEmphases(body);
  const spans: TextSpan[] = [];
  let noteIndex = 0;
  let emphasisIndex = 0;
  let start = 0;
  while (start < body.length) {
    const note = notes[noteIndex];
    const emphasis = emphases[emphasisIndex];
    const isNote = isInMark(note, start);
    const isEmphasized = isInMark(emphasis, start);
    const isDelimiter = (isNote && isInDelimiter(note, start)) || (isEmphasized && isInDelimiter(emphasis, start));
    const end = Math.min(getNextBoundary(note, start), getNextBoundary(emphasis, start), body.length);
    spans.push({ start, end, kind: isNote ? note.kind : 'speech', isEmphasized, isDelimiter });
    if (isNote && end === note.end) noteIndex++;
    if (isEmphasized && end === emphasis.end) emphasisIndex++;
    start = end;
  }
  return spans;
}
