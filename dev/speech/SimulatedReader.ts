import { sha256 } from '@noble/hashes/sha2.js';

import type { RecognitionResult } from '@/services/platform/SpeechRecognizer';
import { parseScript } from '@/services/scriptText/parseScript';
import { maskNotes } from '@/services/scriptText/scriptMarks';
import { findRangeIndex, type TextRange } from '@/services/scriptText/TextRange';

/** `repeat` and `skip` take one step each, a pause; the others last for as long as they are passed. */
export const READER_BEHAVIORS = ['read', 'adLib', 'repeat', 'skip', 'silent'] as const;
export type ReaderBehavior = (typeof READER_BEHAVIORS)[number];

/** 150 words a minute. */
export const READER_STEP_MS = 400;

const SKIPPED_SENTENCE_COUNT = 2;
const DEFAULT_AD_LIB = 'Sorry, somebody just rang my doorbell, probably another parcel for our neighbours';
const DELETION_RATE = 0.04;
const SUBSTITUTION_RATE = 0.08;
const INSERTION_RATE = 0.03;

interface Word extends TextRange {
  text: string;
  sentenceIndex: number;
}

function splitWords(text: string): Intl.SegmentData[] {
  return [...new Intl.Segmenter('en', { granularity: 'word' }).segment(text)].filter(({ isWordLike }) => isWordLike);
}

/** A person who reads a script aloud, as a recognizer that gets 15% of the words wrong reports it. */
export class SimulatedReader {
  private words: Word[];
  private readonly adLibWords: string[];
  private randomBytes: Uint8Array;
  private wordIndex = 0;
  private adLibIndex = 0;
  private utterance: string[] = [];
  private previousBehavior: ReaderBehavior = 'read';
  private isAtSentenceEnd = false;

  constructor(script: string, randomSeed = 0, adLib = DEFAULT_AD_LIB) {
    this.randomBytes = Uint8Array.of(randomSeed);
    const { sentences } = parseScript(script);
    this.words = splitWords(maskNotes(script)).map(({ segment, index }) => ({
      text: segment,
      start: index,
      end: index + segment.length,
      sentenceIndex: findRangeIndex(sentences, index),
    }));
    this.adLibWords = splitWords(adLib).map(({ segment }) => segment);
  }

  /** The end of the last word read. */
  get characterOffset(): number {
    return this.words[this.wordIndex - 1]?.end ?? 0;
  }

  get isFinished(): boolean {
    return this.wordIndex === this.words.length;
  }

  /** Call it before reading. */
  omitSentences(sentenceIndices: ReadonlySet<number>): void {
    this.words = this.words.filter(({ sentenceIndex }) => !sentenceIndices.has(sentenceIndex));
  }

  seekToOffset(characterOffset: number): void {
    this.wordIndex = findRangeIndex(this.words, characterOffset);
    this.utterance = [];
  }

  /** Says one word or pauses. Returns the recognizer's result, if it has one. */
  takeStep(behavior: ReaderBehavior): RecognitionResult | null {
    const needsPause = this.utterance.length > 0 && (this.isAtSentenceEnd || behavior !== this.previousBehavior);
    this.previousBehavior = behavior;
    this.isAtSentenceEnd = false;
    if (behavior === 'repeat') this.moveBySentences(0);
    if (behavior === 'skip') this.moveBySentences(SKIPPED_SENTENCE_COUNT + 1);
    if (needsPause) return this.endUtterance();
    if (behavior === 'adLib') return this.sayWord(this.getNextAdLibWord());
    if (behavior !== 'read' || this.isFinished) return null;

    const word = this.words[this.wordIndex++];
    this.isAtSentenceEnd = this.words[this.wordIndex]?.sentenceIndex !== word.sentenceIndex;
    return this.sayWord(word.text);
  }

  private moveBySentences(sentenceCount: number): void {
    const currentIndex = this.words[this.wordIndex - 1]?.sentenceIndex ?? 0;
    const targetIndex = Math.min(currentIndex + sentenceCount, this.words.at(-1)?.sentenceIndex ?? 0);
    this.wordIndex = this.words.filter(({ sentenceIndex }) => sentenceIndex < targetIndex).length;
  }

  private getRandom(): number {
    this.randomBytes = sha256(this.randomBytes);
    return this.randomBytes[0] / 256;
  }

  private getNextAdLibWord(): string {
    return this.adLibWords[this.adLibIndex++ % this.adLibWords.length];
  }

  private sayWord(word: string): RecognitionResult | null {
    if (this.getRandom() < DELETION_RATE) return null;
    this.utterance.push(this.getRandom() < SUBSTITUTION_RATE ? this.getNextAdLibWord() : word.toLowerCase());
    if (this.getRandom() < INSERTION_RATE) this.utterance.push(this.getNextAdLibWord());
    return { text: this.utterance.join(' '), isFinal: false };
  }

  private endUtterance(): RecognitionResult {
    return { text: this.utterance.splice(0).join(' '), isFinal: true };
  }
}
