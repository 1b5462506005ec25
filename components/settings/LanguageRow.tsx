import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/settings/PickerRow';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';
import { getLanguageName, LANGUAGES, matchLanguageCode } from '@/services/i18n/languages';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, nativeName }) => ({ value: code, label: nativeName }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences, platform } = useRuntime();
  const selectedLanguage = usePrefsStore((prefs) => prefs.app.language);
  const systemLanguageCode = matchLanguageCode(platform.deviceInfo.getPreferredLanguageTags());
  const systemOption = {
    value: null,
    label: t('settings.systemLanguage'),
    description: getLanguageName(systemLanguageCode),
  };

  return (
    <PickerRow
      icon="language"
      title={t('settings.language')}
      options={[systemOption, ...LANGUAGE_OPTIONS]}
      value={selectedLanguage}
      onChange={(language) => void preferences.updateSection('app', { language })}
    />
  );
}
