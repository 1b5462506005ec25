import { connectAndRecord, connectPhones, ROUND_TRIP_MS, type PhonePair } from '@/test/connectPhones';

/** By default the outage outlasts the monitor's 30 s of retries. */
async function dropLink({ monitor, clock }: PhonePair, outageMs = 40_000) {
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(outageMs);
}

describe('while the link is down', () => {
  test('an interruption by the operating system saves the recording', async () => {
    const phones = await connectAndRecord();
    const { camera, clock } = phones;
    await dropLink(phones);

    camera.fakes.camera.setInterrupted(true);
    await clock.advanceTime(0);

    expect(camera.getSession().lastRecording).toMatchObject({
      endReason: 'interrupted',
      galleryUri: 'gallery://videos/1',
    });
  });

  test('thermal level 2 lowers a 60 fps recording to 30 fps', async () => {
    const phones = await connectPhones();
    const { camera, monitor, clock } = phones;
    monitor.controller.changeSettings({ fps: 60 });
    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);
    await dropLink(phones);
    expect(camera.fakes.camera.captureFormat?.fps).toBe(60);

    camera.system.setStatus({ thermalLevel: 2 });
    await clock.advanceTime(0);

    expect(camera.fakes.camera).toMatchObject({ isRecording: true, captureFormat: { fps: 30 } });
  });

  test('the camera rests at the idle timeout', async () => {
    const phones = await connectPhones();
    const { camera, clock } = phones;
    await clock.advanceTime(110_000);

    await dropLink(phones, 11_000);

    expect(camera.getSession()).toMatchObject({ connectionState: 'reconnecting', captureState: 'resting' });
    expect(camera.fakes.camera.captureFormat).toBeNull();
  });

  test('a recording camera does not rest', async () => {
    const phones = await connectAndRecord();

    await dropLink(phones, 130_000);

    expect(phones.camera.getSession()).toMatchObject({ recordingPhase: 'recording', captureState: 'active' });
  });

  test('a screen that was off stays off', async () => {
    const phones = await connectAndRecord();
    phones.camera.controller.setScreenOff(true);

    await dropLink(phones);

    expect(phones.camera.system.isDimmed).toBe(true);
  });

  test('Screen off dims the screen and keeps the recording running', async () => {
    const phones = await connectAndRecord();
    const { camera, clock } = phones;
    await dropLink(phones);

    camera.controller.setScreenOff(true);
    await clock.advanceTime(1_000);

    expect(camera.system.isDimmed).toBe(true);
    expect(camera.fakes.camera.isRecording).toBe(true);
  });
});
