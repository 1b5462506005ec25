import { readFile } from 'node:fs/promises';

import type { Phone } from '@/e2e/support/Phone';
import { addScripts, holdScriptOver, importFile } from '@/e2e/support/scripts';
import { expect, test } from '@/e2e/support/test';
import { createDocx, createParagraphXml } from '@/test/scripts/createDocx';

function getTitles(phone: Phone) {
  return phone.screen.getByTestId('script-title');
}

async function writeScript(phone: Phone, title: string, body: string) {
  await phone.getButton('New').click();
  await phone.screen.getByLabel('Title').pressSequentially(`${title}\n`);
  await expect(phone.screen.getByLabel('Script text')).toBeFocused();
  await phone.page.keyboard.type(body);
  await phone.getButton('Back').click();
}

test.beforeEach(({ monitor }) => monitor.openTab('Scripts'));

test('acceptance 11: scripts are created, edited, dragged and deleted, and survive a reload', async ({
  monitor,
  page,
}) => {
  await expect(monitor.getText('No scripts yet')).toBeVisible();

  await writeScript(monitor, 'Intro', 'Hello there');
  await writeScript(monitor, 'Recipe', 'Weigh the flour');
  await writeScript(monitor, 'Outro', 'See you soon');
  await expect(getTitles(monitor)).toHaveText(['Outro', 'Recipe', 'Intro']);

  await monitor.getText('Intro').click();
  await monitor.screen.getByLabel('Script text').fill('Welcome back to the kitchen');
  await monitor.getButton('Back').click();
  await expect(monitor.getText('5 words')).toBeVisible();

  await holdScriptOver(monitor, 0, 2);
  await page.mouse.up();
  await expect(getTitles(monitor)).toHaveText(['Recipe', 'Intro', 'Outro']);

  await monitor.getButton('Options for Recipe').click();
  await monitor.getButton('Delete').click();
  await expect(getTitles(monitor)).toHaveText(['Intro', 'Outro']);

  await monitor.restartApp('/scripts');
  await expect(getTitles(monitor)).toHaveText(['Intro', 'Outro']);
  await expect(monitor.getText('Welcome back to the kitchen')).toBeVisible();
});

test('a drag moves the right script in a scrolled list', async ({ monitor, page }) => {
  await addScripts(
    monitor,
    [...'ABCDEFGHIJKL'].map((title) => ({ title, body: 'Hello' })),
  );
  await getTitles(monitor).nth(11).scrollIntoViewIfNeeded();

  await holdScriptOver(monitor, 10, 8);
  await page.mouse.up();

  await expect(getTitles(monitor)).toHaveText([...'ABCDEFGHKIJL']);
});

test('an imported Word document opens in the editor', async ({ monitor }) => {
  const docx = createDocx(createParagraphXml('Q&amp;A time') + createParagraphXml('你好'));

  await importFile(monitor, 'Import', 'Questions.DOCX', Buffer.from(docx));

  await expect(monitor.screen.getByLabel('Title')).toHaveValue('Questions');
  await expect(monitor.screen.getByLabel('Script text')).toHaveValue('Q&A time\n你好');
});

test('a backup of one phone restores on the other', async ({ camera, monitor, page }) => {
  await addScripts(monitor, [{ title: 'Intro', body: 'Hello' }]);
  await monitor.getButton('More options').click();
  const download = page.waitForEvent('download');
  await monitor.getButton('Back up all scripts').click();
  const backup = await download;

  await camera.openTab('Scripts');
  await camera.getButton('More options').click();
  await importFile(camera, 'Restore a backup', backup.suggestedFilename(), await readFile(await backup.path()));

  await expect(getTitles(camera)).toHaveText(['Intro']);
});

test('text that another app shares opens in the editor', async ({ monitor }) => {
  await monitor.getText('No scripts yet').evaluate((element) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData('text/plain', 'Hello from Notes');
    element.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  });

  await expect(monitor.screen.getByLabel('Script text')).toHaveValue('Hello from Notes');
});
