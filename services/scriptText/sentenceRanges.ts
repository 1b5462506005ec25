import { isAbbreviationPeriod } from '@/services/scriptText/abbreviations';
import type { TextRange } from '@/services/scriptText/TextRange';

/** Quotation marks, brackets and emphasis delimiters. French sets a space before its closing guillemet. */
const CLOSERS = `(?:["'“”‘’«»)\\]）」』】》*]|[ \\u00A0\\u202F]»(?!\\S))*`;
/** Without the repetition signs ๆ and ໆ, which stand between spaces inside a sentence. */
const THAI_OR_LAO = '[\\u0E01-\\u0E45\\u0E47-\\u0E4E\\u0E81-\\u0EC4\\u0EC8-\\u0ECD]';
const CANDIDATE_PATTERN = new RegExp(
  [
    `([.!?…؟۔]+)${CLOSERS}`,
    `([。．！？।॥។៕။]+)${CLOSERS}`,
    `(${THAI_OR_LAO}\\**)(?= +\\**${THAI_OR_LAO})`,
    '\\r\\n|[\\n\\r\\u2028\\u2029]',
  ].join('|'),
  'g',
);

/** The rules read this many code units on each side of a candidate. */
const CONTEXT_LENGTH = 24;

/** A lowercase word, and not a name such as "iPhone". */
const LOWERCASE_START_PATTERN = /^[ \t\u00A0*]*\p{Ll}(?!\p{Lu})/u;
/** Thai and Lao set a space after a sentence, but also between the short items of a list. */
const THAI_OR_LAO_ENDING_PATTERN = /(?:\S{15}|ครับ|ค่ะ|คะ)\**$/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

interface Candidate {
  match: RegExpExecArray;
  /** The start of the current sentence. */
  opening: string;
  /** The end of the current sentence, up to the match. */
  before: string;
  after: string;
}

/** Lowercase proves nothing for a writer who also starts sentences with it. */
function continuesInLowercase({ opening, after }: Candidate): boolean {
  return LOWERCASE_START_PATTERN.test(after) && !LOWERCASE_START_PATTERN.test(opening);
}

function isEndAtSpacedTerminator(candidate: Candidate): boolean {
  const { match, before, after } = candidate;
  // Chinese and Japanese are also typed with the narrow ! and ?, and no space.
  if (/^\S/.test(after)) return /[!?]/.test(match[1]) && /^[\u3040-\u9FFF]/.test(after);
  if (match[1] === '.' && isAbbreviationPeriod(before, after)) return false;
  return !continuesInLowercase(candidate);
}

function isEndAtUnspacedTerminator({ match, after }: Candidate): boolean {
  const isJapaneseQuotation = /[」』]$/.test(match[0]) && /^(?:と|って)/.test(after);
  const isDecimalPoint = match[0] === '．' && /^\p{N}/u.test(after);
  return !isJapaneseQuotation && !isDecimalPoint;
}

function isSentenceEnd(candidate: Candidate): boolean {
  const { match, before } = candidate;
  if (match[1] !== undefined) return isEndAtSpacedTerminator(candidate);
  if (match[2] !== undefined) return isEndAtUnspacedTerminator(candidate);
  if (match[3] !== undefined) return THAI_OR_LAO_ENDING_PATTERN.test(before + match[3]);
  return !continuesInLowercase(candidate);
}

function skipWhitespace(text: string, offset: number): number {
  const whitespacePattern = /\s*/y;
  whitespacePattern.lastIndex = offset;
  whitespacePattern.test(text);
  return whitespacePattern.lastIndex;
}

/** Each range holds a letter or a digit, and has no whitespace at either end. `text` has its notes masked. */
export function findSentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = skipWhitespace(text, 0);

  function endSentence(end: number): void {
    const sentenceText = text.slice(start, end).trimEnd();
    if (LETTER_OR_DIGIT_PATTERN.test(sentenceText)) ranges.push({ start, end: start + sentenceText.length });
    start = skipWhitespace(text, end);
  }

  for (const match of text.matchAll(CANDIDATE_PATTERN)) {
    if (match.index < start) continue;
    const end = match.index + match[0].length;
    const opening = text.slice(start, start + CONTEXT_LENGTH);
    const before = text.slice(Math.max(start, match.index - CONTEXT_LENGTH), match.index);
    if (isSentenceEnd({ match, opening, before, after: text.slice(end, end + CONTEXT_LENGTH) })) endSentence(end);
  }
  endSentence(text.length);
  return ranges;
}
