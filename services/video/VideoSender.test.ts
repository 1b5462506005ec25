import { startSteadyStream, startVideoStream } from '@/test/video/startVideoStream';

describe('flow control', () => {
  test('a clean link carries every frame at the full bitrate', async () => {
    const { source, measurePicture } = await startSteadyStream();

    expect((await measurePicture(5000)).fps).toBe(30);
    expect(source).toMatchObject({ bitrateBps: 4_000_000, keyframeCount: 1 });
  });

  test('the picture stays live when the link falls to 1.5 Mbit/s', async () => {
    const { link, measurePicture } = await startSteadyStream();

    link.bitsPerSecond = 1_500_000;
    const { p95AgeMs, fps } = await measurePicture(5000);

    expect(p95AgeMs).toBeLessThan(200);
    expect(fps).toBeGreaterThanOrEqual(25);
  });

  test('skipping frames needs no keyframe', async () => {
    const { clock, link, source, failedOperations } = await startSteadyStream();

    link.bitsPerSecond = 2_000_000;
    await clock.advanceTime(5000);

    expect(source.keyframeCount).toBe(1);
    expect(failedOperations).toEqual([]);
  });

  test.each([0, 40])(
    'one keyframe replaces the unsent packets of a %i ms encoder at 0.5 Mbit/s',
    async (encodeDelayMs) => {
      const { clock, link, source, failedOperations } = await startSteadyStream({ source: { encodeDelayMs } });

      link.bitsPerSecond = 500_000;
      await clock.advanceTime(5000);

      expect(source.keyframeCount).toBe(2);
      expect(failedOperations).toEqual([]);
    },
  );

  test('the full bitrate returns within 2 s of the link', async () => {
    const { clock, link, source } = await startSteadyStream();
    link.bitsPerSecond = 1_500_000;
    await clock.advanceTime(5000);

    link.bitsPerSecond = 20_000_000;
    await clock.advanceTime(2000);

    expect(source.bitrateBps).toBe(4_000_000);
  });

  test('the monitor learns that a slow link has cost bitrate', async () => {
    const { clock, link, stores } = await startSteadyStream();

    link.bitsPerSecond = 1_500_000;
    await clock.advanceTime(3000);

    expect(stores.video.getState().linkQuality).toBe('fair');
  });

  test('delay does not build up on a link slower than the lowest bitrate', async () => {
    const { clock, link, measurePicture } = await startSteadyStream();

    link.bitsPerSecond = 250_000;
    await clock.advanceTime(60_000);

    expect((await measurePicture(5000)).p95AgeMs).toBeLessThan(300);
  });

  test('delay does not build up behind an encoder that ignores its bitrate', async () => {
    const { clock, link, source, measurePicture } = await startSteadyStream();
    jest.spyOn(source, 'setBitrate').mockReturnValue();

    link.bitsPerSecond = 2_000_000;
    await clock.advanceTime(10_000);

    expect((await measurePicture(10_000)).p95LatencyMs).toBeLessThan(135);
  });

  test('brief stalls do not lower the bitrate', async () => {
    const { clock, link, source } = await startSteadyStream();
    const setBitrate = jest.spyOn(source, 'setBitrate');

    for (let stallIndex = 0; stallIndex < 5; stallIndex++) {
      link.delayMs = 150;
      await clock.advanceTime(34);
      link.delayMs = 2;
      await clock.advanceTime(966);
    }

    expect(setBitrate).not.toHaveBeenCalled();
  });

  test('a delay during a static scene does not lower the bitrate', async () => {
    const { clock, link, source } = await startSteadyStream();
    source.maxPacketBytes = 200;

    link.delayMs = 40;
    await clock.advanceTime(500);
    link.delayMs = 2;
    await clock.advanceTime(10_000);

    expect(source.bitrateBps).toBe(4_000_000);
  });

  test('a long round trip alone costs neither frames nor bitrate', async () => {
    const { clock, link, source, measurePicture } = await startSteadyStream();

    link.delayMs = 150;
    await clock.advanceTime(10_000);

    expect((await measurePicture(2000)).fps).toBe(30);
    expect(source.bitrateBps).toBe(4_000_000);
  });

  test('delay and the decoder queue stay flat for 10 min of 30 fps into a decoder that manages 20', async () => {
    const { clock, source, decoder, measurePicture } = await startSteadyStream({ transport: 'usb' });
    source.maxPacketBytes = 100;
    decoder.decodeDurationMs = 50;
    let maxQueuedPacketCount = 0;
    decoder.onFrameDrawn(() => (maxQueuedPacketCount = Math.max(maxQueuedPacketCount, decoder.queuedPacketCount)));

    await clock.advanceTime(590_000);
    const { p95LatencyMs, fps } = await measurePicture(10_000);

    expect(p95LatencyMs).toBeLessThan(250);
    expect(fps).toBe(20);
    expect(maxQueuedPacketCount).toBeLessThanOrEqual(4);
  });

  test('thermal throttling halves the bitrate of the running encoder', async () => {
    const { sender, source } = await startSteadyStream();

    sender.setThermalThrottled(true);

    expect(source.bitrateBps).toBe(2_000_000);
  });
});

