import PolyfillPluralRules from 'intl-pluralrules/plural-rules';

/** intl-pluralrules applies a rule to the formatted number, so a grouping separator makes it misread 1,003. */
class UngroupedPluralRules extends PolyfillPluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, useGrouping: false } as Intl.PluralRulesOptions);
  }
}

/** Hermes has no `Intl.PluralRules`, which i18next needs. */
export function installPluralRules(): void {
  if (Intl.PluralRules === undefined) Object.assign(Intl, { PluralRules: UngroupedPluralRules });
}
