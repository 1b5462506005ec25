import { connectAndRecord, connectPhones, createPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithLenses, createSettingsChanger } from '@/test/connectWithLenses';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';

async function recordWithLenses() {
  const phones = await connectWithLenses();
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(2000);
  const stopRecording = async () => {
    phones.monitor.controller.stopRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);
  };
  return { ...phones, stopRecording };
}

describe('a zoom that needs another lens', () => {
  test('restarts capture on that lens, with the zoom relative to it', async () => {
    const { camera, changeSettings } = await connectWithLenses();

    await changeSettings({ zoom: 6 });

    expect(camera.fakes.camera).toMatchObject({ captureConfig: { lensId: 'telephoto' }, controls: { zoom: 2 } });
  });

  test("applies that lens's limits", async () => {
    const { monitor, changeSettings } = await connectWithLenses();

    await changeSettings({ zoom: 3, iso: 1600 });

    expect(monitor.getSession()).toMatchObject({ settings: { iso: 800 }, capabilities: { isoRange: { max: 800 } } });
  });

  test('says that the lens lowered the format', async () => {
    const { monitor, changeSettings } = await connectWithLenses();

    await changeSettings({ zoom: 0.5, fps: 50 });

    expect(monitor.getSession()).toMatchObject({ settings: { fps: 25 }, settingsStatus: { formatLimit: 'lens' } });
  });

  test('loses no value that the lens lacks', async () => {
    const { monitor, changeSettings } = await connectWithLenses();
    await changeSettings({ zoom: 0.5, fps: 60, focus: 0.3 });

    await changeSettings({ zoom: 1 });

    expect(monitor.getSession().settings).toMatchObject({ fps: 60, focus: 0.3 });
  });

  test('waits during a recording, and says so', async () => {
    const { monitor, changeSettings } = await recordWithLenses();

    await changeSettings({ zoom: 0.5 });

    expect(monitor.getSession()).toMatchObject({
      recordingPhase: 'recording',
      settings: { zoom: 1 },
      settingsStatus: { pendingZoom: 0.5 },
    });
  });

  test('zooms the current lens in the meantime', async () => {
    const { camera, changeSettings } = await recordWithLenses();

    await changeSettings({ zoom: 4 });

    expect(camera.fakes.camera).toMatchObject({ captureConfig: { lensId: 'main' }, controls: { zoom: 4 } });
  });

  test('changes the lens when the recording ends', async () => {
    const { camera, changeSettings, stopRecording } = await recordWithLenses();
    await changeSettings({ zoom: 0.5 });

    await stopRecording();

    expect(camera.fakes.camera.captureConfig?.lensId).toBe('ultraWide');
  });
});

describe('stabilization', () => {
  test('is off by default', async () => {
    const { camera, clock } = await connectWithLenses();

    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera.captureConfig?.isStabilized).toBe(false);
  });

  test('is neither offered nor applied in a format that lacks it', async () => {
    const { monitor, changeSettings } = await connectWithLenses();

    await changeSettings({ isStabilized: true, resolution: '4K' });

    expect(monitor.getSession()).toMatchObject({
      settings: { isStabilized: false },
      capabilities: { hasStabilization: false },
    });
  });

  test('needs Pro', async () => {
    const phones = await connectPhones();

    await createSettingsChanger(phones)({ isStabilized: true });

    expect(phones.monitor.getSession().notices).toMatchObject([{ reason: 'proRequired' }]);
  });

  test('waits during a recording, and says so', async () => {
    const { monitor, changeSettings } = await recordWithLenses();

    await changeSettings({ isStabilized: true });

    expect(monitor.getSession()).toMatchObject({
      settings: { isStabilized: false },
      settingsStatus: { isStabilizationPending: true },
    });
  });

  test('starts when the recording ends', async () => {
    const { camera, changeSettings, stopRecording } = await recordWithLenses();
    await changeSettings({ isStabilized: true });

    await stopRecording();

    expect(camera.fakes.camera.captureConfig?.isStabilized).toBe(true);
  });
});

describe('a camera that requires a restart', () => {
  test('is not restarted before its recording ends', async () => {
    const { camera, stopRecording, clock } = await recordWithLenses();
    const startCapture = jest.spyOn(camera.fakes.camera, 'startCapture');

    camera.fakes.camera.requireRestart();
    await clock.advanceTime(5000);
    const restartCountInRecording = startCapture.mock.calls.length;
    await stopRecording();

    expect([restartCountInRecording, startCapture.mock.calls.length]).toEqual([0, 1]);
  });

  test('is tried until it starts, and gets its controls back', async () => {
    const { camera, clock, changeSettings } = await connectWithLenses();
    await changeSettings({ wbKelvin: 3200 });
    camera.fakes.camera.failures.startCapture = 'ERR_CAMERA_UNAVAILABLE';
    camera.fakes.camera.controls = null;
    camera.fakes.camera.requireRestart();
    await clock.advanceTime(5000);

    camera.fakes.camera.failures = {};
    await clock.advanceTime(2000);

    expect(camera.fakes.camera.controls).toMatchObject({ wbKelvin: 3200 });
  });
});

describe('a tapped focus point', () => {
  const POINT = { x: 0.9, y: 0.1 };

  async function holdPoint() {
    const phones = await connectWithLenses();
    phones.monitor.controller.focusAtPoint(POINT);
    await phones.clock.advanceTime(ROUND_TRIP_MS);
    return phones;
  }

  test('is reported to the monitor', async () => {
    const { monitor } = await holdPoint();

    expect(monitor.getSession().settings.focusPoint).toEqual(POINT);
  });

  test('is released by automatic focus', async () => {
    const { camera, monitor, changeSettings } = await holdPoint();

    await changeSettings({ focus: null });

    expect([camera.fakes.camera.focusPoint, monitor.getSession().settings.focusPoint]).toEqual([null, null]);
  });

  test('is held again after capture restarts', async () => {
    const { camera, changeSettings } = await holdPoint();

    await changeSettings({ fps: 25 });

    expect(camera.fakes.camera.focusPoint).toEqual(POINT);
  });

  test('is focused again by a second tap', async () => {
    const { camera, monitor, clock } = await holdPoint();
    const focusAtPoint = jest.spyOn(camera.fakes.camera, 'focusAtPoint');

    monitor.controller.focusAtPoint(POINT);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(focusAtPoint).toHaveBeenCalledTimes(1);
  });
});

test('a photo in a video-only format is refused with that reason', async () => {
  const phones = await createPhones();
  const formats = [{ resolution: '1080p', fps: 30, isVideoOnly: true }];
  phones.camera.fakes.camera.capabilities = { ...FULL_CAPABILITIES, formats };
  await pairPhones(phones);

  phones.monitor.controller.takePhoto();
  await phones.clock.advanceTime(ROUND_TRIP_MS);

  expect(phones.monitor.getSession().notices).toMatchObject([{ reason: 'photoUnavailable' }]);
});

test.each([
  [false, true],
  [true, false],
])('with isPro %s, capture starts with isWatermarked %s', async (isPro, isWatermarked) => {
  const { camera } = await connectAndRecord({ isPro });

  expect(camera.fakes.camera.captureConfig).toMatchObject({ isWatermarked });
});
