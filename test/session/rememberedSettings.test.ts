import { RESET_CHANGES } from '@/services/controls/controlReadings';
import { DEFAULT_CAMERA_SETTINGS } from '@/services/protocol/cameraSettings';
import { connectPhones, createPhones, pairPhones, ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';
import { createSettingsChanger } from '@/test/connectWithLenses';
import { restartPhones } from '@/test/restartPhones';
import sample from '@/test/cameraPrefsVersion1.json';

const PRO_VALUES = { zoom: 2, iso: 400, shutterNs: 20_000_000, focus: 0.4, wbKelvin: 4300, timerSec: 3 } as const;

/** Restarts both apps and connects them again. */
async function startNextSession(previous: PhonePair, { isPro = true } = {}) {
  const phones = await restartPhones(previous, { isPro });
  await pairPhones(phones);
  await phones.clock.advanceTime(ROUND_TRIP_MS);
  return { ...phones, changeSettings: createSettingsChanger(phones) };
}

async function connectWithSettings(changes) {
  const phones = await connectPhones({ isPro: true });
  await createSettingsChanger(phones)(changes);
  return phones;
}

describe('after a restart', () => {
  test('the values and the format return', async () => {
    const settings = { ...PRO_VALUES, resolution: '4K', fps: 24 };

    const { monitor } = await startNextSession(await connectWithSettings(settings));

    expect(monitor.getSession().settings).toMatchObject(settings);
  });

  test('the locks and a focus point do not return', async () => {
    const phones = await connectWithSettings({ aeLock: true, awbLock: true, focus: null, focusPoint: { x: 0, y: 0 } });

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings).toEqual(DEFAULT_CAMERA_SETTINGS);
  });

  test.each([
    [{ wbKelvin: 3200 }, [{ kind: 'settingsRestored' }]],
    [{ fps: 24 }, []],
  ])('%j gives the monitor the notices %j', async (changes, expectedNotices) => {
    const { monitor } = await startNextSession(await connectWithSettings(changes));

    expect(monitor.getSession().notices).toEqual(expectedNotices);
  });

  test('a reset removes the notice', async () => {
    const { monitor, changeSettings } = await startNextSession(await connectWithSettings(PRO_VALUES));

    await changeSettings(RESET_CHANGES);

    expect(monitor.getSession().notices).toEqual([]);
  });

  test('a lost link removes the notice', async () => {
    const { monitor, clock } = await startNextSession(await connectWithSettings(PRO_VALUES));

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(5000);

    expect(monitor.getSession().notices).toEqual([]);
  });

  test('a reset lasts beyond the next restart', async () => {
    const phones = await startNextSession(await connectWithSettings(PRO_VALUES));
    await phones.changeSettings(RESET_CHANGES);

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings).toEqual(DEFAULT_CAMERA_SETTINGS);
  });

  test('a value that the camera rejected does not return', async () => {
    const phones = await connectPhones({ isPro: true });
    phones.camera.fakes.camera.failures.applyControls = 'ERR_CONTROL_FAILED';
    await createSettingsChanger(phones)({ zoom: 2 });

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings.zoom).toBe(1);
  });

  test('the records of version 1 open whole', async () => {
    const phones = await createPhones();
    for (const [key, record] of Object.entries(sample))
      phones.camera.fakes.storage.items.set(key, JSON.stringify(record));

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings).toMatchObject({ ...sample['prefs/camera'].data, fps: 50, mainsHz: 50 });
  });
});

test('the values return after Disconnect on the camera phone', async () => {
  const phones = await connectWithSettings(PRO_VALUES);
  await phones.clock.advanceUntilResolved(phones.camera.controller.disconnect());
  phones.monitor.controller.disconnect();
  await phones.clock.advanceTime(1000);

  await pairPhones(phones);

  expect(phones.monitor.getSession().settings).toMatchObject(PRO_VALUES);
});

test("a format from the monitor is the camera phone's format in Settings", async () => {
  const { camera } = await connectWithSettings({ resolution: '720p', fps: 50 });

  expect(camera.stores.prefs.getState().app).toMatchObject({ defaultResolution: '720p', defaultFps: 50 });
});

