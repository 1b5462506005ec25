import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueStrip } from '@/components/monitor/controls/ValueStrip';
import { ZoomControl } from '@/components/monitor/controls/ZoomControl';
import { useSupportedControls } from '@/hooks/monitor/useSupportedControls';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsPro } from '@/hooks/useIsPro';
import { useCameraStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import type { RulerControl } from '@/services/controls/rulerStops';
import { liveColors, radius, spacing } from '@/styles/designTokens';

export const LANDSCAPE_PANEL_HEIGHT = 56;

/** The zoom slider and, with Pro, the camera's current values. It renders nothing for a camera that has neither. */
export function ControlPanel({ onOpenRuler }: { onOpenRuler(control: RulerControl): void }): ReactElement | null {
  const isLandscape = useIsLandscape();
  const controls = useSupportedControls();
  const hasValues = !isFeatureLocked('exposure', useIsPro()) && controls.length > 0;
  const maxZoom = useCameraStore((camera) => camera.capabilities?.maxZoom ?? 1);

  const zoomControl = maxZoom > 1 && <ZoomControl maxZoom={maxZoom} />;
  const valueStrip = hasValues && <ValueStrip controls={controls} onSelect={onOpenRuler} />;
  if (!zoomControl && !valueStrip) return null;

  if (!isLandscape) {
    return (
      <View style={styles.panel}>
        {zoomControl}
        {valueStrip && <View style={styles.portraitValues}>{valueStrip}</View>}
      </View>
    );
  }
  return (
    <View style={[styles.panel, styles.landscapePanel, !hasValues && styles.zoomOnlyPanel]}>
      {valueStrip && <View style={styles.landscapeValues}>{valueStrip}</View>}
      {zoomControl && <View style={styles.landscapeZoom}>{zoomControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radius.card, backgroundColor: liveColors.scrim },
  portraitValues: { paddingBottom: spacing.xs },
  landscapePanel: { flexDirection: 'row', alignItems: 'center', maxWidth: 720, height: LANDSCAPE_PANEL_HEIGHT },
  zoomOnlyPanel: { maxWidth: 280 },
  landscapeValues: { flex: 7 },
  landscapeZoom: { flex: 4 },
});
