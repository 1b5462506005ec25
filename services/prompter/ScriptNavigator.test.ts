import { getReadingLineText, getRemainingSec } from '@/services/prompter/prompterStore';
import { ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { createTestPrompter } from '@/test/prompter/createTestPrompter';
import { SECTIONED_SCRIPT } from '@/test/prompter/scriptSamples';
import { seekToText } from '@/test/prompter/seekToText';

function openAtText(text, body = SECTIONED_SCRIPT) {
  const prompter = createTestPrompter({ bodies: [body], prefs: { speedWpm: 60 } });
  prompter.controller.openPrompter();
  seekToText(prompter.controller, prompter.getState(), text);
  return prompter;
}

test('headings and cues take no reading time', () => {
  const { getState } = openAtText('One', '# A long heading\nOne two. [B-roll: a lamp]\n[Host]: Three.');

  expect(getRemainingSec(getState())).toBe(3);
});

describe('sayAgain', () => {
  test.each([
    [1, 'Turn until the light'],
    [2, 'Find a window.'],
    [9, 'Most people film'],
  ])('%i times goes back to "%s"', (pressCount, expectedText) => {
    const { controller, getState } = openAtText('falls');

    for (let press = 0; press < pressCount; press++) controller.sayAgain();

    expect(getReadingLineText(getState())).toBe(expectedText);
  });

  test('plays after a lead-in', () => {
    const { controller, getState } = openAtText('falls');

    controller.sayAgain();

    expect(getState()).toMatchObject({ isPlaying: true, leadInRemainingSec: 2 });
  });

  test('repeats the same sentence once the lead-in has ended', async () => {
    const { controller, clock, getState } = openAtText('falls');
    controller.sayAgain();
    await clock.advanceTime(2500);

    controller.sayAgain();

    expect(getReadingLineText(getState())).toBe('Turn until the light');
  });

  test('repeats the last sentence after the end of the script', () => {
    const { controller, getState } = openAtText('Thanks');
    controller.stepLine(9);

    controller.sayAgain();

    expect(getReadingLineText(getState())).toBe('Thanks, all.');
  });

  test('keeps the take rolling', async () => {
    const { camera, monitor, prompter, clock } = await connectWithScript();
    monitor.controller.toggleRecording();
    await clock.advanceTime(5000);

    prompter.sayAgain();
    await clock.advanceTime(5000);

    expect(camera.getSession()).toMatchObject({ recordingPhase: 'recording', takeNumber: 1 });
  });
});

describe('sections', () => {
  test.each([
    ['wrong', 1, 'Find a window.'],
    ['falls', -1, 'Find a window.'],
    ['Find', -1, 'Most people film'],
    ['Thanks', 1, null],
  ])('from "%s", a step of %i goes to "%s"', (text, direction, expectedText) => {
    const { controller, getState } = openAtText(text);

    controller.stepSection(direction);

    expect(getReadingLineText(getState())).toBe(expectedText);
  });

  test('steps back over a section without speech', () => {
    const { controller, getState } = openAtText('Two', '# A\nOne.\n# B\n[Music]\n# C\nTwo.');

    controller.stepSection(-1);

    expect(getReadingLineText(getState())).toBe('One.');
  });
});

test('Record starts at the start of the sentence', async () => {
  const { monitor, prompter, clock, getState } = await connectWithScript({ body: SECTIONED_SCRIPT });
  seekToText(prompter, getState(), 'falls');

  monitor.controller.toggleRecording();
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(getReadingLineText(getState())).toBe('Turn until the light');
});
