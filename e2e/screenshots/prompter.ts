import { expect, test } from '@/e2e/support/screenshotTest';
import { SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';

async function openTeleprompter(preview, { isPro = true } = {}) {
  await preview.monitor.addSampleScripts();
  await preview.pairPhones({ isPro });
  await preview.monitor.getButton('Teleprompter').click();
}

function seekToLine(phone, lineIndex) {
  return phone.evaluateRuntime(({ prompterController }, index) => prompterController.seekToLine(index), lineIndex);
}

function changePrefs(phone, changes) {
  return phone.evaluateRuntime(({ prompterController }, changes) => prompterController.changePrefs(changes), changes);
}

/** The scroll animation runs in real time, also while the preview's clock is paused. */
function freezeScrolling(phone) {
  return phone.evaluateRuntime(({ stores }) =>
    stores.prompter.setState(({ timeline }) => ({ timeline: { ...timeline, isAdvancing: false } })),
  );
}

test('teleprompter without scripts', async ({ preview, monitor, captureState }) => {
  await preview.pairPhones();
  await monitor.getButton('Teleprompter').click();
  await captureState(monitor, 'prompter-no-scripts');
});

test('teleprompter while paused', async ({ preview, monitor, captureState }) => {
  await openTeleprompter(preview);
  await seekToLine(monitor, 1);
  await captureState(monitor, 'prompter-paused');

  await monitor.getButton('Mirror text').click();
  await captureState(monitor, 'prompter-mirrored');
  await monitor.getButton('Mirror text').click();

  await seekToLine(monitor, Infinity);
  await captureState(monitor, 'prompter-end');

  await seekToLine(monitor, 1);
  await changePrefs(monitor, { fontPt: 96 });
  await captureState(monitor, 'prompter-largest-text');

  await changePrefs(monitor, { fontPt: 24, portraitLensEdge: 'right', landscapeLensEdge: 'right' });
  await captureState(monitor, 'prompter-right-edge');
});

test('teleprompter sheets', async ({ preview, monitor, captureState }) => {
  await openTeleprompter(preview, { isPro: false });
  await monitor.getButton(/^Choose a script/).click();
  await expect(monitor.getText(/words ·/)).toHaveCount(3);
  await captureState(monitor, 'prompter-picker');
  await monitor.pressBack();

  await monitor.getButton('Teleprompter options').click();
  await captureState(monitor, 'prompter-options');

  await monitor.screen.getByRole('radio', { name: 'Bottom' }).click();
  await monitor.pressBack();
  await changePrefs(monitor, { landscapeLensEdge: 'top' });
  await captureState(monitor, 'prompter-other-edge');
});

test('teleprompter in a free session', async ({ preview, monitor, captureState }) => {
  await openTeleprompter(preview, { isPro: false });
  await seekToLine(monitor, Infinity);
  await captureState(monitor, 'prompter-pro-prompt');

  await monitor.evaluateRuntime(({ stores }) =>
    stores.prompter.setState({ capacityShortfall: { resource: 'storage', requiredSec: 1500, availableSec: 840 } }),
  );
  await captureState(monitor, 'prompter-capacity');
});

test('teleprompter while recording', async ({ preview, camera, monitor, captureState }) => {
  await openTeleprompter(preview);
  await monitor.getButton('Record').click();
  await expect(monitor.getButton('Pause script')).toBeVisible();
  await preview.advanceTime(4000);
  await monitor.waitForDrawnFrames(2);
  await freezeScrolling(monitor);
  await captureState(monitor, 'prompter-playing');

  await camera.setConditions({ thermalLevel: 2 });
  await expect(monitor.getText('The camera phone is hot.')).toBeVisible();
  await monitor.evaluateRuntime(({ stores }) => stores.prompter.setState({ leadInRemainingSec: 2 }));
  await seekToLine(monitor, 0);
  await captureState(monitor, 'prompter-lead-in');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(true));
  await captureState(monitor, 'prompter-beam-splitter');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(false));
  await camera.setConditions({ thermalLevel: 0 });
  await monitor.getButton('Stop recording').click();
  await expect(monitor.getText(/saved/)).toBeVisible();
  await captureState(monitor, 'prompter-take-saved');
});

test('teleprompter through a lost link', async ({ preview, monitor, captureState }) => {
  await openTeleprompter(preview);
  await monitor.getButton('Record').click();
  await expect(monitor.getButton('Pause script')).toBeVisible();
  await preview.setLinkConditions({ radio: 'dropped' });
  await preview.advanceTime(8000);
  await freezeScrolling(monitor);
  await captureState(monitor, 'prompter-reconnecting');

  await preview.advanceTime(30_000);
  await freezeScrolling(monitor);
  await captureState(monitor, 'prompter-link-lost');
});

test('rehearse', async ({ monitor, captureState }) => {
  await monitor.addSampleScripts();
  await monitor.screen.getByRole('tab', { name: 'Scripts' }).click();
  await monitor.getText('Back lens basics').click();
  await monitor.getButton('Rehearse').click();
  await expect(monitor.getButton('Play script')).toBeVisible();
  await seekToLine(monitor, 4);
  await captureState(monitor, 'rehearse');

  await monitor.getButton('Teleprompter options').click();
  await captureState(monitor, 'rehearse-options');
  await monitor.pressBack();

  const { thai, hindi, arabic, vietnamese, japanese } = SCRIPT_SAMPLES;
  await monitor.evaluateRuntime(
    ({ scriptLibrary, prompterController }, body) =>
      prompterController.selectScript(scriptLibrary.createScript({ title: 'Five languages', body })),
    [thai, hindi, arabic, vietnamese, japanese].map((text) => text.slice(0, 35)).join('\n'),
  );
  await seekToLine(monitor, 2);
  await captureState(monitor, 'rehearse-languages');
});
