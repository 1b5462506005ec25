import { expect, test } from '@/e2e/support/screenshotTest';

const FILES = Object.entries({
  'Part 10.txt': 'That’s the whole setup. See you next week.',
  'Part 2.md': '# Light\n\nFind a window and turn until the light falls on **one side** of your face.',
  'Part 3.pdf': '%PDF-1.7',
  'Part 4.odt': 'Not an archive',
}).map(([name, text]) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) }));

test('import: several files, and Paste', async ({ monitor, page, context, captureState }) => {
  await context.grantPermissions(['clipboard-read']);
  await monitor.restartApp('/scripts');
  await monitor.getButton('Paste').click();
  await expect(monitor.getButton('Close')).toBeVisible();
  await captureState(monitor, 'import-nothing-to-paste');
  await monitor.pressBack();

  const fileChooser = page.waitForEvent('filechooser');
  await monitor.getButton('Import').click();
  await (await fileChooser).setFiles(FILES);
  await expect(monitor.getButton('Choose another')).toBeVisible();
  await captureState(monitor, 'import-partly-refused');
});

test('import: from the teleprompter', async ({ preview, monitor, page, captureState }) => {
  await preview.pairPhones();
  await monitor.getButton('Teleprompter').click();
  await captureState(monitor, 'import-empty-teleprompter');
  await monitor.getButton('Import').click();
  await expect(monitor.getButton('Paste')).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await monitor.getButton('Import').last().click();
  await (await fileChooser).setFiles(FILES.slice(1, 3));
  await monitor.getText('Part 3.pdf').scrollIntoViewIfNeeded();
  await captureState(monitor, 'import-picker-refused');
});
