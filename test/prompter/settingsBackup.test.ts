import { getScriptLanguageCode } from '@/services/prompter/prompterStore';
import { createBackupDocument, restoreBackup } from '@/services/scripts/scriptBackup';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import sample from '@/test/prompter/scriptSettingsBackupVersion2.json';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';

async function restoreSample(phone) {
  const { scriptLibrary, backupSections } = phone.runtime;
  await restoreBackup(scriptLibrary, createPickedDocument('backup.json', JSON.stringify(sample)), backupSections);
  await phone.clock.advanceTime(1000);
  return phone;
}

function getSpeedsWpm({ stores }) {
  return [...stores.prompter.getState().speedsByScriptId.values()];
}

test("a restored script's speed outlasts a restart", async () => {
  const phone = await restoreSample(await createTestPhone());

  expect(getSpeedsWpm(await restartPhone(phone))).toEqual([90]);
});

test('a restored script opens in its spoken language', async () => {
  const { runtime, stores } = await restoreSample(await createTestPhone());

  runtime.prompterController.openPrompter();

  expect(getScriptLanguageCode(stores.prompter.getState())).toBe('de');
});

test('a restore leaves a speed that changed since the backup', async () => {
  const phone = await restoreSample(await createTestPhone());
  phone.runtime.prompterController.openPrompter();
  phone.runtime.prompterController.stepSpeed(1);

  await restoreSample(phone);

  expect(getSpeedsWpm(phone)).toEqual([100]);
});

test("a backup holds each script's speed and spoken language", async () => {
  const { scriptLibrary, backupSections } = (await restoreSample(await createTestPhone())).runtime;

  const { text } = createBackupDocument(scriptLibrary.scripts, new Date(0), backupSections);

  expect(JSON.parse(text).scriptSettings).toEqual({
    [scriptLibrary.scripts[0].id]: { speedWpm: 90, spokenLanguage: 'de' },
  });
});
