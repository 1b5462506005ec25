import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { MARKER_WIDTH_DP, ReadingMarker } from '@/components/prompter/ReadingMarker';
import { ScrollingScript } from '@/components/prompter/ScrollingScript';
import { AppText } from '@/components/ui/AppText';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { darkColors, radius, spacing } from '@/styles/designTokens';

const LEAD_IN_HEIGHT_DP = 30;
/** In lines. It keeps the previous line visible across a paragraph gap. */
const TOP_MARGIN_LINES = 0.2;
/** A short viewport drops the lines above the reading line before those below it. */
const MIN_LINES_FROM_READING_LINE = 2.2;

interface ScriptViewportProps {
  /** As many whole lines as fit in this height stay visible above the reading line. */
  maxReadingLineTopDp: number;
  style?: StyleProp<ViewStyle>;
}

function getReadingLineTopDp(maxTopDp: number, lineHeightDp: number, viewportHeightDp: number): number {
  const availableDp = Math.min(maxTopDp, viewportHeightDp - MIN_LINES_FROM_READING_LINE * lineHeightDp);
  const lineCount = Math.floor(availableDp / lineHeightDp);
  return lineCount > 0 ? Math.round((lineCount + TOP_MARGIN_LINES) * lineHeightDp) : 0;
}

/** The script with its reading line. Only one may be mounted, because its width decides the line breaks. */
export function ScriptViewport({ maxReadingLineTopDp, style }: ScriptViewportProps): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const scriptId = usePrompterStore((state) => state.script?.id);
  const { fontPt, columnWidthDp, lineHeightDp } = usePrompterStore((state) => state.layout);
  const leadInRemainingSec = usePrompterStore((state) => (state.isPlaying ? state.leadInRemainingSec : 0));
  const [heightDp, setHeightDp] = useState(0);
  const readingLineTopDp = getReadingLineTopDp(maxReadingLineTopDp, lineHeightDp, heightDp);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0) return;
    prompterController.setColumnWidth(Math.floor(layout.width) - 2 * MARKER_WIDTH_DP);
    setHeightDp(layout.height);
  }

  return (
    <View testID="script-viewport" onLayout={handleLayout} style={[styles.viewport, style]}>
      {/* The key makes new line breaks appear in position, without an animation from the old ones. */}
      <ScrollingScript
        key={`${scriptId}/${fontPt}/${columnWidthDp}`}
        readingLineTopDp={readingLineTopDp}
        viewportHeightDp={Math.max(heightDp, lineHeightDp)}
      />
      <ReadingMarker topDp={readingLineTopDp} />
      {leadInRemainingSec > 0 && (
        <View
          style={[
            styles.leadIn,
            readingLineTopDp > 0 ? { top: readingLineTopDp - LEAD_IN_HEIGHT_DP - spacing.xs } : styles.leadInBelow,
          ]}
        >
          <AppText variant="subtitle" color="onPrimary" isTabular>
            {t('prompter.leadIn', { seconds: leadInRemainingSec })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  leadIn: {
    position: 'absolute',
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: LEAD_IN_HEIGHT_DP,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: darkColors.primary,
    pointerEvents: 'none',
  },
  leadInBelow: { bottom: spacing.xs },
});
