import { PlatformError } from '@/services/platform/PlatformError';
import { connectAndRecord, connectPhones, createPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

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

  test('a file that native code saved just before Stop is reported as saved, although its event is late', async () => {
    const { camera, monitor, clock } = await connectAndRecord();
    jest.spyOn(camera.fakes.camera, 'stopRecording').mockImplementation(async () => {
      clock.startTimeout(0, () => camera.fakes.camera.abortRecording('storage'));
      throw new PlatformError('ERR_RECORDING_FAILED', 'No recording is active');
    });

    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().lastRecording).toMatchObject({
      endReason: 'storage',
      galleryUri: 'gallery://videos/1',
    });
  });

  test('touches while the camera fails to open do not delay the answer to Record', async () => {
    const phones = await createPhones();
    const { camera, monitor, clock } = phones;
    Object.assign(camera.fakes.camera, { callDurationMs: 5_000, failures: { startCapture: 'ERR_CAMERA_UNAVAILABLE' } });
    await pairPhones(phones);
    for (let touchCount = 0; touchCount < 20; touchCount++) {
      monitor.controller.reportActivity();
      await clock.advanceTime(1_000);
    }

    monitor.controller.startRecording();
    await clock.advanceTime(15_000 + ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', notices: [{ reason: 'failed' }] });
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

test('the record control cancels a photo countdown and starts nothing', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  monitor.controller.changeSettings({ timerSec: 3 });
  monitor.controller.takePhoto();
  await clock.advanceTime(1_000);

  monitor.controller.toggleRecording();
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(camera.getSession()).toMatchObject({ countdown: null, recordingPhase: 'idle' });
});
