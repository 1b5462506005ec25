import { addScripts, holdScriptOver, importFile } from '@/e2e/support/scripts';
import { expect, test } from '@/e2e/support/screenshotTest';

const LONG_BODY = `Most people film with the wrong camera. Today I’ll show you what the back lens can do, and how to see yourself while you use it. You need two phones, a tripod and about a minute. Nothing else.

The back lens has a bigger sensor, so it sees more in dim rooms and keeps more detail in your skin and hair. It also blurs the background by itself, with no effect to switch on and no halo around your head. The only catch is that you can’t see the screen. That is what the second phone is for, so keep it close.

Put the phone at eye level and take two steps back. Find a window and turn until the light falls on one side of your face.

Now lock the exposure, so the picture stays the same when you move your hands. Then tap your eyes on the monitor to set the focus.

That’s the whole setup. It takes a minute, and you will never have to guess whether you were in the frame again.`;

const SCRIPTS = [
  { title: 'Back lens basics', body: LONG_BODY },
  {
    title: 'Sourdough, part 2',
    body: 'Your starter doubled overnight, so it’s ready. Here is what happens next.\n\nWeigh the flour and the water, mix them with one hand, and leave the bowl alone for an hour.',
  },
  { title: 'Channel trailer', body: 'Hi! If you like small kitchens and big flavors, you’re in the right place.' },
  {
    title: 'أسئلة يناير',
    body: 'وصلني أكثر من مئتي سؤال. لنبدأ بأكثرها تكرارًا: هل يكفي iPhone واحد لتصوير حلقة كاملة؟',
  },
];

test('scripts: empty', async ({ monitor, captureState }) => {
  await monitor.restartApp('/scripts');
  await captureState(monitor, 'scripts-empty');

  await importFile(monitor, 'Import', 'Episode 12, final draft.pdf', Buffer.from('%PDF-1.7'));
  await expect(monitor.getButton('Choose another')).toBeVisible();
  await captureState(monitor, 'scripts-import-refused');
  await monitor.pressBack();

  await monitor.getButton('New').click();
  await expect(monitor.getText('0 words')).toBeVisible();
  await captureState(monitor, 'editor-new');

  await monitor.restartApp('/script/unknown');
  await captureState(monitor, 'editor-not-found');
});

test('editor: during a recording', async ({ preview, monitor, captureState }) => {
  await preview.pairPhones();
  await preview.startRecording();
  await monitor.getButton('Teleprompter').click();
  await monitor.getButton('New script').click();
  await expect(monitor.getText('0 words')).toBeVisible();
  await captureState(monitor, 'editor-recording');
});

test.describe('with scripts', () => {
  test.beforeEach(async ({ monitor }) => {
    await addScripts(monitor, SCRIPTS);
    await monitor.restartApp('/scripts');
    await expect(monitor.getText(/\d words/)).toHaveCount(SCRIPTS.length);
  });

  test('scripts: list', async ({ monitor, page, captureState }) => {
    await captureState(monitor, 'scripts-list');

    await holdScriptOver(monitor, 0, 1);
    await captureState(monitor, 'scripts-dragging');
    await page.mouse.up();

    await monitor.getButton('Search scripts').click();
    await monitor.screen.getByRole('searchbox').fill('baguette');
    await captureState(monitor, 'scripts-no-match');
    await monitor.screen.getByRole('searchbox').fill('you');
    await expect(monitor.getText(/\d words/)).toHaveCount(3);
    await captureState(monitor, 'scripts-search');
  });

  test('scripts: menus', async ({ monitor, captureState }) => {
    await monitor.getButton('More options').click();
    await captureState(monitor, 'scripts-library-menu');
    await monitor.pressBack();

    await monitor.getButton('Options for Sourdough, part 2').click();
    await captureState(monitor, 'scripts-script-menu');
    await monitor.getButton('Rename').click();
    await captureState(monitor, 'scripts-rename');
    await monitor.getButton('Cancel').click();

    await monitor.getButton('Options for Sourdough, part 2').click();
    await monitor.getButton('Delete').click();
    await captureState(monitor, 'scripts-deleted');
    await monitor.getButton('Undo').click();

    await monitor.evaluateRuntime(({ stores }) => stores.scripts.setState({ unreadableRecordCount: 1 }));
    await captureState(monitor, 'scripts-unreadable');
  });

  test('editor: saving', async ({ preview, monitor, captureState }) => {
    await monitor.getText('Sourdough, part 2').click();
    await expect(monitor.getText(/wpm/)).toBeVisible();
    await captureState(monitor, 'editor-saved');

    const bodyInput = monitor.screen.getByLabel('Script text');
    await bodyInput.click();
    await monitor.setConditions({ isKeyboardShown: true });
    await captureState(monitor, 'editor-keyboard-open');
    await monitor.setConditions({ isKeyboardShown: false });

    preview.allowConsoleMessage(/storageWriteFails/);
    await monitor.setConditions({ fault: 'storageWriteFails' });
    await bodyInput.pressSequentially(' Then add the salt.');
    await monitor.getButton('Done').click();
    await expect(monitor.getButton('Retry')).toBeVisible();
    await captureState(monitor, 'editor-save-failed');
    await monitor.getButton('Back').click();
    await captureState(monitor, 'scripts-save-failed');
  });

  test('editor: limits', async ({ monitor, captureState }) => {
    await monitor.getText('Back lens basics').click();
    await expect(monitor.getText(/wpm/)).toBeVisible();
    const bodyInput = monitor.screen.getByLabel('Script text');
    await bodyInput.evaluate((input) => input.scrollIntoView({ block: 'end' }));
    await captureState(monitor, 'editor-past-word-150');

    await bodyInput.fill(''.padEnd(50_000, `${LONG_BODY} `));
    await bodyInput.press('x');
    await expect(monitor.getText(/^Saved$/)).toBeVisible();
    await captureState(monitor, 'editor-length-limit');
  });
});
