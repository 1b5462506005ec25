import { expect, test } from '@/e2e/support/monitorScreenshotTest';
import { editCurrentScript, jumpToSection, openSectionedScript } from '@/e2e/support/sectionedScript';

test('a script with sections and cues', async ({ preview, monitor, captureState, captureLiveState }) => {
  await openSectionedScript(preview);
  await captureLiveState('marks-opening');

  await jumpToSection(monitor, 'Key light');
  await editCurrentScript(monitor);
  await monitor.setConditions({ isKeyboardShown: true });
  await captureState(monitor, 'marks-editor-at-reading-line');
  await monitor.setConditions({ isKeyboardShown: false });
  await monitor.getButton('Done').click();
  await captureState(monitor, 'marks-editor');
  await monitor.getButton('Back').click();

  await preview.startRecording();
  await preview.setClockPaused(true);
  await monitor.getButton('Say again').click();
  await captureState(monitor, 'marks-say-again');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.seekToLine(Infinity));
  await captureLiveState('marks-next-script');
});

test('sections in a free session', async ({ preview, monitor, captureLiveState }) => {
  await openSectionedScript(preview, { isPro: false });
  await jumpToSection(monitor, 'Fill light');
  await monitor.getButton('Sections').click();
  await captureLiveState('marks-sections');
});

test('the sample script', async ({ preview, monitor, captureLiveState }) => {
  await preview.pairPhones();
  await monitor.getButton('Teleprompter').click();
  await monitor.getButton('Try a sample').click();
  await expect(monitor.getButton('Sections')).toBeVisible();
  await captureLiveState('marks-sample');
});
