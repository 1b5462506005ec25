import type { Phone } from '@/e2e/support/Phone';
import { expect, test } from '@/e2e/support/screenshotTest';

async function waitForText(phone: Phone, text: string | RegExp) {
  await expect(phone.getText(text).first()).toBeVisible();
}

function selectOption(phone: Phone, name: RegExp) {
  return phone.screen.getByRole('radio', { name }).click();
}

async function holdButton(phone: Phone, name: string) {
  await phone.getButton(name).hover();
  await phone.page.mouse.down();
  await expect(phone.getButton(name)).toBeHidden();
  await phone.page.mouse.up();
}

test('Home', async ({ preview, camera, monitor, captureState }) => {
  await captureState(monitor, 'home-first-run');
  await preview.pairPhones();
  await preview.startRecording();
  await monitor.waitForRecordingTime(4);
  await monitor.restartApp();
  await waitForText(monitor, 'Last used');
  await camera.restartApp();
  await captureState(monitor, 'home-last-used');
  await camera.setConditions({ ownedProduct: 'lifetime' });
  await waitForText(camera, /recovered/);
  await captureState(camera, 'home-pro-recovered-recording');
});

test('App', async ({ preview, camera, monitor, captureState }) => {
  preview.allowConsoleMessage(/storageReadFails|storageWriteFails|scannerCrashes/);
  await monitor.restartApp('/unknown');
  await captureState(monitor, 'app-unknown-route');

  await monitor.getButton('Back').click();
  await monitor.setConditions({ fault: 'scannerCrashes' });
  await monitor.getButton('Use as monitor').click();
  await waitForText(monitor, 'Something went wrong');
  await captureState(monitor, 'app-unexpected-error');

  await camera.setConditions({ fault: 'storageWriteFails' });
  await camera.evaluateRuntime(({ preferences }) => preferences.updateSection('app', { idleTimeoutMin: 5 }));
  await captureState(camera, 'app-settings-not-saved');

  await camera.setConditions({ fault: 'storageReadFails' });
  await camera.restartApp();
  await captureState(camera, 'app-load-failed');
});

test('Camera setup: modes and transports', async ({ preview, camera, captureState }) => {
  await camera.setConditions({ fault: 'cameraOpenHangs' });
  await camera.getButton('Use as camera').click();
  await waitForText(camera, 'Getting ready…');
  await captureState(camera, 'camera-setup-preparing');

  await camera.setConditions({ fault: null });
  await waitForText(camera, 'Waiting for monitor…');
  await captureState(camera, 'camera-setup-wifi');

  await camera.setConditions({ wifi: 'noNetwork' });
  await waitForText(camera, 'Not on a Wi-Fi network');
  await captureState(camera, 'camera-setup-no-network');

  await camera.getButton('Use USB').click();
  await waitForText(camera, 'Connect cable');
  await captureState(camera, 'camera-setup-connect-cable');

  await preview.setLinkConditions({ isCableConnected: true });
  await waitForText(camera, 'Waiting for monitor…');
  await captureState(camera, 'camera-setup-usb');

  await selectOption(camera, /^Direct Wi-Fi/);
  await selectOption(camera, /^Mirror screen/);
  await waitForText(camera, 'Waiting for monitor…');
  await captureState(camera, 'camera-setup-mirror-direct-wifi');

  await camera.setConditions({ allowsScreenCapture: false });
  await waitForText(camera, 'Mirroring stopped');
  await captureState(camera, 'camera-setup-mirroring-stopped');

  await camera.getButton('Start mirroring').click();
  await waitForText(camera, /wasn’t allowed/);
  await captureState(camera, 'camera-setup-capture-refused');
});

