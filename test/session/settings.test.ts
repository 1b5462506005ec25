import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { connectAndRecord, connectPhones, createPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

test('a change on the monitor reaches the camera hardware', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  const changes = { zoom: 2.5, evBias: -1, focus: 0.25, wbKelvin: 3200, aeLock: true, awbLock: true };

  monitor.controller.changeSettings(changes);
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(camera.fakes.camera.controls).toMatchObject(changes);
});

test('the monitor shows a change before the camera answers', async () => {
  const { monitor } = await connectPhones({ isPro: true });

  monitor.controller.changeSettings({ zoom: 3 });

  expect(monitor.getSession().settings.zoom).toBe(3);
});

test('a burst of slider values sends only the first and the newest', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  const applyControls = jest.spyOn(camera.fakes.camera, 'applyControls');

  for (const zoom of [2, 3, 4, 5]) monitor.controller.changeSettings({ zoom });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(applyControls.mock.calls.map(([{ zoom }]) => zoom)).toEqual([2, 5]);
});

test('the monitor shows the value that the camera clamped', async () => {
  const { monitor, clock } = await connectPhones({ isPro: true });

  monitor.controller.changeSettings({ zoom: 50 });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession().settings.zoom).toBe(8);
});

test('a format change during a recording is refused', async () => {
  const { monitor, clock } = await connectAndRecord();

  monitor.controller.changeSettings({ resolution: '720p' });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession()).toMatchObject({
    settings: { resolution: '1080p' },
    notices: [{ kind: 'commandRefused', reason: 'recording' }],
  });
});

test('a format that the hardware rejects is replaced by the previous one', async () => {
  const { camera, monitor, clock } = await connectPhones();
  const startCapture = camera.fakes.camera.startCapture.bind(camera.fakes.camera);
  jest
    .spyOn(camera.fakes.camera, 'startCapture')
    .mockImplementation((format) => (format.fps === 60 ? Promise.reject(new Error('fps 60')) : startCapture(format)));

  monitor.controller.changeSettings({ fps: 60 });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession()).toMatchObject({
    settings: { fps: 30 },
    captureState: 'active',
    notices: [{ kind: 'commandRefused', reason: 'failed' }],
  });
});

test.each([
  [9_900, []],
  [10_100, [{ kind: 'commandRefused', reason: 'failed' }]],
])('%i ms after a change that gets no command.result, the notices are %j', async (waitMs, expectedNotices) => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  camera.fakes.camera.callDurationMs = Infinity;

  monitor.controller.changeSettings({ zoom: 3 });
  await clock.advanceTime(waitMs);

  expect(monitor.getSession().notices).toEqual(expectedNotices);
});

test('a change that the camera cannot parse does not block the next one', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  monitor.controller.changeSettings({ zoom: NaN });

  monitor.controller.changeSettings({ zoom: 2 });
  await clock.advanceTime(10_000 + ROUND_TRIP_MS);

  expect(camera.fakes.camera.controls?.zoom).toBe(2);
});

test('a focus tap replaces manual focus', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  monitor.controller.changeSettings({ focus: 0.2 });

  monitor.controller.focusAtPoint({ x: 0.25, y: 0.75 });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(camera.fakes.camera).toMatchObject({ controls: { focus: null }, focusPoint: { x: 0.25, y: 0.75 } });
});

test('one zoom step sends settings.state once', async () => {
  const { monitor, clock } = await connectPhones({ isPro: true });
  const sendMessage = jest.spyOn(EncryptedConnection.prototype, 'sendMessage');

  monitor.controller.changeSettings({ zoom: 2 });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(sendMessage.mock.calls.filter(([{ type }]) => type === 'settings.state')).toHaveLength(1);
});

test('a zoom step keeps the capabilities object on the monitor', async () => {
  const { monitor, clock } = await connectPhones({ isPro: true });
  const { capabilities } = monitor.getSession();

  monitor.controller.changeSettings({ zoom: 2 });
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession().capabilities).toBe(capabilities);
});

test('a recording that heat slowed keeps 30 fps after cooling, although the camera has no such format', async () => {
  const phones = await createPhones({ isPro: true });
  const { camera, monitor, clock } = phones;
  camera.fakes.camera.capabilities = {
    ...camera.fakes.camera.capabilities,
    formats: [{ resolution: '1080p', fps: 60 }],
  };
  await pairPhones(phones);
  monitor.controller.startRecording();
  await clock.advanceTime(1_000);
  camera.system.setStatus({ thermalLevel: 2 });
  await clock.advanceTime(2_000);

  camera.system.setStatus({ thermalLevel: 0 });
  await clock.advanceTime(2_000);

  expect(camera.getSession()).toMatchObject({ recordingPhase: 'recording', settings: { fps: 30 } });
});
