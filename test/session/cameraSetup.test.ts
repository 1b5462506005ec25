import { connectPhones, createPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { createPairedPhones } from '@/test/createPairedPhones';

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

  test('opens the camera with the notification text in the chosen language', async () => {
    const { camera } = await createPhones();
    const openCamera = jest.spyOn(camera.fakes.camera, 'open');
    await camera.runtime.preferences.updateSection('app', { language: 'de' });

    await camera.controller.openSetup();

    expect(openCamera).toHaveBeenCalledWith({
      channelName: 'Kamera und Spiegelung',
      title: 'Dieses Handy ist die Kamera',
      body: 'Tippe, um Viewpair zu öffnen.',
    });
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

  test('a camera that finishes opening after this phone became a monitor leaves its controls unchanged', async () => {
    const phones = await createPhones();
    const { fakes, runtime } = phones.monitor;
    fakes.camera.callDurationMs = 5_000;
    void runtime.cameraController.openSetup();
    await phones.clock.advanceTime(100);
    void runtime.cameraController.disconnect();

    await pairPhones(phones);
    await phones.clock.advanceTime(15_000);

    expect(phones.monitor.getSession().capabilities).toMatchObject({ maxZoom: 8 });
  });

  test("does not ask for USB access again when Android's dialog returns to the app", async () => {
    const { camera, clock } = await createPhones();
    await clock.advanceUntilResolved(camera.controller.openSetup());
    await clock.advanceUntilResolved(camera.controller.selectTransport('usb'));

    camera.system.setForeground(false);
    camera.system.setForeground(true);
    await clock.advanceTime(1_000);

    expect(camera.networkPhone.usbPort.openCount).toBe(1);
  });

  test('shows the selected transport again after a session on another one', async () => {
    const { camera, monitor, clock } = await createPairedPhones();
    await camera.controller.openSetup();
    await clock.advanceUntilResolved(camera.controller.selectTransport('usb'));
    await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));
    monitor.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);

    await camera.controller.openSetup();

    expect(camera.getSession().transport).toBe('usb');
  });

  test.each([
    [true, 48_000],
    [false, null],
  ])('an iPhone whose storage consent is %s reports storageFreeMb %s', async (isGranted, storageFreeMb) => {
    const { camera, monitor, clock } = await connectPhones({ camera: { platform: 'ios' } });

    void camera.controller.answerStorageConsent(isGranted);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().cameraStatus.storageFreeMb).toBe(storageFreeMb);
  });

  test('an iPhone reports no storageFreeMb before its user has answered', async () => {
    const { monitor, clock } = await connectPhones({ camera: { platform: 'ios' } });

    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().cameraStatus.storageFreeMb).toBeNull();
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
