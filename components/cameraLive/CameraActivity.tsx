import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingClock } from '@/components/cameraLive/RecordingClock';
import { useSessionMessages, type SessionExplanation } from '@/components/session/useSessionMessages';
import { WaitingPill } from '@/components/session/WaitingPill';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSessionStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

/** What the camera is doing now: its recording clock, or the reason why it shows none. */
export function CameraActivity(): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const hasEnded = useSessionStore((session) => session.connectionState === 'ended');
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
      </View>
      {hasEnded && <WaitingPill label={t('session.waitingForMonitor')} />}
    </View>
  );
}

function useActivityExplanation(): SessionExplanation | null {
  const { t } = useTranslation();
  const { describeCaptureState, describeEndReason } = useSessionMessages();
  const isRecording = useSessionStore((session) => session.recordingPhase !== 'idle');
  const endReason = useSessionStore((session) => session.endReason);
  const captureState = useSessionStore((session) => session.captureState);
  const mode = useSessionStore((session) => session.mode);

  if (isRecording) return null;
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
