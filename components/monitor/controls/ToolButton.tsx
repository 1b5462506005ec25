import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { CORNER_BADGE_STYLE, ProBadge } from '@/components/ui/ProBadge';
import { darkColors, MIN_TOUCH_SIZE, radius } from '@/styles/designTokens';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isSelected?: boolean;
  hasProBadge?: boolean;
  onPress(): void;
}

/** A bare icon over the picture. While selected it is tinted, and has a dot for those who cannot see the tint. */
export function ToolButton({ icon, label, isSelected, hasProBadge, onPress }: ToolButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PressableSurface
      aria-label={hasProBadge ? t('common.proFeature', { label }) : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={isSelected ? darkColors.primary : undefined} />
      {isSelected && <View style={styles.dot} />}
      {hasProBadge && <ProBadge style={CORNER_BADGE_STYLE} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
  },
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 4,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: darkColors.primary,
  },
});
