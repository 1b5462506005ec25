import { expect, test } from '@/e2e/support/monitorScreenshotTest';
import type { Phone } from '@/e2e/support/Phone';
import { rehearseScript, selectNewScript } from '@/e2e/support/prompter';

const BODY = `# Key light
Find a window and turn until the light falls on **one side** of your face.
[Point to the left]
Hold a white card on the other side, and watch the shadows soften. Then switch off every lamp in the room.

# Sound
Put the microphone as close to your mouth as the picture allows.`;

function getFollowVoiceCard(phone: Phone) {
  return phone.screen.getByRole('radio', { name: /Follow my voice/ });
}

test('Follow my voice during a take', async ({ preview, monitor, captureLiveState }) => {
  await selectNewScript(monitor, BODY, { pacing: 'followVoice' });
  await monitor.setConditions({ reader: 'silent' });
  await preview.pairPhones({ isPro: true });
  await monitor.getButton('Teleprompter').click();
  await preview.pressRecordingButton('Record');
  await expect(monitor.screen.getByRole('img', { name: 'Not hearing you' })).toBeVisible();
  await captureLiveState('voice-not-hearing');

  await monitor.setConditions({ reader: 'read' });
  await preview.advanceTime(2000);
  await captureLiveState('voice-listening');

  await monitor.setConditions({ reader: 'adLib' });
  await preview.advanceTime(4000);
  await captureLiveState('voice-off-script');

  await monitor.setConditions({ recognizer: 'crashing' });
  await expect(monitor.getText(/Follow my voice stopped/)).toBeVisible();
  await captureLiveState('voice-fallback');
});

test('pacing in a free session', async ({ preview, monitor, captureLiveState }) => {
  await selectNewScript(monitor, BODY);
  await preview.pairPhones();
  await monitor.getButton('Teleprompter').click();
  await monitor.getButton('Teleprompter options').click();
  await captureLiveState('voice-options-free');
});

test('setting up Follow my voice', async ({ preview, monitor, captureState }) => {
  preview.allowConsoleMessage(/languageListFails|languageDownloadFails|getLocales exceeded/);
  async function captureSetup(name: string, conditions: Parameters<Phone['setConditions']>[0]) {
    await monitor.screen.getByRole('radio', { name: /Steady/ }).click();
    await monitor.setConditions({ deniedPermission: null, fault: null, recognizer: 'working', ...conditions });
    await getFollowVoiceCard(monitor).click();
    await captureState(monitor, name);
  }
  await rehearseScript(monitor, BODY);
  // Otherwise each variant's language would start the setup again.
  await monitor.evaluateRuntime(({ prompterController }) => prompterController.setSpokenLanguage('en'));
  await monitor.getButton('Teleprompter options').click();

  await captureSetup('voice-checking', { fault: 'languageListHangs' });
  await captureSetup('voice-check-failed', { fault: 'languageListFails' });
  await captureSetup('voice-denied', { deniedPermission: 'microphone' });
  await monitor.evaluateRuntime(({ stores }) =>
    stores.prompter.setState({ voiceAvailability: { status: 'permissionNeeded' } }),
  );
  await captureState(monitor, 'voice-permission-expired');
  await captureSetup('voice-language-unsupported', { recognizer: 'languageUnsupported' });
  await captureSetup('voice-language-missing', { recognizer: 'languageMissing', fault: 'languageDownloadFails' });
  await monitor.getButton('Download').click();
  await captureState(monitor, 'voice-download-failed');
  await monitor.setConditions({ fault: null });
  await monitor.getButton('Retry').click();
  await captureState(monitor, 'voice-downloading');
  await captureSetup('voice-ready', {});
  await monitor.getText('Spoken language').click();
  await captureState(monitor, 'voice-languages');
});

test('Follow my voice on an old phone', async ({ monitor, captureState }) => {
  await monitor.setConditions({ recognizer: 'phoneTooOld' });
  await rehearseScript(monitor, BODY);
  await monitor.getButton('Teleprompter options').click();
  await captureState(monitor, 'voice-phone-too-old');
});

test('Follow my voice on an iPhone without the language', async ({ monitor, captureState }) => {
  await monitor.setConditions({ platform: 'ios', recognizer: 'languageMissing' });
  await monitor.restartApp();
  await rehearseScript(monitor, BODY, { pacing: 'followVoice' });
  await monitor.getButton('Teleprompter options').click();
  await captureState(monitor, 'voice-language-not-installed');

  await monitor.getButton('Close').last().click();
  await monitor.getButton('Play script').click();
  await captureState(monitor, 'voice-rehearse-fallback');
});
