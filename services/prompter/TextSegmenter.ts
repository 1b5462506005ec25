import { graphemeSegments } from 'unicode-segmenter/grapheme';

import type { WordBreaker } from '@/services/platform/WordBreaker';
import {
  getCharacterMetrics,
  SPACE_WIDTH_EM,
  type CharacterMetrics,
  type SpaceKind,
} from '@/services/prompter/characterMetrics';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import { findTextBlocks, type TextBlock } from '@/services/prompter/textBlocks';
import type { TextRange } from '@/services/scriptText/TextRange';
import { UNSPACED_PATTERN } from '@/services/scriptText/unspacedWriting';

/** A word joiner, which is as invisible as the delimiter that it replaces. */
const DELIMITER_PLACEHOLDER = '\u2060';

/** A run of text with no line break opportunity inside, usually a word. */
export interface Segment extends TextRange {
  widthEm: number;
}

/** A phrase keeps together the words around a no-break space, and a Japanese word with its endings and particles. */
type SegmentUnit = 'phrase' | 'word';

function isBreakForbidden(before: CharacterMetrics, after: CharacterMetrics): boolean {
  return before.breakAfter === 'forbidden' || after.breakBefore === 'forbidden';
}

function isBreakAllowed(before: CharacterMetrics, after: CharacterMetrics, isBetweenWords: boolean): boolean {
  return (isBetweenWords || before.breakAfter === 'allowed') && !isBreakForbidden(before, after);
}

function canStartUnspacedUnit(before: CharacterMetrics | null, after: CharacterMetrics, unit: SegmentUnit): boolean {
  return (after.isUnspaced || before?.isUnspaced === true) && (unit === 'word' || !after.isHiragana);
}

/** Measures a script once, in em, so that a new text size or column width only has to refill the lines. */
export class TextSegmenter {
  /** The script's text, with the delimiters of marks replaced. */
  readonly text: string;
  readonly blocks: (TextBlock & { segments: Segment[] })[];
  private readonly wordStarts: Set<number>;
  private readonly metricsCache = new Map<string, CharacterMetrics>();

  constructor(script: PrompterScript, wordBreaker: WordBreaker) {
    const parts = script.parsed.spans.map(({ start, end, isDelimiter }) =>
      isDelimiter ? DELIMITER_PLACEHOLDER.repeat(end - start) : script.text.slice(start, end),
    );
    this.text = parts.join('').slice(0, script.text.length);
    this.wordStarts = new Set(UNSPACED_PATTERN.test(this.text) ? wordBreaker.findWordStarts(this.text) : []);
    this.blocks = findTextBlocks(script).map((block) => ({ ...block, segments: this.findSegments(block, 'phrase') }));
  }

  splitIntoWords(segment: Segment): Segment[] {
    return this.findSegments(segment, 'word');
  }

  /** Splits `segment` between grapheme clusters, into parts of about `maxWidthEm` at most. */
  splitWord(segment: Segment, maxWidthEm: number): Segment[] {
    const parts: Segment[] = [];
    for (const cluster of this.findClusters(segment)) {
      const part = parts.at(-1);
      if (part === undefined || part.widthEm + cluster.widthEm > maxWidthEm) parts.push(cluster);
      else extendSegment(part, cluster.end, cluster.widthEm);
    }
    return parts;
  }

  private findSegments(range: TextRange, unit: SegmentUnit): Segment[] {
    const segments: Segment[] = [];
    let previous: CharacterMetrics | null = null;
    let spaceKind: SpaceKind | null = null;
    let end = range.start;
    for (const character of this.text.slice(range.start, range.end)) {
      const start = end;
      end += character.length;
      if (character === DELIMITER_PLACEHOLDER) continue;
      const metrics = this.getMetrics(character);
      if (metrics.spaceKind !== null) {
        if (spaceKind !== 'breaking') spaceKind = unit === 'word' ? 'breaking' : metrics.spaceKind;
        continue;
      }
      const isBetweenWords =
        spaceKind === 'breaking' || (canStartUnspacedUnit(previous, metrics, unit) && this.wordStarts.has(start));
      if (previous === null || isBreakAllowed(previous, metrics, isBetweenWords)) {
        segments.push({ start, end, widthEm: metrics.widthEm });
      } else {
        extendSegment(segments[segments.length - 1], end, metrics.widthEm + (spaceKind === null ? 0 : SPACE_WIDTH_EM));
      }
      spaceKind = null;
      // A combining mark keeps the break rule of its base character.
      if (metrics.widthEm > 0 || previous === null) previous = metrics;
    }
    return segments;
  }

  /** Grapheme clusters, joined where a break between them is forbidden. */
  private findClusters(segment: Segment): Segment[] {
    const clusters: Segment[] = [];
    let previous: CharacterMetrics | null = null;
    for (const grapheme of graphemeSegments(this.text.slice(segment.start, segment.end))) {
      const start = segment.start + grapheme.index;
      const end = start + grapheme.segment.length;
      const allMetrics = Array.from(grapheme.segment, (character) => this.getMetrics(character));
      const widthEm = allMetrics.reduce((sum, metrics) => sum + metrics.widthEm, 0);
      if (previous === null || !isBreakForbidden(previous, allMetrics[0])) clusters.push({ start, end, widthEm });
      else extendSegment(clusters[clusters.length - 1], end, widthEm);
      previous = allMetrics[0];
    }
    return clusters;
  }

  private getMetrics(character: string): CharacterMetrics {
    let metrics = this.metricsCache.get(character);
    if (metrics === undefined) {
      metrics = getCharacterMetrics(character);
      this.metricsCache.set(character, metrics);
    }
    return metrics;
  }
}

function extendSegment(segment: Segment, end: number, addedWidthEm: number): void {
  segment.end = end;
  segment.widthEm += addedWidthEm;
}
