import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { radius, spacing, type ColorRole } from '@/styles/designTokens';

const UNKNOWN_VALUE = '–';

interface StatusCardProps {
  icon: IconName;
  label: string;
  value: string | null;
  valueColor?: ColorRole;
  /** Turns the value amber and the icon into a warning sign. */
  hasWarning?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small label over a large value. */
export function StatusCard({ icon, label, value, valueColor, hasWarning, style }: StatusCardProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsSmallPhone();
  return (
    <View
      accessible
      style={[styles.card, isCompact && styles.compactCard, { backgroundColor: colors.surfaceContainer }, style]}
    >
      <View style={styles.labelRow}>
        <Icon
          name={hasWarning ? 'warning' : icon}
          size={16}
          color={hasWarning ? colors.caution : colors.onSurfaceVariant}
        />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant={isCompact ? 'subtitle' : 'title'} color={hasWarning ? 'caution' : valueColor} numberOfLines={2}>
        {value ?? UNKNOWN_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  compactCard: { gap: 0, paddingVertical: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1, minWidth: 0 },
});
