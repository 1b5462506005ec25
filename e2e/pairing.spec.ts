import { expect, test } from '@/e2e/support/test';

test.describe('acceptance 1: pairing', () => {
  test('the live picture appears within 5 s of the scan', async ({ preview, camera, monitor }) => {
    await monitor.setConditions({ scannerTarget: 'nothing' });
    await camera.getButton(/^Use as camera/).click();
    await monitor.getButton(/^Use as monitor/).click();
    await expect(camera.screen.getByLabel('Pairing QR code')).toBeVisible();
    await expect(monitor.getText('Point at the code on the camera phone')).toBeVisible();

    // `Clock` time, which leaves out the stalls of an overloaded machine.
    const scanToFrameMs = await preview.page.evaluate(async () => {
      const { clock, phones } = window.simulation;
      const { videoDecoder } = phones.right.appProcess.getState().runtime!.platform;
      const startMs = clock.getMonotonicMs();
      phones.right.conditions.setState({ scannerTarget: 'otherPhone' });
      await new Promise((resolve) => videoDecoder.onFrameDrawn(resolve));
      return clock.getMonotonicMs() - startMs;
    });

    expect(scanToFrameMs).toBeLessThan(5000);
  });

  test('both phones list each other as paired', async ({ preview, camera, monitor }) => {
    await preview.pairPhones();

    await camera.restartApp('/monitor/scan');
    await monitor.restartApp('/monitor/scan');

    await expect(camera.getText('Galaxy S24')).toBeVisible();
    await expect(monitor.getText('Pixel 9')).toBeVisible();
  });
});

test('acceptance 12: a tampered QR code is refused', async ({ camera, monitor }) => {
  await monitor.setConditions({ scannerTarget: 'tamperedCode' });

  await camera.getButton(/^Use as camera/).click();
  await monitor.getButton(/^Use as monitor/).click();

  await expect(monitor.getText('Pairing invalid, scan again')).toBeVisible();
  await expect(camera.getText('Waiting for monitor…')).toBeVisible();
});

for (const { label, transport } of [
  { label: 'Direct Wi-Fi', transport: 'direct' },
  { label: 'USB', transport: 'usb' },
]) {
  test(`streams over ${label} with no shared network`, async ({ preview, camera, monitor }) => {
    await camera.setConditions({ wifi: 'noNetwork' });
    await preview.setLinkConditions({ isCableConnected: transport === 'usb' });

    await camera.getButton(/^Use as camera/).click();
    await camera.screen.getByRole('radio', { name: label }).click();
    await monitor.getButton(/^Use as monitor/).click();

    await monitor.waitForDrawnFrames(3);
    expect(await monitor.getSession()).toMatchObject({ connectionState: 'live', transport });
  });
}

test('Reconnect uses the connection chosen on the camera', async ({ preview, camera, monitor }) => {
  await preview.pairPhones();
  await Promise.all([camera.restartApp(), monitor.restartApp()]);
  await monitor.setConditions({ scannerTarget: 'nothing' });

  await camera.getButton('Reconnect').click();
  await camera.screen.getByRole('radio', { name: 'Direct Wi-Fi' }).click();
  await monitor.getButton('Reconnect').click();

  await monitor.waitForDrawnFrames(1);
  expect(await monitor.getSession()).toMatchObject({ connectionState: 'live', transport: 'direct' });
});
