import { Buffer } from 'node:buffer';
import { setTimeout as sleep } from 'node:timers/promises';

import { FakeClock } from '@/test/FakeClock';
import { createLinkPhone } from '@/test/link/createLinkPhone';
import { ReferenceClient } from '@/test/link/ReferenceClient';
import { FakeNetwork } from '@/test/network/FakeNetwork';
import { loopbackNetwork, NodeTcpLink } from '@/test/network/NodeTcpLink';

const INVALID_REFUSAL = [{ type: 'hello' }, { type: 'auth.error', payload: { reason: 'invalid' } }];
const MAX_POLL_COUNT = 5000;

/** Records what the streams of `link` carry, and lets a test alter the next write. */
function interceptStreams(link) {
  const interceptor = { writes: [], reads: [], alterNextWrite: null };
  const connect = link.connect.bind(link);
  link.connect = async (...parameters) => {
    const stream = await connect(...parameters);
    const write = stream.write.bind(stream);
    stream.onData((bytes) => interceptor.reads.push(bytes));
    stream.write = (bytes) => {
      interceptor.alterNextWrite?.(bytes);
      interceptor.alterNextWrite = null;
      interceptor.writes.push(bytes);
      write(bytes);
    };
    return stream;
  };
  return interceptor;
}

describe.each(['FakeLink', 'loopback TCP'])('on %s', (linkName) => {
  let clock, network, camera, monitor, monitorEnd, cameraEnd, usedPayload, interceptor, cleanups;

  // Virtual time stands still on both links, so no timeout can fire on a busy machine.
  async function waitUntil(predicate) {
    for (let pollCount = 0; !predicate(); pollCount++) {
      if (pollCount === MAX_POLL_COUNT) throw new Error(`predicate is still false: ${predicate}`);
      await Promise.all([clock.advanceTime(0), sleep(1)]);
    }
  }

  async function waitFor(promise) {
    let isPending = true;
    void Promise.allSettled([promise]).then(() => (isPending = false));
    await waitUntil(() => !isPending);
    return promise;
  }

  function addPhone(name) {
    const overrides = linkName === 'FakeLink' ? {} : { link: new NodeTcpLink(), localNetwork: loopbackNetwork };
    return createLinkPhone({ clock, name, network: { ...network.addPhone(), ...overrides } });
  }

  async function connectClients(clientCount) {
    const { link } = addPhone('Unpaired phone').platform;
    const endpoint = { kind: 'address', host: usedPayload.host, port: usedPayload.port };
    const connectOneClient = async () => {
      const stream = await link.connect(endpoint, { streamName: 'control', timeoutMs: 30_000 });
      cleanups.push(() => stream.close());
      return new ReferenceClient(stream, waitUntil);
    };
    return waitFor(Promise.all(Array.from({ length: clientCount }, connectOneClient)));
  }

  async function connectMonitor(connecting) {
    monitorEnd = await waitFor(connecting);
    cameraEnd = camera.acceptedEnds.at(-1);
  }

  async function disconnectMonitor() {
    monitorEnd.connection.close();
    await waitUntil(() => cameraEnd.closeCount === 1);
  }

  /** Pairs another monitor, then gives the camera back to the first. */
  async function pairSecondMonitor() {
    const secondMonitor = addPhone('Second monitor');
    await disconnectMonitor();
    await connectMonitor(secondMonitor.scanCode(camera.getPayload()));
    await disconnectMonitor();
    await connectMonitor(monitor.connectToCamera(camera));
    return secondMonitor;
  }

  async function expectSessionUndisturbed() {
    monitorEnd.connection.sendMessage({ type: 'camera.wake', payload: {} });
    cameraEnd.connection.sendVideoBody(Uint8Array.of(1));
    await waitUntil(() => cameraEnd.messages.length > 0 && monitorEnd.videoBodies.length > 0);
    const openEnds = camera.acceptedEnds.filter(({ closeCount }) => closeCount === 0);
    expect(openEnds.map(({ messages }) => messages)).toMatchObject([[{ type: 'camera.wake' }]]);
  }

  beforeEach(async () => {
    clock = new FakeClock();
    network = new FakeNetwork(clock);
    network.blocksMulticast = true;
    cleanups = [];
    camera = addPhone('Tripod phone');
    monitor = addPhone('Desk phone');
    interceptor = interceptStreams(monitor.platform.link);
    await camera.showCode();
    usedPayload = camera.getPayload();
    await connectMonitor(monitor.scanCode(usedPayload));
  });

  afterEach(async () => {
    for (const cleanup of cleanups) cleanup();
    for (const { connection } of [monitorEnd, ...camera.acceptedEnds]) connection.close();
    await camera.advertiser.stop();
  });

  test('refuses a replayed handshake', async () => {
    await disconnectMonitor();
    interceptor.writes.length = 0;
    await connectMonitor(monitor.connectToCamera(camera));
    const [client] = await connectClients(1);

    client.stream.write(Buffer.concat(interceptor.writes.slice(0, 2)));

    expect(await client.readUntilClosed()).toMatchObject(INVALID_REFUSAL);
    await expectSessionUndisturbed();
  });

  test("rejects a listener that reflects the monitor's own proof", async () => {
    const secondMonitor = addPhone('Second monitor');
    const reflector = addPhone('Reflector');
    const listener = await reflector.platform.link.listen({ preferredPort: 4000 });
    listener.onStream(async (stream) => {
      const peer = new ReferenceClient(stream, waitUntil);
      peer.sendMessage('hello', { ...(await peer.readMessage()).payload, deviceId: camera.deviceId });
      peer.sendMessage('auth', (await peer.readMessage()).payload);
    });
    cleanups.push(() => listener.close());
    const [{ address: host }] = await reflector.platform.localNetwork.getAddresses();

    const scanning = secondMonitor.scanCode({ ...camera.getPayload(), host, port: listener.port });

    await expect(waitFor(scanning)).rejects.toMatchObject({
      reason: 'invalid',
      message: expect.stringMatching(/wrong proof/),
    });
    await expectSessionUndisturbed();
  });

  test('refuses a handshake with a flipped bit in its hello', async () => {
    // The bit turns "seq":0 into "seq":1, which leaves a valid message but changes the transcript.
    interceptor.alterNextWrite = (bytes) => (bytes[Buffer.from(bytes).indexOf('"seq":0') + 6] ^= 1);

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'invalid' });

    await expectSessionUndisturbed();
  });

  test('closes the link instead of delivering a command with a flipped bit', async () => {
    interceptor.alterNextWrite = (bytes) => (bytes[10] ^= 1);

    monitorEnd.connection.sendMessage({ type: 'record.stop', payload: {} });
    await waitUntil(() => monitorEnd.closeCount === 1);

    expect(cameraEnd).toMatchObject({ messages: [], closeCount: 1 });
  });

  test('closes a stream that sends a command instead of hello', async () => {
    const [client] = await connectClients(1);

    client.sendMessage('record.stop', {});

    expect(await client.readUntilClosed()).toEqual([]);
    await expectSessionUndisturbed();
  });

  test("closes a stream that claims the live monitor's deviceId and sends a command instead of a proof", async () => {
    const [client] = await connectClients(1);
    client.sendHello({ deviceId: monitor.deviceId });

    client.sendMessage('record.stop', {});

    expect(await client.readUntilClosed()).toMatchObject([{ type: 'hello' }]);
    await expectSessionUndisturbed();
  });

  test.each([1, 3])('refuses protocol version %i', async (version) => {
    const [client] = await connectClients(1);

    client.sendHello({ v: version, nonce: undefined });

    expect(await client.readUntilClosed()).toMatchObject([{ payload: { v: 2 } }, { payload: { reason: 'version' } }]);
    await expectSessionUndisturbed();
  });

  test('refuses a reused QR code', async () => {
    await expect(waitFor(addPhone('Other').scanCode(usedPayload))).rejects.toMatchObject({ reason: 'invalid' });

    await expectSessionUndisturbed();
  });

  test('refuses the QR secret on the video stream', async () => {
    const [client] = await connectClients(1);
    const qrSecret = Buffer.from(camera.getPayload().secret, 'base64');

    const authenticating = client.authenticateStream(qrSecret, { stream: 'video', isPairing: true });

    await expect(authenticating).rejects.toThrow('"reason":"invalid"');
    await expectSessionUndisturbed();
  });

  test('closes a paired monitor’s video stream that has no control stream', async () => {
    const [client] = await connectClients(1);
    const sharedSecret = await monitor.pairedDevices.keychain.getSharedSecret(camera.deviceId);

    const authenticating = client.authenticateStream(sharedSecret, { deviceId: monitor.deviceId, stream: 'video' });

    await expect(authenticating).rejects.toThrow('the answer is undefined');
    await expectSessionUndisturbed();
  });

  test('refuses a forgotten phone, which keeps its own record of the pair', async () => {
    const secondMonitor = await pairSecondMonitor();
    await camera.pairedDevices.forgetDevice(secondMonitor.deviceId);

    await expect(waitFor(secondMonitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'invalid' });

    expect(secondMonitor.getPairNames()).toEqual(['Tripod phone']);
    await expectSessionUndisturbed();
  });

  test('closes a stream that announces a 4 GiB frame', async () => {
    const [client] = await connectClients(1);

    client.stream.write(Uint8Array.of(0xff, 0xff, 0xff, 0xff));

    expect(await client.readUntilClosed()).toEqual([]);
    await expectSessionUndisturbed();
  });

  test('keeps 8 of 100 silent connections, and closes those after 5 s', async () => {
    const clients = await connectClients(100);
    const countOpenClients = () => clients.filter(({ isClosed }) => !isClosed).length;
    await waitUntil(() => countOpenClients() <= 8);
    expect(countOpenClients()).toBe(8);

    for (let elapsedSec = 0; elapsedSec < 5; elapsedSec++) {
      await clock.advanceTime(1000);
      // A round trip after each step proves that the pings have crossed the real sockets.
      monitorEnd.connection.sendMessage({ type: 'camera.wake', payload: {} });
      cameraEnd.connection.sendMessage({ type: 'camera.wake', payload: {} });
      await waitUntil(() => cameraEnd.messages.length === 1 && monitorEnd.messages.length === 1);
      cameraEnd.messages.length = monitorEnd.messages.length = 0;
    }

    await waitUntil(() => countOpenClients() === 0);
    await expectSessionUndisturbed();
  });

  test('lets the monitor reconnect past 100 silent connections', async () => {
    await disconnectMonitor();
    await connectClients(100);

    await connectMonitor(monitor.connectToCamera(camera));

    await expectSessionUndisturbed();
  });

  test('answers a second paired monitor with busy', async () => {
    const secondMonitor = await pairSecondMonitor();

    await expect(waitFor(secondMonitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'busy' });

    await expectSessionUndisturbed();
  });

  test('does not pair a second monitor while busy', async () => {
    await expect(waitFor(addPhone('Other').scanCode(camera.getPayload()))).rejects.toMatchObject({ reason: 'busy' });

    expect(camera.getPairNames()).toEqual(['Desk phone']);
    await expectSessionUndisturbed();
  });

  test('sends no name, secret, command or picture in the clear', async () => {
    monitorEnd.connection.sendMessage({ type: 'record.start', payload: {} });
    cameraEnd.connection.sendVideoBody(Buffer.from('picture bytes'.repeat(100)));
    await waitUntil(() => cameraEnd.messages.length === 1 && monitorEnd.videoBodies.length === 1);

    const wireText = Buffer.concat([...interceptor.writes, ...interceptor.reads]).toString('latin1');

    const texts = [
      '"hello"',
      'Tripod phone',
      'Desk phone',
      'DIRECT-',
      usedPayload.secret,
      'record.start',
      'picture bytes',
    ];
    expect(texts.filter((text) => wireText.includes(text))).toEqual(['"hello"']);
  });
});
