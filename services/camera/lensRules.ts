import { clampToRange } from '@/services/math/clampToRange';
import type { Lens, LensFormat } from '@/services/platform/CameraDevice';
import {
  controlLimitsSchema,
  type CameraCapabilities,
  type CaptureFormat,
  type FrameRate,
  type MainsHz,
} from '@/services/protocol/cameraSettings';

/** Phones report up to 100×, which leaves a few dozen pixels across the frame. */
const MAX_ZOOM = 10;
/** A lens within this factor of another is a depth or macro sensor, or the same lens listed twice. */
const MIN_LENS_ZOOM_RATIO = 1.25;
/** These are chosen to match a timeline or the lamps, which a rate that drops in dim light does not. */
const EXACT_FRAME_RATES: FrameRate[] = [24, 25, 50];

function isSameLens(firstZoom: number, secondZoom: number): boolean {
  return Math.max(firstZoom, secondZoom) / Math.min(firstZoom, secondZoom) < MIN_LENS_ZOOM_RATIO;
}

/** A long lens is rounded up, because a camera that switches by itself does so no earlier than the lens's own zoom. */
function roundLensZoom(zoom: number): number {
  const nearestTenth = Math.round(zoom * 10) / 10;
  return zoom < MIN_LENS_ZOOM_RATIO ? nearestTenth : Math.ceil(nearestTenth * 2) / 2;
}

function convertToMainZoom(lens: Lens): Lens {
  const baseZoom = roundLensZoom(lens.baseZoom);
  const range = {
    min: Math.round(lens.minZoom * baseZoom * 10) / 10,
    max: Math.min(lens.maxZoom * baseZoom, Math.max(MAX_ZOOM, baseZoom)),
  };
  return {
    ...lens,
    baseZoom,
    minZoom: range.min,
    maxZoom: range.max,
    innerLensZooms: lens.innerLensZooms.map((zoom) => clampToRange(roundLensZoom(zoom * baseZoom), range)),
    formats: lens.formats.filter(({ fps, isRateVariable }) => !(isRateVariable && EXACT_FRAME_RATES.includes(fps))),
  };
}

/** The zoom of each physical lens, in ascending order. */
function listLensZooms(lenses: Lens[]): number[] {
  const zooms = lenses.flatMap(({ baseZoom, minZoom, innerLensZooms }) => [baseZoom, minZoom, ...innerLensZooms]);
  return zooms
    .filter((zoom, index) => zooms.findIndex((otherZoom) => isSameLens(zoom, otherZoom)) === index)
    .sort((first, second) => first - second);
}

/**
 * The lenses that the app offers, the main one first, with every zoom value relative to that one.
 * Empty when the main lens has no usable format.
 */
export function listUsableLenses(reportedLenses: Lens[]): Lens[] {
  const [mainLens, ...otherLenses] = reportedLenses.map(convertToMainZoom);
  if (mainLens.formats.length === 0) return [];
  const lenses = [mainLens];
  for (const lens of otherLenses) {
    const isCovered = listLensZooms(lenses).some((zoom) => isSameLens(zoom, lens.baseZoom));
    if (!isCovered && lens.formats.length > 0) lenses.push(lens);
  }
  return lenses;
}

/** The longest lens that is wide enough for `zoom`, or else the widest. */
export function selectLens(lenses: Lens[], zoom: number): Lens {
  const longestFirst = [...lenses].sort((first, second) => second.minZoom - first.minZoom);
  return longestFirst.find(({ minZoom }) => minZoom <= zoom) ?? longestFirst[longestFirst.length - 1];
}

export function findLensFormat({ formats }: Lens, { resolution, fps }: CaptureFormat): LensFormat | undefined {
  return formats.find((format) => format.resolution === resolution && format.fps === fps);
}

/** What the monitor can offer while `lens` captures in `format`. */
export function describeCapabilities(
  lenses: Lens[],
  lens: Lens,
  format: CaptureFormat,
  regionMainsHz: MainsHz | null,
): CameraCapabilities {
  const lensFormat = findLensFormat(lens, format);
  return {
    ...controlLimitsSchema.parse(lens),
    formats: lens.formats.map(({ resolution, fps }) => ({ resolution, fps })),
    lensId: lens.id,
    lensZoom: lens.baseZoom,
    lensZooms: listLensZooms(lenses),
    minZoom: Math.min(...lenses.map(({ minZoom }) => minZoom)),
    maxZoom: Math.max(...lenses.map(({ maxZoom }) => maxZoom)),
    hasStabilization: lensFormat?.hasStabilization ?? false,
    hasPhoto: !lensFormat?.isVideoOnly,
    regionMainsHz,
  };
}
