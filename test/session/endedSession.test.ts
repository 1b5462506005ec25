import { connectPhones } from '@/test/connectPhones';
import { createPairedPhones } from '@/test/createPairedPhones';

test('leaving a mirroring session on the monitor stops the screen capture', async () => {
  const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });

  monitor.controller.disconnect();
  await clock.advanceTime(1_000);

  expect(camera.fakes.screenCapture.isOpen).toBe(false);
});

test.each([
  [299_000, true],
  [301_000, false],
])('%i ms after the monitor left, a camera with its screen off is kept awake: %s', async (elapsedMs, isAwake) => {
  const { camera, monitor, clock } = await connectPhones();
  camera.controller.setScreenOff(true);

  monitor.controller.disconnect();
  await clock.advanceTime(elapsedMs);

  expect(camera.system.keepAwakeTags.has('session')).toBe(isAwake);
});

test('a camera that was allowed to sleep is kept awake in the next session', async () => {
  const { camera, monitor, clock } = await createPairedPhones();
  await clock.advanceTime(301_000);

  await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));

  expect(camera.system.keepAwakeTags.has('session')).toBe(true);
});
