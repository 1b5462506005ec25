import PolyfillPluralRules from 'intl-pluralrules/plural-rules';

import { LANGUAGES } from '@/services/i18n/languages';

const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);
const SMALL_COUNTS = [...Array(1000).keys()];
const LARGE_COUNTS = [...SMALL_COUNTS.map((count) => count + 1000), 1_000_000];

/** The categories that the polyfill selects for those of `counts` on which Intl.PluralRules disagrees. */
function findMismatchedCategories(languageCode: string, counts: number[]) {
  const polyfillRules = new PolyfillPluralRules(languageCode);
  const intlRules = new Intl.PluralRules(languageCode);
  const mismatchedCounts = counts.filter((count) => polyfillRules.select(count) !== intlRules.select(count));
  return [...new Set(mismatchedCounts.map((count) => polyfillRules.select(count)))];
}

describe.each(LANGUAGE_CODES)('the polyfill that Hermes uses for %s', (code) => {
  test('has the categories of Intl.PluralRules', () => {
    const expectedCategories = new Intl.PluralRules(code).resolvedOptions().pluralCategories;

    expect(new Set(new PolyfillPluralRules(code).resolvedOptions().pluralCategories)).toEqual(
      new Set(expectedCategories),
    );
  });

  test('selects the category of Intl.PluralRules for every count below 1,000', () => {
    expect(findMismatchedCategories(code, SMALL_COUNTS)).toEqual([]);
  });
});

// A defect of intl-pluralrules 2.0.1: it applies a rule to the grouped text, and "1,003" % 100 is NaN.
test('from 1,000 up, the polyfill differs only by selecting "other" in five languages', () => {
  const mismatches = LANGUAGE_CODES.flatMap((code) =>
    findMismatchedCategories(code, LARGE_COUNTS).map((category) => `${code} ${category}`),
  );

  expect(mismatches.sort()).toEqual(['ar other', 'es other', 'fr other', 'it other', 'pt-BR other']);
});
