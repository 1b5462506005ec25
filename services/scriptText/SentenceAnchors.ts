import { str as calculateCrc32 } from 'crc-32';

import { getSpokenText, type ParsedScript } from '@/services/scriptText/parseScript';

const FIELD_SEPARATOR = '.';
/** For each field of the context: the number of the occurrence, the two near hashes and the two far ones. */
const CONTEXT_WEIGHTS = [1, 4, 4, 2, 2];

function hashText(text: string): string {
  return (calculateCrc32(text) >>> 0).toString(36);
}

/** For each index, a hash of the entries before it, back to the nearest one that satisfies `isBoundary`. */
function hashPrecedingEntries(wordHashes: string[], isBoundary: (wordHash: string) => boolean): string[] {
  let runningHash = '';
  return wordHashes.map((wordHash) => {
    const precedingHash = runningHash;
    runningHash = isBoundary(wordHash) ? wordHash : hashText(runningHash + wordHash);
    return precedingHash;
  });
}

/**
 * Identifies sentences across edits. An anchor is a string to store: a hash of the sentence's words, and hashes of its
 * context that tell repeated sentences apart. An edit changes the context, so resolve anchors with `findSentenceIndex`
 * and never compare them. Case, punctuation, cues and emphasis are no part of the words.
 */
export class SentenceAnchors {
  private readonly wordHashes: string[];
  private readonly indicesByWordHash = new Map<string, number[]>();
  /** One list for each kind of context, indexed by sentence. */
  private readonly contextHashes: string[][];
  private readonly occurrenceIndices: number[] = [];
  private indicesByContextField: Map<string, number[]> | null = null;

  constructor(script: ParsedScript) {
    this.wordHashes = script.sentences.map((sentence) => {
      const words = getSpokenText(script, sentence).replace(/[\p{P}\s]+/gu, ' ');
      return hashText(words.trim().toLowerCase());
    });
    this.wordHashes.forEach((wordHash, index) => {
      const indices = this.getIndices(wordHash);
      this.occurrenceIndices.push(indices.length);
      indices.push(index);
      this.indicesByWordHash.set(wordHash, indices);
    });
    // On each side: the sentences up to the nearest unique one, and all sentences.
    const isUnique = (wordHash: string): boolean => this.getIndices(wordHash).length === 1;
    this.contextHashes = [isUnique, () => false].flatMap((isBoundary) => [
      hashPrecedingEntries(this.wordHashes, isBoundary),
      hashPrecedingEntries([...this.wordHashes].reverse(), isBoundary).reverse(),
    ]);
  }

  createAnchor(sentenceIndex: number): string {
    return [this.wordHashes[sentenceIndex], ...this.getContext(sentenceIndex)].join(FIELD_SEPARATOR);
  }

  /** `anchor` may come from any earlier version of the script. Null when its sentence was reworded or deleted. */
  findSentenceIndex(anchor: string): number | null {
    const [wordHash, ...context] = anchor.split(FIELD_SEPARATOR);
    const indices = this.getIndices(wordHash);
    // A sentence that was repeated must match some context, or deleting it would select one of its copies.
    let bestIndex = context[0] === formatOccurrence(0, 1) ? (indices[0] ?? null) : null;
    let bestScore = 0;
    for (const index of indices.length > 1 ? this.findCopiesWithContext(wordHash, context) : indices) {
      const score = this.getContext(index).reduce(
        (sum, field, fieldIndex) => (field === context[fieldIndex] ? sum + CONTEXT_WEIGHTS[fieldIndex] : sum),
        0,
      );
      if (score <= bestScore) continue;
      bestIndex = index;
      bestScore = score;
    }
    return bestIndex;
  }

  /** The copies of a sentence that match a field of `context`, in order. Scoring all copies would be quadratic. */
  private findCopiesWithContext(wordHash: string, context: string[]): number[] {
    const indicesByField = (this.indicesByContextField ??= this.groupByContextField());
    const indices = createFieldKeys(wordHash, context).flatMap((key) => indicesByField.get(key) ?? []);
    return [...new Set(indices)].sort((first, second) => first - second);
  }

  private groupByContextField(): Map<string, number[]> {
    const indicesByField = new Map<string, number[]>();
    this.wordHashes.forEach((wordHash, index) => {
      for (const key of createFieldKeys(wordHash, this.getContext(index))) {
        const indices = indicesByField.get(key) ?? [];
        indices.push(index);
        indicesByField.set(key, indices);
      }
    });
    return indicesByField;
  }

  private getIndices(wordHash: string): number[] {
    return this.indicesByWordHash.get(wordHash) ?? [];
  }

  private getContext(sentenceIndex: number): string[] {
    const indices = this.getIndices(this.wordHashes[sentenceIndex]);
    const occurrence = formatOccurrence(this.occurrenceIndices[sentenceIndex], indices.length);
    return [occurrence, ...this.contextHashes.map((hashes) => hashes[sentenceIndex])];
  }
}

function createFieldKeys(wordHash: string, context: string[]): string[] {
  return context.map((field, fieldIndex) => `${wordHash} ${fieldIndex} ${field}`);
}

function formatOccurrence(occurrenceIndex: number, occurrenceCount: number): string {
  return `${occurrenceIndex}/${occurrenceCount}`;
}
