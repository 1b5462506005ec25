import { startSteadyStream } from '@/test/video/startVideoStream';

async function startPausedStream() {
  const stream = await startSteadyStream();
  stream.receiver.setPaused(true);
  await stream.clock.advanceTime(200);
  return stream;
}

test('a paused receiver draws nothing, and the camera encodes nothing', async () => {
  const { measurePicture } = await startPausedStream();

  expect(await measurePicture(5000)).toMatchObject({ fps: 0, bitrateMbps: 0 });
});

test('a stream that restarts stays paused', async () => {
  const { clock, sender, measurePicture } = await startPausedStream();

  await sender.start({ shortSidePx: 720, fps: 30 });
  await clock.advanceTime(200);

  expect(await measurePicture(1000)).toMatchObject({ bitrateMbps: 0 });
});

test('the picture is back within 100 ms of resuming', async () => {
  const { clock, receiver, decoder } = await startPausedStream();
  await clock.advanceTime(5000);
  const resumedAtMs = clock.getMonotonicMs();

  receiver.setPaused(false);
  await clock.advanceTime(100);

  expect(decoder.displayedPicture.captureTimeMs).toBeGreaterThan(resumedAtMs);
});
