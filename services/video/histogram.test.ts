import { computeHistogram } from '@/services/video/histogram';

function createImage(pixelCountsByLuma: Record<number, number>) {
  const lumas = Object.entries(pixelCountsByLuma).flatMap(([luma, count]) => Array(count).fill(Number(luma)));
  return { width: lumas.length, height: 1, pixels: Uint8Array.from(lumas) };
}

test('puts four luma levels in each bin and scales to the tallest', () => {
  const { binHeights } = computeHistogram(createImage({ 127: 10, 128: 20, 131: 20, 132: 20 }));

  expect(binHeights.slice(30, 35)).toEqual([0, 0.25, 1, 0.5, 0]);
});

test('a large clipped area does not flatten the other bins', () => {
  const { binHeights } = computeHistogram(createImage({ 128: 10, 255: 990 }));

  expect([binHeights[32], binHeights[63]]).toEqual([1, 1]);
});

test('a black picture fills only the first bin', () => {
  expect(computeHistogram(createImage({ 0: 100 })).binHeights).toEqual([1, ...Array(63).fill(0)]);
});

test.each([
  [{ 128: 990, 255: 10 }, false],
  [{ 128: 989, 252: 11 }, true],
  [{ 251: 1000 }, false],
])('pixel counts %j give isHighlightClipped %s', (pixelCounts, expected) => {
  expect(computeHistogram(createImage(pixelCounts)).isHighlightClipped).toBe(expected);
});

test.each([
  [{ 0: 10, 128: 990 }, false],
  [{ 3: 11, 128: 989 }, true],
  [{ 4: 1000 }, false],
])('pixel counts %j give isShadowClipped %s', (pixelCounts, expected) => {
  expect(computeHistogram(createImage(pixelCounts)).isShadowClipped).toBe(expected);
});
