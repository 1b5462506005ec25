import { createNumberedWords } from '@/test/prompter/scriptSamples';
import { connectWithVoice, playWithVoice, SENTENCES } from '@/test/speech/connectWithVoice';

describe('the position', () => {
  test('follows the spoken words, and waits through a silence', async () => {
    const { clock, sayText, getUnreadText } = await playWithVoice();

    await sayText('good light does');
    await clock.advanceTime(30_000);
    await sayText('not have');

    expect(getUnreadText()).toMatch(/^to be expensive/);
  });

  test('ignores a jump that the next result takes back', async () => {
    const { monitor, clock, recognizer, sayText, getState } = await playWithVoice();
    await sayText(`${SENTENCES[0]} stand next to a`);
    const lineIndices = [getState().lineIndex];
    monitor.stores.prompter.subscribe(({ lineIndex }) => lineIndices.push(lineIndex));

    recognizer.emitResult({ text: 'good light', isFinal: false });
    await clock.advanceTime(200);
    recognizer.emitResult({ text: 'large window', isFinal: false });
    await clock.advanceTime(1000);

    expect(Math.min(...lineIndices)).toBe(lineIndices[0]);
  });

  test('continues from where a key moved it', async () => {
    const { prompter, sayText, getUnreadText } = await playWithVoice({ body: 'Do it now.\nDo it later.' });

    prompter.stepLine(1);
    await sayText('do it');

    expect(getUnreadText()).toBe('later.');
  });

  test('stays under the finger during a drag', async () => {
    const { prompter, sayText, getState } = await playWithVoice();

    prompter.dragScript(0);
    await sayText(SENTENCES[0]);

    expect(getState().lineIndex).toBe(0);
  });

  test('returns to the sentence that was just finished on Say again', async () => {
    const { prompter, sayText, getUnreadText } = await playWithVoice({ body: SENTENCES.join('\n') });
    await sayText(SENTENCES[0]);
    await sayText(SENTENCES[1]);

    prompter.sayAgain();

    expect(getUnreadText()).toMatch(/^Stand next/);
  });

  test('stops at the free limit in Rehearse', async () => {
    const body = `${createNumberedWords(142)}.\n${SENTENCES.join(' ')}`;
    const { prompter, sayText, getState } = await connectWithVoice({ isPro: false, body });
    prompter.startRehearsal(getState().script.id);
    prompter.togglePlayback();

    await sayText(SENTENCES.join(' '));

    expect(getState()).toMatchObject({ isPlaying: false, characterOffset: body.indexOf(' Stand') });
  });
});

describe('the status', () => {
  test.each([
    ['listening', 'good light does', 0],
    ['offScript', 'sorry somebody just rang my doorbell', 0],
    ['notHearing', 'good light does', 3000],
  ])('is %s after "%s" and %i ms', async (expectedStatus, text, silenceMs) => {
    const { clock, sayText, getState } = await playWithVoice();

    await sayText(text);
    await clock.advanceTime(silenceMs);

    expect(getState().voiceStatus).toBe(expectedStatus);
  });
});

describe('the recognizer', () => {
  test('is off until the script plays', async () => {
    expect((await connectWithVoice()).recognizer.sessionCount).toBe(0);
  });

  test.each([
    ['the script pauses', ({ prompter }) => prompter.togglePlayback()],
    ['the script ends', ({ sayText }) => sayText(SENTENCES[3])],
    ['the teleprompter closes', ({ prompter }) => prompter.closePrompter()],
    ['the app leaves the foreground', ({ monitor }) => monitor.system.setForeground(false)],
    ['another pacing is chosen', ({ prompter }) => prompter.choosePacing('steady')],
  ])('stops when %s', async (_description, act) => {
    const phones = await playWithVoice();

    await act(phones);

    expect(phones.recognizer).toMatchObject({ sessionCount: 1, listeningLocale: null });
  });

  test('listens while mirroring', async () => {
    expect((await playWithVoice({ mode: 'mirror' })).recognizer.listeningLocale).toBe('en-US');
  });

  test('listens through a lost link', async () => {
    const { network, clock, sayText, getUnreadText } = await playWithVoice();
    network.radio.isDown = true;
    await clock.advanceTime(40_000);

    await sayText(SENTENCES[0]);

    expect(getUnreadText()).toMatch(/^Stand next/);
  });
});

