import type { WordBreaker } from '@/services/platform/WordBreaker';

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** ICU's dictionaries, which Android uses too. V8 copies its input for every segment, so it gets one phrase a call. */
export const intlWordBreaker: WordBreaker = {
  findWordStarts: (text) =>
    [...text.matchAll(/[^\s。]+/g)].flatMap((phrase) =>
      Array.from(segmenter.segment(phrase[0]), ({ index }) => phrase.index + index),
    ),
};
