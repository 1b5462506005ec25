import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/styles/designTokens';

/** A `SegmentedControl` that shows its label, for options that do not explain themselves. */
export function CaptionedSegments<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={styles.group}>
      <AppText aria-hidden variant="caption" color="onSurfaceVariant">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingTop: spacing.sm },
});
