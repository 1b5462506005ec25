import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOTTOM_ROW_HEIGHT } from '@/services/overlays/stageLayout';
import { spacing } from '@/styles/designTokens';

/** One row of the bottom line. */
export function BottomRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 860,
    height: BOTTOM_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
