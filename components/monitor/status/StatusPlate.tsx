import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { liveColors, radius, spacing } from '@/styles/designTokens';

/** A surface for status in a view that has no gradient. */
export function StatusPlate({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.plate}>{children}</View>;
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: liveColors.scrim,
    pointerEvents: 'none',
  },
});
