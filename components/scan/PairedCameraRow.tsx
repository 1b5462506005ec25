import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhoneCard } from '@/components/session/PhoneCard';
import { TRANSPORT_LABEL_KEYS } from '@/components/session/transports';
import { usePairDetails } from '@/components/session/usePairDetails';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useRuntime } from '@/hooks/useRuntime';
import { useConnectStore } from '@/hooks/useStores';
import type { PairedDevice } from '@/services/pairing/pairedDevicesStore';
import { radius } from '@/styles/designTokens';

/** A phone that discovery has not found can still be tried, since some networks block discovery. */
export function PairedCameraRow({ device }: { device: PairedDevice }): ReactElement {
  const { t } = useTranslation();
  const describePair = usePairDetails();
  const { monitorController } = useRuntime();
  const readyTransport = useConnectStore((connect) => connect.readyTransports[device.id]);
  const connectLabel = t('scan.connectTo', { name: device.name });
  const connectToDevice = (): void => void monitorController.connectToPair(device.id);

  if (readyTransport !== undefined) {
    const status = t('scan.readyOn', { transport: t(TRANSPORT_LABEL_KEYS[readyTransport]) });
    return (
      <PhoneCard name={device.name} details={status} detailsColor="success">
        <Button isCompact label={t('scan.connect')} accessibilityLabel={connectLabel} onPress={connectToDevice} />
      </PhoneCard>
    );
  }
  const details = describePair(device);
  return (
    <PressableSurface
      aria-label={connectLabel}
      accessibilityHint={details}
      onPress={connectToDevice}
      style={styles.row}
    >
      <PhoneCard name={device.name} details={details} isMuted>
        <Icon name="chevron-right" />
      </PhoneCard>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
});
