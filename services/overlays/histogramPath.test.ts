import { createHistogramPath } from '@/services/overlays/histogramPath';

test('spreads the bins across the width and closes the path along the baseline', () => {
  expect(createHistogramPath([0, 1, 0.5], { width: 100, height: 40 })).toBe(
    'M0 40 L0.0 40.0 L50.0 0.0 L100.0 20.0 V40 Z',
  );
});
