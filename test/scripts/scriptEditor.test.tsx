import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ScriptEditorScreen } from '@/components/scripts/ScriptEditorScreen';
import { connectAndRecord } from '@/test/connectPhones';
import { createTestPhone } from '@/test/createTestPhone';
import { createNumberedWords } from '@/test/prompter/scriptSamples';
import { renderApp, renderScreen } from '@/test/renderScreen';
import { loadStoredScripts } from '@/test/scripts/loadScriptLibrary';
import { typeText } from '@/test/scripts/typeText';

const AUTOSAVE_DELAY_MS = 500;

async function renderEditor(body, phoneOptions) {
  const phone = await createTestPhone(phoneOptions);
  const scriptId = body === null ? null : phone.runtime.scriptLibrary.createScript({ title: 'Intro', body });
  return { phone, scriptId, ...(await renderScreen(<ScriptEditorScreen initialScriptId={scriptId} />, phone)) };
}

test('stores nothing for a new script that stays empty', async () => {
  const editor = await renderEditor(null);

  await editor.runAction(() => screen.unmount());

  expect(await loadStoredScripts(editor.phone.fakes.storage)).toEqual([]);
});

test.each([
  ['removes a new script', null, []],
  ['keeps an existing script', 'Hello', [{ body: '' }]],
])('%s that was emptied', async (_description, body, expectedScripts) => {
  const editor = await renderEditor(body);
  await typeText(editor, 'Script text', 'H');
  await typeText(editor, 'Script text', '');
  await typeText(editor, 'Title', '');

  await editor.runAction(() => screen.unmount());
  await editor.advanceTime(AUTOSAVE_DELAY_MS);

  expect(await loadStoredScripts(editor.phone.fakes.storage)).toMatchObject(expectedScripts);
});

test('stores text without a title under its opening words', async () => {
  const editor = await renderEditor(null);

  await typeText(editor, 'Script text', 'H');
  await typeText(editor, 'Script text', 'Hello there\nWelcome');
  await editor.advanceTime(AUTOSAVE_DELAY_MS);

  expect(await loadStoredScripts(editor.phone.fakes.storage)).toMatchObject([
    { title: 'Hello there', body: 'Hello there\nWelcome' },
  ]);
});

test('leaves a cleared title field empty', async () => {
  const editor = await renderEditor('Hello');

  await typeText(editor, 'Title', '');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('counts the words in the pause after a keystroke', async () => {
  const editor = await renderEditor('one');

  await typeText(editor, 'Script text', 'one two');
  expect(screen.getByText('1 word')).toBeOnTheScreen();

  await editor.advanceTime(120);
  expect(screen.getByText('2 words')).toBeOnTheScreen();
});

test('shows the reading time at the teleprompter speed', async () => {
  await renderEditor(createNumberedWords(276));

  expect(screen.getByText('About 1:58 at 140 wpm')).toBeOnTheScreen();
});

async function renderUnsavedEdit() {
  const editor = await renderEditor('Hello');
  editor.phone.fakes.storage.failsWrites = true;
  await typeText(editor, 'Script text', 'Hello there');
  await editor.advanceTime(AUTOSAVE_DELAY_MS);
  return editor;
}

test('reports a failed write', async () => {
  await renderUnsavedEdit();

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('saves on Retry after a failed write', async () => {
  const editor = await renderUnsavedEdit();
  editor.phone.fakes.storage.failsWrites = false;

  await editor.pressControl('Retry');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(await loadStoredScripts(editor.phone.fakes.storage)).toMatchObject([{ body: 'Hello there' }]);
});

test('marks word 150 for a free user', async () => {
  await renderEditor(createNumberedWords(151));

  expect(screen.getByText('word150')).toHaveStyle({ backgroundColor: '#FFC860' });
});

test('explains the mark on word 50 of the cues', async () => {
  await renderEditor(`[${createNumberedWords(51)}]`);

  expect(screen.getByText('The free teleprompter stops after 50 words of headings and cues.')).toBeOnTheScreen();
});

test('explains the mark on word 150', async () => {
  await renderEditor(createNumberedWords(151));

  expect(screen.getByText('The free teleprompter stops at the highlighted word, number 150.')).toBeOnTheScreen();
});

test.each([
  ['150 words for a free user', 150, false],
  ['151 words for a Pro user', 151, true],
])('marks nothing in %s', async (_description, wordCount, isPro) => {
  await renderEditor(createNumberedWords(wordCount), { isPro });

  expect(screen.queryByText('word150')).toBeNull();
  expect(screen.queryByText('Get Pro')).toBeNull();
});

test.each([
  ['Title', 'title', 80, 'A title holds up to 80 characters.'],
  ['Script text', 'body', 50_000, 'That text wasn’t added. A script holds up to 50,000 characters.'],
])('refuses an edit that takes "%s" over its limit', async (label, field, maxLength, expectedMessage) => {
  const editor = await renderEditor('Hello');
  await typeText(editor, label, 'a'.repeat(maxLength));

  await typeText(editor, label, 'b'.repeat(maxLength + 1));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(editor.phone.runtime.scriptLibrary.scripts).toMatchObject([{ [field]: 'a'.repeat(maxLength) }]);
});

test('offers Share again after a refused edit has closed the keyboard', async () => {
  const editor = await renderEditor('Hello');
  fireEvent(screen.getByLabelText('Script text'), 'focus');

  await typeText(editor, 'Script text', 'a'.repeat(50_001));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('writes an Arabic script right to left in the English interface', async () => {
  await renderEditor('iPhone هو الهاتف الذي أصور به');

  expect(screen.getByLabelText('Script text')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('shares the script as a text file', async () => {
  const editor = await renderEditor('Hello');

  await editor.pressControl('Share');

  expect(editor.phone.system.sharedDocuments).toEqual([
    { fileName: 'Intro.txt', mimeType: 'text/plain', text: 'Hello' },
  ]);
});

test('says so when sharing fails', async () => {
  const documents = { shareDocument: () => Promise.reject(new Error('share failed')) };
  const editor = await renderEditor('Hello', { overrides: { documents } });

  await editor.pressControl('Share');

  expect(screen.getByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
});

test('opens Rehearse for the script', async () => {
  const editor = await renderEditor('Hello');

  await editor.pressControl('Rehearse');

  expect(editor.getPathname()).toBe(`/rehearse/${editor.scriptId}`);
});

test('keeps Stop one tap away during a recording', async () => {
  const { camera, monitor } = await connectAndRecord();
  const { pressControl, runAction } = await renderApp(monitor);
  await runAction(() => router.navigate('/script/new'), 1000);

  await pressControl('Stop recording');

  expect(camera.getSession().lastRecording).toMatchObject({ endReason: 'user' });
});

test('says so when the id is unknown', async () => {
  await renderScreen(<ScriptEditorScreen initialScriptId="unknown" />, await createTestPhone());

  expect(screen.getByText('Script not found')).toBeOnTheScreen();
});
