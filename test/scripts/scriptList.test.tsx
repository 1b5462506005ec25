import { fireEvent, screen } from '@testing-library/react-native';

import { ScriptsScreen } from '@/components/scripts/ScriptsScreen';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { renderApp, renderScreen } from '@/test/renderScreen';
import {
  chooseAction,
  createPhoneWithScripts,
  getTitles,
  renderList,
  setUpScriptList,
} from '@/test/scripts/renderScriptList';
import { typeText } from '@/test/scripts/typeText';

setUpScriptList();

describe('in the whole app', () => {
  async function openScriptsTab(phone) {
    const app = await renderApp(phone);
    await app.pressControl('Scripts');
    return app;
  }

  async function editScript(app, openingControl, field, text) {
    await app.pressControl(openingControl);
    await typeText(app, field, text);
    await app.pressControl('Back');
  }

  test('acceptance 11: the list starts empty', async () => {
    await openScriptsTab(await createTestPhone());

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });

  test('acceptance 11: the list shows edited text', async () => {
    const app = await openScriptsTab(await createPhoneWithScripts('Intro'));

    await editScript(app, /^Intro/, 'Script text', 'Welcome back');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('a script’s menu leads through its takes to filming it', async () => {
    const app = await openScriptsTab(await createPhoneWithScripts('Intro'));
    await chooseAction(app, 'Intro', 'Takes and rough cut');

    await app.pressControl('Film this script');

    expect(screen.getByText('Connect to camera')).toBeOnTheScreen();
  });

  describe.each([
    ['a new script', (app) => editScript(app, 'New', 'Title', 'Recipe'), ['Recipe', 'Intro', 'Outro']],
    ['an edit', (app) => editScript(app, /^Intro/, 'Title', 'Hook'), ['Hook', 'Outro']],
    ['a move', (app) => chooseAction(app, 'Outro', 'Move up'), ['Outro', 'Intro']],
    ['a deletion', (app) => chooseAction(app, 'Intro', 'Delete'), ['Outro']],
  ])('%s', (_description, changeList, expectedTitles) => {
    test('acceptance 11: shows in the list', async () => {
      await changeList(await openScriptsTab(await createPhoneWithScripts('Intro', 'Outro')));

      expect(getTitles()).toEqual(expectedTitles);
    });

    test('acceptance 11: survives a restart', async () => {
      const phone = await createPhoneWithScripts('Intro', 'Outro');
      await changeList(await openScriptsTab(phone));

      const { runtime } = await restartPhone(phone);

      expect(runtime.scriptLibrary.scripts.map(({ title }) => title)).toEqual(expectedTitles);
    });
  });
});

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

test('confirms a duplicate, which can be below the visible cards', async () => {
  await chooseAction(await renderList('A'), 'A', 'Duplicate');

  expect(screen.getByText('Script duplicated')).toBeOnTheScreen();
});

test('duplicates the speed and the spoken language', async () => {
  const phone = await createPhoneWithScripts('A');
  const { prompterController, scriptLibrary } = phone.runtime;
  prompterController.changePrefs({ speedWpm: 90 });
  prompterController.openPrompter();
  prompterController.setSpokenLanguage('de');
  prompterController.closePrompter();

  await chooseAction(await renderScreen(<ScriptsScreen />, phone), 'A', 'Duplicate');

  const copyId = scriptLibrary.scripts[1].id;
  const { speedsByScriptId, spokenLanguagesByScriptId } = phone.stores.prompter.getState();
  expect([speedsByScriptId.get(copyId), spokenLanguagesByScriptId.get(copyId)]).toEqual([90, 'de']);
});

test.each([
  ['Delete', []],
  ['Duplicate', ['A', 'A (copy)']],
])('a double tap on %s acts once', async (action, expectedTitles) => {
  const list = await renderList('A');
  await list.pressControl('Options for A');
  const row = screen.getByRole('button', { name: action });

  await list.runAction(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  expect(getTitles()).toEqual(expectedTitles);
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
