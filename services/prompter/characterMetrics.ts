import { UNSPACED_PATTERN } from '@/services/scriptText/unspacedWriting';

/** A line may break at a space, between words or where one side allows it, unless one side forbids it. */
type BreakRule = 'allowed' | 'forbidden' | 'neutral';

export type SpaceKind = 'breaking' | 'noBreak';

export interface CharacterMetrics {
  widthEm: number;
  /** Null for every character but whitespace. */
  spaceKind: SpaceKind | null;
  isUnspaced: boolean;
  isHiragana: boolean;
  breakBefore: BreakRule;
  breakAfter: BreakRule;
}

export const SPACE_WIDTH_EM = 0.25;

/** Advance widths of Inter SemiBold, rounded to 0.05 em. An accented letter has the width of its base letter. */
const INTER_WIDTHS_EM: [widthEm: number, characters: string][] = [
  [0.25, 'ijlіıł\u00A0\u202F'],
  [0.3, '!,.:IІ‘’¡'],
  [0.35, "'();[]`t|"],
  [0.4, '/1\\fr'],
  [0.45, '-_{}гґ°'],
  [0.5, '"^зт“”„–'],
  [0.55, '*?Laksxzавкхя¿'],
  [0.65, '#$&+034689<=>BPRSTZg~БВЗРТУЬЯдцъß«»£'],
  [0.7, 'DKXYКХЧ€'],
  [0.75, 'ACGHNOQUVАИЛНОПСЦЭфЄĐØ'],
  [0.8, 'мы'],
  [0.85, 'wДФЪжшщю'],
  [0.9, 'MmМЫæ'],
  [1, '%@WШЩÆœŒ—…ЖЮ'],
];

/** Average advance widths of the system fonts that draw what Inter lacks. */
const SYSTEM_WIDTHS_EM: [widthEm: number, pattern: RegExp][] = [
  [0, /[\p{Mn}\p{Me}\p{Cf}\p{Emoji_Modifier}]/u],
  [0.3, /\p{Mc}/u],
  [0.5, /\p{Script=Arabic}/u],
  [0.7, /\p{Script=Devanagari}/u],
  [0.95, /\p{Script=Hangul}/u],
  [1, /[\p{Script=Han}\u3000-\u30FF\uFF01-\uFF60]/u],
  [1.25, /\p{Extended_Pictographic}/u],
];

/** Also the width of the Inter characters that the table omits, and the average for Thai. */
const DEFAULT_WIDTH_EM = 0.6;

const BREAK_RULES: [pattern: RegExp, before: BreakRule, after: BreakRule][] = [
  [/[、。，．：；！？）］｝〉》」』】〕・ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/u, 'forbidden', 'allowed'],
  [/[\p{Ps}¿¡]/u, 'neutral', 'forbidden'],
  [/[\p{Pe}\p{M}.,:;!?%…”،؛؟।។៕၊။]/u, 'forbidden', 'neutral'],
  // These Thai and Lao vowels open or close a syllable.
  [/[เแโใไເແໂໃໄ]/u, 'neutral', 'forbidden'],
  [/[ะาำๅๆฯະາຳໆ]/u, 'forbidden', 'neutral'],
  [/[-–—]/u, 'neutral', 'allowed'],
];

function getSpaceKind(character: string): SpaceKind | null {
  if (/[\u00A0\u2007\u202F]/.test(character)) return 'noBreak';
  return /\s/.test(character) ? 'breaking' : null;
}

function estimateWidthEm(character: string): number {
  const [baseCharacter] = character.normalize('NFD');
  const entry =
    INTER_WIDTHS_EM.find(([, characters]) => characters.includes(baseCharacter)) ??
    SYSTEM_WIDTHS_EM.find(([, pattern]) => pattern.test(character));
  return entry?.[0] ?? DEFAULT_WIDTH_EM;
}

/** `character` is one code point. */
export function getCharacterMetrics(character: string): CharacterMetrics {
  const rule = BREAK_RULES.find(([pattern]) => pattern.test(character));
  return {
    widthEm: estimateWidthEm(character),
    spaceKind: getSpaceKind(character),
    isUnspaced: UNSPACED_PATTERN.test(character),
    isHiragana: /\p{Script=Hiragana}/u.test(character),
    breakBefore: rule?.[1] ?? 'neutral',
    breakAfter: rule?.[2] ?? 'neutral',
  };
}

/** The width of one line of semibold `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthsEm = [...text].map((character) => (character === ' ' ? SPACE_WIDTH_EM : estimateWidthEm(character)));
  return widthsEm.reduce((sum, widthEm) => sum + widthEm, 0) * fontSize;
}
