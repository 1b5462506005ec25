import { findOverlappingLabels } from '@/e2e/support/overlaps';
import type { Phone } from '@/e2e/support/Phone';
import { expect, test } from '@/e2e/support/test';
import { waitForStableLayout } from '@/e2e/support/waitForStableLayout';

async function getBox(monitor: Phone, testId: string) {
  return (await monitor.screen.getByTestId(testId).boundingBox())!;
}

function pollAspectRatio(monitor: Phone) {
  return expect.poll(async () => {
    const { width, height } = await getBox(monitor, 'monitor-picture');
    return width / height;
  });
}

/** 0 when the picture is as large as the stage allows, inside `insets`. */
function pollFitError(monitor: Phone, insets = { top: 0, bottom: 0 }) {
  return expect.poll(async () => {
    const picture = await getBox(monitor, 'monitor-picture');
    const stage = await getBox(monitor, 'monitor-stage');
    const smallestMargin = Math.min(
      picture.x - stage.x,
      picture.y - stage.y - insets.top,
      stage.x + stage.width - picture.x - picture.width,
      stage.y + stage.height - picture.y - picture.height - insets.bottom,
    );
    return Math.floor(Math.abs(smallestMargin));
  });
}

test('the picture fits and keeps its surface in all four orientation pairs', async ({ preview, camera, monitor }) => {
  await preview.pairPhones();
  const surface = await monitor.screen.getByTestId('video-view').locator('canvas').elementHandle();

  for (const [cameraOrientation, monitorOrientation, expectedAspectRatio] of [
    ['portrait', 'landscape', 9 / 16],
    ['landscape', 'landscape', 16 / 9],
    ['landscape', 'portrait', 16 / 9],
    ['portrait', 'portrait', 9 / 16],
  ] as const) {
    await camera.setConditions({ orientation: cameraOrientation });
    await monitor.setConditions({ orientation: monitorOrientation });
    await monitor.waitForDrawnFrames(3);

    await pollAspectRatio(monitor).toBeCloseTo(expectedAspectRatio, 2);
    await pollFitError(monitor).toBe(0);
  }
  expect(await surface!.evaluate((canvas) => canvas.isConnected)).toBe(true);
});

for (const [orientation, language] of [
  ['portrait', 'en'],
  ['landscape', 'ar'],
] as const) {
  test(`the picture fits beside a sheet in ${orientation} with language ${language}`, async ({ preview, monitor }) => {
    await preview.pairPhones({ isPro: true });
    await monitor.setConditions({ orientation });

    await monitor.getButton('Monitoring tools').click();
    await monitor.evaluateRuntime(
      ({ preferences }, language) => preferences.updateSection('app', { language }),
      language,
    );
    await monitor.setConditions({ screenSize: 'small' });
    await monitor.waitForDrawnFrames(3);

    await expect(monitor.screen.getByTestId('monitor-sheet')).toBeVisible();
    await pollFitError(monitor, { top: 52, bottom: 8 }).toBe(0);
  });
}

test('nothing is squeezed or cut off on a phone', async ({ preview, camera, monitor }) => {
  await camera.setConditions({ orientation: 'landscape', microphone: 'usb' });
  await monitor.addSampleScripts();
  await preview.pairPhones();

  await test.step('the meter keeps its width in a free session', async () => {
    await monitor.setConditions({ screenSize: 'small' });
    await waitForStableLayout(monitor);
    expect((await getBox(monitor, 'audio-level')).width).toBeGreaterThanOrEqual(48);
  });

  await test.step('a paused script shows the next line at text size 96', async () => {
    await monitor.setConditions({ orientation: 'landscape' });
    await monitor.getButton('Teleprompter').click();
    await monitor.evaluateRuntime(({ prompterController }) => prompterController.changePrefs({ fontPt: 96 }));
    await waitForStableLayout(monitor);
    await expect(monitor.screen.getByTestId('script-line').nth(1).locator('..')).toHaveCSS('opacity', '1');
  });

  await test.step('the meter keeps its width beside Say again', async () => {
    await monitor.setConditions({ screenSize: 'phone', orientation: 'portrait' });
    await preview.startRecording();
    await waitForStableLayout(monitor);
    const hiddenWidth = await monitor.getText('Say again').evaluate((label) => label.scrollWidth - label.clientWidth);
    expect((await getBox(monitor, 'audio-level')).width).toBe(60);
    expect(hiddenWidth).toBe(0);
  });

  await test.step('the whole free-limit card shows in Russian, in the narrowest column', async () => {
    await monitor.setConditions({ screenSize: 'small', orientation: 'landscape' });
    await monitor.evaluateRuntime(({ preferences }) => preferences.updateSection('app', { language: 'ru' }));
    await monitor.evaluateRuntime(({ prompterController }) => {
      prompterController.changePrefs({ fontPt: 32 });
      prompterController.seekToLine(Infinity);
    });
    await expect(monitor.getButton('Купить Pro')).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('a warning leaves the histogram clear', async () => {
    await monitor.setConditions({ ownedProduct: 'lifetime' });
    await monitor.evaluateRuntime(({ prompterController }) => prompterController.closePrompter());
    await monitor.evaluateRuntime(({ preferences }) => preferences.updateSection('overlays', { histogram: true }));
    await expect(monitor.screen.getByRole('alert')).toBeVisible();
    await waitForStableLayout(monitor);
    expect(await findOverlappingLabels(monitor.screen.getByLabel(/Гистограмма/))).toEqual([]);
  });
});

test('a mirrored screen rotates 10 times in one session', async ({ camera, monitor }) => {
  await camera.getButton(/^Use as camera/).click();
  await camera.screen.getByRole('radio', { name: /^Mirror screen/ }).click();
  await monitor.getButton(/^Use as monitor/).click();
  await monitor.waitForDrawnFrames(1);
  const { sessionId } = await monitor.getSession();

  for (let rotationCount = 0; rotationCount < 10; rotationCount += 2) {
    await camera.setConditions({ orientation: 'landscape' });
    await pollAspectRatio(monitor).toBeGreaterThan(1.7);
    await camera.setConditions({ orientation: 'portrait' });
    await pollAspectRatio(monitor).toBeLessThan(0.6);
  }

  expect(await monitor.getSession()).toMatchObject({ sessionId, mode: 'mirror', connectionState: 'live' });
});

test('a touch on the picture wakes a resting camera', async ({ preview, monitor }) => {
  await preview.pairPhones();
  await preview.advanceTime(125_000);
  await expect(monitor.getText('Camera resting')).toBeVisible();

  await monitor.screen.getByRole('img', { name: 'Live picture' }).click({ position: { x: 100, y: 120 } });

  await expect(monitor.getText('Camera resting')).toBeHidden();
});

test('Home shows Reconnect without scrolling at 320 × 568', async ({ preview, monitor }) => {
  await monitor.setConditions({ screenSize: 'small' });
  await preview.pairPhones();

  await monitor.evaluateRuntime(({ monitorController }) => monitorController.disconnect());

  await expect(monitor.getButton('Reconnect')).toBeInViewport({ ratio: 0.99 });
});
