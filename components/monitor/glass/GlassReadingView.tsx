import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/components/monitor/controls/RecordButton';
import { ReadingProgress } from '@/components/monitor/glass/ReadingProgress';
import { ReadingStatus } from '@/components/monitor/glass/ReadingStatus';
import { Countdown } from '@/components/monitor/status/Countdown';
import { MESSAGE_HEIGHTS, MessageStack } from '@/components/monitor/status/MessageStack';
import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { FullScreenScript } from '@/components/prompter/FullScreenScript';
import { PlayPauseButton } from '@/components/prompter/PlayPauseButton';
import { SayAgainButton } from '@/components/prompter/SayAgainButton';
import { IconButton } from '@/components/ui/IconButton';
import { useRetakeAction } from '@/hooks/monitor/useRetakeAction';
import { useFlipStyle } from '@/hooks/prompter/useFlipStyle';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useCameraStore } from '@/hooks/useStores';
import { BACKDROP_COLOR, liveColors, spacing } from '@/styles/designTokens';

/** Full-screen text on black. Everything flips but the buttons, which are pressed on the phone and not read. */
export function GlassReadingView({ messages }: { messages: MonitorMessage[] }): ReactElement {
  const isLandscape = useIsLandscape();
  const { top, bottom, start, end } = useLogicalInsets();
  const flipStyle = useFlipStyle();
  const retakeAction = useRetakeAction();
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const safePadding = { paddingTop: top, paddingBottom: bottom, paddingStart: start, paddingEnd: end };

  return (
    <View style={[styles.screen, isLandscape && styles.row, safePadding]}>
      <View testID="beam-splitter-content" style={[styles.content, flipStyle]}>
        <ReadingStatus />
        <FullScreenScript />
        <View style={styles.footer}>
          <MessageStack messages={messages} maxHeight={MESSAGE_HEIGHTS[isLandscape ? 'row' : 'card']} />
          <ReadingProgress />
        </View>
        {isCountingDown && <Countdown style={styles.countdown} />}
      </View>
      <View style={[styles.buttons, !isLandscape && styles.row]}>
        <SayAgainButton isCompact />
        {hasCamera && <IconButton {...retakeAction} variant="tonal" />}
        {hasCamera && <RecordButton />}
        <PlayPauseButton variant="tonal" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: liveColors.background },
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  countdown: { backgroundColor: BACKDROP_COLOR },
  buttons: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm },
});
