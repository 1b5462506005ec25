import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

const IDLE_TIMEOUT_MS = 120_000;

test('the camera still captures just before the idle timeout', async () => {
  const { monitor, clock } = await connectPhones();

  await clock.advanceTime(IDLE_TIMEOUT_MS - 100);

  expect(monitor.getSession().captureState).toBe('active');
});

test('the camera stops its sensor and encoder at the idle timeout', async () => {
  const { camera, monitor, clock } = await connectPhones();

  await clock.advanceTime(IDLE_TIMEOUT_MS + ROUND_TRIP_MS);

  expect(monitor.getSession()).toMatchObject({ connectionState: 'live', captureState: 'resting' });
  expect(camera.fakes.camera).toMatchObject({ captureFormat: null, streamFormat: null });
});

test('the command that wakes the camera is also carried out', async () => {
  const { monitor, clock } = await connectPhones();
  await clock.advanceTime(IDLE_TIMEOUT_MS + ROUND_TRIP_MS);

  monitor.controller.startRecording();
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession()).toMatchObject({ captureState: 'active', recordingPhase: 'recording' });
});

test('a touch on the monitor restarts the idle timeout', async () => {
  const { monitor, clock } = await connectPhones();
  await clock.advanceTime(10_000);

  monitor.controller.reportActivity();
  await clock.advanceTime(IDLE_TIMEOUT_MS - 1_000);

  expect(monitor.getSession().captureState).toBe('active');
});

test('a playing teleprompter keeps the camera active', async () => {
  const { monitor, clock } = await connectPhones();

  monitor.stores.prompter.setState({ isPlaying: true });
  await clock.advanceTime(IDLE_TIMEOUT_MS + 20_000);

  expect(monitor.getSession().captureState).toBe('active');
});

test('a recording keeps the camera active', async () => {
  const { monitor, clock } = await connectAndRecord();

  await clock.advanceTime(IDLE_TIMEOUT_MS + 1_000);

  expect(monitor.getSession().captureState).toBe('active');
});
