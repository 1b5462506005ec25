import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingChip } from '@/components/session/RecordingChip';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { useRemainingSec } from '@/hooks/useRemainingSec';
import { useCameraStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

const PHASE_KEYS = {
  idle: 'cameraLive.standingBy',
  starting: 'cameraLive.starting',
  recording: 'session.recording',
  saving: 'cameraLive.saving',
} as const;

/** The recording phase, its running time or countdown, and the take and format. `isCompact` leaves the first two. */
export function RecordingClock({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTimecode, joinDetails } = useFormatters();
  const colors = useColors();
  const isSmallPhone = useIsSmallPhone();
  const phase = useCameraStore((camera) => camera.recordingPhase);
  const takeNumber = useCameraStore((camera) => camera.takeNumber);
  const resolution = useCameraStore((camera) => camera.settings.resolution);
  const fps = useCameraStore((camera) => camera.settings.fps);
  const countdown = useCameraStore((camera) => camera.countdown);
  const elapsedSec = useElapsedSec(useCameraStore((camera) => camera.recordingStartedAtMs));
  const countdownSec = useRemainingSec(countdown?.endsAtMs ?? null);

  const phaseLabel = countdown ? t('cameraLive.countdown') : t(PHASE_KEYS[phase]);
  const isStandingBy = phase === 'idle' && countdown === null;
  const formatDetails = [resolution, t('format.fps', { fps })];
  const details = phase === 'recording' ? [t('session.take', { takeNumber }), ...formatDetails] : formatDetails;

  return (
    <View style={isCompact ? styles.compactRow : [styles.container, !isSmallPhone && styles.spaced]}>
      {phase === 'recording' && countdown === null ? (
        <RecordingChip label={phaseLabel} />
      ) : (
        <View style={[styles.phaseChip, { backgroundColor: colors.surfaceContainerHighest }]}>
          <AppText variant="subtitle">{phaseLabel}</AppText>
        </View>
      )}
      <AppText
        role="timer"
        variant={isCompact ? 'title' : 'display'}
        color={isStandingBy ? 'outline' : 'onSurface'}
        isTabular
        allowFontScaling={false}
        style={isSmallPhone && !isCompact && styles.smallTime}
      >
        {countdown ? formatNumber(countdownSec) : formatTimecode(elapsedSec)}
      </AppText>
      {!isCompact && (
        <>
          <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
            {joinDetails(details)}
          </AppText>
          <AppText variant="caption" color="primary" isCentered>
            {t('cameraLive.viewfinder.hint')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  spaced: { gap: spacing.xs, paddingVertical: spacing.xs },
  phaseChip: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: spacing.sm },
  smallTime: { fontSize: 48, lineHeight: 56 },
});
