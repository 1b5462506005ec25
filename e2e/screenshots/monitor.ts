import type { Phone } from '@/e2e/support/Phone';
import { expect, test } from '@/e2e/support/monitorScreenshotTest';

function enableTool(monitor: Phone, name: string) {
  return monitor.screen.getByRole('switch', { name }).click();
}

/** A fast-forward distorts the latency until it has measured a whole second of frames again. */
const LATENCY_REFRESH_FRAME_COUNT = 15;

test('monitor in a free session', async ({ preview, monitor, captureLiveState }) => {
  await preview.pairPhones();
  await monitor.getButton('Grid').click();
  await preview.advanceTime(2000);
  await monitor.waitForDrawnFrames(LATENCY_REFRESH_FRAME_COUNT);
  await captureLiveState('monitor-free');

  await monitor.getButton(/^Video format/).click();
  await captureLiveState('monitor-format-picker');

  await preview.startRecording();
  await preview.advanceTime(12_000);
  await captureLiveState('monitor-free-recording');

  await preview.pressRecordingButton('Stop recording');
  await expect(monitor.getText(/^Take 1 saved/)).toBeVisible();
  await captureLiveState('monitor-saved');

  await preview.advanceTime(10_000);
  await monitor.getButton('Take photo').click();
  await expect(monitor.getText('Photo saved')).toBeVisible();
  await captureLiveState('monitor-photo-taken');

  await monitor.getButton('Disconnect').click();
  await captureLiveState('monitor-confirm-disconnect');
});

test('monitor of an iPhone that withholds its free space', async ({ preview, camera, monitor, captureLiveState }) => {
  await camera.setConditions({ platform: 'ios' });
  await preview.pairPhones();

  await monitor.getButton(/^Video format/).click();
  await expect(monitor.getText(/^Can’t see the camera’s free space/)).toBeVisible();
  await captureLiveState('monitor-space-withheld');
});

test('monitor with Pro', async ({ preview, camera, monitor, captureLiveState }) => {
  await preview.pairPhones({ isPro: true });
  await preview.advanceTime(2000);
  await captureLiveState('monitor-pro');

  await monitor.getButton(/^ISO/).click();
  await monitor.screen.getByRole('slider', { name: 'ISO' }).click();
  await captureLiveState('monitor-ruler');

  await monitor.getButton('Camera settings').click();
  await monitor.screen.getByRole('radio', { name: '4K' }).click();
  await captureLiveState('monitor-drawer');

  await monitor.screen.getByRole('radio', { name: '1080p' }).click();
  await monitor.getButton('Camera settings').click();
  await monitor.getButton('Monitoring tools').click();
  for (const name of ['Zebra', 'Peaking', 'Histogram']) await enableTool(monitor, name);
  await monitor.screen.getByRole('radio', { name: '90%' }).click();
  await captureLiveState('monitor-tools');

  await preview.startRecording();
  await preview.advanceTime(17_000);
  await monitor.waitForDrawnFrames(LATENCY_REFRESH_FRAME_COUNT);
  await captureLiveState('monitor-pro-recording');

  await preview.pressRecordingButton('Stop recording');
  await expect(monitor.getText(/^Take 1 saved/)).toBeVisible();
  await camera.setConditions({ orientation: 'landscape' });
  await preview.advanceTime(10_000);
  await captureLiveState('monitor-landscape-camera');

  await monitor.getButton('Monitoring tools').click();
  await enableTool(monitor, 'False color');
  await monitor.screen.getByRole('radio', { name: '4:5' }).click();
  await captureLiveState('monitor-false-color');

  await monitor.getButton(/^Timer/).click();
  await monitor.getButton(/^Timer/).click();
  await preview.pressRecordingButton('Record');
  await expect(monitor.screen.getByTestId('countdown')).toBeVisible();
  await captureLiveState('monitor-countdown');
});

test('monitor warnings', async ({ preview, camera, monitor, captureLiveState }) => {
  await preview.pairPhones({ isPro: true });

  await camera.setConditions({ thermalLevel: 2 });
  await expect(monitor.getText(/is hot/)).toBeVisible();
  await captureLiveState('monitor-hot');

  await camera.setConditions({ thermalLevel: 0, storageFreeMb: 620 });
  await expect(monitor.getText(/almost out of space/)).toBeVisible();
  await captureLiveState('monitor-storage-low');

  await camera.setConditions({ storageFreeMb: 48_000, batteryPercent: 12, sound: 'clipping' });
  await expect(monitor.getText(/battery is low/)).toBeVisible();
  await expect(monitor.getText('Too loud').first()).toBeVisible();
  await captureLiveState('monitor-battery-low-and-clipping');

  await monitor.getButton('Monitoring tools').click();
  await enableTool(monitor, 'Histogram');
  await camera.setConditions({ isCharging: true, sound: 'silent', microphone: 'usb' });
  await preview.startRecording();
  await expect(monitor.getText(/^No sound is/)).toBeVisible();
  await captureLiveState('monitor-no-sound');

  await camera.setConditions({ sound: 'speech', thermalLevel: 3 });
  await expect(monitor.getText(/Your video was saved/)).toBeVisible();
  await captureLiveState('monitor-too-hot');
});

