import { findCapacityShortfall } from '@/services/monitor/capacityCheck';

const NOW_MS = 50_000;

function checkCapacity(requiredSec, { storageFreeMb = null, batteryRemainingSec = null, freeEndsAtMs = null }) {
  const session = {
    cameraStatus: { storageFreeMb, batteryRemainingSec },
    settings: { resolution: '1080p', fps: 30 },
    freeEndsAtMs,
  };
  return findCapacityShortfall(requiredSec, session, NOW_MS);
}

describe.each([
  ['storage', { storageFreeMb: 1907 }, 840],
  ['battery', { batteryRemainingSec: 300 }, 300],
  ['freeTime', { freeEndsAtMs: NOW_MS + 45_000 }, 45],
])('%s', (resource, conditions, availableSec) => {
  test('is sufficient for a script of exactly the available time', () => {
    expect(checkCapacity(availableSec, conditions)).toBeNull();
  });

  test('falls short for a script 1 s longer', () => {
    expect(checkCapacity(availableSec + 1, conditions)).toEqual({
      resource,
      availableSec,
      requiredSec: availableSec + 1,
    });
  });
});

test('names the resource that is exhausted first', () => {
  expect(checkCapacity(1500, { storageFreeMb: 1907, batteryRemainingSec: 300 }).resource).toBe('battery');
});

test('reports nothing about unknown resources', () => {
  expect(checkCapacity(100_000, {})).toBeNull();
});
