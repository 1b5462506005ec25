import { test } from '@/e2e/support/screenshotTest';

test('remote setup', async ({ monitor, page, captureState }) => {
  await monitor.openTab('Settings');
  await monitor.getButton('Set up a remote').click();
  await captureState(monitor, 'remote-defaults');

  await monitor.getButton(/^Retake/).click();
  await captureState(monitor, 'remote-listening');
  await page.keyboard.press('PageDown');
  await captureState(monitor, 'remote-learned');

  await monitor.getButton('Done').click();
  await page.keyboard.press('KeyZ');
  await captureState(monitor, 'remote-unused-button');

  await monitor.getButton('Reset buttons').click();
  await captureState(monitor, 'remote-confirm-reset');

  await monitor.setConditions({ platform: 'ios' });
  await monitor.restartApp('/remote');
  await captureState(monitor, 'remote-iphone');
});
