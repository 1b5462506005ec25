import * as fc from 'fast-check';

import { findKeptRanges, findKeptSentenceRanges } from '@/services/speech/keptRanges';
import { dictateText, WORD_DURATION_MS } from '@/test/speech/dictateText';

const FIRST = 'Good light does not have to be expensive.';
const SECOND = 'Stand next to a large window.';
const THIRD = 'Turn slowly until one cheek is brighter.';
const CHATTER = 'sorry somebody just rang my doorbell';
const PAUSE_MS = 1000;

function cutTake(utterances: string[]) {
  let durationMs = 0;
  const segments = utterances.map((text) => {
    const startMs = durationMs + PAUSE_MS;
    durationMs = startMs + text.split(' ').length * WORD_DURATION_MS;
    return { text, startMs, endMs: durationMs };
  });
  const ranges = findKeptRanges({
    script: [FIRST, SECOND, THIRD].join(' '),
    transcripts: segments.flatMap(({ text, startMs }) => dictateText(text, startMs)),
    pauses: [0, ...segments.map(({ endMs }) => endMs)].map((startMs) => ({ startMs, endMs: startMs + PAUSE_MS })),
    durationMs: durationMs + PAUSE_MS,
  });
  const keptTexts = ranges.flatMap((range) =>
    segments.filter(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs).map(({ text }) => text),
  );
  return { ranges, keptTexts };
}

test.each([
  ['drops a lead-in', [CHATTER, FIRST], [FIRST]],
  ['drops a false start', [FIRST, 'Stand next to', SECOND], [FIRST, SECOND]],
  ['drops the chatter before a restart', [FIRST, SECOND, CHATTER, SECOND], [FIRST, SECOND]],
  ['keeps an ad-lib between sentences', [FIRST, CHATTER, SECOND], [FIRST, CHATTER, SECOND]],
  ['keeps an ad-lib after the last sentence', [FIRST, CHATTER], [FIRST, CHATTER]],
  ['prefers a complete reading to a later false start', [FIRST, 'Good light does'], [FIRST]],
  ['keeps the only attempt at a sentence', [FIRST, 'Stand next to'], [FIRST, 'Stand next to']],
  ['keeps unrecognized speech in place of the first sentence', [CHATTER, SECOND], [CHATTER, SECOND]],
  ['keeps a take in which nothing was recognized', [CHATTER], [CHATTER]],
  ["follows the script's order", [FIRST, THIRD, SECOND], [FIRST, SECOND, THIRD]],
])('%s', (_description, utterances, expectedTexts) => {
  expect(cutTake(utterances).keptTexts).toEqual(expectedTexts);
});

test('cuts in the pauses around the last reading, with 250 ms on each side', () => {
  expect(cutTake([FIRST, FIRST]).ranges).toEqual([{ startMs: 4950, endMs: 8650 }]);
});

test('returns ranges that lie within the take and do not overlap', () => {
  const ranges = fc.array(fc.nat(12_000), { maxLength: 20 }).map((timesMs) => {
    const sorted = timesMs.toSorted((first, second) => first - second);
    return sorted.flatMap((endMs, index) => (index % 2 === 1 ? [{ startMs: sorted[index - 1], endMs }] : []));
  });
  fc.assert(
    fc.property(ranges, ranges, (readingRanges, pauses) => {
      const readings = readingRanges.map((range) => ({ ...range, sentenceIndex: range.endMs % 5, isComplete: true }));
      const edgesMs = findKeptSentenceRanges({ readings, pauses, durationMs: 10_000 })
        .toSorted((first, second) => first.startMs - second.startMs)
        .flatMap(({ startMs, speech, endMs }) => [startMs, speech.startMs, speech.endMs, endMs]);
      return [0, ...edgesMs, 10_000].every((timeMs, index, timesMs) => index === 0 || timeMs >= timesMs[index - 1]);
    }),
  );
});
