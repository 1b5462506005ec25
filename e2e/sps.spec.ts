import { expect, test, type Page } from '@playwright/test';

import { rewriteSps } from '@/services/video/rewriteSps';
import { spsFixtures } from '@/test/video/spsFixtures';

/** Decodes the access units with WebCodecs and returns the size and a digest of each picture. */
function decodePictures(page: Page, accessUnits: Uint8Array[]) {
  return page.evaluate(
    async (chunks) => {
      const frames: VideoFrame[] = [];
      // A decoding error also rejects `flush`.
      const decoder = new VideoDecoder({ output: (frame) => frames.push(frame), error: reportError });
      decoder.configure({ codec: 'avc1.64001f' });
      chunks.forEach((bytes, index) => {
        const type = index === 0 ? 'key' : 'delta';
        decoder.decode(new EncodedVideoChunk({ type, timestamp: index, data: new Uint8Array(bytes) }));
      });
      await decoder.flush();

      return Promise.all(
        frames.map(async (frame) => {
          const size = `${frame.visibleRect!.width}x${frame.visibleRect!.height}`;
          const planes = new Uint8Array(frame.allocationSize());
          await frame.copyTo(planes);
          frame.close();
          return { size, digest: new Uint8Array(await crypto.subtle.digest('SHA-256', planes)).join() };
        }),
      );
    },
    accessUnits.map((accessUnit) => [...accessUnit]),
  );
}

test.beforeEach(async ({ page }) => {
  // WebCodecs needs a secure context, which about:blank is not.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
});

for (const { name, encoderKeyframe, keyframe, deltaFrames } of spsFixtures) {
  test(`pictures decode unchanged after rewriteSps: ${name}`, async ({ page }) => {
    const expectedPictures = await decodePictures(page, [encoderKeyframe, ...deltaFrames]);

    const pictures = await decodePictures(page, [keyframe, ...deltaFrames].map(rewriteSps));

    expect(pictures.map(({ size }) => size)).toEqual(Array(6).fill('96x54'));
    expect(pictures).toEqual(expectedPictures);
  });
}
