import { connectPhones } from '@/test/connectPhones';
import { crashAndReopenCamera } from '@/test/restartPhones';
import { recordTake } from '@/test/takes/recordTake';

async function restartCameraDuringTransfer(platform: 'android' | 'ios') {
  const phones = await connectPhones({ camera: { platform } });
  const { monitor, clock, network } = phones;
  network.bitsPerSecond = 1_500_000;
  const take = await recordTake(phones, 10_000);
  const getSoundStatus = () => monitor.stores.replay.getState().mediaByTakeId[take.id].soundStatus;
  expect(getSoundStatus()).toBe('loading');

  const camera = await crashAndReopenCamera(phones);
  await clock.advanceUntilResolved(monitor.controller.restartSession());
  await clock.advanceTime(20_000);
  return { camera, monitor, soundStatus: getSoundStatus() };
}

test.each([
  ['android', 'ready'],
  ['ios', 'unavailable'],
] as const)('after a restart of an %s camera, the sound of its last take is %s', async (platform, expectedStatus) => {
  const { soundStatus } = await restartCameraDuringTransfer(platform);

  expect(soundStatus).toBe(expectedStatus);
});

test('neither phone logs an error for a sound that an iPhone can no longer read', async () => {
  const { camera, monitor } = await restartCameraDuringTransfer('ios');

  expect([...camera.system.loggedErrors, ...monitor.system.loggedErrors]).toEqual([]);
});
