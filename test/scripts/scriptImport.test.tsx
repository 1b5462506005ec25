import { screen } from '@testing-library/react-native';

import { ScriptPicker } from '@/components/prompter/ScriptPicker';
import { createTestPhone } from '@/test/createTestPhone';
import { renderApp, renderScreen } from '@/test/renderScreen';
import { createDocx, createParagraphXml } from '@/test/scripts/createDocx';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';
import { createPhoneWithScripts, renderList, setUpScriptList } from '@/test/scripts/renderScriptList';

setUpScriptList();

async function pickFiles(...documents) {
  const list = await renderList();
  list.phone.system.documentToPick = documents;
  await list.pressControl('Import');
  return list;
}

test.each([
  ['is too long', async () => new Uint8Array(50_001).fill(0x61), /more than 50,000 characters/],
  ['cannot be read', () => Promise.reject(new Error('read failed')), /couldn’t be opened/],
])('names the cause when a picked file %s', async (_description, readBytes, expectedMessage) => {
  await pickFiles({ ...createPickedDocument('Talk.txt', 'Hello'), readBytes });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

// This Jest project has Expo's TextDecoder, which reads only UTF-8, as a phone does.
test.each([
  ['UTF-16.txt', Buffer.from('\uFEFFCafé 你好', 'utf16le')],
  ['Markdown.md', Buffer.from('_Caf&eacute;_ 你好')],
  ['Word.docx', createDocx(createParagraphXml('Café 你好'))],
  ['WordPad.rtf', Buffer.from("{\\rtf1{\\fonttbl{\\f1\\fcharset134 Song;}}Caf\\'e9 \\f1\\'c4\\'e3\\'ba\\'c3}")],
])('imports %s', async (fileName, bytes) => {
  const { phone } = await pickFiles(createPickedDocument(fileName, bytes));

  expect(phone.runtime.scriptLibrary.scripts).toMatchObject([{ body: 'Café 你好' }]);
});

test('counts several imported files', async () => {
  await pickFiles(createPickedDocument('A.txt', 'One'), createPickedDocument('B.txt', 'Two'));

  expect(screen.getByText('2 scripts imported')).toBeOnTheScreen();
});

test('shows no message when the picker is cancelled', async () => {
  await pickFiles();

  expect(screen.queryByText(/file|imported/)).toBeNull();
});

test('Paste, above a list with scripts, opens the pasted text in the editor', async () => {
  const list = await renderList('Intro');
  list.phone.system.clipboardText = 'Hello there';

  await list.pressControl('Paste');

  expect(list.getPathname()).toBe(`/script/${list.phone.runtime.scriptLibrary.scripts[0].id}`);
});

test('says so when there is no text to paste', async () => {
  const list = await renderList();

  await list.pressControl('Paste');

  expect(screen.getByText(/no text to paste/)).toBeOnTheScreen();
});

test('opens a file that another app shares', async () => {
  const phone = await createTestPhone();
  const app = await renderApp(phone);

  await app.runAction(() => phone.system.receiveSource([createPickedDocument('Intro.txt', 'Hello')]));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Intro');
});

test("loads a script that is imported in the teleprompter's picker", async () => {
  const phone = await createPhoneWithScripts('Old');
  phone.runtime.prompterController.openPrompter();
  phone.system.documentToPick = createPickedDocument('Intro.txt', 'Hello');
  const picker = await renderScreen(<ScriptPicker onDone={() => {}} />, phone);

  await picker.pressControl('Import');

  expect(phone.stores.prompter.getState().script.title).toBe('Intro');
});
