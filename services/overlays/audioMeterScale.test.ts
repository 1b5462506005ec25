import { countLitSegments } from '@/services/overlays/audioMeterScale';

test.each([
  [-120, 0],
  [-60.1, 0],
  [-60, 1],
  [-12, 9],
  [0, 12],
])('a peak of %d dBFS lights %i segments', (peakDb, expectedCount) => {
  expect(countLitSegments(peakDb)).toBe(expectedCount);
});
