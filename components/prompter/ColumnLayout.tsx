import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCRIPT_SCRIM_COLOR, type OverlayLayoutProps } from '@/components/prompter/overlayLayout';
import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { usePrompterStore } from '@/hooks/useStores';
import { areControlsCollapsed, hasScriptText } from '@/services/prompter/prompterStore';
import { spacing } from '@/styles/designTokens';

/** Of the window. Beside a sheet, the same fraction of the stage would be too narrow to read. */
const COLUMN_WIDTH_FRACTION = 0.48;

/** A full-height column at one side, which keeps the reader's eyes close to the lens. */
export function ColumnLayout({ edge, insets, scriptPane, controls, children }: OverlayLayoutProps): ReactElement {
  const hasText = usePrompterStore(hasScriptText);
  const isCollapsed = usePrompterStore(areControlsCollapsed);
  const width = Math.round(useWindowDimensions().width * COLUMN_WIDTH_FRACTION);
  const isEnd = edge === 'end';

  return (
    <View style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.column, styles.scrim, { width }, isEnd ? { end: 0 } : { start: 0 }]} />
      <View style={[styles.fill, { flexDirection: isEnd ? 'row-reverse' : 'row' }]}>
        <View style={[styles.column, { width }]}>
          {scriptPane}
          {hasText && (
            <View style={styles.footer}>
              {isCollapsed && controls}
              <ScriptProgress style={styles.fill} />
            </View>
          )}
        </View>
        <View style={[styles.fill, styles.remainder]}>{children}</View>
      </View>
      {!isCollapsed && controls && <View style={styles.expandedControls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  column: { maxWidth: '100%' },
  scrim: { position: 'absolute', top: 0, bottom: 0, backgroundColor: SCRIPT_SCRIM_COLOR },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  remainder: { justifyContent: 'flex-end', padding: spacing.sm, overflow: 'hidden' },
  expandedControls: { marginHorizontal: spacing.sm, marginBottom: spacing.sm, pointerEvents: 'box-none' },
});
