import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairingCode } from '@/components/cameraSetup/PairingCode';
import { getSetupBlocker } from '@/components/cameraSetup/setupBlockers';
import { SetupBlockerState } from '@/components/cameraSetup/SetupBlockerState';
import { useColors } from '@/hooks/useColors';
import { useAdvertisingStore, useCameraRoleStore } from '@/hooks/useStores';
import { radius, spacing } from '@/styles/designTokens';

/** The QR code, or the reason why there is none. */
export function PairingCard(): ReactElement {
  const colors = useColors();
  const preparation = useCameraRoleStore((cameraRole) => cameraRole.preparation);
  const advertisingStatus = useAdvertisingStore((advertising) => advertising.status);
  const blocker = getSetupBlocker(preparation, advertisingStatus);

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      {blocker ? <SetupBlockerState blocker={blocker} /> : <PairingCode />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, borderRadius: radius.card },
});
