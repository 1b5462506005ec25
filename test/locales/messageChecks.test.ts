import {
  findExtraKeys,
  findKeysWithChangedPlaceholders,
  findMissingKeys,
  findMissingPluralForms,
  findUnusedKeys,
} from '@/test/locales/messageChecks';
import { flattenTranslation } from '@/test/locales/messages';

const ENGLISH_MESSAGES = flattenTranslation({
  take: { saved: 'Take {{takeNumber, number}} saved on {{name}}' },
  words_one: '{{count, number}} word',
  words_other: '{{count, number}} words',
});

describe('findMissingKeys', () => {
  test('reports an absent key', () => {
    expect(findMissingKeys(ENGLISH_MESSAGES, {})).toEqual(['take.saved']);
  });

  test('reports a blank text', () => {
    expect(findMissingKeys(ENGLISH_MESSAGES, { 'take.saved': ' ' })).toEqual(['take.saved']);
  });
});

describe('findExtraKeys', () => {
  test('reports a key that English lacks', () => {
    expect(findExtraKeys(ENGLISH_MESSAGES, { 'take.deleted': 'Gelöscht' }, 'de')).toEqual(['take.deleted']);
  });

  test('reports a plural form that the language lacks', () => {
    expect(findExtraKeys(ENGLISH_MESSAGES, ENGLISH_MESSAGES, 'ja')).toEqual(['words_one']);
  });
});

describe('findUnusedKeys', () => {
  test('reports a key of which the source names only a prefix', () => {
    expect(findUnusedKeys(ENGLISH_MESSAGES, new Set(['take', 'words']))).toEqual(['take.saved']);
  });

  test('reports each form of an unused plural key', () => {
    expect(findUnusedKeys(ENGLISH_MESSAGES, new Set(['take.saved']))).toEqual(['words_one', 'words_other']);
  });
});

describe('findMissingPluralForms', () => {
  test.each([
    ['fr', ['words_many']],
    ['ru', ['words_few', 'words_many']],
    ['ar', ['words_few', 'words_many', 'words_two', 'words_zero']],
  ])('reports the forms that %s needs beyond the English ones', (languageCode, expectedKeys) => {
    expect(findMissingPluralForms(ENGLISH_MESSAGES, ENGLISH_MESSAGES, languageCode)).toEqual(expectedKeys);
  });

  test('reports each form of an absent plural key', () => {
    expect(findMissingPluralForms(ENGLISH_MESSAGES, {}, 'de')).toEqual(['words_one', 'words_other']);
  });

  test('reports a blank form', () => {
    expect(findMissingPluralForms(ENGLISH_MESSAGES, { words_other: '' }, 'ja')).toEqual(['words_other']);
  });
});

describe('findKeysWithChangedPlaceholders', () => {
  test.each([
    ['is absent', '{{takeNumber, number}}'],
    ['is renamed', '{{takeNumber, number}} {{Name}}'],
    ['is repeated', '{{takeNumber, number}} {{name}} {{name}}'],
    ['is added', '{{takeNumber, number}} {{name}} {{duration}}'],
    ['is not closed', '{{takeNumber, number}} {{name}'],
    ['lacks its format', '{{takeNumber}} {{name}}'],
  ])('reports a placeholder that %s', (_, text) => {
    expect(findKeysWithChangedPlaceholders(ENGLISH_MESSAGES, { 'take.saved': text }, 'de')).toEqual(['take.saved']);
  });

  test('accepts placeholders in another order', () => {
    const messages = { 'take.saved': '{{name}} {{takeNumber, number}}' };

    expect(findKeysWithChangedPlaceholders(ENGLISH_MESSAGES, messages, 'de')).toEqual([]);
  });

  test.each([
    ['de', 'words_one', 'Ein Wort'],
    ['ar', 'words_zero', 'لا كلمات'],
    ['ar', 'words_two', 'كلمتان'],
  ])('accepts a spelled-out count in %s %s, which one count selects', (languageCode, key, text) => {
    expect(findKeysWithChangedPlaceholders(ENGLISH_MESSAGES, { [key]: text }, languageCode)).toEqual([]);
  });

  test.each([
    ['fr', 'words_one', 'Un mot'],
    ['ru', 'words_one', 'Одно слово'],
    ['es', 'words_many', 'Un millón de palabras'],
    ['de', 'words_other', 'Mehrere Wörter'],
  ])('reports a spelled-out count in %s %s, which several counts select', (languageCode, key, text) => {
    expect(findKeysWithChangedPlaceholders(ENGLISH_MESSAGES, { [key]: text }, languageCode)).toEqual([key]);
  });

  test('reports a count without its format in a form that may spell it out', () => {
    const messages = { words_one: '{{count}} Wort' };

    expect(findKeysWithChangedPlaceholders(ENGLISH_MESSAGES, messages, 'de')).toEqual(['words_one']);
  });
});
