import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';

const STATUS_POLL_MS = 1_000 + ROUND_TRIP_MS;

describe('starting a recording', () => {
  test.each([
    [{ storageFreeMb: 499 }, 'storage'],
    [{ thermalLevel: 3 as const }, 'thermal'],
    [{ batteryPercent: 5 }, 'battery'],
  ])('is refused at %j with reason %s', async (status, reason) => {
    const { camera, monitor, clock } = await connectPhones();
    camera.system.setStatus(status);

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      recordingPhase: 'idle',
      notices: [{ kind: 'commandRefused', reason }],
    });
  });

  test.each([
    { storageFreeMb: 500 },
    { thermalLevel: 2 as const },
    { batteryPercent: 6 },
    { batteryPercent: 5, isCharging: true },
    { batteryPercent: null },
  ])('succeeds at %j', async (status) => {
    const { camera, monitor, clock } = await connectPhones();
    camera.system.setStatus(status);

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().recordingPhase).toBe('recording');
  });
});

describe('a running recording', () => {
  const STOP_CONDITIONS = [
    [{ storageFreeMb: 199 }, 'storage'],
    [{ thermalLevel: 3 }, 'thermal'],
    [{ batteryPercent: 5 }, 'battery'],
  ] as const;

  test.each(STOP_CONDITIONS)('is saved at %j with endReason %s', async (status, endReason) => {
    const { camera, monitor, clock } = await connectAndRecord();

    camera.system.setStatus(status);
    await clock.advanceTime(STATUS_POLL_MS);

    expect(monitor.getSession().lastRecording).toMatchObject({ endReason, galleryUri: 'gallery://videos/1' });
  });

  test.each(STOP_CONDITIONS)('is saved at %j with endReason %s while the link is down', async (status, endReason) => {
    const { camera, monitor, clock } = await connectAndRecord();
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(40_000);

    camera.system.setStatus(status);
    await clock.advanceTime(STATUS_POLL_MS);

    expect(camera.getSession().lastRecording).toMatchObject({ endReason, galleryUri: 'gallery://videos/1' });
  });

  test.each([{ storageFreeMb: 200 }, { thermalLevel: 2 as const }, { batteryPercent: 6 }])(
    'continues at %j',
    async (status) => {
      const { camera, clock } = await connectAndRecord();

      camera.system.setStatus(status);
      await clock.advanceTime(STATUS_POLL_MS);

      expect(camera.getSession().recordingPhase).toBe('recording');
    },
  );

  test('is saved when the battery falls to 5% on a charger that cannot keep up', async () => {
    const { camera, clock } = await connectAndRecord();
    camera.system.setStatus({ batteryPercent: 6, isCharging: true });
    await clock.advanceTime(STATUS_POLL_MS);

    camera.system.setStatus({ batteryPercent: 5 });
    await clock.advanceTime(STATUS_POLL_MS);

    expect(camera.getSession().lastRecording?.endReason).toBe('battery');
  });
});

describe('thermal level 2', () => {
  async function recordAt60Fps() {
    const phones = await connectPhones();
    phones.monitor.controller.changeSettings({ fps: 60 });
    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);
    const setThermalLevel = async (thermalLevel: 0 | 1 | 2) => {
      phones.camera.system.setStatus({ thermalLevel });
      await phones.clock.advanceTime(ROUND_TRIP_MS);
    };
    return { ...phones, setThermalLevel };
  }

  test.each([
    [1, 60],
    [2, 30],
  ] as const)('level %i leaves a 60 fps recording at %i fps', async (thermalLevel, expectedFps) => {
    const { camera, setThermalLevel } = await recordAt60Fps();

    await setThermalLevel(thermalLevel);

    expect(camera.fakes.camera).toMatchObject({ isRecording: true, captureFormat: { fps: expectedFps } });
  });

  test('does not report a recording camera as stopped when it rejects the lower frame rate', async () => {
    const { camera, monitor, setThermalLevel } = await recordAt60Fps();
    camera.fakes.camera.failures.limitFrameRate = 'ERR_CONTROL_FAILED';

    await setThermalLevel(2);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'recording', captureState: 'active' });
  });

  test('leaves 24 fps unchanged', async () => {
    const { camera, monitor, clock } = await connectPhones();
    monitor.controller.changeSettings({ fps: 24 });

    camera.system.setStatus({ thermalLevel: 2 });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera.captureFormat?.fps).toBe(24);
  });

  test('halves the preview bitrate', async () => {
    const { camera, clock } = await connectPhones({ camera: { streamsAtFullRate: true } });
    await clock.advanceTime(5_000);
    expect(camera.fakes.camera.bitrateBps).toBe(4_000_000);

    camera.system.setStatus({ thermalLevel: 2 });
    await clock.advanceTime(1_000);

    expect(camera.fakes.camera.bitrateBps).toBe(2_000_000);
  });

  test('keeps 30 fps for the rest of the recording after the phone cools', async () => {
    const { camera, setThermalLevel } = await recordAt60Fps();
    await setThermalLevel(2);

    await setThermalLevel(0);

    expect(camera.fakes.camera.captureFormat?.fps).toBe(30);
  });

  test('still gives the heat as the reason for 30 fps after the phone cools', async () => {
    const { monitor, setThermalLevel } = await recordAt60Fps();
    await setThermalLevel(2);

    await setThermalLevel(0);

    expect(monitor.getSession().settingsStatus.formatLimit).toBe('thermal');
  });

  test('returns to 60 fps with the next recording after the phone cools', async () => {
    const { camera, monitor, clock, setThermalLevel } = await recordAt60Fps();
    await setThermalLevel(2);
    await setThermalLevel(0);

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera).toMatchObject({ isRecording: true, captureFormat: { fps: 60 } });
  });
});

describe('an interruption by the operating system', () => {
  test('saves the recording and tells the monitor why', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    camera.fakes.camera.setInterrupted(true);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      captureState: 'interrupted',
      lastRecording: { endReason: 'interrupted', galleryUri: 'gallery://videos/1' },
    });
  });

  test('refuses a new recording while it lasts', async () => {
    const { camera, monitor, clock } = await connectPhones();
    camera.fakes.camera.setInterrupted(true);

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'unavailable' }]);
  });
});

describe('recovery at launch', () => {
  test('puts a recording in the gallery after the app was killed 60 s into it', async () => {
    const { camera, clock } = await connectAndRecord();
    await clock.advanceTime(60_000);

    const relaunchedCamera = await restartPhone(camera);
    await clock.advanceTime(0);

    const [video] = relaunchedCamera.stores.recovery.getState().recoveredVideos;
    expect(Math.round(video.durationMs / 1000)).toBe(60);
  });

  test('saves a file that the gallery refused before', async () => {
    const { camera, clock } = await connectAndRecord();
    camera.fakes.camera.failures.stopRecording = 'ERR_GALLERY_FAILED';
    await camera.controller.stopRecording();

    await restartPhone(camera);
    await clock.advanceTime(0);

    expect(camera.gallery.videos).toHaveLength(1);
  });
});
