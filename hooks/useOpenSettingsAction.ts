import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';

/** The button of every denied permission: it opens the app's page in system settings. */
export function useOpenSettingsAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const { permissions, logError } = useRuntime().platform;
  return {
    label: t('common.openSettings'),
    onPress: () => {
      permissions.openSystemSettings().catch((error: unknown) => logError('permissions.openSystemSettings', error));
    },
  };
}
