import type { ParsedScript } from '@/services/scriptText/parseScript';
import { maskNotes } from '@/services/scriptText/scriptMarks';
import { findRangeIndex, type TextRange } from '@/services/scriptText/TextRange';
import { findSpeechTokens, type SpeechToken } from '@/services/speech/speechTokens';

/** The range takes in the punctuation and spaces that follow the token within its sentence. */
export interface ScriptToken extends SpeechToken, TextRange {
  index: number;
  sentenceIndex: number;
  indexInSentence: number;
  /** Every token of the script that has this key, in order. */
  occurrences: ScriptToken[];
}

function sliceAround<Item>(items: Item[], index: number, countPerSide: number): Item[] {
  return items.slice(Math.max(0, index - countPerSide), index + countPerSide + 1);
}

/** A script's spoken tokens, indexed so that no look-up grows with its length. */
export class SpokenScript {
  readonly tokens: ScriptToken[] = [];
  readonly tokensBySentence: ScriptToken[][];
  private readonly tokensByKey = new Map<string, ScriptToken[]>();

  constructor({ body, sentences }: ParsedScript) {
    const spokenText = maskNotes(body);
    this.tokensBySentence = sentences.map(({ start, end }, sentenceIndex) =>
      findSpeechTokens(spokenText.slice(start, end)).map((token, indexInSentence, sentenceTokens) => {
        const nextToken = sentenceTokens.at(indexInSentence + 1);
        return this.addToken({
          kind: token.kind,
          key: token.key,
          start: start + token.start,
          end: nextToken === undefined ? end : start + nextToken.start,
          index: this.tokens.length,
          sentenceIndex,
          indexInSentence,
          occurrences: this.tokensByKey.get(token.key) ?? [],
        });
      }),
    );
  }

  findNearestOccurrences(key: string, center: ScriptToken, countPerSide: number): ScriptToken[] {
    const occurrences = this.tokensByKey.get(key) ?? [];
    return sliceAround(occurrences, findRangeIndex(occurrences, center.start), countPerSide);
  }

  findNearestSentenceStarts(center: ScriptToken, countPerSide: number): ScriptToken[] {
    return sliceAround(this.tokensBySentence, center.sentenceIndex, countPerSide).flatMap((tokens) =>
      tokens.slice(0, 1),
    );
  }

  private addToken(token: ScriptToken): ScriptToken {
    this.tokens.push(token);
    token.occurrences.push(token);
    this.tokensByKey.set(token.key, token.occurrences);
    return token;
  }
}
