import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';

/** An app cannot switch Wi-Fi on, so this button opens the system page that can. */
export function useTurnOnWifiAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const { localNetwork, logError } = useRuntime().platform;
  return {
    label: t('session.wifiOff.turnOn'),
    onPress: () => {
      localNetwork.openWifiSettings().catch((error: unknown) => logError('localNetwork.openWifiSettings', error));
    },
  };
}
