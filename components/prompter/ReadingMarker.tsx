import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { usePrompterStore } from '@/hooks/useStores';
import { MAX_LINE_WIDTH_EM } from '@/services/prompter/lineLayout';
import { darkColors, spacing } from '@/styles/designTokens';

export const MARKER_WIDTH_DP = 28;

/** Points at the reading line from the side where its text begins. It shows a microphone while it waits for speech. */
export function ReadingMarker({ topDp }: { topDp: number }): ReactElement {
  const { lineHeightDp, fontPt } = usePrompterStore((state) => state.layout);
  const direction = usePrompterStore(
    ({ layout: { lines }, lineIndex }) => (lines[lineIndex] ?? lines.at(-1))?.direction ?? 'ltr',
  );
  const isListening = usePrompterStore((state) => state.isPlaying && state.isWaitingForSpeech);
  const maxWidth = MAX_LINE_WIDTH_EM * fontPt + 2 * (MARKER_WIDTH_DP + spacing.sm);

  return (
    <DirectionView direction={direction} style={[styles.row, { top: topDp, height: lineHeightDp, maxWidth }]}>
      <View testID="reading-marker" style={[styles.marker, direction === 'rtl' && styles.mirrored]}>
        <Icon name={isListening ? 'mic' : 'play-arrow'} size={isListening ? 20 : 26} color={darkColors.primary} />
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
  mirrored: { transform: [{ scaleX: -1 }] },
});
