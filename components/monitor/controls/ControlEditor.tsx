import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Ruler } from '@/components/monitor/controls/Ruler';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useControlDisplay } from '@/hooks/monitor/useControlDisplay';
import { useFormatDecimal } from '@/hooks/monitor/useFormatDecimal';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { formatControlValue, getAutomaticSettings } from '@/services/controls/controlReadings';
import { findNearestStopIndex, getRulerStops, type RulerControl } from '@/services/controls/rulerStops';
import { spacing } from '@/styles/designTokens';

/** The ruler of one control, and the button that returns it to automatic. */
export function ControlEditor({ control }: { control: RulerControl }): ReactElement {
  const { t } = useTranslation();
  const formatDecimal = useFormatDecimal();
  const { monitorController } = useRuntime();
  const { mode, value, fullName, valueText } = useControlDisplay(control);
  const stops = useCameraStore(
    useShallow(({ capabilities, settings }) =>
      capabilities === null ? [] : getRulerStops(control, capabilities, settings.fps),
    ),
  );

  if (mode === 'disabled') {
    return (
      <View style={styles.row}>
        <Button
          label={t('monitor.controls.auto')}
          variant="outlined"
          isCompact
          onPress={() => monitorController.changeSettings(getAutomaticSettings('iso'))}
        />
        <AppText variant="caption" numberOfLines={3} style={styles.explanation}>
          {t('monitor.controls.evBiasDisabled')}
        </AppText>
      </View>
    );
  }

  const resetControl = (): void => monitorController.changeSettings(getAutomaticSettings(control));
  return (
    <View style={styles.row}>
      {control === 'evBias' ? (
        <IconButton icon="restart-alt" label={t('monitor.controls.reset')} variant="tonal" onPress={resetControl} />
      ) : (
        <Button
          label={t('monitor.controls.auto')}
          variant={mode === 'auto' ? 'tonal' : 'outlined'}
          isCompact
          onPress={resetControl}
        />
      )}
      <Ruler
        label={fullName}
        stopLabels={stops.map((stop) => (stop.isMajor ? formatControlValue(control, stop.value, formatDecimal) : null))}
        selectedIndex={findNearestStopIndex(stops, value)}
        valueText={valueText}
        isManual={mode === 'manual'}
        onSelect={(index) => monitorController.changeSettings({ [control]: stops[index].value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  explanation: { flex: 1 },
});
