import { connectPhones } from '@/test/connectPhones';

test.each(['wifi', 'usb'] as const)(
  'Stop is acknowledged within 150 ms while %s carries half the video bitrate',
  async (transport) => {
    const { camera, monitor, clock, network } = await connectPhones({ transport, camera: { streamsAtFullRate: true } });
    // An encoder that obeyed the lower bitrate would stop saturating the link.
    jest.spyOn(camera.fakes.camera, 'setBitrate').mockReturnValue();
    Object.assign(network, { bitsPerSecond: 2_000_000, delayMs: 2 });
    monitor.controller.startRecording();
    await clock.advanceTime(5000);

    monitor.controller.stopRecording();
    await clock.advanceTime(150);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', lastRecording: { endReason: 'user' } });
  },
);

test('each of 30 Stops is acknowledged within 150 ms at 5% loss', async () => {
  const { monitor, clock, network } = await connectPhones();
  network.delayMs = 3;
  network.radio.lossRate = 0.05;
  const phaseChanges = new Set<string>();

  for (let stopIndex = 0; stopIndex < 30; stopIndex++) {
    monitor.controller.startRecording();
    await clock.advanceTime(1500);
    const { recordingPhase } = monitor.getSession();
    monitor.controller.stopRecording();
    await clock.advanceTime(150);
    phaseChanges.add(`${recordingPhase} to ${monitor.getSession().recordingPhase}`);
    await clock.advanceTime(1000);
  }

  expect([...phaseChanges]).toEqual(['recording to idle']);
});
