import { LANGUAGES } from '@/services/i18n/languages';
import { installPluralRules } from '@/services/i18n/pluralRules';

const COUNTS = [...Array(2000).keys(), 1_000_000];
const NodePluralRules = Intl.PluralRules;

beforeAll(() => {
  delete Intl.PluralRules;
  installPluralRules();
});

describe.each(LANGUAGES.map(({ code }) => code))('the plural rules that Hermes gets for %s', (code) => {
  test("have the categories of Node's Intl.PluralRules", () => {
    const expectedCategories = new NodePluralRules(code).resolvedOptions().pluralCategories;

    expect(new Set(new Intl.PluralRules(code).resolvedOptions().pluralCategories)).toEqual(new Set(expectedCategories));
  });

  test("select the category of Node's Intl.PluralRules for each count", () => {
    const [installedRules, nodeRules] = [new Intl.PluralRules(code), new NodePluralRules(code)];

    expect(COUNTS.filter((count) => installedRules.select(count) !== nodeRules.select(count))).toEqual([]);
  });
});
