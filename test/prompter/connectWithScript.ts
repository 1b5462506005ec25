import { connectPhones } from '@/test/connectPhones';
import { createNumberedWords } from '@/test/prompter/scriptSamples';

/** A live session with the teleprompter open. The default script has one word a line, and each line takes 1 s. */
export async function connectWithScript({
  wordCount = 100,
  body = createNumberedWords(wordCount).replaceAll(' ', '\n'),
  prefs = {},
  ...pairOptions
} = {}) {
  const phones = await connectPhones(pairOptions);
  const { prompterController, scriptLibrary, stores } = phones.monitor.runtime;
  scriptLibrary.createScript({ title: 'Numbers', body });
  prompterController.changePrefs({ speedWpm: 60, ...prefs });
  prompterController.openPrompter();
  await phones.clock.advanceTime(1000);
  return { ...phones, prompter: prompterController, getState: stores.prompter.getState };
}
