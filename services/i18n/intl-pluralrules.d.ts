declare module 'intl-pluralrules/plural-rules' {
  export default class PluralRules extends Intl.PluralRules {
    constructor(locales?: string | string[], options?: Intl.PluralRulesOptions & Intl.NumberFormatOptions);
  }
}
