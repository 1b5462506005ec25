import { createTestPrompter } from '@/test/prompter/createTestPrompter';
import { createNumberedWords } from '@/test/prompter/scriptSamples';

/** One word a line, so that each line takes 1 s at 60 wpm. */
export const TEN_LINES = createNumberedWords(10).replaceAll(' ', '\n');

export function openPrompter(options = {}) {
  const prompter = createTestPrompter({ bodies: [TEN_LINES], prefs: { speedWpm: 60 }, ...options });
  prompter.controller.openPrompter();
  return prompter;
}

export async function playPrompter(durationMs, options) {
  const prompter = openPrompter(options);
  prompter.controller.togglePlayback();
  await prompter.clock.advanceTime(durationMs);
  return prompter;
}
