import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';

/** Why a take leaves a sentence not filmed. `unsaved` and `recording` are the take's status. */
export type UnfilmedReason = 'unsaved' | 'recording' | 'reworded' | 'incomplete';

type SentenceReason = [sentenceIndex: number | null, reason: UnfilmedReason];

function findTakeStart(index: ScriptIndex, { position }: Take): number | null {
  return position?.scriptId === index.script.id ? index.findStartIndex(position) : null;
}

/** The sentence that now stands where a reworded one was read, between `previousIndex` and `nextIndex`. */
function findReplacement(
  { parsed }: ScriptIndex,
  previousIndex: number | null,
  nextIndex: number | null,
): number | null {
  if (nextIndex !== null) return nextIndex - 1;
  if (previousIndex === null) return null;
  const isSameSection =
    parsed.sentences.at(previousIndex + 1)?.sectionIndex === parsed.sentences[previousIndex].sectionIndex;
  return isSameSection ? previousIndex + 1 : null;
}

function listReasons(index: ScriptIndex, take: Take): SentenceReason[] {
  const attemptReason = take.status === 'saved' ? 'incomplete' : take.status;
  // A script scrolls into the next sentence before Stop, which is no attempt at it.
  const readings = index.getReadings(take).filter(({ isComplete, isEstimated }) => isComplete || !isEstimated);
  if (readings.length === 0) return [[findTakeStart(index, take), attemptReason]];

  const sentenceIndices = readings.map(({ anchor }) => index.findSentenceIndex(anchor));
  return sentenceIndices.map((sentenceIndex, readingIndex) => {
    if (sentenceIndex !== null) return [sentenceIndex, attemptReason];
    if (readingIndex === 0) return [findTakeStart(index, take), 'reworded'];
    const nextIndex = sentenceIndices.at(readingIndex + 1) ?? null;
    return [findReplacement(index, sentenceIndices[readingIndex - 1], nextIndex), 'reworded'];
  });
}

/** By sentence index, from its latest take. It applies only to a sentence that is not filmed. `takes` is oldest first. */
export function findUnfilmedReasons(index: ScriptIndex, takes: Take[]): Map<number | null, UnfilmedReason> {
  return new Map(takes.flatMap((take) => listReasons(index, take)));
}
