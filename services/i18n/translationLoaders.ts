import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '@/services/i18n/languages';

/** Metro bundles every file but evaluates each one only when its loader is called. */
export const TRANSLATION_LOADERS: Partial<Record<LanguageCode, () => ResourceKey>> = {
  ar: () => require('@/locales/ar.json'),
  de: () => require('@/locales/de.json'),
  en: () => require('@/locales/en.json'),
  es: () => require('@/locales/es.json'),
  fr: () => require('@/locales/fr.json'),
  it: () => require('@/locales/it.json'),
  'pt-BR': () => require('@/locales/pt-BR.json'),
};
