import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ZoomSlider } from '@/components/monitor/controls/ZoomSlider';
import { DirectionView } from '@/components/ui/DirectionView';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useOpenPaywall } from '@/hooks/monitor/useOpenPaywall';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import { convertPositionToZoom, convertZoomToPosition, listZoomStops } from '@/services/controls/zoomScale';
import { radius } from '@/styles/designTokens';

const ZOOM_FORMAT = { maximumFractionDigits: 1 };

/** The slider at the camera's zoom. It is apart from `ZoomControl`, so that a zoom step renders little. */
function CameraZoomSlider({ maxZoom, isLocked }: { maxZoom: number; isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const { monitorController } = useRuntime();
  const minZoom = useCameraStore((camera) => camera.capabilities?.minZoom ?? 1);
  const lensZooms = useCameraStore((camera) => camera.capabilities?.lensZooms);
  const isPending = useCameraStore((camera) => camera.settingsStatus.pendingZoom !== null);
  const zoom = useCameraStore((camera) => camera.settingsStatus.pendingZoom ?? camera.settings.zoom);
  const stops = useMemo(
    () =>
      listZoomStops(lensZooms ?? [], maxZoom).map((stopZoom) => ({
        position: convertZoomToPosition(stopZoom, maxZoom, minZoom),
        label: formatNumber(stopZoom, ZOOM_FORMAT),
      })),
    [formatNumber, lensZooms, maxZoom, minZoom],
  );
  const zoomText = `${formatNumber(zoom, ZOOM_FORMAT)}×`;

  return (
    <ZoomSlider
      label={t('monitor.controls.zoom')}
      stops={stops}
      position={convertZoomToPosition(zoom, maxZoom, minZoom)}
      thumbText={zoomText}
      valueText={isPending ? joinDetails([zoomText, t('monitor.controls.afterTake')]) : zoomText}
      isPending={isPending}
      hasProBadge={isLocked}
      onChange={(position) =>
        monitorController.changeSettings({ zoom: convertPositionToZoom(position, maxZoom, minZoom) })
      }
    />
  );
}

export function ZoomControl({ maxZoom }: { maxZoom: number }): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isLocked = isFeatureLocked('zoom', useIsPro());
  const label = t('monitor.controls.zoom');

  const slider = (
    <DirectionView direction="ltr">
      <CameraZoomSlider maxZoom={maxZoom} isLocked={isLocked} />
    </DirectionView>
  );
  if (!isLocked) return slider;

  return (
    <PressableSurface aria-label={t('common.proFeature', { label })} onPress={openPaywall} style={styles.lockedButton}>
      <View aria-hidden style={styles.lockedSlider}>
        {slider}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  lockedButton: { borderRadius: radius.control },
  lockedSlider: { pointerEvents: 'none' },
});