test('Camera setup: blocked', async ({ preview, camera, captureState }) => {
  preview.allowConsoleMessage(/cameraOpenFails|failsListen/);
  const states = [
    ['camera-denied', { deniedPermission: 'camera' }, 'Camera access is off'],
    ['microphone-denied', { deniedPermission: 'microphone' }, 'The microphone is off'],
    ['gallery-denied', { deniedPermission: 'gallery' }, 'Saving to the gallery is off'],
    ['camera-failed', { deniedPermission: null, fault: 'cameraOpenFails' }, 'The picture couldn’t start'],
    ['listener-failed', { fault: 'listenerFails' }, 'The connection couldn’t open'],
  ] as const;
  for (const [name, conditions, title] of states) {
    await camera.setConditions(conditions);
    await camera.getButton('Use as camera').click();
    await waitForText(camera, title);
    await captureState(camera, `camera-setup-${name}`);
    await camera.getButton('Back').click();
  }

  await camera.setConditions({ fault: null, deniedPermission: 'nearbyWifi' });
  await camera.getButton('Use as camera').click();
  await selectOption(camera, /^Direct Wi-Fi/);
  await waitForText(camera, 'Nearby devices access is off');
  await captureState(camera, 'camera-setup-nearby-wifi-denied');
});

test('Camera setup: direct Wi-Fi band', async ({ preview, camera, captureState }) => {
  preview.allowConsoleMessage(/failsGroup/);
  const bandSwitch = camera.screen.getByRole('switch', { name: 'Use 2.4 GHz' });
  await camera.getButton('Use as camera').click();
  await selectOption(camera, /^Direct Wi-Fi/);
  await bandSwitch.click();
  await waitForText(camera, 'Waiting for monitor…');
  await captureState(camera, 'camera-setup-low-band');

  await camera.setConditions({ fault: 'directWifiFails' });
  await bandSwitch.click();
  await waitForText(camera, /hotspot is on/);
  await captureState(camera, 'camera-setup-group-failed');
});

test('Camera setup: iPhone', async ({ camera, captureState }) => {
  await camera.setConditions({ platform: 'ios26' });
  await camera.restartApp();
  await camera.getButton('Use as camera').click();
  await selectOption(camera, /^Direct Wi-Fi/);
  await waitForText(camera, 'Waiting for monitor…');
  // Every simulated phone supports every transport.
  await camera.evaluateRuntime(({ stores }) => stores.advertising.setState({ status: 'unsupported' }));
  await captureState(camera, 'camera-setup-transport-unsupported');

  await selectOption(camera, /^Mirror screen/);
  await waitForText(camera, /^Screen mirroring needs/);
  await captureState(camera, 'camera-setup-mirroring-unsupported');
});

test('Monitor scan: first pairing', async ({ preview, camera, monitor, captureState }) => {
  await camera.getButton('Use as camera').click();
  await monitor.setConditions({ scannerTarget: 'nothing' });
  await monitor.getButton('Use as monitor').click();
  await captureState(monitor, 'scan-no-pairs');

  await monitor.setConditions({ scannerTarget: 'unrelatedCode' });
  await waitForText(monitor, /isn’t a Viewpair code/);
  await captureState(monitor, 'scan-unrelated-code');

  const failures = [
    ['invalid', 'tamperedCode', 'up', 'Pairing invalid, scan again'],
    ['update-needed', 'newerVersionCode', 'up', 'Update needed'],
    ['camera-busy', 'otherPhone', 'cameraBusy', 'The camera is busy'],
    ['refused', 'otherPhone', 'refused', 'The camera isn’t ready'],
    ['unreachable', 'otherPhone', 'dropped', 'Can’t reach the camera'],
  ] as const;
  for (const [name, scannerTarget, radio, title] of failures) {
    await preview.setLinkConditions({ radio });
    await monitor.setConditions({ scannerTarget });
    await waitForText(monitor, title);
    await captureState(monitor, `scan-${name}`);
    await monitor.setConditions({ scannerTarget: 'nothing' });
    await monitor.getButton('Back').click();
    await monitor.getButton('Use as monitor').click();
  }

  await monitor.setConditions({ scannerTarget: 'otherPhone' });
  await waitForText(monitor, /^Connecting to/);
  await captureState(monitor, 'scan-connecting');
});

