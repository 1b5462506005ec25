import {
  createBackupDocument,
  createScriptDocument,
  importDocument,
  restoreBackup,
} from '@/services/scripts/scriptTransfer';
import { loadScriptLibrary } from '@/test/scripts/loadScriptLibrary';

const SCRIPTS = [
  { title: 'Intro', body: 'Hello\n"there" 😀' },
  { title: 'خاتمة', body: '' },
];
const BACKUP = createBackupDocument(SCRIPTS, new Date(2027, 0, 15));

function createPickedDocument({ fileName, text }) {
  const bytes = new TextEncoder().encode(text);
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}

describe('backup', () => {
  test('is a dated, versioned JSON file', () => {
    expect(BACKUP.fileName).toBe('viewpair-scripts-2027-01-15.json');
    expect(JSON.parse(BACKUP.text)).toEqual({ format: 'viewpair-scripts', version: 1, scripts: SCRIPTS });
  });

  test('restores every script in order', async () => {
    const { library } = await loadScriptLibrary();

    await restoreBackup(library, createPickedDocument(BACKUP));

    expect(library.scripts).toMatchObject(SCRIPTS);
  });

  test('adds nothing when it is restored twice', async () => {
    const { library } = await loadScriptLibrary();
    await restoreBackup(library, createPickedDocument(BACKUP));

    expect(await restoreBackup(library, createPickedDocument(BACKUP))).toEqual({ kind: 'backup', addedCount: 0 });
    expect(library.scripts).toHaveLength(2);
  });

  test('keeps a script that was edited since, beside its older text', async () => {
    const { library } = await loadScriptLibrary();
    library.createScript({ title: 'Intro', body: 'Edited' });

    await restoreBackup(library, createPickedDocument(BACKUP));

    expect(library.scripts).toMatchObject([{ title: 'Intro', body: 'Edited' }, ...SCRIPTS]);
  });

  test.each([
    ['a truncated file', BACKUP.text.slice(0, -10), 'notBackup'],
    ['JSON of another app', '{"version":1,"scripts":[]}', 'notBackup'],
    ['a script without a title', BACKUP.text.replace('خاتمة', ''), 'notBackup'],
    ['a newer version', '{"format":"viewpair-scripts","version":2}', 'newerBackup'],
  ])('refuses %s and adds nothing', async (_description, text, reason) => {
    const { library } = await loadScriptLibrary();

    await expect(restoreBackup(library, createPickedDocument({ ...BACKUP, text }))).rejects.toMatchObject({ reason });
    expect(library.scripts).toEqual([]);
  });
});

describe('importDocument', () => {
  test('reads a shared script back unchanged', async () => {
    const { library } = await loadScriptLibrary();

    await importDocument(library, createPickedDocument(createScriptDocument(SCRIPTS[0])));

    expect(library.scripts).toMatchObject([SCRIPTS[0]]);
  });

  test('restores a backup', async () => {
    const { library } = await loadScriptLibrary();

    expect(await importDocument(library, createPickedDocument(BACKUP))).toEqual({ kind: 'backup', addedCount: 2 });
  });

  test.each([
    ['talk.txt', 20 * 1024 * 1024 + 1, 'tooLarge'],
    ['backup.json', 100 * 1024 * 1024 + 1, 'notBackup'],
  ])('refuses %s of %i bytes without reading it', async (fileName, sizeBytes, reason) => {
    const { library } = await loadScriptLibrary();
    const readBytes = jest.fn();

    await expect(importDocument(library, { fileName, sizeBytes, readBytes })).rejects.toMatchObject({ reason });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

test('createScriptDocument replaces path characters in the file name', () => {
  expect(createScriptDocument({ title: '../Q&A: 1/2?', body: '' }).fileName).toBe('_._Q&A_ 1_2_.txt');
});
