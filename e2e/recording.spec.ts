import { capturePicture, decodeVideo, measureLuma } from '@/e2e/support/pictures';
import { hasGrid, hasWatermark, hasZebra, showsStudio } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';

test('acceptance 2: the monitor records a watermarked video in a free session', async ({
  page,
  preview,
  camera,
  monitor,
}) => {
  await preview.pairPhones();

  await preview.startRecording();
  await monitor.waitForRecordingTime(2);
  await camera.waitForRecordingTime(2);
  const video = await decodeVideo(page, await preview.stopRecording(), 1);

  expect(video.durationSec).toBeGreaterThan(1.9);
  expect(hasWatermark(video.frame)).toBe(true);
});

test('acceptance 3: the stream and the recording continue with the screen off', async ({
  preview,
  camera,
  monitor,
}) => {
  const measureCameraScreen = async () => measureLuma(await capturePicture(camera.frame), [0.01, 0.06, 0.99, 0.94]);
  const getFileSize = async () => (await camera.getGalleryFiles())[0].sizeBytes;
  await preview.pairPhones();
  await preview.startRecording();

  await camera.getButton('Screen off').click();

  await expect.poll(measureCameraScreen).toEqual({ median: 0, contrast: 0 });
  const sizeAtScreenOff = await getFileSize();
  await monitor.waitForDrawnFrames(5);
  await expect.poll(getFileSize).toBeGreaterThan(sizeAtScreenOff);
});

test('acceptance 8: the grid and zebra are on the monitor but not in the saved video', async ({
  page,
  preview,
  monitor,
}) => {
  async function getMonitorOverlays() {
    const picture = await capturePicture(monitor.screen.getByTestId('monitor-picture'));
    return { hasGrid: hasGrid(picture), hasZebra: hasZebra(picture) };
  }
  await preview.pairPhones({ isPro: true });
  await expect.poll(getMonitorOverlays).toEqual({ hasGrid: false, hasZebra: false });
  await monitor.getButton('Grid').click();
  await monitor.getButton('Monitoring tools').click();
  await monitor.screen.getByRole('switch', { name: 'Zebra' }).click();
  await monitor.getButton('Close').click();

  await preview.startRecording();
  await expect.poll(getMonitorOverlays).toEqual({ hasGrid: true, hasZebra: true });
  await monitor.waitForRecordingTime(5);
  const videoUrl = await preview.stopRecording();

  for (const timeSec of [0, 2.5, 4.9]) {
    const { frame } = await decodeVideo(page, videoUrl, timeSec);
    expect(showsStudio(frame)).toBe(true);
    expect(hasGrid(frame)).toBe(false);
    expect(hasZebra(frame)).toBe(false);
  }
});

test('acceptance 9: a recording continues through 10 s without Wi-Fi on the monitor', async ({
  page,
  preview,
  camera,
  monitor,
}) => {
  await preview.pairPhones();
  await preview.startRecording();

  await monitor.setConditions({ wifi: 'off' });
  const dropTimeSec = await camera.getRecordingTimeSec();
  await expect(monitor.getText('Reconnecting…')).toBeVisible();
  await preview.advanceTime(8000);
  await camera.waitForRecordingTime(dropTimeSec + 11);
  await monitor.setConditions({ wifi: 'connected' });

  await expect(monitor.getText('Reconnecting…')).toBeHidden();
  await monitor.waitForDrawnFrames(1);
  await preview.setClockPaused(true);
  const cameraTimeSec = await camera.getRecordingTimeSec();
  expect(Math.abs((await monitor.getRecordingTimeSec()) - cameraTimeSec)).toBeLessThanOrEqual(1);
  await preview.setClockPaused(false);
  const video = await decodeVideo(page, await preview.stopRecording());
  expect(video.durationSec).toBeGreaterThanOrEqual(cameraTimeSec);
});

test('acceptance 10: thermal level 3 saves the recording and alerts both phones', async ({
  page,
  preview,
  camera,
  monitor,
}) => {
  await preview.pairPhones();
  await preview.startRecording();
  await camera.waitForRecordingTime(1);

  await page.getByLabel('Thermal level, left phone').selectOption('3');

  await expect(camera.getText('The camera phone is too hot. Your video was saved.')).toBeVisible();
  await expect(monitor.getText('The camera phone is too hot. Your video was saved.')).toBeVisible();
  const [videoUrl] = await camera.waitForSavedVideos(1);
  expect((await decodeVideo(page, videoUrl)).durationSec).toBeGreaterThanOrEqual(1);
});

test('the next launch recovers the recording of a killed app', async ({ page, preview, camera }) => {
  await preview.pairPhones();
  await preview.startRecording();
  await expect.poll(async () => (await camera.getGalleryFiles())[0].durationMs).toBeGreaterThan(5000);

  await camera.restartApp();

  await expect(camera.getText('1 unfinished video was recovered to your gallery.')).toBeVisible();
  const [videoUrl] = await camera.waitForSavedVideos(1);
  expect((await decodeVideo(page, videoUrl)).durationSec).toBeGreaterThan(2);
});
