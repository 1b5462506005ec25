import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { StatusItem } from '@/components/monitor/status/StatusItem';
import { MICROPHONE_KEYS } from '@/components/session/sessionMessageKeys';
import { useSessionMessages } from '@/components/session/useSessionMessages';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useAudioStore, useCameraStore } from '@/hooks/useStores';
import { countLitSegments, METER_SEGMENTS } from '@/services/overlays/audioMeterScale';
import { darkColors, liveColors, spacing } from '@/styles/designTokens';

export const METER_WIDTH = 80;
/** Narrower segments run together. */
const MIN_SEGMENTS_WIDTH = 48;

/** The only component that renders at the rate of the audio level. */
function LevelSegments({ isClipping, style }: { isClipping: boolean; style: StyleProp<ViewStyle> }): ReactElement {
  const litCount = useAudioStore(({ level }) => (level === null ? 0 : countLitSegments(level.peakDb)));

  function getSegmentColor(index: number, isLoud: boolean): string {
    if (isClipping && isLoud) return liveColors.recording;
    if (index >= litCount) return liveColors.track;
    return isLoud ? liveColors.amber : darkColors.success;
  }

  return (
    <DirectionView testID="audio-level" direction="ltr" style={[styles.segments, style]}>
      {METER_SEGMENTS.map(({ thresholdDb, isLoud }, index) => (
        <View key={thresholdDb} style={[styles.segment, { backgroundColor: getSegmentColor(index, isLoud) }]} />
      ))}
    </DirectionView>
  );
}

interface AudioMeterProps {
  /** Puts the microphone's name under the meter. Beside the meter there is only room for its kind, such as USB. */
  isStacked?: boolean;
  isLarge?: boolean;
}

/** The level of the camera's microphone, and its name unless it is the built-in one. */
export function AudioMeter({ isStacked = false, isLarge = false }: AudioMeterProps): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { getMicrophoneName } = useSessionMessages();
  const isMirroring = useCameraStore((camera) => camera.mode === 'mirror');
  const input = useAudioStore((audio) => audio.input);
  const isClipping = useAudioStore((audio) => audio.isClipping);
  if (isMirroring) return null;
  if (input === null) return <StatusItem icon="mic-off" alert={t('monitor.audio.unavailable')} />;

  const name = getMicrophoneName(input);
  const visibleName = isStacked ? name : t(MICROPHONE_KEYS[input.kind]);
  const rowStyle = [styles.row, isLarge && styles.largeRow];
  const description = t('monitor.audio.meter', { name });
  return (
    <View
      accessible
      aria-label={isClipping ? joinDetails([description, t('monitor.audio.clipping')]) : description}
      style={[styles.meter, isStacked ? styles.stacked : [rowStyle, styles.wrapped]]}
    >
      <View style={[rowStyle, isStacked && styles.stackedLevel]}>
        <Icon
          name={isClipping ? 'error' : 'mic'}
          size={isLarge ? 24 : 16}
          color={isClipping ? liveColors.recording : undefined}
        />
        <LevelSegments
          isClipping={isClipping}
          style={[isLarge && styles.largeSegments, isStacked && styles.stackedSegments]}
        />
      </View>
      {(isClipping || input.kind !== 'builtIn') && (
        <AppText
          variant={isLarge ? 'labelLarge' : 'label'}
          color={isClipping ? 'caution' : 'onSurfaceVariant'}
          isCentered
          numberOfLines={1}
        >
          {isClipping ? t('monitor.audio.clipping') : visibleName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexShrink: 1000, minWidth: METER_WIDTH, maxWidth: '100%' },
  // In a crowded line the segments narrow a little, and then go under the icon, before any text beside them is cut.
  stacked: { width: METER_WIDTH, minWidth: MIN_SEGMENTS_WIDTH },
  stackedLevel: { flexWrap: 'wrap', justifyContent: 'center' },
  stackedSegments: { flexGrow: 1, width: MIN_SEGMENTS_WIDTH },
  wrapped: { flexWrap: 'wrap' },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  largeRow: { columnGap: spacing.sm },
  segments: { flexDirection: 'row', justifyContent: 'space-between', width: 60, height: 11 },
  largeSegments: { width: 108, height: 20 },
  segment: { width: `${65 / METER_SEGMENTS.length}%`, borderRadius: 1 },
});
