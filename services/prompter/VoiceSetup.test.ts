import { restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { connectWithVoice, playWithVoice } from '@/test/speech/connectWithVoice';

describe('the microphone permission', () => {
  test.each([
    ['is requested when Follow my voice is chosen', 'followVoice', true, [['microphone']]],
    ['is not requested for another pacing', 'pauseWithVoice', true, []],
    ['is not requested on a phone that is too old', 'followVoice', false, []],
  ])('%s', async (_description, pacing, hasOnDeviceRecognition, expectedCalls) => {
    const { monitor, prompter, clock } = await connectWithScript({ isPro: true });
    monitor.fakes.speechRecognizer.hasOnDeviceRecognition = hasOnDeviceRecognition;
    const request = jest.spyOn(monitor.runtime.platform.permissions, 'request');

    prompter.choosePacing(pacing);
    prompter.togglePlayback();
    await clock.advanceTime(0);

    expect(request.mock.calls).toEqual(expectedCalls);
  });

  test('is checked again on return from the system settings', async () => {
    const { monitor, clock, getState } = await connectWithVoice();
    monitor.system.permissionStatuses.microphone = 'denied';

    monitor.system.setForeground(true);
    await clock.advanceTime(0);

    expect(getState().voiceAvailability.status).toBe('permissionDenied');
  });
});

test.each([
  ['unsupported', { hasOnDeviceRecognition: false }],
  ['downloadable', { installedLocales: [] }],
  ['languageNotInstalled', { installedLocales: [], canDownloadLocales: false }],
  ['languageUnsupported', { installedLocales: [], supportedLocales: ['de-DE'] }],
  ['checkFailed', { localeFaults: Array(10).fill('rejects') }],
])('starts no recognition when the availability is %s', async (expectedStatus, recognizerFields) => {
  const { clock, recognizer, getState } = await playWithVoice({ recognizerFields });

  await clock.advanceTime(3000);

  expect([getState().voiceAvailability.status, recognizer.sessionCount]).toEqual([expectedStatus, 0]);
});

test('asks for the locales again when the first request hangs', async () => {
  const { clock, recognizer } = await playWithVoice({ recognizerFields: { localeFaults: ['hangs'] } });

  await clock.advanceTime(3000);

  expect(recognizer.listeningLocale).toBe('en-US');
});

test('reports the language as not installed when an iPhone refuses to start', async () => {
  const recognizerFields = { canDownloadLocales: false, startFault: 'localeUnavailable' };
  const { clock, getState } = await playWithVoice({ recognizerFields });

  await clock.advanceTime(0);

  expect(getState().voiceAvailability.status).toBe('languageNotInstalled');
});

test.each([
  ['downloading', {}],
  ['ready', { installedLocales: ['en-US'] }],
  ['downloadFailed', { failsToDownload: true }],
])('a download leads to the availability %s', async (status, recognizerChanges) => {
  const { prompter, clock, recognizer, getState } = await connectWithVoice({
    recognizerFields: { installedLocales: [] },
  });
  Object.assign(recognizer, recognizerChanges);

  prompter.voiceSetup.downloadLocale('en-US');
  await clock.advanceTime(10_000);

  expect(getState().voiceAvailability).toEqual({ status, locale: 'en-US' });
});

describe('the spoken language', () => {
  test("is the app's by default", async () => {
    const { monitor, clock, getState } = await connectWithVoice();

    void monitor.runtime.preferences.updateSection('app', { language: 'de' });
    await clock.advanceTime(0);

    expect(getState().voiceAvailability.locale).toBe('de-DE');
  });

  test('belongs to one script', async () => {
    const { monitor, prompter, clock, getState } = await connectWithVoice();
    prompter.setSpokenLanguage('de');

    prompter.selectScript(monitor.runtime.scriptLibrary.createScript({ title: 'Other', body: 'Hello.' }));
    await clock.advanceTime(0);

    expect(getState().voiceAvailability.locale).toBe('en-US');
  });

  test('survives a restart', async () => {
    const { monitor, prompter, clock } = await connectWithVoice();
    prompter.setSpokenLanguage('de');
    await clock.advanceTime(1000);

    const { runtime, stores } = await restartPhone(monitor);
    runtime.prompterController.openPrompter();
    await clock.advanceTime(0);

    expect(stores.prompter.getState().voiceAvailability.locale).toBe('de-DE');
  });
});
