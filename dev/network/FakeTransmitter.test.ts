import { FakeTransmitter } from '@/dev/network/FakeTransmitter';
import { FakeClock } from '@/test/FakeClock';

test('timers that fire 50 ms late delay a burst twice, not once for each datagram', async () => {
  const clock = new FakeClock();
  const startTimeout = clock.startTimeout.bind(clock);
  clock.startTimeout = (delayMs, callback) => startTimeout(delayMs + 50, callback);
  const transmitter = new FakeTransmitter(clock, { delayMs: 0, bitsPerSecond: 100_000_000 });
  const deliverSegment = jest.fn();

  for (let index = 0; index < 30; index++) transmitter.enqueue({}, { bytes: new Uint8Array(1200), deliverSegment });
  await clock.advanceTime(101);

  expect(deliverSegment).toHaveBeenCalledTimes(30);
});
