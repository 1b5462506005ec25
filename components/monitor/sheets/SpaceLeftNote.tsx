import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { useSpaceLeft } from '@/hooks/monitor/useSpaceLeft';
import { useCameraStore } from '@/hooks/useStores';
import { darkColors, spacing } from '@/styles/designTokens';

/** How much video fits on the camera in the selected format, or how to let an iPhone camera report that. */
export function SpaceLeftNote(): ReactElement | null {
  const { t } = useTranslation();
  const duration = useSpaceLeft();
  const isLow = useCameraWarnings().includes('storageLow');
  const isStorageWithheld = useCameraStore((camera) => camera.cameraStatus?.storageFreeMb === null);
  if (isStorageWithheld) {
    return (
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('monitor.camera.storageWithheld', {
          action: t('cameraLive.storageConsent.accept'),
          setting: t('settings.shareFreeSpace'),
        })}
      </AppText>
    );
  }
  if (duration === null) return null;

  const color = isLow ? 'caution' : 'onSurfaceVariant';
  return (
    <View style={styles.note}>
      <Icon name={isLow ? 'sd-card-alert' : 'sd-card'} size={16} color={darkColors[color]} />
      <AppText variant="bodySmall" color={color} style={styles.text}>
        {t('monitor.camera.storage', { duration })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
