import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { useStageLensEdge } from '@/hooks/monitor/useScriptArea';
import { usePrompterStore } from '@/hooks/useStores';
import { isSideEdge, REDUCED_SCRIPT_SCALE, type ScriptArea, type StageEdge } from '@/services/overlays/stageLayout';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { liveColors, spacing } from '@/styles/designTokens';

const MIN_TEXT_HEIGHT = 84;
/** What a landscape phone has left beside a warning and the expanded controls. */
const MIN_PANEL_TEXT_HEIGHT = 52;

/** In portrait, a lens at one side narrows the band toward that corner. */
const BAND_TEXT_STYLES: Partial<Record<StageEdge, ViewStyle>> = {
  start: { marginEnd: '20%' },
  end: { marginStart: '20%' },
};

interface StageScriptProps {
  area: ScriptArea;
  /** True in a panel beside the picture, where the script takes all the height that is left. */
  fillsPanel: boolean;
  children: ReactNode;
}

/** The script's text and progress, as a band or a column. */
export function StageScript({
  area: { edge, length, isReduced },
  fillsPanel,
  children,
}: StageScriptProps): ReactElement {
  const lensEdge = useStageLensEdge();
  const hasText = usePrompterStore(hasScriptText);
  const text = (
    <View style={[styles.fill, !isSideEdge(edge) && !isReduced && BAND_TEXT_STYLES[lensEdge]]}>
      <View style={isReduced ? styles.reduced : styles.fill}>{children}</View>
    </View>
  );

  if (isSideEdge(edge)) {
    return (
      <View style={fillsPanel ? styles.panelColumn : [styles.column, { width: length }]}>
        {text}
        {hasText && <ScriptProgress style={styles.columnProgress} />}
      </View>
    );
  }
  return (
    <View style={[styles.band, { height: length }, edge === 'bottom' && styles.reversed]}>
      {text}
      {hasText && <ScriptProgress />}
    </View>
  );
}

/** Darkens the picture behind a column, from the top of the stage to its bottom. */
export function ColumnScrim({ area: { edge, length } }: { area: ScriptArea }): ReactElement {
  return <View style={[styles.scrim, { [edge]: 0, width: length }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It is laid out larger than its parent, by as much as the scale takes back.
  reduced: {
    position: 'absolute',
    inset: `${50 - 50 / REDUCED_SCRIPT_SCALE}%`,
    transform: [{ scale: REDUCED_SCRIPT_SCALE }],
  },
  // On a small screen the band shrinks first, to make room for the controls and warnings.
  band: { flexShrink: 1000, minHeight: MIN_TEXT_HEIGHT, backgroundColor: liveColors.scriptScrim },
  reversed: { flexDirection: 'column-reverse' },
  column: { maxWidth: '100%' },
  panelColumn: { flexGrow: 1000, flexBasis: MIN_PANEL_TEXT_HEIGHT },
  columnProgress: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  scrim: { position: 'absolute', top: 0, bottom: 0, backgroundColor: liveColors.scriptScrim, pointerEvents: 'none' },
});
