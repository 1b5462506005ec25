import { getDrawnReadingLine, rehearseScript, selectNewScript } from '@/e2e/support/prompter';
import { expect, test } from '@/e2e/support/test';

const SENTENCES = [
  'Good light does not have to be expensive at all.',
  'Stand next to the largest window that your home has.',
  'Turn slowly until one cheek is brighter than the other.',
  'Hold some white card just below the edge of your picture.',
  'Switch off every ceiling lamp before you press record today.',
  'Next week we will make those videos sound better too.',
];

test('reads a script through an ad-lib, a restart and a skip, with no touch', async ({ page, preview, monitor }) => {
  async function directReader(behavior: string, durationMs: number) {
    await page.getByLabel(`Reader, ${monitor.id} phone`).selectOption(behavior);
    await preview.advanceTime(durationMs);
  }
  await selectNewScript(monitor, SENTENCES.join('\n'), { pacing: 'followVoice', fontPt: 32 });
  await preview.pairPhones({ isPro: true });
  await monitor.getButton('Teleprompter').click();
  await monitor.setConditions({ reader: 'silent' });
  await preview.pressRecordingButton('Record');
  await expect(monitor.screen.getByRole('img', { name: 'Not hearing you' })).toBeVisible();
  await preview.setClockPaused(true);
  await page.getByText('Voice', { exact: true }).click();

  await directReader('read', 7200);
  await expect.poll(() => getDrawnReadingLine(monitor)).toContain('your');

  await directReader('adLib', 6000);
  await expect(monitor.screen.getByRole('img', { name: 'Off script' })).toBeVisible();
  expect(await getDrawnReadingLine(monitor)).toContain('your');

  await directReader('repeat', 1200);
  await expect.poll(() => getDrawnReadingLine(monitor)).toContain('Stand next');

  await directReader('skip', 2000);
  await expect.poll(() => getDrawnReadingLine(monitor)).toContain('lamp');

  await directReader('read', 10_000);
  await expect(monitor.getText('End of script')).toBeVisible();
});

test('downloads a missing language, then follows the voice in Rehearse', async ({ preview, monitor }) => {
  await monitor.setConditions({ recognizer: 'languageMissing' });
  await rehearseScript(monitor, SENTENCES.join('\n'));
  await monitor.getButton('Teleprompter options').click();
  await monitor.screen.getByRole('radio', { name: /Follow my voice/ }).click();

  await monitor.getButton('Download').click();
  await preview.advanceTime(7000);
  await monitor.pressBack();
  await monitor.getButton('Play script').click();

  await expect(monitor.screen.getByTestId('spoken-words').first()).toBeVisible();
});
