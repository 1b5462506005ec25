import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '@/services/i18n/languages';

/** Metro bundles every file but evaluates each one only when its loader is called. */
export const TRANSLATION_LOADERS: Record<LanguageCode, () => ResourceKey> = {
  ar: () => require('@/locales/ar.json'),
  de: () => require('@/locales/de.json'),
  en: () => require('@/locales/en.json'),
  es: () => require('@/locales/es.json'),
  fr: () => require('@/locales/fr.json'),
  hi: () => require('@/locales/hi.json'),
  id: () => require('@/locales/id.json'),
  it: () => require('@/locales/it.json'),
  ja: () => require('@/locales/ja.json'),
  ko: () => require('@/locales/ko.json'),
  nl: () => require('@/locales/nl.json'),
  pl: () => require('@/locales/pl.json'),
  'pt-BR': () => require('@/locales/pt-BR.json'),
  ru: () => require('@/locales/ru.json'),
  th: () => require('@/locales/th.json'),
  tr: () => require('@/locales/tr.json'),
  uk: () => require('@/locales/uk.json'),
  vi: () => require('@/locales/vi.json'),
  'zh-Hans': () => require('@/locales/zh-Hans.json'),
  'zh-Hant': () => require('@/locales/zh-Hant.json'),
};
