import { connectPhones } from '@/test/connectPhones';
import { createPairedPhones } from '@/test/createPairedPhones';

test.each(['camera', 'monitor'] as const)('the %s keeps no session state after leaving its role', async (role) => {
  const phones = await connectPhones({ isPro: true });
  const { controller, stores } = phones[role];

  void controller.disconnect();
  await phones.clock.advanceTime(5_000);

  for (const store of [stores.audio, stores.camera, stores.cameraRole, stores.connection, stores.tier, stores.video]) {
    expect(store.getState()).toEqual(store.getInitialState());
  }
});

test('the camera stops reading its status after leaving its role', async () => {
  const { camera, clock } = await connectPhones();
  await clock.advanceUntilResolved(camera.controller.disconnect());
  const getStatus = jest.spyOn(camera.runtime.platform.systemStatus, 'getStatus');

  await clock.advanceTime(5_000);

  expect(getStatus).not.toHaveBeenCalled();
});

test('a camera that enters its role again while the previous one closes can record', async () => {
  const { camera, monitor, clock } = await createPairedPhones();
  void camera.controller.disconnect();
  await clock.advanceTime(0);

  await clock.advanceUntilResolved(camera.controller.openSetup());
  await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));
  monitor.controller.startRecording();
  await clock.advanceTime(1_000);

  expect(camera.fakes.camera.isRecording).toBe(true);
});
