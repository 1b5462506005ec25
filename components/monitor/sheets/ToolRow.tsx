import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Switch } from '@/components/ui/Switch';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

interface ToolRowProps {
  icon: IconName;
  label: string;
  /** Shown under the label. */
  note?: ReactNode;
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
  /** The tool's options, shown while it is enabled. They wrap below the label in a narrow sheet. */
  children?: ReactNode;
}

export function ToolRow({ icon, label, note, isEnabled, onChange, children }: ToolRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rowContent}>
        <View style={styles.heading}>
          <Icon name={icon} />
          <View style={styles.texts}>
            <AppText aria-hidden>{label}</AppText>
            {note}
          </View>
        </View>
        {isEnabled && children}
      </View>
      <Switch label={label} value={isEnabled} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  rowContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flexShrink: 1 },
});
