import { findScriptLook } from '@/services/looks/looksStore';
import { createBackupDocument, restoreBackup } from '@/services/scripts/scriptBackup';
import { createTestPhone, type TestPhone } from '@/test/createTestPhone';
import backupSample from '@/test/looks/looksBackupVersion2.json';
import storageSample from '@/test/looks/looksVersion1.json';
import { relaunchWithRecords } from '@/test/relaunchWithRecords';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';

const [SHORTS, COURSE, USAGE] = Object.values(storageSample.storage).map(({ data }) => data);

async function restoreText(phone: TestPhone, text = JSON.stringify(backupSample)) {
  const { scriptLibrary, backupSections } = phone.runtime;
  await restoreBackup(scriptLibrary, createPickedDocument('backup.json', text), backupSections);
  return phone;
}

test('opens version 1 of the looks and their usage', async () => {
  const phone = await relaunchWithRecords(await createTestPhone(), storageSample);

  expect(phone.stores.looks.getState()).toEqual({ looks: [COURSE, SHORTS], ...USAGE, hasSaveFailed: false });
});

test('an unreadable look hides no other', async () => {
  const storage = { 'looks/damaged': { version: 1, data: {} }, ...storageSample.storage };

  const phone = await relaunchWithRecords(await createTestPhone(), { storage, secretStorage: {} });

  expect(phone.stores.looks.getState().looks).toEqual([COURSE, SHORTS]);
});

test('a restored script has its look', async () => {
  const { stores, runtime } = await restoreText(await createTestPhone());

  expect(findScriptLook(stores.looks.getState(), runtime.scriptLibrary.scripts[0].id)).toEqual(COURSE);
});

test('a second restore changes no look', async () => {
  const phone = await restoreText(await createTestPhone());
  phone.runtime.lookLibrary.changeLook(COURSE.id, { name: 'Kurs' });

  await restoreText(phone);

  expect(phone.stores.looks.getState().looks).toEqual([{ ...COURSE, name: 'Kurs' }]);
});

test('a restored look whose name is in use gets a number', async () => {
  const phone = await createTestPhone();
  phone.runtime.lookLibrary.saveLook({ ...SHORTS, name: 'Course' });

  await restoreText(phone);

  expect(phone.stores.looks.getState().looks).toMatchObject([{ id: COURSE.id, name: 'Course 2' }, { name: 'Course' }]);
});

test('a backup without scripts carries the looks to another phone', async () => {
  const { runtime } = await restoreText(await createTestPhone());
  const { text } = createBackupDocument([], new Date(0), runtime.backupSections);

  const { stores } = await restoreText(await createTestPhone(), text);

  expect(stores.looks.getState().looks).toEqual([COURSE]);
});
