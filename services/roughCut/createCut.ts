import { selectReadings } from '@/services/roughCut/selectReadings';
import { findSentenceRanges, type SentenceRange } from '@/services/speech/keptRanges';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';

/** The part of a take that the cut uses for one sentence, in the time of the take's file. */
export interface CutSentence extends SentenceRange {
  take: Take;
}

/** The reading of a sentence that was reworded since still bounds its neighbors, so it is not kept as their ad-lib. */
function findRangesBySentence(index: ScriptIndex, take: Take): Map<number, SentenceRange> {
  // Numbered in the order in which they were first read, because the script's order may have changed.
  const ordinals = new Map<number | string, number>();
  const readings = index.getReadings(take).map(({ anchor, startMs, endMs, isComplete }) => {
    const key = index.findSentenceIndex(anchor) ?? anchor;
    const ordinal = ordinals.get(key) ?? ordinals.size;
    ordinals.set(key, ordinal);
    return { sentenceIndex: ordinal, startMs, endMs, isComplete };
  });

  const keys = [...ordinals.keys()];
  const ranges = new Map<number, SentenceRange>();
  for (const range of findSentenceRanges({ readings, pauses: take.pauses, durationMs: take.durationMs })) {
    const key = keys[range.sentenceIndex];
    if (typeof key === 'number') ranges.set(key, range);
  }
  return ranges;
}

/** The rough cut of a script, in script order. `takes` is oldest first. */
export function createCut(index: ScriptIndex, takes: Take[]): CutSentence[] {
  const savedTakes = takes.filter(({ status }) => status === 'saved');
  const rangesByTake = new Map<Take, Map<number, SentenceRange>>();
  return selectReadings(index, savedTakes).flatMap(({ sentenceIndex, take }) => {
    const ranges = rangesByTake.get(take) ?? findRangesBySentence(index, take);
    rangesByTake.set(take, ranges);
    const range = ranges.get(sentenceIndex);
    return range === undefined ? [] : { ...range, sentenceIndex, take };
  });
}

export function getTotalDurationMs(ranges: TimeRange[]): number {
  return ranges.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** In the order of their first use. */
export function getUsedTakes(uses: { take: Take }[]): Take[] {
  return [...new Set(uses.map(({ take }) => take))];
}
