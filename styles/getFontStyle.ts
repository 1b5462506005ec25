import type { TextStyle } from 'react-native';

import { fontFamilies, type FontWeight } from '@/styles/designTokens';

/** Arabic, Devanagari, Thai, kana, Han and Hangul letters, which Inter lacks. */
const SYSTEM_FONT_LETTER_PATTERN = /[\u0620-\u064A\u0904-\u0939\u0E01-\u0E2E\u3041-\u30FA\u4E00-\u9FFF\uAC00-\uD7A3]/;
const SYSTEM_FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

/**
 * Each weight of Inter is a family of its own, which states no weight for a fallback font. Adding `fontWeight` to it
 * makes Android look for a bold file of that family, so `text` in another writing system takes the system font instead.
 */
export function getFontStyle(text: string, weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  if (SYSTEM_FONT_LETTER_PATTERN.test(text)) return { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  return { fontFamily: fontFamilies[weight] };
}
