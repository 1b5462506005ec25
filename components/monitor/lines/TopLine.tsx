import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ViewTools } from '@/components/monitor/controls/ViewTools';
import { AudioMeter } from '@/components/monitor/status/AudioMeter';
import { CameraHealth } from '@/components/monitor/status/CameraHealth';
import { FormatButton } from '@/components/monitor/status/FormatButton';
import { FreeTime } from '@/components/monitor/status/FreeTime';
import { LinkStatus } from '@/components/monitor/status/LinkStatus';
import { SecondaryStatus } from '@/components/monitor/status/SecondaryStatus';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { IconButton } from '@/components/ui/IconButton';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { SECOND_ROW_HEIGHT, TOP_ROW_HEIGHT } from '@/services/overlays/stageLayout';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { MAX_LIVE_FONT_SCALE, spacing } from '@/styles/designTokens';

/** Below this width, the status drops its optional words. */
const MIN_REGULAR_WIDTH = 370;
/** The same for a single row, which also holds the meter and the tools. */
const MIN_REGULAR_SINGLE_ROW_WIDTH = 780;
const MIN_WIDTH_FOR_FRAME_RATE = 344;
/** Below this width, which occurs beside a sheet on a small phone, only the primary status shows. */
const MIN_WIDTH_FOR_HEALTH = 300;

interface TopLineProps {
  stage: Stage;
  sheets: MonitorSheets;
  /** Shown in place of the format. */
  centerLabel: ReactNode;
  onCleanView(): void;
  onDisconnect(): void;
}

/** The session's status and the view tools. A narrow panel puts the meter and the tools in a second row. */
export function TopLine({ stage, sheets, centerLabel, onCleanView, onDisconnect }: TopLineProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LIVE_FONT_SCALE);
  const primaryStatus = usePrimaryStatus();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const hasTools = hasPicture(usePictureStatus()) && hasCamera && sheets.activeSheet === null;

  // Before the first layout, nothing is left out.
  const width = stage.panel.width || Infinity;
  const textWidth = width / fontScale;
  const hasHealth = !hasEnded && width >= MIN_WIDTH_FOR_HEALTH;
  const hasInlineTools = hasTools && stage.hasSingleTopRow;
  const isCompact = textWidth < (hasInlineTools ? MIN_REGULAR_SINGLE_ROW_WIDTH : MIN_REGULAR_WIDTH);
  // In a narrow panel, a centered `centerLabel` would truncate the latency.
  const hasEqualSides = !isCompact && (stage.hasSingleTopRow || !centerLabel);
  const hasSecondRow = hasTools && !stage.hasSingleTopRow && stage.script === null;
  const openFormat = (): void => sheets.openSheet('format');
  const details = (
    <>
      <AudioMeter isStacked />
      <SecondaryStatus
        isCompact={isCompact}
        isNarrow={textWidth < MIN_WIDTH_FOR_FRAME_RATE}
        onOpenFormat={openFormat}
      />
    </>
  );
  const viewTools = <ViewTools onOpenTools={() => sheets.openSheet('tools')} onCleanView={onCleanView} />;

  return (
    <>
      <View style={[styles.row, styles.firstRow, !isCompact && styles.spacedRow]}>
        <View style={[styles.side, hasEqualSides && styles.equalSide]}>
          <IconButton icon="close" label={t('session.disconnect')} onPress={onDisconnect} />
          <View style={styles.items}>
            {hasHealth && <LinkStatus isCompact={isCompact} />}
            {hasInlineTools && details}
          </View>
        </View>
        {!hasEnded && (
          <View style={styles.center}>
            {primaryStatus === 'recordingTime' && <RecordingTimeChip size={isCompact ? 'narrow' : 'distant'} />}
            {primaryStatus === 'freeTime' && <FreeTime isPrimary isCompact={isCompact} />}
            {primaryStatus === 'format' && (centerLabel || <FormatButton isPrimary onPress={openFormat} />)}
          </View>
        )}
        <View style={[styles.side, styles.endSide, hasEqualSides && styles.equalSide]}>
          <View style={[styles.items, styles.health]}>{hasHealth && <CameraHealth />}</View>
          {hasInlineTools && viewTools}
        </View>
      </View>
      {hasSecondRow && (
        <View style={[styles.row, !isCompact && styles.spacedRow]}>
          <View style={[styles.details, isCompact && styles.compactDetails]}>{details}</View>
          {viewTools}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: SECOND_ROW_HEIGHT, pointerEvents: 'box-none' },
  // The padding clears the recording border.
  firstRow: { height: TOP_ROW_HEIGHT, paddingTop: spacing.xs },
  spacedRow: { paddingHorizontal: spacing.xs },
  center: { marginHorizontal: spacing.xs },
  side: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  // The camera's battery and heat are never cut; the latency is, as a last resort.
  endSide: { flexShrink: 0, justifyContent: 'flex-end' },
  // Equal sides keep the center still while the latency changes.
  equalSide: { flexBasis: 0 },
  items: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  health: { marginEnd: spacing.sm },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    pointerEvents: 'box-none',
  },
  compactDetails: { gap: spacing.xs, paddingStart: spacing.sm },
});
