import { expect, test } from '@/e2e/support/screenshotTest';

const TRIAL_BUTTON = 'Start 7-day free trial';

test('paywall', async ({ preview, monitor, captureState }) => {
  await monitor.setConditions({ storeBehavior: 'unreachable' });
  await monitor.getButton('Get Pro').click();
  await captureState(monitor, 'paywall-unreachable');

  await preview.setClockPaused(true);
  await monitor.setConditions({ storeBehavior: 'slow' });
  await monitor.getButton('Retry').click();
  await captureState(monitor, 'paywall-loading');

  await expect(monitor.getButton(TRIAL_BUTTON)).toBeVisible();
  await captureState(monitor, 'paywall-ready');

  await preview.setClockPaused(true);
  await monitor.getButton('Restore').click();
  await captureState(monitor, 'paywall-slow');

  await expect(monitor.getText(/^Nothing to restore/)).toBeVisible();
  await captureState(monitor, 'paywall-nothing-to-restore');

  for (const storeBehavior of ['refused', 'pending'] as const) {
    await monitor.getButton('Back to plans').click();
    await monitor.setConditions({ storeBehavior });
    await monitor.getButton(TRIAL_BUTTON).click();
    await captureState(monitor, `paywall-${storeBehavior}`);
  }

  await monitor.getButton('Close').click();
  await monitor.setConditions({ offersTrial: false });
  await monitor.getButton('Get Pro').click();
  await captureState(monitor, 'paywall-no-trial');

  await monitor.screen.getByRole('radio', { name: /^Lifetime/ }).click();
  await captureState(monitor, 'paywall-lifetime');

  await monitor.setConditions({ storeBehavior: 'success' });
  await monitor.getButton('Pro').click();
  await captureState(monitor, 'paywall-already-pro');
});

test('paywall with a second purchase', async ({ monitor, captureState }) => {
  await monitor.getButton('Get Pro').click();
  await expect(monitor.getButton(TRIAL_BUTTON)).toBeVisible();
  await monitor.evaluateRuntime(({ stores }) => stores.purchases.setState({ openProductIds: ['yearly'] }));
  await captureState(monitor, 'paywall-open-purchase');

  await monitor.getButton(TRIAL_BUTTON).click();
  await monitor.getButton('Pro').click();
  await captureState(monitor, 'paywall-subscriber');

  await monitor.getButton('Get Lifetime for $49.99').click();
  await captureState(monitor, 'paywall-cancel-plan');

  await monitor.getButton('Done').click();
  await captureState(monitor, 'home-cancel-plan');
});

test('paywall during a recording, then Settings with a pair', async ({ preview, monitor, captureState }) => {
  await preview.pairPhones();
  await preview.startRecording();
  await monitor.getButton('Camera settings, Pro').click();
  await captureState(monitor, 'paywall-recording');

  await monitor.setConditions({ storeBehavior: 'unreachable' });
  await monitor.getButton(TRIAL_BUTTON).click();
  await captureState(monitor, 'paywall-purchase-unreachable');

  await monitor.getButton('Terms').click();
  await captureState(monitor, 'about-terms-recording');

  await preview.pressRecordingButton('Stop recording');
  await monitor.setConditions({ storeBehavior: 'success', ownedProduct: 'lifetime' });
  await monitor.restartApp('/settings');
  await captureState(monitor, 'settings-pro');

  await monitor.getButton(/^Forget /).click();
  await captureState(monitor, 'settings-confirm-forget');
});

test('settings', async ({ monitor, captureState }) => {
  await monitor.openTab('Settings');
  await captureState(monitor, 'settings-free');

  const editors = {
    resolution: /^Resolution/,
    'frame-rate': /^Frame rate/,
    'idle-timeout': /^Rest camera/,
    language: /^Language/,
    'phone-name': /^This phone/,
  };
  for (const [stateName, rowName] of Object.entries(editors)) {
    await monitor.getButton(rowName).click();
    await captureState(monitor, `settings-${stateName}`);
    await monitor.pressBack();
  }

  await monitor.getButton(/^Resolution/).click();
  await monitor.screen.getByRole('radio', { name: /^4K/ }).click();
  await monitor.getButton('Restore purchase').click();
  await captureState(monitor, 'settings-nothing-to-restore');

  await monitor.setConditions({ platform: 'ios' });
  await monitor.restartApp('/settings');
  await monitor.screen.getByRole('switch').click();
  await monitor.getButton(/^About/).scrollIntoViewIfNeeded();
  await captureState(monitor, 'settings-iphone');
});

test('about', async ({ monitor, captureState }) => {
  await monitor.openTab('Settings');
  await monitor.getButton(/^About/).click();
  await captureState(monitor, 'about');

  for (const title of ['Privacy', 'Terms']) {
    await monitor.getButton(title).click();
    await captureState(monitor, `about-${title.toLowerCase()}`);
    await monitor.getButton('Back').click();
  }

  await monitor.getButton('Licenses').click();
  await captureState(monitor, 'about-licenses');

  await monitor.getButton(/^Inter /).click();
  await captureState(monitor, 'about-license-text');
});
