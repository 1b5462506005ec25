import { EMPHASIS_DELIMITER, findEmphases, findNotes, type Mark } from '@/services/scriptText/scriptMarks';
import type { TextRange } from '@/services/scriptText/TextRange';
import { UNSPACED_PATTERN } from '@/services/scriptText/unspacedWriting';

export const MARK_KINDS = ['heading', 'cue', 'emphasis'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

const DELIMITERS: Record<MarkKind, [opening: string, closing: string]> = {
  heading: ['# ', ''],
  cue: ['[', ']'],
  emphasis: [EMPHASIS_DELIMITER, EMPHASIS_DELIMITER],
};

/** A longer line, or one that ends as a sentence does, is speech, and gets a new heading above it. */
const HEADING_LIKE_PATTERN = /^.{0,59}[^\s.!?…。！？؟।\]]\s*$/;
/** Without the writing systems that set no spaces, where a run of letters is a whole clause. */
const WORD_PATTERN = new RegExp(`(?:(?!${UNSPACED_PATTERN.source})[\\p{L}\\p{M}\\p{N}'’-])+`, 'gu');

export interface SelectedText {
  body: string;
  selection: TextRange;
}

function findMarks(body: string, kind: MarkKind): Mark[] {
  return kind === 'emphasis' ? findEmphases(body) : findNotes(body).filter((note) => note.kind === kind);
}

function findLine(body: string, offset: number): TextRange {
  const end = body.indexOf('\n', offset);
  return { start: body.slice(0, offset).lastIndexOf('\n') + 1, end: end === -1 ? body.length : end };
}

function findWord(body: string, offset: number): TextRange | undefined {
  const line = findLine(body, offset);
  return Array.from(body.slice(line.start, line.end).matchAll(WORD_PATTERN), (match) => ({
    start: line.start + match.index,
    end: line.start + match.index + match[0].length,
  })).find(({ start, end }) => start <= offset && offset <= end);
}

function removeMark(body: string, { start, end, content }: Mark): SelectedText {
  const textBeforeCaret = body.slice(0, start) + body.slice(content.start, content.end);
  return placeCaret(textBeforeCaret, body.slice(end));
}

function placeCaret(textBefore: string, textAfter: string): SelectedText {
  return { body: textBefore + textAfter, selection: { start: textBefore.length, end: textBefore.length } };
}

/** Marks each line of `range` separately, since no mark continues past its line. */
function markRange(body: string, { start, end }: TextRange, kind: MarkKind): SelectedText {
  const [opening, closing] = DELIMITERS[kind];
  const unmarkedText = findMarks(body.slice(start, end), kind).reduceRight(
    (text, mark) => removeMark(text, mark).body,
    body.slice(start, end),
  );
  const markedText = unmarkedText.replace(/\S(?:.*\S)?/g, (line) => opening + line + closing);
  return placeCaret(body.slice(0, start) + markedText, body.slice(end));
}

/** Selects `placeholder`, so that typing replaces it. */
function insertMark(textBefore: string, textAfter: string, kind: MarkKind, placeholder: string): SelectedText {
  const [opening, closing] = DELIMITERS[kind];
  const start = textBefore.length + opening.length;
  return {
    body: textBefore + opening + placeholder + closing + textAfter,
    selection: { start, end: start + placeholder.length },
  };
}

function addHeading(body: string, caretOffset: number, placeholder: string): SelectedText {
  const line = findLine(body, caretOffset);
  const lineText = body.slice(line.start, line.end);
  const [textAbove, textBelow] = [body.slice(0, line.start), body.slice(line.end)];
  if (lineText.trim() === '') return insertMark(textAbove, textBelow, 'heading', placeholder);
  if (HEADING_LIKE_PATTERN.test(lineText)) return placeCaret(`${textAbove}# ${lineText.trim()}`, textBelow);
  if (caretOffset === line.end) return insertMark(`${textAbove}${lineText}\n\n`, textBelow, 'heading', placeholder);
  return insertMark(textAbove, `\n${lineText}${textBelow}`, 'heading', placeholder);
}

/** Removes the mark of `kind` that holds the selection, or else adds one. It removes no word but `placeholder`. */
export function toggleMark({ body, selection }: SelectedText, kind: MarkKind, placeholder: string): SelectedText {
  const mark = findMarks(body, kind).find(({ start, end }) => start <= selection.start && selection.end <= end);
  if (mark !== undefined) {
    const isUnedited =
      body.slice(mark.content.start, mark.content.end) === placeholder && selection.start < selection.end;
    return isUnedited ? placeCaret(body.slice(0, mark.start), body.slice(mark.end)) : removeMark(body, mark);
  }
  if (kind === 'heading') return addHeading(body, selection.start, placeholder);
  if (body.slice(selection.start, selection.end).trim() !== '') return markRange(body, selection, kind);

  const word = kind === 'emphasis' ? findWord(body, selection.end) : undefined;
  if (word !== undefined) return markRange(body, word, kind);
  return insertMark(body.slice(0, selection.end), body.slice(selection.end), kind, placeholder);
}
