import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { darkColors, DISABLED_OPACITY, liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

const STATE_ICONS = { unselected: 'bookmark-border', applied: 'check', differing: 'bookmark' } as const;

interface LookPillProps {
  name: string;
  state: keyof typeof STATE_ICONS;
  isDisabled: boolean;
  onApply(): void;
  onOpenMenu(): void;
}

/** A tap applies the look. A long press, or a tap on the selected look, opens its menu. */
export function LookPill({ name, state, isDisabled, onApply, onOpenMenu }: LookPillProps): ReactElement {
  const { t } = useTranslation();
  const isSelected = state !== 'unselected';

  return (
    <PressableSurface
      aria-label={name}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('scripts.moreOptions') }]}
      disabled={isDisabled}
      isRepeatable={false}
      onPress={isSelected ? onOpenMenu : onApply}
      onLongPress={onOpenMenu}
      onAccessibilityAction={onOpenMenu}
      style={[styles.pill, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Icon name={STATE_ICONS[state]} size={20} />
      <AppText variant="labelLarge" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {isSelected && <Icon name="arrow-drop-down" size={20} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: MIN_TOUCH_SIZE,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: liveColors.control,
  },
  selected: { paddingEnd: 6, backgroundColor: darkColors.primaryContainer },
  disabled: { opacity: DISABLED_OPACITY },
  name: { flexShrink: 1, marginStart: 6 },
});
