import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { Take, TakeReading } from '@/services/takes/Take';

/** The monitor learns of a stop late, so its last reading may end this long after the file. */
const MAX_STOP_DELAY_MS = 1000;

/** What the monitor measured during a take. The times count from `firstFrameOffsetMs`. */
export type TakeTimes = Pick<Take, 'readingsByScriptId' | 'pauses' | 'firstFrameOffsetMs'>;

/**
 * Returns `take` with `times` in its file's time. Android corrects the time of the first frame when it saves the file,
 * and without a link the teleprompter plays on after the recording has ended.
 */
export function applyTakeTimes(take: Take, times: TakeTimes): Take {
  const shiftMs = times.firstFrameOffsetMs - take.firstFrameOffsetMs;
  const durationMs = take.status === 'saved' ? take.durationMs : Infinity;
  // A recovered file lacks its last moments, so a reading that outlasts it has lost words.
  const latestEndMs = take.endReason === 'error' ? durationMs : durationMs + MAX_STOP_DELAY_MS;

  function convertRanges<Range extends TimeRange>(ranges: Range[]): Range[] {
    return ranges
      .map((range) => ({
        ...range,
        startMs: Math.max(0, Math.round(range.startMs + shiftMs)),
        endMs: Math.min(durationMs, Math.round(range.endMs + shiftMs)),
      }))
      .filter(({ startMs, endMs }) => startMs < endMs);
  }

  function markTruncation(reading: TakeReading): TakeReading {
    return reading.endMs + shiftMs > latestEndMs ? { ...reading, isComplete: false } : reading;
  }

  const readingEntries = Object.entries(times.readingsByScriptId).map(
    ([scriptId, readings]) => [scriptId, convertRanges(readings.map(markTruncation))] as const,
  );
  return {
    ...take,
    readingsByScriptId: Object.fromEntries(readingEntries.filter(([, readings]) => readings.length > 0)),
    pauses: convertRanges(times.pauses),
  };
}
