import { expect, test, type Page } from '@playwright/test';

import { createOverlayShaderSources } from '@/services/video/overlayShader';
import type { OverlayUniforms } from '@/services/video/OverlayUniforms';
import { drawPattern } from '@/test/video/drawPattern';

const SIZE_PX = 108;
const CENTER_PX = SIZE_PX / 2;
const TOP_ROW_FIRST_MATRIX = [1, 0, 0, 0, 0, -1, 0, 0, 0, 0, 1, 0, 0, 1, 0, 1];
const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];
const NO_OVERLAYS: OverlayUniforms = {
  viewToFrame: [1, 0, 0, 1],
  viewCenter: [0.5, 0.5],
  zebraOpacity: 0,
  peakingOpacity: 0,
  falseColorOpacity: 0,
  zebraThreshold: 0.7,
  peakingColor: [0, 1, 0],
  saturation: 1,
};

type Rgb = number[];
type Pattern = (x: number, y: number) => Rgb;

const createGray = (ire: number) => Array(3).fill(Math.round((ire * 255) / 100));
const quadrants: Pattern = (x, y) => [RED, GREEN, BLUE, WHITE][(x < CENTER_PX ? 0 : 1) + (y < CENTER_PX ? 0 : 2)];
const verticalEdge: Pattern = (x) => createGray(x < CENTER_PX ? 30 : 50);

function createRows(pattern: Pattern, sizePx = SIZE_PX) {
  return Array.from({ length: sizePx }, (_, y) => Array.from({ length: sizePx }, (_, x) => pattern(x, y)));
}

/** Returns the drawn rows, top first. Pixels cross as typed arrays, which Playwright serializes far faster. */
async function renderPattern(
  page: Page,
  pattern: Pattern,
  uniforms: Partial<OverlayUniforms> = {},
  { textureRows = createRows(pattern), textureMatrix = TOP_ROW_FIRST_MATRIX } = {},
) {
  const rgba = await page.evaluate(drawPattern, {
    sources: createOverlayShaderSources('sampler2D'),
    uniforms: { ...NO_OVERLAYS, ...uniforms },
    texture: { sizePx: textureRows.length, rgb: new Uint8Array(textureRows.flat(2)) },
    textureMatrix,
    frameSizePx: SIZE_PX,
  });
  return createRows((x, y) => {
    const offset = ((SIZE_PX - 1 - y) * SIZE_PX + x) * 4;
    return [...rgba.subarray(offset, offset + 3)];
  });
}

/** Top left, top right, bottom left, bottom right. */
function getCorners(rows: Rgb[][]) {
  return [rows[0], rows.at(-1)!].flatMap((row) => [row[0], row.at(-1)]);
}

function findPeakedIndexes(pixels: Rgb[]) {
  return pixels.flatMap((pixel, index) => (pixel.join() === GREEN.join() ? [index] : []));
}

function getStripedFraction(pixels: Rgb[]) {
  return pixels.filter((pixel) => Math.max(...pixel) < 30).length / pixels.length;
}

test('without overlays, every pixel is unchanged', async ({ page }) => {
  const gradient: Pattern = (x, y) => [x, 255 - y, (x * y) % 256];

  expect(await renderPattern(page, gradient)).toEqual(createRows(gradient));
});

test('saturation 0 draws BT.709 luma', async ({ page }) => {
  const rows = await renderPattern(page, quadrants, { saturation: 0 });

  expect(getCorners(rows)).toEqual([[54, 54, 54], [182, 182, 182], [18, 18, 18], WHITE]);
});

test.describe('geometry', () => {
  test('viewToFrame flips the picture horizontally', async ({ page }) => {
    const rows = await renderPattern(page, quadrants, { viewToFrame: [-1, 0, 0, 1] });

    expect(getCorners(rows)).toEqual([GREEN, RED, WHITE, BLUE]);
  });

  test('viewToFrame rotates the picture clockwise', async ({ page }) => {
    const rows = await renderPattern(page, quadrants, { viewToFrame: [0, -1, 1, 0] });

    expect(getCorners(rows)).toEqual([BLUE, RED, WHITE, GREEN]);
  });

  test('viewCenter selects the magnified part', async ({ page }) => {
    const rows = await renderPattern(page, quadrants, { viewToFrame: [0.4, 0, 0, 0.4], viewCenter: [0.8, 0.2] });

    expect(getCorners(rows)).toEqual([GREEN, GREEN, GREEN, GREEN]);
  });

  test("textureMatrix crops the padding of a decoder's buffer", async ({ page }) => {
    const paddedQuadrants: Pattern = (x, y) => (x < SIZE_PX && y < SIZE_PX ? quadrants(x, y) : [0, 0, 0]);
    const textureRows = createRows(paddedQuadrants, 144);
    const textureMatrix = [0.75, 0, 0, 0, 0, -0.75, 0, 0, 0, 0, 1, 0, 0, 0.75, 0, 1];

    const rows = await renderPattern(page, quadrants, {}, { textureRows, textureMatrix });

    expect(getCorners(rows)).toEqual([RED, GREEN, BLUE, WHITE]);
  });
});

