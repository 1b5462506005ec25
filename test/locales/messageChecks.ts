import type { Messages } from '@/test/locales/messages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';

/** Plural rules repeat every 100, except for the "many" of the Romance languages, which whole millions select. */
const SAMPLE_COUNTS = [...Array(200).keys(), 1_000_000, 2_000_000];

/** The key that the source passes to `t`, which has no plural suffix. */
function getBaseKey(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function getPluralCategory(key: string): string | undefined {
  return key.match(PLURAL_SUFFIX_PATTERN)?.[1];
}

function listNonPluralKeys(englishMessages: Messages): string[] {
  return Object.keys(englishMessages).filter((key) => getPluralCategory(key) === undefined);
}

/** Each plural key of `englishMessages`, once for every plural category of `languageCode`. */
function listPluralKeys(englishMessages: Messages, languageCode: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
  const baseKeys = new Set(Object.keys(englishMessages).filter(getPluralCategory).map(getBaseKey));
  return [...baseKeys].flatMap((baseKey) => pluralCategories.map((category) => `${baseKey}_${category}`)).sort();
}

function listPlaceholders(text: string): string[] {
  return [...(text.match(PLACEHOLDER_PATTERN) ?? [])].sort();
}

/** True for Arabic's "two". False for Russian's "one", which 21 also selects. */
function isFormForSingleCount(key: string, languageCode: string): boolean {
  const category = getPluralCategory(key);
  if (category === undefined) return false;
  const pluralRules = new Intl.PluralRules(languageCode);
  return SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
}

/** A blank text counts as missing. `findMissingPluralForms` covers the plural keys. */
export function findMissingKeys(englishMessages: Messages, messages: Messages): string[] {
  return listNonPluralKeys(englishMessages).filter((key) => !messages[key]?.trim());
}

export function findMissingPluralForms(englishMessages: Messages, messages: Messages, languageCode: string): string[] {
  return listPluralKeys(englishMessages, languageCode).filter((key) => !messages[key]?.trim());
}

export function findExtraKeys(englishMessages: Messages, messages: Messages, languageCode: string): string[] {
  const expectedKeys = new Set([
    ...listNonPluralKeys(englishMessages),
    ...listPluralKeys(englishMessages, languageCode),
  ]);
  return Object.keys(messages).filter((key) => !expectedKeys.has(key));
}

export function findUnusedKeys(messages: Messages, keyReferences: Set<string>): string[] {
  return Object.keys(messages).filter((key) => !keyReferences.has(getBaseKey(key)));
}

/** A plural form that only one count selects may spell that count out. */
export function findKeysWithChangedPlaceholders(
  englishMessages: Messages,
  messages: Messages,
  languageCode: string,
): string[] {
  return Object.keys(messages).filter((key) => {
    const englishText = englishMessages[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
    // `findExtraKeys` reports a key that English lacks.
    if (englishText === undefined) return false;
    const spellsOutCount = isFormForSingleCount(key, languageCode) && !messages[key].includes(COUNT_PLACEHOLDER);
    const expectedText = spellsOutCount ? englishText.replace(COUNT_PLACEHOLDER, '') : englishText;
    return listPlaceholders(messages[key]).join() !== listPlaceholders(expectedText).join();
  });
}
