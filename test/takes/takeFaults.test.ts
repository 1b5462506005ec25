import { connectAndRecord } from '@/test/connectPhones';
import { crashAndReopenCamera } from '@/test/restartPhones';
import { getTakes, interruptLink, stopTake } from '@/test/takes/recordTake';

const SPEECH = { averageDb: -22, peakDb: -14 };
const SILENCE = { averageDb: -120, peakDb: -120 };
const CLIPPING = { averageDb: -4, peakDb: 0 };

async function playLevels({ camera, clock }, ...steps) {
  for (const [level, durationSec] of steps) {
    camera.fakes.camera.audioLevel = level;
    await clock.advanceTime(durationSec * 1000);
  }
}

/** As `[kind, startSec, endSec]`. */
function listFaults({ faults }) {
  return faults.map(({ kind, startMs, endMs }) => [kind, Math.round(startMs / 1000), Math.round(endMs / 1000)]);
}

async function stopAndGetFaults(phones) {
  return listFaults(await stopTake(phones));
}

test.each([
  [
    'silence in the middle',
    [
      [SPEECH, 1],
      [SILENCE, 8],
      [SPEECH, 2],
    ],
    [['noSound', 1, 9]],
  ],
  [
    'silence until Stop',
    [
      [SPEECH, 1],
      [SILENCE, 4],
    ],
    [['noSound', 1, 5]],
  ],
  ['a short take that is all silence', [[SILENCE, 2]], [['noSound', 0, 2]]],
  [
    'no fault for a gated pause between sentences',
    [
      [SPEECH, 1],
      [SILENCE, 2],
      [SPEECH, 1],
    ],
    [],
  ],
  [
    'no fault for a gated pause before the first sentence',
    [
      [SILENCE, 2],
      [SPEECH, 1],
    ],
    [],
  ],
  [
    'nearby clipping as one fault',
    [
      [SPEECH, 1],
      [CLIPPING, 1],
      [SPEECH, 1],
      [CLIPPING, 1],
    ],
    [['clipping', 1, 4]],
  ],
])('logs %s', async (_description, steps, expectedFaults) => {
  const phones = await connectAndRecord();

  await playLevels(phones, ...steps);

  expect(await stopAndGetFaults(phones)).toEqual(expectedFaults);
});

test.each([
  ['Stop', ({ monitor }) => monitor.controller.stopRecording()],
  ['an interruption', ({ camera }) => camera.fakes.camera.setInterrupted(true)],
])('logs no fault for the silence during a slow save after %s', async (_description, endTake) => {
  const phones = await connectAndRecord();
  phones.camera.fakes.camera.callDurationMs = 4000;
  await playLevels(phones, [SPEECH, 2], [SILENCE, 0.5]);

  endTake(phones);
  await playLevels(phones, [SILENCE, 5]);

  expect(getTakes(phones.monitor)).toMatchObject([{ status: 'saved', faults: [] }]);
});

test('logs a microphone change', async () => {
  const phones = await connectAndRecord();
  await playLevels(phones, [SPEECH, 3]);

  phones.camera.fakes.camera.setAudioInput({ kind: 'usb', name: 'Lavalier' });

  expect(await stopAndGetFaults(phones)).toEqual([['microphoneChange', 3, 3]]);
});

test('logs a turned camera', async () => {
  const phones = await connectAndRecord();
  await playLevels(phones, [SPEECH, 2.7]);

  phones.camera.fakes.camera.rotationDegrees = 90;
  await playLevels(phones, [SPEECH, 3]);

  expect(await stopAndGetFaults(phones)).toEqual([['cameraTurned', 3, 3]]);
});

test('logs sound that the meter heard and the file lacks', async () => {
  const phones = await connectAndRecord();
  phones.camera.fakes.camera.lostAudioMs = 6000;

  await playLevels(phones, [SPEECH, 10]);

  expect(await stopAndGetFaults(phones)).toEqual([['noSound', 4, 10]]);
});

test('logs a fault that happened while the link was down', async () => {
  const phones = await connectAndRecord();

  await interruptLink(phones, 5000, () => playLevels(phones, [SILENCE, 4], [SPEECH, 1]));

  expect(await stopAndGetFaults(phones)).toEqual([['noSound', 5, 9]]);
});

test.each([
  ['noSound', SILENCE],
  ['clipping', CLIPPING],
])('logs %s that lasts until a crash', async (kind, level) => {
  const phones = await connectAndRecord();
  await playLevels(phones, [SPEECH, 1], [level, 8]);

  await crashAndReopenCamera(phones);

  expect(listFaults(getTakes(phones.monitor)[0])).toEqual([[kind, 1, 9]]);
});
