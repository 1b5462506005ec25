import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { CORNER_BADGE_STYLE, ProBadge } from '@/components/ui/ProBadge';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, liveColors, MIN_TOUCH_SIZE, radius, type Colors } from '@/styles/designTokens';

type IconButtonVariant = 'plain' | 'tonal' | 'scrim' | 'filled';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  /** Set only on a toggle. A selected button is filled. */
  isSelected?: boolean;
  isDisabled?: boolean;
  hasProBadge?: boolean;
  /** Of the visible circle. The touch target stays at least 48 dp. */
  diameter?: number;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: IconButtonVariant, colors: Colors): { container: string; content: string } {
  switch (variant) {
    case 'plain':
      return { container: 'transparent', content: colors.onSurface };
    case 'tonal':
      return { container: liveColors.control, content: liveColors.onBackground };
    case 'scrim':
      return { container: liveColors.scrim, content: liveColors.onBackground };
    case 'filled':
      return { container: colors.primary, content: colors.onPrimary };
  }
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled,
  hasProBadge,
  diameter = MIN_TOUCH_SIZE,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { container, content } = getVariantColors(isSelected ? 'filled' : variant, useColors());
  const touchSize = Math.max(diameter, MIN_TOUCH_SIZE);

  return (
    <PressableSurface
      aria-label={hasProBadge ? t('common.proFeature', { label }) : label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      layerColor={content}
      layerStyle={{ margin: (touchSize - diameter) / 2 }}
      style={[styles.circle, { width: touchSize, height: touchSize }, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: container }]}>
        <Icon name={icon} size={diameter < 40 ? 20 : 24} color={content} />
      </View>
      {hasProBadge && <ProBadge style={CORNER_BADGE_STYLE} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disabled: { opacity: DISABLED_OPACITY },
});
