import type { Transcript } from '@/services/speech/TranscriptTracker';

export const WORD_DURATION_MS = 400;

/** The results for one utterance that begins at `startMs`: a partial one after each word, then the final one. */
export function dictateText(text: string, startMs: number): Transcript[] {
  const words = text.split(' ');
  const partials = words.map((_, index) => ({
    atMs: startMs + (index + 1) * WORD_DURATION_MS,
    text: words.slice(0, index + 1).join(' '),
    isFinal: false,
  }));
  return [...partials, { ...partials.at(-1)!, isFinal: true }];
}
