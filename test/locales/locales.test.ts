import { LANGUAGES } from '@/services/i18n/languages';
import { TRANSLATION_LOADERS } from '@/services/i18n/translationLoaders';
import { readKeyReferences } from '@/test/locales/keyReferences';
import {
  findExtraKeys,
  findKeysWithChangedPlaceholders,
  findMissingKeys,
  findMissingPluralForms,
  findUnusedKeys,
} from '@/test/locales/messageChecks';
import { flattenTranslation, readTranslation } from '@/test/locales/messages';

function readMessages(languageCode: string) {
  return flattenTranslation(readTranslation(languageCode));
}

const englishMessages = readMessages('en');
const keyReferences = readKeyReferences();

describe.each(LANGUAGES.map(({ code }) => code))('locales/%s.json', (code) => {
  test('is the file that the app loads for its language', () => {
    expect(TRANSLATION_LOADERS[code]()).toEqual(readTranslation(code));
  });

  test('has every English key', () => {
    expect(findMissingKeys(englishMessages, readMessages(code))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(findExtraKeys(englishMessages, readMessages(code), code)).toEqual([]);
  });

  test('has no unused key', () => {
    expect(findUnusedKeys(readMessages(code), keyReferences)).toEqual([]);
  });

  test('keeps every placeholder and its format', () => {
    expect(findKeysWithChangedPlaceholders(englishMessages, readMessages(code), code)).toEqual([]);
  });

  test('has every plural form', () => {
    expect(findMissingPluralForms(englishMessages, readMessages(code), code)).toEqual([]);
  });
});
