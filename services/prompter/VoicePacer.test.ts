import { connectWithScript } from '@/test/prompter/connectWithScript';
import speechTraces from '@/test/prompter/speechTraces.json';

async function playInQuietRoom({ isPro = true, pacing = 'pauseWithVoice' } = {}) {
  const phones = await connectWithScript({ isPro, prefs: { pacing } });
  phones.prompter.togglePlayback();
  await phones.clock.advanceTime(5500);
  return phones;
}

test('holds the script while nobody speaks', async () => {
  const { getState } = await playInQuietRoom();

  expect(getState()).toMatchObject({ isPlaying: true, lineIndex: 0 });
});

test('advances 20 s of script during a 37 s trace that holds 19 s of speech over a fan', async () => {
  const { camera, prompter, clock, getState } = await connectWithScript({
    isPro: true,
    prefs: { pacing: 'pauseWithVoice' },
  });
  const { levelsDb } = speechTraces.fanNoise;
  camera.fakes.camera.audioLevel = { averageDb: levelsDb[0], peakDb: -20 };
  await clock.advanceTime(4000);

  prompter.togglePlayback();
  for (const averageDb of levelsDb) {
    camera.fakes.camera.audioLevel = { averageDb, peakDb: averageDb + 10 };
    await clock.advanceTime(100);
  }

  expect(getState().lineIndex).toBe(20);
});

test.each([
  ['switched off', { pacing: 'steady' }],
  ['the session is free', { isPro: false }],
])('keeps a constant speed when %s', async (_name, options) => {
  const { getState } = await playInQuietRoom(options);

  expect(getState().lineIndex).toBe(5);
});

test('falls back to a constant speed within 1 s when the link goes silent', async () => {
  const { network, clock, getState } = await playInQuietRoom();

  network.makeStreamsHalfOpen();
  await clock.advanceTime(1000);

  expect(getState().timeline.isAdvancing).toBe(true);
});

test('follows the voice again after a reconnect', async () => {
  const { monitor, clock, getState } = await playInQuietRoom();
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(5000);

  monitor.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(5000);

  expect(getState().isWaitingForSpeech).toBe(true);
});

test('falls back to a constant speed when the microphone has no signal', async () => {
  const { monitor, camera, clock, getState } = await playInQuietRoom();
  monitor.controller.toggleRecording();

  camera.fakes.camera.audioLevel = { averageDb: -120, peakDb: -120 };
  await clock.advanceTime(6000);

  expect(getState().timeline.isAdvancing).toBe(true);
});
