import { expect, test } from '@/e2e/support/monitorScreenshotTest';
import { openSectionedScript } from '@/e2e/support/sectionedScript';

test('a remote under glass', async ({ preview, camera, monitor, captureState, captureLiveState }) => {
  await camera.setConditions({ orientation: 'landscape' });
  await openSectionedScript(preview);
  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(true));

  await monitor.evaluateRuntime(({ stores }) =>
    stores.recordingFlow.setState({ capacityShortfall: { resource: 'battery', requiredSec: 1500, availableSec: 840 } }),
  );
  await captureLiveState('glass-capacity');
  await monitor.getButton('Cancel').click();

  await preview.advanceTime(125_000);
  await expect(monitor.getText('Camera resting')).toBeVisible();
  await captureState(monitor, 'glass-resting');

  await preview.startRecording();
  await preview.page.keyboard.press('KeyK');
  await preview.page.keyboard.press('Space');
  await captureLiveState('glass-kept-take');

  await preview.setLinkConditions({ radio: 'dropped' });
  await preview.advanceTime(8000);
  await preview.page.keyboard.press('Enter');
  await captureState(monitor, 'glass-stop-unconfirmed');

  await preview.advanceTime(30_000);
  await captureState(monitor, 'glass-ended');

  await preview.page.keyboard.press('KeyA');
  await captureState(monitor, 'glass-ended-while-reading');
});
