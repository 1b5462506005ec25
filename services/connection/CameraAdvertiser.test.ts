import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';

const CELLULAR_ADDRESS = { address: '10.80.4.2', prefixLength: 30, kind: 'cellular' };
const VPN_ADDRESS = { address: '10.8.0.6', prefixLength: 24, kind: 'vpn' };

describe('QR code', () => {
  test('describes the camera and its listener', async () => {
    const { camera } = createLinkFixture();

    await camera.showCode();

    expect(camera.getPayload()).toEqual({
      v: 1,
      deviceId: camera.deviceId,
      name: 'Tripod phone',
      secret: expect.any(String),
      host: '192.168.1.10',
      port: 28473,
      transport: 'wifi',
      mode: 'camera',
    });
  });

  test('carries the Wi-Fi address of a camera that also has cellular and VPN addresses', async () => {
    const { camera } = createLinkFixture();
    camera.network.extraAddresses = [CELLULAR_ADDRESS, VPN_ADDRESS];

    await camera.showCode();

    expect(camera.getPayload().host).toBe('192.168.1.10');
  });

  test('follows a change of address', async () => {
    const { camera, clock } = createLinkFixture();
    await camera.showCode();

    camera.network.setWifiAddress('192.168.1.77');
    await clock.advanceTime(0);

    expect(camera.getPayload().host).toBe('192.168.1.77');
  });

  test('carries the ephemeral port when the preferred one is in use', async () => {
    const { camera } = createLinkFixture();
    camera.network.link.isPreferredPortInUse = true;

    await camera.showCode();

    expect(camera.getPayload().port).toBe(50_000);
  });

  test('is withdrawn when pairing closes', async () => {
    const { camera } = createLinkFixture();
    await camera.showCode();

    camera.advertiser.setPairingOpen(false);

    expect(camera.stores.advertising.getState()).toEqual({ status: 'waiting', pairingCode: null });
  });

  test('shows the last of several selections made at once', async () => {
    const { camera } = createLinkFixture();

    await Promise.all([camera.showCode('direct'), camera.showCode('usb'), camera.advertiser.start('mirror', 'wifi')]);

    expect(camera.getPayload()).toMatchObject({ mode: 'mirror', transport: 'wifi', host: '192.168.1.10' });
  });
});

describe('status', () => {
  test.each(['wifi', 'direct'])('is wifiOff for %s with only mobile data', async (transport) => {
    const { camera } = createLinkFixture();
    camera.network.extraAddresses = [CELLULAR_ADDRESS];
    camera.network.setWifiEnabled(false);

    await camera.showCode(transport);

    expect(camera.getStatus()).toBe('wifiOff');
  });

  test('leaves wifiOff within 2 s of the hotspot starting', async () => {
    const { camera, clock } = createLinkFixture();
    camera.network.setWifiEnabled(false);
    await camera.showCode();

    camera.network.setHotspotRole('host');
    await clock.advanceTime(2000);

    expect(camera.getStatus()).toBe('waiting');
  });

  test.each(['android', 'ios'])('follows the cable on an %s camera', async (cameraPlatform) => {
    const { camera, network, clock } = createLinkFixture({ cameraPlatform });
    const statuses = [];
    camera.stores.advertising.subscribe(({ status }) => statuses.push(status));

    await camera.showCode('usb');
    network.connectCable();
    await clock.advanceTime(0);
    network.disconnectCable();
    await clock.advanceTime(0);

    expect(statuses).toEqual(['starting', 'cableRequired', 'waiting', 'cableRequired']);
  });

  test('is failed, and logged once, while the listener cannot open', async () => {
    const { camera, clock } = createLinkFixture();
    camera.network.link.failsListen = true;

    await camera.showCode();
    await clock.advanceTime(10_000);

    expect([camera.getStatus(), camera.loggedErrors.length]).toEqual(['failed', 1]);
  });

  test('is waiting when only mDNS fails', async () => {
    const { camera } = createLinkFixture();
    camera.network.discovery.failsAdvertising = true;

    await camera.showCode();

    expect(camera.getStatus()).toBe('waiting');
  });
});

describe('listener', () => {
  test('reopens after the system closes it', async () => {
    const { camera, network, clock } = createLinkFixture();
    await camera.showCode();

    camera.network.link.failListener();
    await clock.advanceTime(2000);

    expect(network.openListenerCount).toBe(1);
  });

  test('reopens on a return to the foreground when it was closed without an event', async () => {
    const { camera, network, clock } = createLinkFixture();
    await camera.showCode();
    camera.network.link.listener = null;

    camera.foregroundChange.emit(true);
    await clock.advanceTime(0);

    expect(network.openListenerCount).toBe(1);
  });

  test.each(['wifi', 'direct', 'usb'])('reopens without closing a live %s connection', async (transport) => {
    const { camera, cameraEnd, clock } = await createPairedFixture({ transport });

    camera.foregroundChange.emit(true);
    await clock.advanceTime(5000);

    expect(cameraEnd.closeCount).toBe(0);
  });

  test('closes when stop is called while it is opening', async () => {
    const { camera, network } = createLinkFixture();
    const starting = camera.showCode();
    await Promise.resolve();

    await Promise.all([camera.advertiser.stop(), starting]);

    expect([camera.getStatus(), network.openListenerCount]).toEqual(['stopped', 0]);
  });
});
