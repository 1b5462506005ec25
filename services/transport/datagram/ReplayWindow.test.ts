import { ReplayWindow } from '@/services/transport/datagram/ReplayWindow';

test.each([
  ['accepts a late counter', [5, 3], true],
  ['refuses a repeated counter', [3, 5, 3], false],
  ['refuses a repeat from before the window', [3, 2051, 3], false],
  ['refuses the counter 0', [0], false],
])('%s', (_, counters, expected) => {
  const window = new ReplayWindow();

  expect(counters.map((counter) => window.acceptCounter(counter)).at(-1)).toBe(expected);
});
