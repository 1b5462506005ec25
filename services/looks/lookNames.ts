import { MAX_LOOK_NAME_LENGTH, type Look } from '@/services/looks/Look';
import { fitToLine } from '@/services/scripts/scriptExcerpts';

type LookNameError = 'empty' | 'tooLong' | 'duplicate';

/** Null when the trimmed `text` can name a look beside `otherLooks`. */
export function getLookNameError(text: string, otherLooks: Pick<Look, 'name'>[]): LookNameError | null {
  const name = text.trim();
  if (name === '') return 'empty';
  if (name.length > MAX_LOOK_NAME_LENGTH) return 'tooLong';
  return otherLooks.some((look) => look.name.toLowerCase() === name.toLowerCase()) ? 'duplicate' : null;
}

/** The first numbered name, from the count of `looks` plus one, that is not in use. */
export function createDefaultLookName(looks: Pick<Look, 'name'>[], formatName: (lookNumber: number) => string): string {
  let lookNumber = looks.length + 1;
  while (getLookNameError(formatName(lookNumber), looks) === 'duplicate') lookNumber++;
  return formatName(lookNumber);
}

function appendNumber(name: string, lookNumber: number): string {
  const suffix = ` ${lookNumber}`;
  return fitToLine(name, MAX_LOOK_NAME_LENGTH - suffix.length) + suffix;
}

/** `name`, with a number if one of `looks` has it. */
export function createUniqueLookName(name: string, looks: Pick<Look, 'name'>[]): string {
  if (getLookNameError(name, looks) !== 'duplicate') return name;
  return createDefaultLookName(looks, (lookNumber) => appendNumber(name, lookNumber));
}
