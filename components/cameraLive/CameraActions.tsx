import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisconnectDialog } from '@/components/session/DisconnectDialog';
import { Button, type Action } from '@/components/ui/Button';
import { HoldButton } from '@/components/ui/HoldButton';
import { PinnedBarTheme } from '@/components/ui/PinnedBarTheme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { spacing } from '@/styles/designTokens';

interface CameraActionsProps {
  isLocked: boolean;
  onUnlock(): void;
}

export function CameraActions({ isLocked, onUnlock }: CameraActionsProps): ReactElement {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const isBusyRecording = useCameraStore(isRecorderBusy);
  const hasEnded = useConnectionStore(hasSessionEnded);
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const isCaptureUnused = isMirroring && hasEnded;
  const mainAction = useMainAction(isLocked);
  const [isConfirmingDisconnect, setIsConfirmingDisconnect] = useState(false);
  // An open confirmation would leave Disconnect one stray touch away after the lock returns.
  if (isLocked && isConfirmingDisconnect) setIsConfirmingDisconnect(false);

  function disconnectMonitor(): void {
    setIsConfirmingDisconnect(false);
    void cameraController.disconnect();
  }

  useBackHandler(() => {
    if (hasEnded) disconnectMonitor();
    else if (!isLocked) setIsConfirmingDisconnect(true);
  });

  return (
    <View style={styles.actions}>
      <PinnedBarTheme>
        {mainAction && <Button {...mainAction} />}
        {!isMirroring && !hasEnded && (
          <Button
            variant={mainAction ? 'tonal' : 'filled'}
            icon="bedtime"
            label={t('cameraLive.screenOff')}
            onPress={() => cameraController.setScreenOff(true)}
          />
        )}
        {isLocked ? (
          <HoldButton icon="lock" label={t('cameraLive.holdToUnlock')} onHoldComplete={onUnlock} />
        ) : (
          <Button
            variant="outlined"
            icon={isCaptureUnused ? 'stop-screen-share' : 'link-off'}
            label={isCaptureUnused ? t('cameraLive.mirroring.stop') : t('session.disconnect')}
            onPress={isBusyRecording ? () => setIsConfirmingDisconnect(true) : disconnectMonitor}
          />
        )}
      </PinnedBarTheme>
      <DisconnectDialog
        isOpen={isConfirmingDisconnect}
        onConfirm={disconnectMonitor}
        onClose={() => setIsConfirmingDisconnect(false)}
      />
    </View>
  );
}

/** The action that the current state calls for, if any. */
function useMainAction(isLocked: boolean): Action | null {
  const { t } = useTranslation();
  const { cameraController } = useRuntime();
  const recordingPhase = useCameraStore((camera) => camera.recordingPhase);
  const hasEnded = useConnectionStore(hasSessionEnded);
  const captureState = useCameraStore((camera) => camera.captureState);
  const wakeCamera = (): void => void cameraController.wakeCamera();

  if (isLocked) return null;
  if (recordingPhase !== 'idle') {
    const isBusy = recordingPhase === 'saving';
    return {
      icon: 'stop',
      label: t('session.stopRecording'),
      isBusy,
      onPress: () => void cameraController.stopRecording(),
    };
  }
  if (hasEnded)
    return { icon: 'qr-code-2', label: t('cameraLive.showCode'), onPress: () => void cameraController.openSetup() };
  if (captureState === 'resting') return { icon: 'videocam', label: t('cameraLive.wakeCamera'), onPress: wakeCamera };
  if (captureState === 'failed') return { icon: 'refresh', label: t('common.retry'), onPress: wakeCamera };
  return null;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
