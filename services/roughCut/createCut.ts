import { selectReadings } from '@/services/roughCut/selectReadings';
import { findKeptSentenceRanges, type SentenceRange } from '@/services/speech/keptRanges';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take, TakeReading } from '@/services/takes/Take';

/** The part of a take that the cut uses for one sentence, in the time of the take's file. */
export interface CutSentence extends SentenceRange {
  take: Take;
}

/** The index of a sentence in the script's present text, or else its anchor. */
type SentenceKey = number | string;

/** In time order, with the readings of reworded sentences and of other scripts, so that none is kept as an ad-lib. */
function listAllReadings(index: ScriptIndex, take: Take): { key: SentenceKey; reading: TakeReading }[] {
  return Object.entries(take.readingsByScriptId)
    .flatMap(([scriptId, readings]) =>
      readings.map((reading) => {
        const sentenceIndex = scriptId === index.script.id ? index.findSentenceIndex(reading.anchor) : null;
        return { key: sentenceIndex ?? reading.anchor, reading };
      }),
    )
    .sort((first, second) => first.reading.startMs - second.reading.startMs);
}

function isInScriptOrder(key: SentenceKey, nextKey: SentenceKey): boolean {
  return typeof key === 'number' && typeof nextKey === 'number' && key < nextKey;
}

function findRangesBySentence(index: ScriptIndex, take: Take): Map<number, SentenceRange> {
  // Numbered in the order in which they were first read, because the script's order may have changed.
  const ordinals = new Map<SentenceKey, number>();
  const readings = listAllReadings(index, take).map(({ key, reading: { startMs, endMs, isComplete } }) => {
    const ordinal = ordinals.get(key) ?? ordinals.size;
    ordinals.set(key, ordinal);
    return { sentenceIndex: ordinal, startMs, endMs, isComplete };
  });

  const keys = [...ordinals.keys()];
  const isRestart = (ordinal: number, nextOrdinal: number): boolean =>
    nextOrdinal <= ordinal && !isInScriptOrder(keys[ordinal], keys[nextOrdinal]);
  const ranges = new Map<number, SentenceRange>();
  for (const range of findKeptSentenceRanges(
    { readings, pauses: take.pauses, durationMs: take.durationMs },
    isRestart,
  )) {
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
