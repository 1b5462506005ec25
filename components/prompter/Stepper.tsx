import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/hooks/useFormatters';
import type { SteppedRange } from '@/services/preferences/prompterPrefs';
import { spacing } from '@/styles/designTokens';

interface StepperProps {
  value: number;
  range: SteppedRange;
  unitLabel: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep(stepCount: number): void;
}

export function Stepper({ value, range, unitLabel, decreaseLabel, increaseLabel, onStep }: StepperProps): ReactElement {
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        diameter={36}
        isDisabled={value <= range.min}
        onPress={() => onStep(-1)}
      />
      <View accessible style={styles.value}>
        <AppText variant="subtitle" weight="bold" isTabular>
          {formatNumber(value)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.unit}>
          {unitLabel}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={increaseLabel}
        diameter={36}
        isDisabled={value >= range.max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // The value overlaps the margins of both touch targets, so that two steppers fit on a narrow phone.
  value: {
    flex: 1,
    maxWidth: 72,
    marginHorizontal: -spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  unit: { marginTop: -spacing.xs },
});
