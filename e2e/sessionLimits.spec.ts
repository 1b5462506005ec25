import { decodeVideo } from '@/e2e/support/pictures';
import { hasWatermark, showsStudio } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';

const FREE_TIME_TEXT = /^\d+:\d\d left$/;

test('acceptance 4: the free time limit saves the recording and ends the session', async ({
  page,
  preview,
  camera,
  monitor,
}) => {
  // Both phones render each second of the ten minutes.
  test.slow();
  await preview.pairPhones();
  await preview.startRecording();
  await preview.setClockPaused(true);
  const { freeEndsAtMs } = await camera.getSession();
  await preview.advanceTime(freeEndsAtMs! - (await preview.getTimeMs()) - 800);
  await expect(monitor.getText(FREE_TIME_TEXT)).toHaveText(/^0:0[12] left$/);
  expect(await camera.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'recording' });

  await preview.setClockPaused(false);

  // The session ends after the save, for which the preview encodes ten minutes of sound.
  await expect(monitor.getText('Your 10 free minutes are up')).toBeVisible({ timeout: 120_000 });
  expect(await camera.getSession()).toMatchObject({ connectionState: 'ended', lastRecording: { endReason: 'limit' } });
  const [videoUrl] = await camera.waitForSavedVideos(1);
  const { durationSec } = await decodeVideo(page, videoUrl);
  expect(Math.round(durationSec / 60)).toBe(10);
});

test.describe('acceptance 5: Pro on the monitor covers a camera without Pro', () => {
  test.beforeEach(({ preview }) => preview.pairPhones({ isPro: true }));

  test('no session timer appears', async ({ monitor }) => {
    await expect(monitor.getButton(/^Video format/)).toBeVisible();

    await expect(monitor.getText(FREE_TIME_TEXT)).toHaveCount(0);
  });

  test('a recording has no watermark', async ({ page, preview }) => {
    await preview.startRecording();
    const { frame } = await decodeVideo(page, await preview.stopRecording());

    expect(showsStudio(frame)).toBe(true);
    expect(hasWatermark(frame)).toBe(false);
  });

  test('4K can be selected and recorded', async ({ page, preview, camera, monitor }) => {
    await monitor.getButton(/^Video format/).click();
    await monitor.screen.getByRole('radio', { name: '4K', exact: true }).click();
    await expect(camera.getText('4K · 30 fps')).toBeVisible();

    await preview.startRecording();
    const { frame } = await decodeVideo(page, await preview.stopRecording());

    expect([frame.width, frame.height]).toEqual([2160, 3840]);
  });
});
