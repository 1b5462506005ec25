import { expect, test } from '@/e2e/support/monitorScreenshotTest';
import type { Preview } from '@/e2e/support/Preview';
import { addScripts } from '@/e2e/support/scripts';

const SCRIPT = {
  title: 'Lighting on a budget',
  body: '# Hook\nYou already own the best light.\n# Key light\nFind a window. Turn until the light falls on one side of your face.\n# Fill light\nNow take a sheet of white paper, and hold it just outside the frame.',
};

async function readSection({ monitor }: Preview, sectionIndex: number) {
  await monitor.evaluateRuntime(({ prompterController, stores }, sectionIndex) => {
    const { end } = stores.prompter.getState().script!.parsed.sections[sectionIndex];
    const lastLineIndex = stores.prompter.getState().layout.lines.findLastIndex(({ start }) => start < end);
    while (stores.prompter.getState().lineIndex < lastLineIndex) prompterController.stepLine(1);
  }, sectionIndex);
}

function getGaps({ monitor }: Preview) {
  return monitor.evaluateRuntime(({ stores }) => Object.values(stores.replay.getState().mediaByTakeId).at(-1)!.gaps);
}

async function showPosition({ monitor }: Preview, positionMs: number) {
  await monitor.evaluateRuntime(
    ({ monitorController }, positionMs) => monitorController.seekReplay(positionMs),
    positionMs,
  );
}

test('takes of a script', async ({ preview, camera, monitor, captureState, captureLiveState }) => {
  await addScripts(monitor, [SCRIPT]);
  await preview.pairPhones({ isPro: true });
  await monitor.evaluateRuntime(({ prompterController }) =>
    prompterController.changePrefs({ followsRecording: false }),
  );
  await monitor.getButton('Teleprompter').click();
  await preview.startRecording();
  await readSection(preview, 0);
  await preview.advanceTime(6000);
  await preview.stopRecording();

  await preview.advanceTime(1000);
  await monitor.evaluateRuntime(({ prompterController }) => prompterController.seekToSection(1));
  await preview.startRecording();
  await preview.advanceTime(4000);
  await preview.pressRecordingButton('Retake');
  await camera.waitForSavedVideos(2);
  await monitor.waitForRecordingTime(1);
  await camera.setConditions({ sound: 'silent' });
  await preview.advanceTime(7000);
  await camera.setConditions({ sound: 'speech' });
  await monitor.waitForDrawnFrames(10);
  await readSection(preview, 1);
  await preview.stopRecording();
  await captureLiveState('take-saved-with-fault');

  await preview.advanceTime(10_000);
  await monitor.getButton('Replay last take').click();
  await expect(monitor.getText('Preview picture, recorded sound')).toBeVisible();
  await monitor.getButton('Pause take').click();
  await monitor.getButton('Keep').click();
  // A fast-forward leaves gaps.
  await showPosition(preview, ((await getGaps(preview)).at(0)?.endMs ?? 4000) + 1);
  await captureState(monitor, 'replay');

  await monitor.getButton('Takes').click();
  await captureState(monitor, 'takes-sheet');
  await monitor.getButton('File details').click();
  await monitor.getButton('Back to live').click();
  await captureLiveState('takes-sheet-details');

  const deletion = await monitor.evaluateRuntime(({ scriptLibrary }) =>
    scriptLibrary.deleteScript(scriptLibrary.scripts[0].id),
  );
  await captureLiveState('takes-sheet-empty');
  await monitor.evaluateRuntime(({ scriptLibrary }, deletion) => scriptLibrary.undoDeletions([deletion]), deletion);

  await monitor.restartApp('/scripts');
  await expect(monitor.getText(/filmed/)).toBeVisible();
  await captureState(monitor, 'scripts-filmed');

  await monitor.openTab('Home');
  await monitor.getButton(/^Reconnect/).click();
  await monitor.getButton('Teleprompter').click();
  await captureLiveState('takes-without-replay');
  await monitor.getButton(/^Choose a script/).click();
  await captureLiveState('script-picker-filmed');
});

test('replay with missing parts', async ({ preview, camera, monitor, captureState, captureLiveState }) => {
  preview.allowConsoleMessage(/sendSound/);
  await camera.setConditions({ orientation: 'landscape', fault: 'soundExtractionHangs' });
  await preview.pairPhones();
  await preview.startRecording();
  await monitor.waitForRecordingTime(3);
  await monitor.setConditions({ wifi: 'off' });
  await expect(monitor.getText('Reconnecting…')).toBeVisible();
  await monitor.setConditions({ wifi: 'connected' });
  await monitor.waitForDrawnFrames(15);
  await preview.stopRecording();
  await captureLiveState('take-thumbnail');

  await preview.advanceTime(10_000);
  await monitor.getButton('Replay last take').click();
  await monitor.getButton('Pause take').click();
  await showPosition(preview, 1000);
  await captureState(monitor, 'replay-getting-sound');

  await camera.setConditions({ fault: 'soundExtractionFails' });
  await expect(monitor.getText('Couldn’t get the sound')).toBeVisible();
  const [gap] = await getGaps(preview);
  await showPosition(preview, gap.startMs + 500);
  await captureState(monitor, 'replay-gap');

  await camera.evaluateRuntime(({ cameraController }) => cameraController.disconnect());
  await expect(monitor.getButton('Reconnect')).toBeVisible();
  await captureState(monitor, 'replay-not-connected');

  await monitor.getButton('Back to live').click();
  await expect(monitor.getText('Session ended')).toBeVisible();
  await captureState(monitor, 'take-after-session');
});
