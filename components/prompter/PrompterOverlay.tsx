import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { PrompterControls, type PrompterSheet } from '@/components/prompter/PrompterControls';
import { ScriptPane } from '@/components/prompter/ScriptPane';
import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { usePrompterStore } from '@/hooks/useStores';
import { hasScriptText } from '@/stores/prompterStore';
import { spacing } from '@/styles/designTokens';

/** Darker than the shared scrim, so that the dimmed lines keep their contrast over a white picture. */
const SCRIM_COLOR = 'rgba(0, 0, 0, 0.8)';
const BAND_LINE_COUNT = 4.5;
const MIN_BAND_HEIGHT_DP = 168;
/** On a small screen, the band shrinks to make room for the controls and warnings. */
const MIN_SHRUNK_BAND_HEIGHT_DP = 84;
/** Of the window, so that an open sheet does not change the line breaks. */
const COLUMN_WIDTH_FRACTION = 0.48;

interface PrompterOverlayProps {
  /** What the top bar and the safe area cover. */
  insets: EdgeInsets;
  areControlsHidden: boolean;
  onOpenSheet(sheet: PrompterSheet): void;
  /** Laid out where neither the text nor the controls are, so that a warning never covers the reading line. */
  children?: ReactNode;
}

interface LayoutProps {
  edge: 'top' | 'bottom' | 'start' | 'end';
  insets: Record<'top' | 'bottom' | 'start' | 'end', number>;
  text: ReactElement;
  controls: ReactElement | null;
  children: ReactNode;
}

/** The teleprompter over the monitor's picture, at the edge nearest the lens. It fills its parent. */
export function PrompterOverlay({
  insets,
  areControlsHidden,
  onOpenSheet,
  children,
}: PrompterOverlayProps): ReactElement | null {
  const { lensEdge } = useLensEdge();
  const isLandscape = useIsLandscape();
  const [startSide, endSide] =
    useLayoutDirection() === 'rtl' ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const isRehearsing = usePrompterStore((state) => state.isRehearsing);
  const hasText = usePrompterStore(hasScriptText);
  if (isRehearsing) return null;

  const isSideEdge = lensEdge === 'left' || lensEdge === 'right';
  const sideEdge = lensEdge === startSide ? 'start' : 'end';
  const Layout = isLandscape && isSideEdge ? ColumnLayout : BandLayout;
  return (
    <Layout
      edge={isSideEdge ? sideEdge : lensEdge}
      insets={{ ...insets, start: insets[startSide], end: insets[endSide] }}
      text={<ScriptPane onChooseScript={() => onOpenSheet('scriptPicker')} />}
      controls={hasText && !areControlsHidden ? <PrompterControls onOpenSheet={onOpenSheet} /> : null}
    >
      {children}
    </Layout>
  );
}

/** A few lines across the top or bottom. A side edge narrows the top band toward that corner. */
function BandLayout({ edge, insets, text, controls, children }: LayoutProps): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const lineHeightDp = usePrompterStore((state) => state.layout.lineHeightDp);
  const isBottom = edge === 'bottom';
  const sidePadding = { paddingStart: insets.start, paddingEnd: insets.end };
  const paddingTop = isBottom ? spacing.xs : insets.top;
  const paddingBottom = isBottom ? insets.bottom : 0;
  const textSize: ViewStyle = {
    height: paddingTop + Math.max(MIN_BAND_HEIGHT_DP, lineHeightDp * BAND_LINE_COUNT) + paddingBottom,
    minHeight: paddingTop + MIN_SHRUNK_BAND_HEIGHT_DP + paddingBottom,
    maxHeight: controls ? '62%' : '100%',
  };

  return (
    <View style={[styles.overlay, isBottom && styles.reversedColumn]}>
      <View
        style={[styles.band, BAND_EDGE_STYLES[edge], sidePadding, { paddingTop, paddingBottom }, hasText && textSize]}
      >
        {text}
        {hasText && <ScriptProgress style={[styles.bandProgress, isBottom ? { top: 0 } : { bottom: 0 }]} />}
      </View>
      <View
        style={[
          styles.bandRemainder,
          sidePadding,
          isBottom ? { paddingTop: insets.top } : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.remainder}>{children}</View>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
    </View>
  );
}

/** A full-height column at one side, which keeps the reader's eyes close to the lens. */
function ColumnLayout({ edge, insets, text, controls, children }: LayoutProps): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const isPlaying = usePrompterStore((state) => state.isPlaying);
  const width = Math.round(useWindowDimensions().width * COLUMN_WIDTH_FRACTION);
  const isEnd = edge === 'end';
  const [startPadding, endPadding] = [{ paddingStart: insets.start }, { paddingEnd: insets.end }];

  return (
    <View style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.column, styles.columnScrim, { width }, isEnd ? { end: 0 } : { start: 0 }]} />
      <View style={[styles.fill, isEnd ? styles.reversedRow : styles.row]}>
        <View style={[styles.column, { width }, isEnd ? endPadding : startPadding]}>
          {text}
          {hasText && (
            <View style={styles.columnFooter}>
              {isPlaying && controls}
              <ScriptProgress style={styles.fill} />
            </View>
          )}
        </View>
        <View style={[styles.fill, isEnd ? startPadding : endPadding]}>
          <View style={styles.remainder}>{children}</View>
        </View>
      </View>
      {!isPlaying && controls && <View style={[styles.controls, startPadding, endPadding]}>{controls}</View>}
    </View>
  );
}

const BAND_EDGE_STYLES: Partial<Record<LayoutProps['edge'], ViewStyle>> = {
  start: { width: '80%', alignSelf: 'flex-start' },
  end: { width: '80%', alignSelf: 'flex-end' },
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  reversedColumn: { flexDirection: 'column-reverse' },
  bandRemainder: { flexGrow: 1, pointerEvents: 'box-none' },
  band: { flexShrink: 1, backgroundColor: SCRIM_COLOR },
  bandProgress: { position: 'absolute', start: 0, end: 0 },
  column: { maxWidth: '100%' },
  columnScrim: { position: 'absolute', top: 0, bottom: 0, backgroundColor: SCRIM_COLOR },
  columnFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  remainder: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  controls: { marginHorizontal: spacing.sm, marginBottom: spacing.sm, pointerEvents: 'box-none' },
});
