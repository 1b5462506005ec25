import type { Script } from '@/services/scripts/Script';
import { getScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';

/** How far a take got in its script. */
export type TakeCoverage =
  | { kind: 'scriptEnd' | 'sectionEnd' }
  | { kind: 'laterSectionEnd'; sectionTitle: string }
  | { kind: 'sentences'; sentenceCount: number };

/** Null when `take` covers no sentence of the script's present text. */
export function getTakeCoverage(script: Script, take: Take): TakeCoverage | null {
  const index = getScriptIndex(script);
  const { sections, sentences } = index.parsed;
  const coveredIndices = [...index.findCoveredSentences([take])];
  if (coveredIndices.length === 0) return null;

  const [firstIndex, lastIndex] = [Math.min(...coveredIndices), Math.max(...coveredIndices)];
  const { sectionIndex } = sentences[lastIndex];
  const hasSkippedSentences = coveredIndices.length <= lastIndex - firstIndex;
  if (hasSkippedSentences || sentences.at(lastIndex + 1)?.sectionIndex === sectionIndex) {
    return { kind: 'sentences', sentenceCount: coveredIndices.length };
  }
  if (lastIndex === sentences.length - 1) return { kind: 'scriptEnd' };
  if (sentences[firstIndex].sectionIndex === sectionIndex) return { kind: 'sectionEnd' };
  return { kind: 'laterSectionEnd', sectionTitle: sections[sectionIndex].title };
}

/** The fraction of the script's sentences that are in a saved take. */
export function getFilmedFraction(script: Script, takes: Take[]): number {
  const index = getScriptIndex(script);
  return index.findFilmedSentences(takes).size / Math.max(1, index.parsed.sentences.length);
}
