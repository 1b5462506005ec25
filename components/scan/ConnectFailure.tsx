import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectFailureActions } from '@/components/session/useConnectFailureActions';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import type { ConnectFailureReason } from '@/services/pairing/ConnectError';

export function ConnectFailure({ reason }: { reason: ConnectFailureReason }): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const explanation = useSessionMessages().describeConnectFailure(reason);
  const retryAction = { label: t('common.retry'), onPress: () => void monitorController.retryConnecting() };
  const dismissFailure = (): void => monitorController.cancelConnecting();
  const [primaryAction, secondaryAction] = useConnectFailureActions(reason, retryAction, dismissFailure);
  useAnnouncement(explanation.title);

  return (
    <View>
      <EmptyState isCompact {...explanation} primaryAction={primaryAction} secondaryAction={secondaryAction} />
      <IconButton icon="close" label={t('common.close')} onPress={dismissFailure} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, end: 0 },
});
