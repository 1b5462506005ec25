import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';
import { interruptLink, recordTake, stopTake } from '@/test/takes/recordTake';

const MIN_FREE_BYTES = 500_000_000;

function getMedia({ monitor }, { id }) {
  return monitor.stores.replay.getState().mediaByTakeId[id];
}

async function recordAndWait(phones, durationMs = 2000) {
  const take = await recordTake(phones, durationMs);
  await phones.clock.advanceTime(1000);
  return take;
}

describe('the picture', () => {
  test('gets a keyframe at the start and about every three seconds', async () => {
    const phones = await connectPhones();
    await phones.clock.advanceTime(1000);
    phones.camera.fakes.camera.keyframeCount = 0;

    await recordTake(phones, 10_000);

    expect(phones.camera.fakes.camera.keyframeCount).toBe(3);
  });

  test('gets only its first keyframe on a congested link', async () => {
    const phones = await connectPhones({ camera: { streamsAtFullRate: true } });
    phones.network.bitsPerSecond = 1_000_000;
    await phones.clock.advanceTime(3000);
    phones.camera.fakes.camera.keyframeCount = 0;

    await recordTake(phones, 7000);

    expect(phones.camera.fakes.camera.keyframeCount).toBe(1);
  });

  test('has a gap where the link was lost', async () => {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(3000);

    await interruptLink(phones, 5000);
    const [gap, ...otherGaps] = getMedia(phones, await stopTake(phones)).gaps;

    expect(otherGaps).toEqual([]);
    expect(gap.startMs).toBeCloseTo(3000, -3);
    expect(gap.endMs).toBeGreaterThan(8000);
  });

  test('is not cached while mirroring', async () => {
    const { monitor, clock } = await connectPhones({ mode: 'mirror' });

    monitor.controller.startRecording();
    await clock.advanceTime(10_000);

    expect(monitor.fakes.videoDecoder.drawnFrameCount).toBeGreaterThan(10);
    expect(monitor.fakes.fileCache.fileNames).toEqual([]);
  });
});

describe('the sound', () => {
  test('is not extracted during a take', async () => {
    const phones = await connectPhones();
    const reader = phones.camera.fakes.videoFileReader;
    reader.extractionMsPerMinute = 60_000;
    await recordTake(phones);
    expect(reader.isExtracting).toBe(true);

    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    expect(phones.camera.fakes.camera.isRecording).toBe(true);
    expect(reader.isExtracting).toBe(false);
  });

  test('of a replaced take arrives after the retake', async () => {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(2000);
    phones.monitor.controller.retakeRecording();
    await phones.clock.advanceTime(2000);

    await stopTake(phones);
    await phones.clock.advanceTime(1000);

    const { mediaByTakeId } = phones.monitor.stores.replay.getState();
    expect(Object.values(mediaByTakeId)).toMatchObject([{ soundStatus: 'ready' }, { soundStatus: 'ready' }]);
  });

  test('arrives whole after the link was lost in mid-transfer', async () => {
    const phones = await connectPhones();
    phones.network.bitsPerSecond = 8_000_000;
    const take = await recordTake(phones, 20_000);
    await phones.clock.advanceTime(200);
    await interruptLink(phones, 4000);

    phones.monitor.controller.openReplay(take.id);
    await phones.clock.advanceTime(2000);

    expect(phones.monitor.fakes.audioPlayer.getDurationMs()).toBe(20_000);
  });

  test('delays Record by less than 150 ms on a slow link', async () => {
    const phones = await connectPhones();
    phones.network.bitsPerSecond = 1_500_000;
    phones.monitor.controller.openReplay((await recordTake(phones, 30_000)).id);
    await phones.clock.advanceTime(2000);

    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(150);

    expect(phones.monitor.getSession().recordingPhase).toBe('recording');
  });

  test.each([
    ['absent', 'the file has no audio track', (camera) => (camera.fakes.camera.lostAudioMs = Infinity)],
    ['unavailable', 'the extraction fails', (camera) => (camera.fakes.videoFileReader.failsExtraction = true)],
    [
      'unavailable',
      'its copy would leave no space for the next take',
      (camera) => camera.system.setStatus({ storageFreeMb: 500 }),
    ],
  ])('is %s when %s, and the picture plays alone', async (soundStatus, _condition, arrange) => {
    const phones = await connectPhones();
    arrange(phones.camera);
    const take = await recordAndWait(phones);

    phones.monitor.controller.openReplay(take.id);
    await phones.clock.advanceTime(2100);

    expect(getMedia(phones, take).soundStatus).toBe(soundStatus);
    expect(phones.monitor.stores.replay.getState().positionMs).toBe(2000);
  });
});

describe('the cache', () => {
  test('drops the oldest take when the phone is short of space', async () => {
    const phones = await connectPhones();
    // Room for the sound of two takes.
    phones.monitor.fakes.fileCache.capacityBytes = MIN_FREE_BYTES + 150_000;

    const takes = [await recordAndWait(phones), await recordAndWait(phones), await recordAndWait(phones)];

    expect(takes.map((take) => getMedia(phones, take)?.soundStatus)).toEqual([undefined, 'ready', 'ready']);
  });

  test('writes nothing on a phone that is nearly full', async () => {
    const phones = await connectPhones();
    phones.monitor.fakes.fileCache.capacityBytes = MIN_FREE_BYTES;

    const take = await recordAndWait(phones);

    expect(phones.monitor.fakes.fileCache.fileNames).toEqual([]);
    expect(getMedia(phones, take)).toMatchObject({ gaps: [{ startMs: 0, endMs: 2000 }], soundStatus: 'unavailable' });
  });

  test('stops offering a take whose files the system has deleted', async () => {
    const phones = await connectPhones();
    const take = await recordAndWait(phones);
    phones.monitor.fakes.fileCache.deleteAllFiles();

    phones.monitor.controller.openReplay(take.id);

    expect(phones.monitor.stores.replay.getState().takeId).toBeNull();
    expect(getMedia(phones, take)).toBeUndefined();
  });

  describe.each(['monitor', 'camera'])('of the %s', (role) => {
    test('is deleted when the user leaves', async () => {
      const phones = await connectPhones();
      await recordAndWait(phones);

      void phones[role].controller.disconnect();
      await phones.clock.advanceTime(1000);

      expect(phones[role].fakes.fileCache.fileNames).toEqual([]);
    });

    test('is deleted at launch', async () => {
      const phones = await connectPhones();
      await recordAndWait(phones);
      expect(phones[role].fakes.fileCache.fileNames).not.toEqual([]);

      await restartPhone(phones[role]);

      expect(phones[role].fakes.fileCache.fileNames).toEqual([]);
    });
  });
});
