import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormatButton } from '@/components/monitor/status/FormatButton';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { StatusItem } from '@/components/monitor/status/StatusItem';
import { useCameraWarnings } from '@/hooks/monitor/useCameraWarnings';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import { useSpaceLeft } from '@/hooks/monitor/useSpaceLeft';
import { useIsPro } from '@/hooks/useIsPro';
import { useCameraStore } from '@/hooks/useStores';

interface SecondaryStatusProps {
  /** Drops the optional words. */
  isCompact: boolean;
  /** Also drops the frame rate and an icon, which leaves the meter its width. */
  isNarrow: boolean;
  onOpenFormat(): void;
}

/** What the center of the top line has no room for. Once space is short, it replaces the format or the take. */
export function SecondaryStatus({ isCompact, isNarrow, onOpenFormat }: SecondaryStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const primaryStatus = usePrimaryStatus();
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  const isPro = useIsPro();
  const duration = useSpaceLeft();
  const isStorageLow = useCameraWarnings().includes('storageLow');

  const spaceLeft =
    isStorageLow && duration !== null ? (
      <StatusItem
        icon={isNarrow ? undefined : 'sd-card-alert'}
        value={duration}
        alert={t('monitor.alerts.spaceLeft')}
        accessibilityLabel={t('monitor.camera.storage', { duration })}
      />
    ) : null;

  if (primaryStatus === 'format') return spaceLeft;
  if (primaryStatus === 'freeTime')
    return (
      <FormatButton isCompact={isNarrow} onPress={onOpenFormat}>
        {spaceLeft}
      </FormatButton>
    );
  return (
    <View style={styles.column}>
      <FreeTime isCompact={isCompact} />
      {spaceLeft ?? (isPro && !isCompact && <StatusItem value={t('session.take', { takeNumber })} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, alignItems: 'center' },
});
