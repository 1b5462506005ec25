import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { liveColors, spacing } from '@/styles/designTokens';

const MAX_LENGTH = 480;

/** No sheet covers this bar, so Stop is always one tap away. An odd number of buttons keeps Record in its center. */
export function CaptureBar({ isBesideSheet, children }: { isBesideSheet: boolean; children: ReactNode }): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useLogicalInsets();
  const safePadding = { paddingBottom: Math.max(spacing.xs, insets.bottom), paddingEnd: insets.end };

  return (
    <View style={[styles.bar, safePadding, isBesideSheet && styles.besideSheet]}>
      <View style={[styles.buttons, isLandscape ? styles.column : styles.row]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center' },
  besideSheet: { backgroundColor: liveColors.sheet },
  buttons: { alignItems: 'center', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', width: '100%', maxWidth: MAX_LENGTH, paddingVertical: spacing.xs },
  column: { flex: 1, flexDirection: 'column-reverse', maxHeight: MAX_LENGTH, paddingHorizontal: spacing.xs },
});
