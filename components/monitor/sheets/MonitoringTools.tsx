import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptionedSegments } from '@/components/monitor/sheets/CaptionedSegments';
import { FalseColorLegend } from '@/components/monitor/sheets/FalseColorLegend';
import { PeakColorPicker } from '@/components/monitor/sheets/PeakColorPicker';
import { ToolRow } from '@/components/monitor/sheets/ToolRow';
import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import {
  CROP_GUIDES,
  SAFE_AREAS,
  ZEBRA_THRESHOLD_RANGE,
  type OverlayPrefs,
} from '@/services/preferences/preferenceSchemas';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

export function MonitoringTools(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { preferences } = useRuntime();
  const overlays = useActiveOverlays();
  const thresholdText = formatNumber(overlays.zebraThreshold);

  function updateOverlays(changes: Partial<OverlayPrefs>): void {
    void preferences.updateSection('overlays', changes);
  }

  return (
    <View>
      <ToolRow
        icon="texture"
        label={t('monitor.tools.zebra')}
        isEnabled={overlays.zebra}
        onChange={(zebra) => updateOverlays({ zebra })}
      >
        <View style={styles.threshold}>
          <Slider
            {...ZEBRA_THRESHOLD_RANGE}
            label={t('monitor.tools.zebraLevel')}
            step={1}
            value={overlays.zebraThreshold}
            valueText={thresholdText}
            onChange={(value) => updateOverlays({ zebraThreshold: Math.round(value) })}
          />
          <AppText aria-hidden variant="label" isTabular isCentered style={styles.thresholdValue}>
            {thresholdText}
          </AppText>
        </View>
      </ToolRow>
      <ToolRow
        icon="center-focus-strong"
        label={t('monitor.tools.peaking')}
        isEnabled={overlays.peaking}
        onChange={(peaking) => updateOverlays({ peaking })}
      >
        <PeakColorPicker value={overlays.peakColor} onChange={(peakColor) => updateOverlays({ peakColor })} />
      </ToolRow>
      <ToolRow
        icon="bar-chart"
        label={t('monitor.tools.histogram')}
        isEnabled={overlays.histogram}
        onChange={(histogram) => updateOverlays({ histogram })}
      />
      <ToolRow
        icon="gradient"
        label={t('monitor.tools.falseColor')}
        isEnabled={overlays.falseColor}
        onChange={(falseColor) => updateOverlays({ falseColor })}
      />
      {overlays.falseColor && <FalseColorLegend />}

      <CaptionedSegments
        label={t('monitor.tools.safeArea')}
        options={SAFE_AREAS.map((value) => ({
          value,
          label: value === 'off' ? t('common.off') : formatPercent(Number(value)),
        }))}
        value={overlays.safeArea}
        onChange={(safeArea) => updateOverlays({ safeArea })}
      />
      <CaptionedSegments
        label={t('monitor.tools.cropGuide')}
        options={CROP_GUIDES.map((value) => ({ value, label: value === 'off' ? t('common.off') : value }))}
        value={overlays.cropGuide}
        onChange={(cropGuide) => updateOverlays({ cropGuide })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  threshold: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, width: 4 * MIN_TOUCH_SIZE },
  thresholdValue: { minWidth: 40 },
});
