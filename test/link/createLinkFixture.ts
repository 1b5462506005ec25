import { FakeClock } from '@/test/FakeClock';
import { createLinkPhone } from '@/test/link/createLinkPhone';
import { FakeNetwork } from '@/test/network/FakeNetwork';

/** A camera at 192.168.1.10 and a monitor at 192.168.1.11 that have not met. */
export function createLinkFixture({ cameraPlatform = 'android', monitorPlatform = 'android' } = {}) {
  const clock = new FakeClock();
  const network = new FakeNetwork(clock);
  const addPhone = (name, platform = 'android') =>
    createLinkPhone({ clock, name, platform, network: network.addPhone({ platform }) });
  return {
    clock,
    network,
    addPhone,
    camera: addPhone('Tripod phone', cameraPlatform),
    monitor: addPhone('Desk phone', monitorPlatform),
    /** Runs the clock until `promise` has a result. It fails after the 10 s within which a user must get advice. */
    waitFor: (promise) => clock.advanceUntilResolved(promise, 10_000),
  };
}

/** The same phones, paired by a scan and connected. */
export async function createPairedFixture({ transport = 'wifi', delayMs = 0, ...platforms } = {}) {
  const fixture = createLinkFixture(platforms);
  const { camera, monitor, network, clock, waitFor } = fixture;
  network.delayMs = delayMs;
  if (transport === 'usb') network.connectCable();
  await camera.showCode(transport);
  const payload = camera.getPayload();
  const monitorEnd = await waitFor(monitor.scanCode(payload));
  await clock.advanceTime(0);

  async function disconnectMonitor() {
    monitorEnd.connection.close();
    monitor.connector.release();
    await clock.advanceTime(1000);
  }
  return { ...fixture, payload, monitorEnd, cameraEnd: camera.acceptedEnds[0], disconnectMonitor };
}
