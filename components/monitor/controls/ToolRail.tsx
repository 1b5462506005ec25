import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { useFeatureGate } from '@/hooks/monitor/useFeatureGate';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

export function ToolRail({ onOpenTools }: { onOpenTools(): void }): ReactElement {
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
    <View style={styles.rail}>
      <IconButton {...gridGate} icon="grid-3x3" label={t('monitor.tools.grid')} variant="scrim" isSelected={grid} />
      <IconButton
        {...flipGate}
        icon="flip"
        label={t('monitor.tools.flip')}
        variant="scrim"
        isSelected={isVideoFlipped}
      />
      <IconButton
        {...toolsGate}
        icon="layers"
        label={t('monitor.tools.title')}
        variant="scrim"
        isSelected={hasActiveTool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: spacing.sm },
});