test('monitor without a live picture', async ({ preview, camera, monitor, captureState }) => {
  await camera.setConditions({ fault: 'encoderHangs', orientation: 'landscape' });
  await camera.getButton(/^Use as camera/).click();
  await monitor.getButton(/^Use as monitor/).click();
  await expect(monitor.getText('Waiting for the picture…')).toBeVisible();
  await captureState(monitor, 'monitor-waiting');

  await camera.setConditions({ fault: null });
  await monitor.waitForDrawnFrames(2);
  await camera.setConditions({ fault: 'encoderHangs' });
  await expect(monitor.getText(/^Picture frozen/)).toBeVisible();
  await captureState(monitor, 'monitor-stale');

  await camera.setConditions({ fault: null, isCameraInterrupted: true });
  await expect(monitor.getText('Camera paused')).toBeVisible();
  await captureState(monitor, 'monitor-interrupted');

  await camera.setConditions({ isCameraInterrupted: false });
  await preview.advanceTime(125_000);
  await expect(monitor.getText('Camera resting')).toBeVisible();
  await captureState(monitor, 'monitor-resting');

  preview.allowConsoleMessage(/cameraOpenFails/);
  await camera.setConditions({ fault: 'cameraOpenFails' });
  await monitor.getButton('Wake camera').click();
  await expect(monitor.getText('The camera stopped')).toBeVisible();
  await captureState(monitor, 'monitor-capture-failed');

  await camera.evaluateRuntime(({ cameraController }) => cameraController.disconnect());
  await expect(monitor.getText(/^The camera phone disconnected/)).toBeVisible();
  await captureState(monitor, 'monitor-ended-camera-left');

  await monitor.getButton('Start again').click();
  await expect(monitor.getText('The camera isn’t ready')).toBeVisible();
  await captureState(monitor, 'monitor-start-again-failed');
});

test('monitor on a failing link', async ({ preview, monitor, captureState, captureLiveState }) => {
  await preview.pairPhones({ isPro: true });
  await preview.setLinkConditions({ delayMs: 320 });
  await expect(monitor.screen.getByLabel(/picture is delayed/)).toBeVisible();
  await captureLiveState('monitor-slow-link');

  await preview.startRecording();
  await preview.setLinkConditions({ radio: 'dropped' });
  await expect(monitor.getText('Reconnecting…')).toBeVisible();
  await captureState(monitor, 'monitor-reconnecting');

  await preview.advanceTime(31_000);
  await expect(monitor.getButton('Reconnect')).toBeVisible();
  await captureState(monitor, 'monitor-ended-link-lost');
});

test('monitor with an unconfirmed photo', async ({ preview, monitor, captureState }) => {
  await preview.pairPhones();

  await preview.setLinkConditions({ radio: 'dropped' });
  await monitor.getButton('Take photo').click();
  await expect(monitor.getText('The photo may not have been taken.')).toBeVisible();
  await captureState(monitor, 'monitor-photo-unconfirmed');
});

test('monitor at the free limit', async ({ preview, monitor, captureState, captureLiveState }) => {
  await preview.pairPhones();
  const { freeEndsAtMs } = await monitor.getSession();
  const advanceToRemainingTime = async (remainingMs: number) =>
    preview.advanceTime(freeEndsAtMs! - remainingMs - (await preview.getTimeMs()));
  await preview.advanceTime(8 * 60_000);
  await preview.startRecording();

  await advanceToRemainingTime(60_000);
  await captureLiveState('monitor-one-minute-left');

  await advanceToRemainingTime(10_000);
  await captureLiveState('monitor-ten-seconds-left');

  await preview.advanceTime(10_000);
  await expect(monitor.getButton('Start again')).toBeVisible();
  await captureState(monitor, 'monitor-ended-limit');
});

test('monitor while mirroring', async ({ camera, monitor, captureState, captureLiveState }) => {
  await camera.getButton(/^Use as camera/).click();
  await camera.screen.getByRole('radio', { name: /mirror/i }).click();
  await monitor.getButton(/^Use as monitor/).click();
  await captureLiveState('monitor-mirroring');

  await camera.setConditions({ appState: 'locked' });
  await expect(monitor.getText('The camera phone is locked')).toBeVisible();
  await captureState(monitor, 'monitor-mirroring-locked');

  await camera.setConditions({ appState: 'foreground', allowsScreenCapture: false });
  await expect(monitor.getText('Mirroring stopped')).toBeVisible();
  await captureState(monitor, 'monitor-ended-mirroring');
});
