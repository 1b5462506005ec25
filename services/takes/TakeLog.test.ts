import { createBackupDocument, restoreBackup } from '@/services/scripts/scriptBackup';
import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';
import { createPickedDocument } from '@/test/scripts/createPickedDocument';
import { createTakeReport } from '@/test/takes/createTakeReport';
import { script, takeRecord } from '@/test/takes/takesVersion1.json';

const TAKE = takeRecord.data;

async function launchWithSample() {
  const phone = await createTestPhone();
  phone.fakes.storage.items.set(`scripts/${script.id}`, JSON.stringify({ version: 1, data: script }));
  phone.fakes.storage.items.set(`takes/${TAKE.id}`, JSON.stringify(takeRecord));
  return restartPhone(phone);
}

function getTakes(phone) {
  return phone.stores.takes.getState().takes;
}

function restoreText({ runtime }, text) {
  return restoreBackup(runtime.scriptLibrary, createPickedDocument('backup.json', text), runtime.backupSections);
}

describe('a take stored in version 1', () => {
  test('opens whole', async () => {
    expect(getTakes(await launchWithSample())).toMatchObject([TAKE]);
  });

  test('still refers to its sentence', async () => {
    const takes = getTakes(await launchWithSample());

    expect(new ScriptIndex(script).findCoveredSentences(takes)).toEqual(new Set([1]));
  });

  test("restores from a backup, under the script's new id", async () => {
    const phone = await createTestPhone();

    await restoreText(
      phone,
      JSON.stringify({ format: 'viewpair-scripts', version: 2, scripts: [script], takes: [TAKE] }),
    );

    const scriptId = phone.runtime.scriptLibrary.scripts[0].id;
    const readingsByScriptId = { [scriptId]: TAKE.readingsByScriptId[script.id] };
    expect(getTakes(phone)).toMatchObject([{ ...TAKE, position: { ...TAKE.position, scriptId }, readingsByScriptId }]);
  });
});

test('a backup holds the takes', async () => {
  const { runtime } = await launchWithSample();

  const { text } = createBackupDocument(runtime.scriptLibrary.scripts, new Date(0), runtime.backupSections);

  expect(JSON.parse(text).takes).toMatchObject([TAKE]);
});

test('a restore leaves a take that changed since the backup', async () => {
  const phone = await launchWithSample();
  const { text } = createBackupDocument([script], new Date(0), phone.runtime.backupSections);
  phone.runtime.takeLog.toggleStar(TAKE.id);

  await restoreText(phone, text);

  expect(getTakes(phone)).toMatchObject([{ isStarred: false }]);
});

test('a later report of a take keeps its star', async () => {
  const phone = await createTestPhone();
  const report = createTakeReport({}, { status: 'unsaved' });
  phone.runtime.takeLog.applyReport(report, 'Pixel 9');
  phone.runtime.takeLog.toggleStar(report.id);

  phone.runtime.takeLog.applyReport({ ...report, status: 'saved' }, 'Pixel 9');

  expect(getTakes(phone)).toMatchObject([{ status: 'saved', isStarred: true }]);
});

test('a damaged record stays in storage and hides no other take', async () => {
  const phone = await launchWithSample();
  phone.fakes.storage.items.set('takes/damaged', '{');

  const relaunchedPhone = await restartPhone(phone);

  expect(getTakes(relaunchedPhone)).toHaveLength(1);
  expect(relaunchedPhone.fakes.storage.items.get('takes/damaged')).toBe('{');
});

describe('deleting a script', () => {
  async function launchAndDeleteScript() {
    const phone = await launchWithSample();
    const deletion = phone.runtime.scriptLibrary.deleteScript(script.id);
    await phone.clock.advanceTime(0);
    return { phone, deletion };
  }

  test('deletes its takes from the log and from storage', async () => {
    const { phone } = await launchAndDeleteScript();

    expect(getTakes(phone)).toEqual([]);
    expect(await phone.fakes.storage.getItemsByPrefix('takes/')).toEqual([]);
  });

  test('is undone with its takes', async () => {
    const { phone, deletion } = await launchAndDeleteScript();

    phone.runtime.scriptLibrary.undoDeletions([deletion]);
    await phone.clock.advanceTime(0);

    expect(getTakes(await restartPhone(phone))).toMatchObject([TAKE]);
  });

  test('leaves no take for a repeated report to bring back', async () => {
    const { phone } = await launchAndDeleteScript();

    phone.runtime.takeLog.applyReport(createTakeReport({ position: TAKE.position }, { id: TAKE.id }), 'Pixel 9');

    expect(getTakes(phone)).toEqual([]);
  });
});
