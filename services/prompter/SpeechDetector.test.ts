import { SpeechDetector } from '@/services/prompter/SpeechDetector';
import speechTraces from '@/test/prompter/speechTraces.json';

/** One result for each 100 ms frame. */
function detectFrames(levelsDb) {
  const detector = new SpeechDetector();
  return levelsDb.map((levelDb, frame) => detector.detectSpeech(levelDb, frame * 100));
}

describe.each(Object.entries(speechTraces))('synthesized speech: %s', (_name, { levelsDb, speechFrameRanges }) => {
  test('detects speech throughout every sentence', () => {
    const results = detectFrames(levelsDb);

    expect(speechFrameRanges.flatMap(([start, end]) => results.slice(start, end))).not.toContain(false);
  });

  test('detects every pause within 500 ms and until its end', () => {
    const pauseResults = detectFrames(levelsDb).filter(
      (_, frame) => !speechFrameRanges.some(([start, end]) => frame >= start && frame < end + 5),
    );

    expect(new Set(pauseResults)).toEqual(new Set([false]));
  });
});

test('adapts within 3.5 s when a fan is switched on', () => {
  const results = detectFrames([...Array(30).fill(-65), ...Array(60).fill(-35)]);

  expect(results.slice(65)).not.toContain(true);
});

test('does not take hiss after digital silence for speech', () => {
  expect(detectFrames([-120, -120, -70, -120, -68, -69])).not.toContain(true);
});
