import { getVisibleText } from '@/services/prompter/prompterScript';
import { getReadingLineText, getRemainingSec } from '@/services/prompter/prompterStore';
import { getFilmedFraction } from '@/services/takes/takeCoverage';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { connectWithVoice, SENTENCES } from '@/test/speech/connectWithVoice';
import { addTimedTakes } from '@/test/takes/addTimedTakes';
import { getTakes, recordTake } from '@/test/takes/recordTake';

const BODY = '# Hook\n[Smile] One. [Wave] Two.\n# Middle\nThree.\n# Outro\nFour. Five.';
const UNFILMED_TEXT = 'Hook Wave Two. Outro Five.';

async function showUnfilmed(filmedIndices = [0, 2, 3], connect = () => connectWithScript({ body: BODY })) {
  const phones = await connect();
  addTimedTakes(phones.monitor, filmedIndices);
  phones.prompter.setUnfilmedOnly(true);
  return phones;
}

function getShownText({ getState }) {
  const { script, layout } = getState();
  const lines = [...layout.lines, ...layout.noteLines].sort((first, second) => first.start - second.start);
  return lines.map((line) => getVisibleText(script, line)).join(' ');
}

test('shows the unfilmed sentences with their headings and cues', async () => {
  expect(getShownText(await showUnfilmed())).toBe(UNFILMED_TEXT);
});

test('counts only their reading time', async () => {
  expect(getRemainingSec((await showUnfilmed()).getState())).toBe(2);
});

test('shows a script that is filmed completely as a whole', async () => {
  expect((await showUnfilmed([0, 1, 2, 3, 4])).getState().layout.lines).toHaveLength(5);
});

test('shows a filmed sentence again when it is reworded', async () => {
  const phones = await showUnfilmed();

  phones.monitor.runtime.scriptLibrary.updateScript(phones.getState().script.id, {
    body: BODY.replace('Four', 'Fourth'),
  });
  await phones.clock.advanceTime(500);

  expect(getShownText(phones)).toBe('Hook Wave Two. Outro Fourth. Five.');
});

test('one take of them completes the script', async () => {
  const phones = await showUnfilmed();

  await recordTake(phones, 4500);

  expect(getFilmedFraction(phones.monitor.runtime.scriptLibrary.scripts[0], getTakes(phones.monitor))).toBe(1);
});

test('keeps them after a take, for a retake', async () => {
  const phones = await showUnfilmed();

  await recordTake(phones, 3200);

  expect(getShownText(phones)).toBe(UNFILMED_TEXT);
});

test('a second Say again goes back over the hidden sentences', async () => {
  const { prompter, getState } = await showUnfilmed();
  prompter.stepLine(1);

  prompter.sayAgain();
  prompter.sayAgain();

  expect(getReadingLineText(getState())).toBe('Two.');
});

test('Follow my voice goes on to the next unfilmed sentence', async () => {
  const { prompter, getState, sayText } = await showUnfilmed([1, 2], connectWithVoice);
  prompter.togglePlayback();

  await sayText(`${SENTENCES[0]} ${SENTENCES[3]}`);

  expect(getReadingLineText(getState())).toBeNull();
});
