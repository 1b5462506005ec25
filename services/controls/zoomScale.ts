import { clampToRange } from '@/services/math/clampToRange';

// The scale is logarithmic, so that equal slider distances multiply the zoom by equal factors.

/** The usual framing of a face, which most main lenses reach without losing detail. */
const PORTRAIT_ZOOM = 2;
/** Closer stops would have overlapping labels. */
const MIN_STOP_RATIO = 1.9;
const MAX_STOP_COUNT = 4;

export function clampZoom(zoom: number, maxZoom: number, minZoom = 1): number {
  const roundedZoom = Math.round(zoom * 100) / 100;
  return clampToRange(roundedZoom, { min: minZoom, max: maxZoom });
}

/** `position` runs from 0 to 1. */
export function convertPositionToZoom(position: number, maxZoom: number, minZoom = 1): number {
  return clampZoom(minZoom * (maxZoom / minZoom) ** position, maxZoom, minZoom);
}

/** `maxZoom` must be greater than `minZoom`. */
export function convertZoomToPosition(zoom: number, maxZoom: number, minZoom = 1): number {
  return Math.log2(zoom / minZoom) / Math.log2(maxZoom / minZoom);
}

/** Every lens, then 2× and the end of the scale where there is room, in ascending order. */
export function listZoomStops(lensZooms: number[], maxZoom: number): number[] {
  const stops = [...lensZooms];
  for (const zoom of [Math.min(PORTRAIT_ZOOM, maxZoom), maxZoom]) {
    const hasRoom = stops.every((stop) => Math.max(stop / zoom, zoom / stop) >= MIN_STOP_RATIO);
    if (hasRoom && stops.length < MAX_STOP_COUNT) stops.push(zoom);
  }
  return stops.sort((first, second) => first - second);
}
