import * as fc from 'fast-check';

import { findLineIndexAtOffset } from '@/services/prompter/lineLayout';
import { getReadingLineText, getRemainingSec } from '@/services/prompter/prompterStore';
import { ROUND_TRIP_MS } from '@/test/connectPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { createTestPrompter } from '@/test/prompter/createTestPrompter';
import { createNumberedWords, SECTIONED_SCRIPT } from '@/test/prompter/scriptSamples';
import { seekToText } from '@/test/prompter/seekToText';
import storedSample from '@/test/prompter/storedBookmarkVersion1.json';

function openAtText(text) {
  const prompter = createTestPrompter({ bodies: [SECTIONED_SCRIPT, 'Another script.'] });
  prompter.controller.openPrompter();
  seekToText(prompter.controller, prompter.getState(), text);
  return prompter;
}

function editBody({ controller, stores }, body) {
  controller.setEditing(true);
  stores.scripts.setState({ scripts: [{ id: 'script0', title: 'Script', body }] });
  controller.setEditing(false);
}

async function restartAndOpen(phone) {
  const { runtime, stores } = await restartPhone(phone);
  runtime.prompterController.openPrompter();
  return { controller: runtime.prompterController, getState: stores.prompter.getState };
}

describe('an edit', () => {
  const CURRENT = 'Turn the lamp until it faces you.';
  const FRAGMENTS = ['Look. ', 'Go on', ' ', '\n', '# ', '[', ']', '**', '語。', '😀'];

  test.each([
    ['unique', `\n\n|${CURRENT}\n\n`, FRAGMENTS],
    // The neighbors stay, because a copy that is inserted next to the sentence cannot be told from it.
    ['repeated', `\n\nReady. |${CURRENT} Done.\n\n`, [...FRAGMENTS, `\n\n${CURRENT}\n\n`]],
  ])('outside a %s sentence never moves the reader off it', (_description, middle, fragments) => {
    const text = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 12 });
    const edit = fc.tuple(fc.constantFrom('above', 'below'), fc.nat(60), fc.nat(60), text);
    const joinParts = ({ above, below }) => above + middle.replace('|', '') + below;
    const getExpectedOffset = ({ above }) => above.length + middle.indexOf('|') + CURRENT.indexOf('faces');

    fc.assert(
      fc.property(text, text, fc.array(edit, { minLength: 1, maxLength: 4 }), (above, below, edits) => {
        const parts = { above, below };
        const prompter = createTestPrompter({ bodies: [joinParts(parts)] });
        prompter.controller.openPrompter();
        prompter.controller.seekToLine(findLineIndexAtOffset(prompter.getState().layout, getExpectedOffset(parts)));

        for (const [side, start, length, insertion] of edits) {
          parts[side] = parts[side].slice(0, start) + insertion + parts[side].slice(start + length);
          editBody(prompter, joinParts(parts));
        }

        expect(prompter.getState().characterOffset).toBe(getExpectedOffset(parts));
      }),
      { numRuns: 200 },
    );
  });

  test.each([
    ['rewords the sentence', 'Turn until', 'Rotate until', 'Rotate until the light'],
    ['deletes the sentence', /Turn .*/, '', 'Thanks, all.'],
    ['replaces its paragraph', /Find .*/, 'Use a lamp. Aim it.', 'Use a lamp.'],
  ])('that %s skips no unread word', (_description, pattern, replacement, expectedText) => {
    const prompter = openAtText('falls');

    editBody(prompter, SECTIONED_SCRIPT.replace(pattern, replacement));

    expect(getReadingLineText(prompter.getState())).toBe(expectedText);
  });

  test('that is undone restores the position', () => {
    const prompter = openAtText('falls');
    editBody(prompter, '');

    editBody(prompter, SECTIONED_SCRIPT);

    expect(getReadingLineText(prompter.getState())).toBe('falls on one side.');
  });

  test('that adds an opening to an unread script shows it', () => {
    const prompter = openAtText('Most');

    editBody(prompter, `Hello.\n${SECTIONED_SCRIPT}`);

    expect(getReadingLineText(prompter.getState())).toBe('Hello.');
  });

  test('that extends a finished script continues with the new text', () => {
    const prompter = openAtText('Thanks');
    prompter.controller.stepLine(1);

    editBody(prompter, `${SECTIONED_SCRIPT} Bye.`);

    expect(getReadingLineText(prompter.getState())).toBe('Bye.');
  });

  test('above the start of a take keeps Retake on its sentence', async () => {
    const { monitor, prompter, clock, getState } = await connectWithScript({ body: SECTIONED_SCRIPT });
    seekToText(prompter, getState(), 'Find');
    monitor.controller.toggleRecording();
    await clock.advanceTime(9000);
    monitor.runtime.scriptLibrary.updateScript(getState().script.id, { body: `A new opening.\n${SECTIONED_SCRIPT}` });
    await clock.advanceTime(300);

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(getReadingLineText(getState())).toBe('Find a window.');
  });
});

test('keeps the position through another script and back', () => {
  const { controller, getState } = openAtText('falls');

  controller.selectScript('script1');
  controller.selectScript('script0');

  expect(getReadingLineText(getState())).toBe('falls on one side.');
});

test('keeps the position through a rehearsal', () => {
  const { controller, getState } = openAtText('falls');
  controller.startRehearsal('script0');
  controller.restartScript();

  controller.endRehearsal();

  expect(getReadingLineText(getState())).toBe('falls on one side.');
});

test('keeps the speed of a script when that of another changes', () => {
  const { controller, getState } = createTestPrompter({ bodies: [createNumberedWords(140), 'Another script.'] });
  controller.openPrompter();
  controller.selectScript('script1');
  controller.stepSpeed(6);

  controller.selectScript('script0');

  expect(getRemainingSec(getState())).toBe(60);
});

describe('after a restart', () => {
  test('opens at the same line', async () => {
    const { monitor, prompter, clock, getState } = await connectWithScript({ body: SECTIONED_SCRIPT });
    seekToText(prompter, getState(), 'falls');
    await clock.advanceTime(500);

    const restarted = await restartAndOpen(monitor);

    expect(getReadingLineText(restarted.getState())).toBe('falls on one side.');
  });

  test('removes the record of a deleted script', async () => {
    const { monitor, clock, getState } = await connectWithScript();
    const { id } = getState().script;
    monitor.runtime.scriptLibrary.deleteScript(id);
    await clock.advanceTime(500);

    await restartPhone(monitor);
    await clock.advanceTime(500);

    expect(monitor.fakes.storage.items.has(`bookmarks/${id}`)).toBe(false);
  });
});

describe('a bookmark stored in version 1', () => {
  async function openSample() {
    const phone = await createTestPhone();
    for (const [key, record] of Object.entries(storedSample))
      phone.fakes.storage.items.set(key, JSON.stringify(record));
    return restartAndOpen(phone);
  }

  test('gives the reading position', async () => {
    const { getState } = await openSample();

    expect(getState().characterOffset).toBe(32);
  });

  test('gives the start of the take', async () => {
    const { controller, getState } = await openSample();

    controller.scriptedTake.rewindToTakeStart();

    expect(getReadingLineText(getState())).toBe('Find a window.');
  });

  test('gives the speed', async () => {
    const { getState } = await openSample();

    expect([...getState().speedsByScriptId.values()]).toEqual([90]);
  });
});
