import type { FakeRadio } from '@/dev/network/FakeRadio';
import { recordTraffic } from '@/test/video/recordTraffic';
import { startSteadyStream } from '@/test/video/startVideoStream';

/** Without faults, the p95 picture age on this link is 42 ms. */
async function startLossyStream(faults: Partial<FakeRadio>) {
  const stream = await startSteadyStream({ link: { bitsPerSecond: 20_000_000, delayMs: 3 } });
  // The warm-up ends just as a frame arrives, where the smallest delay would change the frame count.
  await stream.clock.advanceTime(15);
  Object.assign(stream.link.radio, faults);
  return stream;
}

describe.each([
  { name: '5% loss', faults: { lossRate: 0.05 }, maxAgeMs: 50, minFps: 29.5 },
  { name: '5% loss in bursts', faults: { lossRate: 0.05, meanBurstPacketCount: 5 }, maxAgeMs: 65, minFps: 29 },
  { name: '30% loss', faults: { lossRate: 0.3 }, maxAgeMs: 65, minFps: 29 },
  { name: 'reordering and repeats', faults: { reorderRate: 0.2, duplicateRate: 0.2 }, maxAgeMs: 52, minFps: 29.5 },
  { name: '60 ms outages', faults: { outage: { durationMs: 60, periodMs: 1008 } }, maxAgeMs: 62, minFps: 29 },
  { name: '250 ms outages', faults: { outage: { durationMs: 250, periodMs: 2016 } }, maxAgeMs: 225, minFps: 26 },
])('with $name', ({ faults, maxAgeMs, minFps }) => {
  let stream: Awaited<ReturnType<typeof startLossyStream>>;
  let picture: Awaited<ReturnType<typeof stream.measurePicture>>;

  beforeAll(async () => {
    stream = await startLossyStream(faults);
    picture = await stream.measurePicture(4000);
  });

  test(`the p95 picture age stays under ${maxAgeMs} ms`, () => {
    expect(picture.p95AgeMs).toBeLessThan(maxAgeMs);
  });

  test(`the frame rate stays above ${minFps}`, () => {
    expect(picture.fps).toBeGreaterThan(minFps);
  });

  test('the stream keeps 80% of its bitrate', () => {
    expect(picture.bitrateMbps).toBeGreaterThan(3.2);
  });

  test('every frame decodes without another keyframe', () => {
    expect([stream.source.keyframeCount, stream.failedOperations]).toEqual([1, []]);
  });
});

test.each([
  [0, 1.1],
  [0.01, 1.2],
  [0.05, 1.4],
])('at a loss rate of %f, the datagrams are less than %f times the video', async (lossRate, maxFactor) => {
  const { link, measurePicture } = await startLossyStream({ lossRate });
  const traffic = recordTraffic(link);

  const { bitrateMbps } = await measurePicture(2000);

  expect((traffic.datagramBytes * 8) / 2_000_000 / bitrateMbps).toBeLessThan(maxFactor);
});

test('parity repairs most frames without waiting for a round trip', async () => {
  const { clock, link, draws } = await startSteadyStream({ link: { delayMs: 15 } });
  link.radio.lossRate = 0.05;

  await clock.advanceTime(4000);

  const lateDraws = draws.slice(-60).filter(({ capturedAtMs, drawnAtMs }) => drawnAtMs - capturedAtMs > 30);
  // Without parity, over half of the frames would be late.
  expect(lateDraws.length).toBeLessThan(15);
});

test('a slow link whose short queue drops datagrams lowers the bitrate', async () => {
  const { clock, link, source } = await startLossyStream({});

  Object.assign(link, { bitsPerSecond: 2_000_000, maxQueueBytes: 6000 });
  await clock.advanceTime(2000);

  expect(source.bitrateBps).toBeLessThan(2_000_000);
});

test('control messages arrive once and in order despite loss, reordering and repeats', async () => {
  const { clock, cameraEnd, monitorEnd } = await startLossyStream({
    lossRate: 0.1,
    reorderRate: 0.3,
    duplicateRate: 0.3,
  });
  const [sentSeqs, receivedSeqs]: number[][] = [[], []];
  cameraEnd.onMessage(({ seq }) => receivedSeqs.push(seq));

  for (let index = 0; index < 100; index++) {
    sentSeqs.push(monitorEnd.sendMessage({ type: 'photo.take', payload: {} }));
    await clock.advanceTime(3);
  }
  await clock.advanceTime(1000);

  expect(receivedSeqs).toEqual(sentSeqs);
});
