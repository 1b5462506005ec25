import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScriptEndCard } from '@/components/prompter/ScriptEndCard';
import { ScriptLine } from '@/components/prompter/ScriptLine';
import { createAdjustableProps } from '@/components/ui/createAdjustableProps';
import { useScriptScroll } from '@/hooks/prompter/useScriptScroll';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore } from '@/hooks/useStores';
import { findRenderedLineIndices, findRenderedNoteLines } from '@/services/prompter/lineLayout';
import type { PrompterScript } from '@/services/prompter/prompterScript';
import { getReadingLineText } from '@/services/prompter/prompterStore';

interface ScrollingScriptProps {
  script: PrompterScript;
  readingLineTopDp: number;
  viewportHeightDp: number;
  onEndCardLayout(event: LayoutChangeEvent): void;
}

/** The lines in and near the viewport, each as its own text view, and the card that follows the last line. */
export function ScrollingScript({
  script,
  readingLineTopDp,
  viewportHeightDp,
  onEndCardLayout,
}: ScrollingScriptProps): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const layout = usePrompterStore((state) => state.layout);
  const lineIndex = usePrompterStore((state) => state.lineIndex);
  const readingLineText = usePrompterStore(getReadingLineText);
  const { lines, endTopDp, columnWidthDp } = layout;
  const lineIndices = findRenderedLineIndices(layout, lineIndex, readingLineTopDp, viewportHeightDp);
  const renderedLines = [
    ...lineIndices.filter((index) => index < lines.length).map((index) => lines[index]),
    ...findRenderedNoteLines(layout, lineIndex, lineIndices),
  ];
  const { scrollTopDp, gesture } = useScriptScroll(lineIndices);
  const endCardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: readingLineTopDp + endTopDp - scrollTopDp.get() }],
  }));
  const adjustableProps = createAdjustableProps(
    t('prompter.script'),
    readingLineText ?? t('prompter.end'),
    (stepCount) => prompterController.stepLine(stepCount),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View {...adjustableProps} style={StyleSheet.absoluteFill}>
          {renderedLines.map((line) => (
            <ScriptLine
              key={line.start}
              script={script}
              line={line}
              layout={layout}
              scrollTopDp={scrollTopDp}
              readingLineTopDp={readingLineTopDp}
              viewportHeightDp={viewportHeightDp}
            />
          ))}
        </View>
      </GestureDetector>
      {lineIndices.includes(lines.length) && (
        <Animated.View style={[styles.endCard, { width: columnWidthDp }, endCardStyle]} onLayout={onEndCardLayout}>
          <ScriptEndCard />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  endCard: { position: 'absolute', top: 0, alignSelf: 'center', maxWidth: 400 },
});
