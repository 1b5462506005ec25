import { getSessionScreen } from '@/services/session/connectionStore';
import { connectPhones, createPhones, ROUND_TRIP_MS, showPairingCode } from '@/test/connectPhones';

describe('screen mirroring', () => {
  test('stays in setup when capture is refused', async () => {
    const phones = await createPhones();
    await showPairingCode(phones);
    phones.camera.fakes.screenCapture.grantsConsent = false;

    await phones.clock.advanceUntilResolved(phones.camera.controller.selectMode('mirror'));

    expect(getSessionScreen(phones.camera.getSession())).toBe('cameraSetup');
    expect(phones.camera.stores.cameraRole.getState().preparation).toEqual({ status: 'captureRefused' });
  });

  test('leaves the camera and microphone to the other app', async () => {
    const { camera } = await connectPhones({ mode: 'mirror' });

    expect(camera.fakes.camera.isOpen).toBe(false);
  });

  test.each([
    [false, 720],
    [true, 1080],
  ])('with isPro %s streams at %ip', async (isPro, shortSidePx) => {
    const { camera } = await connectPhones({ mode: 'mirror', isPro });

    expect(camera.fakes.screenCapture.streamFormat?.shortSidePx).toBe(shortSidePx);
  });

  test('refuses to record', async () => {
    const { monitor, clock } = await connectPhones({ mode: 'mirror' });

    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'unsupported' }]);
  });

  test('never rests', async () => {
    const { monitor, clock } = await connectPhones({ mode: 'mirror' });

    await clock.advanceTime(130_000);

    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', captureState: 'active' });
  });

  async function mirrorThroughRotations(rotationCount: number) {
    const phones = await connectPhones({ mode: 'mirror' });
    const initialSessionId = phones.monitor.getSession().sessionId;
    const frameWidths = [];
    for (let rotationIndex = 0; rotationIndex < rotationCount; rotationIndex++) {
      phones.camera.fakes.screenCapture.setPortrait(rotationIndex % 2 === 0);
      await phones.clock.advanceTime(1_000);
      frameWidths.push(phones.monitor.stores.video.getState().frameLayout?.width);
    }
    return { ...phones, initialSessionId, frameWidths };
  }

  test('the frame size follows each of 10 rotations', async () => {
    const { frameWidths } = await mirrorThroughRotations(10);

    expect(frameWidths).toEqual([720, 1280, 720, 1280, 720, 1280, 720, 1280, 720, 1280]);
  });

  test('10 rotations need no new session or consent prompt', async () => {
    const { camera, monitor, initialSessionId } = await mirrorThroughRotations(10);

    expect([monitor.getSession().sessionId, camera.fakes.screenCapture.consentPromptCount]).toEqual([
      initialSessionId,
      1,
    ]);
  });

  test('tells the monitor that the phone is locked', async () => {
    const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });

    camera.fakes.screenCapture.setLocked(true);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().captureState).toBe('screenLocked');
  });

  test('tells both phones when the system stops the capture', async () => {
    const { camera, monitor, clock } = await connectPhones({ mode: 'mirror' });

    camera.fakes.screenCapture.stopFromSystem();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().endReason).toBe('mirroringStopped');
    expect(camera.stores.cameraRole.getState().preparation.status).toBe('mirroringStopped');
  });

  test('is no longer reported as locked after the lock has stopped the capture', async () => {
    const { camera, clock } = await connectPhones({ mode: 'mirror' });
    camera.fakes.screenCapture.setLocked(true);

    camera.fakes.screenCapture.stopFromSystem();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.getSession().captureState).toBe('active');
  });

  test('encodes nothing before a monitor is authenticated', async () => {
    const phones = await createPhones();

    await showPairingCode(phones, { mode: 'mirror' });
    await phones.clock.advanceTime(5_000);

    expect(phones.camera.fakes.screenCapture.packetCount).toBe(0);
  });

  test.each([
    [119_000, true],
    [121_000, false],
  ])('after %i ms without a monitor, isOpen is %s', async (waitMs, isOpen) => {
    const phones = await createPhones();
    await showPairingCode(phones, { mode: 'mirror' });

    await phones.clock.advanceTime(waitMs);

    expect(phones.camera.fakes.screenCapture.isOpen).toBe(isOpen);
  });
});
