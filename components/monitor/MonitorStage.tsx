import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveHud } from '@/components/monitor/LiveHud';
import { PictureGestures } from '@/components/monitor/picture/PictureGestures';
import { PrompterLayer } from '@/components/monitor/PrompterLayer';
import { Countdown } from '@/components/monitor/status/Countdown';
import { HistogramPanel } from '@/components/monitor/status/HistogramPanel';
import { PictureStatusCard } from '@/components/monitor/status/PictureStatusCard';
import { TOP_BAR_HEIGHT, TopBar } from '@/components/monitor/status/TopBar';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useCameraStore, useConnectionStore, usePrompterStore } from '@/hooks/useStores';
import type { Size } from '@/services/overlays/pictureGeometry';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { hasSessionEndedOnBothPhones } from '@/services/session/connectionStore';
import { spacing } from '@/styles/designTokens';

interface MonitorStageProps {
  size: Size;
  sheets: MonitorSheets;
  messageStack: ReactElement;
  onDisconnect(): void;
}

/** Everything that is drawn over the picture. */
export function MonitorStage({ size, sheets, messageStack, onDisconnect }: MonitorStageProps): ReactElement {
  const insets = useLogicalInsets();
  const bottomInset = useIsLandscape() ? insets.bottom : 0;
  const status = usePictureStatus();
  const { histogram } = useActiveOverlays();
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const isSessionOver = useConnectionStore(hasSessionEndedOnBothPhones);
  // A paused script would cover the face while a sheet adjusts the picture.
  const isPrompterVisible = usePrompterStore(
    ({ isOpen, isPlaying }) => isOpen && !isSessionOver && (isPlaying || !sheets.isAdjustingPicture),
  );

  function renderHud(): ReactElement {
    if (!hasPicture(status)) {
      return (
        <>
          <View style={styles.cardArea}>
            <PictureStatusCard status={status} isCompact={sheets.activeSheet !== null} />
          </View>
          {messageStack}
        </>
      );
    }
    if (sheets.activeSheet !== null || isCountingDown) {
      return (
        <>
          <View style={styles.histogramArea}>{histogram && !isCountingDown && <HistogramPanel />}</View>
          {messageStack}
        </>
      );
    }
    return <LiveHud width={size.width} sheets={sheets} messageStack={messageStack} />;
  }

  return (
    <>
      <PictureGestures stageSize={size} isEnabled={status === 'live' && !isPrompterVisible} />
      {isPrompterVisible ? (
        <PrompterLayer bottomInset={bottomInset} sheets={sheets} messageStack={messageStack} />
      ) : (
        <View style={[styles.hud, { paddingBottom: Math.max(spacing.md, bottomInset) }]}>{renderHud()}</View>
      )}
      {isCountingDown && <Countdown />}
      <TopBar width={size.width} onDisconnect={onDisconnect} onOpenFormat={() => sheets.openSheet('format')} />
    </>
  );
}

const styles = StyleSheet.create({
  hud: {
    flex: 1,
    gap: spacing.sm,
    paddingTop: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  cardArea: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  histogramArea: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
