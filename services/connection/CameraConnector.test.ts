import { Buffer } from 'node:buffer';

import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

async function createDisconnectedFixture(options) {
  const fixture = await createPairedFixture(options);
  await fixture.disconnectMonitor();
  return fixture;
}

describe('reconnecting', () => {
  test('finds a camera whose address changed since pairing', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    camera.network.setWifiAddress('192.168.1.77');

    await waitFor(monitor.connectToCamera(camera));

    expect(monitor.pairedDevices.getPair(camera.deviceId).lastAddress).toEqual({ host: '192.168.1.77', port: 28473 });
  });

  test('uses the last address on a network that blocks mDNS', async () => {
    const { camera, monitor, network, waitFor } = await createDisconnectedFixture();
    network.blocksMulticast = true;

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.peer.name).toBe('Tripod phone');
  });

  test('skips another camera that now has the last address', async () => {
    const { camera, monitor, network, clock, addPhone, waitFor } = await createDisconnectedFixture();
    await camera.advertiser.stop();
    camera.network.setWifiAddress('192.168.1.77');
    const otherCamera = addPhone('Other camera');
    otherCamera.network.setWifiAddress('192.168.1.10');
    await otherCamera.showCode();
    const writes = network.captureWrites();
    const connecting = monitor.connectToCamera(camera);
    await clock.advanceTime(100);
    expect(writes.map(({ sender }) => sender)).toEqual(['monitor', 'camera']);

    await camera.showCode();

    expect((await waitFor(connecting)).connection.peer.name).toBe('Tripod phone');
  });

  test.each(['wifi', 'direct', 'usb'])(
    'lets the phones swap roles over %s without a scan or mDNS',
    async (transport) => {
      const { camera, monitor, network, waitFor } = await createDisconnectedFixture({ transport });
      network.blocksMulticast = true;
      await camera.advertiser.stop();
      await monitor.showCode(transport);

      const { connection } = await waitFor(camera.connectToCamera(monitor));

      expect([connection.peer.name, connection.transport]).toEqual(['Desk phone', transport]);
    },
  );

  test('prefers the cable to the last Wi-Fi address', async () => {
    const { camera, monitor, network, waitFor } = await createDisconnectedFixture();
    network.connectCable();
    await camera.showCode('usb');

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.transport).toBe('usb');
  });

  test('uses Wi-Fi when the cable only charges the camera', async () => {
    const { camera, monitor, network, waitFor } = await createDisconnectedFixture();
    network.connectCable();

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.transport).toBe('wifi');
  });

  test('connects while the camera still holds a half-open connection to this monitor', async () => {
    const { camera, monitor, network, waitFor } = await createPairedFixture();
    network.makeStreamsHalfOpen();

    await waitFor(monitor.connectToCamera(camera, { isRetry: true }));

    expect(camera.acceptedEnds).toHaveLength(2);
  });

  test('connects when neither phone can write to storage', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    for (const { platform } of [camera, monitor]) {
      platform.storage.failsWrites = platform.secretStorage.failsWrites = true;
    }

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.peer.name).toBe('Tripod phone');
  });

  test('learns the new name of a renamed camera', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    camera.stores.prefs.setState({ device: { id: camera.deviceId, name: 'Studio <A> & {{x}}' } });

    await waitFor(monitor.connectToCamera(camera));

    expect(monitor.getPairNames()).toEqual(['Studio <A> & {{x}}']);
  });

  test('dials each candidate once in a retry', async () => {
    const { camera, monitor, network, waitFor } = await createDisconnectedFixture();
    network.refusesConnections = true;
    const connect = jest.spyOn(monitor.network.link, 'connect');

    await expect(waitFor(monitor.connectToCamera(camera, { isRetry: true }))).rejects.toMatchObject({
      reason: 'refused',
    });

    expect(connect.mock.calls.map(([{ port }]) => port)).toEqual([28473, 28474, 28475, 28476]);
  });
});

