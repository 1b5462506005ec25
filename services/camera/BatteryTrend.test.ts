import { BatteryTrend } from '@/services/camera/BatteryTrend';

function createTrend(percentsPerMinute: number[], isCharging = false) {
  const trend = new BatteryTrend();
  percentsPerMinute.forEach((percent, minute) => trend.addSample({ percent, isCharging, atMs: minute * 60_000 }));
  return trend;
}

test('has no estimate after a single drop', () => {
  expect(createTrend([50, 49, 49]).getRemainingSec()).toBeNull();
});

test('estimates the time to 5% from the interval between drops', () => {
  expect(createTrend([17, 16, 16, 15]).getRemainingSec()).toBe(1_200);
});

test('discards the estimate when the level rises', () => {
  expect(createTrend([17, 16, 15, 16], true).getRemainingSec()).toBeNull();
});

test('is not rising while the level falls on a charger', () => {
  expect(createTrend([6, 5], true).isRising).toBe(false);
});
