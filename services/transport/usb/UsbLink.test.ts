import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';

import { UsbLink } from '@/services/transport/usb/UsbLink';
import { FakeClock } from '@/test/FakeClock';
import { FakeNetwork } from '@/test/network/FakeNetwork';
import { nodeRandom } from '@/test/nodeRandom';

function observeStream(stream) {
  const end = { stream, bytes: Buffer.alloc(0), isClosed: false };
  stream.onData((chunk) => (end.bytes = Buffer.concat([end.bytes, chunk])));
  stream.onClose(() => (end.isClosed = true));
  return end;
}

async function createCabledLinks() {
  const clock = new FakeClock();
  const network = new FakeNetwork(clock);
  const [cameraPort, monitorPort] = [network.addPhone().usbPort, network.addPhone().usbPort];
  const [cameraLink, monitorLink] = [cameraPort, monitorPort].map(
    (usbPort) => new UsbLink({ clock, usbPort, random: nodeRandom, logError: jest.fn() }),
  );
  network.connectCable();
  monitorLink.retainPort();
  const listener = await cameraLink.listen();
  const cameraEnds = [];
  listener.onStream((stream) => cameraEnds.push(observeStream(stream)));

  async function connectStream(streamName = 'control') {
    const connecting = monitorLink.connect({ kind: 'usb' }, { streamName, timeoutMs: 1000 });
    return { monitorEnd: observeStream(await clock.advanceUntilResolved(connecting)), cameraEnd: cameraEnds.at(-1) };
  }
  return { clock, network, cameraLink, cameraPort, listener, connectStream };
}

describe.each([1, 48, 496, 4079, 4080, 4079 + 496, 30_000])('a write of %i bytes', (byteCount) => {
  test('arrives whole without a later write', async () => {
    const { clock, connectStream } = await createCabledLinks();
    const { cameraEnd, monitorEnd } = await connectStream();
    const bytes = randomBytes(byteCount);

    cameraEnd.stream.write(bytes);
    await clock.advanceTime(0);

    expect(monitorEnd.bytes.toString('hex')).toBe(bytes.toString('hex'));
  });

  test('makes no transfer above 4 KiB or on a packet boundary', async () => {
    const { clock, cameraPort, connectStream } = await createCabledLinks();
    const { cameraEnd } = await connectStream();
    const write = jest.spyOn(cameraPort, 'write');

    cameraEnd.stream.write(new Uint8Array(byteCount));
    await clock.advanceTime(0);

    const lengths = write.mock.calls.map(([transfer]) => transfer.length);
    expect(lengths.filter((length) => length > 4096 || length % 64 === 0)).toEqual([]);
  });
});

test('sends control after at most one chunk of queued video', async () => {
  const { clock, network, connectStream } = await createCabledLinks();
  const control = await connectStream('control');
  const video = await connectStream('video');
  network.bitsPerSecond = 8_000_000;

  video.cameraEnd.stream.write(new Uint8Array(500_000));
  control.cameraEnd.stream.write(Uint8Array.of(1));
  await clock.advanceTime(5);

  expect([control.monitorEnd.bytes.length, video.monitorEnd.bytes.length]).toEqual([1, 4079]);
});

test('sends queued bytes before the close', async () => {
  const { clock, connectStream } = await createCabledLinks();
  const { cameraEnd, monitorEnd } = await connectStream('video');

  cameraEnd.stream.write(new Uint8Array(10_000));
  cameraEnd.stream.close();
  await clock.advanceTime(0);

  expect([monitorEnd.bytes.length, monitorEnd.isClosed]).toEqual([10_000, true]);
});

test('discards data for a closed stream instead of giving it to the next one', async () => {
  const { clock, network, connectStream } = await createCabledLinks();
  network.delayMs = 10;
  const first = await connectStream();
  first.cameraEnd.stream.write(new Uint8Array(10_000));
  first.monitorEnd.stream.close();

  const second = await connectStream();
  await clock.advanceTime(100);

  expect([first.monitorEnd.bytes.length, second.monitorEnd.bytes.length]).toEqual([0, 0]);
});

test('closes the streams on both phones when the cable is removed', async () => {
  const { network, connectStream } = await createCabledLinks();
  const { cameraEnd, monitorEnd } = await connectStream();

  network.disconnectCable();

  expect([cameraEnd.isClosed, monitorEnd.isClosed]).toEqual([true, true]);
});

test('carries data again after the cable is removed during a transfer and reconnected', async () => {
  const { clock, network, connectStream } = await createCabledLinks();
  network.bitsPerSecond = 1_000_000;
  (await connectStream('video')).cameraEnd.stream.write(new Uint8Array(100_000));
  await clock.advanceTime(15);
  network.disconnectCable();
  network.connectCable();

  const { cameraEnd, monitorEnd } = await connectStream();
  cameraEnd.stream.write(Uint8Array.of(5));
  await clock.advanceTime(10);

  expect([...monitorEnd.bytes]).toEqual([5]);
});

test('closes the stream when a write fails', async () => {
  const { clock, cameraPort, connectStream } = await createCabledLinks();
  const { cameraEnd } = await connectStream();
  jest.spyOn(cameraPort, 'write').mockRejectedValueOnce(new Error('bulkTransfer returned -1'));

  cameraEnd.stream.write(Uint8Array.of(1));
  await clock.advanceTime(0);

  expect(cameraEnd.isClosed).toBe(true);
});

test('is refused when the other app has its port open without a listener', async () => {
  const { cameraLink, listener, connectStream } = await createCabledLinks();
  cameraLink.retainPort();
  listener.close();

  await expect(connectStream()).rejects.toMatchObject({ code: 'ERR_CONNECTION_REFUSED' });
});

test('times out when the other app has closed its port', async () => {
  const { clock, listener, connectStream } = await createCabledLinks();
  listener.close();
  await clock.advanceTime(1000);

  await expect(connectStream()).rejects.toMatchObject({ code: 'ERR_CONNECT_TIMEOUT' });
});
