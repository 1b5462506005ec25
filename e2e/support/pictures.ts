import type { Locator, Page } from '@playwright/test';

import type { LumaImage } from '@/services/platform/VideoDecoder';

/** Decodes an image, or the frame of a video at `timeSec`, with the browser's own player. */
function decodePicture(page: Page, source: { url: string; timeSec?: number }) {
  return page.evaluate(async ({ url, timeSec }) => {
    const element = document.createElement(timeSec === undefined ? 'img' : 'video');
    await new Promise((resolve, reject) => {
      element.onload = element.onseeked = resolve;
      element.onerror = () => reject(new Error(`the browser cannot decode url ${url.slice(0, 80)}`));
      element.onloadeddata = () => Object.assign(element, { currentTime: timeSec });
      element.src = url;
    });
    const bitmap = await createImageBitmap(element);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
    context.filter = 'grayscale(1)';
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const pixels = new Uint8Array(width * height).map((_, index) => data[index * 4]);
    return { width, height, pixels, durationSec: 'duration' in element ? element.duration : 0 };
  }, source);
}

/** Rejects when the file is not playable. */
export async function decodeVideo(page: Page, url: string, timeSec = 0) {
  const { durationSec, ...frame } = await decodePicture(page, { url, timeSec });
  return { durationSec, frame };
}

/** What a user sees in the box of `locator`, with anything that is drawn over it. */
export async function capturePicture(locator: Locator): Promise<LumaImage> {
  const png = await locator.screenshot();
  return decodePicture(locator.page(), { url: `data:image/png;base64,${png.toString('base64')}` });
}

/** Edges as fractions of the picture's width and height. */
export type Region = [left: number, top: number, right: number, bottom: number];

export function measureLuma({ width, height, pixels }: LumaImage, [left, top, right, bottom]: Region) {
  const values: number[] = [];
  for (let y = Math.round(top * height); y < bottom * height; y += 1) {
    values.push(...pixels.subarray(y * width + Math.round(left * width), y * width + Math.round(right * width)));
  }
  values.sort((a, b) => a - b);
  return { median: values[values.length >> 1], contrast: values[values.length - 1] - values[0] };
}
