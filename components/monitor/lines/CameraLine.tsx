import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlEditor } from '@/components/monitor/controls/ControlEditor';
import { RetakeButton } from '@/components/monitor/controls/RetakeButton';
import { ToolButton } from '@/components/monitor/controls/ToolButton';
import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { ZoomControl } from '@/components/monitor/controls/ZoomControl';
import { BottomRow } from '@/components/monitor/stage/BottomRow';
import { LatestTakeButton } from '@/components/takes/LatestTakeButton';
import type { Magnifier } from '@/hooks/monitor/useMagnifier';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import type { Stage } from '@/hooks/monitor/useStage';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useIsPro } from '@/hooks/useIsPro';
import { useCameraStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import { MIN_TOUCH_SIZE } from '@/styles/designTokens';

/** From this width, the open ruler shares its row with every value. Below it, only with its own. */
const MIN_WIDTH_FOR_RULER_AND_VALUES = 760;
/** The widths from which Retake has room for its label. */
const MIN_LABELED_WIDTHS = { besideValues: 640, besideZoomOnly: 360 };

interface CameraLineProps {
  stage: Stage;
  sheets: MonitorSheets;
  magnifier: Magnifier;
}

/** The bottom line: the camera's values, with its zoom or the ruler of one value. */
export function CameraLine({ stage, sheets, magnifier }: CameraLineProps): ReactElement {
  const { t } = useTranslation();
  const controls = useSupportedControls();
  const hasValues = !isFeatureLocked('exposure', useIsPro()) && controls.length > 0;
  const maxZoom = useCameraStore((camera) => camera.capabilities?.maxZoom ?? 1);
  const { panel, hasSingleBottomRow } = stage;
  const { rulerControl } = sheets;

  const isCompact =
    panel.width < MIN_LABELED_WIDTHS[hasSingleBottomRow && hasValues ? 'besideValues' : 'besideZoomOnly'];
  const showsOneValue = rulerControl !== null && hasSingleBottomRow && panel.width < MIN_WIDTH_FOR_RULER_AND_VALUES;

  const values = hasValues && (
    <View style={hasSingleBottomRow ? [styles.inlineValues, showsOneValue && styles.oneValue] : styles.fill}>
      <ValueStrip
        controls={showsOneValue ? [rulerControl] : controls}
        selectedControl={rulerControl}
        onSelect={(control) => (control === rulerControl ? sheets.closeSheet() : sheets.openRuler(control))}
      />
    </View>
  );
  const latestTake = rulerControl === null && <LatestTakeButton onOpenTakes={() => sheets.openSheet('takes')} />;
  const adjustment = rulerControl ? (
    <>
      <ControlEditor key={rulerControl} control={rulerControl} />
      <ToolButton
        icon="loupe"
        label={t('monitor.magnifier.title')}
        isSelected={magnifier.isActive}
        onPress={magnifier.toggleMagnifier}
      />
    </>
  ) : (
    <>
      <View style={[styles.zoom, !hasSingleBottomRow && styles.centered]}>
        {maxZoom > 1 && <ZoomControl maxZoom={maxZoom} />}
      </View>
      <RetakeButton isCompact={isCompact} />
    </>
  );

  if (hasSingleBottomRow) {
    return (
      <BottomRow>
        {latestTake}
        {values}
        {adjustment}
      </BottomRow>
    );
  }
  return (
    <>
      <BottomRow>
        {latestTake}
        {adjustment}
      </BottomRow>
      {values && <BottomRow>{values}</BottomRow>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inlineValues: { flexGrow: 1, width: 5 * MIN_TOUCH_SIZE, maxWidth: 420 },
  oneValue: { flexGrow: 0, width: 80 },
  centered: { marginHorizontal: 'auto' },
  zoom: { flexGrow: 1, flexShrink: 1, width: 150, maxWidth: 260 },
});
