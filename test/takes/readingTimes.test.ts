import { getScriptIndex } from '@/services/takes/ScriptIndex';
import { restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { connectWithVoice, SENTENCES } from '@/test/speech/connectWithVoice';
import { createTakeReport } from '@/test/takes/createTakeReport';
import { getTakes, interruptLink, stopTake } from '@/test/takes/recordTake';

const LEAD_IN_MS = 2000;
/** Each sentence has two lines of 1 s. */
const BODY = ['First', 'Second', 'Third', 'Fourth'].map((word) => `${word} [cue] sentence.`).join(' ');

/** Resolves when the first sentence comes to the reading line. */
async function startScrolledTake(options = {}) {
  const phones = await connectWithScript({ body: BODY, ...options });
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(LEAD_IN_MS);
  return phones;
}

async function startVoiceTake() {
  const phones = await connectWithVoice();
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(LEAD_IN_MS);
  return phones;
}

function getReadings(monitor, scriptTitle = 'Numbers') {
  const index = getScriptIndex(monitor.runtime.scriptLibrary.scripts.find(({ title }) => title === scriptTitle));
  return index
    .getReadings(getTakes(monitor).at(-1))
    .map((reading) => ({ ...reading, index: index.findSentenceIndex(reading.anchor) }));
}

/** To the nearest half second, which hides the link's delay. */
function formatRange({ startMs, endMs }) {
  return [startMs, endMs].map((timeMs) => Math.round(timeMs / 500) / 2).join('-');
}

function describeReadings(monitor, scriptTitle?) {
  return getReadings(monitor, scriptTitle).map(
    (reading) => `${reading.index}: ${formatRange(reading)}${reading.isComplete ? '' : ' partial'}`,
  );
}

function getCompleteIndices(monitor) {
  return getReadings(monitor).flatMap(({ index, isComplete }) => (isComplete ? index : []));
}

async function stopAfter(phones, durationMs) {
  await phones.clock.advanceTime(durationMs);
  return stopTake(phones);
}

async function emitSpeech({ camera, clock }, durationMs) {
  const roomLevel = camera.fakes.camera.audioLevel;
  camera.fakes.camera.audioLevel = { averageDb: -20, peakDb: -12 };
  await clock.advanceTime(durationMs);
  camera.fakes.camera.audioLevel = roomLevel;
}

describe('while the script scrolls', () => {
  test('each sentence gets its time on the reading line', async () => {
    const phones = await startScrolledTake();

    await stopAfter(phones, 12_000);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4', '1: 4-6', '2: 6-8', '3: 8-10']);
  });

  test('Stop on the last line of a sentence completes it', async () => {
    const phones = await startScrolledTake();

    await stopAfter(phones, 3500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4', '1: 4-5.5']);
  });

  test('a sentence that arrives just before Stop is left out', async () => {
    const phones = await startScrolledTake();

    await stopAfter(phones, 2500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4']);
  });

  test('Say again ends the attempt, and another starts after the lead-in', async () => {
    const phones = await startScrolledTake();
    await phones.clock.advanceTime(3500);

    phones.prompter.sayAgain();
    await stopAfter(phones, 4500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4', '1: 4-5.5 partial', '1: 7.5-9.5']);
  });

  test('a step back into the previous sentence extends its reading', async () => {
    const phones = await startScrolledTake();
    await phones.clock.advanceTime(2500);

    phones.prompter.stepLine(-1);
    await stopAfter(phones, 3500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-5.5', '1: 5.5-7.5']);
  });

  test('a jump completes none of the sentences that it passes', async () => {
    const phones = await startScrolledTake();
    await phones.clock.advanceTime(2500);

    phones.prompter.seekToSentence(3);
    await stopAfter(phones, 3000);

    expect(getCompleteIndices(phones.monitor)).toEqual([0, 3]);
  });

  test('sentences that scroll by after the last speech are left out', async () => {
    const phones = await startScrolledTake();

    await emitSpeech(phones, 2000);
    await stopAfter(phones, 5500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4']);
  });

  test('a take that continues with another script has readings of that script', async () => {
    const phones = await startScrolledTake();
    const scriptId = phones.monitor.runtime.scriptLibrary.createScript({ title: 'Next', body: 'Hello there.' });
    await phones.clock.advanceTime(9000);

    phones.prompter.continueWithScript(scriptId);
    await stopAfter(phones, 5000);

    expect(describeReadings(phones.monitor, 'Next')).toEqual(['0: 13-15']);
  });

  test('a recording that ends without a link ends its readings', async () => {
    const phones = await startScrolledTake();

    await interruptLink(phones, 2500, () => phones.camera.controller.stopRecording());

    expect(describeReadings(phones.monitor)).toEqual(['0: 2-4', '1: 4-4.5 partial']);
  });
});

describe('while the script is paused', () => {
  const prefs = { followsRecording: false };

  test('the sentence on the reading line is not read', async () => {
    const phones = await startScrolledTake({ prefs, body: 'Hello there. Goodbye.' });

    await stopAfter(phones, 5000);

    expect(describeReadings(phones.monitor)).toEqual([]);
  });

  test('stepping through a sentence reads it', async () => {
    const phones = await startScrolledTake({ prefs });

    phones.prompter.stepLine(1);
    await phones.clock.advanceTime(1000);
    phones.prompter.stepLine(1);
    await stopAfter(phones, 500);

    expect(describeReadings(phones.monitor)).toEqual(['0: 0-3']);
  });
});

describe('with Follow my voice', () => {
  test('a false start and its restart are two readings', async () => {
    const phones = await startVoiceTake();

    for (const text of [SENTENCES[0], 'Stand next to', SENTENCES[1]]) await phones.sayText(text);
    await stopTake(phones);

    expect(getReadings(phones.monitor)).toMatchObject([
      { index: 0, isComplete: true, isEstimated: false },
      { index: 1, isComplete: false, isEstimated: false },
      { index: 1, isComplete: true, isEstimated: false },
    ]);
  });

  test('pausing the script inside a sentence leaves one reading of it', async () => {
    const phones = await startVoiceTake();

    await phones.sayText('Good light does not');
    phones.prompter.togglePlayback();
    phones.prompter.togglePlayback();
    await phones.sayText(`have to be expensive. ${SENTENCES[1]}`);
    await stopTake(phones);

    expect(getReadings(phones.monitor)).toMatchObject([{ index: 0, isComplete: true }, { index: 1 }]);
  });

  test('a crash of the monitor keeps the sentences that were read', async () => {
    const phones = await startVoiceTake();
    await phones.sayText(`${SENTENCES[0]} ${SENTENCES[1]} Turn slowly`);

    const monitor = await restartPhone(phones.monitor);

    expect(getCompleteIndices(monitor)).toEqual([0, 1]);
  });

  test('the log stores no word that was said', async () => {
    const phones = await startVoiceTake();

    await phones.sayText(`${SENTENCES[0]} my secret ${SENTENCES[1]}`);
    const { id } = await stopTake(phones);

    expect(phones.monitor.fakes.storage.items.get(`takes/${id}`)).not.toMatch(/secret|expensive/i);
  });
});

test('the silences around speech are stored as pauses', async () => {
  const phones = await startScrolledTake();

  await emitSpeech(phones, 2000);
  const { pauses } = await stopAfter(phones, 1000);

  expect(pauses.map(formatRange)).toEqual(['0-2', '4-5']);
});

test('readings move when the saved report has an earlier first frame', async () => {
  const { monitor } = await connectWithScript();
  const { takeLog } = monitor.runtime;
  const report = createTakeReport();
  takeLog.applyReport({ ...report, status: 'recording' }, 'Pixel 9', 400);
  takeLog.setTimes(report.id, {
    readingsByScriptId: { id: [{ startMs: 2000, endMs: 4000 }] },
    pauses: [],
    firstFrameOffsetMs: 400,
  });

  takeLog.applyReport(report, 'Pixel 9', 100);

  expect(getTakes(monitor)[0].readingsByScriptId).toEqual({ id: [{ startMs: 2300, endMs: 4300 }] });
});
