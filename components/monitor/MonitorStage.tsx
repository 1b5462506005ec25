import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraLine } from '@/components/monitor/lines/CameraLine';
import { ScriptControlsLine } from '@/components/monitor/lines/ScriptControlsLine';
import { TopLine } from '@/components/monitor/lines/TopLine';
import { StageFrame } from '@/components/monitor/stage/StageFrame';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { PictureStatusCard } from '@/components/monitor/status/PictureStatusCard';
import { ScriptPane } from '@/components/prompter/ScriptPane';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useCameraStore } from '@/hooks/useStores';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { spacing } from '@/styles/designTokens';

interface MonitorStageProps {
  stage: Stage;
  sheets: MonitorSheets;
  messageStack: ReactElement;
  onDisconnect(): void;
}

/** The live picture's status and controls. */
export function MonitorStage({ stage, sheets, messageStack, onDisconnect }: MonitorStageProps): ReactElement {
  const status = usePictureStatus();
  const overlays = useActiveOverlays();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const isSheetOpen = sheets.activeSheet !== null;
  const hasScript = stage.script !== null;
  const histogram = overlays.histogram && hasPicture(status) && <HistogramPanel />;

  function renderBottomLine(): ReactElement | null {
    if (isSheetOpen || isCountingDown || status === 'ended' || status === 'restarting') return null;
    if (hasScript && sheets.rulerControl === null) return <ScriptControlsLine stage={stage} sheets={sheets} />;
    return hasPicture(status) && !isMirroring ? <CameraLine stage={stage} sheets={sheets} /> : null;
  }

  return (
    <StageFrame
      stage={stage}
      topLine={<TopLine stage={stage} sheets={sheets} onDisconnect={onDisconnect} />}
      bottomLine={renderBottomLine()}
      script={<ScriptPane onChooseScript={() => sheets.openSheet('scriptPicker')} />}
      messages={
        <>
          {/* A mirrored screen makes room for whatever is here. */}
          {isMirroring && histogram}
          {messageStack}
        </>
      }
    >
      {!isMirroring && histogram}
      {!hasPicture(status) && (
        <View style={styles.cardArea}>
          <PictureStatusCard status={status} isCompact={isSheetOpen || hasScript} />
        </View>
      )}
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  cardArea: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
});
