import { expect, test } from '@/e2e/support/monitorScreenshotTest';

test('a take whose state is unknown', async ({ preview, camera, monitor, captureState }) => {
  await preview.pairPhones({ isPro: true });
  await preview.startRecording();
  await monitor.waitForRecordingTime(3);

  await preview.setLinkConditions({ radio: 'dropped' });
  await preview.pressRecordingButton('Stop recording');
  await expect(monitor.getText(/may still be recording/)).toBeVisible();
  await captureState(monitor, 'monitor-stop-unconfirmed');

  await preview.setLinkConditions({ radio: 'up' });
  await expect(monitor.getText(/The same take is still running/)).toBeVisible();
  await captureState(monitor, 'monitor-stop-lost');

  await camera.restartApp();
  await expect(monitor.getText(/seems to have closed/)).toBeVisible();
  await captureState(monitor, 'monitor-camera-closed');

  await camera.getButton(/^Use as camera/).click();
  await expect(monitor.getText(/was recovered/)).toBeVisible();
  await captureState(monitor, 'monitor-video-recovered');
});

test('warnings about a take', async ({ preview, camera, monitor, captureState, captureLiveState }) => {
  await camera.setConditions({ orientation: 'portrait' });
  await preview.pairPhones();
  await preview.startRecording();

  await camera.setConditions({ orientation: 'landscape' });
  await expect(monitor.getText(/was turned/)).toBeVisible();
  await captureLiveState('monitor-camera-turned');

  await monitor.getButton(/^Timer/).click();
  await expect(monitor.getButton('Close')).toBeVisible();
  await captureState(monitor, 'paywall-warning-during-take');

  await monitor.getButton('Close').click();
  await camera.setConditions({ orientation: 'portrait' });
  await monitor.setConditions({ ownedProduct: 'lifetime' });
  await expect(monitor.getText(/keeps its watermark/)).toBeVisible();
  await captureLiveState('monitor-clean-retake');

  await camera.setConditions({ fault: 'soundIsLost' });
  await preview.pressRecordingButton('Stop recording');
  await expect(monitor.getText(/^The saved video/)).toBeVisible();
  await captureLiveState('monitor-sound-missing');

  await monitor.setConditions({ screenSize: 'small' });
  await monitor.getButton(/^The saved video/).click();
  await monitor.setConditions({ screenSize: 'phone' });
  await captureLiveState('monitor-messages');
});
