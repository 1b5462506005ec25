import { findOverlappingLabels } from '@/e2e/support/overlaps';
import type { Phone } from '@/e2e/support/Phone';
import type { Region } from '@/e2e/support/pictures';
import type { Preview } from '@/e2e/support/Preview';
import { FACE_REGIONS } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';
import { waitForStableLayout } from '@/e2e/support/waitForStableLayout';

const ORIENTATIONS = ['portrait', 'landscape'] as const;
const SCREEN_SIZES = ['small', 'phone', 'tablet'] as const;
const MIDDLE_HALF: Region = [0, 1 / 4, 1, 3 / 4];
const WHOLE_PICTURE: Region = [0, 0, 1, 1];

/** Expects a clear picture on each screen in each orientation, and returns the picture's sizes. */
async function expectClearPicture(preview: Preview, stateName: string, region = MIDDLE_HALF) {
  const picture = preview.monitor.screen.getByTestId('monitor-picture');
  const pictureSizes: string[] = [];
  await preview.pauseOnLivePicture();
  for (const screenSize of SCREEN_SIZES) {
    for (const orientation of ORIENTATIONS) {
      await preview.monitor.setConditions({ screenSize, orientation });
      await waitForStableLayout(preview.monitor);
      const overlappingLabels = await findOverlappingLabels(picture, region);
      expect.soft(overlappingLabels, `${stateName} on a ${screenSize} ${orientation} monitor`).toEqual([]);
      const { width, height } = (await picture.boundingBox())!;
      pictureSizes.push(`${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  await preview.monitor.setConditions({ screenSize: 'phone', orientation: 'portrait' });
  await waitForStableLayout(preview.monitor);
  await preview.setClockPaused(false);
  return pictureSizes;
}

/** Expects that nothing covers the face, the script or Stop, with the monitor in each orientation. */
async function expectClearFace(monitor: Phone, stateName: string, face: Region) {
  for (const orientation of ORIENTATIONS) {
    await monitor.setConditions({ orientation });
    await waitForStableLayout(monitor);
    const scripts = await monitor.screen.getByTestId('script-viewport').all();
    const overlappingLabels = await Promise.all([
      findOverlappingLabels(monitor.screen.getByTestId('monitor-picture'), face),
      findOverlappingLabels(monitor.getButton('Aufnahme stoppen')),
      ...scripts.map((script) => findOverlappingLabels(script)),
    ]);
    expect.soft(overlappingLabels.flat(), `${stateName} on a ${orientation} monitor`).toEqual([]);
  }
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

for (const orientation of ORIENTATIONS) {
  test(`keeps a ${orientation} camera's face clear at 320 × 568 in German`, async ({ preview, camera, monitor }) => {
    const face = FACE_REGIONS[orientation];
    await camera.setConditions({ orientation });
    await monitor.addSampleScripts();
    await preview.pairPhones();
    await preview.startRecording();
    await monitor.evaluateRuntime(({ preferences }) => preferences.updateSection('app', { language: 'de' }));

    // A purchase during a take raises the tallest warning: a headline, a sentence and an action.
    await monitor.setConditions({ screenSize: 'small', ownedProduct: 'lifetime' });
    await expect(monitor.screen.getByRole('alert')).toBeVisible();
    await preview.pauseOnLivePicture();
    await waitForStableLayout(monitor);
    await expect(monitor.getText('Wasserzeichen')).toHaveCSS('font-size', '36px');
    await expectClearFace(monitor, 'a warning', face);

    await monitor.getButton('Teleprompter').click();
    await expectClearFace(monitor, 'a warning and a paused script', face);

    await monitor.getButton('Skript-Steuerung').click();
    await expectClearFace(monitor, 'a warning and all script controls', face);

    await monitor.getButton('Teleprompter-Optionen').click();
    await expectClearFace(monitor, 'a warning, a script and a sheet', face);
  });
}

test('covers no part of a mirrored screen, even with a warning', async ({ preview, camera, monitor }) => {
  await camera.getButton(/^Use as camera/).click();
  await camera.screen.getByRole('radio', { name: /^Mirror screen/ }).click();
  await monitor.getButton(/^Use as monitor/).click();
  await monitor.waitForDrawnFrames(1);

  await camera.setConditions({ thermalLevel: 2 });
  await expect(monitor.screen.getByRole('alert')).toBeVisible();

  await expectClearPicture(preview, 'mirroring', WHOLE_PICTURE);
});