describe('the script falls back to another pacing', () => {
  test('on the camera phone, whose microphone belongs to the recording', async () => {
    const { camera, clock } = await connectWithVoice();
    const { prompterController, scriptLibrary } = camera.runtime;
    prompterController.startRehearsal(scriptLibrary.createScript({ title: 'Intro', body: SENTENCES[0] }).id);
    prompterController.choosePacing('followVoice');
    await clock.advanceTime(0);

    prompterController.togglePlayback();

    expect(camera.fakes.speechRecognizer.listeningLocale).toBeNull();
    expect(camera.stores.prompter.getState().voiceFallbackReason).toBe('failed');
  });

  test.each([
    ['failed', { recognizerFields: { startFault: 'failed' } }],
    ['unavailable', { recognizerFields: { installedLocales: [] } }],
    ['locked', { isPro: false }],
  ])('with the reason %s', async (voiceFallbackReason, options) => {
    const { clock, getState } = await playWithVoice({ mode: 'mirror', ...options });

    await clock.advanceTime(2000);

    expect(getState()).toMatchObject({ voiceFallbackReason, voiceStatus: null, timeline: { isAdvancing: true } });
  });

  test('that waits for speech where the camera has a microphone', async () => {
    const { clock, getState } = await playWithVoice({ recognizerFields: { startFault: 'failed' } });

    await clock.advanceTime(2000);

    expect(getState().isWaitingForSpeech).toBe(true);
  });

  test('that marks no word as spoken', async () => {
    const { clock, recognizer, sayText, getState } = await playWithVoice({ mode: 'mirror' });
    await sayText('good light');

    recognizer.endSession('permissionDenied');
    await clock.advanceTime(5000);

    expect(getState()).toMatchObject({ lineIndex: 1, isOffsetSpoken: false });
  });

  test('without stopping the take', async () => {
    const { monitor, clock, recognizer, getState } = await connectWithVoice();
    monitor.runtime.monitorController.startRecording();
    await clock.advanceTime(4000);

    recognizer.startFault = 'failed';
    recognizer.endSession('failed');
    await clock.advanceTime(2000);

    expect(getState()).toMatchObject({ voiceFallbackReason: 'failed', isPlaying: true, isTakeInProgress: true });
  });

  test('until it is played again', async () => {
    const { prompter, clock, recognizer, getState } = await playWithVoice({
      recognizerFields: { startFault: 'failed' },
    });
    await clock.advanceTime(2000);
    recognizer.startFault = null;

    prompter.togglePlayback();
    prompter.togglePlayback();

    expect(getState()).toMatchObject({ voiceFallbackReason: null, voiceStatus: 'listening' });
  });
});

test('reports the readings when listening stops', async () => {
  const { prompter, sayText } = await playWithVoice();
  const spans = [];
  prompter.voiceFollower.onReadings((span) => spans.push(span));
  await sayText('good light does');
  await sayText(SENTENCES[0]);

  prompter.togglePlayback();

  expect(spans).toMatchObject([{ readings: [{ isComplete: false }, { sentenceIndex: 0, isComplete: true }] }]);
});

test('stores and logs nothing that was heard', async () => {
  const { monitor, prompter, clock, sayText } = await playWithVoice();

  await sayText('good light doorbell');
  prompter.closePrompter();
  await clock.advanceTime(1000);

  expect(JSON.stringify([...monitor.fakes.storage.items, monitor.system.loggedErrors])).not.toContain('doorbell');
});