test('the steps of a drag share their writes', async () => {
  const phones = await connectPhones({ isPro: true });
  const setItem = jest.spyOn(phones.camera.fakes.storage, 'setItem');

  for (let step = 1; step <= 20; step++) await createSettingsChanger(phones)({ zoom: 1 + step / 10 });

  expect(setItem.mock.calls.filter(([key]) => key === 'prefs/camera').length).toBeLessThanOrEqual(3);
});

describe('a free session after a Pro one', () => {
  async function startFreeSession() {
    return startNextSession(await connectWithSettings({ ...PRO_VALUES, resolution: '4K' }), { isPro: false });
  }

  test('applies no Pro value', async () => {
    const { monitor } = await startFreeSession();

    expect(monitor.getSession()).toMatchObject({ settings: DEFAULT_CAMERA_SETTINGS, notices: [] });
  });

  test('erases no Pro value', async () => {
    const phones = await startFreeSession();
    await phones.changeSettings({ fps: 25, mainsHz: 50 });

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings).toMatchObject({ ...PRO_VALUES, resolution: '4K', fps: 25 });
  });

  test('keeps its picture when Pro is bought during a take', async () => {
    const { monitor, clock } = await startFreeSession();
    monitor.controller.startRecording();
    await clock.advanceTime(2000);

    monitor.fakes.billing.setOwnedProduct('lifetime');
    await clock.advanceTime(1000);

    expect(monitor.getSession()).toMatchObject({ proActive: true, settings: DEFAULT_CAMERA_SETTINGS });
  });

  test('keeps its format for the clean retake after Pro is bought', async () => {
    const { camera, monitor, clock } = await startFreeSession();
    monitor.controller.startRecording();
    await clock.advanceTime(2000);
    monitor.fakes.billing.setOwnedProduct('lifetime');
    await clock.advanceTime(1000);

    monitor.controller.retakeRecording();
    await clock.advanceTime(1000);

    expect(camera.fakes.camera).toMatchObject({ isRecording: true, captureFormat: { resolution: '1080p' } });
  });
});

describe('50 Hz', () => {
  test.each([
    ['DE', 25, 50],
    ['US', 30, 60],
    ['JP', 30, null],
  ])('a fresh install in %s captures at %i fps with anti-flicker at %s Hz', async (regionCode, fps, mainsHz) => {
    const { camera, clock } = await connectPhones({ camera: { regionCode } });

    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera).toMatchObject({ captureFormat: { fps }, controls: { mainsHz } });
  });

  test('a fresh install starts at 30 fps where the camera lacks 25', async () => {
    const phones = await createPhones({ camera: { regionCode: 'DE' } });
    const { capabilities } = phones.camera.fakes.camera;
    phones.camera.fakes.camera.capabilities = {
      ...capabilities,
      formats: capabilities.formats.filter(({ fps }) => fps !== 25),
    };

    await pairPhones(phones);

    expect(phones.monitor.getSession().settings.fps).toBe(30);
  });

  test('a stored frame rate stays in a 50 Hz region', async () => {
    const phones = await connectPhones({ camera: { regionCode: 'DE' } });
    await createSettingsChanger(phones)({ fps: 30 });

    const { monitor } = await startNextSession(phones);

    expect(monitor.getSession().settings.fps).toBe(30);
  });

  test("an override replaces the region's frequency in a free session", async () => {
    const phones = await connectPhones();

    await createSettingsChanger(phones)({ mainsHz: 50 });

    expect(phones.camera.fakes.camera.controls?.mainsHz).toBe(50);
  });

  test.each([
    [50, 25],
    [60, 30],
  ])('heat takes %i fps to %i, and the monitor learns why', async (fps, expectedFps) => {
    const phones = await connectPhones();
    phones.camera.system.setStatus({ thermalLevel: 2 });

    await createSettingsChanger(phones)({ fps });

    expect(phones.monitor.getSession()).toMatchObject({
      settings: { fps: expectedFps },
      settingsStatus: { formatLimit: 'thermal' },
    });
  });
});
