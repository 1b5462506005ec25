import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReplayControls } from '@/components/monitor/replay/ReplayControls';
import { ReplayTopLine } from '@/components/monitor/replay/ReplayTopLine';
import { StageFrame } from '@/components/monitor/stage/StageFrame';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import type { Stage } from '@/hooks/monitor/useStage';
import { useTakeText } from '@/hooks/takes/useTakeText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReplayStore } from '@/hooks/useStores';
import type { Rectangle } from '@/services/overlays/pictureGeometry';
import { findCurrentGap } from '@/services/replay/replayStore';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { Take } from '@/services/takes/Take';
import { darkColors, spacing } from '@/styles/designTokens';

/** A narrower picture, as beside a sheet, has room only for the icon. */
const MIN_WIDTH_FOR_GAP_TEXT = 170;

interface ReplayStageProps {
  take: Take;
  stage: Stage;
  sheets: MonitorSheets;
  messageStack: ReactElement;
}

/** Covers the last frame before the gap, which would otherwise pass for a frozen recording. */
function GapCover({ gap, picture }: { gap: TimeRange; picture: Rectangle }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useTakeText();
  const { x: start, y: top, width, height } = picture;

  return (
    <View style={[styles.gap, { start, top, width, height }]}>
      <Icon name="visibility-off" size={32} color={darkColors.onSurfaceVariant} />
      {width >= MIN_WIDTH_FOR_GAP_TEXT && (
        <>
          <AppText variant="subtitle" isCentered isTabular>
            {t('replay.gap.title', { time: formatTimeRange(gap) })}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" isCentered style={styles.gapMessage}>
            {t('replay.gap.message')}
          </AppText>
        </>
      )}
    </View>
  );
}

/** Takes the place of the live status and controls while a take is replayed. */
export function ReplayStage({ take, stage, sheets, messageStack }: ReplayStageProps): ReactElement {
  const { t } = useTranslation();
  const { histogram } = useActiveOverlays();
  const gap = useReplayStore(findCurrentGap);
  useAnnouncement(t('replay.badge'));

  return (
    <>
      {gap && <GapCover gap={gap} picture={stage.picture} />}
      <StageFrame
        stage={stage}
        topLine={<ReplayTopLine take={take} stage={stage} sheets={sheets} />}
        bottomLine={sheets.activeSheet === null && <ReplayControls take={take} stage={stage} />}
        messages={messageStack}
      >
        {histogram && !gap && <HistogramPanel />}
      </StageFrame>
    </>
  );
}

const styles = StyleSheet.create({
  gap: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    // The picture is scaled by a transform, so its edge can lie between two pixels.
    boxShadow: `0 0 0 1px ${darkColors.surfaceContainer}`,
    backgroundColor: darkColors.surfaceContainer,
    pointerEvents: 'none',
  },
  gapMessage: { maxWidth: 300 },
});
