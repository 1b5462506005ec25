import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

const CHIP_HEIGHT = 30;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label?: string;
  icon?: IconName;
  iconColor?: string;
  accessibilityLabel?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** Shown after the label. */
  children?: ReactNode;
}

/** A status pill on a scrim, for use over the picture. */
export function Chip({
  label,
  icon,
  iconColor = liveColors.onBackground,
  accessibilityLabel,
  onPress,
  style,
  children,
}: ChipProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      {label !== undefined && (
        <AppText variant="label" isTabular numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={[styles.pill, style]}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      layerStyle={styles.pressedLayer}
      style={[styles.touchTarget, style]}
    >
      <View style={styles.pill}>{content}</View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: liveColors.scrim,
  },
  label: { flexShrink: 1, color: liveColors.onBackground },
  touchTarget: { minWidth: MIN_TOUCH_SIZE, paddingVertical: TOUCH_MARGIN, borderRadius: radius.full },
  pressedLayer: { marginVertical: TOUCH_MARGIN },
});
