import { getLayoutDirection, LANGUAGES, matchLanguageCode } from '@/services/i18n/languages';

test.each([
  [['pt-PT'], 'pt-BR'],
  [['es-MX'], 'es'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['DE-at'], 'de'],
  [['sv-SE', 'fr-CA', 'en-US'], 'fr'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('matches %j to %s', (languageTags, expectedCode) => {
  expect(matchLanguageCode(languageTags)).toBe(expectedCode);
});

test('offers 20 different languages', () => {
  expect(new Set(LANGUAGES.map(({ code }) => matchLanguageCode([code]))).size).toBe(20);
});

test('lays out only Arabic from right to left', () => {
  expect(LANGUAGES.map(({ code }) => code).filter((code) => getLayoutDirection(code) === 'rtl')).toEqual(['ar']);
});
