import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PairedCameraRow } from '@/components/scan/PairedCameraRow';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { usePairedDevicesStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function PairedCameraList(): ReactElement {
  const { t } = useTranslation();
  const devices = usePairedDevicesStore((pairedDevices) => pairedDevices.devices);

  if (devices.length === 0) {
    return (
      <View accessible style={styles.help}>
        <IconTile icon="qr-code-2" />
        <View style={styles.helpTexts}>
          <AppText variant="subtitle">{t('scan.noPairs.title')}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('scan.noPairs.message')}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <>
      <AppText role="heading" variant="subtitle">
        {t('scan.pairedPhones')}
      </AppText>
      {devices.map((device) => (
        <PairedCameraRow key={device.id} device={device} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  help: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  helpTexts: { flex: 1 },
});
