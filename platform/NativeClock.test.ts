import { NativeClock } from '@/platform/NativeClock';
import { EventChannel } from '@/services/events/EventChannel';
import { createFakeNativeModule } from '@/test/createFakeNativeModule';

function createClock() {
  const module = createFakeNativeModule({
    getMonotonicMs: jest.fn(() => 0),
    startTimer: jest.fn(),
    cancelTimer: jest.fn(),
  });
  const foregroundChanges = new EventChannel<boolean>();
  const clock = new NativeClock(module, { onForegroundChange: foregroundChanges.subscribe });
  const elapseLastTimer = () => module.emit('onTimerElapsed', { timerId: module.startTimer.mock.lastCall[0] });
  return { module, clock, foregroundChanges, callback: jest.fn(), elapseLastTimer };
}

test('passes the native timer a whole, non-negative delay', () => {
  const { module, clock, callback } = createClock();

  clock.startTimeout(16.2, callback);
  clock.startTimeout(-3, callback);

  expect(module.startTimer.mock.calls).toEqual([
    [1, 17],
    [2, 0],
  ]);
});

test('runs a timeout once', () => {
  const { clock, callback, elapseLastTimer } = createClock();
  clock.startTimeout(100, callback);

  elapseLastTimer();
  elapseLastTimer();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('ignores an event that was already on its way when the timeout was cancelled', () => {
  const { clock, callback, elapseLastTimer } = createClock();
  const cancelTimeout = clock.startTimeout(100, callback);

  cancelTimeout();
  elapseLastTimer();

  expect(callback).not.toHaveBeenCalled();
});

test('repeats an interval until its own callback cancels it', () => {
  const { clock, callback, elapseLastTimer } = createClock();
  const cancelInterval = clock.startInterval(100, callback);
  callback.mockImplementationOnce(() => {}).mockImplementationOnce(cancelInterval);

  for (let index = 0; index < 4; index++) elapseLastTimer();

  expect(callback).toHaveBeenCalledTimes(2);
});

test('subtracts the time that the phone slept from a pending timeout', () => {
  const { module, clock, foregroundChanges, callback } = createClock();
  clock.startTimeout(600_000, callback);

  module.getMonotonicMs.mockReturnValue(420_000);
  foregroundChanges.emit(true);

  expect(module.startTimer).toHaveBeenLastCalledWith(1, 180_000);
});
