import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { ControlEditor } from '@/components/monitor/sheets/ControlEditor';
import { FormatPicker } from '@/components/monitor/sheets/FormatPicker';
import { LockToggles } from '@/components/monitor/sheets/LockToggles';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import type { RulerControl } from '@/services/controls/rulerStops';
import { spacing } from '@/styles/designTokens';

interface SettingsDrawerProps {
  selectedControl: RulerControl;
  onSelectControl(control: RulerControl): void;
}

export function SettingsDrawer({ selectedControl, onSelectControl }: SettingsDrawerProps): ReactElement {
  const controls = useSupportedControls();
  const control = controls.includes(selectedControl) ? selectedControl : controls.at(0);

  return (
    <View style={styles.drawer}>
      {control && (
        <>
          <ValueStrip controls={controls} selectedControl={control} onSelect={onSelectControl} />
          <ControlEditor key={control} control={control} />
        </>
      )}
      <LockToggles />
      <FormatPicker />
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { gap: spacing.md },
});
