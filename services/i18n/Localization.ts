import { createInstance, type i18n as I18n } from 'i18next';

import { isolateValue } from '@/services/i18n/bidiIsolates';
import {
  DEFAULT_LANGUAGE_CODE,
  getAppLanguageCode,
  getLayoutDirection,
  type LanguageCode,
} from '@/services/i18n/languages';
import { installPluralRules } from '@/services/i18n/pluralRules';
import { TRANSLATION_LOADERS } from '@/services/i18n/translationLoaders';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrefsState } from '@/services/preferences/prefsStore';

const NAMESPACE = 'translation';

/** Keeps `i18n` in the language that the user chose, or else in the phone's. */
export class Localization {
  readonly i18n: I18n = createInstance();

  constructor(private readonly context: ServiceContext<{ prefs: PrefsState }>) {
    installPluralRules();
    // With no backend and `initAsync` off, `init` and `changeLanguage` take effect before they return.
    void this.i18n.init({
      initAsync: false,
      resources: {},
      lng: DEFAULT_LANGUAGE_CODE,
      fallbackLng: DEFAULT_LANGUAGE_CODE,
      load: 'currentOnly',
      // Replaces HTML escaping, which would show "&amp;" in a phone's name.
      interpolation: { escape: (value) => isolateValue(value, getLayoutDirection(this.i18n.language)) },
    });
    this.loadTranslation(DEFAULT_LANGUAGE_CODE);
    this.applyLanguage();

    context.stores.prefs.subscribe((prefs, previousPrefs) => {
      if (prefs.app.language !== previousPrefs.app.language) this.applyLanguage();
    });
    // Android keeps the app running while the user changes the phone's language.
    context.platform.appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) this.applyLanguage();
    });
  }

  private applyLanguage(): void {
    const { platform, stores } = this.context;
    const languageCode = getAppLanguageCode(stores.prefs.getState().app.language, platform.deviceInfo);
    if (languageCode === this.i18n.language) return;
    this.loadTranslation(languageCode);
    void this.i18n.changeLanguage(languageCode);
  }

  private loadTranslation(languageCode: LanguageCode): void {
    if (this.i18n.hasResourceBundle(languageCode, NAMESPACE)) return;
    const translation = TRANSLATION_LOADERS[languageCode]();
    // By default i18next copies the whole file through JSON, which delays the launch.
    this.i18n.addResourceBundle(languageCode, NAMESPACE, translation, false, false, { skipCopy: true });
  }
}
