import { expect, test } from '@/e2e/support/screenshotTest';
import { addScripts } from '@/e2e/support/scripts';
import { editCurrentScript, LIGHTING_SCRIPT, openSectionedScript } from '@/e2e/support/sectionedScript';
import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { createTimedTake } from '@/test/takes/createTimedTake';

const TITLE = 'Lighting on a budget';

/** Films every section. The take of the last one is unsaved. */
async function addTakes(phone, { isEstimated = false } = {}) {
  const script = await phone.evaluateRuntime(({ scriptLibrary }) => scriptLibrary.scripts[0]);
  const index = new ScriptIndex(script);
  function createTake(takeNumber, firstIndex, length, changes) {
    const readings = Array.from({ length }, (_, offset) => ({ sentenceIndex: firstIndex + offset, isEstimated }));
    return createTimedTake(index, takeNumber, readings, changes);
  }
  const takes = [
    createTake(1, 0, 2, { isStarred: true }),
    createTake(1, 2, 1, { isReplaced: true }),
    createTake(2, 2, 2, { faults: [{ kind: 'noSound', startMs: 1000, endMs: 9000 }] }),
    createTake(3, 2, 2, { isStarred: true }),
    createTake(1, 4, 2),
    createTake(1, 6, 7),
    createTake(2, 12, 6),
    createTake(1, 18, 2, { status: 'unsaved' }),
  ];
  await phone.evaluateRuntime(
    ({ takeLog }, { takes, id }) => takeLog.backupSection.restoreData(takes, new Map([[id, id]])),
    { takes, id: script.id },
  );
}

function changeBody(phone, body) {
  return phone.evaluateRuntime(
    ({ scriptLibrary }, body) => scriptLibrary.updateScript(scriptLibrary.scripts[0].id, { body }),
    body,
  );
}

async function openSheet(phone) {
  await addScripts(phone, [{ title: TITLE, body: LIGHTING_SCRIPT }]);
  await phone.openTab('Scripts');
  await phone.getText(TITLE).click();
  await phone.getButton('Takes and rough cut').click();
}

test('the rough cut with Pro', async ({ preview, monitor, captureState }) => {
  await monitor.setConditions({ ownedProduct: 'lifetime' });
  await openSheet(monitor);
  await captureState(monitor, 'cut-empty');
  await addTakes(monitor);
  await captureState(monitor, 'cut-sections');
  await monitor.getButton(/^Key light/).click();
  await captureState(monitor, 'cut-take-options');

  await changeBody(monitor, LIGHTING_SCRIPT.replace('twelve', 'ten'));
  await monitor.getButton(/^Hook/).click();
  await captureState(monitor, 'cut-changed-sentence');

  preview.allowConsoleMessage(/shareExport/);
  await monitor.evaluateRuntime(({ platform }) => {
    platform.documents.shareDocument = () => Promise.reject(new Error('no space'));
  });
  await monitor.getButton(/^Hook/).click();
  await preview.setClockPaused(true);
  await monitor.getButton('Send to your editor').click();
  await captureState(monitor, 'cut-exporting');
  await expect(monitor.getText(/couldn’t be shared/)).toBeVisible();
  await captureState(monitor, 'cut-failed');
});

test('the rough cut without Pro', async ({ monitor, captureState }) => {
  await openSheet(monitor);
  await addTakes(monitor, { isEstimated: true });
  await captureState(monitor, 'cut-free-estimated');
  await monitor.getButton('Send to your editor, Pro').click();
  await expect(monitor.getText('Lifetime')).toBeVisible();
  await captureState(monitor, 'cut-paywall');
  await monitor.pressBack();

  await changeBody(monitor, 'A new text without headings. Nothing of it is filmed.');
  await expect(monitor.getText(/nothing to cut/)).toBeVisible();
  await captureState(monitor, 'cut-nothing-filmed');
});

test('the teleprompter with only what is not filmed', async ({ preview, monitor, captureState }) => {
  await openSectionedScript(preview);
  await addTakes(monitor);
  await changeBody(monitor, LIGHTING_SCRIPT.replace('your key light', 'it'));
  await monitor.getButton('Sections').click();
  await captureState(monitor, 'cut-filmed-sections');
  await monitor.pressBack();
  await editCurrentScript(monitor);
  await monitor.getButton('Done').click();
  await monitor.getButton('Takes and rough cut').click();
  await monitor.getButton(/^Outro/).click();
  await monitor.getButton('Film what’s missing').click();
  await captureState(monitor, 'cut-unfilmed-only');
  await monitor.getButton('Teleprompter options').click();
  await captureState(monitor, 'cut-unfilmed-option');
});
