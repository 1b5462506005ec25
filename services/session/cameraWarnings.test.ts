import { getCameraWarnings } from '@/services/session/cameraWarnings';

const NORMAL_STATUS = {
  batteryPercent: 80,
  isCharging: false,
  batteryRemainingSec: null,
  thermalLevel: 0,
  storageFreeMb: 40_000,
} as const;
const FORMAT = { resolution: '1080p', fps: 30 } as const;

test.each([
  [{ thermalLevel: 1 }, []],
  [{ thermalLevel: 2 }, ['hot']],
  [{ thermalLevel: 3 }, ['tooHot']],
  [{ batteryPercent: 16 }, []],
  [{ batteryPercent: 15 }, ['batteryLow']],
  [{ batteryPercent: 15, isCharging: true }, []],
  [{ storageFreeMb: 810 }, []],
  [{ storageFreeMb: 809 }, ['storageLow']],
  [{ storageFreeMb: null }, []],
] as const)('status %j gives warnings %j', (status, expectedWarnings) => {
  expect(getCameraWarnings({ ...NORMAL_STATUS, ...status }, 'camera', FORMAT)).toEqual(expectedWarnings);
});

test('ignores storage while mirroring', () => {
  expect(getCameraWarnings({ ...NORMAL_STATUS, storageFreeMb: 100 }, 'mirror', FORMAT)).toEqual([]);
});
