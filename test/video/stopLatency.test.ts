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
