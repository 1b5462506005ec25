import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FocusReticle } from '@/components/monitor/picture/FocusReticle';
import type { CleanView } from '@/hooks/monitor/useCleanView';
import { useViewMapping, type Magnifier } from '@/hooks/monitor/useMagnifier';
import type { MonitorSheets } from '@/hooks/monitor/useMonitorSheets';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import type { Stage } from '@/hooks/monitor/useStage';
import { useIsPro } from '@/hooks/useIsPro';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { useTapFilter } from '@/hooks/useTapFilter';
import { isFeatureLocked } from '@/services/billing/proFeatures';
import { clampZoom } from '@/services/controls/zoomScale';
import { mapFramePointToOffset, mapPointToFrame, panMagnifier, type Point } from '@/services/overlays/pictureGeometry';

const MAX_TAP_DISTANCE_DP = 12;
const MIN_SWIPE_DISTANCE_DP = 60;

interface PictureGesturesProps {
  stage: Stage;
  sheets: MonitorSheets;
  magnifier: Magnifier;
  cleanView: CleanView;
}

/**
 * A tap focuses, a pinch zooms, and a drag pans the magnifier or else toggles clean view. Without Pro the first two
 * do nothing, so that a stray touch never opens the Paywall.
 */
export function PictureGestures({ stage, sheets, magnifier, cleanView }: PictureGesturesProps): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const isPro = useIsPro();
  const isLive = usePictureStatus() === 'live';
  const mapping = useViewMapping(magnifier);
  const hasPointFocus = useCameraStore((camera) => camera.capabilities?.hasPointFocus ?? false);
  const minZoom = useCameraStore((camera) => camera.capabilities?.minZoom ?? 1);
  const maxZoom = useCameraStore((camera) => camera.capabilities?.maxZoom ?? 1);
  const zoom = useCameraStore((camera) => camera.settings.zoom);
  const heldPoint = useCameraStore((camera) => camera.settings.focusPoint);
  const acceptTap = useTapFilter({ isRepeatable: false });
  const pinchStartZoom = useSharedValue(1);

  // A reader who reaches for the script must not move the focus.
  const isEnabled = isLive && !cleanView.isActive && (stage.script === null || sheets.rulerControl !== null);
  const closesOnTap = sheets.hasSheetOrRuler && sheets.rulerControl !== 'focus' && !magnifier.isActive;
  const canFocus = isEnabled && !closesOnTap && hasPointFocus && !isFeatureLocked('focus', isPro);
  const canZoom = isEnabled && !magnifier.isActive && maxZoom > 1 && !isFeatureLocked('zoom', isPro);
  const picture = stage.physicalPicture;
  const pictureCenter = { x: picture.x + picture.width / 2, y: picture.y + picture.height / 2 };
  const reticleOffset = isEnabled && heldPoint !== null ? mapFramePointToOffset(heldPoint, picture, mapping) : null;

  function focusAtPoint(point: Point): void {
    const framePoint = mapPointToFrame(point, picture, mapping);
    if (framePoint !== null) monitorController.focusAtPoint(framePoint);
  }

  function handleTap(point: Point, windowPoint: Point): void {
    if (!acceptTap(windowPoint)) return;
    if (closesOnTap) sheets.closeSheet();
    else focusAtPoint(point);
  }

  function changeZoom(requestedZoom: number): void {
    monitorController.changeSettings({ zoom: clampZoom(requestedZoom, maxZoom, minZoom) });
  }

  function movePicture(distance: Point): void {
    // Several moves can arrive between two renders, so each starts from the store's center.
    magnifier.centerStore.setState(({ x, y }) => panMagnifier(distance, picture, { ...mapping, viewCenter: [x, y] }));
  }

  const { toggleCleanView } = cleanView;
  const isMagnified = magnifier.isActive;
  const dragGesture = Gesture.Pan()
    .withTestId('picture-drag')
    .maxPointers(1)
    .minDistance(MAX_TAP_DISTANCE_DP)
    .onChange(({ changeX, changeY }) => {
      if (isMagnified) scheduleOnRN(movePicture, { x: changeX, y: changeY });
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isSwipe = isCompleted && Math.hypot(translationX, translationY) >= MIN_SWIPE_DISTANCE_DP;
      if (isSwipe && !isMagnified) scheduleOnRN(toggleCleanView);
    });
  const tapGesture = Gesture.Tap()
    .withTestId('focus-tap')
    .enabled(canFocus || closesOnTap)
    .maxDistance(MAX_TAP_DISTANCE_DP)
    .onStart(({ x, y, absoluteX, absoluteY }) => scheduleOnRN(handleTap, { x, y }, { x: absoluteX, y: absoluteY }));
  const pinchGesture = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .enabled(canZoom)
    .onStart(() => pinchStartZoom.set(zoom))
    .onUpdate(({ scale }) => scheduleOnRN(changeZoom, pinchStartZoom.get() * scale));

  return (
    <GestureDetector gesture={Gesture.Race(pinchGesture, dragGesture, tapGesture)}>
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
        {reticleOffset && (
          <FocusReticle
            key={`${heldPoint?.x}/${heldPoint?.y}`}
            x={pictureCenter.x + reticleOffset.x - stage.size.width / 2}
            y={pictureCenter.y + reticleOffset.y - stage.size.height / 2}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
