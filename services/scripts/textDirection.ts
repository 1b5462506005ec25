export type TextDirection = 'ltr' | 'rtl';

const SAMPLE_LENGTH = 500;
const WORD_PATTERN = /\p{L}\S*/gu;
const RTL_LETTER_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}\p{Script=Nko}]/u;

export function hasRtlLetter(text: string): boolean {
  return RTL_LETTER_PATTERN.test(text);
}

/**
 * The direction of most words near the start of `text`; a tie is right to left. The first letter alone would turn an
 * Arabic sentence around whenever it opens with a Latin product name.
 */
export function getTextDirection(text: string): TextDirection {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Splitting into words is most of the cost, and the teleprompter calls this for every paragraph.
  if (!hasRtlLetter(sample)) return 'ltr';
  const words = sample.match(WORD_PATTERN) ?? [];
  const rtlWordCount = words.filter(hasRtlLetter).length;
  return rtlWordCount > 0 && rtlWordCount >= words.length / 2 ? 'rtl' : 'ltr';
}
