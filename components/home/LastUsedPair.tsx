import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhoneCard } from '@/components/session/PhoneCard';
import { TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import type { PairedDevice } from '@/services/pairing/pairedDevicesStore';
import { spacing } from '@/styles/designTokens';

/** Puts this phone back in the role that it last had with `device`. */
export function LastUsedPair({ device }: { device: PairedDevice }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, joinDetails } = useFormatters();
  const router = useRouter();
  const { cameraController, monitorController } = useRuntime();
  const details = joinDetails([
    device.lastRole === 'camera' ? t('session.role.camera') : t('session.role.monitor'),
    t(TRANSPORT_LABEL_KEYS[device.lastTransport]),
    formatRelativeDay(device.lastSeen),
  ]);

  function reconnectPair(): void {
    if (device.lastRole === 'monitor') {
      void cameraController.openSetup();
      return;
    }
    void monitorController.connectToPair(device.id);
    router.navigate('/monitor/scan');
  }

  return (
    <View style={styles.section}>
      <ListSection title={t('home.lastUsed')}>
        <PhoneCard name={device.name} details={details}>
          <Button variant="text" isCompact label={t('home.reconnect')} onPress={reconnectPair} />
        </PhoneCard>
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
