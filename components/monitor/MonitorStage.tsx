import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchLabel } from '@/components/looks/MatchLabel';
import { CameraLine } from '@/components/monitor/lines/CameraLine';
import { ScriptControlsLine } from '@/components/monitor/lines/ScriptControlsLine';
import { TopLine } from '@/components/monitor/lines/TopLine';
import { CornerRow } from '@/components/monitor/stage/CornerRow';
import { StageFrame } from '@/components/monitor/stage/StageFrame';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { MagnifierLabel } from '@/components/monitor/status/MagnifierLabel';
import { NoPictureCard } from '@/components/monitor/status/NoPictureCard';
import { LatestTakeButton } from '@/components/takes/LatestTakeButton';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { Magnifier } from '@/hooks/monitor/useMagnifier';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { usePrimaryStatus } from '@/hooks/monitor/usePrimaryStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useCameraStore, useReplayStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { findLatestTakeId } from '@/services/replay/replayStore';
import { spacing } from '@/styles/designTokens';

const MIN_WIDTH_FOR_LABEL_ON_TOP_LINE = 380;

interface MonitorStageProps {
  stage: Stage;
  sheets: MonitorSheets;
  magnifier: Magnifier;
  messageStack: ReactElement;
  onCleanView(): void;
  onDisconnect(): void;
}

/** The live picture's status and controls. */
export function MonitorStage({
  stage,
  sheets,
  magnifier,
  messageStack,
  onCleanView,
  onDisconnect,
}: MonitorStageProps): ReactElement {
  const status = usePictureStatus();
  const overlays = useActiveOverlays();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const hasReplay = useReplayStore(findLatestTakeId) !== null;
  const isSheetOpen = sheets.activeSheet !== null;
  const hasScript = stage.script !== null;
  const histogram = overlays.histogram && hasPicture(status) && <HistogramPanel />;
  const magnifierLabel = magnifier.isActive && <MagnifierLabel magnifier={magnifier} aspectRatio={stage.aspectRatio} />;
  // It never replaces the clock, and a narrow line has no room for it.
  const isLabelOnTopLine = usePrimaryStatus() === 'format' && stage.panel.width >= MIN_WIDTH_FOR_LABEL_ON_TOP_LINE;
  const hasScriptControls = hasScript && sheets.rulerControl === null;
  // Above a band at the bottom of a portrait picture, they would cover the face.
  const areControlsAtTop =
    hasScriptControls && stage.script?.edge === 'bottom' && stage.aspectRatio < 1 && !isMirroring;

  function renderControls(): ReactElement | null {
    if (isSheetOpen || isCountingDown || status === 'restarting') return null;
    // A free session often ends a take, which the user then wants to see.
    if (status === 'ended')
      return hasReplay ? (
        <CornerRow>
          <LatestTakeButton onOpenTakes={() => sheets.openSheet('takes')} />
        </CornerRow>
      ) : null;
    if (hasScriptControls) {
      return <ScriptControlsLine stage={stage} sheets={sheets} isAtTop={areControlsAtTop} onCleanView={onCleanView} />;
    }
    return hasPicture(status) && !isMirroring ? (
      <CameraLine stage={stage} sheets={sheets} magnifier={magnifier} />
    ) : null;
  }

  return (
    <StageFrame
      stage={stage}
      topLine={
        <>
          <TopLine
            stage={stage}
            sheets={sheets}
            centerLabel={isLabelOnTopLine && magnifierLabel}
            onCleanView={onCleanView}
            onDisconnect={onDisconnect}
          />
          {areControlsAtTop && renderControls()}
        </>
      }
      bottomLine={!areControlsAtTop && renderControls()}
      onChooseScript={() => sheets.openSheet('scriptPicker')}
      messages={
        <>
          {/* A mirrored screen makes room for whatever is here. */}
          {isMirroring && histogram}
          {hasPicture(status) && !isSheetOpen && !magnifier.isActive && <MatchLabel />}
          {messageStack}
        </>
      }
    >
      {!isMirroring && histogram}
      {!isLabelOnTopLine && <View style={styles.endCorner}>{magnifierLabel}</View>}
      <NoPictureCard isCompact={isSheetOpen || hasScript} />
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  endCorner: { position: 'absolute', top: 0, end: spacing.md, pointerEvents: 'none' },
});
