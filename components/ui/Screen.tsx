import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SystemBars } from '@/components/ui/SystemBars';
import { useColors } from '@/hooks/useColors';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { MAX_CONTENT_WIDTH, spacing } from '@/styles/designTokens';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrollable content gets the standard margins. Other content fills the column. */
  isScrollable?: boolean;
  /** The vertical safe-area edges to keep clear. A tab passes `['top']`, since the tab bar covers the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The background, system bars, safe area and centered column of a screen. */
export function Screen({
  header,
  footer,
  isScrollable,
  edges = ['top', 'bottom'],
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useLogicalInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingStart: insets.start,
    paddingEnd: insets.end,
  };

  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.surface }]}>
      <SystemBars />
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView contentContainerStyle={[styles.scrollContent, contentStyle]} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