test('Monitor scan: direct Wi-Fi', async ({ camera, monitor, captureState }) => {
  await camera.getButton('Use as camera').click();
  await selectOption(camera, /^Direct Wi-Fi/);
  await monitor.setConditions({ fault: 'directWifiHangs' });
  await monitor.getButton('Use as monitor').click();
  await waitForText(monitor, 'Joining direct Wi-Fi…');
  await captureState(monitor, 'scan-joining-direct-wifi');
});

test('Monitor scan: paired', async ({ preview, monitor, captureState }) => {
  await preview.pairPhones();
  await monitor.evaluateRuntime(({ monitorController, stores }) => {
    monitorController.disconnect();
    const [device] = stores.pairedDevices.getState().devices;
    const lastSeen = new Date(Date.parse(device.lastSeen) - 3 * 86_400_000).toISOString();
    const olderDevice = { ...device, id: 'older', name: 'iPhone 15', lastTransport: 'direct', lastSeen } as const;
    stores.pairedDevices.setState({ devices: [device, olderDevice] });
  });
  await monitor.getButton('Use as monitor').click();
  await waitForText(monitor, 'Ready on Wi-Fi');
  await captureState(monitor, 'scan-pairs');

  await monitor.getButton('Back').click();
  await monitor.setConditions({ deniedPermission: 'camera' });
  await monitor.getButton('Use as monitor').click();
  await waitForText(monitor, 'Camera access is off');
  await captureState(monitor, 'scan-permission-denied');
});

test('Camera live: recording', async ({ preview, camera, captureState }) => {
  await preview.pairPhones({ isPro: true });
  await captureState(camera, 'camera-live-standing-by');

  await preview.startRecording();
  await preview.advanceTime(17_000);
  await captureState(camera, 'camera-live-locked');

  await camera.getButton('Screen off').click();
  await captureState(camera, 'camera-live-screen-off');

  await holdButton(camera, 'Hold to wake');
  await holdButton(camera, 'Hold to unlock');
  await captureState(camera, 'camera-live-unlocked');

  await camera.getButton('Disconnect').click();
  await captureState(camera, 'camera-live-confirm-disconnect');

  await camera.getButton('Cancel').click();
  await preview.setLinkConditions({ radio: 'dropped' });
  await preview.advanceTime(15_000);
  await waitForText(camera, 'Reconnecting…');
  await captureState(camera, 'camera-live-reconnecting');

  await camera.setConditions({ thermalLevel: 3 });
  await waitForText(camera, /Your video was saved/);
  await captureState(camera, 'camera-live-too-hot');
});

test('Camera live: iPhone', async ({ preview, camera, captureState }) => {
  await camera.setConditions({ platform: 'ios' });
  await camera.restartApp();
  await preview.pairPhones();
  await waitForText(camera, /free space/);
  await captureState(camera, 'camera-live-storage-consent');
});

test('Camera live: conditions', async ({ preview, camera, monitor, captureState }) => {
  await preview.pairPhones();
  await camera.setConditions({ thermalLevel: 2, microphone: 'usb', isCharging: true });
  await waitForText(camera, /is hot/);
  await captureState(camera, 'camera-live-hot');

  await camera.setConditions({ thermalLevel: 0, storageFreeMb: 600 });
  await waitForText(camera, /almost out of space/);
  await captureState(camera, 'camera-live-storage-low');

  await camera.setConditions({ storageFreeMb: 48_000 });
  await preview.advanceTime(121_000);
  await waitForText(camera, 'Camera resting');
  await captureState(camera, 'camera-live-resting');

  await monitor.evaluateRuntime(({ monitorController }) => monitorController.disconnect());
  await waitForText(camera, 'Session ended');
  await captureState(camera, 'camera-live-ended');

  await camera.getButton('Show QR code').click();
  await waitForText(camera, /^Tap Reconnect/);
  await captureState(camera, 'camera-setup-paired');

  await selectOption(camera, /^Mirror screen/);
  await waitForText(camera, 'Waiting for monitor…');
  await monitor.getButton('Use as monitor').click();
  await waitForText(camera, 'Mirroring this screen');
  await captureState(camera, 'camera-live-mirroring');
});
