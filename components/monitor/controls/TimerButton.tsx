import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFeatureGate } from '@/hooks/monitor/useFeatureGate';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';

const TIMER_STEPS = {
  0: { icon: 'timer', nextTimerSec: 3 },
  3: { icon: 'timer-3-select', nextTimerSec: 10 },
  10: { icon: 'timer-10-select', nextTimerSec: 0 },
} as const;

/** Each press selects the next duration. */
export function TimerButton(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const timerSec = useCameraStore((camera) => camera.settings.timerSec);
  const { icon, nextTimerSec } = TIMER_STEPS[timerSec];
  const gate = useFeatureGate('timer', () => monitorController.changeSettings({ timerSec: nextTimerSec }));

  return (
    <IconButton
      {...gate}
      icon={icon}
      label={t('monitor.timer', { duration: timerSec === 0 ? t('common.off') : formatDuration(timerSec) })}
      variant={timerSec === 0 ? 'tonal' : 'filled'}
      isDisabled={!isConnected}
    />
  );
}
