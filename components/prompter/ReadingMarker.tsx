import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrompterStore } from '@/hooks/useStores';
import { MAX_LINE_WIDTH_EM } from '@/services/prompter/lineLayout';
import { darkColors, liveColors, radius, spacing } from '@/styles/designTokens';

export const MARKER_WIDTH_DP = 28;

const VOICE_MARKERS = {
  listening: { icon: 'graphic-eq', color: darkColors.success, labelKey: 'prompter.voice.status.listening' },
  offScript: { icon: 'sms', color: darkColors.primary, labelKey: 'prompter.voice.status.offScript' },
  notHearing: { icon: 'hearing-disabled', color: liveColors.amber, labelKey: 'prompter.voice.status.notHearing' },
} as const;

function MarkerIcon(): ReactElement {
  const { t } = useTranslation();
  const voiceStatus = usePrompterStore((state) => state.voiceStatus);
  const isWaiting = usePrompterStore((state) => state.isPlaying && state.isWaitingForSpeech);
  if (voiceStatus === null) {
    return <Icon name={isWaiting ? 'mic' : 'play-arrow'} size={isWaiting ? 20 : 26} color={darkColors.primary} />;
  }

  const { icon, color, labelKey } = VOICE_MARKERS[voiceStatus];
  return (
    <View accessible role="img" aria-label={t(labelKey)} style={styles.voiceMarker}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

function LeadInCount({ seconds }: { seconds: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View accessible aria-label={t('prompter.leadIn', { seconds })} style={styles.leadIn}>
      <AppText variant="title" weight="bold" color="onPrimary" allowFontScaling={false} isCentered>
        {formatNumber(seconds)}
      </AppText>
    </View>
  );
}

/** Points at the reading line from the side where its text begins. It counts the lead-in, and shows what is heard. */
export function ReadingMarker({ topDp }: { topDp: number }): ReactElement {
  const { lineHeightDp, fontPt } = usePrompterStore((state) => state.layout);
  const direction = usePrompterStore(
    ({ layout: { lines }, lineIndex }) => (lines[lineIndex] ?? lines.at(-1))?.direction ?? 'ltr',
  );
  const leadInSec = usePrompterStore((state) => (state.isPlaying ? state.leadInRemainingSec : 0));
  const maxWidth = MAX_LINE_WIDTH_EM * fontPt + 2 * (MARKER_WIDTH_DP + spacing.sm);

  return (
    <DirectionView direction={direction} style={[styles.row, { top: topDp, height: lineHeightDp, maxWidth }]}>
      <View testID="reading-marker" style={styles.marker}>
        {leadInSec > 0 ? (
          <LeadInCount seconds={leadInSec} />
        ) : (
          <View style={direction === 'rtl' && styles.mirrored}>
            <MarkerIcon />
          </View>
        )}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marker: { width: MARKER_WIDTH_DP, alignItems: 'center', marginStart: 2 },
  // Clears the recording border. The margin is physical, because right to left mirrors the whole marker.
  voiceMarker: { marginLeft: spacing.xs },
  leadIn: { width: 20, borderRadius: radius.badge, backgroundColor: darkColors.primary },
  mirrored: { transform: [{ scaleX: -1 }] },
});
