import { parseScript } from '@/services/scriptText/parseScript';
import { findRangeIndex } from '@/services/scriptText/TextRange';
import { BeamStep, type Path } from '@/services/speech/BeamStep';
import { findSentenceReadings, type SentenceReading } from '@/services/speech/sentenceReadings';
import { SpokenScript } from '@/services/speech/SpokenScript';
import { MAX_REVISED_TOKEN_COUNT, TranscriptTracker, type Transcript } from '@/services/speech/TranscriptTracker';

/** A change of position up to this many tokens is ordinary progress or a revised result; a larger one is a jump. */
const MAX_DRIFT_TOKEN_COUNT = 3;
const MIN_JUMP_MARGIN = 1;
/** This many unrecognized tokens may be the start of an ad-lib, so they do not move the position. */
const MAX_WITHHELD_TOKEN_COUNT = 3;

function getReachedPosition({ step, position, matchedPosition }: Path): number {
  return step === 'adLib' ? matchedPosition : Math.max(matchedPosition, position - MAX_WITHHELD_TOKEN_COUNT);
}

/** Follows a reader through a script, by the model in readingModel.ts. */
export class SpeechAligner {
  private tracker = new TranscriptTracker();
  /** The paths, best first, after each token that can still be revised and before the first of them. */
  private beams: Path[][] = [];
  private position = 0;
  private characterOffset = 0;

  constructor(private readonly script: SpokenScript) {
    this.seekToOffset(0);
  }

  /** True while the last words heard are not in the script. */
  get isOffScript(): boolean {
    const { step, previous } = this.getPaths()[0];
    return step === 'adLib' && previous?.step === 'adLib';
  }

  get isFinished(): boolean {
    return this.position === this.script.tokens.length;
  }

  /** Returns the character offset that the reader has reached. */
  alignTranscript(transcript: Transcript): number {
    if (this.script.tokens.length === 0) return this.characterOffset;
    const { removedCount, addedTokens } = this.tracker.findChanges(transcript);
    // A seek leaves fewer beams than the tracker has tokens. Revisions of what was heard before it no longer count.
    const staleCount = Math.max(0, removedCount - (this.beams.length - 1));
    this.beams.length -= removedCount - staleCount;
    for (const token of addedTokens.slice(staleCount)) {
      this.beams.push(new BeamStep(this.script, token).extendPaths(this.getPaths()));
    }
    this.beams = this.beams.slice(-MAX_REVISED_TOKEN_COUNT - 1);

    const position = this.choosePosition();
    if (position !== this.position) this.characterOffset = position === 0 ? 0 : this.script.tokens[position - 1].end;
    this.position = position;
    return this.characterOffset;
  }

  /** Expects the reader at `characterOffset`, whatever was heard before. */
  seekToOffset(characterOffset: number): void {
    const previous = this.beams.at(-1)?.[0] ?? null;
    this.position = findRangeIndex(this.script.tokens, characterOffset);
    this.characterOffset = characterOffset;
    this.beams = [
      [
        {
          previous,
          step: 'seek',
          position: this.position,
          matchedPosition: this.position,
          score: 0,
          atMs: previous?.atMs ?? 0,
        },
      ],
    ];
  }

  /** Call this when the recognizer restarts, so that its next result is not taken for a revision. */
  endUtterance(): void {
    this.tracker = new TranscriptTracker();
  }

  /** When each sentence was read, on the clock of `Transcript.atMs`. */
  getReadings(): SentenceReading[] {
    return findSentenceReadings(this.script, this.getPaths()[0]);
  }

  private getPaths(): Path[] {
    return this.beams[this.beams.length - 1];
  }

  /** Jumps only on clear evidence, and otherwise never goes back. */
  private choosePosition(): number {
    const paths = this.getPaths();
    const nearPath = paths.find((path) => Math.abs(getReachedPosition(path) - this.position) <= MAX_DRIFT_TOKEN_COUNT);
    const isJump = nearPath === undefined || paths[0].score - nearPath.score > MIN_JUMP_MARGIN;
    return isJump ? getReachedPosition(paths[0]) : Math.max(this.position, getReachedPosition(nearPath));
  }
}

export function createSpeechAligner(script: string): SpeechAligner {
  return new SpeechAligner(new SpokenScript(parseScript(script)));
}
