import { expect, test } from '@/e2e/support/monitorScreenshotTest';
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

test('teleprompter without scripts', async ({ preview, monitor, captureLiveState }) => {
  await preview.pairPhones();
  await monitor.getButton('Teleprompter').click();
  await captureLiveState('prompter-no-scripts');

  await monitor.evaluateRuntime(({ scriptLibrary }) => scriptLibrary.createScript({ title: 'Ideas', body: '' }));
  await expect(monitor.getText('This script is empty')).toBeVisible();
  await captureLiveState('prompter-empty-script');
});

test('teleprompter while paused', async ({ preview, monitor, captureLiveState }) => {
  await openTeleprompter(preview);
  await seekToLine(monitor, 1);
  await captureLiveState('prompter-paused');

  await monitor.getButton('Mirror text').click();
  await captureLiveState('prompter-mirrored');
  await monitor.getButton('Mirror text').click();

  await seekToLine(monitor, Infinity);
  await captureLiveState('prompter-end');

  await seekToLine(monitor, 1);
  await changePrefs(monitor, { fontPt: 96 });
  await captureLiveState('prompter-largest-text');

  await changePrefs(monitor, { fontPt: 24, portraitLensEdge: 'right', landscapeLensEdge: 'right' });
  await captureLiveState('prompter-right-edge');
});

test('teleprompter sheets', async ({ preview, monitor, captureLiveState }) => {
  await openTeleprompter(preview, { isPro: false });
  await monitor.getButton(/^Choose a script/).click();
  await expect(monitor.getText(/words ·/)).toHaveCount(3);
  await captureLiveState('prompter-picker');
  await monitor.pressBack();

  await monitor.getButton('Teleprompter options').click();
  await captureLiveState('prompter-options');

  await monitor.screen.getByRole('radio', { name: 'Bottom' }).click();
  await monitor.pressBack();
  await changePrefs(monitor, { landscapeLensEdge: 'top' });
  await captureLiveState('prompter-other-edge');
});

test('teleprompter in a free session', async ({ preview, monitor, captureLiveState }) => {
  await openTeleprompter(preview, { isPro: false });
  await seekToLine(monitor, Infinity);
  await captureLiveState('prompter-pro-prompt');

  await monitor.evaluateRuntime(({ stores }) =>
    stores.recordingFlow.setState({ capacityShortfall: { resource: 'storage', requiredSec: 1500, availableSec: 840 } }),
  );
  await captureLiveState('prompter-capacity');
});

test('teleprompter while recording', async ({ preview, camera, monitor, captureLiveState }) => {
  await openTeleprompter(preview);
  await preview.pressRecordingButton('Record');
  await expect(monitor.getButton('Pause script')).toBeVisible();
  await preview.advanceTime(4000);
  await monitor.waitForDrawnFrames(2);
  await freezeScrolling(monitor);
  await captureLiveState('prompter-playing');

  await camera.setConditions({ thermalLevel: 2 });
  await expect(monitor.getText('The camera phone is hot.')).toBeVisible();
  await monitor.evaluateRuntime(({ stores }) => stores.prompter.setState({ leadInRemainingSec: 2 }));
  await seekToLine(monitor, 0);
  await captureLiveState('prompter-lead-in');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(true));
  await captureLiveState('prompter-beam-splitter');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(false));
  await camera.setConditions({ thermalLevel: 0 });
  await preview.pressRecordingButton('Stop recording');
  await expect(monitor.getText(/saved/)).toBeVisible();
  await captureLiveState('prompter-take-saved');
});

test('teleprompter with a warning and a lost link', async ({
  preview,
  camera,
  monitor,
  captureState,
  captureLiveState,
}) => {
  await openTeleprompter(preview, { isPro: false });
  await preview.startRecording();
  await camera.setConditions({ thermalLevel: 2 });
  await preview.advanceTime(6000);
  await freezeScrolling(monitor);
  await captureLiveState('prompter-warning');

  await monitor.getButton('Pause script').click();
  await captureLiveState('prompter-paused-with-warning');

  await monitor.getButton('Play script').click();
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
  await monitor.openTab('Scripts');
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
      prompterController.selectScript(
        scriptLibrary.createScript({ title: 'One opening line in five languages, for the channel trailer', body }),
      ),
    [thai, hindi, arabic, vietnamese, japanese].map((text) => text.slice(0, 35)).join('\n'),
  );
  await seekToLine(monitor, 2);
  await captureState(monitor, 'rehearse-languages');
});
