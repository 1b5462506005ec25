import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/test';

const FRAME_COUNT = 10;

/** Waits for `FRAME_COUNT` drawn frames, and returns the route that carried most bytes meanwhile. */
function findVideoRoute(page: Page) {
  return page.evaluate(async (frameCount) => {
    const { network, phones } = window.simulation;
    const { videoDecoder } = phones.right.appProcess.getState().runtime!.platform;
    const writes = network.captureWrites();
    let datagramByteCount = 0;
    network.transformDatagram = ({ bytes }) => {
      datagramByteCount += bytes.length;
      return [bytes];
    };
    for (let index = 0; index < frameCount; index++) await new Promise((resolve) => videoDecoder.onFrameDrawn(resolve));
    const streamByteCount = writes.reduce((total, { bytes }) => total + bytes.length, 0);
    return datagramByteCount > 2 * streamByteCount ? 'datagrams' : 'stream';
  }, FRAME_COUNT);
}

test('real H.264 decodes from datagrams at 5% loss, and from the stream once they are blocked', async ({ preview }) => {
  await preview.pairPhones();

  await preview.setLinkConditions({ lossPercent: 5 });
  expect(await findVideoRoute(preview.page)).toBe('datagrams');

  await preview.setLinkConditions({ lossPercent: 0, radio: 'udpBlocked' });
  expect(await findVideoRoute(preview.page)).toBe('stream');
});
