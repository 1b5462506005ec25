import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, radius, spacing } from '@/styles/designTokens';

interface OptionCardProps {
  title: string;
  description: string;
  /** With an icon, the card is a tile. Without one, it is a row that starts with a radio mark. */
  icon?: IconName;
  /** Shown at the end of a row, such as a price. */
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a radio group: outlined, and filled when selected. */
export function OptionCard({
  title,
  description,
  icon,
  trailing,
  isSelected,
  isDisabled,
  onPress,
  style,
}: OptionCardProps): ReactElement {
  const colors = useColors();
  const contentRole = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const radioIcon = isSelected ? 'radio-button-checked' : 'radio-button-unchecked';
  const borderWidth = isSelected ? 2 : 1;
  const selectionStyle = {
    borderWidth,
    // The padding absorbs the thicker border, so that selecting a card moves nothing.
    padding: spacing.md + 2 - borderWidth,
    borderColor: isSelected ? colors.primary : colors.outlineVariant,
    backgroundColor: isSelected ? colors.primaryContainer : 'transparent',
  };

  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, !icon && styles.row, selectionStyle, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon ?? radioIcon} color={colors[contentRole]} />
      <View style={icon ? styles.tileText : styles.rowText}>
        <AppText variant="subtitle" color={contentRole}>
          {title}
        </AppText>
        <AppText variant={icon ? 'caption' : 'bodySmall'} color={isSelected ? contentRole : 'onSurfaceVariant'}>
          {description}
        </AppText>
      </View>
      {trailing}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.xs, borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tileText: { alignSelf: 'stretch' },
  rowText: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
