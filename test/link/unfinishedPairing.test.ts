import { Buffer } from 'node:buffer';
import { createHash, hkdfSync } from 'node:crypto';

import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

const CONTROL_FRAMES = [
  'monitor hello',
  'camera hello',
  'monitor auth',
  'camera auth',
  'monitor device.info',
  'camera device.info',
];

async function createDisconnectedPair() {
  const fixture = await createPairedFixture();
  await fixture.disconnectMonitor();
  return fixture;
}

/** Scans the paired camera again, and cancels while `frameName` is in flight. */
async function cancelRescan({ camera, monitor, network, clock, waitFor }, frameName) {
  const attempt = new AbortController();
  let frameIndex = 0;
  network.delayMs = 10;
  network.transformWrite = ({ bytes }) => {
    if (CONTROL_FRAMES[frameIndex++] === frameName) clock.startTimeout(1, () => attempt.abort());
    return bytes;
  };
  await expect(waitFor(monitor.scanCode(camera.getPayload(), attempt.signal))).rejects.toThrow('aborted');
  await clock.advanceTime(100);
}

/** A third phone that has proved the visible QR secret under the paired monitor's id. */
async function proveCodeAsOwner({ camera, monitor, connectClient }) {
  const client = await connectClient();
  const qrSecret = Buffer.from(camera.getPayload().secret, 'base64');
  await client.authenticateStream(qrSecret, { deviceId: monitor.deviceId, isPairing: true });
  return client;
}

async function expectOwnerConnects({ camera, monitor, waitFor }) {
  expect((await waitFor(monitor.connectToCamera(camera))).connection.peer.name).toBe('Tripod phone');
}

test.each(CONTROL_FRAMES)('a pair works after a rescan that is cancelled during the %s', async (frameName) => {
  const fixture = await createDisconnectedPair();

  await cancelRescan(fixture, frameName);
  fixture.camera.advertiser.setPairingOpen(false);

  await expectOwnerConnects(fixture);
});

test('a pair works after one rescan that only the camera completed and one that it did not', async () => {
  const fixture = await createDisconnectedPair();
  await cancelRescan(fixture, 'camera device.info');

  await fixture.monitor.pairedDevices.keychain.addUnconfirmedSecret(fixture.camera.deviceId, new Uint8Array(32));

  await expectOwnerConnects(fixture);
});

test('the phones swap roles after a rescan that only the camera completed', async () => {
  const fixture = await createDisconnectedPair();
  const { camera, monitor, waitFor } = fixture;
  await cancelRescan(fixture, 'camera device.info');
  await camera.advertiser.stop();
  await monitor.showCode();

  const { connection } = await waitFor(camera.connectToCamera(monitor));

  expect(connection.peer.name).toBe('Desk phone');
});

describe("a client that proves the QR secret under the owner's deviceId", () => {
  test('and disconnects leaves the owner paired', async () => {
    const fixture = await createDisconnectedPair();

    (await proveCodeAsOwner(fixture)).stream.close();

    await expectOwnerConnects(fixture);
  });

  test('and disconnects is refused with the secret that it derived', async () => {
    const fixture = await createDisconnectedPair();
    const { sharedSecret, stream } = await proveCodeAsOwner(fixture);
    stream.close();

    const client = await fixture.connectClient();
    const authenticating = client.authenticateStream(sharedSecret, { deviceId: fixture.monitor.deviceId });

    await expect(authenticating).rejects.toThrow('"reason":"invalid"');
  });

  test('cannot confirm after Camera setup has closed', async () => {
    const fixture = await createDisconnectedPair();
    const client = await proveCodeAsOwner(fixture);
    fixture.camera.advertiser.setPairingOpen(false);

    client.sendDeviceInfo();

    expect(await client.readUntilClosed()).toEqual([]);
    await expectOwnerConnects(fixture);
  });

  test('and confirms is shown on the camera', async () => {
    const fixture = await createDisconnectedPair();
    const client = await proveCodeAsOwner(fixture);

    client.sendDeviceInfo({ name: 'Desk phone' });
    await client.readMessage();

    expect(fixture.camera.pairingEvents).toEqual([
      { kind: 'paired', name: 'Desk phone' },
      { kind: 'pairedAgain', name: 'Desk phone' },
    ]);
  });
});

test("refuses a client that claims the camera's own deviceId", async () => {
  const fixture = await createDisconnectedPair();

  await expect(proveCodeAsOwner({ ...fixture, monitor: fixture.camera })).rejects.toThrow('"reason":"invalid"');
});

test('the QR secret and the recorded hellos do not determine the shared secret', async () => {
  const { camera, monitor, network, waitFor } = createLinkFixture();
  const writes = network.captureWrites();
  await camera.showCode();
  const payload = camera.getPayload();
  await waitFor(monitor.scanCode(payload));

  const transcriptHash = createHash('sha256').update(writes[0].bytes).update(writes[1].bytes).digest();
  const guess = hkdfSync('sha256', Buffer.from(payload.secret, 'base64'), transcriptHash, 'pairing', 32);

  expect(await camera.pairedDevices.keychain.getSharedSecret(monitor.deviceId)).not.toEqual(new Uint8Array(guess));
});