test.describe('zebra', () => {
  for (const thresholdIre of [70, 95, 100]) {
    test(`stripes ${thresholdIre} IRE, but not ${thresholdIre - 1}, at that threshold`, async ({ page }) => {
      const pattern: Pattern = (_x, y) => createGray(y < CENTER_PX ? thresholdIre - 1 : thresholdIre);

      const rows = await renderPattern(page, pattern, { zebraOpacity: 1, zebraThreshold: thresholdIre / 100 });

      expect(getStripedFraction(rows.slice(0, CENTER_PX).flat())).toBe(0);
      expect(getStripedFraction(rows.slice(CENTER_PX).flat())).toBeCloseTo(0.5, 1);
    });
  }

  test('judges luma, not the brightest channel', async ({ page }) => {
    const rows = await renderPattern(page, () => RED, { zebraOpacity: 1 });

    expect(getStripedFraction(rows.flat())).toBe(0);
  });

  test('judges the picture, not its false colors', async ({ page }) => {
    const rows = await renderPattern(page, () => WHITE, { zebraOpacity: 1, falseColorOpacity: 1 });

    expect(getStripedFraction(rows.flat())).toBeCloseTo(0.5, 1);
  });
});

test.describe('focus peaking', () => {
  test('colors both sides of a sharp vertical edge', async ({ page }) => {
    const rows = await renderPattern(page, verticalEdge, { peakingOpacity: 1 });

    expect(findPeakedIndexes(rows[10])).toEqual([CENTER_PX - 1, CENTER_PX]);
  });

  test('colors both sides of a sharp horizontal edge', async ({ page }) => {
    const rows = await renderPattern(page, (x, y) => verticalEdge(y, x), { peakingOpacity: 1 });

    expect(findPeakedIndexes(rows.map((row) => row[10]))).toEqual([CENTER_PX - 1, CENTER_PX]);
  });

  test('ignores a blurred edge of full contrast', async ({ page }) => {
    const blurredEdge: Pattern = (x) => createGray(50 + 50 * Math.tanh((x - CENTER_PX) / 3));

    const rows = await renderPattern(page, blurredEdge, { peakingOpacity: 1 });

    expect(findPeakedIndexes(rows.flat())).toEqual([]);
  });

  test('ignores zebra stripes', async ({ page }) => {
    const rows = await renderPattern(page, () => WHITE, { peakingOpacity: 1, zebraOpacity: 1 });

    expect(findPeakedIndexes(rows.flat())).toEqual([]);
  });

  test('uses the chosen color', async ({ page }) => {
    const rows = await renderPattern(page, verticalEdge, { peakingOpacity: 1, peakingColor: [1, 0, 1] });

    expect(rows[10][CENTER_PX]).toEqual([255, 0, 255]);
  });
});

test.describe('false color', () => {
  const bands = [
    { name: 'purple', rgb: [142, 68, 214], expectedRange: [0, 2] },
    { name: 'blue', rgb: [47, 111, 237], expectedRange: [3, 10] },
    { name: 'green', rgb: [52, 199, 89], expectedRange: [40, 48] },
    { name: 'pink', rgb: [255, 143, 184], expectedRange: [58, 68] },
    { name: 'yellow', rgb: [255, 224, 51], expectedRange: [93, 98] },
    { name: 'red', rgb: [255, 59, 48], expectedRange: [99, 100] },
  ];
  const ireRamp: Pattern = (x) => createGray(Math.min(x, 100));

  for (const { name, rgb, expectedRange } of bands) {
    test(`draws ${expectedRange.join(' to ')} IRE ${name}`, async ({ page }) => {
      const [row] = await renderPattern(page, ireRamp, { falseColorOpacity: 1 });

      const colors = row.slice(0, 101).map(String);
      expect([colors.indexOf(String(rgb)), colors.lastIndexOf(String(rgb))]).toEqual(expectedRange);
    });
  }

  test('draws a color outside every band gray', async ({ page }) => {
    const [row] = await renderPattern(page, () => RED, { falseColorOpacity: 1 });

    expect(row[0]).toEqual([54, 54, 54]);
  });
});
