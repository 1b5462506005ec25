import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { liveColors, radius, spacing } from '@/styles/designTokens';

interface RecordingChipProps extends Pick<AccessibilityProps, 'role' | 'aria-label'> {
  label: string;
}

export function RecordingChip({ label, ...accessibilityProps }: RecordingChipProps): ReactElement {
  return (
    <View accessible {...accessibilityProps} style={styles.chip}>
      <View style={styles.dot} />
      <AppText variant="subtitle" isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: liveColors.recordingSurface,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: liveColors.onBackground },
  label: { color: liveColors.onBackground },
});
