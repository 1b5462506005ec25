import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { darkColors, liveColors, radius, spacing } from '@/styles/designTokens';

/** `distant` reads from three metres, and `narrow` is the same text for a crowded line. */
const SIZES = {
  regular: { variant: 'subtitle', dotSize: 8, paddingHorizontal: 10, borderRadius: spacing.sm },
  narrow: { variant: 'distant', dotSize: 0, paddingHorizontal: 6, borderRadius: 10 },
  distant: { variant: 'distant', dotSize: 10, paddingHorizontal: spacing.sm, borderRadius: radius.control },
  large: { variant: 'clock', dotSize: 16, paddingHorizontal: spacing.lg, borderRadius: radius.card },
} as const;

export type RecordingChipSize = keyof typeof SIZES;

interface RecordingChipProps extends Pick<AccessibilityProps, 'role' | 'aria-label'> {
  label: string;
  size?: RecordingChipSize;
  /** Red would claim that the camera is recording. */
  isInDoubt?: boolean;
}

export function RecordingChip({
  label,
  size = 'regular',
  isInDoubt,
  ...accessibilityProps
}: RecordingChipProps): ReactElement {
  const { variant, dotSize, ...shapeStyle } = SIZES[size];
  return (
    <View accessible {...accessibilityProps} style={[styles.chip, shapeStyle, isInDoubt && styles.doubtfulChip]}>
      {dotSize > 0 && !isInDoubt && (
        <View style={[styles.dot, { width: dotSize, height: dotSize, marginEnd: dotSize * 0.6 }]} />
      )}
      <AppText
        variant={variant}
        isTabular
        allowFontScaling={size === 'regular'}
        style={[styles.label, size !== 'regular' && styles.largeLabel]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', minHeight: 32, backgroundColor: liveColors.recordingSurface },
  doubtfulChip: { backgroundColor: darkColors.cautionSurface },
  dot: { borderRadius: radius.full, backgroundColor: liveColors.onBackground },
  label: { color: liveColors.onBackground },
  largeLabel: { letterSpacing: -1 },
});
