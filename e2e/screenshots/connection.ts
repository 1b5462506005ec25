import { expect, test } from '@/e2e/support/screenshotTest';

test('Connection: Wi-Fi off', async ({ camera, monitor, captureState }) => {
  await camera.setConditions({ wifi: 'off' });
  await camera.getButton('Use as camera').click();
  await expect(camera.getText('Wi-Fi is off')).toBeVisible();
  await captureState(camera, 'camera-setup-wifi-off');
  await camera.getButton('Turn on Wi-Fi').click();

  await monitor.setConditions({ wifi: 'noNetwork' });
  await monitor.getButton('Use as monitor').click();
  await expect(monitor.getText('Not on a Wi-Fi network')).toBeVisible();
  await captureState(monitor, 'scan-no-network');

  await monitor.setConditions({ wifi: 'connected' });
  await monitor.waitForDrawnFrames(1);
  await expect(camera.getText(/^Paired with/)).toBeVisible();
  await captureState(camera, 'camera-live-paired');
});

test('Connection: ended card', async ({ preview, camera, monitor, captureState }) => {
  await preview.pairPhones();
  await preview.setLinkConditions({ radio: 'dropped' });
  await preview.advanceTime(35_000);
  await monitor.getButton('Reconnect').click();
  await preview.advanceTime(10_000);
  await expect(monitor.getButton('Use direct Wi-Fi')).toBeVisible();
  await captureState(monitor, 'monitor-ended-unreachable');

  await monitor.getButton('Use direct Wi-Fi').click();
  await expect(monitor.getText('Couldn’t join direct Wi-Fi')).toBeVisible();
  await captureState(monitor, 'monitor-ended-join-failed');

  await preview.setLinkConditions({ radio: 'up' });
  await camera.evaluateRuntime(({ cameraController }) => cameraController.openSetup());
  await monitor.getButton('Scan again').dblclick();
  await expect(camera.getText(/paired again/)).toBeVisible();
  await monitor.waitForDrawnFrames(1);
  await captureState(camera, 'camera-live-paired-again');
});

test('Connection: cable pulled', async ({ preview, camera, monitor, captureState }) => {
  await preview.setLinkConditions({ isCableConnected: true });
  await camera.evaluateRuntime(({ preferences }) => preferences.updateSection('app', { cameraTransport: 'usb' }));
  await preview.pairPhones();

  await preview.setLinkConditions({ isCableConnected: false });
  await expect(monitor.getText(/^No cable/).first()).toBeVisible();
  await captureState(monitor, 'monitor-transport-fallback');

  await preview.setLinkConditions({ isCableConnected: true });
  await expect.poll(() => monitor.getSession()).toMatchObject({ connectionState: 'live', transport: 'usb' });
});

test('Connection: other installations', async ({ camera, captureState }) => {
  await camera.evaluateRuntime(({ stores }) => {
    const device = {
      name: 'Galaxy S24',
      lastRole: 'monitor',
      lastTransport: 'wifi',
      supportsDirectWifi: true,
    } as const;
    const devices = [0, 3_600_000].map((ageMs) => ({
      ...device,
      id: `${ageMs}`,
      lastSeen: new Date(Date.now() - ageMs).toISOString(),
    }));
    stores.pairedDevices.setState({ devices });
  });
  await camera.getButton('Use as camera').click();
  await expect(camera.getText('Waiting for monitor…')).toBeVisible();
  // The preview runs only this version.
  await camera.evaluateRuntime(({ stores }) =>
    stores.cameraRole.setState({ pairingEvents: [{ kind: 'otherVersion' }] }),
  );
  await captureState(camera, 'camera-setup-other-version');

  await camera.getButton('Back').click();
  await camera.screen.getByRole('tab', { name: 'Settings' }).click();
  await camera.getText(/Older pairing/).scrollIntoViewIfNeeded();
  await captureState(camera, 'settings-reinstalled-monitor');
});
