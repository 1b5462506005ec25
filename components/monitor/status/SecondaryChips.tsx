import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormatChip } from '@/components/monitor/status/FormatChip';
import { FreeTimeChip } from '@/components/monitor/status/FreeTimeChip';
import { Chip } from '@/components/ui/Chip';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { useCenterChip } from '@/hooks/monitor/useCenterChip';
import { useFormatters } from '@/hooks/useFormatters';
import { useCameraStore } from '@/hooks/useStores';
import type { CameraState } from '@/services/session/cameraStore';
import { getStorageRemainingSec } from '@/services/session/recordingRules';
import { liveColors, MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

function getRecordableSec({ mode, cameraStatus, settings }: CameraState): number | null {
  const storageFreeMb = cameraStatus?.storageFreeMb ?? null;
  return mode === 'mirror' || storageFreeMb === null ? null : getStorageRemainingSec(storageFreeMb, settings);
}

/** The second row: the camera's storage, and the chips that the center of the top bar has no room for. */
export function SecondaryChips({ onOpenFormat }: { onOpenFormat(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const centerChip = useCenterChip();
  const recordableSec = useCameraStore(getRecordableSec);
  const isStorageLow = useCameraWarnings().includes('storageLow');
  const duration = recordableSec === null ? null : formatDuration(recordableSec);

  return (
    <View style={styles.row}>
      {centerChip !== 'freeTime' && <FreeTimeChip />}
      {centerChip !== 'format' && <FormatChip onPress={onOpenFormat} />}
      {duration !== null && (
        <View style={styles.storage}>
          <Chip
            icon={isStorageLow ? 'sd-card-alert' : 'sd-card'}
            iconColor={isStorageLow ? liveColors.amber : undefined}
            label={duration}
            accessibilityLabel={t('monitor.camera.storage', { duration })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The storage chip wraps out of view when the row is too narrow, instead of covering the face.
  row: {
    maxHeight: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    pointerEvents: 'box-none',
  },
  storage: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
