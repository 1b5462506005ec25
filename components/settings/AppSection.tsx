import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/settings/LanguageRow';
import { PhoneNameRow } from '@/components/settings/PhoneNameRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore } from '@/hooks/useStores';

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { preferences, platform } = useRuntime();
  const isSharingFreeStorage = usePrefsStore((prefs) => prefs.app.sharesFreeStorage === true);

  return (
    <ListSection title={t('settings.app')}>
      <LanguageRow />
      <PhoneNameRow />
      <ListRow icon="settings-remote" title={t('remote.title')} onPress={() => router.navigate('/remote')} />
      {platform.deviceInfo.platform === 'ios' && (
        <ListRow
          icon="sd-storage"
          title={t('settings.shareFreeSpace')}
          trailing={
            <Switch
              label={t('settings.shareFreeSpace')}
              value={isSharingFreeStorage}
              onChange={(sharesFreeStorage) => void preferences.updateSection('app', { sharesFreeStorage })}
            />
          }
        />
      )}
      <ListRow
        icon="info"
        title={t('about.title')}
        value={platform.deviceInfo.appVersion}
        onPress={() => router.navigate('/about')}
      />
    </ListSection>
  );
}
