import { describeCapabilities, listUsableLenses, selectLens } from '@/services/camera/lensRules';
import { TELEPHOTO_LENS, ULTRA_WIDE_LENS } from '@/test/connectWithLenses';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';

const SELF_SWITCHING_CAMERA = { ...FULL_CAPABILITIES, minZoom: 0.556, maxZoom: 30, innerLensZooms: [1, 0.49, 4.87] };

function describeLenses(reportedLenses) {
  const lenses = listUsableLenses(reportedLenses);
  return describeCapabilities(lenses, lenses[0], { resolution: '1080p', fps: 30 }, null);
}

test('lists separate lenses from the widest', () => {
  expect(describeLenses([FULL_CAPABILITIES, TELEPHOTO_LENS, ULTRA_WIDE_LENS]).lensZooms).toEqual([0.5, 1, 3]);
});

test('lists the lenses inside a camera that switches by itself', () => {
  expect(describeLenses([SELF_SWITCHING_CAMERA]).lensZooms).toEqual([0.6, 1, 5]);
});

test('caps the zoom at 10×', () => {
  expect(describeLenses([SELF_SWITCHING_CAMERA]).maxZoom).toBe(10);
});

test.each([
  ['a lens that the main camera reaches by itself', SELF_SWITCHING_CAMERA, ULTRA_WIDE_LENS],
  ['a macro sensor beside the main lens', FULL_CAPABILITIES, { ...TELEPHOTO_LENS, baseZoom: 1.1 }],
  ['a lens without formats', FULL_CAPABILITIES, { ...TELEPHOTO_LENS, formats: [] }],
])('leaves out %s', (_name, mainLens, otherLens) => {
  expect(listUsableLenses([mainLens, otherLens]).map(({ id }) => id)).toEqual(['main']);
});

test('offers 24, 25 and 50 fps only at a fixed rate', () => {
  const formats = [24, 25, 30, 50, 60].map((fps) => ({ resolution: '1080p', fps, isRateVariable: true }));

  expect(describeLenses([{ ...FULL_CAPABILITIES, formats }]).formats.map(({ fps }) => fps)).toEqual([30, 60]);
});

test.each([
  [0.2, 'ultraWide'],
  [0.99, 'ultraWide'],
  [1, 'main'],
  [2.99, 'main'],
  [3, 'telephoto'],
])('zoom %d selects the %s lens', (zoom, expectedId) => {
  const lenses = listUsableLenses([FULL_CAPABILITIES, TELEPHOTO_LENS, ULTRA_WIDE_LENS]);

  expect(selectLens(lenses, zoom).id).toBe(expectedId);
});
