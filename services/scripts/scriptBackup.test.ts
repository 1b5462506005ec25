import { z } from 'zod';

import { createBackupDocument, restoreBackup } from '@/services/scripts/scriptBackup';
import version1 from '@/test/scripts/backupVersion1.json';
import version2 from '@/test/scripts/backupVersion2.json';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';
import { loadScriptLibrary } from '@/test/scripts/loadScriptLibrary';

const DATE = new Date(2027, 0, 15);
const BACKUP = createBackupDocument(version2.scripts, DATE);

function restoreText(library, text, sections = []) {
  return restoreBackup(library, createPickedDocument('backup.json', text), sections);
}

test('is a dated, versioned JSON file', () => {
  expect(BACKUP.fileName).toBe('viewpair-scripts-2027-01-15.json');
  expect(JSON.parse(BACKUP.text)).toEqual(version2);
});

test.each([version1, version2])('restores every script of version $version in order', async (sample) => {
  const { library } = await loadScriptLibrary();

  await restoreText(library, JSON.stringify(sample));

  expect(library.scripts).toMatchObject(version1.scripts);
});

test('adds nothing when it is restored twice', async () => {
  const { library } = await loadScriptLibrary();
  await restoreText(library, BACKUP.text);

  expect(await restoreText(library, BACKUP.text)).toBe(0);
  expect(library.scripts).toHaveLength(2);
});

test('keeps a script that was edited since, beside its older text', async () => {
  const { library } = await loadScriptLibrary();
  library.createScript({ title: 'Intro', body: 'Edited' });

  await restoreText(library, BACKUP.text);

  expect(library.scripts).toMatchObject([{ title: 'Intro', body: 'Edited' }, ...version1.scripts]);
});

test('restores a backup that reports 150 MB', async () => {
  const { library } = await loadScriptLibrary();
  const document = { ...createPickedDocument('backup.json', BACKUP.text), sizeBytes: 150 * 1024 * 1024 };

  expect(await restoreBackup(library, document)).toBe(2);
});

test('reads only the first 256 bytes of a file that is no backup', async () => {
  const { library } = await loadScriptLibrary();
  const readBytes = jest.fn(async () => new Uint8Array(256));

  const restore = restoreBackup(library, { fileName: 'take.mp4', sizeBytes: 4e9, readBytes });

  await expect(restore).rejects.toMatchObject({ reason: 'notBackup' });
  expect(readBytes.mock.calls).toEqual([[256]]);
});

test.each([
  ['a truncated file', BACKUP.text.slice(0, -10), 'notBackup'],
  ['JSON of another app', '{"version":1,"scripts":[]}', 'notBackup'],
  ['a script without a title', BACKUP.text.replace('خاتمة', ''), 'notBackup'],
  ['a newer version', '{"format":"viewpair-scripts","version":99}', 'newerBackup'],
])('refuses %s and adds nothing', async (_description, text, reason) => {
  const { library } = await loadScriptLibrary();

  await expect(restoreText(library, text)).rejects.toMatchObject({ reason });
  expect(library.scripts).toEqual([]);
});

describe('a section', () => {
  function createSection() {
    return { name: 'notes', schema: z.array(z.string()), exportData: () => ['Smile'], restoreData: jest.fn() };
  }

  test('gets its data back, with the new id of each script', async () => {
    const { library } = await loadScriptLibrary();
    const section = createSection();
    const [script] = version2.scripts;

    await restoreText(library, createBackupDocument([script], DATE, [section]).text, [section]);

    expect(section.restoreData).toHaveBeenCalledWith(['Smile'], new Map([[script.id, library.scripts[0].id]]));
  });

  test('is skipped when the backup lacks it', async () => {
    const { library } = await loadScriptLibrary();
    const section = createSection();

    await restoreText(library, JSON.stringify(version1), [section]);

    expect(section.restoreData).not.toHaveBeenCalled();
  });

  test('with damaged data refuses the whole backup', async () => {
    const { library } = await loadScriptLibrary();

    const restore = restoreText(library, JSON.stringify({ ...version2, notes: 7 }), [createSection()]);

    await expect(restore).rejects.toMatchObject({ reason: 'notBackup' });
    expect(library.scripts).toEqual([]);
  });
});
