import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FocusReticle } from '@/components/monitor/picture/FocusReticle';
import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useVideoStore } from '@/hooks/useStores';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import { clampZoom } from '@/services/controls/zoomScale';
import { getViewToFrameMatrix, mapPointToFrame, type Point } from '@/services/overlays/pictureGeometry';

const MAX_TAP_DISTANCE_DP = 12;

interface PictureGesturesProps {
  stage: Stage;
  sheets: MonitorSheets;
}

/** Tap to focus and pinch to zoom. Without Pro they do nothing, so that a stray touch never opens the Paywall. */
export function PictureGestures({ stage, sheets }: PictureGesturesProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isPro = useIsPro();
  const isLive = usePictureStatus() === 'live';
  const { isVideoFlipped } = useActiveOverlays();
  const frameLayout = useVideoStore((video) => video.frameLayout);
  const hasPointFocus = useCameraStore((camera) => camera.capabilities?.hasPointFocus ?? false);
  const maxZoom = useCameraStore((camera) => camera.capabilities?.maxZoom ?? 1);
  const zoom = useCameraStore((camera) => camera.settings.zoom);
  const [reticleOffset, setReticleOffset] = useState<Point | null>(null);
  const pinchStartZoom = useSharedValue(1);

  // A reader who reaches for the script must not move the focus.
  const isEnabled = isLive && (stage.script === null || sheets.rulerControl !== null);
  const closesOnTap = sheets.hasSheetOrRuler && sheets.rulerControl !== 'focus';
  const canFocus = isEnabled && !closesOnTap && hasPointFocus && !isFeatureLocked('focus', isPro);
  const canZoom = isEnabled && maxZoom > 1 && !isFeatureLocked('zoom', isPro);
  const stageCenter = { x: stage.size.width / 2, y: stage.size.height / 2 };
  const picture = stage.physicalPicture;
  const pictureCenter = { x: picture.x + picture.width / 2, y: picture.y + picture.height / 2 };

  function focusAtPoint({ x, y }: Point): void {
    if (frameLayout === null) return;
    const viewToFrame = getViewToFrameMatrix(frameLayout.rotationDegrees, isVideoFlipped);
    const framePoint = mapPointToFrame({ x, y }, picture, viewToFrame);
    if (framePoint === null) return;
    monitorController.focusAtPoint(framePoint);
    setReticleOffset({ x: x - stageCenter.x, y: y - stageCenter.y });
  }

  function handleTap(point: Point): void {
    if (closesOnTap) sheets.closeSheet();
    else focusAtPoint(point);
  }

  function changeZoom(requestedZoom: number): void {
    monitorController.changeSettings({ zoom: clampZoom(requestedZoom, maxZoom) });
  }

  const tapGesture = Gesture.Tap()
    .withTestId('focus-tap')
    .enabled(canFocus || closesOnTap)
    .maxDistance(MAX_TAP_DISTANCE_DP)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }));
  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .enabled(canZoom)
    .onStart(() => pinchStartZoom.set(zoom))
    .onUpdate(({ scale }) => scheduleOnRN(changeZoom, pinchStartZoom.get() * scale));

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={t('monitor.picture')}
        accessibilityHint={canFocus ? t('monitor.focusHint') : undefined}
        accessibilityActions={canFocus ? [{ name: 'activate' }] : []}
        onAccessibilityAction={() => focusAtPoint(pictureCenter)}
        collapsable={false}
        style={styles.surface}
      >
        {reticleOffset && <FocusReticle offset={reticleOffset} onTimeout={() => setReticleOffset(null)} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
