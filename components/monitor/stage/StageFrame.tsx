import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { EdgeGradient } from '@/components/monitor/stage/EdgeGradient';
import { ColumnScrim, StageScript } from '@/components/monitor/stage/StageScript';
import { useLayoutSize } from '@/hooks/monitor/useLayoutSize';
import type { Stage } from '@/hooks/monitor/useStage';
import { isSideEdge } from '@/services/overlays/stageLayout';
import { liveColors, spacing } from '@/styles/designTokens';

/** Layout rounds to whole pixels, so a line that only meets the picture can seem to overlap it by this much. */
const ROUNDING_TOLERANCE = 1;

interface StageFrameProps {
  stage: Stage;
  topLine?: ReactNode;
  bottomLine?: ReactNode;
  /** False when everything in the lines has a surface of its own. */
  hasGradients?: boolean;
  /** Shown where `stage` has an area for the script. */
  script?: ReactNode;
  /** Above the bottom line and clear of the script, so that a warning never covers the reading line or a face. */
  messages?: ReactNode;
  /** Fills the space that is left. */
  children?: ReactNode;
}

function getBodyDirection({ script, isPanelBesidePicture }: Stage): ViewStyle['flexDirection'] {
  if (script === null || isPanelBesidePicture || !isSideEdge(script.edge)) return 'column';
  return script.edge === 'start' ? 'row' : 'row-reverse';
}

/** One line above the picture and one below. A line gets a gradient where it is drawn over the picture. */
export function StageFrame({
  stage,
  topLine,
  bottomLine,
  hasGradients = true,
  script,
  messages,
  children,
}: StageFrameProps): ReactElement {
  const { panel, picture, isPanelBesidePicture, bottomInset, setFooterHeight } = stage;
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const [messagesSize, handleMessagesLayout] = useLayoutSize();
  const footerHeight = messagesSize.height + bottomSize.height;
  useEffect(() => setFooterHeight(footerHeight), [setFooterHeight, footerHeight]);

  const flexDirection = getBodyDirection(stage);
  const hasTopBand = stage.script?.edge === 'top';
  const bottomBandHeight = stage.script?.edge === 'bottom' ? stage.script.length : 0;
  const topOverlap = topSize.height - picture.y;
  const bottomOverlap = picture.y + picture.height + bottomSize.height + bottomBandHeight - stage.size.height;
  const needsGradient = (overlap: number): boolean =>
    hasGradients && !isPanelBesidePicture && overlap > ROUNDING_TOLERANCE;
  const scriptElement = stage.script && (
    <StageScript area={stage.script} fillsPanel={isPanelBesidePicture}>
      {script}
    </StageScript>
  );

  return (
    <View style={[styles.panel, { start: panel.x, width: panel.width }]}>
      {stage.script && flexDirection !== 'column' && <ColumnScrim area={stage.script} />}
      <View style={[styles.passThrough, hasTopBand && styles.aboveBand]} onLayout={handleTopLayout}>
        {topLine && !hasTopBand && needsGradient(topOverlap) && <EdgeGradient edge="top" size={topSize} />}
        {topLine}
      </View>
      <View style={[styles.body, { flexDirection }]}>
        {bottomBandHeight === 0 && scriptElement}
        <View style={[styles.remainder, flexDirection !== 'column' && styles.besideColumn]}>
          <View style={styles.content}>{children}</View>
          <View style={styles.passThrough} onLayout={handleMessagesLayout}>
            {messages}
          </View>
        </View>
      </View>
      <View style={[styles.passThrough, { paddingBottom: bottomInset }]} onLayout={handleBottomLayout}>
        {bottomLine && needsGradient(bottomOverlap) && <EdgeGradient edge="bottom" size={bottomSize} />}
        {bottomLine}
      </View>
      {bottomBandHeight > 0 && scriptElement}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  aboveBand: { backgroundColor: liveColors.scriptScrim },
  // `zIndex` keeps a message above the fade of the bottom gradient.
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 0, zIndex: 1, pointerEvents: 'box-none' },
  remainder: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  besideColumn: { flexBasis: 0 },
  content: { flexGrow: 1, flexShrink: 1, pointerEvents: 'box-none' },
});
