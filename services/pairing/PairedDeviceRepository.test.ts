import { toBase64 } from '@exodus/bytes/base64.js';

import { createAppStores } from '@/services/createAppStores';
import { PairedDeviceRepository } from '@/services/pairing/PairedDeviceRepository';
import { createPairedFixture } from '@/test/link/createLinkFixture';

async function reloadRepository({ platform, deviceId }) {
  const stores = createAppStores({ id: deviceId, name: 'Desk phone' });
  const repository = new PairedDeviceRepository({ platform, stores }, stores.pairedDevices);
  await repository.load();
  return { repository, devices: stores.pairedDevices.getState().devices };
}

test('lists a pair after a restart', async () => {
  const { camera, monitor } = await createPairedFixture();

  const { devices } = await reloadRepository(monitor);

  expect(devices).toEqual([
    {
      id: camera.deviceId,
      name: 'Tripod phone',
      lastRole: 'camera',
      lastTransport: 'wifi',
      lastSeen: '2027-01-15T12:00:00.000Z',
      supportsDirectWifi: true,
    },
  ]);
});

test('lists the most recently seen phone first', async () => {
  const { monitor, addPhone, waitFor, disconnectMonitor } = await createPairedFixture();
  await disconnectMonitor();
  const secondCamera = addPhone('Second camera');
  await secondCamera.showCode();

  await waitFor(monitor.scanCode(secondCamera.getPayload()));

  expect(monitor.getPairNames()).toEqual(['Second camera', 'Tripod phone']);
});

test.each([
  ['android', 'ios', true],
  ['ios', 'ios', true],
  ['ios', 'android', false],
])('an %s camera on an %s monitor has supportsDirectWifi %s', async (cameraPlatform, monitorPlatform, expected) => {
  const { camera, monitor } = await createPairedFixture({ cameraPlatform, monitorPlatform });

  expect(monitor.pairedDevices.getPair(camera.deviceId).supportsDirectWifi).toBe(expected);
});

test('keeps the shared secret and the passphrase out of ordinary storage', async () => {
  const { camera, monitor, payload } = await createPairedFixture({ transport: 'direct' });
  const sharedSecret = await monitor.pairedDevices.keychain.getSharedSecret(camera.deviceId);

  const storedText = [...camera.platform.storage.items, ...monitor.platform.storage.items].join();

  expect(storedText).not.toContain(toBase64(sharedSecret));
  expect(storedText).not.toContain(payload.passphrase);
});

test('loads the other pairs when one record is damaged', async () => {
  const { monitor } = await createPairedFixture();
  monitor.platform.storage.items.set('pairs/damaged', '{"version":1,"da');

  const { devices } = await reloadRepository(monitor);

  expect(devices).toMatchObject([{ name: 'Tripod phone' }]);
});

test('does not read the keychain entries of an earlier installation', async () => {
  const { camera, monitor } = await createPairedFixture();

  const { repository } = await reloadRepository({ ...monitor, deviceId: '33333333-3333-4333-8333-333333333333' });

  expect(await repository.keychain.getSharedSecret(camera.deviceId)).toBeNull();
});

describe('forgetDevice', () => {
  test('removes every stored item of the phone', async () => {
    const { camera, monitor } = await createPairedFixture();

    await monitor.pairedDevices.forgetDevice(camera.deviceId);

    const keys = [...monitor.platform.storage.items.keys(), ...monitor.platform.secretStorage.items.keys()];
    expect(keys.filter((key) => key.includes(camera.deviceId))).toEqual([]);
    expect(monitor.getPairNames()).toEqual([]);
  });

  test.each(['camera', 'monitor'])('is not undone by a handshake in progress on the %s', async (role) => {
    const fixture = await createPairedFixture({ delayMs: 10 });
    const { camera, monitor, clock, waitFor } = fixture;
    await fixture.disconnectMonitor();
    const connecting = Promise.allSettled([monitor.connectToCamera(camera)]);
    // Both proofs have been verified, and the monitor's device.info is in flight.
    await clock.advanceTime(65);

    await fixture[role].pairedDevices.forgetDevice((role === 'camera' ? monitor : camera).deviceId);
    await waitFor(connecting);

    expect(fixture[role].getPairNames()).toEqual([]);
  });

  test('emits onForget', async () => {
    const { camera, monitor } = await createPairedFixture();
    const onForget = jest.fn();
    monitor.pairedDevices.onForget(onForget);

    await monitor.pairedDevices.forgetDevice(camera.deviceId);

    expect(onForget.mock.calls).toEqual([[camera.deviceId]]);
  });

  test.each(['storage', 'secretStorage'])('rejects and keeps the phone listed when %s fails', async (storageName) => {
    const { camera, monitor } = await createPairedFixture();
    monitor.platform[storageName].failsWrites = true;

    await expect(monitor.pairedDevices.forgetDevice(camera.deviceId)).rejects.toThrow('removeItem failed');

    expect(monitor.getPairNames()).toEqual(['Tripod phone']);
  });
});
