import { capturePicture } from '@/e2e/support/pictures';
import { showsStudio } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';

test('a touch on Camera live shows the picture for 20 s', async ({ preview, camera }) => {
  await preview.pairPhones();
  const picture = camera.screen.getByTestId('viewfinder-picture');

  await camera.screen.getByRole('timer').click();
  await expect.poll(async () => showsStudio(await capturePicture(picture))).toBe(true);
  await preview.advanceTime(20_000);

  await expect(picture).toBeHidden();
});

test('the level leaves the monitor when the camera is straight', async ({ preview, camera, monitor }) => {
  await camera.setConditions({ tiltDegrees: -3 });
  await preview.pairPhones();
  await expect(monitor.screen.getByRole('img', { name: 'The camera is tilted by 3°' })).toBeVisible();

  await camera.setConditions({ tiltDegrees: 0 });

  await expect(monitor.screen.getByRole('img', { name: /^The camera is/ })).toBeHidden();
});

test('a lens returns after both phones restart, until Reset', async ({ preview, camera, monitor }) => {
  await preview.pairPhones({ isPro: true });
  const slider = monitor.screen.getByRole('slider', { name: 'Zoom' });
  await slider.click({ position: { x: 14, y: 24 } });
  await expect.poll(async () => (await camera.getSession()).settings.zoom).toBe(0.5);

  for (const phone of [camera, monitor]) await phone.restartApp();
  for (const phone of [camera, monitor]) await phone.getButton(/^Reconnect/).click();
  await expect(slider).toHaveAttribute('aria-valuetext', '0.5×');
  await monitor.getButton('Reset').click();

  await expect(slider).toHaveAttribute('aria-valuetext', '1×');
});

test('a drag on the zoom slider crosses the lenses', async ({ preview, camera, monitor }) => {
  await preview.pairPhones({ isPro: true });
  const { x, y, width, height } = (await monitor.screen.getByRole('slider', { name: 'Zoom' }).boundingBox())!;

  await preview.page.mouse.move(x + width / 3, y + height / 2);
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await preview.page.mouse.up();

  await expect
    .poll(() => camera.getSession())
    .toMatchObject({ settings: { zoom: 8 }, capabilities: { lensId: 'telephoto' } });
});
