import {
  findEmphases,
  findNotes,
  maskNotes,
  removeEmphasisDelimiters,
  type Mark,
  type Note,
} from '@/services/scriptText/scriptMarks';
import { findSentenceRanges } from '@/services/scriptText/sentenceRanges';
import { clipRanges, findRangeIndex, type TextRange } from '@/services/scriptText/TextRange';
import { findTextSpans, type TextSpan } from '@/services/scriptText/textSpans';

/** From a heading to the next one. */
export interface Section extends TextRange {
  /** Empty for the text before the first heading. */
  title: string;
}

/** From its first spoken character to its last, so it may hold cues but never starts or ends with one. */
export interface Sentence extends TextRange {
  sectionIndex: number;
}

/** The range includes the brackets, and `text` excludes them. */
export interface Cue extends TextRange {
  text: string;
}

/** Every list is in the order of the text. */
export interface ParsedScript {
  body: string;
  /** A script without headings is one section, and a blank one has none. */
  sections: Section[];
  sentences: Sentence[];
  cues: Cue[];
  emphases: Mark[];
  /** Everything but headings, cues and emphasis delimiters. */
  spokenRanges: TextRange[];
  spans: TextSpan[];
}

function getNoteText(body: string, { content }: Note): string {
  return removeEmphasisDelimiters(body.slice(content.start, content.end)).trim();
}

function findSections(body: string, headings: Note[], firstSentence: TextRange | undefined): Section[] {
  if (body.trim() === '') return [];
  const openings = headings.map((heading) => ({ start: heading.start, title: getNoteText(body, heading) }));
  const hasUntitledSection = headings.length === 0 || (firstSentence?.start ?? Infinity) < headings[0].start;
  if (hasUntitledSection) openings.unshift({ start: 0, title: '' });
  return openings.map(({ start, title }, index) => ({
    start: index === 0 ? 0 : start,
    end: openings[index + 1]?.start ?? body.length,
    title,
  }));
}

export function parseScript(body: string): ParsedScript {
  const notes = findNotes(body);
  const spans = findTextSpans(body);
  const sentenceRanges = findSentenceRanges(maskNotes(body));
  const headings = notes.filter(({ kind }) => kind === 'heading');
  const sections = findSections(body, headings, sentenceRanges.at(0));
  return {
    body,
    sections,
    sentences: sentenceRanges.map(({ start, end }) => ({ start, end, sectionIndex: findRangeIndex(sections, start) })),
    cues: notes
      .filter(({ kind }) => kind === 'cue')
      .map((note) => ({ start: note.start, end: note.end, text: getNoteText(body, note) })),
    emphases: findEmphases(body),
    spokenRanges: spans.filter(({ kind, isDelimiter }) => kind === 'speech' && !isDelimiter),
    spans,
  };
}

/** What the reader says within `range`, on one line and without marks. */
export function getSpokenText({ body, spokenRanges }: ParsedScript, range: TextRange): string {
  let text = '';
  for (const { start, end } of clipRanges(spokenRanges, range)) {
    const part = body.slice(start, end);
    // "Hello [wave], all" has no space before its comma.
    text = /^[.,;:!?…،]/.test(part) ? text.trimEnd() + part : text + part;
  }
  return text.replace(/\s+/g, ' ').trim();
}

/** The sentence that a cue at `offset` belongs to: the one around it, else the next of its section, else the previous. */
export function findCuedSentenceIndex({ sections, sentences }: ParsedScript, offset: number): number {
  const nextIndex = findRangeIndex(sentences, offset);
  const isInSameSection = sentences.at(nextIndex)?.sectionIndex === findRangeIndex(sections, offset);
  return isInSameSection ? nextIndex : Math.max(0, nextIndex - 1);
}
