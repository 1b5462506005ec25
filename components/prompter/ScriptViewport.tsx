import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { MARKER_WIDTH_DP, ReadingMarker } from '@/components/prompter/ReadingMarker';
import { ScrollingScript } from '@/components/prompter/ScrollingScript';
import { SectionLabel } from '@/components/prompter/SectionLabel';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { isAtScriptEnd } from '@/services/prompter/prompterStore';
import { getViewportLayout } from '@/services/prompter/viewportLayout';

interface ScriptViewportProps {
  /** As many whole lines as fit in this height stay visible above the reading line. */
  maxReadingLineTopDp: number;
  style?: StyleProp<ViewStyle>;
}

/** The script with its reading line. Only one may be mounted, because its width decides the line breaks. */
export function ScriptViewport({ maxReadingLineTopDp, style }: ScriptViewportProps): ReactElement {
  const { prompterController } = useRuntime();
  const script = usePrompterStore((state) => state.script);
  const lineLayout = usePrompterStore((state) => state.layout);
  const { fontPt, columnWidthDp, lineHeightDp } = lineLayout;
  const isPlaying = usePrompterStore((state) => state.isPlaying);
  const [heightDp, setHeightDp] = useState(0);
  const [endCardSize, handleEndCardLayout] = useLayoutSize();
  const endCardHeightDp = usePrompterStore(isAtScriptEnd) ? endCardSize.height : 0;
  const { scale, readingLineTopDp } = getViewportLayout(lineLayout, {
    heightDp,
    maxReadingLineTopDp,
    endCardHeightDp,
    isPlaying,
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0) return;
    prompterController.setColumnWidth(Math.floor(layout.width) - 2 * MARKER_WIDTH_DP);
    setHeightDp(layout.height);
  }

  return (
    <View testID="script-viewport" style={[styles.fill, style]}>
      <SectionLabel />
      <View testID="script-lines" onLayout={handleLayout} style={styles.viewport}>
        <View style={[styles.content, { height: heightDp / scale, transform: [{ scale }] }]}>
          {/* The key makes new line breaks appear in position, without an animation from the old ones. */}
          {script && (
            <ScrollingScript
              key={`${script.id}/${fontPt}/${columnWidthDp}`}
              script={script}
              readingLineTopDp={readingLineTopDp}
              viewportHeightDp={Math.max(heightDp / scale, lineHeightDp)}
              onEndCardLayout={handleEndCardLayout}
            />
          )}
          <ReadingMarker topDp={readingLineTopDp} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, start: 0, end: 0, transformOrigin: 'top' },
});
