import { fireEvent, screen } from '@testing-library/react-native';

import { ScriptEditorScreen } from '@/components/scripts/ScriptEditorScreen';
import { ScriptsScreen } from '@/components/scripts/ScriptsScreen';
import { connectAndRecord } from '@/test/connectPhones';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { createNumberedWords } from '@/test/prompter/scriptSamples';
import { renderApp, renderScreen } from '@/test/renderScreen';
import { createDocx, createParagraphXml } from '@/test/scripts/createDocx';
import { loadStoredScripts } from '@/test/scripts/loadScriptLibrary';

const AUTOSAVE_DELAY_MS = 500;

function getTitles() {
  return screen.queryAllByTestId('script-title').map((title) => title.props.children);
}

function typeText(controls, label, text) {
  return controls.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function chooseAction(controls, title, action) {
  await controls.pressControl(`Options for ${title}`);
  await controls.pressControl(action);
}

async function renderList(...titles) {
  const phone = await createTestPhone();
  phone.runtime.scriptLibrary.addMissingScripts(titles.map((title) => ({ title, body: `Text of ${title}` })));
  return { phone, ...(await renderScreen(<ScriptsScreen />, phone)) };
}

async function renderEditor(body, phoneOptions) {
  const phone = await createTestPhone(phoneOptions);
  const scriptId = body === null ? null : phone.runtime.scriptLibrary.createScript({ title: 'Intro', body });
  return { phone, scriptId, ...(await renderScreen(<ScriptEditorScreen initialScriptId={scriptId} />, phone)) };
}

// A FlatList updates its window on a timeout, which would otherwise fire outside act().
jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] });

// The draggable list uses InteractionManager, whose first access prints a deprecation warning. Take that access here.
beforeAll(() => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  void jest.requireActual('react-native').InteractionManager;
  warn.mockRestore();
});

