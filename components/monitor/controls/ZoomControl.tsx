import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProBadge } from '@/components/ui/ProBadge';
import { Slider } from '@/components/ui/Slider';
import { useFormatDecimal } from '@/hooks/monitor/useFormatDecimal';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import { convertPositionToZoom, convertZoomToPosition } from '@/services/controls/zoomScale';
import { radius, spacing } from '@/styles/designTokens';

export function ZoomControl({ maxZoom }: { maxZoom: number }): ReactElement {
  const { t } = useTranslation();
  const formatDecimal = useFormatDecimal();
  const { monitorController } = useRuntime();
  const openPaywall = useOpenPaywall();
  const isLocked = isFeatureLocked('zoom', useIsPro());
  const zoom = useCameraStore((camera) => camera.settings.zoom);
  const label = t('monitor.controls.zoom');
  const zoomText = `${formatDecimal(zoom, 1)}×`;

  const sliderRow = (
    <DirectionView direction="ltr" style={styles.row}>
      <Icon name="zoom-in" />
      <Slider
        label={label}
        min={0}
        max={1}
        value={convertZoomToPosition(zoom, maxZoom)}
        valueText={zoomText}
        onChange={(position) => monitorController.changeSettings({ zoom: convertPositionToZoom(position, maxZoom) })}
      />
      <AppText aria-hidden variant="labelLarge" isTabular isCentered style={styles.value}>
        {zoomText}
      </AppText>
    </DirectionView>
  );
  if (!isLocked) return sliderRow;

  return (
    <PressableSurface aria-label={t('common.proFeature', { label })} onPress={openPaywall} style={styles.lockedButton}>
      <View aria-hidden style={styles.lockedSlider}>
        {sliderRow}
      </View>
      <ProBadge />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  value: { flexShrink: 0, minWidth: 40 },
  lockedButton: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md, borderRadius: radius.control },
  lockedSlider: { flex: 1, pointerEvents: 'none' },
});
