import { PlatformError } from '@/services/platform/PlatformError';
import { watchSelection } from '@/services/state/watchSelection';
import { connectAndRecord, connectPhones, createPhones, ROUND_TRIP_MS, showPairingCode } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';

describe('connecting', () => {
  test('authenticates both phones before they go live', async () => {
    const phones = await createPhones();
    const states: Record<string, string[]> = { camera: [], monitor: [] };
    for (const role of ['camera', 'monitor'] as const) {
      watchSelection(
        phones[role].stores.connection,
        (connection) => connection.phase,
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

  test('a monitor leaves its role when the session ends just before it joins', async () => {
    const { camera, monitor, clock, network } = await connectPhones();
    const { runtime, stores, getSession } = await restartPhone(monitor);
    network.delayMs = 50;
    stores.connection.subscribe(({ phase }) => {
      if (phase === 'authenticated') void camera.controller.disconnect();
    });

    await clock.advanceUntilResolved(runtime.monitorController.connectToPair(camera.deviceId));

    expect([getSession().role, stores.connect.getState().failureReason]).toEqual([null, 'refused']);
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

  test("ends after 30 s although Android's Wi-Fi join dialog counts as leaving the foreground", async () => {
    const { camera, monitor, clock } = await connectPhones({ transport: 'direct' });
    jest.spyOn(monitor.networkPhone.directWifi, 'joinGroup').mockImplementation(async () => {
      monitor.system.setForeground(false);
      clock.startTimeout(2_000, () => monitor.system.setForeground(true));
      throw new PlatformError('ERR_JOIN_FAILED', 'the user declined to join');
    });

    camera.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(60_000);

    expect(monitor.getSession().connectionState).toBe('ended');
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

    await clock.advanceUntilResolved(monitor.controller.restartSession());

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

  test('a suspended monitor reconnects although its overdue timers follow the foreground event', async () => {
    const { monitor, clock, network } = await connectAndRecord();
    monitor.system.setForeground(false);
    monitor.launch.processClock.suspend();
    network.makeStreamsHalfOpen();
    await clock.advanceTime(120_000);

    monitor.system.setForeground(true);
    monitor.launch.processClock.resume();
    await clock.advanceTime(1_000);

    expect([monitor.getSession().connectionState, monitor.stores.video.getState().isStale]).toEqual(['live', false]);
  });

  test('Reconnect reports a recording that ended in the meantime', async () => {
    const { camera, monitor, clock } = await loseLinkWhileRecording();
    camera.system.setStatus({ batteryPercent: 4 });
    await clock.advanceTime(2_000);

    await clock.advanceUntilResolved(monitor.controller.restartSession());

    expect(monitor.getSession().notices).toMatchObject([{ recording: { endReason: 'battery' } }]);
  });
});

describe.each(['wifi', 'usb'] as const)('a restarted app over %s', (transport) => {
  test('the monitor rejoins a running recording in one tap', async () => {
    const { camera, monitor, clock } = await connectAndRecord({ transport });

    const relaunchedMonitor = await restartPhone(monitor);
    await clock.advanceUntilResolved(relaunchedMonitor.runtime.monitorController.connectToPair(camera.deviceId));

    expect(relaunchedMonitor.getSession()).toMatchObject({
      connectionState: 'live',
      recordingPhase: 'recording',
      transport,
    });
  });

  test('the monitor shows no alert about an earlier take while the next one is recording', async () => {
    const { camera, monitor, clock } = await connectAndRecord({ transport });
    camera.fakes.camera.abortRecording('interrupted');
    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    const relaunchedMonitor = await restartPhone(monitor);
    await clock.advanceUntilResolved(relaunchedMonitor.runtime.monitorController.connectToPair(camera.deviceId));

    expect(relaunchedMonitor.getSession().notices).toEqual([]);
  });

  test('"Start again" shows the picture of a restarted camera', async () => {
    const { camera, monitor, clock } = await connectPhones({ transport });
    const relaunchedCamera = await restartPhone(camera);
    void relaunchedCamera.runtime.cameraController.openSetup();
    await clock.advanceTime(10_000);

    void monitor.controller.restartSession();
    await clock.advanceTime(5_000);

    expect([monitor.getSession().transport, monitor.stores.video.getState().isStale]).toEqual([transport, false]);
  });

  test('an automatic retry starts no session on a restarted camera', async () => {
    const { camera, monitor, clock } = await connectPhones({ transport });

    const relaunchedCamera = await restartPhone(camera);
    void relaunchedCamera.runtime.cameraController.openSetup();
    await clock.advanceTime(10_000);

    expect([relaunchedCamera.getSession().sessionId, monitor.getSession().endReason]).toEqual([
      null,
      'cameraRestarted',
    ]);
  });
});
