import { SendWindow } from '@/services/video/SendWindow';

const MONITOR_CLOCK_OFFSET_MS = 7000;

/** One packet has set the base delay to 10 ms in each direction. */
function createWindow(minPingRoundTripMs: number | null = null) {
  const window = new SendWindow({
    getMinRoundTripMs: () => minPingRoundTripMs,
    fromPeerLinkTimeMs: (timeMs) => timeMs - MONITOR_CLOCK_OFFSET_MS,
  });
  let sequenceNumber = 0;

  function sendPacket(sentAtMs: number, byteCount = 1000) {
    window.addPacket({ sequenceNumber: ++sequenceNumber, byteCount, encodedAtMs: sentAtMs, sentAtMs });
  }

  function deliverPacket(sentAtMs: number, transitMs: number, returnMs = 10) {
    sendPacket(sentAtMs);
    const deliveredAtMs = sentAtMs + transitMs + MONITOR_CLOCK_OFFSET_MS;
    return window.acknowledgePackets(
      { deliveredSeq: sequenceNumber, deliveredAtMs, isGradual: false },
      sentAtMs + transitMs + returnMs,
    )!;
  }

  deliverPacket(0, 10);
  return { window, sendPacket, deliverPacket };
}

describe('isLinkFull', () => {
  test.each([
    { ageMs: 61, committedMs: 0, expected: false },
    { ageMs: 62, committedMs: 0, expected: true },
    { ageMs: 33, committedMs: 33, expected: false },
    { ageMs: 34, committedMs: 33, expected: true },
  ])(
    'is $expected for a packet of age $ageMs and $committedMs ms in the encoder',
    ({ ageMs, committedMs, expected }) => {
      const { window, sendPacket } = createWindow();

      sendPacket(100);

      expect(window.isLinkFull({ committedMs, leadMs: 0 }, 0, 100 + ageMs)).toBe(expected);
    },
  );

  test.each([
    { byteCount: 8000, leadMs: 0, expected: false },
    { byteCount: 8100, leadMs: 0, expected: true },
    { byteCount: 12_000, leadMs: 40, expected: false },
  ])('is $expected for $byteCount bytes at 100 per ms and a lead of $leadMs ms', ({ byteCount, leadMs, expected }) => {
    const { window, sendPacket, deliverPacket } = createWindow();
    deliverPacket(100, 20);

    sendPacket(200, byteCount);

    expect(window.isLinkFull({ committedMs: 0, leadMs }, 0, 200)).toBe(expected);
  });

  test('counts the bytes that wait to be sent', () => {
    const { window, sendPacket, deliverPacket } = createWindow();
    deliverPacket(100, 20);

    sendPacket(200, 4000);

    expect(window.isLinkFull({ committedMs: 0, leadMs: 0 }, 4100, 200)).toBe(true);
  });

  test('is false once an old packet has been retransmitted', () => {
    const { window, sendPacket } = createWindow();
    sendPacket(100);

    window.recordRetransmission(350);

    expect(window.isLinkFull({ committedMs: 0, leadMs: 0 }, 0, 350)).toBe(false);
  });
});

describe('canSendPacket', () => {
  test.each([
    [33, true],
    [34, false],
  ])('behind a packet of age %i is %s', (ageMs, expected) => {
    const { window, sendPacket } = createWindow();

    sendPacket(100);

    expect(window.canSendPacket(100 + ageMs)).toBe(expected);
  });

  test.each([
    [6500, true],
    [6600, false],
  ])('behind %i bytes at 100 per ms is %s', (byteCount, expected) => {
    const { window, sendPacket, deliverPacket } = createWindow();
    deliverPacket(100, 20);

    sendPacket(200, byteCount);

    expect(window.canSendPacket(200)).toBe(expected);
  });
});

describe('queue delay', () => {
  test('includes the wait before sending', () => {
    const { window } = createWindow();
    window.addPacket({ sequenceNumber: 2, byteCount: 1000, encodedAtMs: 70, sentAtMs: 100 });

    const receipt = window.acknowledgePackets({ deliveredSeq: 2, deliveredAtMs: 7110, isGradual: false }, 120);

    expect(receipt?.queueDelayMs).toBe(30);
  });

  test('is the one-way delay beyond the fastest recent one', () => {
    expect(createWindow().deliverPacket(4900, 110).queueDelayMs).toBe(100);
  });

  test('ignores a fastest delay that is over 5 s old', () => {
    expect(createWindow().deliverPacket(4901, 110).queueDelayMs).toBe(0);
  });

  test('counts from half the round trip of a faster ping', () => {
    expect(createWindow(6).deliverPacket(100, 110).queueDelayMs).toBe(107);
  });

  test('excludes a delay on the way back', () => {
    expect(createWindow().deliverPacket(100, 10, 300).queueDelayMs).toBe(0);
  });
});

test('the transmission time of a queued packet starts when the one before it arrives', () => {
  const { deliverPacket } = createWindow();
  deliverPacket(100, 100);

  expect(deliverPacket(130, 160).transmissionMs).toBe(90);
});

test('a repeated delivery gives no receipt', () => {
  expect(
    createWindow().window.acknowledgePackets({ deliveredSeq: 1, deliveredAtMs: 7010, isGradual: false }, 30),
  ).toBeNull();
});
