import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { getCharacterMetrics, SPACE_WIDTH_EM, type CharacterMetrics } from '@/services/prompter/characterMetrics';
import { getTextDirection, type TextDirection } from '@/services/scripts/textDirection';

const PARAGRAPH_PATTERN = /\S.*/g;

/** A run of text with no line break opportunity inside, usually a word. Offsets are in UTF-16 code units. */
export interface Segment {
  start: number;
  end: number;
  widthEm: number;
}

interface Paragraph {
  direction: TextDirection;
  segments: Segment[];
}

function isBreakForbidden(before: CharacterMetrics, after: CharacterMetrics): boolean {
  return before.breakAfter === 'forbidden' || after.breakBefore === 'forbidden';
}

function isBreakAllowed(before: CharacterMetrics, after: CharacterMetrics, hasSpace: boolean): boolean {
  const hasOpportunity = hasSpace || before.breakAfter === 'allowed' || after.breakBefore === 'allowed';
  return hasOpportunity && !isBreakForbidden(before, after);
}

/** Measures a text once, in em, so that a new text size or column width only has to refill the lines. */
export class TextSegmenter {
  readonly paragraphs: Paragraph[];
  private readonly metricsCache = new Map<string, CharacterMetrics>();

  constructor(readonly text: string) {
    this.paragraphs = Array.from(text.matchAll(PARAGRAPH_PATTERN), (match) => ({
      direction: getTextDirection(match[0]),
      segments: this.findSegments(match[0], match.index),
    }));
  }

  /** Splits `segment` between grapheme clusters, into parts of about `maxWidthEm` at most. */
  splitSegment(segment: Segment, maxWidthEm: number): Segment[] {
    const parts: Segment[] = [];
    for (const cluster of this.findClusters(segment)) {
      const part = parts.at(-1);
      if (part === undefined || part.widthEm + cluster.widthEm > maxWidthEm) parts.push(cluster);
      else extendSegment(part, cluster.end, cluster.widthEm);
    }
    return parts;
  }

  private findSegments(paragraphText: string, paragraphStart: number): Segment[] {
    let segment: Segment = { start: paragraphStart, end: paragraphStart, widthEm: 0 };
    const segments = [segment];
    let previous: CharacterMetrics | null = null;
    let end = paragraphStart;
    for (const character of paragraphText) {
      const start = end;
      end += character.length;
      const metrics = this.getMetrics(character);
      if (metrics.isSpace) continue;
      const hasSpace = segment.end < start;
      if (previous !== null && isBreakAllowed(previous, metrics, hasSpace)) {
        segment = { start, end, widthEm: metrics.widthEm };
        segments.push(segment);
      } else {
        extendSegment(segment, end, metrics.widthEm + (hasSpace ? SPACE_WIDTH_EM : 0));
      }
      // A combining mark keeps the break rule of its base character.
      if (metrics.widthEm > 0) previous = metrics;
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
