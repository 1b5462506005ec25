import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { FlickerLegend } from '@/components/monitor/controls/FlickerLegend';
import { Ruler } from '@/components/monitor/controls/Ruler';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useControlDisplay } from '@/hooks/monitor/useControlDisplay';
import { useFormatDecimal } from '@/hooks/monitor/useFormatDecimal';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { formatControlValue, getAutomaticSettings } from '@/services/controls/controlReadings';
import { findNearestStopIndex, getRulerStops, isFlickerFree, type RulerControl } from '@/services/controls/rulerStops';
import { getMainsHz } from '@/services/session/cameraStore';
import { spacing } from '@/styles/designTokens';

/** The ruler of one control, and the button that returns it to automatic. */
export function ControlEditor({ control }: { control: RulerControl }): ReactElement {
  const { t } = useTranslation();
  const formatDecimal = useFormatDecimal();
  const { joinDetails } = useFormatters();
  const { monitorController } = useRuntime();
  const { mode, value, fullName, valueText } = useControlDisplay(control);
  const mainsHz = useCameraStore((camera) => (control === 'shutterNs' ? getMainsHz(camera) : null));
  const stops = useCameraStore(
    useShallow(({ capabilities, settings }) =>
      capabilities === null ? [] : getRulerStops(control, capabilities, settings.fps, mainsHz),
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

  const selectedIndex = findNearestStopIndex(stops, value);
  const isWithoutFlicker = (shutterNs: number | null): boolean =>
    shutterNs !== null && mainsHz !== null && isFlickerFree(shutterNs, mainsHz);
  const flickerFreeText = t('monitor.controls.flickerFree', { mainsHz });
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
        markedIndexes={stops.flatMap((stop, index) => (isWithoutFlicker(stop.value) ? index : []))}
        selectedIndex={selectedIndex}
        valueText={isWithoutFlicker(value) ? joinDetails([valueText, flickerFreeText]) : valueText}
        isManual={mode === 'manual'}
        onSelect={(index) => monitorController.changeSettings({ [control]: stops[index].value })}
      />
      {mainsHz !== null && <FlickerLegend text={flickerFreeText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  explanation: { flex: 1 },
});
