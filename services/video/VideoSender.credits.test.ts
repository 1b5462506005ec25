import { startSteadyStream } from '@/test/video/startVideoStream';

describe('frame credits', () => {
  test('a fast encoder holds one credit', async () => {
    const { source } = await startSteadyStream();

    expect(source.creditCount).toBe(1);
  });

  test('an encoder that takes 90 ms still gets every frame', async () => {
    const { clock, source, measurePicture } = await startSteadyStream();

    source.encodeDelayMs = 90;
    await clock.advanceTime(1000);

    expect((await measurePicture(2000)).fps).toBe(30);
  });

  test.each([50, 100, 300])(
    'delay does not build up in an encoder that needs %i ms for each frame',
    async (delayMs) => {
      const { clock, source, measurePicture } = await startSteadyStream();

      Object.assign(source, { encodeDelayMs: delayMs, isPipelined: false });
      await clock.advanceTime(30_000);

      expect((await measurePicture(3000)).p95LatencyMs).toBeLessThan(5 * delayMs);
    },
  );

  test('frames that the encoder drops return their credits', async () => {
    const { source, measurePicture } = await startSteadyStream();

    source.pendingDropCount = 10;

    expect((await measurePicture(1000)).fps).toBe(20);
  });

  test.each([
    { lostEventCount: 1, encodeDelayMs: 0 },
    { lostEventCount: 1, encodeDelayMs: 50 },
    { lostEventCount: 3, encodeDelayMs: 90 },
  ])('the frame rate returns after a $encodeDelayMs ms encoder loses $lostEventCount events', async (options) => {
    const { clock, source, measurePicture } = await startSteadyStream();
    source.encodeDelayMs = options.encodeDelayMs;
    await clock.advanceTime(1000);

    source.pendingLostEventCount = options.lostEventCount;
    await clock.advanceTime(2000);

    expect((await measurePicture(1000)).fps).toBe(30);
  });

  test('the picture resumes at once after a long interruption', async () => {
    const { clock, source, measurePicture } = await startSteadyStream();
    source.isPaused = true;
    await clock.advanceTime(60_000);

    source.isPaused = false;

    expect((await measurePicture(1000)).fps).toBe(30);
  });

  test('a fast encoder holds one credit again after a long interruption', async () => {
    const { clock, source } = await startSteadyStream();
    source.isPaused = true;
    await clock.advanceTime(5000);

    source.isPaused = false;
    await clock.advanceTime(1000);

    expect(source.creditCount).toBe(1);
  });

  test('no credit is replaced while the link is stalled', async () => {
    const { clock, source, link } = await startSteadyStream();
    link.radio.isDown = true;
    await clock.advanceTime(200);
    const grantFrameCredit = jest.spyOn(source, 'grantFrameCredit');

    await clock.advanceTime(2500);

    expect(grantFrameCredit).not.toHaveBeenCalled();
  });
});
