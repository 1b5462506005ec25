import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { WaitingPill } from '@/components/session/WaitingPill';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { useColors } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { useAdvertisingStore, useConnectionStore, usePairedDevicesStore } from '@/hooks/useStores';
import { clampToRange } from '@/services/math/clampToRange';
import type { PhonePlatform } from '@/services/protocol/deviceIdentity';
import type { Transport } from '@/services/protocol/transports';
import { radius, spacing } from '@/styles/designTokens';

const MIN_TILE_SIZE = 204;
const MAX_TILE_SIZE = 360;
const TILE_TO_WINDOW_HEIGHT_RATIO = 0.32;
/** Leaves the quiet zone that scanners need around the code. */
const CODE_TO_TILE_RATIO = 0.87;

function getTransportHintKey(transport: Transport, phonePlatform: PhonePlatform): ParseKeys {
  if (transport === 'wifi') return 'cameraSetup.hint.wifi';
  if (transport === 'usb') return 'cameraSetup.hint.usb';
  return phonePlatform === 'ios' ? 'cameraSetup.hint.directIphone' : 'cameraSetup.hint.direct';
}

export function PairingCode(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { deviceInfo } = useRuntime().platform;
  const pairingCode = useAdvertisingStore((advertising) => advertising.pairingCode);
  const transport = useConnectionStore((connection) => connection.transport);
  const lastUsedDevice = usePairedDevicesStore(({ devices }) => devices.at(0));
  const hasPairedMonitor = lastUsedDevice?.lastRole === 'monitor';
  const preferredSize = Math.round(useWindowDimensions().height * TILE_TO_WINDOW_HEIGHT_RATIO);
  const tileSize = clampToRange(preferredSize, { min: MIN_TILE_SIZE, max: MAX_TILE_SIZE });
  const tileStyle = [styles.tile, { width: tileSize, height: tileSize }];

  return (
    <View style={styles.container}>
      {pairingCode === null ? (
        <View style={[tileStyle, { backgroundColor: colors.surfaceContainerHighest }]}>
          <Spinner />
        </View>
      ) : (
        <View accessible role="img" aria-label={t('cameraSetup.codeLabel')} style={[tileStyle, styles.codeTile]}>
          <QRCode value={pairingCode} size={Math.round(tileSize * CODE_TO_TILE_RATIO)} ecl="L" />
        </View>
      )}
      <View>
        <AppText variant="subtitle" isCentered>
          {hasPairedMonitor
            ? t('cameraSetup.reconnectTitle', { name: lastUsedDevice.name })
            : t('cameraSetup.scanTitle')}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {hasPairedMonitor ? t('cameraSetup.reconnectMessage') : t('cameraSetup.scanMessage')}
        </AppText>
      </View>
      <WaitingPill label={pairingCode === null ? t('cameraSetup.preparing') : t('session.waitingForMonitor')} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t(getTransportHintKey(transport, deviceInfo.platform))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  // Scanners expect dark modules on white, in the dark theme too.
  codeTile: { backgroundColor: 'white' },
});
