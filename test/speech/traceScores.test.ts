import { LANGUAGE_SAMPLES, simulateTraces } from '@/test/speech/simulateTraces';
import { readSpeechTraces } from '@/test/speech/speechTraces';
import { getCutScores, getOffLinePercent } from '@/test/speech/traceScores';

describe.each(['tuning', 'heldOut'] as const)('on the %s traces', (setName) => {
  const traces = readSpeechTraces(setName);
  const { keptPercent, removedPercent } = getCutScores(traces);

  test('the aligner is off the line for at most 5% of speaking time', () => {
    expect(getOffLinePercent(traces)).toBeLessThanOrEqual(5);
  });

  test('the aligner is off the line for at most 1% of a straight reading', () => {
    expect(getOffLinePercent(traces.filter(({ manner }) => manner === 'straight'))).toBeLessThanOrEqual(1);
  });

  test('the cut keeps at least 99% of the last readings', () => {
    expect(keptPercent).toBeGreaterThanOrEqual(99);
  });

  test('the cut removes at least 85% of the earlier attempts', () => {
    expect(removedPercent).toBeGreaterThanOrEqual(85);
  });
});

test.each(Object.keys(LANGUAGE_SAMPLES))(
  'the aligner is off the line for at most 5% of simulated %s',
  (languageCode) => {
    expect(getOffLinePercent(simulateTraces(languageCode))).toBeLessThanOrEqual(5);
  },
);
