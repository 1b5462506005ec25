import { startSteadyStream, type VideoStreamOptions } from '@/test/video/startVideoStream';

function startDecoding(decoder: VideoStreamOptions['decoder'], fps = 30) {
  return startSteadyStream({ decoder, format: { shortSidePx: 720, fps }, source: { maxPacketBytes: 100 } });
}

describe('the decoder', () => {
  test.each([
    { heldFrameCount: 3, decodeDurationMs: 6, fps: 30 },
    { heldFrameCount: 4, decodeDurationMs: 6, fps: 30 },
    { heldFrameCount: 16, decodeDurationMs: 6, fps: 60 },
    { heldFrameCount: 2, decodeDurationMs: 35, fps: 30 },
    { heldFrameCount: 2, decodeDurationMs: 60, fps: 60 },
  ])('draws $fps fps when it holds $heldFrameCount and takes $decodeDurationMs ms', async ({ fps, ...decoder }) => {
    const { measurePicture } = await startDecoding({ ...decoder, isPipelined: true }, fps);

    expect((await measurePicture(1000)).fps).toBe(fps);
  });

  test('does not make the link look poor by holding four frames', async () => {
    const { clock, stores } = await startDecoding({ heldFrameCount: 4 });

    await clock.advanceTime(2000);

    expect(stores.video.getState().linkQuality).toBe('good');
  });

  test('returns to the full rate when it starts to hold frames in mid-stream', async () => {
    const { clock, decoder, measurePicture } = await startDecoding({});

    decoder.heldFrameCount = 8;
    await clock.advanceTime(1500);

    expect((await measurePicture(1000)).fps).toBe(30);
  });

  test.each([
    { heldFrameCount: 0, maxLatencyMs: 250 },
    { heldFrameCount: 3, maxLatencyMs: 400 },
  ])('builds no queue when it starts late, manages 20 fps and holds $heldFrameCount', async (options) => {
    const { heldFrameCount, maxLatencyMs } = options;
    const { clock, measurePicture } = await startDecoding({ heldFrameCount, decodeDurationMs: 50, busyUntilMs: 400 });

    await clock.advanceTime(3000);

    expect((await measurePicture(2000)).p95LatencyMs).toBeLessThan(maxLatencyMs);
  });

  test('builds no queue when it is slow and the stream restarts', async () => {
    const { clock, sender, measurePicture } = await startDecoding({ decodeDurationMs: 100 });

    await sender.start({ shortSidePx: 1080, fps: 60 });
    await clock.advanceTime(3000);

    expect((await measurePicture(2000)).p95LatencyMs).toBeLessThan(500);
  });
});

describe.each([1, 2, 3])('an encoder that holds %i frames', (heldFrameCount) => {
  const startEncoding = () => startSteadyStream({ source: { heldFrameCount, encodeDelayMs: 40, maxPacketBytes: 100 } });

  test('delays the first picture by only those frames', async () => {
    const { draws } = await startEncoding();

    expect(draws[0].drawnAtMs - (heldFrameCount * 1000) / 30).toBeCloseTo(75.33);
  });

  test('runs at the full rate', async () => {
    const { measurePicture } = await startEncoding();

    expect((await measurePicture(1000)).fps).toBe(30);
  });
});

describe.each(['wifi', 'usb'] as const)('over %s', (transport) => {
  test.each([
    ['an encoder that emits 65% of its target', { bitrateFraction: 0.65 }],
    ['a sensor at 15 fps', { maxFps: 15 }],
  ])('the ceiling returns within 2 s of a dip with %s', async (_, sourceOptions) => {
    const { clock, link, source } = await startSteadyStream({ transport, source: sourceOptions });
    link.bitsPerSecond = 500_000;
    await clock.advanceTime(2000);

    link.bitsPerSecond = 20_000_000;
    await clock.advanceTime(2000);

    expect(source.bitrateBps).toBe(4_000_000);
  });

  test('jitter with a 20 ms mean leaves 80% of the ceiling at 60 fps', async () => {
    const { link, measurePicture } = await startSteadyStream({ transport, format: { shortSidePx: 720, fps: 60 } });

    link.radio.jitterMs = 20;

    expect((await measurePicture(5000)).bitrateMbps).toBeGreaterThan(4.8);
  });
});
