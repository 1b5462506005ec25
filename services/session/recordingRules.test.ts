import { getVideoBitrateBps } from '@/services/session/recordingRules';

test.each([
  ['720p', 30, 8_000_000],
  ['1080p', 24, 16_000_000],
  ['1080p', 60, 24_000_000],
  ['4K', 30, 48_000_000],
  ['4K', 60, 72_000_000],
] as const)('%s at %i fps records at %i bit/s', (resolution, fps, expectedBitrateBps) => {
  expect(getVideoBitrateBps({ resolution, fps })).toBe(expectedBitrateBps);
});
