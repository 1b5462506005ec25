import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhoneCard } from '@/components/session/PhoneCard';
import { TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionStore } from '@/hooks/useStores';
import type { ConnectionState } from '@/services/session/sessionStore';
import { spacing, type ColorRole } from '@/styles/designTokens';

function getLinkStatus(connectionState: ConnectionState): { labelKey: ParseKeys; color: ColorRole } {
  if (connectionState === 'live') return { labelKey: 'cameraLive.connected', color: 'success' };
  if (connectionState === 'reconnecting') return { labelKey: 'session.reconnecting', color: 'caution' };
  return { labelKey: 'cameraLive.notConnected', color: 'onSurfaceVariant' };
}

export function MonitorCard(): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const monitorName = useSessionStore((session) => session.peer?.name ?? '');
  const transport = useSessionStore((session) => session.transport);
  const { labelKey, color } = getLinkStatus(useSessionStore((session) => session.connectionState));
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
