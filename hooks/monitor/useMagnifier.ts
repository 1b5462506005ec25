import { useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { useVideoStore } from '@/hooks/useStores';
import { FRAME_CENTER, getViewMapping, type ViewMapping } from '@/services/overlays/pictureGeometry';
import type { FramePoint } from '@/services/protocol/cameraSettings';

export interface Magnifier {
  isActive: boolean;
  /** A store, so that a drag renders only the picture. */
  centerStore: StoreApi<FramePoint>;
  toggleMagnifier(): void;
}

/** The magnifier ends with the ruler that offers it, so that nobody frames a take on an enlarged picture. */
export function useMagnifier(isRulerOpen: boolean): Magnifier {
  const [isActive, setIsActive] = useState(false);
  const [centerStore] = useState(() => createStore(() => FRAME_CENTER));
  if (isActive && !isRulerOpen) setIsActive(false);

  return { isActive, centerStore, toggleMagnifier: () => setIsActive(!isActive) };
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
