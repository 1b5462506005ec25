import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/monitor/controls/ToolButton';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { useFeatureGate } from '@/hooks/monitor/useFeatureGate';
import { useRuntime } from '@/hooks/useRuntime';

/** The buttons that change only what the monitor shows. */
export function ViewTools({ onOpenTools, onCleanView }: { onOpenTools(): void; onCleanView?(): void }): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const { grid, isVideoFlipped, zebra, peaking, histogram, falseColor, safeArea, cropGuide } = useActiveOverlays();
  const hasActiveTool = zebra || peaking || histogram || falseColor || safeArea !== 'off' || cropGuide !== 'off';

  const gridGate = useFeatureGate('grid', () => void preferences.updateSection('overlays', { grid: !grid }));
  const flipGate = useFeatureGate(
    'videoFlip',
    () => void preferences.updateSection('overlays', { isVideoFlipped: !isVideoFlipped }),
  );
  const toolsGate = useFeatureGate('zebra', onOpenTools);

  return (
    <>
      <ToolButton {...gridGate} icon="grid-on" label={t('monitor.tools.grid')} isSelected={grid} />
      <ToolButton {...flipGate} icon="swap-horiz" label={t('monitor.tools.flip')} isSelected={isVideoFlipped} />
      <ToolButton {...toolsGate} icon="layers" label={t('monitor.tools.title')} isSelected={hasActiveTool} />
      {onCleanView && <ToolButton icon="fullscreen" label={t('monitor.cleanView.enter')} onPress={onCleanView} />}
    </>
  );
}
