import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Switch } from '@/components/ui/Switch';
import { spacing } from '@/styles/designTokens';

interface OptionSwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function OptionSwitch({ label, hint, value, onChange }: OptionSwitchProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {hint}
          </AppText>
        )}
      </View>
      <Switch label={label} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
