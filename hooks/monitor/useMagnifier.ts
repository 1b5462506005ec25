import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { useRuntime } from '@/hooks/useRuntime';
import { useVideoStore } from '@/hooks/useStores';
import {
  clampMagnifierCenter,
  FRAME_CENTER,
  getViewMapping,
  mapPointToFrame,
  type ViewMapping,
} from '@/services/overlays/pictureGeometry';
import type { FramePoint } from '@/services/protocol/cameraSettings';

/** As fractions of the upright picture: a little above its center, where a face usually is. */
const DEFAULT_POINT = { x: 0.5, y: 0.38 };
const UNIT_RECTANGLE = { x: 0, y: 0, width: 1, height: 1 };

export interface Magnifier {
  isActive: boolean;
  /** A store, so that a drag renders only the picture. */
  centerStore: StoreApi<FramePoint>;
  toggleMagnifier(): void;
}

/** The magnifier ends with the ruler that offers it, so that nobody frames a take on an enlarged picture. */
export function useMagnifier(isRulerOpen: boolean): Magnifier {
  const { monitorController, stores } = useRuntime();
  const [isActive, setIsActive] = useState(false);
  const [centerStore] = useState(() => createStore(() => FRAME_CENTER));
  if (isActive && !isRulerOpen) setIsActive(false);

  useEffect(() => {
    if (!isActive) return;
    monitorController.requestStreamDetail(true);
    return () => monitorController.requestStreamDetail(false);
  }, [monitorController, isActive]);

  function toggleMagnifier(): void {
    const uprightMapping = getViewMapping(stores.video.getState().frameLayout?.rotationDegrees ?? 0, false);
    const center =
      stores.camera.getState().settings.focusPoint ?? mapPointToFrame(DEFAULT_POINT, UNIT_RECTANGLE, uprightMapping);
    if (center !== null) centerStore.setState(clampMagnifierCenter(center));
    setIsActive(!isActive);
  }

  return { isActive, centerStore, toggleMagnifier };
}

/** The one mapping that the shader, the focus taps and the reticle share. */
export function useViewMapping({ isActive, centerStore }: Magnifier): ViewMapping {
  const { isVideoFlipped } = useActiveOverlays();
  const rotationDegrees = useVideoStore((video) => video.frameLayout?.rotationDegrees ?? 0);
  const magnifierCenter = useStore(centerStore, (center) => (isActive ? center : null));
  return useMemo(
    () => getViewMapping(rotationDegrees, isVideoFlipped, magnifierCenter),
    [rotationDegrees, isVideoFlipped, magnifierCenter],
  );
}
