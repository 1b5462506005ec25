import { screen } from '@testing-library/react-native';

import { createDocx, createParagraphXml } from '@/test/scripts/createDocx';
import { renderList, setUpScriptList } from '@/test/scripts/renderScriptList';

setUpScriptList();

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
