import { clampZoom, convertPositionToZoom, convertZoomToPosition, listZoomStops } from '@/services/controls/zoomScale';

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

test('starts the scale at an ultra-wide lens', () => {
  expect([0, 0.25, 1].map((position) => convertPositionToZoom(position, 8, 0.5))).toEqual([0.5, 1, 8]);
});

test.each([
  [[1], 8, [1, 2, 8]],
  [[1], 1.5, [1]],
  [[0.5, 1, 5], 10, [0.5, 1, 2, 5]],
  [[0.6, 1, 3], 10, [0.6, 1, 3, 10]],
  [[0.6, 1, 3, 5], 10, [0.6, 1, 3, 5]],
])('gives lenses %j up to %d× the stops %j', (lensZooms, maxZoom, expectedStops) => {
  expect(listZoomStops(lensZooms, maxZoom)).toEqual(expectedStops);
});
