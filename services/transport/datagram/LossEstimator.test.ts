import { isHeavyLoss, LossEstimator } from '@/services/transport/datagram/LossEstimator';

/** Repeats `counterSteps` with 18 datagrams in order between the repeats. */
function createEstimator(counterSteps: number[]) {
  const estimator = new LossEstimator();
  for (let index = 0; index < 200; index++) {
    for (const counterStep of [...counterSteps, ...Array(18).fill(1)]) estimator.addArrival(counterStep);
  }
  return estimator;
}

test('measures one lost datagram in twenty', () => {
  expect(createEstimator([2]).lossFraction).toBeCloseTo(0.05);
});

test('does not count an outage as loss', () => {
  expect(createEstimator([30]).lossFraction).toBe(0);
});

test('counts a late datagram as reordering and not as loss', () => {
  const { isReordering, lossFraction } = createEstimator([2, -1]);

  expect([isReordering, lossFraction]).toEqual([true, 0]);
});

test.each([
  { name: 'three losses among six datagrams', counterSteps: [2, 2, 2], expected: true },
  { name: 'two losses among four datagrams', counterSteps: [2, 2], expected: false },
  { name: 'one outage', counterSteps: [100], expected: false },
  {
    name: 'heavy loss, then a whole frame',
    counterSteps: [...Array(20).fill(2), ...Array(15).fill(1)],
    expected: false,
  },
])('after $name, isHeavyLoss is $expected', ({ counterSteps, expected }) => {
  const estimator = new LossEstimator();

  for (const counterStep of counterSteps) estimator.addArrival(counterStep);

  expect(isHeavyLoss(estimator.lossFraction)).toBe(expected);
});
