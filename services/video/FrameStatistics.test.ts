import { FrameStatistics } from '@/services/video/FrameStatistics';
import { createVideoContext } from '@/test/video/startVideoStream';

function startStatus() {
  const { context, clock, stores, decoder } = createVideoContext();
  const status = new FrameStatistics(context, context.stores.video);
  status.start();

  function drawFrame(latencyMs: number | null, isCongested = false) {
    const capturedAtMs = latencyMs === null ? null : clock.getMonotonicMs() - latencyMs;
    status.addDrawnFrame({ layout: { width: 1280, height: 720, rotationDegrees: 0 }, capturedAtMs, isCongested });
  }

  async function drawFrames(durationMs: number, latencyMs: number | null, isCongested = false) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      drawFrame(latencyMs, isCongested);
      await clock.advanceTime(100);
    }
  }

  return { status, clock, stores, decoder, drawFrame, drawFrames, getVideo: stores.video.getState };
}

describe('latency', () => {
  test('is the median of the last second', async () => {
    const { clock, drawFrame, getVideo } = startStatus();
    for (const latencyMs of [50, 400, 60]) drawFrame(latencyMs);

    await clock.advanceTime(1000);

    expect(getVideo().latencyMs).toBe(60);
  });

  test('is unknown until the clock offset is', async () => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(2000, null);

    expect(getVideo()).toMatchObject({ latencyMs: null, isStale: false, linkQuality: 'good' });
  });

  test('is never negative', async () => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(1000, -3);

    expect(getVideo().latencyMs).toBe(0);
  });
});

describe('the latency warning', () => {
  test.each([
    { latencyMs: 251, durationMs: 4900, expected: false },
    { latencyMs: 251, durationMs: 5000, expected: true },
    { latencyMs: 250, durationMs: 10_000, expected: false },
  ])('is $expected after $durationMs ms at $latencyMs ms', async ({ latencyMs, durationMs, expected }) => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(durationMs, latencyMs);

    expect(getVideo().isLatencyHigh).toBe(expected);
  });

  test('needs five consecutive seconds', async () => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(4000, 300);
    await drawFrames(1000, 60);
    await drawFrames(4000, 300);

    expect(getVideo().isLatencyHigh).toBe(false);
  });

  test('clears after one second of low latency', async () => {
    const { drawFrames, getVideo } = startStatus();
    await drawFrames(6000, 300);

    await drawFrames(1000, 60);

    expect(getVideo().isLatencyHigh).toBe(false);
  });
});

describe('link quality', () => {
  test.each([
    [150, 'good'],
    [151, 'fair'],
    [250, 'fair'],
    [251, 'poor'],
  ])('at %i ms is %s', async (latencyMs, expected) => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(1000, latencyMs);

    expect(getVideo().linkQuality).toBe(expected);
  });

  test('is fair at low latency when the camera reports congestion', async () => {
    const { drawFrames, getVideo } = startStatus();

    await drawFrames(1000, 60, true);

    expect(getVideo().linkQuality).toBe('fair');
  });

  test('is poor when frames stop arriving', async () => {
    const { clock, drawFrame, getVideo } = startStatus();
    drawFrame(60);

    await clock.advanceTime(2000);

    expect(getVideo()).toMatchObject({ linkQuality: 'poor', latencyMs: null });
  });

  test('stays good while the camera rests', async () => {
    const { clock, stores, drawFrame, getVideo } = startStatus();
    drawFrame(60);

    stores.camera.setState({ captureState: 'resting' });
    await clock.advanceTime(10_000);

    expect(getVideo()).toMatchObject({ linkQuality: 'good', isLatencyHigh: false });
  });

  test('stays good in the moment between waking and the first frame', async () => {
    const { clock, stores, drawFrame, getVideo } = startStatus();
    drawFrame(60);
    stores.camera.setState({ captureState: 'resting' });
    await clock.advanceTime(9900);

    stores.camera.setState({ captureState: 'active' });
    await clock.advanceTime(500);

    expect(getVideo().linkQuality).toBe('good');
  });

  test('stays good while there is no surface to draw on', async () => {
    const { clock, decoder, drawFrame, getVideo } = startStatus();
    drawFrame(60);

    decoder.setSurfaceAttached(false);
    await clock.advanceTime(10_000);

    expect(getVideo()).toMatchObject({ linkQuality: 'good', isLatencyHigh: false });
  });
});

describe('the stale mark', () => {
  test.each([
    [1000, false],
    [1001, true],
  ])('%i ms after the last capture is %s', async (ageMs, expected) => {
    const { clock, drawFrame, drawFrames, getVideo } = startStatus();
    await drawFrames(1500, 60);
    drawFrame(60);

    await clock.advanceTime(ageMs - 60);

    expect(getVideo().isStale).toBe(expected);
  });

  test.each([
    [1000, false],
    [1001, true],
  ])('for a frame that arrives %i ms late is %s', (latencyMs, expected) => {
    const { drawFrame, getVideo } = startStatus();

    drawFrame(latencyMs);

    expect(getVideo().isStale).toBe(expected);
  });

  test('clears with the next fresh frame', async () => {
    const { clock, drawFrame, getVideo } = startStatus();
    drawFrame(60);
    await clock.advanceTime(5000);

    drawFrame(60);

    expect(getVideo().isStale).toBe(false);
  });

  test('is absent while waiting for the first frame', async () => {
    const { clock, getVideo } = startStatus();

    await clock.advanceTime(5000);

    expect(getVideo()).toMatchObject({ frameLayout: null, isStale: false });
  });

  test('is set on stop, which keeps the layout of the last frame', async () => {
    const { status, drawFrames, getVideo } = startStatus();
    await drawFrames(1000, 60);

    status.stop();

    expect(getVideo()).toMatchObject({ isStale: true, latencyMs: null, frameLayout: { width: 1280, height: 720 } });
  });
});
