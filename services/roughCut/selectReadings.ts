import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take, TakeReading } from '@/services/takes/Take';

/** Of a sentence's readings, the cut uses one with the highest rank. */
const RANKS = { partial: 0, flawed: 1, complete: 2, starred: 3, chosen: 4 };

export interface SelectedReading {
  sentenceIndex: number;
  take: Take;
}

/** The takes that tie for a sentence, oldest first. */
interface Candidates {
  rank: number;
  takeIndices: number[];
}

/** The best sequence of takes that ends with `takeIndex`. */
interface Path {
  takeIndex: number;
  changeCount: number;
  takeIndexSum: number;
  previous: Path | null;
}

function getRank(take: Take, reading: TakeReading): number {
  if (!reading.isComplete) return RANKS.partial;
  if (reading.isChosen) return RANKS.chosen;
  if (take.isStarred) return RANKS.starred;
  const lacksSound = take.faults.some(
    ({ kind, startMs, endMs }) => kind === 'noSound' && startMs < reading.endMs && endMs > reading.startMs,
  );
  return take.isReplaced || lacksSound ? RANKS.flawed : RANKS.complete;
}

/** Indexed by sentence. Below a star, the last reading wins outright: it was probably filmed to replace the others. */
function findCandidates(index: ScriptIndex, takes: Take[]): Candidates[] {
  const candidates = index.parsed.sentences.map((): Candidates => ({ rank: -1, takeIndices: [] }));
  takes.forEach((take, takeIndex) => {
    for (const reading of index.getReadings(take)) {
      const sentenceIndex = index.findSentenceIndex(reading.anchor);
      // The recognizer can miss words of a whole sentence, but a partial scroll is an abandoned attempt.
      if (sentenceIndex === null || (reading.isEstimated && !reading.isComplete)) continue;
      const rank = getRank(take, reading);
      const best = candidates[sentenceIndex];
      if (rank === best.rank && rank >= RANKS.starred) best.takeIndices.push(takeIndex);
      else if (rank >= best.rank) candidates[sentenceIndex] = { rank, takeIndices: [takeIndex] };
    }
  });
  return candidates;
}

/** Fewer changes of take win, and then later takes. */
function getBetterPath(first: Path, second: Path): Path {
  const difference = first.changeCount - second.changeCount || second.takeIndexSum - first.takeIndexSum;
  return difference <= 0 ? first : second;
}

function extendPaths(paths: Path[], takeIndices: number[]): Path[] {
  const bestPath = paths.length === 0 ? null : paths.reduce(getBetterPath);
  const pathsByTakeIndex = new Map(paths.map((path) => [path.takeIndex, path]));
  const extendPath = (previous: Path | null, takeIndex: number): Path => ({
    takeIndex,
    changeCount: (previous?.changeCount ?? 0) + Number(previous?.takeIndex !== takeIndex),
    takeIndexSum: (previous?.takeIndexSum ?? 0) + takeIndex,
    previous,
  });
  return takeIndices.map((takeIndex) =>
    getBetterPath(extendPath(bestPath, takeIndex), extendPath(pathsByTakeIndex.get(takeIndex) ?? bestPath, takeIndex)),
  );
}

/** One take for each sentence that has a usable reading, in script order. `takes` is oldest first. */
export function selectReadings(index: ScriptIndex, takes: Take[]): SelectedReading[] {
  const sentenceIndices: number[] = [];
  let paths: Path[] = [];
  for (const [sentenceIndex, { takeIndices }] of findCandidates(index, takes).entries()) {
    if (takeIndices.length === 0) continue;
    sentenceIndices.push(sentenceIndex);
    paths = extendPaths(paths, takeIndices);
  }
  if (paths.length === 0) return [];

  const selectedTakes: Take[] = [];
  for (let path: Path | null = paths.reduce(getBetterPath); path !== null; path = path.previous) {
    selectedTakes.push(takes[path.takeIndex]);
  }
  return selectedTakes.reverse().map((take, position) => ({ sentenceIndex: sentenceIndices[position], take }));
}
