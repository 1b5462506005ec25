import { connectAndRecord, connectPhones, createPhones, ROUND_TRIP_MS, showPairingCode } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';
import { watchSelection } from '@/stores/watchSelection';

describe('connecting', () => {
  test("passes through the spec's states on both phones", async () => {
    const phones = await createPhones();
    const states: Record<string, string[]> = { camera: [], monitor: [] };
    for (const role of ['camera', 'monitor'] as const) {
      watchSelection(
        phones[role].stores.session,
        (session) => session.connectionState,
        (state) => states[role].push(state),
      );
    }

    await phones.clock.advanceUntilResolved(phones.monitor.controller.connectByCode(await showPairingCode(phones)));

    expect(states).toEqual({
      camera: ['advertising', 'authenticated', 'live'],
      monitor: ['connecting', 'authenticated', 'live'],
    });
  });

  test('scanning goes on after an unrelated QR code', async () => {
    const phones = await createPhones();
    await phones.monitor.controller.connectByCode('https://example.com/menu');
    expect(phones.monitor.stores.connect.getState().failureReason).toBe('unrelatedCode');

    await phones.clock.advanceUntilResolved(phones.monitor.controller.connectByCode(await showPairingCode(phones)));

    expect(phones.monitor.getSession().connectionState).toBe('live');
  });

  test('a cancelled attempt leaves no stream open', async () => {
    const phones = await createPhones();
    phones.network.delayMs = 50;
    void phones.monitor.controller.connectByCode(await showPairingCode(phones));
    await phones.clock.advanceTime(200);

    phones.monitor.controller.cancelConnecting();
    await phones.clock.advanceTime(10_000);

    expect([phones.monitor.getSession().role, phones.network.openStreamCount]).toEqual([null, 0]);
  });
});

describe('a lost link', () => {
  test.each([
    [29_900, 'reconnecting'],
    [30_100, 'ended'],
  ])('after %i ms the monitor is %s', async (outageMs, expectedState) => {
    const { monitor, clock } = await connectPhones();

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(outageMs);

    expect(monitor.getSession().connectionState).toBe(expectedState);
  });

  test('is retried every 2 s', async () => {
    const { monitor, clock } = await connectPhones();
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(20_100);

    monitor.networkPhone.setWifiEnabled(true);
    await clock.advanceTime(2_000);

    expect(monitor.getSession().connectionState).toBe('live');
  });

  test('drops a command instead of queueing it', async () => {
    const { camera, monitor, clock } = await connectPhones();
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(1_000);

    monitor.controller.startRecording();
    monitor.networkPhone.setWifiEnabled(true);
    await clock.advanceTime(5_000);

    expect(camera.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'idle' });
  });

  test('ends an idle session on the camera and stops its sensor', async () => {
    const { camera, monitor, clock } = await connectPhones();

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(35_000);

    expect([camera.getSession().endReason, camera.fakes.camera.captureFormat]).toEqual(['linkLost', null]);
  });

  test('does not end the session of a recording camera that returns to the foreground', async () => {
    const { camera, monitor, clock } = await connectAndRecord();
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(5_000);

    camera.system.setForeground(true);
    await clock.advanceTime(35_000);

    expect(camera.getSession().connectionState).toBe('reconnecting');
  });

  test("keeps the peer's Pro on the monitor, so that its teleprompter plays on", async () => {
    const { monitor, clock } = await connectAndRecord({ camera: { isPro: true } });

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(35_000);

    expect(monitor.getSession()).toMatchObject({ connectionState: 'ended', proActive: true });
  });
});

