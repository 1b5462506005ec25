import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingClock } from '@/components/cameraLive/RecordingClock';
import { useSessionMessages, type SessionExplanation } from '@/components/session/useSessionMessages';
import { WaitingPill } from '@/components/session/WaitingPill';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isRecorderBusy } from '@/services/session/cameraStore';
import { hasSessionEnded } from '@/services/session/connectionStore';
import { SLEEP_DELAY_SEC } from '@/services/session/startRoleEffects';
import { spacing } from '@/styles/designTokens';

/** What the camera is doing now: its recording clock, or the reason why it shows none. */
export function CameraActivity(): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const hasEnded = useConnectionStore(hasSessionEnded);
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const { formatDuration } = useFormatters();
  const explanation = useActivityExplanation();
  useAnnouncement(explanation?.title ?? null);

  if (explanation === null) return <RecordingClock />;
  return (
    <View style={styles.explanation}>
      {!isShortScreen && <IconTile icon={explanation.icon} size={80} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {explanation.title}
        </AppText>
        <AppText variant={isShortScreen ? 'bodySmall' : 'body'} color="onSurfaceVariant" isCentered>
          {explanation.message}
        </AppText>
        {hasEnded && (
          <AppText variant="bodySmall" color={isMirroring ? 'caution' : 'onSurfaceVariant'} isCentered>
            {isMirroring
              ? t('cameraLive.mirroring.staysOpen')
              : t('cameraLive.sleepsAfter', { duration: formatDuration(SLEEP_DELAY_SEC) })}
          </AppText>
        )}
      </View>
      {hasEnded && <WaitingPill label={t('session.waitingForMonitor')} />}
    </View>
  );
}

function useActivityExplanation(): SessionExplanation | null {
  const { t } = useTranslation();
  const { describeCaptureState, describeEndReason } = useSessionMessages();
  const isBusyRecording = useCameraStore(isRecorderBusy);
  const endReason = useConnectionStore((connection) => connection.endReason);
  const captureState = useCameraStore((camera) => camera.captureState);
  const mode = useCameraStore((camera) => camera.mode);

  if (isBusyRecording) return null;
  // `cameraLeft` is this phone's own Disconnect, which is about to leave the screen.
  if (endReason !== null && endReason !== 'cameraLeft') return describeEndReason(endReason);
  if (captureState !== 'active') return describeCaptureState(captureState);
  if (mode === 'camera') return null;
  return {
    icon: 'mobile-screen-share',
    title: t('cameraLive.mirroring.title'),
    message: t('cameraLive.mirroring.message'),
  };
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
