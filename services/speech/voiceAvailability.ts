import type { LanguageCode } from '@/services/i18n/languages';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import { findLocale, loadLocales } from '@/services/speech/recognitionLocales';

/** Whether this phone can recognize a language now, or what stands in the way. */
export type VoiceAvailability =
  | { status: 'ready' | 'downloadable' | 'downloading' | 'downloadFailed'; locale: string }
  | { status: 'checking' | 'checkFailed' | 'unsupported' | 'permissionNeeded' | 'permissionDenied' }
  | { status: 'languageNotInstalled' | 'languageUnsupported' };

async function loadAvailability(
  { speechRecognizer, permissions, deviceInfo, clock }: ServicePlatform,
  languageCode: LanguageCode,
): Promise<VoiceAvailability> {
  if (!speechRecognizer.isSupported()) return { status: 'unsupported' };
  const permission = await permissions.getStatus('microphone');
  if (permission !== 'granted') return { status: permission === 'denied' ? 'permissionDenied' : 'permissionNeeded' };

  const { installedLocales, supportedLocales } = await loadLocales(speechRecognizer, clock);
  const installedLocale = findLocale(installedLocales, languageCode, deviceInfo.getRegionCode());
  if (installedLocale !== undefined) return { status: 'ready', locale: installedLocale };
  const locale = findLocale(supportedLocales, languageCode, deviceInfo.getRegionCode());
  if (locale === undefined) return { status: 'languageUnsupported' };
  return speechRecognizer.canDownloadLocales ? { status: 'downloadable', locale } : { status: 'languageNotInstalled' };
}

/** Shows no prompt. */
export function checkVoiceAvailability(
  platform: ServicePlatform,
  languageCode: LanguageCode,
): Promise<VoiceAvailability> {
  return loadAvailability(platform, languageCode).catch((error: unknown) => {
    platform.logError('checkVoiceAvailability', error);
    return { status: 'checkFailed' };
  });
}
