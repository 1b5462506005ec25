import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { useHoldGesture } from '@/hooks/useHoldGesture';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

interface HoldButtonProps {
  label: string;
  icon: IconName;
  onHoldComplete(): void;
}

/** An outlined button that fills while it is held, and ignores a tap. */
export function HoldButton({ label, icon, onHoldComplete }: HoldButtonProps): ReactElement {
  const colors = useColors();
  const { progressStyle, pressableProps } = useHoldGesture(onHoldComplete);

  return (
    <PressableSurface aria-label={label} {...pressableProps} style={[styles.button, { borderColor: colors.outline }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.primaryContainer }, progressStyle]} />
      <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
      <AppText variant="subtitle" color="onSurfaceVariant" isCentered style={styles.label}>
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
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  label: { maxWidth: '80%' },
});
