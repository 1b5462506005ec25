import { findLineIndexAtOffset } from '@/services/prompter/lineLayout';
import type { PauseDetector } from '@/services/prompter/PauseDetector';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import { getSentenceIndex, isAtScriptEnd, type PrompterState } from '@/services/prompter/prompterStore';
import { countWords, getReadingTimeMs } from '@/services/scriptText/wordCount';
import type { SentenceReading } from '@/services/speech/sentenceReadings';

// A sentence was not read if it passed faster than both of these.
const MAX_SPEAKING_WPM = 400;
const MIN_SCROLL_TIME_FRACTION = 0.5;
/** The script scrolls on for about this long while the reader reaches for Stop. */
const STOP_REACTION_MS = 1500;

interface Attempt extends SentenceReading {
  minDurationMs: number;
  /** False when the reader jumped into the middle of the sentence. */
  includesFirstLine: boolean;
  /** False while the script is paused where the attempt opened. */
  hasBegun: boolean;
}

/** Estimates when each sentence of `script` was read from the time that it spent on the reading line. */
export class ScrollReadingEstimator {
  private readonly endedAttempts: Attempt[] = [];
  private attempt: Attempt | null = null;

  constructor(
    readonly script: PrompterScript,
    private state: PrompterState,
    private readonly pauseDetector: PauseDetector,
  ) {}

  /** Without the sentence that is being read. */
  getReadings(): SentenceReading[] {
    return this.endedAttempts;
  }

  /** A drag counts as one move, when it ends. */
  applyState(state: PrompterState, atMs: number): void {
    if (state.isDragging) return;
    const previousLineIndex = findLineIndexAtOffset(state.layout, this.state.characterOffset);
    const lineChange = state.lineIndex - previousLineIndex;
    this.state = state;

    if (state.leadInRemainingSec > 0) return this.abandonAttempt(atMs);
    if (lineChange < 0) this.moveBack(-lineChange, atMs);
    if (lineChange > 0) this.moveForward(previousLineIndex, atMs);
    this.attempt ??= this.createAttempt(atMs);
    if (state.isPlaying && this.attempt?.hasBegun === false) {
      this.attempt = { ...this.attempt, startMs: atMs, hasBegun: true };
    }
  }

  /** Leaves out what scrolled by after the reader had finished, so that the last reading keeps its last words. */
  finishReadings(atMs: number): SentenceReading[] {
    const { attempt, endedAttempts } = this;
    if (attempt !== null) this.endAttempt(atMs, this.isLastLine(attempt, this.state.lineIndex));
    const last = endedAttempts.at(-1);
    if (last?.isComplete === false && atMs - last.startMs < STOP_REACTION_MS) endedAttempts.pop();
    return endedAttempts.filter((endedAttempt) => !this.isUnspoken(endedAttempt));
  }

  private moveForward(previousLineIndex: number, atMs: number): void {
    const { attempt } = this;
    if (attempt === null) return;
    const nextAttempt = this.createAttempt(atMs);
    attempt.hasBegun ||= this.state.lineIndex === previousLineIndex + 1;
    if (nextAttempt?.sentenceIndex === attempt.sentenceIndex) return;

    const nextIndex = nextAttempt?.sentenceIndex ?? this.script.parsed.sentences.length;
    const isAdjacent = this.getFirstLineIndex(nextIndex) === this.getFirstLineIndex(attempt.sentenceIndex + 1);
    this.endAttempt(atMs, isAdjacent || this.isLastLine(attempt, previousLineIndex));
    if (!isAdjacent) return this.abandonAttempt(atMs);
    this.attempt = nextAttempt && { ...nextAttempt, includesFirstLine: true, hasBegun: attempt.hasBegun };
  }

  /** A step of one line, or a move within the sentence, only corrects the pace. Any other move starts over. */
  private moveBack(lineCount: number, atMs: number): void {
    const sentenceIndex = getSentenceIndex(this.state);
    const isCorrection = lineCount === 1 || this.state.lineIndex > this.getFirstLineIndex(sentenceIndex);
    if (isCorrection && this.attempt?.sentenceIndex === sentenceIndex) return;
    const isPreviousSentence = this.endedAttempts.at(-1)?.sentenceIndex === sentenceIndex;
    if (isCorrection && isPreviousSentence) this.attempt = this.endedAttempts.pop() ?? null;
    else this.abandonAttempt(atMs);
  }

  /** For the sentence on the reading line; null when there is none. */
  private createAttempt(atMs: number): Attempt | null {
    const { body, sentences } = this.script.parsed;
    const sentenceIndex = getSentenceIndex(this.state);
    if (sentenceIndex === -1 || isAtScriptEnd(this.state)) return null;
    const { start, end } = sentences[sentenceIndex];
    const firstLineIndex = this.getFirstLineIndex(sentenceIndex);
    const lineCount = this.getFirstLineIndex(sentenceIndex + 1) - firstLineIndex;
    return {
      sentenceIndex,
      startMs: atMs,
      endMs: atMs,
      isComplete: false,
      minDurationMs: Math.min(
        getReadingTimeMs(countWords(body.slice(start, end)), MAX_SPEAKING_WPM),
        MIN_SCROLL_TIME_FRACTION * lineCount * this.state.timeline.lineDurationMs,
      ),
      includesFirstLine: this.state.lineIndex === firstLineIndex,
      hasBegun: false,
    };
  }

  private endAttempt(endMs: number, hasReachedEnd: boolean): void {
    const { attempt, script } = this;
    this.attempt = null;
    if (!attempt?.hasBegun) return;
    // The free limit can end the text inside a sentence.
    const isShownWhole =
      attempt.includesFirstLine && script.parsed.sentences[attempt.sentenceIndex].end <= script.text.length;
    const isComplete = hasReachedEnd && isShownWhole && endMs - attempt.startMs >= attempt.minDurationMs;
    this.endedAttempts.push({ ...attempt, endMs, isComplete });
  }

  private abandonAttempt(atMs: number): void {
    this.endAttempt(atMs, false);
    for (const attempt of this.endedAttempts) attempt.isComplete &&= !this.isUnspoken(attempt);
  }

  private isUnspoken({ startMs, minDurationMs }: Attempt): boolean {
    const pause = this.pauseDetector.getOngoingPause();
    return pause !== null && pause.startMs < startMs + minDurationMs;
  }

  private isLastLine({ sentenceIndex }: Attempt, lineIndex: number): boolean {
    return lineIndex === this.getFirstLineIndex(sentenceIndex + 1) - 1;
  }

  /** The line count for a `sentenceIndex` after the last. */
  private getFirstLineIndex(sentenceIndex: number): number {
    return findLineIndexAtOffset(this.state.layout, this.script.parsed.sentences[sentenceIndex]?.start ?? Infinity);
  }
}
