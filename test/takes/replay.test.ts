import { connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { getShownFileTimeMs, interruptLink, recordTake } from '@/test/takes/recordTake';

const MAX_SYNC_ERROR_MS = 80;

/** Two phones after a take of 8 s whose sound has reached the monitor. */
async function recordCachedTake({ streamsAtFullRate = false, camera = {} } = {}) {
  const phones = await connectPhones({ camera: { streamsAtFullRate } });
  Object.assign(phones.camera.fakes.camera, { maxPacketBytes: 100 }, camera);
  const take = await recordTake(phones, 8000);
  await phones.clock.advanceTime(1500);
  const { controller, fakes, stores } = phones.monitor;
  return { ...phones, take, controller, audioPlayer: fakes.audioPlayer, getReplay: stores.replay.getState };
}

async function replayFor(durationMs, options = {}) {
  const phones = await recordCachedTake(options);
  phones.controller.openReplay(phones.take.id);
  await phones.clock.advanceTime(durationMs);
  return phones;
}

function getSyncErrorMs(phones) {
  return Math.abs(getShownFileTimeMs(phones) - phones.audioPlayer.getPositionMs());
}

describe('the picture follows the sound', () => {
  test.each([
    ['on ideal hardware', {}],
    ['through Bluetooth headphones', { audioPlayer: { outputDelayMs: 300 } }],
    ['when the audio clock runs fast', { audioPlayer: { clockRate: 1.05 } }],
    ['with a decoder that holds 4 frames', { videoDecoder: { heldFrameCount: 4 } }],
    ['from a camera that reports its start late', { camera: { startReportDelayMs: 200 } }],
    [
      "from a camera that reports its first frame's time",
      { camera: { callDurationMs: 200, reportsFirstFrameTime: true } },
    ],
  ])('%s', async (_condition, { camera, audioPlayer, videoDecoder }) => {
    const phones = await recordCachedTake({ streamsAtFullRate: true, camera });
    Object.assign(phones.audioPlayer, audioPlayer);
    Object.assign(phones.monitor.fakes.videoDecoder, videoDecoder);

    phones.controller.toggleReplay();
    await phones.clock.advanceTime(4000);

    expect(phones.audioPlayer.getPositionMs()).toBeGreaterThan(3500);
    expect(getSyncErrorMs(phones)).toBeLessThan(MAX_SYNC_ERROR_MS);
  });

  test.each([1200, 5900])('after a seek to %d ms', async (positionMs) => {
    const phones = await replayFor(4000, { streamsAtFullRate: true });

    phones.controller.seekReplay(positionMs);
    await phones.clock.advanceTime(300);

    expect(phones.audioPlayer.getPositionMs() - positionMs).toBeCloseTo(200, -2);
    expect(getSyncErrorMs(phones)).toBeLessThan(MAX_SYNC_ERROR_MS);
  });

  test('after a decoder error', async () => {
    const phones = await replayFor(2000, { streamsAtFullRate: true });

    phones.monitor.fakes.videoDecoder.emitError();
    await phones.clock.advanceTime(300);

    expect(getSyncErrorMs(phones)).toBeLessThan(MAX_SYNC_ERROR_MS);
  });
});

test("a seek never queues the 30 packets at which Android's decoder fails", async () => {
  const { monitor, controller, clock } = await replayFor(100, { streamsAtFullRate: true });
  monitor.fakes.videoDecoder.decodeDurationMs = 25;

  controller.seekReplay(2900);
  await clock.advanceTime(200);

  expect(monitor.fakes.videoDecoder.queuedPacketCount).toBeLessThan(30);
});

test('a seek while paused shows that frame and stays silent', async () => {
  const phones = await replayFor(1000);
  phones.controller.toggleReplayPlayback();

  phones.controller.seekReplay(6000);
  await phones.clock.advanceTime(2000);

  expect(getShownFileTimeMs(phones)).toBeCloseTo(6000, -3);
  expect(phones.audioPlayer.isPlaying).toBe(false);
});

test('it pauses at the end, and Play then starts again', async () => {
  const phones = await replayFor(9000);
  expect(phones.getReplay()).toMatchObject({ isPlaying: false, positionMs: 8000 });

  phones.controller.toggleReplayPlayback();
  await phones.clock.advanceTime(1200);

  expect(getShownFileTimeMs(phones)).toBeCloseTo(1000, -3);
});

test('it plays to the end of a take whose sound ends early', async () => {
  const { getReplay } = await replayFor(9000, { camera: { lostAudioMs: 6000 } });

  expect(getReplay().positionMs).toBe(8000);
});

test('it pauses when a call stops the sound', async () => {
  const { audioPlayer, clock, getReplay } = await replayFor(1000);

  audioPlayer.pause();
  await clock.advanceTime(3000);

  expect(getReplay()).toMatchObject({ isPlaying: false, positionMs: expect.closeTo(940, -2) });
});

test('it pauses in the background', async () => {
  const { monitor, audioPlayer } = await replayFor(1000);

  monitor.system.setForeground(false);

  expect(audioPlayer.isPlaying).toBe(false);
});

test('it plays on through a lost link and a reconnect', async () => {
  const phones = await replayFor(0);

  await interruptLink(phones, 3200);

  expect(phones.monitor.getSession().connectionState).toBe('live');
  expect(getShownFileTimeMs(phones)).toBeCloseTo(7000, -3);
});

test('it shows no warning about the live camera', async () => {
  const { monitor } = await replayFor(3000, { camera: { audioLevel: { averageDb: -120, peakDb: -120 } } });

  expect(monitor.stores.notices.getState().messages).toEqual([]);
});

test('closing it does not flash a warning about a frozen picture', async () => {
  const { monitor, controller } = await replayFor(3000);

  controller.closeReplay();

  expect(monitor.stores.notices.getState().messages).toEqual([]);
});

test('a take that has left the log is not replayed, because nothing could label it', async () => {
  const { monitor, controller, getReplay } = await recordCachedTake();
  monitor.stores.takes.setState({ takes: [] });

  controller.toggleReplay();

  expect(getReplay().takeId).toBeNull();
});

test('closing it brings the live picture back', async () => {
  const { monitor, controller, clock } = await replayFor(2000);

  controller.closeReplay();
  await clock.advanceTime(600);

  expect(clock.getMonotonicMs() - monitor.fakes.videoDecoder.displayedPicture.captureTimeMs).toBeLessThan(600);
});

describe('a recording', () => {
  test('ends the replay before the camera has answered', async () => {
    const { controller, audioPlayer, getReplay } = await replayFor(1000);

    controller.toggleRecording();

    expect(getReplay().takeId).toBeNull();
    expect(audioPlayer.isPlaying).toBe(false);
  });

  test('gets no sound from a seek that was under way', async () => {
    const { controller, audioPlayer, clock } = await replayFor(1000);
    const play = jest.spyOn(audioPlayer, 'play');
    controller.seekReplay(3000);

    controller.toggleRecording();
    await clock.advanceTime(1000);

    expect(play).not.toHaveBeenCalled();
  });

  test('allows no replay', async () => {
    const { controller, clock, take, getReplay } = await recordCachedTake();
    controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    controller.openReplay(take.id);

    expect(getReplay().takeId).toBeNull();
  });

  test('ends a replay that was opened while its command was on the way', async () => {
    const { controller, clock, take, getReplay } = await recordCachedTake();
    controller.startRecording();
    controller.openReplay(take.id);

    await clock.advanceTime(ROUND_TRIP_MS);

    expect(getReplay().takeId).toBeNull();
  });
});

test.each([
  [['KeyP'], { isPlaying: true }],
  [['KeyP', 'KeyP'], { isPlaying: true }],
  [['KeyP', 'Space'], { isPlaying: false }],
  [['KeyP', 'PageDown'], { positionMs: 5000 }],
])('the keys %j give %j', async (keyCodes, expectedReplay) => {
  const { monitor, getReplay } = await recordCachedTake();
  monitor.runtime.remoteControl.captureKeys();

  for (const keyCode of keyCodes) monitor.system.pressKey(keyCode);

  expect(getReplay()).toMatchObject(expectedReplay);
});

test('the replay key returns to the live picture', async () => {
  const { monitor, getReplay } = await recordCachedTake();
  monitor.runtime.remoteControl.captureKeys();
  monitor.controller.toggleReplay();

  monitor.system.pressKey('KeyP');

  expect(getReplay().takeId).toBeNull();
});
