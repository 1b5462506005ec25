import { MAX_SECTION_TITLE_LENGTH, type ScriptPosition } from '@/services/protocol/takeMessages';
import type { Script } from '@/services/scripts/Script';
import { fitToLine } from '@/services/scripts/scriptExcerpts';
import { parseScript, type ParsedScript } from '@/services/scriptText/parseScript';
import { SentenceAnchors } from '@/services/scriptText/SentenceAnchors';
import type { Take } from '@/services/takes/Take';

/** Finds the sentences and sections that takes refer to in the present text of their script. */
export class ScriptIndex {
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

  /** The sentence of `position`, or the first of its section if it was reworded. */
  findStartIndex(position: ScriptPosition): number | null {
    const sectionIndex = this.findSectionIndex(position);
    const sectionStartIndex = this.parsed.sentences.findIndex((sentence) => sentence.sectionIndex === sectionIndex);
    return (
      this.anchors.findSentenceIndex(position.sentenceAnchor) ?? (sectionStartIndex === -1 ? null : sectionStartIndex)
    );
  }

  /** The indices of the sentences that any of `takes` covers. A reworded sentence is not among them. */
  findCoveredSentences(takes: Take[]): Set<number> {
    const anchors = new Set(takes.flatMap((take) => take.coveredSentences.map(({ anchor }) => anchor)));
    return new Set([...anchors].flatMap((anchor) => this.anchors.findSentenceIndex(anchor) ?? []));
  }

  private getSectionTitle(sectionIndex: number): string {
    return fitToLine(this.parsed.sections[sectionIndex].title, MAX_SECTION_TITLE_LENGTH);
  }
}
