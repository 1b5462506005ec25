import { useActiveOverlays } from '@/hooks/monitor/useActiveOverlays';
import { usePictureStatus } from '@/hooks/monitor/usePictureStatus';
import { useIsPro } from '@/hooks/useIsPro';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { useCameraStore, useReplayStore } from '@/hooks/useStores';
import { getTierLimits } from '@/services/billing/proFeatures';
import { WATERMARK } from '@/services/billing/watermark';
import type { Rectangle, Size } from '@/services/overlays/pictureGeometry';
import { hasPicture } from '@/services/overlays/pictureStatus';
import { isReplaying } from '@/services/replay/replayStore';
import { hasOpenFile } from '@/services/session/cameraStore';

const LINE_HEIGHT_RATIO = 1.2;

export interface WatermarkLayout {
  fontSize: number;
  lineHeight: number;
  /** The picture's right side, or its left side while the monitor flips it. */
  side: 'start' | 'end';
  /** From that side of the stage, and from its bottom. */
  sideOffset: number;
  bottomOffset: number;
}

/** Where the file has its watermark, on the stage. Null when it has none. */
export function useWatermarkLayout(picture: Rectangle, stageSize: Size): WatermarkLayout | null {
  const { isVideoFlipped } = useActiveOverlays();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const tierLimits = getTierLimits(useIsPro());
  // A take that began before Pro was bought keeps its watermark.
  const isWatermarked = useCameraStore((camera) =>
    hasOpenFile(camera) ? camera.isWatermarked : tierLimits.isWatermarked,
  );
  const hasCamera = useCameraStore((camera) => camera.mode === 'camera');
  const isVisible = hasPicture(usePictureStatus());
  const isReplay = useReplayStore(isReplaying);
  if (!isWatermarked || !hasCamera || !isVisible || isReplay) return null;

  const shortSide = Math.min(picture.width, picture.height);
  const fontSize = shortSide * WATERMARK.fontSizeFraction;
  const margin = shortSide * WATERMARK.marginFraction;
  const side = isVideoFlipped === isRightToLeft ? 'end' : 'start';
  return {
    // Android rejects a font size of 0, which the picture has before its first layout.
    fontSize: Math.max(1, fontSize),
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    side,
    sideOffset: margin + (side === 'start' ? picture.x : stageSize.width - picture.x - picture.width),
    bottomOffset: margin + stageSize.height - picture.y - picture.height,
  };
}
