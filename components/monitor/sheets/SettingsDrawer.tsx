import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { FormatPicker } from '@/components/monitor/sheets/FormatPicker';
import { LockToggles } from '@/components/monitor/sheets/LockToggles';
import { ToolRow } from '@/components/monitor/sheets/ToolRow';
import { Button } from '@/components/ui/Button';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { RESET_CHANGES } from '@/services/controls/controlReadings';
import type { RulerControl } from '@/services/controls/rulerStops';
import { spacing } from '@/styles/designTokens';

function StabilizationRow(): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const hasStabilization = useCameraStore((camera) => camera.capabilities?.hasStabilization);
  const isStabilized = useCameraStore((camera) => camera.settings.isStabilized);
  const isPending = useCameraStore((camera) => camera.settingsStatus.isStabilizationPending);
  if (!hasStabilization) return null;

  return (
    <ToolRow
      icon="vibration"
      label={t('monitor.controls.stabilization')}
      note={isPending ? t('monitor.controls.afterTake') : undefined}
      isEnabled={isPending ? !isStabilized : isStabilized}
      onChange={(isEnabled) => monitorController.changeSettings({ isStabilized: isEnabled })}
    />
  );
}

/** Selecting a value closes the drawer and opens that value's ruler over the whole picture. */
export function SettingsDrawer({ onSelectControl }: { onSelectControl(control: RulerControl): void }): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const controls = useSupportedControls();

  return (
    <View style={styles.drawer}>
      <FormatPicker>
        {controls.length > 0 && <ValueStrip controls={controls} onSelect={onSelectControl} />}
        <LockToggles />
        <StabilizationRow />
      </FormatPicker>
      <Button
        variant="text"
        label={t('monitor.controls.resetAll')}
        onPress={() => monitorController.changeSettings(RESET_CHANGES)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { gap: spacing.sm },
});
