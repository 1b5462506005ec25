import type { Phone } from '@/e2e/support/Phone';
import type { Preview } from '@/e2e/support/Preview';
import { expect, test } from '@/e2e/support/test';
import { waitForStableLayout } from '@/e2e/support/waitForStableLayout';

const ORIENTATIONS = ['portrait', 'landscape'] as const;
const SCREEN_SIZES = ['small', 'phone', 'tablet'] as const;

/** The picture's size, and the labels of all that touches it, except in `marginFraction` of its height at each end. */
function measurePicture(monitor: Phone, marginFraction: number) {
  return monitor.screen.getByTestId('monitor-picture').evaluate((pictureElement, marginFraction) => {
    const picture = pictureElement.getBoundingClientRect();
    const margin = picture.height * marginFraction;
    const labeledElements = [...document.querySelectorAll('[aria-label]:not([role="img"]), [role="alert"]')];
    const overlappingElements = labeledElements.filter((element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      const overlapWidth = Math.min(right, picture.right) - Math.max(left, picture.left);
      const overlapHeight = Math.min(bottom, picture.bottom - margin) - Math.max(top, picture.top + margin);
      return overlapWidth >= 1 && overlapHeight >= 1;
    });
    return {
      size: `${Math.round(picture.width)} × ${Math.round(picture.height)}`,
      overlappingLabels: overlappingElements.map((element) => element.ariaLabel ?? element.textContent),
    };
  }, marginFraction);
}

/** Expects a clear picture on each screen in each orientation, and returns the picture's sizes. */
async function expectClearPicture(preview: Preview, stateName: string, marginFraction = 1 / 4) {
  const pictureSizes: string[] = [];
  await preview.pauseOnLivePicture();
  for (const screenSize of SCREEN_SIZES) {
    for (const orientation of ORIENTATIONS) {
      await preview.monitor.setConditions({ screenSize, orientation });
      await waitForStableLayout(preview.monitor);
      const { size, overlappingLabels } = await measurePicture(preview.monitor, marginFraction);
      expect.soft(overlappingLabels, `${stateName} on a ${screenSize} ${orientation} monitor`).toEqual([]);
      pictureSizes.push(size);
    }
  }
  await preview.monitor.setConditions({ screenSize: 'phone', orientation: 'portrait' });
  await waitForStableLayout(preview.monitor);
  await preview.setClockPaused(false);
  return pictureSizes;
}

test('keeps the picture clear', async ({ preview, camera, monitor }) => {
  await preview.pairPhones({ isPro: true });

  for (const orientation of ORIENTATIONS) {
    await camera.setConditions({ orientation });
    await monitor.waitForDrawnFrames(3);
    const standbySizes = await expectClearPicture(preview, `a ${orientation} camera standing by`);

    await monitor.getButton(/^ISO/).click();
    await monitor.screen.getByRole('slider', { name: 'ISO' }).click();
    await expect(monitor.getButton(/^ISO .* Manual$/)).toBeVisible();
    expect(await expectClearPicture(preview, `a ${orientation} camera changing ISO`)).toEqual(standbySizes);

    await preview.startRecording();
    expect(await expectClearPicture(preview, `a ${orientation} camera recording`)).toEqual(standbySizes);

    await preview.advanceTime(1000);
    await preview.stopRecording();
    await expect(monitor.getText(/^Take \d saved/)).toBeVisible();
    await monitor.evaluateRuntime(({ monitorController }) => monitorController.dismissNotice('recordingEnded'));
  }
});

test('covers no part of a mirrored screen, even with a warning', async ({ preview, camera, monitor }) => {
  await camera.getButton(/^Use as camera/).click();
  await camera.screen.getByRole('radio', { name: /^Mirror screen/ }).click();
  await monitor.getButton(/^Use as monitor/).click();
  await monitor.waitForDrawnFrames(1);

  await camera.setConditions({ thermalLevel: 2 });
  await expect(monitor.screen.getByRole('alert')).toBeVisible();

  await expectClearPicture(preview, 'mirroring', 0);
});
