import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { DISABLED_OPACITY, liveColors, liveThemeColors, MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

interface ActionPillProps {
  icon: IconName;
  label: string;
  /** Shows the icon alone, in a line that has no room for the label. */
  isCompact?: boolean;
  /** Set only on a toggle, which a double tap switches once. A selected pill is filled. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** An action over the picture. Unlike status and values, it has a surface of its own. */
export function ActionPill({ icon, label, isCompact, isSelected, isDisabled, onPress }: ActionPillProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <PressableSurface
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      isRepeatable={isSelected === undefined}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={liveThemeColors[color]} />
      {!isCompact && (
        <AppText variant="labelLarge" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: liveColors.control,
  },
  selected: { backgroundColor: liveThemeColors.primary },
  label: { flexShrink: 1, marginEnd: 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
