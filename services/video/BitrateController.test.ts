import { BitrateController } from '@/services/video/BitrateController';

/** Feeds one receipt per queue delay, `intervalMs` apart, for a link that delivers `deliveredBps`. */
function addReceipts(controller: BitrateController, queueDelaysMs: number[], intervalMs: number, deliveredBps: number) {
  const byteCount = (deliveredBps / 8000) * intervalMs;
  queueDelaysMs.forEach((queueDelayMs, index) => {
    const deliveredAtMs = index * intervalMs;
    controller.addReceipt({
      deliveredAtMs,
      byteCount,
      transmissionMs: intervalMs,
      queueDelayMs,
      jitterAllowanceMs: 0,
      isGradual: false,
    });
  });
}

/** Its bitrate is 1,600,000 bit/s. */
function createReducedController() {
  const controller = new BitrateController();
  addReceipts(controller, [60, 120], 100, 2_000_000);
  return controller;
}

test.each([
  [720, 30, 4_000_000],
  [720, 60, 6_000_000],
  [1080, 24, 8_000_000],
  [1080, 60, 12_000_000],
] as const)('%ip at %i fps starts at %i bit/s', (shortSidePx, fps, expectedBps) => {
  const controller = new BitrateController();

  controller.setFormat({ shortSidePx, fps });

  expect(controller.bitrateBps).toBe(expectedBps);
});

describe('decrease', () => {
  test.each([
    { queueDelaysMs: [51, 51], intervalMs: 120, expectedBps: 1_600_000 },
    { queueDelaysMs: [50, 50], intervalMs: 120, expectedBps: 4_000_000 },
    { queueDelaysMs: [51, 51], intervalMs: 119, expectedBps: 4_000_000 },
    { queueDelaysMs: [51, 77], intervalMs: 60, expectedBps: 1_600_000 },
    { queueDelaysMs: [51, 76], intervalMs: 60, expectedBps: 4_000_000 },
    { queueDelaysMs: [60, 10, 120], intervalMs: 100, expectedBps: 4_000_000 },
  ])('delays $queueDelaysMs, $intervalMs ms apart, give $expectedBps', ({ queueDelaysMs, intervalMs, expectedBps }) => {
    const controller = new BitrateController();

    addReceipts(controller, queueDelaysMs, intervalMs, 2_000_000);

    expect(controller.bitrateBps).toBe(expectedBps);
  });

  test.each([
    [true, 1_600_000],
    [false, 4_000_000],
  ])('one delayed receipt with isGradual %s gives %i', (isGradual, expectedBps) => {
    const controller = new BitrateController();

    controller.addReceipt({
      deliveredAtMs: 0,
      byteCount: 25_000,
      transmissionMs: 100,
      queueDelayMs: 100,
      jitterAllowanceMs: 0,
      isGradual,
    });

    expect(controller.bitrateBps).toBe(expectedBps);
  });

  test('one step keeps at least 20% of the bitrate', () => {
    const controller = new BitrateController();

    addReceipts(controller, [60, 500], 500, 100_000);

    expect(controller.bitrateBps).toBe(800_000);
  });

  test('stops at a tenth of the ceiling', () => {
    const controller = new BitrateController();

    addReceipts(controller, Array(20).fill(500), 500, 100_000);

    expect(controller.bitrateBps).toBe(400_000);
  });

  test.each([
    [2_500_000, false],
    [2_400_000, true],
  ])('on a link of %i bit/s, isCongested is %s', (deliveredBps, expected) => {
    const controller = new BitrateController();

    addReceipts(controller, [60, 120], 100, deliveredBps);

    expect(controller.isCongested).toBe(expected);
  });

  test('a link that is always busy lowers the bitrate before a queue forms', () => {
    const controller = new BitrateController();

    addReceipts(controller, [30, 30], 250, 4_000_000);

    expect(controller.bitrateBps).toBe(3_200_000);
  });

  test.each([
    { name: 'arrives at once after a stall', isGradual: false, expectedBps: 4_000_000 },
    { name: 'may have arrived gradually', isGradual: null, expectedBps: 800_000 },
  ])('one packet that takes 300 ms and $name gives $expectedBps', ({ isGradual, expectedBps }) => {
    const controller = new BitrateController();
    addReceipts(controller, [0], 10, 20_000_000);

    controller.addReceipt({
      deliveredAtMs: 300,
      byteCount: 15_000,
      transmissionMs: 300,
      queueDelayMs: 300,
      jitterAllowanceMs: 0,
      isGradual,
    });

    expect(controller.bitrateBps).toBe(expectedBps);
  });

  test('carries over to a new format', () => {
    const controller = createReducedController();

    controller.setFormat({ shortSidePx: 1080, fps: 30 });

    expect(controller.bitrateBps).toBe(1_600_000);
  });
});

describe('increase', () => {
  test.each([
    { capacityBps: 2_700_000, intervalMs: 250, expectedBps: 1_600_000 },
    { capacityBps: 3_000_000, intervalMs: 250, expectedBps: 1_800_000 },
    { capacityBps: 20_000_000, intervalMs: 250, expectedBps: 2_560_000 },
    { capacityBps: 20_000_000, intervalMs: 249, expectedBps: 1_600_000 },
  ])('$intervalMs ms at a capacity of $capacityBps give $expectedBps', ({ capacityBps, intervalMs, expectedBps }) => {
    const controller = createReducedController();

    addReceipts(controller, [0, 0], intervalMs, capacityBps);

    expect(controller.bitrateBps).toBe(expectedBps);
  });

  test('waits while the last receipt shows a queue', () => {
    const controller = createReducedController();

    addReceipts(controller, [0, 60], 250, 20_000_000);

    expect(controller.bitrateBps).toBe(1_600_000);
  });
});

describe('thermal throttling', () => {
  test('halves the ceiling', () => {
    const controller = new BitrateController();

    controller.setThermalThrottled(true);
    addReceipts(controller, [0, 0, 0], 250, 20_000_000);

    expect(controller.bitrateBps).toBe(2_000_000);
  });

  test('halves a reduced bitrate once, however often it is reported', () => {
    const controller = createReducedController();

    controller.setThermalThrottled(true);
    controller.setThermalThrottled(true);

    expect(controller.bitrateBps).toBe(800_000);
  });

  test('is undone when the phone cools', () => {
    const controller = new BitrateController();
    controller.setThermalThrottled(true);

    controller.setThermalThrottled(false);

    expect(controller.bitrateBps).toBe(4_000_000);
  });
});
