import { changeSettings, saveLook, submitLookName } from '@/e2e/support/cameraSettings';
import { capturePicture } from '@/e2e/support/pictures';
import type { Preview } from '@/e2e/support/Preview';
import { expect, test } from '@/e2e/support/test';
import { waitForStableLayout } from '@/e2e/support/waitForStableLayout';
import type { LumaImage } from '@/services/platform/VideoDecoder';

const COURSE_VALUES = { fps: 24, zoom: 1.2, iso: 100, shutterNs: 10_000_000, wbKelvin: 4300, focus: 0.5 } as const;
/** In luma levels. The stream is lossy. */
const MAX_SAME_PICTURE_DIFFERENCE = 4;

async function captureLivePicture(preview: Preview) {
  await waitForStableLayout(preview.monitor);
  await preview.pauseOnLivePicture();
  const picture = await capturePicture(preview.monitor.screen.getByTestId('monitor-picture'));
  await preview.setClockPaused(false);
  return picture;
}

/** The mean difference over the studio's window. It does not move, and no control or message covers it. */
function measureDifference({ width, height, pixels }: LumaImage, other: LumaImage) {
  const differences: number[] = [];
  for (let y = Math.round(0.25 * height); y < 0.45 * height; y++) {
    for (let index = y * width; index < (y + 0.12) * width; index++) {
      differences.push(Math.abs(pixels[index] - other.pixels[index]));
    }
  }
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

test('a look gives the same picture after both phones restart, with two taps', async ({ preview, camera, monitor }) => {
  await preview.pairPhones({ isPro: true });
  const defaultPicture = await captureLivePicture(preview);
  await changeSettings(monitor, COURSE_VALUES);
  await monitor.getButton('Camera settings').click();
  await saveLook(monitor, 'Course');
  await monitor.getButton('Reset camera settings').click();
  await monitor.getButton('Course').click();
  await monitor.getButton('Camera settings').click();
  await expect.poll(() => camera.getSession()).toMatchObject({ settings: COURSE_VALUES });
  const lookPicture = await captureLivePicture(preview);
  expect(measureDifference(lookPicture, defaultPicture)).toBeGreaterThan(5 * MAX_SAME_PICTURE_DIFFERENCE);

  for (const phone of [camera, monitor]) await phone.restartApp();
  for (const phone of [camera, monitor]) await phone.getButton(/^Reconnect/).click();
  await monitor.waitForDrawnFrames(1);

  expect(measureDifference(lookPicture, await captureLivePicture(preview))).toBeLessThan(MAX_SAME_PICTURE_DIFFERENCE);
});

test.describe('a saved look', () => {
  test.beforeEach(async ({ preview, monitor }) => {
    await preview.pairPhones({ isPro: true });
    await monitor.getButton('Camera settings').click();
    await saveLook(monitor, 'Course');
  });

  test('lies exactly over an unchanged, flipped picture in Match', async ({ preview, monitor }) => {
    await monitor.evaluateRuntime(({ preferences }) => preferences.updateSection('overlays', { isVideoFlipped: true }));
    await monitor.screen.getByRole('switch', { name: 'Match' }).click();
    await monitor.getButton('Camera settings').click();
    await expect(monitor.screen.getByTestId('reference-picture')).toBeVisible();
    const matchPicture = await captureLivePicture(preview);

    await monitor.getButton('End Match').click();

    expect(measureDifference(matchPicture, await captureLivePicture(preview))).toBeLessThan(
      MAX_SAME_PICTURE_DIFFERENCE,
    );
  });

  test('says in words what has changed', async ({ camera, monitor }) => {
    await monitor.screen.getByRole('switch', { name: 'Match' }).click();
    await expect(monitor.getText('As bright as when you saved it')).toBeVisible();

    await camera.setConditions({ brightnessPercent: 50, microphone: 'usb' });
    await changeSettings(monitor, { wbKelvin: 5600 });

    await expect(monitor.getText('Darker than when you saved it')).toBeVisible();
    await expect(monitor.getText('Different microphone. Saved with: Built-in')).toBeVisible();
    await expect(monitor.getText('Differs from “Course” · WB 5600K instead of Auto')).toBeVisible();
  });

  test('is renamed and deleted from its menu', async ({ monitor }) => {
    await monitor.getButton('Course').click();
    await monitor.getButton('Rename').click();
    await submitLookName(monitor, 'Studio');

    await monitor.getButton('Studio').click();
    await monitor.getButton('Delete').click();
    await monitor.screen
      .getByRole('dialog', { name: 'Delete “Studio”?' })
      .getByRole('button', { name: 'Delete' })
      .click();

    await expect(monitor.getText(/^Keep these settings/)).toBeVisible();
  });
});

test('a double tap on Save does not reach the format under the dialog', async ({ preview, camera, monitor }) => {
  await preview.pairPhones({ isPro: true });
  await monitor.getButton('Camera settings').click();
  await monitor.getButton('Save look').click();

  await monitor.getButton('Save').dblclick();

  await expect(monitor.getButton('Look 1')).toBeVisible();
  await monitor.waitForDrawnFrames(3);
  expect(await camera.getSession()).toMatchObject({ settings: { resolution: '1080p', fps: 30 } });
});
