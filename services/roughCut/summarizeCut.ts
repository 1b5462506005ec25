import type { TakeFault } from '@/services/protocol/takeMessages';
import { getTotalDurationMs, getUsedTakes, type CutSentence } from '@/services/roughCut/createCut';
import { findUnfilmedReasons, type UnfilmedReason } from '@/services/roughCut/findUnfilmedReasons';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';

/** A take with a complete reading of `sentenceCount` sentences of a section. */
export interface TakeOption {
  take: Take;
  sentenceCount: number;
  isChosen: boolean;
}

export interface SectionSummary {
  sectionIndex: number;
  title: string;
  sentenceCount: number;
  unfilmedIndices: number[];
  /** Null when every sentence is filmed, or no take attempted the missing ones. */
  unfilmedReason: UnfilmedReason | null;
  usedTakes: Take[];
  /** Those that lie in the parts of `usedTakes` that the cut uses. */
  faults: TakeFault[];
  durationMs: number;
  /** Newest first. */
  options: TakeOption[];
}

export interface CutSummary {
  /** Only those that have a sentence. */
  sections: SectionSummary[];
  durationMs: number;
  cameraNames: string[];
  hasEstimates: boolean;
}

function addTakeOptions(sections: SectionSummary[], index: ScriptIndex, take: Take): void {
  const countedIndices = new Set<number>();
  for (const { anchor, isComplete, isChosen } of index.getReadings(take)) {
    const sentenceIndex = index.findSentenceIndex(anchor);
    if (!isComplete || sentenceIndex === null || countedIndices.has(sentenceIndex)) continue;
    countedIndices.add(sentenceIndex);
    const { options } = sections[index.parsed.sentences[sentenceIndex].sectionIndex];
    if (options[0]?.take !== take) options.unshift({ take, sentenceCount: 0, isChosen: false });
    options[0].sentenceCount++;
    options[0].isChosen ||= isChosen;
  }
}

function addCutSentence(section: SectionSummary, { take, startMs, endMs }: CutSentence): void {
  section.durationMs += endMs - startMs;
  if (!section.usedTakes.includes(take)) section.usedTakes.push(take);
  for (const fault of take.faults) {
    if (fault.startMs < endMs && fault.endMs > startMs && !section.faults.includes(fault)) section.faults.push(fault);
  }
}

export function summarizeCut(index: ScriptIndex, takes: Take[], cut: CutSentence[]): CutSummary {
  const { sentences } = index.parsed;
  const sections = index.parsed.sections.map(({ title }, sectionIndex): SectionSummary => {
    return {
      sectionIndex,
      title,
      sentenceCount: 0,
      unfilmedIndices: [],
      unfilmedReason: null,
      usedTakes: [],
      faults: [],
      durationMs: 0,
      options: [],
    };
  });

  const filmedIndices = index.findFilmedSentences(takes);
  const unfilmedReasons = findUnfilmedReasons(index, takes);
  sentences.forEach(({ sectionIndex }, sentenceIndex) => {
    const section = sections[sectionIndex];
    section.sentenceCount++;
    if (filmedIndices.has(sentenceIndex)) return;
    section.unfilmedIndices.push(sentenceIndex);
    section.unfilmedReason ??= unfilmedReasons.get(sentenceIndex) ?? null;
  });
  for (const cutSentence of cut)
    addCutSentence(sections[sentences[cutSentence.sentenceIndex].sectionIndex], cutSentence);
  for (const take of takes) {
    if (take.status === 'saved') addTakeOptions(sections, index, take);
  }

  const usedTakes = getUsedTakes(cut);
  return {
    sections: sections.filter(({ sentenceCount }) => sentenceCount > 0),
    durationMs: getTotalDurationMs(cut),
    cameraNames: [...new Set(usedTakes.map(({ cameraName }) => cameraName))],
    hasEstimates: usedTakes.some((take) => index.getReadings(take).some(({ isEstimated }) => isEstimated)),
  };
}
