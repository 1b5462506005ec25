import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';
import { connectWithScript } from '@/test/prompter/connectWithScript';
import { recordTake } from '@/test/takes/recordTake';

const LINK_TIMEOUT_MS = 4_000;

async function dropLink({ monitor, clock }) {
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(LINK_TIMEOUT_MS);
}

async function restoreLink({ monitor, clock }) {
  monitor.networkPhone.setWifiEnabled(true);
  await clock.advanceTime(LINK_TIMEOUT_MS);
}

/** The command leaves the monitor before it has noticed that the link is gone. */
async function loseCommand(
  phones,
  command: 'startRecording' | 'stopRecording' | 'retakeRecording' | 'cancelCountdown',
) {
  phones.network.makeStreamsHalfOpen();
  phones.monitor.controller[command]();
  await dropLink(phones);
}

describe('a lost link', () => {
  test('leaves no doubt while the camera stands by', async () => {
    const phones = await connectPhones();

    await dropLink(phones);

    expect(phones.monitor.getSession().recordingDoubt).toBeNull();
  });

  test('makes a recording unknown', async () => {
    const phones = await connectAndRecord();

    await dropLink(phones);

    expect(phones.monitor.getSession().recordingDoubt).toBe('linkLost');
  });

  test('during the timer makes the recording unknown', async () => {
    const phones = await connectPhones({ isPro: true });
    phones.monitor.controller.changeSettings({ timerSec: 10 });
    phones.monitor.controller.startRecording();
    await phones.clock.advanceTime(1000);

    await dropLink(phones);

    expect(phones.monitor.getSession().recordingDoubt).toBe('linkLost');
  });

  test('before the answer to Record makes the recording unknown', async () => {
    const phones = await connectPhones();

    await loseCommand(phones, 'startRecording');

    expect(phones.monitor.getSession().recordingDoubt).toBe('linkLost');
  });

  test('leaves no doubt once it is back', async () => {
    const phones = await connectAndRecord();
    await dropLink(phones);

    await restoreLink(phones);

    expect(phones.monitor.getSession()).toMatchObject({ recordingDoubt: null, recordingPhase: 'recording' });
  });
});

describe.each(['stopRecording', 'retakeRecording'] as const)('a lost %s', (command) => {
  test('is reported as possibly lost while the link is down', async () => {
    const phones = await connectAndRecord();

    await loseCommand(phones, command);

    expect(phones.monitor.getSession().notices).toEqual([{ kind: 'stopFailed', isCertain: false }]);
  });

  test('is reported as lost when the same take still runs after reconnecting', async () => {
    const phones = await connectAndRecord();
    await loseCommand(phones, command);

    await restoreLink(phones);

    expect(phones.monitor.getSession().notices).toEqual([{ kind: 'stopFailed', isCertain: true }]);
  });

  test('is no longer reported once the take has stopped', async () => {
    const phones = await connectAndRecord();
    await loseCommand(phones, command);
    await restoreLink(phones);

    phones.monitor.controller.stopRecording();
    await phones.clock.advanceTime(ROUND_TRIP_MS);

    expect(phones.monitor.getSession().notices).toMatchObject([{ kind: 'recordingEnded' }]);
  });
});

test('a lost Cancel is reported for the first take of a script, whose number starts again', async () => {
  const phones = await connectWithScript({ isPro: true });
  await recordTake(phones);
  phones.prompter.selectScript(phones.monitor.runtime.scriptLibrary.createScript({ title: 'Next', body: 'Hello.' }));
  phones.monitor.controller.changeSettings({ timerSec: 3 });
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(ROUND_TRIP_MS);

  await loseCommand(phones, 'cancelCountdown');
  await restoreLink(phones);

  expect(phones.monitor.getSession().notices).toContainEqual({ kind: 'stopFailed', isCertain: true });
});

test('the record key says that it did not reach the camera while the link is down', async () => {
  const phones = await connectAndRecord();
  await dropLink(phones);

  phones.monitor.controller.toggleRecording();

  expect(phones.monitor.getSession().notices).toMatchObject([{ kind: 'stopFailed' }]);
});

test('the script goes on after a lost Retake', async () => {
  const phones = await connectWithScript();
  phones.monitor.controller.startRecording();
  await phones.clock.advanceTime(5_500);

  await loseCommand(phones, 'retakeRecording');

  expect(phones.getState()).toMatchObject({ isPlaying: true, lineIndex: 7 });
});

test('a refused connection reports a closed camera app within one retry', async () => {
  const { camera, monitor, clock } = await connectAndRecord();

  const restartedCamera = await restartPhone(camera);
  restartedCamera.networkPhone.setWifiAddress(camera.networkPhone.wifiAddress);
  await clock.advanceTime(2_000 + ROUND_TRIP_MS);

  expect(monitor.getSession().recordingDoubt).toBe('cameraClosed');
});
