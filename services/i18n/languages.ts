import type { DeviceInfo } from '@/services/platform/DeviceInfo';

export type LayoutDirection = 'ltr' | 'rtl';

interface LanguageDefinition {
  code: string;
  /** The language's name in its own writing. */
  nativeName: string;
  direction: LayoutDirection;
}

export const LANGUAGES = [
  { code: 'en', nativeName: 'English', direction: 'ltr' },
  { code: 'id', nativeName: 'Bahasa Indonesia', direction: 'ltr' },
  { code: 'de', nativeName: 'Deutsch', direction: 'ltr' },
  { code: 'es', nativeName: 'Español', direction: 'ltr' },
  { code: 'fr', nativeName: 'Français', direction: 'ltr' },
  { code: 'it', nativeName: 'Italiano', direction: 'ltr' },
  { code: 'nl', nativeName: 'Nederlands', direction: 'ltr' },
  { code: 'pl', nativeName: 'Polski', direction: 'ltr' },
  { code: 'pt-BR', nativeName: 'Português (Brasil)', direction: 'ltr' },
  { code: 'vi', nativeName: 'Tiếng Việt', direction: 'ltr' },
  { code: 'tr', nativeName: 'Türkçe', direction: 'ltr' },
  { code: 'ru', nativeName: 'Русский', direction: 'ltr' },
  { code: 'uk', nativeName: 'Українська', direction: 'ltr' },
  { code: 'ar', nativeName: 'العربية', direction: 'rtl' },
  { code: 'hi', nativeName: 'हिन्दी', direction: 'ltr' },
  { code: 'th', nativeName: 'ไทย', direction: 'ltr' },
  { code: 'ko', nativeName: '한국어', direction: 'ltr' },
  { code: 'ja', nativeName: '日本語', direction: 'ltr' },
  { code: 'zh-Hans', nativeName: '简体中文', direction: 'ltr' },
  { code: 'zh-Hant', nativeName: '繁體中文', direction: 'ltr' },
] as const satisfies LanguageDefinition[];

export type LanguageCode = (typeof LANGUAGES)[number]['code'];

export const DEFAULT_LANGUAGE_CODE = 'en';

const RIGHT_TO_LEFT_MARK = '\u200F';
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function findLanguageCode(languageTag: string): LanguageCode | undefined {
  const [primarySubtag, ...otherSubtags] = languageTag.toLowerCase().split('-');
  if (primarySubtag === 'zh') {
    // A script subtag precedes the region, so it decides when both are present.
    return TRADITIONAL_CHINESE_SUBTAGS.includes(otherSubtags[0]) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find(({ code }) => code.split('-')[0] === primarySubtag)?.code;
}

/** The first of the BCP 47 `languageTags` that the app offers in any regional variant, or English. */
export function matchLanguageCode(languageTags: string[]): LanguageCode {
  return languageTags.map(findLanguageCode).find((code) => code !== undefined) ?? DEFAULT_LANGUAGE_CODE;
}

/** The language that the user chose, or else the phone's. */
export function getAppLanguageCode(chosenLanguage: string | null, deviceInfo: DeviceInfo): LanguageCode {
  return matchLanguageCode(chosenLanguage === null ? deviceInfo.getPreferredLanguageTags() : [chosenLanguage]);
}

export function getLanguageName(languageCode: LanguageCode): string {
  return LANGUAGES.find(({ code }) => code === languageCode)?.nativeName ?? languageCode;
}

export function getLayoutDirection(languageCode: string): LayoutDirection {
  return LANGUAGES.find(({ code }) => code === languageCode)?.direction ?? 'ltr';
}

/** Keeps right-to-left `text` in order when it starts with a Latin word. Android ignores `writingDirection`. */
export function markDirection(text: string, direction: LayoutDirection): string {
  return direction === 'rtl' ? RIGHT_TO_LEFT_MARK + text : text;
}
