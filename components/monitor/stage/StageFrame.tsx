import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LineGradients } from '@/components/monitor/stage/LineGradients';
import { ColumnScrim, StageScript } from '@/components/monitor/stage/StageScript';
import { WatermarkPreview } from '@/components/monitor/stage/WatermarkPreview';
import { Countdown } from '@/components/monitor/status/Countdown';
import { ScriptPane } from '@/components/prompter/ScriptPane';
import type { Stage } from '@/hooks/monitor/useStage';
import { useWatermarkLayout, type WatermarkLayout } from '@/hooks/monitor/useWatermarkLayout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useCameraStore } from '@/hooks/useStores';
import { BOTTOM_ROW_HEIGHT, isSideEdge, type StageEdge } from '@/services/overlays/stageLayout';
import { liveColors, spacing } from '@/styles/designTokens';

interface StageFrameProps {
  stage: Stage;
  topLine?: ReactNode;
  bottomLine?: ReactNode;
  /** Leaves out a line in which everything has a surface of its own. */
  gradientEdges?: StageEdge[];
  /** Above the bottom line and clear of the script, so that a warning never covers the reading line. */
  messages?: ReactNode;
  /** Fills the space that is left. */
  children?: ReactNode;
  /** Only a view that passes this shows the script. */
  onChooseScript?(): void;
}

function getBodyDirection({ script, isPanelBesidePicture }: Stage): ViewStyle['flexDirection'] {
  if (script === null || isPanelBesidePicture || !isSideEdge(script.edge)) return 'column';
  return script.edge === 'start' ? 'row' : 'row-reverse';
}

/** The bottom line moves up to clear a watermark that it would cover. A wide one leaves the corners empty anyway. */
function getBottomPadding(stage: Stage, watermark: WatermarkLayout | null): number {
  const { bottomInset, isPanelBesidePicture, hasSingleBottomRow, script } = stage;
  const reachesCorners = !isPanelBesidePicture && (script === null ? !hasSingleBottomRow : script.edge !== 'bottom');
  if (watermark === null || !reachesCorners || watermark.bottomOffset > BOTTOM_ROW_HEIGHT) return bottomInset;
  return Math.max(bottomInset, watermark.bottomOffset + watermark.lineHeight);
}

/** One line above the picture and one below. The script and the messages are between them. */
export function StageFrame({
  stage,
  topLine,
  bottomLine,
  gradientEdges = ['top', 'bottom'],
  messages,
  children,
  onChooseScript,
}: StageFrameProps): ReactElement {
  const { panel, picture, isPanelBesidePicture, setLineHeights } = stage;
  const isCountingDown = useCameraStore((camera) => camera.countdown !== null);
  const watermark = useWatermarkLayout(picture, stage.size);
  const bottomPadding = getBottomPadding(stage, useWatermarkLayout(stage.basePicture, stage.size));
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const [messagesSize, handleMessagesLayout] = useLayoutSize();
  const topHeight = topSize.height;
  const bottomHeight = messagesSize.height + bottomSize.height;
  useEffect(() => setLineHeights({ top: topHeight, bottom: bottomHeight }), [setLineHeights, topHeight, bottomHeight]);

  const flexDirection = getBodyDirection(stage);
  const hasTopBand = stage.script?.edge === 'top';
  const hasBottomBand = stage.script?.edge === 'bottom';
  const hasTopGradient = Boolean(topLine) && gradientEdges.includes('top') && !hasTopBand;
  const hasBottomGradient = Boolean(bottomLine) && gradientEdges.includes('bottom');
  const scriptElement = stage.script && onChooseScript && (
    <StageScript area={stage.script} fillsPanel={isPanelBesidePicture}>
      <ScriptPane hasPreviousLine={isSideEdge(stage.script.edge)} onChooseScript={onChooseScript} />
    </StageScript>
  );

  return (
    <>
      <LineGradients
        stage={stage}
        topLineSize={hasTopGradient ? topSize : null}
        bottomLineSize={hasBottomGradient ? bottomSize : null}
      />
      {watermark && <WatermarkPreview layout={watermark} />}
      <View style={[styles.panel, { start: panel.x, width: panel.width }]}>
        {stage.script && flexDirection !== 'column' && <ColumnScrim area={stage.script} />}
        <View style={[styles.passThrough, hasTopBand && styles.aboveBand]} onLayout={handleTopLayout}>
          {topLine}
        </View>
        <View style={[styles.body, { flexDirection }]}>
          {!hasBottomBand && scriptElement}
          <View style={[styles.remainder, flexDirection !== 'column' && styles.besideColumn]}>
            {children}
            {isCountingDown && !isPanelBesidePicture && <Countdown />}
          </View>
        </View>
        <View style={styles.messages} onLayout={handleMessagesLayout}>
          {messages}
        </View>
        <View style={[styles.passThrough, { paddingBottom: bottomPadding }]} onLayout={handleBottomLayout}>
          {bottomLine}
        </View>
        {hasBottomBand && scriptElement}
      </View>
      {isCountingDown && isPanelBesidePicture && (
        <View style={[styles.panel, { start: picture.x, width: picture.width }]}>
          <Countdown />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  aboveBand: { backgroundColor: liveColors.scriptScrim },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 0, pointerEvents: 'box-none' },
  messages: { paddingHorizontal: spacing.sm, pointerEvents: 'box-none' },
  remainder: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  besideColumn: { flexBasis: 0 },
});
