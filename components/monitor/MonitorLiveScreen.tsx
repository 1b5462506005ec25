import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LookNamePrompt } from '@/components/looks/LookNamePrompt';
import { CapacityDialog } from '@/components/monitor/CapacityDialog';
import { CleanStage } from '@/components/monitor/CleanStage';
import { CaptureBar } from '@/components/monitor/controls/CaptureBar';
import { CaptureButtons } from '@/components/monitor/controls/CaptureButtons';
import { CleanViewButtons } from '@/components/monitor/controls/CleanViewButtons';
import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { GlassReadingView } from '@/components/monitor/glass/GlassReadingView';
import { GlassStage } from '@/components/monitor/glass/GlassStage';
import { useShownMessages } from '@/components/monitor/glass/useShownMessages';
import { MonitorStage } from '@/components/monitor/MonitorStage';
import { Picture } from '@/components/monitor/picture/Picture';
import { PictureGestures } from '@/components/monitor/picture/PictureGestures';
import { ReplayStage } from '@/components/monitor/replay/ReplayStage';
import { MonitorSheet } from '@/components/monitor/sheets/MonitorSheet';
import { MessageAnnouncer } from '@/components/monitor/status/MessageAnnouncer';
import { MessageStack } from '@/components/monitor/status/MessageStack';
import { DisconnectDialog } from '@/components/session/DisconnectDialog';
import { RecordingBorder } from '@/components/session/RecordingBorder';
import { LiveTheme } from '@/components/ui/LiveTheme';
import { SystemBars } from '@/components/ui/SystemBars';
import { useCleanView } from '@/hooks/monitor/useCleanView';
import { useMagnifier } from '@/hooks/monitor/useMagnifier';
import { useMonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { useStage } from '@/hooks/monitor/useStage';
import { useFlipStyle } from '@/hooks/prompter/useFlipStyle';
import { useIsReadingUnderGlass } from '@/hooks/prompter/useIsUnderGlass';
import { useRemoteKeys } from '@/hooks/remote/useRemoteKeys';
import { useReplayedTake } from '@/hooks/takes/useReplayedTake';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useRotation } from '@/hooks/useRotation';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecordingRunning } from '@/services/session/cameraStore';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { liveColors, MAX_LIVE_FONT_SCALE } from '@/styles/designTokens';

/**
 * The viewport holds the picture, the stage above it, and any open sheet; the capture bar is beside the viewport.
 * Both orientations use one element tree, because remounting the picture would restart the decoder.
 */
export function MonitorLiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const insets = useLogicalInsets();
  const isLandscape = useIsLandscape();
  const isRecording = useCameraStore(isRecordingRunning);
  const hasEnded = useConnectionStore(hasSessionEnded);
  const isReadingUnderGlass = useIsReadingUnderGlass();
  const replayedTake = useReplayedTake();
  const sheets = useMonitorSheets();
  const cleanView = useCleanView(sheets);
  const magnifier = useMagnifier(sheets.rulerControl !== null);
  const stage = useStage(sheets, cleanView);
  const flipStyle = useFlipStyle();
  const glassStyle = cleanView.isInGlass && flipStyle;
  const messages = useShownMessages(cleanView.isInGlass);
  const messageStack = (
    <MessageStack
      messages={sheets.activeSheet === 'messages' ? [] : messages}
      maxHeight={stage.maxMessageHeight}
      onOpenMessages={() => sheets.openSheet('messages')}
    />
  );
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [isConfirmingDisconnect, setIsConfirmingDisconnect] = useState(false);
  if (isConfirmingDisconnect && hasEnded) setIsConfirmingDisconnect(false);

  function leaveSession(): void {
    setIsConfirmingDisconnect(false);
    monitorController.disconnect();
  }

  function requestDisconnect(): void {
    if (hasEnded) leaveSession();
    else setIsConfirmingDisconnect(true);
  }

  function goBack(): void {
    if (sheets.hasSheetOrRuler) sheets.closeSheet();
    else if (replayedTake) monitorController.closeReplay();
    else if (cleanView.isActive && !cleanView.isInGlass) cleanView.toggleCleanView();
    else requestDisconnect();
  }

  /** Returns false, so that the touch continues to the control under it. */
  function reportTouch(): boolean {
    monitorController.reportActivity();
    return false;
  }

  function renderStage(): ReactElement {
    if (replayedTake)
      return <ReplayStage take={replayedTake} stage={stage} sheets={sheets} messageStack={messageStack} />;
    if (cleanView.isInGlass) return <GlassStage stage={stage} messageStack={messageStack} />;
    if (cleanView.isActive) return <CleanStage stage={stage} sheets={sheets} messageStack={messageStack} />;
    return (
      <MonitorStage
        stage={stage}
        sheets={sheets}
        magnifier={magnifier}
        messageStack={messageStack}
        onCleanView={cleanView.toggleCleanView}
        onDisconnect={requestDisconnect}
      />
    );
  }

  function renderButtons(): ReactElement {
    if (replayedTake) return <RecordButton onRecord={sheets.closeSheet} />;
    if (cleanView.isActive) return <CleanViewButtons cleanView={cleanView} />;
    return <CaptureButtons sheets={sheets} onCleanView={cleanView.toggleCleanView} />;
  }

  useRotation();
  useRemoteKeys();
  useBackHandler(goBack);
  useAnnouncement(isRecording ? t('session.recording') : null);

  const flexDirection = isLandscape ? 'row' : 'column';

  return (
    <LiveTheme maxFontScale={MAX_LIVE_FONT_SCALE}>
      <SystemBars isHidden={isLandscape || isReadingUnderGlass || cleanView.isInGlass} />
      <View style={styles.screen} onStartShouldSetResponderCapture={reportTouch}>
        <View style={[styles.content, { flexDirection, paddingTop: insets.top, paddingStart: insets.start }]}>
          <View style={[styles.viewport, { flexDirection }]} onLayout={handleViewportLayout}>
            <Picture viewportSize={viewportSize} stage={stage} magnifier={magnifier} cleanView={cleanView} />
            <View testID="monitor-stage" style={[styles.stage, glassStyle]} onLayout={stage.handleLayout}>
              {!isReadingUnderGlass && (
                <>
                  {!replayedTake && (
                    <PictureGestures stage={stage} sheets={sheets} magnifier={magnifier} cleanView={cleanView} />
                  )}
                  {renderStage()}
                </>
              )}
            </View>
            {!isReadingUnderGlass && <MonitorSheet sheets={sheets} onCleanView={cleanView.toggleCleanView} />}
          </View>
          {!isReadingUnderGlass && (
            <CaptureBar isBesideSheet={sheets.activeSheet !== null}>{renderButtons()}</CaptureBar>
          )}
        </View>
        {isReadingUnderGlass && <GlassReadingView messages={messages} />}
        <RecordingBorder />
      </View>
      <MessageAnnouncer messages={messages} />
      <CapacityDialog style={glassStyle} />
      <LookNamePrompt />
      <DisconnectDialog
        isOpen={isConfirmingDisconnect}
        style={glassStyle}
        onConfirm={leaveSession}
        onClose={() => setIsConfirmingDisconnect(false)}
      />
    </LiveTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: liveColors.background },
  content: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  stage: { flex: 1 },
});
