import type { ListeningSpan } from '@/services/prompter/ListeningSession';
import { PauseDetector } from '@/services/prompter/PauseDetector';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import type { PrompterState } from '@/services/prompter/prompterStore';
import { ScrollReadingEstimator } from '@/services/prompter/ScrollReadingEstimator';
import type { SentenceReading } from '@/services/speech/sentenceReadings';
import type { Take, TakeReading } from '@/services/takes/Take';
import type { TakeTimes } from '@/services/takes/takeTimes';

type ReadingsByScriptId = Take['readingsByScriptId'];

/** Readings from one source, in the take's time. */
interface ReadingSpan {
  script: PrompterScript;
  readings: SentenceReading[];
  isEstimated: boolean;
}

/** A span that ended inside a sentence leaves two partial readings of it, which are joined. */
function appendSpan(
  readingsByScriptId: ReadingsByScriptId,
  { script, readings, isEstimated }: ReadingSpan,
): ReadingsByScriptId {
  const earlierReadings = [...(readingsByScriptId[script.id] ?? [])];
  const addedReadings = readings.map(({ sentenceIndex, startMs, endMs, isComplete }): TakeReading => {
    return {
      anchor: script.anchors.createAnchor(sentenceIndex),
      startMs,
      endMs,
      isComplete,
      isEstimated,
      isChosen: false,
    };
  });
  const previous = earlierReadings.at(-1);
  const [first, second] = [readings.at(0), readings.at(1)];
  const arePartial = previous?.isComplete === false && first?.isComplete === false;
  if (arePartial && script.anchors.findSentenceIndex(previous.anchor) === first.sentenceIndex) {
    const isComplete = second !== undefined && second.sentenceIndex > first.sentenceIndex;
    addedReadings[0] = { ...addedReadings[0], startMs: previous.startMs, isComplete };
    earlierReadings.pop();
  }
  return { ...readingsByScriptId, [script.id]: [...earlierReadings, ...addedReadings] };
}

/** The readings and pauses of a running take. Its methods take `Clock` times, which is `originMs` at the first frame. */
export class TimedTake {
  private readonly pauseDetector = new PauseDetector();
  private readingsByScriptId: ReadingsByScriptId;
  private estimator: ScrollReadingEstimator | null = null;

  /** `take` already has times when the monitor was restarted during it. */
  constructor(
    readonly take: Take,
    private readonly originMs: number,
  ) {
    this.readingsByScriptId = take.readingsByScriptId;
  }

  addLevel(levelDb: number, nowMs: number): void {
    this.pauseDetector.addLevel(levelDb, nowMs - this.originMs);
  }

  /** The scroll position gives the times whenever the script does not follow the voice. */
  applyPrompterState(state: PrompterState, nowMs: number): void {
    const script = state.isOpen && !state.isRehearsing && state.voiceStatus === null ? state.script : null;
    if (script !== this.estimator?.script) this.finishEstimates(nowMs);
    if (script === null) return;
    this.estimator ??= new ScrollReadingEstimator(script, state, this.pauseDetector);
    this.estimator.applyState(state, nowMs - this.originMs);
  }

  addListeningSpan(span: ListeningSpan): void {
    this.readingsByScriptId = appendSpan(this.readingsByScriptId, this.convertListeningSpan(span));
  }

  finishEstimates(nowMs: number): void {
    if (this.estimator === null) return;
    const { script } = this.estimator;
    const readings = this.estimator.finishReadings(nowMs - this.originMs);
    this.readingsByScriptId = appendSpan(this.readingsByScriptId, { script, readings, isEstimated: true });
    this.estimator = null;
  }

  getTimes(ongoingListeningSpan: ListeningSpan | null): TakeTimes {
    const { estimator, readingsByScriptId, take } = this;
    const ongoingSpan = estimator
      ? { script: estimator.script, readings: estimator.getReadings(), isEstimated: true }
      : ongoingListeningSpan && this.convertListeningSpan(ongoingListeningSpan);
    return {
      readingsByScriptId: ongoingSpan ? appendSpan(readingsByScriptId, ongoingSpan) : readingsByScriptId,
      pauses: [...take.pauses, ...this.pauseDetector.getPauses()],
      firstFrameOffsetMs: take.firstFrameOffsetMs,
    };
  }

  private convertListeningSpan({ script, readings }: ListeningSpan): ReadingSpan {
    const { originMs } = this;
    const takeReadings = readings
      .filter(({ endMs }) => endMs > originMs)
      .map((reading) => ({ ...reading, startMs: reading.startMs - originMs, endMs: reading.endMs - originMs }));
    return { script, readings: takeReadings, isEstimated: false };
  }
}
