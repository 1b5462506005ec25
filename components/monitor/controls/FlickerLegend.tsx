import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARK_RADIUS } from '@/components/monitor/controls/RulerScale';
import { AppText } from '@/components/ui/AppText';
import { darkColors, liveColors, radius, spacing } from '@/styles/designTokens';

/** Explains the dots of the shutter's ruler, just above it. */
export function FlickerLegend({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.legend}>
        <View style={styles.dot} />
        <AppText variant="caption" numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: 0, end: 0, bottom: '100%', alignItems: 'center', pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: liveColors.scrim,
  },
  dot: {
    width: 2 * MARK_RADIUS,
    height: 2 * MARK_RADIUS,
    borderRadius: radius.full,
    backgroundColor: darkColors.success,
  },
});
