import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionMessages } from '@/components/session/useSessionMessages';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { DirectionView } from '@/components/ui/DirectionView';
import { useFormatters } from '@/hooks/useFormatters';
import { useAudioStore, useCameraStore } from '@/hooks/useStores';
import { countLitSegments, METER_SEGMENTS } from '@/services/overlays/audioMeterScale';
import { darkColors, liveColors } from '@/styles/designTokens';

/** The only component that renders at the rate of the audio level. */
function LevelSegments({ isClipping }: { isClipping: boolean }): ReactElement {
  const litCount = useAudioStore(({ level }) => (level === null ? 0 : countLitSegments(level.peakDb)));

  function getSegmentColor(index: number, isLoud: boolean): string {
    if (isClipping && isLoud) return liveColors.recording;
    if (index >= litCount) return darkColors.outlineVariant;
    return isLoud ? liveColors.amber : darkColors.success;
  }

  return (
    <DirectionView direction="ltr" style={styles.segments}>
      {METER_SEGMENTS.map(({ thresholdDb, isLoud }, index) => (
        <View key={thresholdDb} style={[styles.segment, { backgroundColor: getSegmentColor(index, isLoud) }]} />
      ))}
    </DirectionView>
  );
}

/** The level and name of the camera's microphone. With `isCompact`, only an external microphone is named. */
export function AudioMeter({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getMicrophoneName } = useSessionMessages();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const input = useAudioStore((audio) => audio.input);
  const isClipping = useAudioStore((audio) => audio.isClipping);
  if (isMirroring) return null;
  if (input === null)
    return <Chip icon="mic-off" iconColor={liveColors.amber} label={t('monitor.audio.unavailable')} />;

  const name = getMicrophoneName(input);
  const description = t('monitor.audio.meter', { name });
  return (
    <Chip
      icon={isClipping ? 'error' : 'mic'}
      iconColor={isClipping ? liveColors.recording : undefined}
      accessibilityLabel={isClipping ? joinDetails([description, t('monitor.audio.clipping')]) : description}
      style={styles.chip}
    >
      <LevelSegments isClipping={isClipping} />
      {(isClipping || !isCompact || input.kind !== 'builtIn') && (
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {isClipping ? t('monitor.audio.clipping') : name}
        </AppText>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, maxWidth: 210 },
  segments: { flexDirection: 'row', gap: 2, paddingHorizontal: 2 },
  segment: { width: 3, height: 12, borderRadius: 1 },
  name: { flexShrink: 1 },
});
