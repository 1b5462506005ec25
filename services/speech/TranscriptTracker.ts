import type { RecognitionResult } from '@/services/platform/SpeechRecognizer';
import { findSpeechTokens, type SpeechToken } from '@/services/speech/speechTokens';

/** A recognizer rewrites its last few words often. Changes further back are ignored, which bounds the work. */
export const MAX_REVISED_TOKEN_COUNT = 8;
/** A result that adds more characters than this is read only at its end. */
const MAX_UNREAD_LENGTH = 400;
const ANCHOR_LENGTH = 12;
const MAX_ANCHOR_SHIFT = 40;
/** Results that are this far apart have a pause between them. */
const MIN_PAUSE_MS = 600;
/** Tokens that arrive together were spoken about this far apart. */
const TOKEN_DURATION_MS = 350;

export interface Transcript extends RecognitionResult {
  atMs: number;
}

export interface HeardToken extends SpeechToken {
  /** When the recognizer first reported this token, or the one that it replaced. */
  atMs: number;
  isAfterPause: boolean;
}

/** Takes back the last `removedCount` tokens, then appends `addedTokens`. */
export interface TokenChanges {
  removedCount: number;
  addedTokens: HeardToken[];
}

function countCommonTokens(first: SpeechToken[], second: SpeechToken[]): number {
  const index = first.findIndex((token, tokenIndex) => token.key !== second.at(tokenIndex)?.key);
  return index === -1 ? first.length : index;
}

/** Turns results, whether per utterance or cumulative, into one sequence of tokens. */
export class TranscriptTracker {
  private previous: Transcript = { atMs: -Infinity, text: '', isFinal: true };
  /** The last tokens of `previous`, which the next result may revise. */
  private tail: HeardToken[] = [];
  /** The offset of `tail` in `previous.text`, or 0 when no token precedes it. */
  private tailStart = 0;

  findChanges(transcript: Transcript): TokenChanges {
    const { atMs, text, isFinal } = transcript;
    // iOS can end an utterance with an empty result, which takes back nothing.
    if (text === '') {
      if (isFinal) this.previous = { ...this.previous, isFinal };
      return { removedCount: 0, addedTokens: [] };
    }
    let tokens = this.readTokens(text, this.findTailStart(text));
    if (this.isNewUtterance(transcript, tokens)) {
      this.tail = [];
      tokens = this.readTokens(text, 0);
    }

    const { tail, previous } = this;
    const isAfterPause = previous.isFinal || atMs - previous.atMs >= MIN_PAUSE_MS;
    const tokenIntervalMs = Math.min(TOKEN_DURATION_MS, (atMs - previous.atMs) / (tokens.length - tail.length));
    const heardTokens = tokens.map(({ kind, key, start }, index) => ({
      kind,
      key,
      start,
      atMs: tail.at(index)?.atMs ?? Math.round(atMs - (tokens.length - 1 - index) * tokenIntervalMs),
      isAfterPause: tail.at(index)?.isAfterPause ?? (isAfterPause && index === tail.length),
    }));
    this.previous = transcript;
    this.tail = heardTokens.slice(-MAX_REVISED_TOKEN_COUNT);
    if (heardTokens.length > this.tail.length) this.tailStart = this.tail[0].start;

    const commonCount = countCommonTokens(tail, tokens);
    return { removedCount: tail.length - commonCount, addedTokens: heardTokens.slice(commonCount) };
  }

  private readTokens(text: string, startOffset: number): SpeechToken[] {
    this.tailStart = Math.max(startOffset, text.length - MAX_UNREAD_LENGTH);
    return findSpeechTokens(text, this.tailStart);
  }

  /** A revision of earlier text shifts the tail, so it is found again by the characters before it or at its start. */
  private findTailStart(text: string): number {
    const { tailStart, previous } = this;
    if (tailStart === 0) return 0;
    const before = previous.text.slice(Math.max(0, tailStart - ANCHOR_LENGTH), tailStart);
    const after = previous.text.slice(tailStart, tailStart + ANCHOR_LENGTH);
    for (let shift = 0; shift <= MAX_ANCHOR_SHIFT; shift++) {
      for (const offset of [tailStart + shift, Math.max(0, tailStart - shift)]) {
        if (text.endsWith(before, offset) || text.startsWith(after, offset)) return offset;
      }
    }
    const removedLength = Math.max(0, previous.text.length - text.length);
    return Math.max(0, tailStart - removedLength);
  }

  private isNewUtterance({ text, isFinal }: Transcript, tailTokens: SpeechToken[]): boolean {
    const { previous, tail } = this;
    const isMuchShorter = text.length < previous.text.length / 2;
    // After a final result, only a cumulative recognizer repeats what it had.
    if (previous.isFinal) return isMuchShorter || countCommonTokens(tail, tailTokens) < tail.length;
    // Some recognizers begin an utterance without finalizing the one before.
    return !isFinal && isMuchShorter && tail.length > 2;
  }
}
