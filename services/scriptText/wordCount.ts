import { findNotes, maskNotes } from '@/services/scriptText/scriptMarks';

/** Headings and cues are not counted as words, so a word limit has to limit them separately. */
export const NOTE_WORD_LIMIT = 50;

/** Weights are integers, so that a sum is exact: 68 = 1.7 × 40 = 4 × 17. */
const WORD_WEIGHT = 68;
const HAN_OR_HIRAGANA_WEIGHT = 40;
const ABUGIDA_OR_KATAKANA_WEIGHT = 17;

// Unicode gives no script to 〆, to the long vowel sign ー or to the halfwidth katakana signs.
const HAN_OR_HIRAGANA = '\\p{Script=Han}\\p{Script=Hiragana}〆';
const KATAKANA = '\\p{Script=Katakana}ーｰ';
/** The abugidas that set no spaces between words. */
const ABUGIDA = '\\p{Script=Thai}\\p{Script=Lao}\\p{Script=Khmer}\\p{Script=Myanmar}';
// Sara am (U+0E33, U+0EB3), a consonant after a stacking sign (U+17D2, U+1039) and the halfwidth voicing signs
// (U+FF9E, U+FF9F) are letters that attach as marks do.
const ABUGIDA_MARK = `(?:[\\u17D2\\u1039][${ABUGIDA}]|(?=[${ABUGIDA}])[\\p{M}\\u0E33\\u0EB3])`;
const MARK = '\\p{M}\\uFF9E\\uFF9F';

function createTokenPattern(quantifier: '{1}' | '+'): RegExp {
  const alternatives = [
    `[^\\s${HAN_OR_HIRAGANA}${KATAKANA}${ABUGIDA}]+[${MARK}]*`,
    `([${HAN_OR_HIRAGANA}]${quantifier})[${MARK}]*`,
    `([${KATAKANA}]${quantifier})[${MARK}]*`,
    `([${ABUGIDA}]${quantifier}${ABUGIDA_MARK}*)[${MARK}]*`,
  ];
  return new RegExp(alternatives.join('|'), 'gu');
}

const TOKEN_PATTERN = createTokenPattern('{1}');
/** Merges adjacent tokens of one writing system. The total weight is the same, in far fewer matches. */
const TOKEN_RUN_PATTERN = createTokenPattern('+');
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** A space-separated word, or one character of a writing system without spaces, with its combining marks. */
export interface Token {
  start: number;
  end: number;
  /** `WORD_WEIGHT` for a whole word, and 0 for punctuation, symbols and emoji that stand alone. */
  weight: number;
}

export interface WordLimit {
  wordStart: number;
  wordEnd: number;
  /** Set when it is the limit on headings and cues. */
  isInNote?: true;
}

function getTokenWeight(match: RegExpExecArray): number {
  if (match[1] !== undefined) return HAN_OR_HIRAGANA_WEIGHT * Array.from(match[1]).length;
  if (match[2] !== undefined) return ABUGIDA_OR_KATAKANA_WEIGHT * Array.from(match[2]).length;
  // An abugida writes vowels and tones as marks, so each mark counts as a character.
  if (match[3] !== undefined) return ABUGIDA_OR_KATAKANA_WEIGHT * match[3].length;
  return LETTER_OR_DIGIT_PATTERN.test(match[0]) ? WORD_WEIGHT : 0;
}

function convertToWordCount(weight: number): number {
  return weight === 0 ? 0 : Math.max(1, Math.round(weight / WORD_WEIGHT));
}

/** Yields tokens that cover all of `text` but its whitespace. Offsets are in UTF-16 code units. */
export function* tokenizeText(text: string): Generator<Token> {
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    yield { start: match.index, end: match.index + match[0].length, weight: getTokenWeight(match) };
  }
}

/** Counts the spoken words, which leaves out headings and cues. */
export function countWords(body: string): number {
  let totalWeight = 0;
  for (const match of maskNotes(body).matchAll(TOKEN_RUN_PATTERN)) totalWeight += getTokenWeight(match);
  return convertToWordCount(totalWeight);
}

function* tokenizeNotes(body: string): Generator<Token> {
  for (const { content } of findNotes(body)) {
    for (const { start, end, weight } of tokenizeText(body.slice(content.start, content.end))) {
      yield { start: content.start + start, end: content.start + end, weight };
    }
  }
}

/** Returns the range of word number `wordCount`, or null when no word follows it. Reads no further than that word. */
function findLastAllowedWord(tokens: Iterable<Token>, wordCount: number): WordLimit | null {
  let totalWeight = 0;
  let wordNumber = 0;
  const word = { wordStart: 0, wordEnd: 0 };
  for (const token of tokens) {
    if (token.weight === 0) continue;
    totalWeight += token.weight;
    const tokenWordNumber = convertToWordCount(totalWeight);
    if (tokenWordNumber > wordCount) return word;
    if (tokenWordNumber > wordNumber) word.wordStart = token.start;
    word.wordEnd = token.end;
    wordNumber = tokenWordNumber;
  }
  return null;
}

/**
 * Returns the range of spoken word number `wordCount`, or of word number `NOTE_WORD_LIMIT` of the headings and cues,
 * whichever limit `body` reaches first. Null when it exceeds neither.
 */
export function findWordLimit(body: string, wordCount: number): WordLimit | null {
  const spokenLimit = findLastAllowedWord(tokenizeText(maskNotes(body)), wordCount);
  const noteLimit = findLastAllowedWord(tokenizeNotes(body), NOTE_WORD_LIMIT);
  const isNoteLimitFirst = noteLimit !== null && noteLimit.wordEnd < (spokenLimit?.wordEnd ?? Infinity);
  return isNoteLimitFirst ? { ...noteLimit, isInNote: true } : spokenLimit;
}

export function getReadingTimeMs(wordCount: number, speedWpm: number): number {
  return (wordCount / speedWpm) * 60_000;
}
