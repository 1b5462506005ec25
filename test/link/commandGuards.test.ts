import { connectWithRawAccess } from '@/test/link/connectWithRawAccess';

test('5,000 photo commands take 10 photos, and the others are refused at once', async () => {
  const { sendToCamera } = await connectWithRawAccess();

  const refusalReasons = await sendToCamera('photo.take', {}, 5000);

  expect(refusalReasons).toEqual([...Array(10).fill(null), ...Array(4990).fill('rateLimited')]);
});

test('a flood of commands leaves the recording running', async () => {
  const { camera, sendToCamera } = await connectWithRawAccess();
  await sendToCamera('record.start');

  await sendToCamera('photo.take', {}, 100);

  expect(camera.getSession()).toMatchObject({ recordingPhase: 'recording', connectionState: 'live' });
});

test('Stop is never rate-limited', async () => {
  const { sendToCamera } = await connectWithRawAccess();

  expect(await sendToCamera('record.stop', {}, 300)).toEqual(Array(300).fill(null));
});

test('a photo works again one second after a flood', async () => {
  const { clock, sendToCamera } = await connectWithRawAccess();
  await sendToCamera('photo.take', {}, 100);

  await clock.advanceTime(1000);

  expect(await sendToCamera('photo.take')).toEqual([null]);
});

test('absurd settings reach the sensor inside its own limits', async () => {
  const { camera, sendToCamera } = await connectWithRawAccess();
  const { isoRange } = camera.getSession().capabilities;

  await sendToCamera('settings.set', { iso: 1e300, focus: -1e300 });

  expect(camera.fakes.camera.controls).toMatchObject({ iso: isoRange.max, focus: 0 });
});
