import type { LightReading } from '@/services/looks/Look';
import { clampToRange } from '@/services/math/clampToRange';
import type { LumaImage } from '@/services/platform/VideoDecoder';

export type LightChange = 'darker' | 'same' | 'brighter';

const LUMA_LEVEL_COUNT = 256;
const DISPLAY_GAMMA = 2.2;
/** One step of the exposure rulers. */
const MIN_CHANGE_STOPS = 1 / 3;

/** The interquartile mean, which ignores a clipped window and black shadows: neither follows the light. */
export function measureMidtoneLuma({ pixels }: LumaImage): number {
  const pixelCounts = new Uint32Array(LUMA_LEVEL_COUNT);
  for (let index = 0; index < pixels.length; index++) pixelCounts[pixels[index]]++;

  const middleRanks = { min: pixels.length / 4, max: (pixels.length * 3) / 4 };
  let rank = 0;
  let lumaSum = 0;
  pixelCounts.forEach((pixelCount, luma) => {
    lumaSum += luma * (clampToRange(rank + pixelCount, middleRanks) - clampToRange(rank, middleRanks));
    rank += pixelCount;
  });
  return lumaSum / (middleRanks.max - middleRanks.min);
}

/** Zero across cameras or lenses: their apertures differ, so their exposures cannot be compared. */
function getExposureChangeStops(saved: LightReading, current: LightReading): number {
  const isSameLens = saved.cameraId === current.cameraId && saved.lensId === current.lensId;
  if (!isSameLens || saved.exposure === null || current.exposure === null) return 0;
  return Math.log2(current.exposure / saved.exposure);
}

/** Compares the scenes, not the pictures: automatic exposure gives a darker room the same luma. */
export function compareLight(saved: LightReading, current: LightReading): LightChange {
  const lumaRatio = Math.max(1, current.midtoneLuma) / Math.max(1, saved.midtoneLuma);
  const changeStops = DISPLAY_GAMMA * Math.log2(lumaRatio) - getExposureChangeStops(saved, current);
  if (Math.abs(changeStops) < MIN_CHANGE_STOPS) return 'same';
  return changeStops > 0 ? 'brighter' : 'darker';
}
