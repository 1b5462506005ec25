import { restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';

test("plays past word 150 through a lost link, on the camera phone's Pro", async () => {
  const { monitor, clock, getState } = await connectWithScript({ wordCount: 300, camera: { isPro: true } });
  monitor.controller.toggleRecording();
  await clock.advanceTime(2500);

  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(200_000);

  expect(monitor.getSession().endReason).toBe('linkLost');
  expect(getState()).toMatchObject({ isPlaying: true, lineIndex: 200 });
});

test('does not repeat the lead-in when it rejoins the same recording', async () => {
  const { monitor, clock, getState } = await connectWithScript();
  monitor.controller.toggleRecording();
  await clock.advanceTime(2500);
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(40_000);

  monitor.networkPhone.setWifiEnabled(true);
  void monitor.controller.restartSession();
  await clock.advanceTime(10_000);

  expect(monitor.getSession().connectionState).toBe('live');
  expect(getState()).toMatchObject({ isPlaying: true, lineIndex: 50 });
});

test('a playing script keeps the camera from resting', async () => {
  const { camera, prompter, clock } = await connectWithScript({ wordCount: 150 });

  prompter.togglePlayback();
  await clock.advanceTime(140_000);

  expect(camera.getSession().captureState).toBe('active');
});

test('pauses when the camera ends the session', async () => {
  const { camera, prompter, clock, getState } = await connectWithScript();
  prompter.togglePlayback();

  void camera.controller.disconnect();
  await clock.advanceTime(1000);

  expect(getState().isPlaying).toBe(false);
});

test('closes when the user leaves the session', async () => {
  const { monitor, getState } = await connectWithScript();

  monitor.controller.disconnect();

  expect(getState().isOpen).toBe(false);
});

test('keeps its preferences and the last script through a restart', async () => {
  const { monitor, prompter, clock } = await connectWithScript({ prefs: { fontPt: 48, mirrored: true } });
  const lastScriptId = monitor.runtime.scriptLibrary.createScript({ title: 'Second', body: 'Hello' });
  prompter.selectScript(lastScriptId);
  await clock.advanceTime(2000);

  const { stores } = await restartPhone(monitor);

  expect(stores.prefs.getState().prompter).toMatchObject({ speedWpm: 60, fontPt: 48, mirrored: true, lastScriptId });
});
