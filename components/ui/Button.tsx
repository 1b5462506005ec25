import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Spinner } from '@/components/ui/Spinner';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing, type ColorRole } from '@/styles/designTokens';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

/** A button as data, for a component that chooses its variant and position. */
export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  isDestructive?: boolean;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Draws a 40 dp button inside the 48 dp touch target. */
  isCompact?: boolean;
  /** Replaces the variant's content color, on a surface where that lacks contrast. */
  color?: ColorRole;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColorRoles(variant: ButtonVariant, isDestructive: boolean): { container?: ColorRole; content: ColorRole } {
  if (variant === 'tonal') return { container: 'primaryContainer', content: 'onPrimaryContainer' };
  if (variant !== 'filled') return { content: isDestructive ? 'error' : 'primary' };
  return isDestructive ? { container: 'error', content: 'onError' } : { container: 'primary', content: 'onPrimary' };
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  color,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  isDestructive = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const roles = getColorRoles(variant, isDestructive);
  const contentRole = color ?? roles.content;

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      layerColor={colors[contentRole]}
      layerStyle={isCompact && styles.compactShape}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        variant === 'text' && styles.textButton,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View
        style={[
          styles.shape,
          isCompact && styles.compactShape,
          roles.container && { backgroundColor: colors[roles.container] },
          variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        ]}
      />
      {isBusy && <Spinner size="small" color={colors[contentRole]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={colors[contentRole]} />}
      <AppText variant={isCompact ? 'labelLarge' : 'subtitle'} color={contentRole} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  compactButton: { paddingHorizontal: spacing.lg },
  textButton: { paddingHorizontal: spacing.md },
  shape: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, borderRadius: radius.control },
  compactShape: { top: spacing.xs, bottom: spacing.xs },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
