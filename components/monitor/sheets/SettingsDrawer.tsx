import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LookPicker } from '@/components/looks/LookPicker';
import { MatchFindings } from '@/components/looks/MatchFindings';
import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { FormatPicker } from '@/components/monitor/sheets/FormatPicker';
import { LockToggles } from '@/components/monitor/sheets/LockToggles';
import { ToolRow } from '@/components/monitor/sheets/ToolRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSelectedLook } from '@/hooks/looks/useSelectedLook';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useLookFlowStore } from '@/hooks/useStores';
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
      note={
        isPending && (
          <AppText variant="caption" color="caution">
            {t('monitor.controls.afterTake')}
          </AppText>
        )
      }
      isEnabled={isPending ? !isStabilized : isStabilized}
      onChange={(isEnabled) => monitorController.changeSettings({ isStabilized: isEnabled })}
    />
  );
}

function MatchRow(): ReactElement | null {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const look = useSelectedLook();
  const isMatching = useLookFlowStore((flow) => flow.isMatching);
  if (look === null) return null;

  const hint = (
    <AppText variant="caption" color="onSurfaceVariant">
      {t('looks.match.hint')}
    </AppText>
  );
  return (
    <ToolRow
      icon="join-inner"
      label={t('looks.match.title')}
      note={isMatching || look.reference === null ? <MatchFindings look={look} variant="caption" /> : hint}
      isEnabled={isMatching}
      onChange={(isEnabled) => monitorController.setMatching(isEnabled)}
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
      <LookPicker />
      <MatchRow />
      <FormatPicker />
      {controls.length > 0 && <ValueStrip controls={controls} onSelect={onSelectControl} />}
      <LockToggles />
      <StabilizationRow />
      <Button variant="text" label={t('monitor.controls.resetAll')} onPress={() => monitorController.resetSettings()} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { gap: spacing.sm },
});
