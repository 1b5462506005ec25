import { connectAndRecord, connectPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { crashAndReopenCamera } from '@/test/restartPhones';
import { getTakes, interruptLink, recordTake, stopTake } from '@/test/takes/recordTake';
import stoppedJournalRecord from '@/test/takes/stoppedTakeJournalVersion1.json';
import journalRecord from '@/test/takes/takeJournalVersion1.json';
import { script } from '@/test/takes/takesVersion1.json';

async function connectWithSections() {
  const phones = await connectPhones();
  const { prompterController, scriptLibrary } = phones.monitor.runtime;
  phones.clock.wallClockOriginMs = new Date(2027, 0, 9, 14, 12).getTime();
  scriptLibrary.createScript(script);
  prompterController.openPrompter();
  await phones.clock.advanceTime(1000);
  return { ...phones, prompter: prompterController };
}

async function recordSection(phones, sectionIndex, durationMs = 1000) {
  phones.monitor.runtime.prompterController.seekToSection(sectionIndex);
  return recordTake(phones, durationMs);
}

async function reconnectMonitor(monitor, camera) {
  if (camera.getSession().role === null)
    await camera.clock.advanceUntilResolved(camera.runtime.cameraController.openSetup());
  await monitor.clock.advanceUntilResolved(monitor.runtime.monitorController.connectToPair(camera.deviceId));
  await monitor.clock.advanceTime(4000);
}

describe('names', () => {
  test('takes count per section', async () => {
    const phones = await connectWithSections();

    for (const sectionIndex of [0, 1, 1, 0]) await recordSection(phones, sectionIndex);

    expect(phones.camera.gallery.videos.map(({ fileName }) => fileName)).toEqual([
      'Lighting-on-a-budget_01-Hook_T01_20270109-1412.mp4',
      'Lighting-on-a-budget_02-Key-light_T01_20270109-1412.mp4',
      'Lighting-on-a-budget_02-Key-light_T02_20270109-1412.mp4',
      'Lighting-on-a-budget_01-Hook_T02_20270109-1412.mp4',
    ]);
  });

  test('the count continues after both phones restart', async () => {
    const phones = await connectWithSections();
    await recordSection(phones, 1);
    const [camera, monitor] = [await restartPhone(phones.camera), await restartPhone(phones.monitor)];
    await reconnectMonitor(monitor, camera);
    monitor.runtime.prompterController.openPrompter();

    const controller = monitor.runtime.monitorController;
    const take = await recordSection({ ...phones, monitor: { ...monitor, controller } }, 1);

    expect(take.takeNumber).toBe(2);
  });

  test('two scripts with one title get different names in the same minute', async () => {
    const phones = await connectWithSections();
    await recordSection(phones, 0);
    phones.prompter.selectScript(phones.monitor.runtime.scriptLibrary.createScript(script));

    const take = await recordSection(phones, 0);

    expect(take.fileName).toBe('Lighting-on-a-budget_01-Hook_T01_20270109-1412-2.mp4');
  });

  test('the log has the name that the gallery chose', async () => {
    const phones = await connectPhones();
    phones.camera.gallery.renamesVideos = true;

    const take = await recordTake(phones);

    expect(take.fileName).toMatch(/^Viewpair_T01_\d{8}-\d{4} \(1\)\.mp4$/);
  });

  test('two retakes in one round trip get different numbers', async () => {
    const { monitor, clock } = await connectAndRecord();
    const connection = monitor.controller['role'].session.liveChannel.connection;
    const label = { namePrefix: '', takeNumber: 2, position: null, replacedTakeId: null };

    connection.sendMessage({ type: 'record.retake', payload: { label } });
    await clock.advanceTime(1);
    connection.sendMessage({ type: 'record.retake', payload: { label } });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(getTakes(monitor).map(({ takeNumber }) => takeNumber)).toEqual([1, 2, 3]);
  });
});

describe('the log', () => {
  test('describes a saved take', async () => {
    const phones = await connectWithSections();

    expect(await recordSection(phones, 1, 1500)).toMatchObject({
      status: 'saved',
      cameraName: 'Pixel 9',
      resolution: '1080p',
      fps: 30,
      durationMs: 1500,
      endReason: 'user',
      trackFormat: { width: 1920, height: 1080, rotationDegrees: 0, audioChannelCount: 2, audioSampleRateHz: 48_000 },
      position: { sectionNumber: 2, sectionTitle: 'Key light' },
      faults: [],
    });
  });

  test('gets a take that ended while the link was down', async () => {
    const phones = await connectAndRecord();

    await interruptLink(phones, 5000, () => phones.camera.system.setStatus({ thermalLevel: 3 }));

    expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', endReason: 'thermal' }]);
  });

  test('gets a take that a crashed camera recovered, under its name', async () => {
    const phones = await connectWithSections();
    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(5000);
    const camera = await restartPhone(phones.camera);
    const monitor = await restartPhone(phones.monitor);

    await reconnectMonitor(monitor, camera);

    const fileName = 'Lighting-on-a-budget_01-Hook_T01_20270109-1412.mp4';
    expect(camera.gallery.videos).toMatchObject([{ fileName }]);
    expect(getTakes(monitor)).toMatchObject([{ status: 'saved', endReason: 'error', fileName }]);
  });

  test('gets a take again that the monitor could not store', async () => {
    const phones = await connectPhones();
    phones.monitor.fakes.storage.failsWrites = true;
    await recordTake(phones);
    const monitor = await restartPhone(phones.monitor);
    monitor.fakes.storage.failsWrites = false;

    await reconnectMonitor(monitor, phones.camera);

    expect(getTakes(monitor)).toMatchObject([{ status: 'saved' }]);
  });

  test("gets none of another monitor's takes", async () => {
    const phones = await connectAndRecord();
    phones.monitor.networkPhone.setWifiEnabled(false);
    await phones.clock.advanceUntilResolved(phones.camera.controller.disconnect());
    const monitor = await createTestPhone({ clock: phones.clock, network: phones.network });

    await pairPhones({ ...phones, monitor: { ...monitor, controller: monitor.runtime.monitorController } });
    await phones.clock.advanceTime(1000);

    expect(monitor.getSession().connectionState).toBe('live');
    expect(getTakes(monitor)).toEqual([]);
  });

  test.each([
    ['after', journalRecord, 'saved'],
    ['during', stoppedJournalRecord, 'unsaved'],
  ])('gets the take of a journal stored in version 1 %s the save', async (_timing, record, status) => {
    const phones = await connectPhones();
    const [entry] = record.data;
    const storedRecord = { ...record, data: [{ ...entry, monitorId: phones.monitor.deviceId }] };
    phones.camera.fakes.storage.items.set('takeJournal', JSON.stringify(storedRecord));
    const [camera, monitor] = [await restartPhone(phones.camera), await restartPhone(phones.monitor)];

    await reconnectMonitor(monitor, camera);

    const { label, ...report } = entry.report;
    expect(getTakes(monitor)).toMatchObject([{ ...report, status, takeNumber: label.takeNumber }]);
  });
});

describe('Keep', () => {
  test('stars the running take', async () => {
    const phones = await connectAndRecord();

    phones.monitor.controller.keepTake();

    expect(await stopTake(phones)).toMatchObject({ isStarred: true });
  });

  test('stars the latest take after Stop', async () => {
    const phones = await connectPhones();
    await recordTake(phones);
    await recordTake(phones);

    phones.monitor.controller.keepTake();

    expect(getTakes(phones.monitor).map(({ isStarred }) => isStarred)).toEqual([false, true]);
  });

  test('stars the take that a crashed camera recovered', async () => {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(2000);
    await crashAndReopenCamera(phones);

    phones.monitor.controller.keepTake();

    expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', isStarred: true }]);
  });

  test('stars the take in replay', async () => {
    const phones = await connectPhones();
    const { id } = await recordTake(phones);
    await recordTake(phones);
    phones.monitor.controller.openReplay(id);

    phones.monitor.controller.keepTake();

    expect(getTakes(phones.monitor).map(({ isStarred }) => isStarred)).toEqual([true, false]);
  });
});

describe('Retake', () => {
  test('marks the take that it replaces, and keeps its video', async () => {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(2000);

    phones.monitor.controller.retakeRecording();
    await phones.clock.advanceTime(2000);
    await stopTake(phones);

    expect(getTakes(phones.monitor).map(({ isReplaced }) => isReplaced)).toEqual([true, false]);
    expect(phones.camera.gallery.videos).toHaveLength(2);
  });

  test('marks nothing when the camera refuses to record', async () => {
    const phones = await connectPhones();
    await recordTake(phones);
    phones.camera.system.setStatus({ thermalLevel: 3 });
    await phones.clock.advanceTime(2000);

    phones.monitor.controller.retakeRecording();
    await phones.clock.advanceTime(2000);

    expect(getTakes(phones.monitor)).toMatchObject([{ isReplaced: false }]);
  });

  test('from a replay films the section of that take', async () => {
    const phones = await connectWithSections();
    const { id } = await recordSection(phones, 0);
    await recordSection(phones, 1);
    phones.monitor.controller.openReplay(id);
    await phones.clock.advanceTime(2000);

    phones.monitor.controller.retakeRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    expect(getTakes(phones.monitor)).toMatchObject([
      { isReplaced: true },
      { isReplaced: false },
      { takeNumber: 2, position: { sectionTitle: 'Hook' } },
    ]);
  });
});
