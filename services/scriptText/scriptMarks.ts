import type { TextRange } from '@/services/scriptText/TextRange';

export const EMPHASIS_DELIMITER = '**';

// No mark continues past its line, so one that is left open cannot take in the paragraphs after it.
// Japanese and Chinese keyboards type the fullwidth signs, and Arabic text often has a direction mark before a line.
const HEADING = '^([\\u200E\\u200F]?[#＃]+[ \\t\\u00A0\\u3000]+).*';
const CUE = '(?:\\[[^[\\]\\n\\r\\u2028\\u2029]+\\]|［[^［］\\n\\r\\u2028\\u2029]+］)';
/** The colon of a speaker's label, as in "[Host]: Hello", is a part of the cue's closing delimiter. */
const NOTE_PATTERN = new RegExp(`${HEADING}|^${CUE}[:：]|${CUE}`, 'gm');
const CUE_END_PATTERN = /[\]］][:：]?$/;
const EMPHASIS_PATTERN = /\*\*(?![\s*])(?:(?!\*\*).)*?\S\*\*/g;

/** The range includes the delimiters, and `content` excludes them. */
export interface Mark extends TextRange {
  content: TextRange;
}

/** A mark whose text is shown and not spoken. */
export interface Note extends Mark {
  kind: 'heading' | 'cue';
}

export function findNotes(body: string): Note[] {
  return Array.from(body.matchAll(NOTE_PATTERN), (match) => {
    const start = match.index;
    const end = start + match[0].length;
    return match[1] === undefined
      ? { kind: 'cue', start, end, content: { start: start + 1, end: start + match[0].search(CUE_END_PATTERN) } }
      : { kind: 'heading', start, end, content: { start: start + match[1].length, end } };
  });
}

export function findEmphases(body: string): Mark[] {
  return Array.from(body.matchAll(EMPHASIS_PATTERN), (match) => {
    const start = match.index;
    const end = start + match[0].length;
    return { start, end, content: { start: start + EMPHASIS_DELIMITER.length, end: end - EMPHASIS_DELIMITER.length } };
  });
}

/** Replaces headings and cues with spaces. Offsets into the result are offsets into `body`. */
export function maskNotes(body: string): string {
  return body.replace(NOTE_PATTERN, (note) => ' '.repeat(note.length));
}

export function removeEmphasisDelimiters(text: string): string {
  return text.replace(EMPHASIS_PATTERN, (mark) => mark.slice(EMPHASIS_DELIMITER.length, -EMPHASIS_DELIMITER.length));
}
