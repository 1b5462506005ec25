import { MAX_TAKE_NUMBER, type TakeLabel } from '@/services/protocol/takeMessages';
import type { ScriptIndex } from '@/services/takes/ScriptIndex';
import type { Take } from '@/services/takes/Take';
import { createNamePrefix } from '@/services/takes/takeNames';
import type { TakesState } from '@/services/takes/takesStore';

function getNextTakeNumber(takes: Take[]): number {
  return Math.min(MAX_TAKE_NUMBER, takes.reduce((highest, take) => Math.max(highest, take.takeNumber), 0) + 1);
}

/** Takes of a script count per section. */
export function createScriptedLabel(log: TakesState, index: ScriptIndex, sentenceIndex: number): TakeLabel {
  const position = index.createPosition(sentenceIndex);
  const { sectionNumber, sectionTitle } = position;
  const hasHeadings = index.parsed.sections.some(({ title }) => title !== '');
  const sectionTakes = log.takes.filter((take) => index.isNumberedInSection(take, sectionNumber - 1));
  return {
    namePrefix: createNamePrefix(
      index.script.title,
      hasHeadings ? { number: sectionNumber, title: sectionTitle } : null,
    ),
    takeNumber: getNextTakeNumber(sectionTakes),
    position,
    replacedTakeId: null,
  };
}

/** Takes without a script count per day. */
export function createUnscriptedLabel({ takes }: TakesState, date: Date): TakeLabel {
  const dayStartedAt = new Date(date.getFullYear(), date.getMonth(), date.getDate()).toISOString();
  const dayTakes = takes.filter(({ position, startedAt }) => position === null && startedAt >= dayStartedAt);
  return { namePrefix: '', takeNumber: getNextTakeNumber(dayTakes), position: null, replacedTakeId: null };
}
