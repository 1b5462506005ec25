import { findLanguageCode, type LanguageCode } from '@/services/i18n/languages';
import type { RecognitionLocales, SpeechRecognizer } from '@/services/platform/SpeechRecognizer';
import type { Clock } from '@/services/time/Clock';
import { rejectAfterTimeout } from '@/services/time/rejectAfterTimeout';

const LOCALES_TIMEOUT_MS = 3000;
/** For the languages whose code in capitals is not their main region. */
const DEFAULT_REGIONS: Partial<Record<LanguageCode, string>> = {
  en: 'US',
  'pt-BR': 'BR',
  'zh-Hans': 'CN',
  'zh-Hant': 'TW',
};

/** Asks twice, since Android's first answer can be an error or never come. */
export function loadLocales(recognizer: SpeechRecognizer, clock: Clock): Promise<RecognitionLocales> {
  const requestLocales = (): Promise<RecognitionLocales> =>
    rejectAfterTimeout(clock, recognizer.getLocales(), LOCALES_TIMEOUT_MS);
  return requestLocales().catch(requestLocales);
}

/** The one of `locales` that recognizes `languageCode`, in the accent of the phone's `regionCode` if there is one. */
export function findLocale(
  locales: string[],
  languageCode: LanguageCode,
  regionCode: string | null,
): string | undefined {
  // Android calls Mandarin "cmn".
  const candidates = locales.filter((locale) => findLanguageCode(locale.replace(/^cmn\b/, 'zh')) === languageCode);
  const findInRegion = (region: string | null): string | undefined =>
    candidates.find((locale) => locale.split('-').at(-1) === region);
  return (
    findInRegion(regionCode) ??
    findInRegion(DEFAULT_REGIONS[languageCode] ?? languageCode.toUpperCase()) ??
    candidates.at(0)
  );
}
