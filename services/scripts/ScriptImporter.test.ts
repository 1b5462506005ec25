import { ScriptImporter } from '@/services/scripts/ScriptImporter';
import { createScriptDocument } from '@/services/scripts/scriptTransfer';
import backup from '@/test/scripts/backupVersion2.json';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';
import { loadScriptLibrary } from '@/test/scripts/loadScriptLibrary';

/** Imports `source` into a library that holds the script "Old". */
async function importSource(source) {
  const { library } = await loadScriptLibrary();
  library.createScript({ title: 'Old', body: 'Hello' });
  const result = await new ScriptImporter(library, [], () => {}).importSource(() => source, 'script');
  return { ...result, scripts: library.scripts, titles: library.scripts.map(({ title }) => title) };
}

test('puts several files at the top of the list in name order', async () => {
  const documents = ['Part 10.txt', 'part 2.md', 'Part 1.txt'].map((name) => createPickedDocument(name, 'Hello'));

  expect((await importSource(documents)).titles).toEqual(['Part 1', 'part 2', 'Part 10', 'Old']);
});

test('imports the other files when one is refused', async () => {
  const documents = [createPickedDocument('A.pdf', '%PDF-1.7'), createPickedDocument('B.txt', 'Hello')];

  expect(await importSource(documents)).toMatchObject({
    titles: ['B', 'Old'],
    refusals: [{ fileName: 'A.pdf', reason: 'unsupportedType' }],
  });
});

test.each(['Talk.txt', 'Talk.pdf', 'Talk.json'])('deletes the cached copy of %s', async (fileName) => {
  const document = createPickedDocument(fileName, 'Hello');

  await importSource([document]);

  expect(document.isDeleted).toBe(true);
});

test('refuses a file over 20 MB without reading it', async () => {
  const document = { ...createPickedDocument('Talk.txt', ''), sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

  expect((await importSource([document])).refusals).toMatchObject([{ reason: 'tooLarge' }]);
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('reuses a script with the same title and text', async () => {
  const { scriptIds, scripts } = await importSource([createPickedDocument('Old.txt', 'Hello')]);

  expect(scripts).toMatchObject([{ id: scriptIds[0] }]);
});

test('restores a backup', async () => {
  expect((await importSource([createPickedDocument('backup.json', JSON.stringify(backup))])).restoredCount).toBe(2);
});

test('stores text under its opening words', async () => {
  expect((await importSource('Hi there\r\nWelcome')).scripts[0]).toMatchObject({
    title: 'Hi there',
    body: 'Hi there\nWelcome',
  });
});

test('reads a shared script back unchanged', async () => {
  const content = { title: 'Intro', body: '# Hook\n[wave] **Hello**\n"there" 😀' };
  const { fileName, text } = createScriptDocument(content);

  expect((await importSource([createPickedDocument(fileName, text)])).scripts[0]).toMatchObject(content);
});

test('createScriptDocument replaces path characters in the file name', () => {
  expect(createScriptDocument({ title: '../Q&A: 1/2?', body: '' }).fileName).toBe('_._Q&A_ 1_2_.txt');
});
