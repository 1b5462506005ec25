import { clampToRange } from '@/services/math/clampToRange';

// The scale is logarithmic, so that equal slider distances multiply the zoom by equal factors.

export function clampZoom(zoom: number, maxZoom: number): number {
  const roundedZoom = Math.round(zoom * 100) / 100;
  return clampToRange(roundedZoom, { min: 1, max: maxZoom });
}

/** `position` runs from 0 to 1. */
export function convertPositionToZoom(position: number, maxZoom: number): number {
  return clampZoom(maxZoom ** position, maxZoom);
}

/** `maxZoom` must be greater than 1. */
export function convertZoomToPosition(zoom: number, maxZoom: number): number {
  return Math.log2(zoom) / Math.log2(maxZoom);
}
