import { getGuideGeometry } from '@/services/overlays/guideGeometry';

const LANDSCAPE_PICTURE = { width: 1920, height: 1080 };

function getGeometry(prefs) {
  return getGuideGeometry(LANDSCAPE_PICTURE, { grid: false, safeArea: 'off', cropGuide: 'off', ...prefs });
}

test('is empty when every guide is off', () => {
  expect(getGeometry({})).toEqual({ crop: null, safeArea: null, gridLines: [] });
});

test('divides the picture into thirds', () => {
  expect(getGeometry({ grid: true }).gridLines).toEqual([
    { from: { x: 640, y: 0 }, to: { x: 640, y: 1080 } },
    { from: { x: 0, y: 360 }, to: { x: 1920, y: 360 } },
    { from: { x: 1280, y: 0 }, to: { x: 1280, y: 1080 } },
    { from: { x: 0, y: 720 }, to: { x: 1920, y: 720 } },
  ]);
});

test.each([
  ['90', { x: 96, y: 54, width: 1728, height: 972 }],
  ['80', { x: 192, y: 108, width: 1536, height: 864 }],
])('centers the %s percent safe area', (safeArea, expectedRectangle) => {
  expect(getGeometry({ safeArea }).safeArea).toEqual(expectedRectangle);
});

test.each([
  ['9:16', { x: 656.25, y: 0, width: 607.5, height: 1080 }],
  ['4:5', { x: 528, y: 0, width: 864, height: 1080 }],
  ['1:1', { x: 420, y: 0, width: 1080, height: 1080 }],
  ['16:9', { x: 0, y: 0, width: 1920, height: 1080 }],
])('fits the %s crop in the picture', (cropGuide, expectedRectangle) => {
  expect(getGeometry({ cropGuide }).crop).toEqual(expectedRectangle);
});

test('measures the safe area inside the crop', () => {
  expect(getGeometry({ cropGuide: '1:1', safeArea: '80' }).safeArea).toEqual({
    x: 528,
    y: 108,
    width: 864,
    height: 864,
  });
});

test('divides the crop into thirds', () => {
  expect(getGeometry({ cropGuide: '1:1', grid: true }).gridLines).toContainEqual({
    from: { x: 780, y: 0 },
    to: { x: 780, y: 1080 },
  });
});
