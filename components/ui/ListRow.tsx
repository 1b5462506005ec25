import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, spacing } from '@/styles/designTokens';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current value of the setting that the row opens. */
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? colors.error : colors.onSurfaceVariant} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isDestructive ? 'error' : 'onSurface'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableSurface
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-right" color={colors.outline} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54, paddingHorizontal: spacing.lg },
  // The value wraps under the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
