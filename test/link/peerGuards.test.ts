import { Buffer } from 'node:buffer';

import { peerInfoSchema } from '@/services/protocol/handshakeSchemas';
import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

async function pairClient(infoFields) {
  const fixture = createLinkFixture();
  await fixture.camera.showCode();
  const client = await fixture.connectClient();
  await client.authenticateStream(Buffer.from(fixture.camera.getPayload().secret, 'base64'), { isPairing: true });
  client.sendDeviceInfo(infoFields);
  return { ...fixture, answer: await client.readMessage() };
}

test.each(Object.keys(peerInfoSchema.shape).filter((name) => name !== 'name'))(
  'pairs with a phone whose device.info has an unknown %s',
  async (fieldName) => {
    const { answer } = await pairClient({ [fieldName]: 'future' });

    expect(answer.type).toBe('device.info');
  },
);

test.each([
  ['\u202eDesk\u0000 \u2066phone\n', 'Desk phone'],
  ['\u202e', 'Viewpair'],
  ['👩‍🎤 هاتف', '👩‍🎤 هاتف'],
  ['a'.repeat(500), 'a'.repeat(40)],
])('lists the peer name %j as %j', async (name, expectedName) => {
  const { camera } = await pairClient({ name });

  expect(camera.getPairNames()).toEqual([expectedName]);
});

test('tells the camera phone about a version 1 monitor', async () => {
  const { camera, connectClient } = createLinkFixture();
  await camera.showCode();
  const client = await connectClient();

  client.sendHello({ v: 1 });
  await client.readUntilClosed();

  expect(camera.pairingEvents).toEqual([{ kind: 'otherVersion' }]);
});

test.each(['monitor', 'camera'])('refuses a replaced public key of the %s', async (role) => {
  const { camera, monitor, network, waitFor } = createLinkFixture();
  const otherKey = Buffer.alloc(32, 7).toString('base64');
  network.transformWrite = ({ sender, bytes }) => {
    const text = Buffer.from(bytes).toString('latin1');
    return sender === role ? Buffer.from(text.replace(/(?<="publicKey":")[^"]+/, otherKey), 'latin1') : bytes;
  };
  await camera.showCode();

  await expect(waitFor(monitor.scanCode(camera.getPayload()))).rejects.toMatchObject({ reason: 'invalid' });
});

test('a monitor connects past twelve silent sockets that keep reconnecting', async () => {
  const { camera, monitor, network, clock, payload, waitFor, disconnectMonitor } = await createPairedFixture({
    delayMs: 2,
  });
  await disconnectMonitor();
  const { link } = network.addPhone();
  async function keepSocketOpen() {
    const endpoint = { kind: 'address', host: payload.host, port: payload.port };
    (await link.connect(endpoint, { streamName: 'control', timeoutMs: 1000 })).onClose(keepSocketOpen);
  }
  await waitFor(Promise.all(Array.from({ length: 12 }, keepSocketOpen)));
  await clock.advanceTime(50);

  const { connection } = await waitFor(monitor.connectToCamera(camera, { isRetry: true }));

  expect(connection.peer.name).toBe('Tripod phone');
});
