import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectStore, usePairedDevicesStore } from '@/hooks/useStores';
import { useTurnOnWifiAction } from '@/hooks/useTurnOnWifiAction';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';

/** The one or two ways forward that the text of `reason` recommends, the likelier first. */
export function useConnectFailureActions(
  reason: ConnectFailureReason | null,
  retryAction: Action,
  onScanAgain: () => void,
): Action[] {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const deviceId = useConnectStore((connect) => connect.camera?.deviceId);
  const pair = usePairedDevicesStore(({ devices }) => devices.find(({ id }) => id === deviceId));
  const openSettingsAction = useOpenSettingsAction();
  const turnOnWifiAction = useTurnOnWifiAction();
  const scanAgainAction = { label: t('scan.scanAgain'), onPress: onScanAgain };

  switch (reason) {
    case 'invalid':
    case 'version':
    case 'hotspotRequired':
      return [scanAgainAction];
    case 'joinFailed':
      return [retryAction, scanAgainAction];
    case 'localNetworkDenied':
    case 'nearbyWifiDenied':
      return [openSettingsAction, retryAction];
    case 'wifiOff':
      return [turnOnWifiAction, retryAction];
    case 'timeout':
    case 'noNetwork': {
      if (!pair?.supportsDirectWifi) return [retryAction];
      const joinDirectWifi = (): void => void monitorController.connectToPair(pair.id, { joinsDirectWifi: true });
      return [retryAction, { label: t('session.useDirectWifi'), onPress: joinDirectWifi }];
    }
    default:
      return [retryAction];
  }
}
