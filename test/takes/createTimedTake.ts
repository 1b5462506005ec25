import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take, TakeReading } from '@/services/takes/Take';
import { createTakeReport } from '@/test/takes/createTakeReport';

const LEAD_IN_MS = 2000;
const SPEECH_MS = 3000;
const PAUSE_MS = 1000;

/** A sentence index stands for a complete reading of that sentence. */
type ReadingOptions = number | ({ sentenceIndex: number } & Partial<TakeReading>);

/** A saved take whose readings lie at 2–5 s, 6–9 s and so on, with pauses between them. */
export function createTimedTake(
  index: ScriptIndex,
  takeNumber: number,
  readingOptions: ReadingOptions[],
  changes: Partial<Take> = {},
): Take {
  const options = readingOptions.map((option) => (typeof option === 'number' ? { sentenceIndex: option } : option));
  const readings = options.map(({ sentenceIndex, ...readingChanges }, position) => {
    const startMs = LEAD_IN_MS + position * (SPEECH_MS + PAUSE_MS);
    const flags = { isComplete: true, isEstimated: false, isChosen: false };
    return {
      anchor: index.anchors.createAnchor(sentenceIndex),
      startMs,
      endMs: startMs + SPEECH_MS,
      ...flags,
      ...readingChanges,
    };
  });
  const pauses = [
    { startMs: 0, endMs: LEAD_IN_MS },
    ...readings.map(({ endMs }) => ({ startMs: endMs, endMs: endMs + PAUSE_MS })),
  ];
  const { label: _label, ...report } = createTakeReport();
  return {
    ...report,
    fileName: `T${takeNumber}.mp4`,
    durationMs: pauses[pauses.length - 1].endMs,
    takeNumber,
    position: index.createPosition(options.at(0)?.sentenceIndex ?? 0),
    cameraName: 'Pixel 9',
    readingsByScriptId: { [index.script.id]: readings },
    pauses,
    firstFrameOffsetMs: 0,
    isStarred: false,
    isReplaced: false,
    ...changes,
  };
}
