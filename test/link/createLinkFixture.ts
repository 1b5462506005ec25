import { DEFAULT_PORT } from '@/services/protocol/pairingSchemas';
import { FakeClock } from '@/test/FakeClock';
import { createLinkPhone } from '@/test/link/createLinkPhone';
import { ReferenceClient } from '@/test/link/ReferenceClient';
import { FakeNetwork } from '@/test/network/FakeNetwork';

/** A camera at 192.168.1.10 and a monitor at 192.168.1.11 that have not met. */
export function createLinkFixture({ cameraPlatform = 'android', monitorPlatform = 'android' } = {}) {
  const clock = new FakeClock();
  const network = new FakeNetwork(clock);
  const addPhone = (name, platform = 'android') =>
    createLinkPhone({ clock, name, platform, network: network.addPhone({ platform }) });
  /** Runs the clock until `promise` has a result. It fails after the 10 s within which a user must get advice. */
  const waitFor = (promise) => clock.advanceUntilResolved(promise, 10_000);

  /** Opens one stream from a third phone to the camera. */
  async function connectClient() {
    const endpoint = { kind: 'address', host: '192.168.1.10', port: DEFAULT_PORT };
    const stream = await waitFor(network.addPhone().link.connect(endpoint, { streamName: 'control', timeoutMs: 1000 }));
    return new ReferenceClient(stream, () => clock.advanceTime(0));
  }

  return {
    clock,
    network,
    addPhone,
    camera: addPhone('Tripod phone', cameraPlatform),
    monitor: addPhone('Desk phone', monitorPlatform),
    waitFor,
    connectClient,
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
