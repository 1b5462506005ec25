import { capturePicture } from '@/e2e/support/pictures';
import { listenToPhone } from '@/e2e/support/sound';
import { hasZebra, showsStudio } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';

const FAST_POLLING = { intervals: [50] };

test('replays a take', async ({ preview, camera, monitor }) => {
  const getPicture = () => capturePicture(monitor.screen.getByTestId('monitor-picture'));
  const isStudioLit = async () => showsStudio(await getPicture());

  /** Returns a time of the take that has frames on both sides, even on a computer that stalls. */
  async function recordAroundTime() {
    await monitor.waitForDrawnFrames(10);
    const timeSec = await monitor.getRecordingTimeSec();
    await monitor.waitForDrawnFrames(10);
    return timeSec;
  }

  async function seekTo(timeSec: number) {
    const [{ durationMs }] = await camera.getGalleryFiles();
    const seekBar = monitor.screen.getByLabel('Position in the take');
    const { width, height } = (await seekBar.boundingBox())!;
    await seekBar.click({ position: { x: (width * timeSec * 1000) / durationMs, y: height / 2 } });
  }

  const { litSec, darkSec } = await test.step('record with light and sound, then without either', async () => {
    await preview.pairPhones({ isPro: true });
    await preview.startRecording();
    await monitor.waitForRecordingTime(3);
    const litSec = await recordAroundTime();
    await camera.setConditions({ sound: 'silent' });
    await monitor.evaluateRuntime(({ monitorController }) => monitorController.changeSettings({ evBias: -2 }));
    const darkSec = await recordAroundTime();
    // A silence is logged from 3 s.
    await monitor.waitForRecordingTime(darkSec + 4);
    await preview.stopRecording();
    await expect(monitor.getText(/Take 1 saved.*No sound/s)).toBeVisible();
    return { litSec, darkSec };
  });
  const readPitchHz = await listenToPhone(monitor);

  await test.step("the sound is the file's, whose pitch rises each second", async () => {
    await monitor.getButton('Replay last take').click();
    await expect.poll(readPitchHz, FAST_POLLING).toBeLessThanOrEqual(300);
    await expect.poll(readPitchHz, FAST_POLLING).toBeGreaterThan(300);
    await monitor.getButton('Pause take').click();
  });

  await test.step('the second half is dark and silent', async () => {
    await seekTo(darkSec);
    await expect.poll(isStudioLit).toBe(false);
    await monitor.getButton('Play take').click();
    await monitor.waitForDrawnFrames(1);
    expect(await readPitchHz()).toBeNaN();
    await expect(monitor.getButton('Play take')).toBeVisible();
  });

  await test.step('the first half is lit, and zebra marks it', async () => {
    await seekTo(litSec);
    await expect.poll(isStudioLit).toBe(true);
    await monitor.getButton('Monitoring tools').click();
    await monitor.screen.getByRole('switch', { name: 'Zebra' }).click();
    await monitor.getButton('Close').click();
    await expect.poll(async () => hasZebra(await getPicture())).toBe(true);
  });

  await test.step('Record returns to the dark live picture, in silence', async () => {
    await monitor.getButton('Play take').click();
    await expect.poll(readPitchHz, FAST_POLLING).toBeGreaterThan(0);
    await preview.startRecording();
    await expect.poll(isStudioLit).toBe(false);
    expect(await readPitchHz()).toBeNaN();
  });
});

test('raises no error when a sound is paused before it starts', async ({ preview, monitor }) => {
  // A browser plays sound only after a user gesture.
  await monitor.openTab('Scripts');

  await monitor.evaluateRuntime(({ platform }) => {
    platform.fileCache.appendBytes('sound.m4a', new Uint8Array(1));
    const playback = platform.audioPlayer.openFile('sound.m4a');
    playback.play();
    playback.pause();
  });
  await monitor.openTab('Home');

  expect(preview.getProblems()).toEqual([]);
});
