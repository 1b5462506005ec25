import { connectAndRecord } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { crashAndReopenCamera } from '@/test/restartPhones';
import { getTakes, stopTake } from '@/test/takes/recordTake';

async function recordForFiveSeconds() {
  const phones = await connectAndRecord();
  await phones.clock.advanceTime(5000 - phones.camera.fakes.camera.recordedDurationMs);
  return phones;
}

/** `endTake` starts a save, of whose result neither the journal nor the monitor learns before the camera crashes. */
async function crashAfterSave(phones, endTake) {
  const { camera, monitor, clock } = phones;
  monitor.networkPhone.setWifiEnabled(false);
  camera.fakes.camera.callDurationMs = 200;
  endTake();
  await clock.advanceTime(100);
  camera.fakes.storage.failsWrites = true;
  await clock.advanceTime(200);
  camera.fakes.storage.failsWrites = false;
  monitor.networkPhone.setWifiEnabled(true);
  await crashAndReopenCamera(phones);
}

describe('a crash between the save and the journal write', () => {
  test('logs a stopped take as saved', async () => {
    const phones = await recordForFiveSeconds();

    await crashAfterSave(phones, () => phones.camera.controller.stopRecording());

    expect(getTakes(phones.monitor)).toMatchObject([
      { status: 'saved', endReason: 'user', durationMs: 5000, trackFormat: { height: 1080 } },
    ]);
  });

  test('logs an interrupted take as saved', async () => {
    const phones = await recordForFiveSeconds();

    await crashAfterSave(phones, () => phones.camera.fakes.camera.setInterrupted(true));

    expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', durationMs: 5000 }]);
  });

  test('logs a recovered take as saved', async () => {
    const phones = await recordForFiveSeconds();
    phones.camera.fakes.storage.failsWrites = true;
    const camera = await restartPhone(phones.camera);
    await phones.clock.advanceTime(100);
    camera.fakes.storage.failsWrites = false;

    await crashAndReopenCamera({ ...phones, camera });

    expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', endReason: 'error' }]);
  });

  test('changes nothing in a take that the monitor has logged as saved', async () => {
    const phones = await recordForFiveSeconds();
    phones.camera.fakes.storage.failsWrites = true;
    const take = await stopTake(phones);
    phones.camera.fakes.storage.failsWrites = false;

    await crashAndReopenCamera(phones);

    expect(getTakes(phones.monitor)).toEqual([take]);
  });
});

test.each([
  ['user', 5000],
  ['error', 3000],
])('a crash during the save logs endReason "%s" when %d of 5000 ms are recovered', async (endReason, durationMs) => {
  const phones = await recordForFiveSeconds();
  phones.camera.fakes.camera.callDurationMs = 2000;
  await stopTake(phones);
  phones.camera.gallery.unfinishedVideos[0].durationMs = durationMs;

  await crashAndReopenCamera(phones);

  expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', endReason }]);
});

test('a take that a crash damaged is logged as unsaved, with its duration', async () => {
  const phones = await recordForFiveSeconds();
  phones.camera.fakes.camera.isFileCrashSafe = false;

  await crashAndReopenCamera(phones);

  expect(getTakes(phones.monitor)).toMatchObject([{ status: 'unsaved', durationMs: 5000 }]);
});

test.each([
  ['with a script', true],
  ['without a script', false],
])('after the monitor crashes in a take %s, isOpen of the teleprompter is %p', async (_description, hasScript) => {
  const { camera, clock, prompter, monitor: crashedMonitor } = await connectWithScript();
  if (!hasScript) prompter.closePrompter();
  crashedMonitor.controller.startRecording();
  await clock.advanceTime(5000);

  const monitor = await restartPhone(crashedMonitor);
  await clock.advanceUntilResolved(monitor.runtime.monitorController.connectToPair(camera.deviceId));
  await clock.advanceTime(1000);

  expect(monitor.stores.prompter.getState().isOpen).toBe(hasScript);
});
