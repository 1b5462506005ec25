/** A `numeral` is one digit or symbol, which a reader says as words that share no letters with it. */
export type SpeechTokenKind = 'word' | 'character' | 'numeral';

/** The unit in which a script and a transcript are compared. */
export interface SpeechToken {
  kind: SpeechTokenKind;
  /** The spelling, without the differences that a recognizer does not hear. */
  key: string;
  start: number;
}

const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const UNSPACED_LETTER = `[${UNSPACED_SCRIPTS.map((name) => `\\p{Script=${name}}`).join('')}ー]`;
// Thai and Lao write these vowels as letters before and after their consonant.
const LEADING_VOWEL = '[เ-ไເ-ໄ]';
const TRAILING_VOWEL = '[ะาำະາຳ]';
const TOKEN_PATTERN = new RegExp(
  [
    '([\\p{N}\\p{Sc}%％٪&+=@°])',
    `(${LEADING_VOWEL}?${UNSPACED_LETTER}\\p{M}*${TRAILING_VOWEL}?)`,
    `\\p{L}(?:(?!${UNSPACED_LETTER})[\\p{L}\\p{M}'’])*`,
  ].join('|'),
  'gu',
);
const PLAIN_WORD_PATTERN = /^[a-z]+$/;
/** Accents, Arabic vowel marks and elongation, the Devanagari nukta, and apostrophes. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F\u064B-\u065F\u0640\u093C'’]/g;
const KATAKANA_TO_HIRAGANA_DISTANCE = 0x60;

function getWordKey(word: string): string {
  const key = word.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(key)) return key;
  // A script in capitals has I for the Turkish ı, and SS for the German ß.
  return key.toUpperCase().toLowerCase().normalize('NFKD').replace(OPTIONAL_MARK_PATTERN, '');
}

function getCharacterKey(character: string): string {
  const isKatakana = character >= 'ァ' && character <= 'ヶ';
  return isKatakana ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_DISTANCE) : character;
}

/** The tokens of `text` from `startOffset` on. Spacing and punctuation are left out, since recognizers choose their own. */
export function findSpeechTokens(text: string, startOffset = 0): SpeechToken[] {
  const tokens: SpeechToken[] = [];
  TOKEN_PATTERN.lastIndex = startOffset;
  for (let match = TOKEN_PATTERN.exec(text); match !== null; match = TOKEN_PATTERN.exec(text)) {
    const start = match.index;
    if (match[1] !== undefined) tokens.push({ kind: 'numeral', key: match[0], start });
    else if (match[2] !== undefined) tokens.push({ kind: 'character', key: getCharacterKey(match[0]), start });
    else tokens.push({ kind: 'word', key: getWordKey(match[0]), start });
  }
  return tokens;
}
