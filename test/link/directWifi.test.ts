import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

/** Makes an automatic retry every 2 s, and returns the connection of the first that succeeds. */
async function retryConnecting({ camera, monitor, clock, waitFor }, retryCount) {
  for (let index = 0; index < retryCount; index++) {
    const [result] = await waitFor(Promise.allSettled([monitor.connectToCamera(camera, { isRetry: true })]));
    if (result.status === 'fulfilled') return result.value.connection;
    await clock.advanceTime(2000);
  }
  return null;
}

async function toggleWifi(phone, clock) {
  phone.network.setWifiEnabled(false);
  await clock.advanceTime(10_000);
  phone.network.setWifiEnabled(true);
}

describe('hosting a group', () => {
  test('keeps the same credentials after the group restarts', async () => {
    const { camera, clock } = createLinkFixture();
    await camera.showCode('direct');
    const { ssid, passphrase } = camera.getPayload();
    await camera.advertiser.stop();
    await clock.advanceTime(1000);

    await camera.showCode('direct');

    expect(camera.network.directWifi.hostedGroup).toEqual({ ssid, passphrase });
  });

  test('stops the group when another transport is selected', async () => {
    const { camera, clock } = createLinkFixture();
    await camera.showCode('direct');

    await camera.showCode('wifi');
    await clock.advanceTime(1000);

    expect(camera.network.directWifi.hostedGroup).toBeNull();
  });

  test('restarts a group that the system removed', async () => {
    const { camera, clock } = createLinkFixture();
    await camera.showCode('direct');
    await clock.advanceTime(2000);

    camera.network.directWifi.hostedGroup = null;
    await clock.advanceTime(2000);

    expect(camera.network.directWifi.hostedGroup).toMatchObject({ ssid: camera.getPayload().ssid });
  });

  test.each([
    ['unsupported', (camera) => (camera.network.directWifi.hostingMethod = 'unsupported')],
    ['nearbyWifiDenied', (camera) => (camera.permissionStatuses.nearbyWifi = 'denied')],
    ['groupFailed', (camera) => (camera.network.directWifi.failsGroup = true)],
  ])('reports the status %s', async (status, injectFault) => {
    const { camera } = createLinkFixture();
    injectFault(camera);

    await camera.showCode('direct');

    expect(camera.getStatus()).toBe(status);
  });

  test('starts once the permission is granted in system settings', async () => {
    const { camera, clock } = createLinkFixture();
    camera.permissionStatuses.nearbyWifi = 'denied';
    await camera.showCode('direct');

    camera.permissionStatuses.nearbyWifi = 'granted';
    camera.foregroundChange.emit(true);
    await clock.advanceTime(0);

    expect(camera.getStatus()).toBe('waiting');
  });
});

describe('joining a group', () => {
  test.each([
    ['joinFailed', (monitor) => (monitor.network.directWifi.declinesJoin = true)],
    ['nearbyWifiDenied', (monitor) => (monitor.permissionStatuses.nearbyWifi = 'denied')],
    ['wifiOff', (monitor) => monitor.network.setWifiEnabled(false)],
  ])('reports %s', async (reason, injectFault) => {
    const { camera, monitor, waitFor } = createLinkFixture();
    await camera.showCode('direct');
    injectFault(monitor);

    await expect(waitFor(monitor.scanCode(camera.getPayload()))).rejects.toMatchObject({ reason });
  });

  test('shows isJoiningDirectWifi for as long as the system dialog is open', async () => {
    const { camera, monitor, clock, waitFor } = createLinkFixture();
    await camera.showCode('direct');
    monitor.network.directWifi.joinDelayMs = 20_000;

    const scanning = monitor.scanCode(camera.getPayload());
    await clock.advanceTime(19_000);
    expect(monitor.stores.connect.getState().isJoiningDirectWifi).toBe(true);

    await waitFor(scanning);
    expect(monitor.stores.connect.getState().isJoiningDirectWifi).toBe(false);
  });

  test('cancels a pending request on release', async () => {
    const { camera, monitor, clock } = createLinkFixture();
    await camera.showCode('direct');
    monitor.network.directWifi.joinDelayMs = 5000;
    const scanning = Promise.allSettled([monitor.scanCode(camera.getPayload())]);
    await clock.advanceTime(1000);

    monitor.connector.release();
    await clock.advanceTime(5000);

    expect(await scanning).toMatchObject([{ status: 'rejected' }]);
    expect(monitor.network.directWifi.joinedGroup).toBeNull();
  });

  test('uses the credentials from a pairing over shared Wi-Fi', async () => {
    const { camera, monitor, waitFor, disconnectMonitor } = await createPairedFixture();
    await disconnectMonitor();
    await camera.showCode('direct');

    const { connection } = await waitFor(monitor.connectToCamera(camera, { joinsDirectWifi: true }));

    expect(connection.transport).toBe('direct');
  });

  test('makes no request when the camera has moved to shared Wi-Fi', async () => {
    const { camera, monitor, waitFor, disconnectMonitor } = await createPairedFixture({ transport: 'direct' });
    await camera.showCode('wifi');
    await disconnectMonitor();
    monitor.network.directWifi.joinRequestCount = 0;

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect([connection.transport, monitor.network.directWifi.joinRequestCount]).toEqual(['wifi', 0]);
  });
});

describe('automatic retries', () => {
  test.each(['camera', 'monitor'])("reconnect after the %s's Wi-Fi was off for 10 s", async (role) => {
    const fixture = await createPairedFixture({ transport: 'direct' });
    await toggleWifi(fixture[role], fixture.clock);

    const connection = await retryConnecting(fixture, 10);

    expect(connection.transport).toBe('direct');
  });

  test('share one pending join request', async () => {
    const fixture = await createPairedFixture({ transport: 'direct' });
    const { directWifi } = fixture.monitor.network;
    await toggleWifi(fixture.monitor, fixture.clock);
    Object.assign(directWifi, { joinDelayMs: 7000, joinRequestCount: 0 });

    const connection = await retryConnecting(fixture, 5);

    expect([connection.transport, directWifi.joinRequestCount]).toEqual(['direct', 1]);
  });

  test('do not repeat a declined request within 10 s', async () => {
    const fixture = await createPairedFixture({ transport: 'direct' });
    const { directWifi } = fixture.monitor.network;
    await toggleWifi(fixture.monitor, fixture.clock);
    Object.assign(directWifi, { declinesJoin: true, joinRequestCount: 0 });

    await retryConnecting(fixture, 5);

    expect(directWifi.joinRequestCount).toBe(1);
  });
});

describe('an iPhone camera with an Android monitor', () => {
  test('reports hotspotRequired', async () => {
    const { camera, monitor, waitFor } = createLinkFixture({ cameraPlatform: 'ios' });
    camera.network.setWifiAddress(null);
    await camera.showCode('direct');

    await expect(waitFor(monitor.scanCode(camera.getPayload()))).rejects.toMatchObject({ reason: 'hotspotRequired' });
  });

  test('connects with the same code once the monitor has joined the hotspot', async () => {
    const { camera, monitor, waitFor } = createLinkFixture({ cameraPlatform: 'ios' });
    camera.network.setWifiAddress(null);
    await camera.showCode('direct');
    const payload = camera.getPayload();
    camera.network.setHotspotRole('host');
    monitor.network.setHotspotRole('client');

    const { connection } = await waitFor(monitor.scanCode(payload));

    expect(connection.peer.name).toBe('Tripod phone');
  });
});
