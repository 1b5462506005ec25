import { addScripts } from '@/e2e/support/scripts';
import { editCurrentScript, jumpToSection, openSectionedScript } from '@/e2e/support/sectionedScript';
import { expect, test } from '@/e2e/support/test';

function expectReadingLine(phone, text) {
  return expect(phone.screen.getByRole('slider', { name: 'Script' })).toHaveAttribute('aria-valuetext', text);
}

test('a double tap on Say again goes back a sentence while the take keeps rolling', async ({ preview, monitor }) => {
  await openSectionedScript(preview);
  await jumpToSection(monitor, 'Fill light');
  await preview.startRecording();
  await monitor.getButton('Pause script').click();

  await monitor.getButton('Say again').dblclick();

  await expectReadingLine(monitor, /^That is your key/);
  expect(await monitor.getSession()).toMatchObject({ recordingPhase: 'recording', takeNumber: 1 });
});

test('Edit opens at the reading line, and the reader returns to it', async ({ preview, monitor, page }) => {
  await openSectionedScript(preview);
  await jumpToSection(monitor, 'Outro');

  await editCurrentScript(monitor);
  await expect(monitor.screen.locator('[data-styled-text]').getByText('Smile')).toBeInViewport();
  await page.keyboard.type('And ');
  await monitor.getButton('Back').click();

  await expectReadingLine(monitor, /^And That is/);
});

test('"New script" in the picker loads that script', async ({ preview, monitor }) => {
  await openSectionedScript(preview);
  await monitor.getButton(/^Choose a script/).click();
  await monitor.screen.getByRole('radio', { name: 'Channel trailer' }).click();
  await monitor.getButton(/^Choose a script/).click();

  await monitor.getButton('New script').click();
  await monitor.screen.getByLabel('Script text').fill('A fresh idea.');
  await monitor.getButton('Back').click();

  await expectReadingLine(monitor, 'A fresh idea.');
});

test('the picker opens on the current script of a large library', async ({ monitor }) => {
  await addScripts(
    monitor,
    Array.from({ length: 60 }, (_, index) => ({ title: `Short ${index}`, body: 'Hello' })),
  );
  await monitor.restartApp(
    `/rehearse/${await monitor.evaluateRuntime(({ scriptLibrary }) => scriptLibrary.scripts[45].id)}`,
  );

  await monitor.getButton(/^Choose a script/).click();

  await expect(monitor.screen.getByRole('radio', { name: 'Short 45' })).toBeInViewport({ ratio: 0.99 });
});

test('the buttons of the editor write each mark', async ({ monitor, page }) => {
  await monitor.restartApp('/script/new');

  await monitor.getButton('Section').click();
  await page.keyboard.type('Hook\nLook here');
  await monitor.getButton('Emphasis').click();
  await page.keyboard.type('. ');
  await monitor.getButton('Cue').click();
  await page.keyboard.type('wave');

  await expect(monitor.screen.getByLabel('Script text')).toHaveValue('# Hook\nLook **here**. [wave]');
});
