import type { Phone } from '@/e2e/support/Phone';
import { expect, test } from '@/e2e/support/test';

async function selectOption(phone: Phone, rowName: RegExp, optionName: string) {
  await phone.getButton(rowName).click();
  await phone.screen.getByRole('radio', { name: optionName }).click();
  await expect(phone.getButton(rowName)).toContainText(optionName);
}

test('the default format survives a restart and applies to the next session', async ({ preview, camera }) => {
  await camera.openTab('Settings');
  await selectOption(camera, /^Resolution/, '720p');
  await selectOption(camera, /^Frame rate/, '24 fps');

  await camera.restartApp();
  await preview.pairPhones();

  await expect(camera.getText('720p · 24 fps')).toBeVisible();
});

test('a forgotten phone stays forgotten after a restart', async ({ preview, monitor }) => {
  await preview.pairPhones();
  await monitor.restartApp('/settings');
  await monitor.getButton(/^Forget /).click();
  await monitor.getButton('Forget').click();
  await expect(monitor.getText('No paired phones yet')).toBeVisible();

  await monitor.restartApp('/settings');

  await expect(monitor.getText('No paired phones yet')).toBeVisible();
});

test('Pro survives an offline launch and a failed Restore', async ({ monitor }) => {
  await monitor.openTab('Settings');
  await monitor.getButton(/^Get Viewpair Pro/).click();
  await monitor.getButton('Start 7-day free trial').click();
  await expect(monitor.getButton('Viewpair Pro Yearly')).toBeVisible();
  await monitor.setConditions({ storeBehavior: 'unreachable' });

  await monitor.restartApp('/settings');
  await monitor.getButton('Restore purchase').click();

  await expect(monitor.getText(/^The store can’t be reached/)).toBeVisible();
  await expect(monitor.getButton('Viewpair Pro Yearly')).toBeVisible();
});

test('About leads to the text of a license', async ({ monitor }) => {
  await monitor.openTab('Settings');
  await monitor.getButton(/^About/).click();
  await monitor.getButton('Licenses').click();

  await monitor.getButton(/^Inter /).click();

  await expect(monitor.getText(/^SIL OPEN FONT LICENSE Version 1\.1/)).toBeVisible();
});
