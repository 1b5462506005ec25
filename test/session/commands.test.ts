import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

describe('settings', () => {
  test('a change on the monitor reaches the camera hardware', async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });
    const changes = { zoom: 2.5, evBias: -1, focus: 0.25, wbKelvin: 3200, aeLock: true, awbLock: true };

    monitor.controller.changeSettings(changes);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera.controls).toMatchObject(changes);
  });

  test('the monitor shows a change before the camera answers', async () => {
    const { monitor } = await connectPhones({ isPro: true });

    monitor.controller.changeSettings({ zoom: 3 });

    expect(monitor.getSession().settings.zoom).toBe(3);
  });

  test('a burst of slider values sends only the first and the newest', async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });
    const applyControls = jest.spyOn(camera.fakes.camera, 'applyControls');

    for (const zoom of [2, 3, 4, 5]) monitor.controller.changeSettings({ zoom });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(applyControls.mock.calls.map(([{ zoom }]) => zoom)).toEqual([2, 5]);
  });

  test('the monitor shows the value that the camera clamped', async () => {
    const { monitor, clock } = await connectPhones({ isPro: true });

    monitor.controller.changeSettings({ zoom: 50 });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().settings.zoom).toBe(8);
  });

  test('a format change during a recording is refused', async () => {
    const { monitor, clock } = await connectAndRecord();

    monitor.controller.changeSettings({ resolution: '720p' });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      settings: { resolution: '1080p' },
      notices: [{ kind: 'commandRefused', reason: 'recording' }],
    });
  });

  test('a format that the hardware rejects is replaced by the previous one', async () => {
    const { camera, monitor, clock } = await connectPhones();
    const startCapture = camera.fakes.camera.startCapture.bind(camera.fakes.camera);
    jest
      .spyOn(camera.fakes.camera, 'startCapture')
      .mockImplementation((format) => (format.fps === 60 ? Promise.reject(new Error('fps 60')) : startCapture(format)));

    monitor.controller.changeSettings({ fps: 60 });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      settings: { fps: 30 },
      captureState: 'active',
      notices: [{ kind: 'commandRefused', reason: 'failed' }],
    });
  });

  test('a focus tap replaces manual focus', async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });
    monitor.controller.changeSettings({ focus: 0.2 });

    monitor.controller.focusAtPoint({ x: 0.25, y: 0.75 });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera).toMatchObject({ controls: { focus: null }, focusPoint: { x: 0.25, y: 0.75 } });
  });
});

describe('recording', () => {
  test('a repeated record.start changes nothing', async () => {
    const { camera, monitor, clock } = await connectPhones();

    monitor.controller.startRecording();
    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.gallery.startedRecordingCount).toBe(1);
  });

  test('a repeated record.stop changes nothing', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    monitor.controller.stopRecording();
    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.fakes.camera.contractViolations).toEqual([]);
    expect(camera.gallery.videos).toHaveLength(1);
  });

  test('Stop during a slow start saves that recording', async () => {
    const { camera, monitor, clock } = await connectPhones();
    camera.fakes.camera.callDurationMs = 400;

    monitor.controller.startRecording();
    await clock.advanceTime(100);
    monitor.controller.stopRecording();
    await clock.advanceTime(2_000);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', lastRecording: { endReason: 'user' } });
  });

  test('a recording that the hardware cannot start is refused', async () => {
    const { camera, monitor, clock } = await connectPhones();
    camera.fakes.camera.failures.startRecording = 'ERR_RECORDING_FAILED';

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', notices: [{ reason: 'failed' }] });
  });

  test('a failed save is reported without a galleryUri', async () => {
    const { camera, monitor, clock } = await connectAndRecord();
    camera.fakes.camera.failures.stopRecording = 'ERR_GALLERY_FAILED';

    monitor.controller.stopRecording();
    await clock.advanceTime(60_000);

    expect(monitor.getSession().notices).toMatchObject([{ recording: { endReason: 'error', galleryUri: null } }]);
  });

  test('the confirmation of a saved recording disappears after 5 s', async () => {
    const { monitor, clock } = await connectAndRecord();

    monitor.controller.stopRecording();
    await clock.advanceTime(5_000 + ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([]);
  });

  test('only the monitor vibrates', async () => {
    const { camera, monitor } = await connectAndRecord();

    expect([camera.system.hapticEffects, monitor.system.hapticEffects]).toEqual([[], ['record']]);
  });
});

describe('retake', () => {
  test('confirms the saved take with its length', async () => {
    const { monitor, clock } = await connectAndRecord();
    await clock.advanceTime(48_000);

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toMatchObject([{ recording: { takeNumber: 1, durationSec: 48 } }]);
  });

  test('records the next take on both phones', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    const expectedSession = { recordingPhase: 'recording', takeNumber: 2 };
    expect([camera.getSession(), monitor.getSession()]).toMatchObject([expectedSession, expectedSession]);
  });

  test('Stop while the previous take is being saved prevents the next one', async () => {
    const { camera, monitor, clock } = await connectAndRecord();
    camera.fakes.camera.callDurationMs = 400;

    monitor.controller.retakeRecording();
    await clock.advanceTime(100);
    monitor.controller.stopRecording();
    await clock.advanceTime(2_000);

    expect(camera.gallery.startedRecordingCount).toBe(1);
  });
});

describe('photos', () => {
  test('a photo taken while recording is confirmed with its thumbnail', async () => {
    const { monitor, clock } = await connectAndRecord();

    monitor.controller.takePhoto();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'photoSaved', thumbnailBase64: '/9j/2Q==' }]);
  });

  test('a photo that the gallery rejects is refused with reason gallery', async () => {
    const { camera, monitor, clock } = await connectPhones();
    camera.fakes.camera.failures.takePhoto = 'ERR_GALLERY_FAILED';

    monitor.controller.takePhoto();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'gallery' }]);
  });
});

describe('timer', () => {
  async function connectWithTimer(timerSec: 3 | 10) {
    const phones = await connectPhones({ isPro: true });
    phones.monitor.controller.changeSettings({ timerSec });
    await phones.clock.advanceTime(ROUND_TRIP_MS);
    return phones;
  }

  test.each([3, 10] as const)('a recording starts after %i s', async (timerSec) => {
    const { monitor, clock } = await connectWithTimer(timerSec);

    monitor.controller.startRecording();
    await clock.advanceTime(timerSec * 1000 - 1);
    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', countdown: { action: 'record' } });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'recording', countdown: null });
  });

  test('a photo is taken after the timer', async () => {
    const { camera, monitor, clock } = await connectWithTimer(3);

    monitor.controller.takePhoto();
    await clock.advanceTime(2_999);
    expect(camera.gallery.photoCount).toBe(0);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.gallery.photoCount).toBe(1);
  });

  test('a cancelled countdown records nothing', async () => {
    const { camera, monitor, clock } = await connectWithTimer(3);
    monitor.controller.startRecording();
    await clock.advanceTime(1_000);

    monitor.controller.cancelCountdown();
    await clock.advanceTime(5_000);

    expect(camera.gallery.startedRecordingCount).toBe(0);
  });

  test('a countdown continues on the camera without the link', async () => {
    const { camera, monitor, clock } = await connectWithTimer(10);
    monitor.controller.startRecording();
    await clock.advanceTime(1_000);

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(10_000);

    expect(camera.getSession().recordingPhase).toBe('recording');
  });
});
