import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhoneCard } from '@/components/session/PhoneCard';
import { TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useConnectionStore } from '@/hooks/useStores';
import type { ConnectionPhase } from '@/services/session/reduceConnection';
import { spacing, type ColorRole } from '@/styles/designTokens';

function getLinkStatus(phase: ConnectionPhase): { labelKey: ParseKeys; color: ColorRole } {
  if (phase === 'live') return { labelKey: 'cameraLive.connected', color: 'success' };
  if (phase === 'reconnecting') return { labelKey: 'session.reconnecting', color: 'caution' };
  return { labelKey: 'cameraLive.notConnected', color: 'onSurfaceVariant' };
}

export function MonitorCard(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const monitorName = useConnectionStore((connection) => connection.peer?.name ?? '');
  const transport = useConnectionStore((connection) => connection.transport);
  const { labelKey, color } = getLinkStatus(useConnectionStore((connection) => connection.phase));
  useAnnouncement(t(labelKey));

  return (
    <PhoneCard
      name={monitorName}
      details={joinDetails([t('session.role.monitor'), t(TRANSPORT_LABEL_KEYS[transport])])}
    >
      <AppText variant="labelLarge" color={color} style={styles.status}>
        {t(labelKey)}
      </AppText>
    </PhoneCard>
  );
}

const styles = StyleSheet.create({
  status: { marginEnd: spacing.xs },
});
