/** Each of the space-separated words as it is listed, capitalized, and in capitals. */
function collectSpellings(lines: string[]): Set<string> {
  const words = lines.flatMap((line) => line.split(' '));
  return new Set(words.flatMap((word) => [word, word[0].toUpperCase() + word.slice(1), word.toUpperCase()]));
}

/** Abbreviations that a name or a noun often follows. Before a lowercase letter no list is needed. */
const ABBREVIATIONS = collectSpellings([
  'Mr Mrs Ms Dr Prof St Mt Ft Sen Gov Capt Lt Sgt Col Rev Hon Pres Dept vs approx incl excl esp Fig Vol',
  'Sr Sra Srta Sres Dra Dña Profa Lic Ing Ud Av Avda Sta Sto pág núm aprox ej',
  'Mme Mlle Ste bd cf env Sig Sig.ra Dott Dott.ssa Avv',
  'Hr Fr nr bzw ca inkl exkl zzgl bzgl bspw ggf evtl vgl sog insb Abb Mio Mrd dhr mevr bijv',
  'np tzw tj ul dr prof mgr inż św m.in Doç Yrd Uzm Sn örn bkz Bpk Sdr Yth Jl Kab Kec Rp TP ThS PGS',
  'ул им стр проф напр вул св г',
  'डॉ प्रो د أ',
]);

/** Many of these are also words, or end a sentence, so they count only before a number. */
const ABBREVIATIONS_BEFORE_NUMBER = collectSpellings([
  'No Art Gen ch chap ep pp pt fig vol ver est avg max min tel',
  'Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec',
  'cap pag Kap Abs Okt Dez mind blz str godz rozdz hlm',
  'рис гл ст ок мин макс стор रु',
]);

/** English words that open a sentence, and never follow an initial within a name. */
const SENTENCE_OPENER_PATTERN =
  /^\s+\**(?:The|Then|There|These|They|This|That|It|I|We|You|He|She|So|And|But|Now|If|What|Here|Let|My)[\s,'’]/;
const NUMBER_START_PATTERN = /^\s*\p{Sc}?\d/u;
const WORD_SEPARATOR_PATTERN = /[\s("“«„*]/;
/** As in "J. Smith". */
const INITIAL_PATTERN = /(?:^|\s)(?!I)\p{Lu}$/u;
/** "e.g.", "U.S." and "т. е.", though not a time of day. */
const DOTTED_LETTERS_PATTERN = /(?:^|[\s(.])(?![ap]\. ?m)\p{L}\. ?\p{L}$/u;
const LIST_LABEL_PATTERN = /^\**(?:\d{1,2}|[A-HJ-Za-z])$/;
const GERMAN_ORDINAL_PATTERN =
  /\b(?:[AaIi]m|[Zz]u[mr]|[Vv]om|[Bb]eim|[Dd](?:e[mnrs]|ie|as)|(?:[MmDdSs]ein|[Uu]nser)(?:e[mnrs]?)?) \d{1,2}$/;

/** Whether the period between `before` and `after` belongs to a word or a number. `before` lies within one sentence. */
export function isAbbreviationPeriod(before: string, after: string): boolean {
  const lastWord = before.split(WORD_SEPARATOR_PATTERN).at(-1) ?? '';
  if (ABBREVIATIONS.has(lastWord) || LIST_LABEL_PATTERN.test(before) || GERMAN_ORDINAL_PATTERN.test(before))
    return true;
  if (ABBREVIATIONS_BEFORE_NUMBER.has(lastWord)) return NUMBER_START_PATTERN.test(after);
  if (INITIAL_PATTERN.test(before) || DOTTED_LETTERS_PATTERN.test(before)) {
    // "Plan B. Then" and "the U.S. It" end a sentence, and "e.g. The Beatles" does not.
    return !(/[A-Z]$/.test(before) && SENTENCE_OPENER_PATTERN.test(after));
  }
  // The first half of "z. B.", and "p. 12".
  return /^\p{Ll}$/u.test(lastWord) && /^ (?:\p{L}\.|\d)/u.test(after);
}
