import { TRANSPORTS } from '@/services/protocol/transports';
import { createPairedFixture } from '@/test/link/createLinkFixture';

const CHANGES = TRANSPORTS.flatMap((from) => TRANSPORTS.filter((to) => to !== from).map((to) => [from, to]));

/** Phones whose last session used `from`, with `to` now chosen on the camera. */
async function changeTransport(from, to, platforms = {}) {
  const fixture = await createPairedFixture({ transport: from, ...platforms });
  await fixture.disconnectMonitor();
  if (to === 'usb') fixture.network.connectCable();
  await fixture.camera.showCode(to);
  await fixture.clock.advanceTime(1000);
  return fixture;
}

async function reconnectMonitor({ camera, monitor, waitFor }) {
  return (await waitFor(monitor.connectToCamera(camera))).connection.transport;
}

describe.each([
  ['android', 'android'],
  ['android', 'ios'],
  ['ios', 'ios'],
])('an %s camera and an %s monitor', (cameraPlatform, monitorPlatform) => {
  test.each(CHANGES)('change from %s to %s with no scan', async (from, to) => {
    const fixture = await changeTransport(from, to, { cameraPlatform, monitorPlatform });

    expect(await reconnectMonitor(fixture)).toBe(to);
  });
});

test.each(CHANGES)('changes from %s to %s where mDNS is blocked', async (from, to) => {
  const fixture = await changeTransport(from, to);
  fixture.network.blocksMulticast = true;

  expect(await reconnectMonitor(fixture)).toBe(to);
});

test.each(['wifi', 'usb'])('changes from %s to direct with no network and no cable', async (from) => {
  const fixture = await changeTransport(from, 'direct');
  fixture.network.disconnectCable();
  for (const phone of fixture.network.phones) phone.setWifiAddress(null);

  expect(await reconnectMonitor(fixture)).toBe('direct');
});

test('changes to direct on a network that isolates its clients', async () => {
  const fixture = await changeTransport('wifi', 'direct');
  fixture.network.isolatesClients = true;

  expect(await reconnectMonitor(fixture)).toBe('direct');
});

test('takes a cable that is plugged in while the system looks for an absent group', async () => {
  const fixture = await changeTransport('usb', 'usb');
  fixture.network.disconnectCable();
  fixture.monitor.network.setWifiAddress(null);
  fixture.monitor.network.directWifi.setHanging(true);

  fixture.clock.startTimeout(6000, () => fixture.network.connectCable());

  expect(await reconnectMonitor(fixture)).toBe('usb');
});

test('makes no join request for a camera phone that is on the network but not listening', async () => {
  const fixture = await changeTransport('wifi', 'wifi');
  await fixture.camera.advertiser.stop();

  await expect(reconnectMonitor(fixture)).rejects.toMatchObject({ reason: 'refused' });

  expect(fixture.monitor.network.directWifi.joinRequestCount).toBe(0);
});

describe('after another phone is forgotten', () => {
  async function forgetOtherPhone() {
    const fixture = await changeTransport('direct', 'direct');
    await fixture.camera.pairedDevices.forgetDevice('33333333-3333-4333-8333-333333333333');
    await fixture.clock.advanceTime(0);
    return fixture;
  }

  test('the group has another passphrase', async () => {
    const { camera, payload } = await forgetOtherPhone();

    expect(camera.network.directWifi.hostedGroup.passphrase).not.toBe(payload.passphrase);
  });

  test('a pair learns the passphrase over the shared network', async () => {
    expect(await reconnectMonitor(await forgetOtherPhone())).toBe('direct');
  });

  test('a pair with no other route gets joinFailed, which recommends a scan', async () => {
    const fixture = await forgetOtherPhone();
    fixture.monitor.network.setWifiAddress(null);

    await expect(reconnectMonitor(fixture)).rejects.toMatchObject({ reason: 'joinFailed' });
  });

  test('a direct session in progress continues', async () => {
    const { camera, monitorEnd, clock } = await createPairedFixture({ transport: 'direct' });
    camera.advertiser.setPairingOpen(false);

    await camera.pairedDevices.forgetDevice('33333333-3333-4333-8333-333333333333');
    await clock.advanceTime(5000);

    expect(monitorEnd.closeCount).toBe(0);
  });
});
