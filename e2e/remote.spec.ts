import { expect, test } from '@/e2e/support/test';

test('a button that was learned before a restart starts a recording', async ({ preview, monitor, page }) => {
  await monitor.restartApp('/remote');
  await monitor.getButton(/^Record or stop/).click();
  await page.keyboard.press('KeyZ');
  await expect(monitor.getText('“Z” now does this.')).toBeVisible();
  await monitor.restartApp();
  await preview.pairPhones();

  await monitor.getButton('Teleprompter').press('KeyZ');

  await expect(monitor.getButton('Stop recording')).toBeVisible();
});
