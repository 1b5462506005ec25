import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

const USB_MICROPHONE = { kind: 'usb', name: 'Wireless GO II' } as const;
const BUILT_IN_MICROPHONE = { kind: 'builtIn', name: 'Microphone' } as const;
const SILENCE = { averageDb: -120, peakDb: -120 };

test("shows the camera's level before a recording", async () => {
  const { camera, monitor, clock } = await connectPhones();

  camera.fakes.camera.audioLevel = { averageDb: -20, peakDb: -9 };
  await clock.advanceTime(200);

  expect(monitor.stores.audio.getState().level).toEqual({ averageDb: -20, peakDb: -9 });
});

test.each([
  [-0.6, false],
  [-0.5, true],
])('a peak of %f dB gives isClipping %s', async (peakDb, isClipping) => {
  const { camera, monitor, clock } = await connectPhones();

  camera.fakes.camera.audioLevel = { averageDb: -8, peakDb };
  await clock.advanceTime(200);

  expect(monitor.stores.audio.getState().isClipping).toBe(isClipping);
});

test('names a USB microphone attached before a recording, without a warning', async () => {
  const { camera, monitor, clock } = await connectPhones();

  camera.fakes.camera.setAudioInput(USB_MICROPHONE);
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.stores.audio.getState()).toMatchObject({ input: USB_MICROPHONE, warning: null });
});

test('warns within 2 s when a USB microphone is pulled out during a recording', async () => {
  const { camera, monitor, clock } = await connectPhones();
  camera.fakes.camera.setAudioInput(USB_MICROPHONE);
  monitor.controller.startRecording();
  await clock.advanceTime(1_000);

  camera.fakes.camera.setAudioInput(BUILT_IN_MICROPHONE);
  await clock.advanceTime(2_000);

  expect(monitor.stores.audio.getState().warning).toBe('inputChanged');
});

test.each([
  [USB_MICROPHONE, 'inputChanged'],
  [BUILT_IN_MICROPHONE, null],
])('after a moment without an input, recording with %j gives the warning %s', async (input, expectedWarning) => {
  const { camera, monitor, clock } = await connectAndRecord();

  camera.fakes.camera.setAudioInput(null);
  camera.fakes.camera.setAudioInput(input);
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.stores.audio.getState().warning).toBe(expectedWarning);
});

test('warns about an input that changed while the link was down', async () => {
  const { camera, monitor, clock } = await connectAndRecord();
  monitor.networkPhone.setWifiEnabled(false);

  camera.fakes.camera.setAudioInput(USB_MICROPHONE);
  await clock.advanceTime(5_000);
  monitor.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(3_000);

  expect(monitor.stores.audio.getState().warning).toBe('inputChanged');
});

test('warns and keeps recording when a call takes the microphone', async () => {
  const { camera, monitor, clock } = await connectAndRecord();

  camera.fakes.camera.setAudioInput(null);
  await clock.advanceTime(ROUND_TRIP_MS);

  expect([monitor.stores.audio.getState().warning, camera.fakes.camera.isRecording]).toEqual(['interrupted', true]);
});

test.each([
  [4_800, null],
  [5_100, 'noSignal'],
])('after %i ms without a signal the warning is %s', async (silenceMs, expectedWarning) => {
  const { camera, monitor, clock } = await connectPhones();

  camera.fakes.camera.audioLevel = SILENCE;
  await clock.advanceTime(silenceMs);

  expect(monitor.stores.audio.getState().warning).toBe(expectedWarning);
});

test('clears the warning when the signal returns', async () => {
  const { camera, monitor, clock } = await connectPhones();
  camera.fakes.camera.audioLevel = SILENCE;
  await clock.advanceTime(6_000);

  camera.fakes.camera.audioLevel = { averageDb: -25, peakDb: -12 };
  await clock.advanceTime(200);

  expect(monitor.stores.audio.getState().warning).toBeNull();
});

test('a long pause in a quiet room is not a warning', async () => {
  const { camera, monitor, clock } = await connectAndRecord();

  camera.fakes.camera.audioLevel = { averageDb: -78, peakDb: -68 };
  await clock.advanceTime(30_000);

  expect(monitor.stores.audio.getState().warning).toBeNull();
});

test('a lost link is not reported as a missing signal', async () => {
  const { monitor, clock } = await connectAndRecord();

  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(10_000);

  expect(monitor.stores.audio.getState()).toMatchObject({ level: null, warning: null });
});

test('a microphone warning does not carry over into screen mirroring', async () => {
  const { camera, monitor, clock } = await connectPhones();
  camera.fakes.camera.setAudioInput(null);
  monitor.controller.disconnect();
  await clock.advanceTime(ROUND_TRIP_MS);

  await camera.controller.openSetup();
  await clock.advanceUntilResolved(camera.controller.selectMode('mirror'));
  await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));

  expect(monitor.stores.audio.getState().warning).toBeNull();
});
