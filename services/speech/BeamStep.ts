import {
  AD_LIB_END_COST,
  AD_LIB_START_COST,
  AD_LIB_TOKEN_COST,
  getDeletionCost,
  getInsertionCost,
  getInterruptionCost,
  getJumpCost,
  getMatchScore,
  MAX_DELETION_COST,
} from '@/services/speech/readingModel';
import type { ScriptToken, SpokenScript } from '@/services/speech/SpokenScript';
import type { HeardToken } from '@/services/speech/TranscriptTracker';

// These limits make the work for a token independent of the script's length.
const MAX_PATH_COUNT = 16;
const MAX_SCORE_GAP = 14;
const JUMP_SENTENCES_PER_SIDE = 4;
const JUMP_OCCURRENCES_PER_SIDE = 6;

/** A token whose match scores less than this is passed, but not taken as recognized. */
const MIN_MATCH_SCORE = 1.5;

/** One explanation of everything heard, as a linked list with a step for each heard token. */
export interface Path {
  previous: Path | null;
  step: 'seek' | 'read' | 'insertion' | 'adLib';
  /** The index of the next script token. */
  position: number;
  /** `position` after the last recognized token. */
  matchedPosition: number;
  score: number;
  atMs: number;
}

/** One step of a Viterbi beam search: it explains one more heard token. */
export class BeamStep {
  private readonly pathsByState = new Map<number, Path>();
  private readonly matchScores = new Map<ScriptToken, number>();
  private bestScore = -Infinity;

  constructor(
    private readonly script: SpokenScript,
    private readonly heard: HeardToken,
  ) {}

  /** `paths` and the result are sorted best first. */
  extendPaths(paths: Path[]): Path[] {
    for (const path of paths) this.addContinuations(path);
    this.addJumps(paths.find(({ step }) => step === 'adLib'));
    this.addJumps(paths.find(({ step }) => step !== 'adLib'));
    return [...this.pathsByState.values()]
      .filter(({ score }) => score > this.bestScore - MAX_SCORE_GAP)
      .sort((first, second) => second.score - first.score)
      .filter((path, rank) => rank < MAX_PATH_COUNT || this.endsWithRareMatch(path));
  }

  /** A far jump starts with a low score, and needs a few more tokens to overtake the nearby paths. */
  private endsWithRareMatch({ step, position }: Path): boolean {
    const token = this.script.tokens[position - 1];
    return step === 'read' && token.key === this.heard.key && token.occurrences.length <= JUMP_OCCURRENCES_PER_SIDE;
  }

  private addContinuations(path: Path): void {
    const { heard } = this;
    const { tokens } = this.script;
    const { position } = path;
    const interruptionCost = getInterruptionCost(heard, tokens[position]);
    if (path.step === 'adLib') {
      this.addPath(path, 'adLib', position, AD_LIB_TOKEN_COST);
    } else {
      this.addPath(path, 'adLib', position, AD_LIB_START_COST + interruptionCost);
      this.addPath(path, 'insertion', position, getInsertionCost(heard, tokens[position - 1]));
    }

    const returnCost = path.step === 'adLib' ? AD_LIB_END_COST + interruptionCost : 0;
    let deletionCost = 0;
    for (let index = position; index < tokens.length && deletionCost <= MAX_DELETION_COST; index++) {
      this.addReading(path, tokens[index], returnCost + deletionCost);
      deletionCost += getDeletionCost(heard, tokens[index]);
    }
  }

  private addJumps(path: Path | undefined): void {
    if (path === undefined) return;
    const { script, heard } = this;
    const nextToken = script.tokens[Math.min(path.position, script.tokens.length - 1)];
    const targets = [
      ...script.findNearestOccurrences(heard.key, nextToken, JUMP_OCCURRENCES_PER_SIDE),
      ...script.findNearestSentenceStarts(nextToken, JUMP_SENTENCES_PER_SIDE),
    ];
    // An ad-lib has already broken off its sentence.
    const interruptionCost = getInterruptionCost(heard, path.step === 'adLib' ? undefined : nextToken);
    for (const target of targets) this.addReading(path, target, interruptionCost + getJumpCost(nextToken, target));
  }

  private addReading(path: Path, token: ScriptToken, cost: number): void {
    const matchScore = this.matchScores.get(token) ?? getMatchScore(this.heard, token, this.script.tokens.length);
    this.matchScores.set(token, matchScore);
    this.addPath(path, 'read', token.index + 1, cost, matchScore);
  }

  /** Keeps the best path into each state: a position, on or off the script. */
  private addPath(previous: Path, step: Path['step'], position: number, cost: number, matchScore = 0): void {
    const score = previous.score + matchScore - cost;
    if (score <= this.bestScore - MAX_SCORE_GAP) return;
    const state = step === 'adLib' ? 2 * position + 1 : 2 * position;
    if (score <= (this.pathsByState.get(state)?.score ?? -Infinity)) return;

    const matchedPosition = matchScore > MIN_MATCH_SCORE ? position : previous.matchedPosition;
    this.pathsByState.set(state, { previous, step, position, matchedPosition, score, atMs: this.heard.atMs });
    this.bestScore = Math.max(this.bestScore, score);
  }
}
