import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { FormatPicker } from '@/components/monitor/sheets/FormatPicker';
import { LockToggles } from '@/components/monitor/sheets/LockToggles';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import type { RulerControl } from '@/services/controls/rulerStops';
import { spacing } from '@/styles/designTokens';

/** Selecting a value closes the drawer and opens that value's ruler over the whole picture. */
export function SettingsDrawer({ onSelectControl }: { onSelectControl(control: RulerControl): void }): ReactElement {
  const controls = useSupportedControls();

  return (
    <View style={styles.drawer}>
      {controls.length > 0 && <ValueStrip controls={controls} onSelect={onSelectControl} />}
      <LockToggles />
      <FormatPicker />
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { gap: spacing.md },
});