describe('the receipt timeout', () => {
  test.each([
    [2999, 0],
    [3001, 1],
  ])('%i ms after an unacknowledged packet, the link has closed %i times', async (elapsedMs, expectedCount) => {
    const { clock, source, cameraEnd } = await startSteadyStream();
    const close = jest.spyOn(cameraEnd, 'close');
    jest.spyOn(cameraEnd, 'sendVideoBody').mockReturnValue(1000);
    await clock.advanceUntilResolved(new Promise((resolve) => source.onPacket(resolve)));

    await clock.advanceTime(elapsedMs);

    expect(close).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not apply to the packets of a stopped stream', async () => {
    const { clock, link, sender } = await startSteadyStream();
    link.delayMs = 200;
    await clock.advanceTime(100);

    await sender.stop();
    await clock.advanceTime(10_000);
    await sender.start({ shortSidePx: 720, fps: 30 });
    await clock.advanceTime(1000);

    expect(link.openStreamCount).toBe(4);
  });
});

describe('start and stop', () => {
  test('a new format replaces the stream while packets are in flight', async () => {
    const { clock, link, sender, stores, measurePicture } = await startSteadyStream();
    link.delayMs = 15;
    await clock.advanceTime(30);

    await sender.start({ shortSidePx: 1080, fps: 60 });
    await clock.advanceTime(100);

    expect(stores.video.getState().frameLayout).toMatchObject({ width: 1920, height: 1080 });
    expect((await measurePicture(1000)).fps).toBe(60);
  });

  test('stopping both ends leaves no listener, timer or stream', async () => {
    const { clock, sender, receiver, source, decoder, cameraEnd } = await startVideoStream();
    await clock.advanceTime(1020);

    await sender.stop();
    receiver.stop();
    cameraEnd.close();
    await clock.advanceTime(5);

    expect(source).toMatchObject({ streamFormat: null, streamListenerCount: 0 });
    expect([decoder.listenerCount, clock.timerCount]).toEqual([0, 0]);
  });

  test('a stopped sender ignores the monitor', async () => {
    const { clock, sender, source, monitorEnd } = await startSteadyStream();
    const requestKeyframe = jest.spyOn(source, 'requestKeyframe');
    await sender.stop();

    monitorEnd.sendMessage({ type: 'keyframe.request', payload: {} });
    await clock.advanceTime(10);

    expect(requestKeyframe).not.toHaveBeenCalled();
  });

  test('a stopped receiver ignores the camera', async () => {
    const { clock, receiver, decoder } = await startSteadyStream();
    const decodePacket = jest.spyOn(decoder, 'decodePacket');

    receiver.stop();
    await clock.advanceTime(100);

    expect(decodePacket).not.toHaveBeenCalled();
  });

  test('start rejects when the encoder fails, and leaves no listener', async () => {
    const { sender, source } = await startVideoStream();
    jest.spyOn(source, 'startStream').mockRejectedValue(new Error('encoder failed'));

    await expect(sender.start({ shortSidePx: 720, fps: 30 })).rejects.toThrow('encoder failed');

    expect(source.streamListenerCount).toBe(0);
  });
});
