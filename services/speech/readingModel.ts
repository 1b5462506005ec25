// A hidden Markov model of a reader and a recognizer. A score is a natural logarithm: how much likelier the heard
// tokens are under one explanation than as unrelated speech. A cost is the negative logarithm of a probability.
import type { SpeechToken } from '@/services/speech/speechTokens';
import type { ScriptToken } from '@/services/speech/SpokenScript';
import type { HeardToken } from '@/services/speech/TranscriptTracker';

const SUBSTITUTION_COST = 1.7;
const INSERTION_COST = 1.5;
const DELETION_COST = 2.4;
export const MAX_DELETION_COST = 2 * DELETION_COST;

// "$1,800" and "one thousand eight hundred dollars" align in any language, because edits at a numeral are cheap.
const NUMERAL_WORD_COST = 0.7;
const NUMERAL_DELETION_COST = 0.3;

export const AD_LIB_START_COST = 2;
export const AD_LIB_TOKEN_COST = 0.1;
export const AD_LIB_END_COST = 1;
const NO_PAUSE_COST = 4;
const MID_SENTENCE_COST = 1;

const RESTART_COST = 1.5;
const JUMP_COST = 3.7;
const JUMP_DECAY_EXPONENT = 3;
const TYPICAL_JUMP_SENTENCE_COUNT = 4;
/** Beyond some distance, every target is as likely as any other. */
const MAX_JUMP_DISTANCE_COST = 10;
/** For each token between a jump's target and the start of its sentence. */
const JUMP_DEPTH_COST = 2;
const MAX_JUMP_DEPTH_COST = 6;

const INFORMATION_BY_KIND = { numeral: 2, character: 5 };
const BASE_WORD_INFORMATION = 2;
const INFORMATION_PER_LETTER = 0.8;
const MAX_WORD_INFORMATION = 8;
/** Keeps a short script from making its repeated words look common. */
const SMOOTHING_TOKEN_COUNT = 50;
const INEXACT_MATCH_FACTOR = 0.8;

/** Dice's coefficient over letter pairs, with the first and last letters counted as pairs. */
function getSimilarity(first: string, second: string): number {
  let sharedCount = Number(first[0] === second[0]) + Number(first[first.length - 1] === second[second.length - 1]);
  for (let index = 0; index < first.length - 1; index++) {
    if (second.includes(first.slice(index, index + 2))) sharedCount++;
  }
  return Math.min(1, (2 * sharedCount) / (first.length + second.length + 2));
}

/** How unlikely `token` is to be heard by chance. Long words are rare, unless this script repeats them. */
function getInformation({ kind, key, occurrences }: ScriptToken, scriptTokenCount: number): number {
  const inLanguage =
    kind === 'word'
      ? Math.min(MAX_WORD_INFORMATION, BASE_WORD_INFORMATION + INFORMATION_PER_LETTER * key.length)
      : INFORMATION_BY_KIND[kind];
  return Math.min(inLanguage, Math.log((scriptTokenCount + SMOOTHING_TOKEN_COUNT) / (occurrences.length - 1)));
}

/** The score for hearing `heard` when the reader says `token`. */
export function getMatchScore(heard: SpeechToken, token: ScriptToken, scriptTokenCount: number): number {
  if (heard.key === token.key) return getInformation(token, scriptTokenCount);
  if (heard.kind === 'numeral' || token.kind === 'numeral') return 0;
  const weight = INEXACT_MATCH_FACTOR * getSimilarity(heard.key, token.key);
  if (weight === 0) return -SUBSTITUTION_COST;
  return weight * getInformation(token, scriptTokenCount) - (1 - weight) * SUBSTITUTION_COST;
}

/** The cost of hearing a token that the script does not have after `previousToken`. */
export function getInsertionCost(heard: SpeechToken, previousToken: ScriptToken | undefined): number {
  return heard.kind === 'numeral' || previousToken?.kind === 'numeral' ? NUMERAL_WORD_COST : INSERTION_COST;
}

/** The cost of not hearing `token` before `heard`. */
export function getDeletionCost(heard: SpeechToken, token: ScriptToken): number {
  if (token.kind === 'numeral') return NUMERAL_DELETION_COST;
  return heard.kind === 'numeral' ? NUMERAL_WORD_COST : DELETION_COST;
}

/** Readers leave the script, return to it and jump mostly after a pause, and between sentences. */
export function getInterruptionCost(heard: HeardToken, nextToken: ScriptToken | undefined): number {
  const isMidSentence = nextToken !== undefined && nextToken.indexInSentence > 0;
  return (heard.isAfterPause ? 0 : NO_PAUSE_COST) + (isMidSentence ? MID_SENTENCE_COST : 0);
}

/** The cost of reading `target` in place of `nextToken`. It is lowest at the start of a nearby sentence. */
export function getJumpCost(nextToken: ScriptToken, target: ScriptToken): number {
  const depthCost = Math.min(MAX_JUMP_DEPTH_COST, JUMP_DEPTH_COST * target.indexInSentence);
  const sentenceCount = Math.abs(target.sentenceIndex - nextToken.sentenceIndex);
  if (sentenceCount === 0 && target.index < nextToken.index) return RESTART_COST + depthCost;
  const distanceCost = JUMP_DECAY_EXPONENT * Math.log(1 + sentenceCount / TYPICAL_JUMP_SENTENCE_COUNT);
  return JUMP_COST + Math.min(MAX_JUMP_DISTANCE_COST, distanceCost + depthCost);
}
