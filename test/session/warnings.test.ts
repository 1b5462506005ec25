import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';

const SILENCE = { averageDb: -120, peakDb: -120 };

function getMessages(phone) {
  return phone.stores.notices.getState().messages;
}

test('a dismissed "No sound" returns when a take starts in silence', async () => {
  const { camera, monitor, clock } = await connectPhones();
  camera.fakes.camera.audioLevel = SILENCE;
  await clock.advanceTime(6_000);
  monitor.controller.dismissWarning('noSignal');
  expect(getMessages(monitor)).toEqual([]);

  monitor.controller.startRecording();
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(getMessages(monitor)).toEqual(['noSignal']);
});

test('a microphone that is unplugged during the timer is reported in the take', async () => {
  const { camera, monitor, clock } = await connectPhones({ isPro: true });
  camera.fakes.camera.setAudioInput({ kind: 'usb', name: 'Wireless GO II' });
  monitor.controller.changeSettings({ timerSec: 3 });
  monitor.controller.startRecording();
  await clock.advanceTime(1_000);

  camera.fakes.camera.setAudioInput({ kind: 'builtIn', name: 'Microphone' });
  await clock.advanceTime(5_000);

  expect(getMessages(monitor)).toEqual(['inputChanged']);
});

test('clipping is a warning, so that it shows where the meter does not', async () => {
  const { camera, monitor, clock } = await connectAndRecord();

  camera.fakes.camera.audioLevel = { averageDb: -6, peakDb: 0 };
  await clock.advanceTime(200);

  expect(getMessages(monitor)).toEqual(['clipping']);
});

test('behind a lasting sound warning, every other message becomes the first, by urgency', async () => {
  const { camera, monitor, clock } = await connectPhones();
  const firstMessages = new Set();
  monitor.stores.notices.subscribe(({ messages: [first] }) => firstMessages.add(first?.kind ?? first));
  camera.fakes.camera.audioLevel = SILENCE;
  await clock.advanceTime(5_500);

  camera.system.setStatus({ thermalLevel: 2, storageFreeMb: 450 });
  monitor.controller.startRecording();
  await clock.advanceTime(20_000);

  expect([...firstMessages]).toEqual(['noSignal', 'commandRefused', 'hot', 'storageLow']);
});

test('an iPhone that withholds storageFreeMb shows storageLow on its own screen', async () => {
  const { camera, clock } = await connectPhones({ camera: { platform: 'ios' } });

  camera.system.setStatus({ storageFreeMb: 620 });
  await clock.advanceTime(5_000);

  expect(camera.stores.notices.getState().messages).toEqual(['storageLow']);
});

describe('a camera that is turned during a take', () => {
  async function turnCamera() {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(1_000);
    const fileRotation = phones.camera.fakes.camera.rotationDegrees;
    phones.camera.fakes.camera.rotationDegrees = (fileRotation + 90) % 360;
    await phones.clock.advanceTime(2_000);
    return { ...phones, fileRotation };
  }

  test('shows on the monitor with the rotation of the file', async () => {
    const { monitor, fileRotation } = await turnCamera();

    expect(monitor.stores.video.getState().frameLayout.rotationDegrees).toBe(fileRotation);
  });

  test('is a warning', async () => {
    const { monitor } = await turnCamera();

    expect(getMessages(monitor)).toEqual(['cameraTurned']);
  });

  test('shows upright again after Stop', async () => {
    const { camera, monitor, clock } = await turnCamera();

    monitor.controller.stopRecording();
    await clock.advanceTime(2_000);

    expect(monitor.stores.video.getState().frameLayout.rotationDegrees).toBe(camera.fakes.camera.rotationDegrees);
  });
});

test('Pro that is bought during a take reports that the take keeps its watermark', async () => {
  const { monitor, clock } = await connectAndRecord();

  await clock.advanceUntilResolved(monitor.runtime.entitlements.purchase('lifetime'));
  await clock.advanceTime(ROUND_TRIP_MS);

  expect(getMessages(monitor)).toEqual(['watermarkedTake']);
});

test('a frozen picture is no longer a warning once the link counts as lost', async () => {
  const { camera, monitor, clock } = await connectPhones();
  await clock.advanceTime(1_000);
  camera.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(2_000);
  expect(getMessages(monitor)).toEqual(['stalePicture']);

  await clock.advanceTime(2_000);

  expect(getMessages(monitor)).toEqual([]);
});
