import type { LumaImage } from '@/services/platform/VideoDecoder';

const BIN_COUNT = 64;
const LUMA_LEVELS_PER_BIN = 256 / BIN_COUNT;
/** A lamp or a reflection that covers no more of the picture than this is not reported as clipping. */
const MAX_UNCLIPPED_FRACTION = 0.01;

export interface Histogram {
  /** 64 heights from 0 to 1, from black to white. */
  binHeights: number[];
  isShadowClipped: boolean;
  isHighlightClipped: boolean;
}

export function computeHistogram({ pixels }: LumaImage): Histogram {
  const pixelCounts = new Array<number>(BIN_COUNT).fill(0);
  for (let index = 0; index < pixels.length; index++) {
    pixelCounts[Math.floor(pixels[index] / LUMA_LEVELS_PER_BIN)]++;
  }

  // The end bins do not set the scale: a clipped window or black bars would flatten every other bin.
  const fullHeightCount = Math.max(1, ...pixelCounts.slice(1, -1));
  const maxUnclippedCount = pixels.length * MAX_UNCLIPPED_FRACTION;
  return {
    binHeights: pixelCounts.map((count) => Math.min(1, count / fullHeightCount)),
    isShadowClipped: pixelCounts[0] > maxUnclippedCount,
    isHighlightClipped: pixelCounts[BIN_COUNT - 1] > maxUnclippedCount,
  };
}
