import { z } from 'zod';

import type { ParsedScript } from '@/services/scriptText/parseScript';
import type { SentenceAnchors } from '@/services/scriptText/SentenceAnchors';
import { findRangeIndex } from '@/services/scriptText/TextRange';

/** In sentences. The far ones bound the way back after a large deletion, without storing every sentence. */
const FALLBACK_DISTANCES = [1, 2, 3, 4, 6, 9, 14, 24, 48, 128];

/** A position that can be stored, and found again in an edited script. */
export const textPositionSchema = z.object({
  /** Null at the end of the script. */
  sentenceAnchor: z.string().nullable(),
  offsetInSentence: z.int().nonnegative(),
  /** Of earlier sentences, nearest first. */
  fallbackAnchors: z.array(z.string()),
});
export type TextPosition = z.infer<typeof textPositionSchema>;

/** It belongs to no sentence, so an opening that is added later is not skipped. */
export const SCRIPT_START: TextPosition = { sentenceAnchor: null, offsetInSentence: 0, fallbackAnchors: [] };

interface AnchoredScript {
  parsed: ParsedScript;
  anchors: SentenceAnchors;
}

export function createTextPosition({ parsed: { sentences }, anchors }: AnchoredScript, offset: number): TextPosition {
  const sentenceIndex = findRangeIndex(sentences, offset);
  const sentence = sentences.at(sentenceIndex);
  return {
    sentenceAnchor: sentence ? anchors.createAnchor(sentenceIndex) : null,
    offsetInSentence: sentence ? Math.max(0, offset - sentence.start) : 0,
    fallbackAnchors: FALLBACK_DISTANCES.filter((distance) => distance <= sentenceIndex).map((distance) =>
      anchors.createAnchor(sentenceIndex - distance),
    ),
  };
}

/** When its sentence was reworded or deleted, returns the end of an earlier one, so that no unread word is skipped. */
export function findOffset({ parsed: { sentences }, anchors }: AnchoredScript, position: TextPosition): number {
  const sentenceIndex = position.sentenceAnchor === null ? null : anchors.findSentenceIndex(position.sentenceAnchor);
  if (sentenceIndex !== null) {
    const { start, end } = sentences[sentenceIndex];
    return Math.min(start + position.offsetInSentence, end - 1);
  }
  for (const anchor of position.fallbackAnchors) {
    const earlierIndex = anchors.findSentenceIndex(anchor);
    if (earlierIndex !== null) return sentences[earlierIndex].end;
  }
  return 0;
}
