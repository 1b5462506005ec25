import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SCRIPT_SCRIM_COLOR, type OverlayLayoutProps } from '@/components/prompter/overlayLayout';
import { MAX_CONTROLS_WIDTH_DP } from '@/components/prompter/PrompterControls';
import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { spacing } from '@/styles/designTokens';

const VISIBLE_LINE_COUNT = 4.5;
const MIN_TEXT_HEIGHT_DP = 168;
const MIN_SHRUNK_TEXT_HEIGHT_DP = 84;

const EDGE_STYLES: Partial<Record<OverlayLayoutProps['edge'], ViewStyle>> = {
  start: { width: '80%', alignSelf: 'flex-start' },
  end: { width: '80%', alignSelf: 'flex-end' },
};

/** A few lines across the top or bottom. A side edge narrows the top band toward that corner. */
export function BandLayout({ edge, insets, scriptPane, controls, children }: OverlayLayoutProps): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const lineHeightDp = usePrompterStore((state) => state.layout.lineHeightDp);
  const isBottom = edge === 'bottom';
  const paddingTop = isBottom ? spacing.xs : insets.top;
  const paddingBottom = isBottom ? insets.bottom : 0;
  const heightStyle: ViewStyle = {
    height: paddingTop + Math.max(MIN_TEXT_HEIGHT_DP, lineHeightDp * VISIBLE_LINE_COUNT) + paddingBottom,
    minHeight: paddingTop + MIN_SHRUNK_TEXT_HEIGHT_DP + paddingBottom,
    maxHeight: controls ? '62%' : '100%',
  };

  return (
    <View style={[styles.overlay, isBottom && styles.reversedColumn]}>
      <View style={[styles.band, EDGE_STYLES[edge], { paddingTop, paddingBottom }, hasText && heightStyle]}>
        {scriptPane}
        {hasText && <ScriptProgress style={[styles.progress, isBottom ? { top: 0 } : { bottom: 0 }]} />}
      </View>
      <View style={[styles.remainder, isBottom ? { marginTop: insets.top } : { marginBottom: insets.bottom }]}>
        {children}
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  reversedColumn: { flexDirection: 'column-reverse' },
  // On a small screen the band shrinks first, to make room for the controls and warnings.
  band: { flexShrink: 1000, backgroundColor: SCRIPT_SCRIM_COLOR },
  progress: { position: 'absolute', start: 0, end: 0 },
  remainder: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH_DP,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
