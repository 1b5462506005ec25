import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenScript } from '@/components/prompter/FullScreenScript';
import { PlayPauseButton } from '@/components/prompter/PlayPauseButton';
import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { AppText } from '@/components/ui/AppText';
import { useFlipStyle } from '@/hooks/prompter/useFlipStyle';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { liveColors, spacing } from '@/styles/designTokens';

interface BeamSplitterViewProps {
  status: ReactNode;
  warnings: ReactNode;
  countdown: ReactNode;
  /** Not flipped: they are pressed on the phone, not read in the glass. */
  actions: ReactNode;
}

/** Full-screen text on black. Everything that is read through the glass flips together. */
export function BeamSplitterView({ status, warnings, countdown, actions }: BeamSplitterViewProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { top, bottom, start, end } = useLogicalInsets();
  const flipStyle = useFlipStyle();
  const timeLeft = useTimeLeftLabel();

  return (
    <View
      style={[
        styles.screen,
        isLandscape && styles.row,
        { paddingTop: top, paddingBottom: bottom, paddingStart: start, paddingEnd: end },
      ]}
    >
      <View testID="beam-splitter-content" style={[styles.fill, flipStyle]}>
        <View style={styles.status}>{status}</View>
        <FullScreenScript />
        <View style={styles.footer}>
          {warnings}
          <View style={styles.progress}>
            <AppText variant="labelLarge" color="onSurfaceVariant" isTabular>
              {timeLeft}
            </AppText>
            <ScriptProgress style={styles.fill} />
          </View>
        </View>
        {countdown}
      </View>
      <View style={[styles.actions, !isLandscape && styles.row]}>
        {actions}
        <PlayPauseButton variant="tonal" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: liveColors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  // Its minimum height keeps the reading line still when the recording time appears.
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    padding: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm },
});
