import type { Path } from '@/services/speech/BeamStep';
import type { ScriptToken, SpokenScript } from '@/services/speech/SpokenScript';

/** From the start of a word to its first appearance in a result. */
const RECOGNITION_DELAY_MS = 450;
const MIN_COMPLETE_FRACTION = 0.8;
/** An attempt with fewer recognized tokens is more likely part of an ad-lib. */
const MIN_MATCH_COUNT = 2;
/** Going back to this token or an earlier one restarts the sentence. Going back less far is a stumble within it. */
const MAX_RESTART_INDEX = 1;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** One attempt at a sentence. Speech between two readings is an ad-lib. */
export interface SentenceReading extends TimeRange {
  sentenceIndex: number;
  isComplete: boolean;
}

/** Consecutive tokens of one sentence, and when the first and the last were heard. */
interface TokenRun extends TimeRange {
  firstToken: ScriptToken;
  lastToken: ScriptToken;
  matchCount: number;
}

function listSteps(lastStep: Path): Path[] {
  const steps: Path[] = [];
  for (let step: Path | null = lastStep; step !== null; step = step.previous) steps.push(step);
  return steps.reverse();
}

function continuesRun({ lastToken }: TokenRun, token: ScriptToken): boolean {
  if (token.sentenceIndex !== lastToken.sentenceIndex) return false;
  return token.index > lastToken.index || token.indexInSentence > MAX_RESTART_INDEX;
}

function findTokenRuns(script: SpokenScript, steps: Path[]): TokenRun[] {
  const runs: TokenRun[] = [];
  for (const { position, matchedPosition, atMs } of steps.filter(({ step }) => step === 'read')) {
    const token = script.tokens[position - 1];
    let run = runs.at(-1);
    if (run === undefined || !continuesRun(run, token)) {
      run = { firstToken: token, lastToken: token, startMs: atMs, endMs: atMs, matchCount: 0 };
      runs.push(run);
    }
    run.lastToken = token;
    run.endMs = atMs;
    if (matchedPosition === position) run.matchCount++;
  }
  return runs;
}

function convertToReadings(script: SpokenScript, runs: TokenRun[]): SentenceReading[] {
  return runs.flatMap(({ firstToken, lastToken, matchCount, startMs, endMs }) => {
    const { sentenceIndex } = firstToken;
    const readFraction = (lastToken.index - firstToken.index + 1) / script.tokensBySentence[sentenceIndex].length;
    const isComplete = readFraction >= MIN_COMPLETE_FRACTION;
    return isComplete || matchCount >= MIN_MATCH_COUNT ? [{ sentenceIndex, isComplete, startMs, endMs }] : [];
  });
}

/** Unrecognized speech in place of the opening sentence may be that sentence, so it must not pass for a lead-in. */
function findUnrecognizedOpening(
  script: SpokenScript,
  steps: Path[],
  firstReading?: SentenceReading,
): SentenceReading[] {
  const openingSteps = steps.filter(({ step, atMs }) => step !== 'seek' && atMs < (firstReading?.startMs ?? Infinity));
  if (openingSteps.length === 0) return [];
  const expectedToken = script.tokens.at(openingSteps[0].position);
  if (expectedToken === undefined || firstReading?.sentenceIndex !== expectedToken.sentenceIndex + 1) return [];
  const endMs = openingSteps[openingSteps.length - 1].atMs;
  return [{ sentenceIndex: expectedToken.sentenceIndex, isComplete: false, startMs: openingSteps[0].atMs, endMs }];
}

/** The readings along `path`, in time order and without overlap. */
export function findSentenceReadings(script: SpokenScript, path: Path): SentenceReading[] {
  const steps = listSteps(path);
  const recognizedReadings = convertToReadings(script, findTokenRuns(script, steps));
  const readings = [...findUnrecognizedOpening(script, steps, recognizedReadings.at(0)), ...recognizedReadings];
  return readings.map((reading, index) => ({
    ...reading,
    startMs: Math.max(0, readings[index - 1]?.endMs ?? 0, reading.startMs - RECOGNITION_DELAY_MS),
    endMs: Math.max(0, reading.endMs),
  }));
}
