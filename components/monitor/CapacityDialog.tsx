import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { useIsUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useRecordingFlowStore } from '@/hooks/useStores';

const MESSAGE_KEYS = {
  storage: 'prompter.capacity.storage',
  battery: 'prompter.capacity.battery',
  freeTime: 'prompter.capacity.freeTime',
} as const;

export function CapacityDialog({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const { formatClock } = useFormatters();
  const shortfall = useRecordingFlowStore((state) => state.capacityShortfall);
  const isUnderGlass = useIsUnderGlass();
  if (shortfall === null) return null;

  const { resource, requiredSec, availableSec } = shortfall;
  return (
    <Dialog
      isOpen
      title={t('prompter.capacity.title')}
      message={t(MESSAGE_KEYS[resource], { required: formatClock(requiredSec), available: formatClock(availableSec) })}
      confirmAction={{
        label: t('prompter.capacity.recordAnyway'),
        onPress: () => monitorController.startRecording(),
      }}
      onClose={() => monitorController.dismissShortfall()}
      style={style}
    >
      {isUnderGlass && <AppText variant="bodySmall">{t('remote.hints.capacity')}</AppText>}
    </Dialog>
  );
}
