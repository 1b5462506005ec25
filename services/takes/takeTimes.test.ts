import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { applyTakeTimes } from '@/services/takes/takeTimes';
import { createTimedTake } from '@/test/takes/createTimedTake';

const INDEX = new ScriptIndex({ id: 'id', title: 'Title', body: 'One.' });

test.each([
  { endReason: 'user', isComplete: true },
  { endReason: 'error', isComplete: false },
] as const)(
  'a reading that ends 800 ms after a file with endReason $endReason has isComplete $isComplete',
  ({ endReason, isComplete }) => {
    const take = createTimedTake(INDEX, 1, [{ sentenceIndex: 0, endMs: 5000 }], { durationMs: 4200, endReason });

    expect(INDEX.getReadings(applyTakeTimes(take, take))).toMatchObject([{ endMs: 4200, isComplete }]);
  },
);
