import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenSettingsAction } from '@/hooks/useOpenSettingsAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectStore, usePairedDevicesStore } from '@/hooks/useStores';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';

export function ConnectFailure({ reason }: { reason: ConnectFailureReason }): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const explanation = useSessionMessages().describeConnectFailure(reason);
  const [primaryAction, secondaryAction] = useFailureActions(reason);
  useAnnouncement(explanation.title);

  return (
    <View>
      <EmptyState isCompact {...explanation} primaryAction={primaryAction} secondaryAction={secondaryAction} />
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => monitorController.cancelConnecting()}
        style={styles.closeButton}
      />
    </View>
  );
}

/** One or two ways forward, the likelier first. */
function useFailureActions(reason: ConnectFailureReason): Action[] {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const deviceId = useConnectStore((connect) => connect.camera?.deviceId);
  const pair = usePairedDevicesStore(({ devices }) => devices.find(({ id }) => id === deviceId));
  const openSettingsAction = useOpenSettingsAction();
  const retryAction = { label: t('common.retry'), onPress: () => void monitorController.retryConnecting() };

  switch (reason) {
    case 'invalid':
    case 'version':
    case 'hotspotRequired':
      return [{ label: t('scan.scanAgain'), onPress: () => monitorController.cancelConnecting() }];
    case 'localNetworkDenied':
    case 'nearbyWifiDenied':
      return [openSettingsAction, retryAction];
    case 'timeout':
    case 'refused':
    case 'wifiOff': {
      if (!pair?.supportsDirectWifi) return [retryAction];
      const joinDirectWifi = (): void => void monitorController.connectToPair(pair.id, { joinsDirectWifi: true });
      return [retryAction, { label: t('session.useDirectWifi'), onPress: joinDirectWifi }];
    }
    default:
      return [retryAction];
  }
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, end: 0 },
});
