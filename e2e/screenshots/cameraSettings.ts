import { changeSettings } from '@/e2e/support/cameraSettings';
import { expect, test } from '@/e2e/support/monitorScreenshotTest';

test('camera lenses', async ({ preview, monitor, captureLiveState }) => {
  await preview.pairPhones({ isPro: true });
  await changeSettings(monitor, { fps: 60, zoom: 0.5 });
  await expect(monitor.getText(/^This lens/)).toBeVisible();
  await captureLiveState('lens-ultra-wide');

  await changeSettings(monitor, { fps: 30, zoom: 1 });
  await preview.startRecording();
  await changeSettings(monitor, { zoom: 0.5 });
  await expect(monitor.getText(/^The lens changes/)).toBeVisible();
  await captureLiveState('lens-pending');

  await monitor.getButton('Camera settings').click();
  await monitor.screen.getByRole('switch', { name: 'Stabilization' }).click();
  await captureLiveState('stabilization-pending');
});

test('camera settings at 50 Hz', async ({ preview, camera, monitor, captureLiveState }) => {
  await camera.setConditions({ regionCode: 'DE', lighting: 'flickeringLamp' });
  await preview.pairPhones({ isPro: true });
  await changeSettings(monitor, { fps: 25, iso: 1600, shutterNs: 6_250_000 });
  await monitor.getButton(/^Shutter/).click();
  await captureLiveState('shutter-flicker');

  await changeSettings(monitor, { iso: 500, shutterNs: 20_000_000 });
  await monitor.getButton('Camera settings').click();
  await captureLiveState('camera-settings-sheet');

  await camera.setConditions({ thermalLevel: 2 });
  await monitor.screen.getByRole('radio', { name: '50 fps' }).click();
  await expect(monitor.getText(/too hot for 50/)).toBeVisible();
  await captureLiveState('format-limited-by-heat');
});

test('camera settings restored', async ({ preview, camera, monitor, captureLiveState }) => {
  await camera.evaluateRuntime(({ preferences }) => preferences.updateSection('camera', { zoom: 1.4, wbKelvin: 5600 }));
  await preview.pairPhones({ isPro: true });
  await expect(monitor.getButton('Reset')).toBeVisible();
  await captureLiveState('settings-restored');
});

test('camera aiming', async ({ preview, camera, captureState, captureLiveState }) => {
  await camera.setConditions({ tiltDegrees: 8 });
  await preview.pairPhones();
  await captureLiveState('monitor-level');

  await camera.screen.getByRole('timer').click();
  await expect(camera.screen.getByRole('img', { name: /tilted/ })).toBeVisible();
  await captureState(camera, 'camera-viewfinder');

  await camera.setConditions({ fault: 'encoderHangs' });
  await expect(camera.getText('Waiting for the picture…')).toBeVisible();
  await captureState(camera, 'camera-viewfinder-waiting');
});
