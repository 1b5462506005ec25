import * as fc from 'fast-check';

import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

const OTHER_SECRET = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=';
const HANDSHAKE_FRAMES = [
  'monitor hello',
  'camera hello',
  'monitor proof',
  'camera proof',
  'monitor device.info',
  'camera device.info',
  'monitor video hello',
  'camera video hello',
  'monitor video proof',
  'camera video proof',
];

/** The number of bytes on the wire up to the end of each frame of a first pairing. */
const endOffsetsByFrame = {};

beforeAll(async () => {
  const { camera, monitor, network, waitFor } = createLinkFixture();
  const writes = network.captureWrites();
  await camera.showCode();
  await waitFor(monitor.scanCode(camera.getPayload()));
  let offset = 0;
  HANDSHAKE_FRAMES.forEach((frameName, index) => (endOffsetsByFrame[frameName] = offset += writes[index].bytes.length));
});

/** Both phones have stored the shared secret, but the monitor's first encrypted message never arrives. */
async function createAbandonedPairing() {
  const fixture = createLinkFixture();
  const { camera, monitor, network, clock, waitFor } = fixture;
  await camera.showCode();
  const payload = camera.getPayload();
  network.dropAfterBytes(endOffsetsByFrame['camera proof'] + 1);
  const attempt = new AbortController();
  clock.startTimeout(100, () => attempt.abort());
  await waitFor(Promise.allSettled([monitor.scanCode(payload, attempt.signal)]));
  return { ...fixture, payload };
}

test('both phones list each other after a scan', async () => {
  const { camera, monitor } = await createPairedFixture();

  expect([camera.getPairNames(), monitor.getPairNames()]).toEqual([['Desk phone'], ['Tripod phone']]);
});

test.each([
  ['camera', 'monitor'],
  ['monitor', 'camera'],
])('pairs when the %s hosts the hotspot with its Wi-Fi switch off', async (hostRole, clientRole) => {
  const fixture = createLinkFixture();
  const { camera, monitor, waitFor } = fixture;
  fixture[hostRole].network.setWifiEnabled(false);
  fixture[hostRole].network.setHotspotRole('host');
  fixture[clientRole].network.setHotspotRole('client');
  await camera.showCode();

  await waitFor(monitor.scanCode(camera.getPayload()));

  expect([camera.getStatus(), monitor.getPairNames()]).toEqual(['waiting', ['Tripod phone']]);
});

test('pairing again replaces the shared secret', async () => {
  const { camera, monitor, waitFor, disconnectMonitor } = await createPairedFixture();
  const getSharedSecret = () => monitor.pairedDevices.keychain.getSharedSecret(camera.deviceId);
  const firstSecret = await getSharedSecret();
  await disconnectMonitor();

  await waitFor(monitor.scanCode(camera.getPayload()));

  expect(await getSharedSecret()).not.toEqual(firstSecret);
});

test.each(['storage', 'secretStorage'])("reports saveFailed when the monitor's %s fails", async (storageName) => {
  const { camera, monitor, waitFor } = createLinkFixture();
  await camera.showCode();
  monitor.platform[storageName].failsWrites = true;

  await expect(waitFor(monitor.scanCode(camera.getPayload()))).rejects.toMatchObject({ reason: 'saveFailed' });
});

test.each(['storage', 'secretStorage'])("lists no pair when the camera's %s fails", async (storageName) => {
  const { camera, monitor, waitFor } = createLinkFixture();
  await camera.showCode();
  camera.platform[storageName].failsWrites = true;

  await waitFor(Promise.allSettled([monitor.scanCode(camera.getPayload())]));

  expect([camera.getPairNames(), monitor.getPairNames()]).toEqual([[], []]);
});

describe('a tampered code', () => {
  test.each([{ secret: OTHER_SECRET }, { deviceId: '33333333-3333-4333-8333-333333333333' }])(
    'is invalid with %o',
    async (changes) => {
      const { camera, monitor, waitFor } = createLinkFixture();
      await camera.showCode();

      const scanning = monitor.scanCode({ ...camera.getPayload(), ...changes });

      await expect(waitFor(scanning)).rejects.toMatchObject({ reason: 'invalid' });
    },
  );

  test('leaves an existing pair working', async () => {
    const { camera, monitor, waitFor, disconnectMonitor } = await createPairedFixture();
    await disconnectMonitor();
    const scanning = monitor.scanCode({ ...camera.getPayload(), secret: OTHER_SECRET });
    await expect(waitFor(scanning)).rejects.toMatchObject({ reason: 'invalid' });

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.peer.name).toBe('Tripod phone');
  });
});

describe('the QR secret', () => {
  test('is replaced after a pairing', async () => {
    const { camera, payload } = await createPairedFixture();

    expect(camera.getPayload().secret).not.toBe(payload.secret);
  });

  test('is never stored', async () => {
    const { camera, monitor, payload } = await createPairedFixture();

    const keychainText = [...camera.platform.secretStorage.items, ...monitor.platform.secretStorage.items].join();

    expect(keychainText).not.toContain(payload.secret);
  });

  test.each([false, true])('is invalid after setPairingOpen(%s)', async (isOpen) => {
    const { camera, monitor, waitFor } = createLinkFixture();
    await camera.showCode();
    const payload = camera.getPayload();

    camera.advertiser.setPairingOpen(isOpen);

    await expect(waitFor(monitor.scanCode(payload))).rejects.toMatchObject({ reason: 'invalid' });
  });

  test('admits one of two monitors that scan it at the same time', async () => {
    const { camera, monitor, addPhone, waitFor } = createLinkFixture();
    await camera.showCode();
    const payload = camera.getPayload();

    const results = await waitFor(Promise.allSettled([monitor.scanCode(payload), addPhone('Other').scanCode(payload)]));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(camera.getPairNames()).toHaveLength(1);
  });
});

describe('an abandoned pairing', () => {
  test('leaves the code valid for another monitor', async () => {
    const { camera, payload, addPhone, waitFor } = await createAbandonedPairing();

    await waitFor(addPhone('Other').scanCode(payload));

    expect(camera.getPairNames()).toEqual(['Other']);
  });

  test('cannot be completed after pairing has closed', async () => {
    const { camera, monitor, payload, waitFor } = await createAbandonedPairing();

    camera.advertiser.setPairingOpen(false);

    await expect(waitFor(monitor.scanCode(payload))).rejects.toMatchObject({ reason: 'invalid' });
  });
});

describe('one scan pairs the phones although the link drops', () => {
  async function expectPairingDespiteDrop(byteCount) {
    const { camera, monitor, network, waitFor } = createLinkFixture();
    await camera.showCode();
    network.dropAfterBytes(byteCount);

    await waitFor(monitor.scanCode(camera.getPayload()));

    expect([camera.getPairNames(), monitor.getPairNames()]).toEqual([['Desk phone'], ['Tripod phone']]);
  }

  test.each(HANDSHAKE_FRAMES)('one byte before the end of the %s', (frameName) =>
    expectPairingDespiteDrop(endOffsetsByFrame[frameName] - 1),
  );

  test.each(HANDSHAKE_FRAMES)('at the end of the %s', (frameName) =>
    expectPairingDespiteDrop(endOffsetsByFrame[frameName]),
  );

  test('at any byte', () =>
    fc.assert(fc.asyncProperty(fc.nat(endOffsetsByFrame['camera video proof']), expectPairingDespiteDrop), {
      numRuns: 30,
    }));
});
