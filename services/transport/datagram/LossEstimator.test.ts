import { LossEstimator } from '@/services/transport/datagram/LossEstimator';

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