describe('advice within 10 s', () => {
  const FAULTS = [
    ['timeout', 'the network isolates its clients', ({ network }) => (network.isolatesClients = true)],
    [
      'timeout',
      'the camera accepts and stays silent',
      ({ network }) => (network.transformWrite = () => new Uint8Array()),
    ],
    ['refused', 'the camera is not listening', ({ camera }) => camera.advertiser.stop()],
    ['localNetworkDenied', 'access is denied', ({ monitor }) => (monitor.network.link.isLocalNetworkDenied = true)],
    ['noNetwork', "the monitor's Wi-Fi has no network", ({ monitor }) => monitor.network.setWifiAddress(null)],
    ['wifiOff', "the monitor's Wi-Fi is off", ({ monitor }) => monitor.network.setWifiEnabled(false)],
  ];

  test.each(FAULTS)('a scan reports %s when %s', async (reason, _description, injectFault) => {
    const fixture = createLinkFixture();
    await fixture.camera.showCode();
    const payload = fixture.camera.getPayload();
    await injectFault(fixture);

    await expect(fixture.waitFor(fixture.monitor.scanCode(payload))).rejects.toMatchObject({ reason });
  });

  test.each(FAULTS)('a tap reports %s when %s', async (reason, _description, injectFault) => {
    const fixture = await createDisconnectedFixture();
    await injectFault(fixture);

    await expect(fixture.waitFor(fixture.monitor.connectToCamera(fixture.camera))).rejects.toMatchObject({ reason });
  });

  test.each(['android', 'ios'])('an %s monitor reports cableRequired without the cable', async (monitorPlatform) => {
    const { camera, monitor, network, clock, waitFor } = await createDisconnectedFixture({
      transport: 'usb',
      monitorPlatform,
    });
    network.disconnectCable();
    await clock.advanceTime(0);

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'cableRequired' });
  });

  test('reports invalid when the stored secret is damaged', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    monitor.platform.secretStorage.items.set(`sharedSecret.${monitor.deviceId}.${camera.deviceId}`, '{');

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'invalid' });
  });

  test('reports version when the camera speaks protocol version 1', async () => {
    const { camera, monitor, network, waitFor } = await createDisconnectedFixture();
    network.transformWrite = ({ sender, bytes }) =>
      sender === 'camera'
        ? Buffer.from(Buffer.from(bytes).toString('latin1').replace('"v":2', '"v":1'), 'latin1')
        : bytes;

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'version' });
  });

  test('logs an unexpected platform failure and rejects with ConnectError', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    const error = new Error('getifaddrs failed');
    jest.spyOn(monitor.network.localNetwork, 'getAddresses').mockRejectedValue(error);

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ name: 'ConnectError' });

    expect(monitor.loggedErrors).toEqual([error]);
  });

  test('connects when the user allows local network access 6 s into the attempt', async () => {
    const { camera, monitor, clock, waitFor } = await createDisconnectedFixture({ monitorPlatform: 'ios' });
    monitor.network.link.isLocalNetworkDenied = true;
    clock.startTimeout(6000, () => (monitor.network.link.isLocalNetworkDenied = false));

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.peer.name).toBe('Tripod phone');
  });
});

describe('routes that are never dialed', () => {
  test('a public address in a QR code', async () => {
    const { camera, monitor, network, waitFor } = createLinkFixture();
    network.blocksMulticast = true;
    await camera.showCode();
    const connect = jest.spyOn(monitor.network.link, 'connect');

    const scanning = monitor.scanCode({ ...camera.getPayload(), host: '203.0.113.9' });

    await expect(waitFor(scanning)).rejects.toMatchObject({ reason: 'invalid' });
    expect(connect).not.toHaveBeenCalled();
  });

  test('a private address while the monitor has only mobile data', async () => {
    const { camera, monitor, waitFor } = await createDisconnectedFixture();
    monitor.network.extraAddresses = [{ address: '10.80.4.2', prefixLength: 30, kind: 'cellular' }];
    monitor.network.setWifiEnabled(false);
    const connect = jest.spyOn(monitor.network.link, 'connect');

    await expect(waitFor(monitor.connectToCamera(camera))).rejects.toMatchObject({ reason: 'wifiOff' });

    expect(connect).not.toHaveBeenCalled();
  });
});

test.each([0, 10, 30, 50, 70, 90, 110, 130])('an abort after %i ms leaves no stream open', async (abortAtMs) => {
  const { camera, monitor, network, clock, waitFor } = await createDisconnectedFixture({ delayMs: 10 });
  const attempt = new AbortController();
  clock.startTimeout(abortAtMs, () => attempt.abort());

  const connecting = monitor.connectToCamera(camera, { signal: attempt.signal });
  await expect(waitFor(connecting)).rejects.toMatchObject({ name: 'AbortError' });
  await clock.advanceTime(100);

  expect(network.openStreamCount).toBe(0);
});

describe('watchReadyCameras', () => {
  const getReadyTransports = (phone) => phone.stores.connect.getState().readyTransports;

  test.each([
    ['wifi', 'android'],
    ['usb', 'android'],
    ['usb', 'ios'],
    ['direct', 'ios'],
  ])('follows a camera on %s between %s phones', async (transport, platform) => {
    const options = { transport, cameraPlatform: platform, monitorPlatform: platform };
    const { camera, monitor, clock } = await createDisconnectedFixture(options);

    monitor.connector.watchReadyCameras();
    await clock.advanceTime(0);
    expect(getReadyTransports(monitor)).toEqual({ [camera.deviceId]: transport });

    await camera.advertiser.stop();
    await clock.advanceTime(3000);
    expect(getReadyTransports(monitor)).toEqual({});
  });

  test('omits a camera that is not paired', async () => {
    const { camera, monitor, clock } = createLinkFixture();
    await camera.showCode();

    monitor.connector.watchReadyCameras();
    await clock.advanceTime(0);

    expect(getReadyTransports(monitor)).toEqual({});
  });

  test('browses until the last subscriber leaves', () => {
    const { monitor } = createLinkFixture();
    const unsubscribeFirst = monitor.connector.watchReadyCameras();
    const unsubscribeSecond = monitor.connector.watchReadyCameras();

    unsubscribeFirst();
    expect(monitor.network.discovery.isBrowsing).toBe(true);

    unsubscribeSecond();
    expect(monitor.network.discovery.isBrowsing).toBe(false);
  });
});
