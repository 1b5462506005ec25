import { connectWithScript } from '@/test/prompter/connectWithScript';
import { dictateText, WORD_DURATION_MS } from '@/test/speech/dictateText';

export const SENTENCES = [
  'Good light does not have to be expensive.',
  'Stand next to a large window.',
  'Turn slowly until one cheek is brighter.',
  'A white card softens the shadows.',
];

/** A Pro session whose monitor has chosen Follow my voice, after `recognizerFields` were set on its recognizer. */
export async function connectWithVoice({ recognizerFields = {}, ...options } = {}) {
  const phones = await connectWithScript({ isPro: true, body: SENTENCES.join(' '), ...options });
  const { monitor, prompter, clock, getState } = phones;
  const recognizer = Object.assign(monitor.fakes.speechRecognizer, recognizerFields);
  prompter.choosePacing('followVoice');
  await clock.advanceTime(0);

  async function sayText(text: string) {
    for (const result of dictateText(text, 0)) {
      await clock.advanceTime(WORD_DURATION_MS);
      recognizer.emitResult(result);
    }
    await clock.advanceTime(WORD_DURATION_MS);
  }

  const getUnreadText = () => getState().script.text.slice(getState().characterOffset).trimStart();
  return { ...phones, recognizer, sayText, getUnreadText };
}

export async function playWithVoice(options = {}) {
  const phones = await connectWithVoice(options);
  phones.prompter.togglePlayback();
  return phones;
}