describe('a recording that outlasts the retries', () => {
  async function loseLinkWhileRecording() {
    const phones = await connectAndRecord();
    phones.monitor.networkPhone.setWifiEnabled(false);
    await phones.clock.advanceTime(120_000);
    phones.monitor.networkPhone.setWifiEnabled(true);
    return phones;
  }

  test('Reconnect rejoins the same session', async () => {
    const { monitor, clock } = await loseLinkWhileRecording();
    const { sessionId } = monitor.getSession();

    await clock.advanceUntilResolved(monitor.controller.startAgain());

    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'recording', sessionId });
  });

  test('a monitor that returns from 2 min in the background reconnects with the elapsed time', async () => {
    const { monitor, clock } = await loseLinkWhileRecording();

    monitor.system.setForeground(true);
    await clock.advanceTime(1_000);

    const { connectionState, recordingStartedAtMs } = monitor.getSession();
    expect([connectionState, Math.round((clock.getMonotonicMs() - recordingStartedAtMs!) / 1000)]).toEqual([
      'live',
      121,
    ]);
  });

  test('Reconnect reports a recording that ended in the meantime', async () => {
    const { camera, monitor, clock } = await loseLinkWhileRecording();
    camera.system.setStatus({ batteryPercent: 4 });
    await clock.advanceTime(2_000);

    await clock.advanceUntilResolved(monitor.controller.startAgain());

    expect(monitor.getSession().notices).toMatchObject([{ recording: { endReason: 'battery' } }]);
  });
});

describe('a restarted app', () => {
  test('the monitor rejoins a running recording in one tap', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    const relaunchedMonitor = await restartPhone(monitor);
    await clock.advanceUntilResolved(relaunchedMonitor.runtime.monitorController.connectToPair(camera.deviceId));

    expect(relaunchedMonitor.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'recording' });
  });

  test('an automatic retry starts no session on a restarted camera', async () => {
    const { camera, monitor, clock } = await connectPhones();

    const relaunchedCamera = await restartPhone(camera);
    void relaunchedCamera.runtime.cameraController.openSetup();
    await clock.advanceTime(10_000);

    expect([relaunchedCamera.getSession().sessionId, monitor.getSession().endReason]).toEqual([null, 'cameraLeft']);
  });
});

describe('Disconnect', () => {
  test('on the monitor saves the recording with endReason "link" and confirms it', async () => {
    const { monitor, clock } = await connectAndRecord();

    monitor.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      role: null,
      notices: [{ recording: { endReason: 'link', galleryUri: 'gallery://videos/1' } }],
    });
  });

  test('on the monitor leaves the camera listening', async () => {
    const { camera, monitor, clock } = await connectPhones();
    monitor.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);
    expect(camera.getSession().endReason).toBe('monitorLeft');

    await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));

    expect(monitor.getSession().connectionState).toBe('live');
  });

  test('on the camera saves the recording and tells the monitor', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    void camera.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ endReason: 'cameraLeft', lastRecording: { endReason: 'link' } });
  });

  test('on both phones leaves no timer, stream, listener or open camera', async () => {
    const { camera, monitor, clock, network } = await connectAndRecord();

    void camera.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);
    monitor.controller.disconnect();
    await clock.advanceTime(10_000);

    expect([clock.timerCount, network.openStreamCount, network.openListenerCount]).toEqual([0, 0, 0]);
    expect(camera.fakes.camera.isOpen).toBe(false);
  });

  test('restores the brightness and lets the screen sleep', async () => {
    const { camera, clock } = await connectPhones();
    camera.controller.setScreenOff(true);

    await clock.advanceUntilResolved(camera.controller.disconnect());

    expect(camera.system).toMatchObject({ isDimmed: false, keepAwakeTags: new Set() });
  });
});

describe('Forget', () => {
  test('on the monitor ends its session', async () => {
    const { camera, monitor, clock } = await connectPhones();

    await monitor.runtime.pairedDevices.forgetDevice(camera.deviceId);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect([monitor.getSession().role, camera.getSession().endReason]).toEqual([null, 'monitorLeft']);
  });

  test('on the camera closes the link and refuses the retry', async () => {
    const { camera, monitor, clock } = await connectPhones();

    await camera.runtime.pairedDevices.forgetDevice(monitor.deviceId);
    await clock.advanceTime(1_000);

    expect(monitor.stores.connect.getState().failureReason).toBe('invalid');
  });
});
