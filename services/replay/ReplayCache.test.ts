import { MemoryFileCache } from '@/dev/device/MemoryFileCache';
import { CleanupList } from '@/services/events/CleanupList';
import { ReplayCache } from '@/services/replay/ReplayCache';
import { createReplayStore } from '@/services/replay/replayStore';
import { createTakeReport } from '@/test/takes/createTakeReport';

function createCache() {
  const replay = createReplayStore();
  const context = { platform: { fileCache: new MemoryFileCache() }, stores: { replay }, cleanup: new CleanupList() };
  return { cache: new ReplayCache(context, replay), replay };
}

test('drops the oldest takes to stay within 1 GB', () => {
  const { cache, replay } = createCache();

  for (const id of ['first', 'second', 'third', 'fourth']) {
    cache.getClip(id).sizeBytes = 400_000_000;
    cache.applyReport({ report: createTakeReport({}, { id }), firstFrameOffsetMs: 0 });
    cache.prepareSoundFile(id, 20_000_000);
  }

  expect(Object.keys(replay.getState().mediaByTakeId)).toEqual(['third', 'fourth']);
});

test('refuses more than 850 MB of picture for one take', () => {
  const clip = createCache().cache.getClip('long');
  clip.sizeBytes = 850_000_000;

  clip.addFrame({ timeMs: 0, isKeyframe: true, rotationDegrees: 0, accessUnit: new Uint8Array(1) });

  expect(() => clip.flushFrames()).toThrow('the clip has reached 850000000 bytes');
});
