import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithScript } from '@/test/prompter/connectWithScript';

describe.each([200, 600])('two presses %i ms apart', (intervalMs) => {
  async function pressTwice({ monitor, clock }, action: 'toggleRecording' | 'retakeRecording') {
    monitor.controller[action]();
    await clock.advanceTime(intervalMs);
    monitor.controller[action]();
    await clock.advanceTime(1000);
  }

  test('of Record start one take, which keeps running', async () => {
    const phones = await connectPhones();

    await pressTwice(phones, 'toggleRecording');

    expect(phones.camera.getSession()).toMatchObject({ recordingPhase: 'recording', takeNumber: 1 });
  });

  test('of Stop start no new take', async () => {
    const phones = await connectAndRecord();

    await pressTwice(phones, 'toggleRecording');

    expect(phones.camera.getSession()).toMatchObject({ recordingPhase: 'idle', takeNumber: 1 });
  });

  test('of Retake start one new take', async () => {
    const phones = await connectAndRecord();

    await pressTwice(phones, 'retakeRecording');

    expect(phones.camera.gallery.startedRecordingCount).toBe(2);
  });
});

test.each([
  ['takePhoto', 'startRecording', 'record'],
  ['startRecording', 'takePhoto', 'photo'],
] as const)('%s is refused during the countdown of %s', async (secondCommand, firstCommand, action) => {
  const { monitor, clock } = await connectPhones({ isPro: true });
  monitor.controller.changeSettings({ timerSec: 10 });
  monitor.controller[firstCommand]();
  await clock.advanceTime(1000);

  monitor.controller[secondCommand]();
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(monitor.getSession()).toMatchObject({ countdown: { action }, notices: [{ reason: 'countdown' }] });
});

describe('a retake of a script that outlasts the camera', () => {
  async function recordWithLittleSpace() {
    const phones = await connectWithScript({ wordCount: 600, isPro: true });
    phones.camera.system.setStatus({ storageFreeMb: 600 });
    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(2000);
    return phones;
  }

  test('asks first after Stop', async () => {
    const { monitor, clock } = await recordWithLittleSpace();
    monitor.controller.stopRecording();
    await clock.advanceTime(1000);

    monitor.controller.retakeRecording();

    expect(monitor.stores.recordingFlow.getState().capacityShortfall).toMatchObject({ resource: 'storage' });
  });

  test('warns during a take', async () => {
    const { monitor, clock } = await recordWithLittleSpace();

    monitor.controller.retakeRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toContainEqual({ kind: 'scriptTooLong' });
  });
});
