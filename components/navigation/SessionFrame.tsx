import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMonitorMessages } from '@/components/monitor/status/useMonitorMessages';
import { RecordingBorder } from '@/components/session/RecordingBorder';
import { RecordingTimeChip } from '@/components/session/RecordingTimeChip';
import { useDoubtMessage } from '@/components/session/useDoubtMessage';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { LiveTheme } from '@/components/ui/LiveTheme';
import { useIsConnected } from '@/hooks/monitor/useIsConnected';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useConnectionStore } from '@/hooks/useStores';
import { isTakeUnderway } from '@/services/session/cameraStore';
import { getSessionScreen } from '@/services/session/connectionStore';
import { liveColors, MAX_CONTENT_WIDTH, MAX_LIVE_FONT_SCALE, spacing } from '@/styles/designTokens';

function TakeControls(): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isConnected = useIsConnected();
  const countdownSec = useRemainingSec(useCameraStore((camera) => camera.countdown?.endsAtMs ?? null));

  return (
    <View style={styles.controls}>
      <RecordingTimeChip />
      {countdownSec > 0 && (
        <AppText variant="title" isTabular>
          {countdownSec}
        </AppText>
      )}
      <IconButton
        icon="stop"
        variant="tonal"
        label={t('session.stopRecording')}
        isDisabled={!isConnected}
        onPress={() => monitorController.stopRecording()}
      />
    </View>
  );
}

/** Keeps the recording time, Stop and the most urgent warning above a screen that covers Monitor live. */
export function SessionFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMonitor = useConnectionStore(getSessionScreen) === 'monitorLive';
  const doubtMessage = useDoubtMessage();
  const hasTake = useCameraStore(isTakeUnderway) || doubtMessage !== null;
  const message = useMonitorMessages().at(0);
  const hasBar = isMonitor && (hasTake || message !== undefined);
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View style={styles.frame}>
      {hasBar && (
        <LiveTheme maxFontScale={MAX_LIVE_FONT_SCALE}>
          <View style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
            <View style={styles.row}>
              {hasTake && <TakeControls />}
              {doubtMessage !== null && <Banner icon="link-off" message={doubtMessage} style={styles.banner} />}
              {doubtMessage === null && message && (
                <Banner
                  icon={message.icon}
                  tone={message.tone}
                  message={message.message}
                  onDismiss={message.onDismiss}
                  style={styles.banner}
                />
              )}
            </View>
          </View>
        </LiveTheme>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      <RecordingBorder />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { backgroundColor: liveColors.background },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  banner: { flexGrow: 1, flexBasis: 290, maxWidth: MAX_CONTENT_WIDTH, marginVertical: spacing.xs },
});
