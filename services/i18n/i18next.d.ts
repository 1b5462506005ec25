import 'i18next';

import type englishTranslation from '@/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}
