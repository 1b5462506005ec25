import { clampZoom, convertPositionToZoom, convertZoomToPosition } from '@/services/controls/zoomScale';

const POSITIONS_AND_ZOOMS = [
  [0, 1],
  [0.25, 2],
  [0.5, 4],
  [1, 16],
];

test.each(POSITIONS_AND_ZOOMS)('converts position %d to zoom %d of 16', (position, zoom) => {
  expect(convertPositionToZoom(position, 16)).toBe(zoom);
});

test.each(POSITIONS_AND_ZOOMS)('returns position %d for zoom %d of 16', (position, zoom) => {
  expect(convertZoomToPosition(zoom, 16)).toBe(position);
});

test.each([
  [0.4, 1],
  [2.3456, 2.35],
  [12, 8],
])('clamps zoom %d to %d', (zoom, expectedZoom) => {
  expect(clampZoom(zoom, 8)).toBe(expectedZoom);
});
