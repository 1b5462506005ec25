import { expect, test } from '@/e2e/support/monitorScreenshotTest';

for (const orientation of ['portrait', 'landscape'] as const) {
  test(`monitor views of a ${orientation} camera`, async ({ preview, camera, monitor, captureLiveState }) => {
    const captureView = (name: string) => captureLiveState(`monitor-${name}-${orientation}-camera`);
    await camera.setConditions({ orientation, microphone: 'usb' });
    await monitor.addSampleScripts();
    await preview.pairPhones({ isPro: true });

    await monitor.getButton(/^Focus/).click();
    await monitor.getButton('Magnifier').click();
    await monitor.screen.getByRole('img', { name: 'Live picture' }).click();
    await captureView('magnifier');

    await monitor.getButton('Clean view').click();
    await captureView('clean-view');

    await preview.startRecording();
    await camera.setConditions({ thermalLevel: 2 });
    await expect(monitor.getText('Camera hot')).toBeVisible();
    await captureView('clean-view-warning');

    await camera.setConditions({ thermalLevel: 0 });
    await preview.advanceTime(2000);
    await preview.stopRecording();
    await expect(monitor.getText(/^Take 1 saved/)).toBeVisible();
    await preview.advanceTime(10_000);
    await monitor.getButton('Show controls').click();
    await monitor.getButton('Teleprompter').click();
    await captureView('script');

    await monitor.evaluateRuntime(({ prompterController }) => prompterController.setBeamSplitter(true));
    await captureView('glass');
  });
}
