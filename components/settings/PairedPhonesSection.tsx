import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePairDetails } from '@/components/session/usePairDetails';
import { ForgetPhoneDialog } from '@/components/settings/ForgetPhoneDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePairedDevicesStore } from '@/hooks/useStores';
import type { PairedDevice } from '@/services/pairing/pairedDevicesStore';
import { spacing } from '@/styles/designTokens';

export function PairedPhonesSection(): ReactElement {
  const { t } = useTranslation();
  const describePair = usePairDetails();
  const devices = usePairedDevicesStore((pairedDevices) => pairedDevices.devices);
  const [deviceToForget, setDeviceToForget] = useState<PairedDevice | null>(null);

  return (
    <>
      <ListSection title={t('settings.pairedPhones')}>
        {devices.length === 0 && (
          <ListRow icon="qr-code-2" title={t('settings.noPairs.title')} subtitle={t('settings.noPairs.message')} />
        )}
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon="smartphone"
            title={device.name}
            subtitle={describePair(device)}
            trailing={<ForgetButton deviceName={device.name} onPress={() => setDeviceToForget(device)} />}
          />
        ))}
      </ListSection>
      {deviceToForget && <ForgetPhoneDialog device={deviceToForget} onClose={() => setDeviceToForget(null)} />}
    </>
  );
}

function ForgetButton({ deviceName, onPress }: { deviceName: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const accessibilityLabel = t('settings.forgetPhone', { name: deviceName });

  if (isLargeText) return <IconButton icon="delete" label={accessibilityLabel} onPress={onPress} />;
  return (
    <Button
      variant="text"
      isCompact
      label={t('settings.forget')}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.forgetButton}
    />
  );
}

const styles = StyleSheet.create({
  // The margin cancels the button's padding, so that its label lines up with the end of the divider.
  forgetButton: { maxWidth: '45%', marginHorizontal: -spacing.md },
});
