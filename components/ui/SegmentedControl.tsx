import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProBadge } from '@/components/ui/ProBadge';
import { useColors } from '@/hooks/useColors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** The segments share one row, so larger labels would break inside words. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  hasProBadge?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const maxLabelLength = Math.max(...options.map((option) => option.label.length));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outlineVariant }, isDisabled && styles.disabled, style]}
    >
      {options.map((option, index) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          hasDivider={index > 0}
          // Yoga would shrink a short word too, and break it across two lines.
          canShrink={option.label.includes(' ') || option.label.length === maxLabelLength}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  option: SegmentOption<unknown>;
  isSelected: boolean;
  isDisabled?: boolean;
  hasDivider: boolean;
  canShrink: boolean;
  onPress(): void;
}

function Segment({ option, isSelected, isDisabled, hasDivider, canShrink, onPress }: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const contentRole = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const label = option.accessibilityLabel ?? option.label;

  return (
    <PressableSurface
      role="radio"
      aria-label={option.hasProBadge ? t('common.proFeature', { label }) : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.segment,
        canShrink && styles.shrinkable,
        hasDivider && { borderStartWidth: 1, borderColor: colors.outlineVariant },
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {option.icon && <Icon name={option.icon} size={18} color={colors[contentRole]} />}
      <AppText
        variant="labelLarge"
        weight={isSelected ? 'bold' : 'medium'}
        color={contentRole}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.shrinkable}
      >
        {option.label}
      </AppText>
      {option.hasProBadge && <ProBadge />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
