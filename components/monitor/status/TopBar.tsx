import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraStatusChip } from '@/components/monitor/status/CameraStatusChip';
import { FormatChip } from '@/components/monitor/status/FormatChip';
import { FreeTimeChip } from '@/components/monitor/status/FreeTimeChip';
import { LinkChip } from '@/components/monitor/status/LinkChip';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { IconButton } from '@/components/ui/IconButton';
import { useCenterChip } from '@/hooks/monitor/useCenterChip';
import { useConnectionStore } from '@/hooks/useStores';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { MAX_LIVE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

export const TOP_BAR_HEIGHT = spacing.xs + MIN_TOUCH_SIZE;

/** Below this width, chips drop their optional text. */
export const MIN_WIDTH_FOR_FULL_CHIPS = 370;
/** Below this width, which occurs beside a sheet on a small phone, the side chips are hidden. */
const MIN_WIDTH_FOR_SIDE_CHIPS = 300;

interface TopBarProps {
  width: number;
  onDisconnect(): void;
  onOpenFormat(): void;
}

export function TopBar({ width, onDisconnect, onOpenFormat }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LIVE_FONT_SCALE);
  const centerChip = useCenterChip();
  const hasEnded = useConnectionStore(hasSessionEnded);

  const isCompact = width / fontScale < MIN_WIDTH_FOR_FULL_CHIPS;
  const isTooNarrow = width > 0 && width < MIN_WIDTH_FOR_SIDE_CHIPS;
  const hasSideChips = !hasEnded && !isTooNarrow;

  return (
    <View style={styles.bar}>
      <View style={[styles.side, !isCompact && styles.equalSide]}>
        <IconButton icon="close" label={t('session.disconnect')} variant="scrim" diameter={32} onPress={onDisconnect} />
        {hasSideChips && <LinkChip isCompact={isCompact} />}
      </View>
      {!hasEnded && (
        <View style={!isCompact && styles.center}>
          {centerChip === 'recordingTime' && <RecordingTimeChip />}
          {centerChip === 'freeTime' && <FreeTimeChip isCompact={isCompact} />}
          {centerChip === 'format' && <FormatChip isCompact={isCompact} onPress={onOpenFormat} />}
        </View>
      )}
      <View style={[styles.side, styles.endSide, !isCompact && styles.equalSide]}>
        {hasSideChips && <CameraStatusChip isCompact={isCompact} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.xs,
    start: spacing.xs,
    end: spacing.xs,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  center: { maxWidth: '29%' },
  side: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  endSide: { justifyContent: 'flex-end' },
  // Equal sides keep the center chip still while the latency changes.
  equalSide: { minWidth: '35%' },
});
