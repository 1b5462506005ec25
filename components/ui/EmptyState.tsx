import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type Action } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/styles/designTokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  primaryAction?: Action;
  secondaryAction?: Action;
  /** A text button below the other two. */
  tertiaryAction?: Action;
  /** `stacked` suits a blocking state with one way forward, and `row` two ways to begin. */
  actionLayout?: 'stacked' | 'row';
  /** A smaller icon and gaps, for use inside a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An empty or blocking state, centered in the space that it is given. Put it in a scroll view. */
export function EmptyState({
  icon,
  title,
  message,
  primaryAction,
  secondaryAction,
  tertiaryAction,
  actionLayout = 'stacked',
  isCompact = false,
  style,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isSmall = useIsShortScreen() || isLargeText || isCompact;
  const isRow = actionLayout === 'row';

  return (
    <View style={[styles.container, isSmall && styles.smallContainer, style]}>
      <IconTile icon={icon} size={isSmall ? 64 : 104} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant={isSmall ? 'bodySmall' : 'body'} color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      {(primaryAction || secondaryAction) && (
        <View style={[styles.actions, isRow && styles.actionRow]}>
          {primaryAction && <Button {...primaryAction} style={isRow && secondaryAction && styles.rowButton} />}
          {secondaryAction && (
            <Button {...secondaryAction} variant={isRow ? 'outlined' : 'text'} style={isRow && styles.rowButton} />
          )}
          {tertiaryAction && <Button {...tertiaryAction} variant="text" style={styles.tertiaryButton} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 420,
    padding: spacing.sm,
  },
  tertiaryButton: { width: '100%' },
  smallContainer: { gap: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 312,
  },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
