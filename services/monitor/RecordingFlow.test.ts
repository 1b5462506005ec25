import { ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithScript } from '@/test/prompter/connectWithScript';

async function recordWithScript(durationMs, options) {
  const phones = await connectWithScript(options);
  phones.monitor.controller.toggleRecording();
  await phones.clock.advanceTime(ROUND_TRIP_MS + durationMs);
  return phones;
}

async function pressKey({ monitor, clock }, keyCode) {
  const releaseKeys = monitor.runtime.remoteControl.captureKeys();
  monitor.system.pressKey(keyCode);
  releaseKeys();
  // Longer than a double press.
  await clock.advanceTime(1000);
}

describe('record and read together', () => {
  test('waits until the camera confirms that it is recording', async () => {
    const { monitor, camera, clock, getState } = await connectWithScript();
    camera.fakes.camera.callDurationMs = 1500;

    monitor.controller.toggleRecording();
    await clock.advanceTime(1400);

    expect(getState().isPlaying).toBe(false);
  });

  test.each([
    [0, { leadInRemainingSec: 2, lineIndex: 0 }],
    [2000, { leadInRemainingSec: 0, lineIndex: 0 }],
    [5000, { leadInRemainingSec: 0, lineIndex: 3 }],
  ])('%i ms into the recording, the script is at %j', async (elapsedMs, expectedState) => {
    const { getState } = await recordWithScript(elapsedMs);

    expect(getState()).toMatchObject({ isPlaying: true, ...expectedState });
  });

  test.each([
    ['during the lead-in', 500, 0],
    ['while reading', 5000, 3],
  ])('Stop %s pauses the script', async (_name, elapsedMs, lineIndex) => {
    const { monitor, clock, getState } = await recordWithScript(elapsedMs);

    monitor.controller.stopRecording();
    await clock.advanceTime(5000);

    expect(getState()).toMatchObject({ isPlaying: false, lineIndex });
  });

  test('does not start the script when the recording fails to start', async () => {
    const { monitor, camera, clock, getState } = await connectWithScript();
    camera.system.setStatus({ thermalLevel: 3 });

    monitor.controller.toggleRecording();
    await clock.advanceTime(3000);

    expect(getState().isPlaying).toBe(false);
  });

  test('does not start the script when switched off', async () => {
    const { getState } = await recordWithScript(5000, { prefs: { followsRecording: false } });

    expect(getState().isPlaying).toBe(false);
  });

  test('starts a finished script from its beginning', async () => {
    const { monitor, prompter, clock, getState } = await connectWithScript();
    prompter.seekToLine(100);

    monitor.controller.toggleRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(getState()).toMatchObject({ isPlaying: true, lineIndex: 0 });
  });

  test('keeps recording after the end of the script', async () => {
    const { camera } = await recordWithScript(10_000, { wordCount: 3 });

    expect(camera.fakes.camera.isRecording).toBe(true);
  });

  test.each(['KeyR', 'Enter', 'Period'])('%s starts and stops a recording', async (keyCode) => {
    const phones = await connectWithScript();

    await pressKey(phones, keyCode);
    await pressKey(phones, keyCode);

    expect(phones.camera.gallery.videos).toHaveLength(1);
  });

  test('the record key works with the teleprompter closed', async () => {
    const phones = await connectWithScript();
    phones.prompter.closePrompter();

    await pressKey(phones, 'KeyR');

    expect(phones.camera.fakes.camera.isRecording).toBe(true);
  });

  test('the record key cancels the timer', async () => {
    const phones = await connectWithScript({ isPro: true });
    phones.monitor.controller.changeSettings({ timerSec: 3 });
    await pressKey(phones, 'KeyR');

    await pressKey(phones, 'KeyR');
    await phones.clock.advanceTime(4000);

    expect(phones.camera.gallery.startedRecordingCount).toBe(0);
  });
});

describe('retake', () => {
  test('returns to the line where that recording began, with the lead-in', async () => {
    const { monitor, prompter, clock, getState } = await connectWithScript();
    prompter.seekToLine(20);
    monitor.controller.toggleRecording();
    await clock.advanceTime(9000);

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(getState()).toMatchObject({ lineIndex: 20, isPlaying: true, leadInRemainingSec: 2 });
  });

  test('the retake key saves the recording and starts take 2', async () => {
    const phones = await recordWithScript(5000);

    await pressKey(phones, 'KeyT');

    expect(phones.monitor.getSession()).toMatchObject({
      recordingPhase: 'recording',
      takeNumber: 2,
      lastRecording: { takeNumber: 1, durationSec: 5 },
    });
  });

  test('keeps the take in progress, so beam-splitter mode does not flash the picture', async () => {
    const { camera, monitor, clock } = await recordWithScript(3000);
    camera.fakes.camera.callDurationMs = 300;
    const progressValues = new Set();
    monitor.stores.prompter.subscribe(({ isTakeInProgress }) => progressValues.add(isTakeInProgress));

    monitor.controller.retakeRecording();
    await clock.advanceTime(2000);

    expect(progressValues).toEqual(new Set([true]));
  });

  test('repeats the latest take after Stop', async () => {
    const phones = await recordWithScript(9000);
    await pressKey(phones, 'KeyR');

    await pressKey(phones, 'KeyT');

    expect(phones.getState()).toMatchObject({ lineIndex: 0, isPlaying: true });
  });

  test('leaves the script playing when the link is down', async () => {
    const { monitor, clock, getState } = await recordWithScript(2000);
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(10_000);

    monitor.controller.retakeRecording();

    expect(getState()).toMatchObject({ lineIndex: 10, isPlaying: true });
  });
});

describe('capacity check', () => {
  async function requestWithLowStorage() {
    const phones = await connectWithScript({ wordCount: 1500, isPro: true });
    phones.camera.system.setStatus({ storageFreeMb: 1907 });
    await phones.clock.advanceTime(10_000);
    await pressKey(phones, 'KeyR');
    return phones;
  }

  test('reports a 25 min script and space for 14 min', async () => {
    const { monitor } = await requestWithLowStorage();

    expect(monitor.stores.recordingFlow.getState().capacityShortfall).toEqual({
      resource: 'storage',
      requiredSec: 1500,
      availableSec: 840,
    });
  });

  test('does not record until the user decides', async () => {
    const { camera } = await requestWithLowStorage();

    expect(camera.fakes.camera.isRecording).toBe(false);
  });

  test('records anyway on a second press of the record key', async () => {
    const phones = await requestWithLowStorage();

    await pressKey(phones, 'KeyR');

    expect(phones.camera.fakes.camera.isRecording).toBe(true);
  });

  test('counts only the part of the script that is left', async () => {
    const { monitor, prompter } = await requestWithLowStorage();
    monitor.controller.dismissShortfall();
    prompter.seekToLine(1000);

    monitor.controller.toggleRecording();

    expect(monitor.stores.recordingFlow.getState().capacityShortfall).toBeNull();
  });

  test('does not apply with the teleprompter closed', async () => {
    const { monitor, prompter } = await requestWithLowStorage();
    monitor.controller.dismissShortfall();
    prompter.closePrompter();

    monitor.controller.toggleRecording();

    expect(monitor.stores.recordingFlow.getState().capacityShortfall).toBeNull();
  });
});
