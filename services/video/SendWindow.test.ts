import { SendWindow } from '@/services/video/SendWindow';

/** Packet 1 has set the base round trip to 20 ms. */
function createWindow(minPingRttMs: number | null = null) {
  const window = new SendWindow(() => minPingRttMs);
  window.addPacket(1000, 0);
  window.acknowledgePackets({ receivedSeq: 1, consumedSeq: 1 }, 20);
  return window;
}

function measureQueueDelayMs(window: SendWindow, sentAtMs: number, rttMs: number) {
  const seq = window.addPacket(1000, sentAtMs);
  return window.acknowledgePackets({ receivedSeq: seq, consumedSeq: seq }, sentAtMs + rttMs)?.queueDelayMs;
}

test.each([
  [70, false],
  [71, true],
])('with a packet unacknowledged for %i ms, isLinkFull is %s', (ageMs, expected) => {
  const window = createWindow();
  window.addPacket(1000, 100);

  expect(window.isLinkFull(4_000_000, 100 + ageMs)).toBe(expected);
});

test.each([
  [50_000, 4_000_000, false],
  [50_001, 4_000_000, true],
  [16_000, 400_000, false],
  [16_001, 400_000, true],
])('with %i bytes in flight at %i bit/s, isLinkFull is %s', (byteCount, bitrateBps, expected) => {
  const window = createWindow();
  window.addPacket(byteCount, 100);

  expect(window.isLinkFull(bitrateBps, 100)).toBe(expected);
});

test.each([
  [2, 30, false],
  [3, 30, true],
  [5, 60, false],
  [6, 60, true],
])('with %i unconsumed packets at %i fps, isDecoderFull is %s', (packetCount, fps, expected) => {
  const window = createWindow();
  for (let index = 0; index < packetCount; index++) window.addPacket(1000, 100);
  window.acknowledgePackets({ receivedSeq: 1 + packetCount, consumedSeq: 1 }, 120);

  expect(window.isDecoderFull(fps)).toBe(expected);
});

test('queue delay is the round trip beyond the fastest recent one', () => {
  expect(measureQueueDelayMs(createWindow(), 4900, 120)).toBe(100);
});

test('a round trip stops counting as the fastest after 5 s', () => {
  expect(measureQueueDelayMs(createWindow(), 4901, 120)).toBe(0);
});

test('a faster ping lowers the base round trip', () => {
  expect(measureQueueDelayMs(createWindow(5), 100, 120)).toBe(115);
});

test('a repeated acknowledgement gives no receipt', () => {
  expect(createWindow().acknowledgePackets({ receivedSeq: 1, consumedSeq: 1 }, 30)).toBeNull();
});

test('an acknowledgement of unsent packets does not disable the decoder limit', () => {
  const window = createWindow();
  window.acknowledgePackets({ receivedSeq: 1000, consumedSeq: 1000 }, 30);

  for (let index = 0; index < 3; index++) window.addPacket(1000, 100);
  window.acknowledgePackets({ receivedSeq: 4, consumedSeq: 1 }, 120);

  expect(window.isDecoderFull(30)).toBe(true);
});
