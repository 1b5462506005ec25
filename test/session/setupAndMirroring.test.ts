import { getSessionScreen } from '@/stores/sessionStore';
import { connectPhones, createPhones, pairPhones, ROUND_TRIP_MS, showPairingCode } from '@/test/connectPhones';

describe('Camera setup', () => {
  test.each(['camera', 'microphone', 'gallery'] as const)(
    'shows no QR code without the %s permission',
    async (permission) => {
      const { camera } = await createPhones();
      camera.system.permissionStatuses[permission] = 'denied';

      await camera.controller.openSetup();

      expect(camera.stores.cameraRole.getState().preparation).toEqual({ status: 'permissionDenied', permission });
      expect(camera.stores.advertising.getState().pairingCode).toBeNull();
    },
  );

  test('continues when the permission was granted in system settings', async () => {
    const { camera, clock } = await createPhones();
    camera.system.permissionStatuses.microphone = 'denied';
    await camera.controller.openSetup();

    camera.system.permissionStatuses.microphone = 'granted';
    camera.system.setForeground(true);
    await clock.advanceTime(100);

    expect(camera.stores.advertising.getState().status).toBe('waiting');
  });

  test('needs no notification permission', async () => {
    const phones = await createPhones();
    phones.camera.system.permissionStatuses.notifications = 'denied';

    await pairPhones(phones);

    expect(phones.camera.getSession().connectionState).toBe('live');
  });

  test('reports a camera that cannot be opened', async () => {
    const { camera } = await createPhones();
    camera.fakes.camera.failures.open = 'ERR_CAMERA_UNAVAILABLE';

    await camera.controller.openSetup();

    expect(camera.stores.cameraRole.getState().preparation).toEqual({ status: 'failed' });
  });

  test('closes a camera that finishes opening after the user has left', async () => {
    const { camera, clock, network } = await createPhones();
    camera.fakes.camera.callDurationMs = 500;
    void camera.controller.openSetup();
    await clock.advanceTime(100);

    await clock.advanceUntilResolved(camera.controller.disconnect());

    expect([camera.fakes.camera.isOpen, network.openListenerCount]).toEqual([false, 0]);
  });

  test.each([
    [true, 48_000],
    [false, null],
  ])('an iPhone whose storage consent is %s reports storageFreeMb %s', async (isGranted, storageFreeMb) => {
    const phones = await createPhones({ camera: { platform: 'ios' } });
    await phones.camera.controller.openSetup();
    expect(phones.camera.stores.cameraRole.getState().preparation.status).toBe('storageConsentRequired');

    await phones.clock.advanceUntilResolved(phones.camera.controller.answerStorageConsent(isGranted));
    await pairPhones(phones);

    expect(phones.monitor.getSession().cameraStatus?.storageFreeMb).toBe(storageFreeMb);
  });

  test('an iPhone that does not share its storage still enforces the storage rule', async () => {
    const phones = await createPhones({ camera: { platform: 'ios' } });
    await phones.camera.runtime.preferences.updateSection('app', { sharesFreeStorage: false });
    phones.camera.system.setStatus({ storageFreeMb: 300 });
    await pairPhones(phones);

    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    expect(phones.monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'storage' }]);
  });
});

describe('screen mirroring', () => {
  test('stays in setup when capture is refused', async () => {
    const phones = await createPhones();
    await showPairingCode(phones);
    phones.camera.fakes.screenCapture.grantsConsent = false;

    await phones.clock.advanceUntilResolved(phones.camera.controller.selectMode('mirror'));

    expect(getSessionScreen(phones.camera.getSession())).toBe('cameraSetup');
    expect(phones.camera.stores.cameraRole.getState().preparation).toEqual({ status: 'captureRefused' });
  });

  test('leaves the camera and microphone to the other app', async () => {
    const { camera } = await connectPhones({ mode: 'mirror' });

    expect(camera.fakes.camera.isOpen).toBe(false);
  });

  test.each([
    [false, 720],
    [true, 1080],
  ])('with isPro %s streams at %ip', async (isPro, shortSidePx) => {
    const { camera } = await connectPhones({ mode: 'mirror', isPro });

    expect(camera.fakes.screenCapture.streamFormat?.shortSidePx).toBe(shortSidePx);
  });

  test('refuses to record', async () => {
    const { monitor, clock } = await connectPhones({ mode: 'mirror' });

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'unsupported' }]);
  });

  test('never rests', async () => {
    const { monitor, clock } = await connectPhones({ mode: 'mirror' });

    await clock.advanceTime(130_000);

    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', captureState: 'active' });
  });

  test('follows 10 rotations in one session, with one consent prompt', async () => {
    const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });
    const { sessionId } = monitor.getSession();
    const widths = [];

    for (let rotationIndex = 0; rotationIndex < 10; rotationIndex++) {
      camera.fakes.screenCapture.setPortrait(rotationIndex % 2 === 0);
      await clock.advanceTime(1_000);
      widths.push(monitor.stores.video.getState().frameLayout?.width);
    }

    expect(widths).toEqual([720, 1280, 720, 1280, 720, 1280, 720, 1280, 720, 1280]);
    expect([monitor.getSession().sessionId, camera.fakes.screenCapture.consentPromptCount]).toEqual([sessionId, 1]);
  });

  test('tells the monitor that the phone is locked', async () => {
    const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });

    camera.fakes.screenCapture.setLocked(true);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().captureState).toBe('screenLocked');
  });

  test('tells both phones when the system stops the capture', async () => {
    const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });

    camera.fakes.screenCapture.stopFromSystem();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().endReason).toBe('mirroringStopped');
    expect(camera.stores.cameraRole.getState().preparation.status).toBe('mirroringStopped');
  });

  test('encodes nothing before a monitor is authenticated', async () => {
    const phones = await createPhones();

    await showPairingCode(phones, { mode: 'mirror' });
    await phones.clock.advanceTime(5_000);

    expect(phones.camera.fakes.screenCapture.packetCount).toBe(0);
  });

  test.each([
    [119_000, true],
    [121_000, false],
  ])('after %i ms without a monitor, isOpen is %s', async (waitMs, isOpen) => {
    const phones = await createPhones();
    await showPairingCode(phones, { mode: 'mirror' });

    await phones.clock.advanceTime(waitMs);

    expect(phones.camera.fakes.screenCapture.isOpen).toBe(isOpen);
  });
});
