import { createPairedFixture } from '@/test/link/createLinkFixture';

describe.each([
  ['wifi', 'android', 'android'],
  ['wifi', 'ios', 'ios'],
  ['direct', 'android', 'android'],
  ['direct', 'android', 'ios'],
  ['direct', 'ios', 'ios'],
  ['usb', 'android', 'android'],
  ['usb', 'android', 'ios'],
  ['usb', 'ios', 'android'],
  ['usb', 'ios', 'ios'],
])('%s from an %s camera to an %s monitor', (transport, cameraPlatform, monitorPlatform) => {
  const pairPhones = () => createPairedFixture({ transport, cameraPlatform, monitorPlatform });

  test('reports the transport on both phones', async () => {
    const { cameraEnd, monitorEnd } = await pairPhones();

    expect([cameraEnd.connection.transport, monitorEnd.connection.transport]).toEqual([transport, transport]);
  });

  test('carries a video body', async () => {
    const { cameraEnd, monitorEnd, clock } = await pairPhones();
    const body = Uint8Array.from({ length: 9000 }, (_, index) => index % 251);

    cameraEnd.connection.sendVideoBody(body);
    await clock.advanceTime(0);

    expect(monitorEnd.videoBodies).toEqual([body]);
  });

  test('reconnects without a scan', async () => {
    const { camera, monitor, waitFor, disconnectMonitor } = await pairPhones();
    await disconnectMonitor();

    const { connection } = await waitFor(monitor.connectToCamera(camera));

    expect(connection.transport).toBe(transport);
  });

  test('delivers the last message of a monitor that leaves', async () => {
    const { cameraEnd, monitorEnd, network, disconnectMonitor } = await pairPhones();
    network.delayMs = 40;

    monitorEnd.connection.sendMessage({ type: 'session.end', payload: { reason: 'monitorLeft' } });
    await disconnectMonitor();

    expect(cameraEnd).toMatchObject({ messages: [{ type: 'session.end' }], closeCount: 1 });
  });

  test('delivers the last message of a camera that leaves', async () => {
    const { camera, cameraEnd, monitorEnd, network, clock } = await pairPhones();
    network.delayMs = 40;

    cameraEnd.connection.sendMessage({ type: 'session.end', payload: { reason: 'cameraLeft' } });
    cameraEnd.connection.close();
    await camera.advertiser.stop();
    await clock.advanceTime(1000);

    expect(monitorEnd).toMatchObject({ messages: [{ type: 'session.end' }], closeCount: 1 });
  });

  test('holds no resource after both phones leave', async () => {
    const { camera, network, clock, disconnectMonitor } = await pairPhones();

    await camera.advertiser.stop();
    await disconnectMonitor();

    const idlePhone = {
      link: { listener: null },
      usbPort: { isOpen: false },
      discovery: { advertisedService: null, isBrowsing: false },
      directWifi: { hostedGroup: null, joinedGroup: null },
    };
    expect(network.phones).toMatchObject([idlePhone, idlePhone]);
    expect([network.openStreamCount, clock.timerCount]).toEqual([0, 0]);
  });
});
