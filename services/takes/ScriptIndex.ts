import { MAX_SECTION_TITLE_LENGTH, type ScriptPosition } from '@/services/protocol/takeMessages';
import type { Script } from '@/services/scripts/Script';
import { fitToLine } from '@/services/scripts/scriptExcerpts';
import { parseScript, type ParsedScript } from '@/services/scriptText/parseScript';
import { SentenceAnchors } from '@/services/scriptText/SentenceAnchors';
import type { Take, TakeReading } from '@/services/takes/Take';

/** Finds the sentences and sections that takes refer to in the present text of their script. */
export class ScriptIndex {
  private readonly indicesByAnchor = new Map<string, number | null>();

  constructor(
    readonly script: Pick<Script, 'id' | 'title' | 'body'>,
    readonly parsed: ParsedScript = parseScript(script.body),
    readonly anchors: SentenceAnchors = new SentenceAnchors(parsed),
  ) {}

  createPosition(sentenceIndex: number): ScriptPosition {
    const { sectionIndex } = this.parsed.sentences[sentenceIndex];
    return {
      scriptId: this.script.id,
      sectionNumber: sectionIndex + 1,
      sectionTitle: this.getSectionTitle(sectionIndex),
      sentenceAnchor: this.anchors.createAnchor(sentenceIndex),
    };
  }

  /** The section that holds the sentence of `position`, or else one with its title. Null when neither is left. */
  findSectionIndex({ sentenceAnchor, sectionNumber, sectionTitle }: ScriptPosition): number | null {
    const sentenceIndex = this.anchors.findSentenceIndex(sentenceAnchor);
    if (sentenceIndex !== null) return this.parsed.sentences[sentenceIndex].sectionIndex;
    const indices = [...this.parsed.sections.keys()].filter((index) => this.getSectionTitle(index) === sectionTitle);
    return indices.includes(sectionNumber - 1) ? sectionNumber - 1 : (indices.at(0) ?? null);
  }

  /** Takes count per section, from the one in which they began. */
  isNumberedInSection({ position }: Take, sectionIndex: number): boolean {
    return position?.scriptId === this.script.id && this.findSectionIndex(position) === sectionIndex;
  }

  /** The sentence of `position`, or the first of its section if it was reworded. */
  findStartIndex(position: ScriptPosition): number | null {
    const sectionIndex = this.findSectionIndex(position);
    const sectionStartIndex = this.parsed.sentences.findIndex((sentence) => sentence.sectionIndex === sectionIndex);
    return (
      this.anchors.findSentenceIndex(position.sentenceAnchor) ?? (sectionStartIndex === -1 ? null : sectionStartIndex)
    );
  }

  /** Null when the sentence of `anchor` was reworded or deleted. */
  findSentenceIndex(anchor: string): number | null {
    if (!this.indicesByAnchor.has(anchor)) this.indicesByAnchor.set(anchor, this.anchors.findSentenceIndex(anchor));
    return this.indicesByAnchor.get(anchor) ?? null;
  }

  getReadings(take: Take): TakeReading[] {
    return take.readingsByScriptId[this.script.id] ?? [];
  }

  /** The indices of the sentences with a complete reading in any of `takes`. A reworded sentence is not among them. */
  findCoveredSentences(takes: Take[]): Set<number> {
    const sentenceIndices = new Set<number>();
    for (const take of takes) {
      for (const { anchor, isComplete } of this.getReadings(take)) {
        const sentenceIndex = this.findSentenceIndex(anchor);
        if (isComplete && sentenceIndex !== null) sentenceIndices.add(sentenceIndex);
      }
    }
    return sentenceIndices;
  }

  /** Only a take that is in the gallery counts. */
  findFilmedSentences(takes: Take[]): Set<number> {
    return this.findCoveredSentences(takes.filter(({ status }) => status === 'saved'));
  }

  private getSectionTitle(sectionIndex: number): string {
    return fitToLine(this.parsed.sections[sectionIndex].title, MAX_SECTION_TITLE_LENGTH);
  }
}

/** An edit replaces the `Script`, so an entry is never stale. */
const indexesByScript = new WeakMap<Script, ScriptIndex>();

export function getScriptIndex(script: Script): ScriptIndex {
  const index = indexesByScript.get(script) ?? new ScriptIndex(script);
  indexesByScript.set(script, index);
  return index;
}