test('acceptance 11: scripts are created, edited, reordered and deleted, and survive a restart', async () => {
  const phone = await createTestPhone();
  const app = await renderApp(phone);
  await app.pressControl('Scripts');
  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();

  for (const title of ['Intro', 'Recipe', 'Outro']) {
    await app.pressControl('New');
    await typeText(app, 'Title', title);
    await app.pressControl('Back');
  }
  expect(getTitles()).toEqual(['Outro', 'Recipe', 'Intro']);

  await app.pressControl(/^Intro/);
  await typeText(app, 'Script text', 'Welcome back');
  await app.pressControl('Back');
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();

  await chooseAction(app, 'Intro', 'Move up');
  expect(getTitles()).toEqual(['Outro', 'Intro', 'Recipe']);

  await chooseAction(app, 'Outro', 'Delete');
  expect(getTitles()).toEqual(['Intro', 'Recipe']);

  screen.unmount();
  const restartedApp = await renderApp(await restartPhone(phone));
  await restartedApp.pressControl('Scripts');
  expect(getTitles()).toEqual(['Intro', 'Recipe']);
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

describe('Scripts', () => {
  test('shows the word count and reading time of a script', async () => {
    await renderList('A');

    expect(screen.getByText('3 words · 0:01')).toBeOnTheScreen();
  });

  test('renames a script', async () => {
    const list = await renderList('A');
    await chooseAction(list, 'A', 'Rename');

    await typeText(list, 'Title', ' Intro ');
    await list.pressControl('Save');

    expect(getTitles()).toEqual(['Intro']);
  });

  test.each([
    ['a blank title', ' ', 'Enter a title.'],
    ['a title of 81 characters', 'x'.repeat(81), 'A title holds up to 80 characters.'],
  ])('refuses to rename to %s', async (_description, title, expectedMessage) => {
    const list = await renderList('A');
    await chooseAction(list, 'A', 'Rename');

    await typeText(list, 'Title', title);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('duplicates a title with markup exactly as typed', async () => {
    const title = '{{x}} <b> & $t(common.back) $&';
    const list = await renderList(title);

    await chooseAction(list, title, 'Duplicate');

    expect(getTitles()).toEqual([title, `${title} (copy)`]);
  });

  test('undoes two deletions with one press', async () => {
    const list = await renderList('A', 'B');
    await chooseAction(list, 'A', 'Delete');
    await chooseAction(list, 'B', 'Delete');

    await list.pressControl('Undo');

    expect(getTitles()).toEqual(['A', 'B']);
  });

  test('moves a script through an accessibility action', async () => {
    const list = await renderList('A', 'B');

    const event = { nativeEvent: { actionName: 'moveDown' } };
    await list.runAction(() => fireEvent(screen.getByRole('button', { name: /^A/ }), 'accessibilityAction', event));

    expect(getTitles()).toEqual(['B', 'A']);
  });

  test('filters the list by a search', async () => {
    const list = await renderList('Intro', 'Recipe');
    await list.pressControl('Search scripts');

    await typeText(list, 'Search scripts', 'rec');

    expect(getTitles()).toEqual(['Recipe']);
  });

  test('says so when a search has no match', async () => {
    const list = await renderList('Intro');
    await list.pressControl('Search scripts');

    await typeText(list, 'Search scripts', 'bread');

    expect(screen.getByText('No title or text contains “bread”.')).toBeOnTheScreen();
  });

  test.each([
    ['is too long', async () => new Uint8Array(50_001).fill(0x61), /more than 50,000 characters/],
    ['cannot be read', () => Promise.reject(new Error('read failed')), /couldn’t be opened/],
  ])('names the cause when a picked file %s', async (_description, readBytes, expectedMessage) => {
    const list = await renderList();
    list.phone.system.documentToPick = { fileName: 'Talk.txt', sizeBytes: 50_001, readBytes };

    await list.pressControl('Import');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  // This Jest project has Expo's TextDecoder, which reads only UTF-8, as a phone does.
  test.each([
    ['UTF-16.txt', Buffer.from('\uFEFFCafé 你好', 'utf16le')],
    ['Markdown.md', Buffer.from('**Caf&eacute;** 你好')],
    ['Word.docx', createDocx(createParagraphXml('Café 你好'))],
  ])('imports %s', async (fileName, bytes) => {
    const list = await renderList();
    list.phone.system.documentToPick = {
      fileName,
      sizeBytes: bytes.length,
      readBytes: async () => Uint8Array.from(bytes),
    };

    await list.pressControl('Import');

    expect(list.phone.runtime.scriptLibrary.scripts).toMatchObject([{ body: 'Café 你好' }]);
  });

  test('shows no message when the picker is cancelled', async () => {
    const list = await renderList();

    await list.pressControl('Import');

    expect(screen.queryByText(/file/)).toBeNull();
  });

  test('offers Retry while a change is unsaved', async () => {
    const list = await renderList('A');
    list.phone.fakes.storage.failsWrites = true;

    await chooseAction(list, 'A', 'Duplicate');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('says that an unreadable record was kept', async () => {
    const phone = await createTestPhone();
    phone.fakes.storage.items.set('scripts/1', '{"version":2}');

    await renderScreen(<ScriptsScreen />, await restartPhone(phone));

    expect(screen.getByText(/^1 script can’t be opened. It’s kept/)).toBeOnTheScreen();
  });
});

describe('Script editor', () => {
  test('stores nothing for a new script that stays empty', async () => {
    const editor = await renderEditor(null);

    await editor.runAction(() => screen.unmount());

    expect(await loadStoredScripts(editor.phone.fakes.storage)).toEqual([]);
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
    const { pressControl } = await renderScreen(<ScriptEditorScreen initialScriptId={null} />, monitor);

    await pressControl('Stop recording');

    expect(camera.getSession().lastRecording).toMatchObject({ endReason: 'user' });
  });

  test('says so when the id is unknown', async () => {
    await renderScreen(<ScriptEditorScreen initialScriptId="unknown" />, await createTestPhone());

    expect(screen.getByText('Script not found')).toBeOnTheScreen();
  });
});
