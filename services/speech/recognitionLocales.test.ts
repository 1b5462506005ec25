import { findLocale } from '@/services/speech/recognitionLocales';

const LOCALES = ['cmn-Hans-CN', 'cmn-Hant-TW', 'de-AT', 'de-DE', 'en-AU', 'en-IN', 'en-US', 'ja-JP', 'pt-PT', 'pt-BR'];

test.each([
  ['en', 'IN', 'en-IN'],
  ['en', 'DE', 'en-US'],
  ['de', null, 'de-DE'],
  ['pt-BR', 'US', 'pt-BR'],
  ['ja', 'US', 'ja-JP'],
  ['zh-Hans', 'US', 'cmn-Hans-CN'],
  ['zh-Hant', 'US', 'cmn-Hant-TW'],
  ['th', 'TH', undefined],
])('recognizes %s in region %s with the locale %s', (languageCode, regionCode, expectedLocale) => {
  expect(findLocale(LOCALES, languageCode, regionCode)).toBe(expectedLocale);
});
