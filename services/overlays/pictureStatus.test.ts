import { getPictureStatus } from '@/services/overlays/pictureStatus';

function getStatus(overrides) {
  return getPictureStatus({
    connectionPhase: 'live',
    captureState: 'active',
    hasFrame: true,
    isStale: false,
    ...overrides,
  });
}

test('is live while frames arrive', () => {
  expect(getStatus({})).toBe('live');
});

test('is waiting, not stale, before the first frame', () => {
  expect(getStatus({ hasFrame: false, isStale: true })).toBe('waiting');
});

test('is stale when frames stop for no known reason', () => {
  expect(getStatus({ isStale: true })).toBe('stale');
});

test('prefers the capture state to staleness', () => {
  expect(getStatus({ captureState: 'screenLocked', isStale: true })).toBe('screenLocked');
});

test('prefers a lost link to the last known capture state', () => {
  expect(getStatus({ connectionPhase: 'reconnecting', captureState: 'resting' })).toBe('reconnecting');
});

test.each(['connecting', 'authenticated'])('is restarting while the connection is %s', (connectionPhase) => {
  expect(getStatus({ connectionPhase })).toBe('restarting');
});
