import { connectAndRecord, connectPhones, createPhones, pairPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { restartPhone } from '@/test/createTestPhone';

const FREE_SESSION_MS = 600_000;

describe('a free session', () => {
  test.each([
    { zoom: 2 },
    { evBias: 1 },
    { iso: 200 },
    { shutterNs: 4_000_000 },
    { focus: 0.5 },
    { wbKelvin: 4000 },
    { aeLock: true },
    { awbLock: true },
    { timerSec: 3 },
    { resolution: '4K' },
  ] as const)('the camera refuses %j', async (changes) => {
    const { monitor, clock } = await connectPhones();
    const { settings } = monitor.getSession();

    monitor.controller.changeSettings(changes);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({
      settings,
      notices: [{ kind: 'commandRefused', reason: 'proRequired' }],
    });
  });

  test('the camera refuses a focus tap', async () => {
    const { monitor, clock } = await connectPhones();

    monitor.controller.focusAtPoint({ x: 0.5, y: 0.5 });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().notices).toEqual([{ kind: 'commandRefused', reason: 'proRequired' }]);
  });

  test.each([
    [false, '1080p'],
    [true, '4K'],
  ])('with isPro %s, a 4K default captures at %s', async (isPro, resolution) => {
    const phones = await createPhones({ isPro });
    await phones.camera.runtime.preferences.updateSection('app', { defaultResolution: '4K', defaultFps: 24 });

    await pairPhones(phones);

    expect(phones.camera.fakes.camera.captureFormat).toEqual({ resolution, fps: 24 });
  });

  test.each([60, 10])('warns both phones %i s before the limit', async (remainingSec) => {
    const { camera, monitor, clock } = await connectPhones();
    await clock.advanceTime(FREE_SESSION_MS - remainingSec * 1000 - 100);
    expect(monitor.getSession().notices).toEqual([]);

    await clock.advanceTime(200);

    const expectedNotices = [{ kind: 'freeTimeWarning', remainingSec }];
    expect([camera.getSession().notices, monitor.getSession().notices]).toEqual([expectedNotices, expectedNotices]);
  });

  test.each([
    [25, [{ kind: 'freeTimeWarning', remainingSec: 25 }]],
    [90, []],
  ])('a take that starts %i s before the limit has the notices %j', async (remainingSec, expectedNotices) => {
    const { monitor, clock } = await connectPhones();
    await clock.advanceTime(FREE_SESSION_MS - remainingSec * 1000);

    monitor.controller.startRecording();
    await clock.advanceTime(900);

    expect(monitor.getSession().notices).toEqual(expectedNotices);
  });

  test('saves the recording at the limit while the link is down', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(FREE_SESSION_MS);

    expect(camera.getSession().lastRecording).toMatchObject({ endReason: 'limit', durationSec: 600 });
  });

  test('keeps its deadline through a reconnect and a change of the wall clock', async () => {
    const { monitor, clock } = await connectPhones();
    const { freeEndsAtMs } = monitor.getSession();

    clock.wallClockOriginMs -= 3_600_000;
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(10_000);
    monitor.networkPhone.setWifiEnabled(true);
    await clock.advanceTime(3_000);

    expect(monitor.getSession()).toMatchObject({
      connectionState: 'live',
      freeEndsAtMs: expect.closeTo(freeEndsAtMs!, -2),
    });
  });

  test('"Start again" gives another 10 minutes in one tap', async () => {
    const { monitor, clock } = await connectPhones();
    await clock.advanceTime(FREE_SESSION_MS + ROUND_TRIP_MS);

    await clock.advanceUntilResolved(monitor.controller.restartSession());

    expect(monitor.getSession().freeEndsAtMs! - clock.getMonotonicMs()).toBeCloseTo(FREE_SESSION_MS, -2);
  });
});

describe('Pro sharing', () => {
  test.each(['camera', 'monitor'] as const)(
    'a purchase on the %s during the session removes the limit',
    async (buyer) => {
      const phones = await connectPhones();

      await phones[buyer].runtime.entitlements.purchase('yearly');
      await phones.clock.advanceTime(FREE_SESSION_MS + 1_000);

      const expectedSession = { connectionState: 'live', proActive: true, freeEndsAtMs: null };
      expect([phones.camera.getSession(), phones.monitor.getSession()]).toMatchObject([
        expectedSession,
        expectedSession,
      ]);
    },
  );

  test('a recording keeps the watermark that it started with', async () => {
    const { monitor, clock } = await connectAndRecord();

    await monitor.runtime.entitlements.purchase('lifetime');
    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession().lastRecording?.watermarked).toBe(true);
  });

  test("a peer's Pro is not stored", async () => {
    const { camera } = await connectPhones({ isPro: true });

    const relaunchedCamera = await restartPhone(camera);

    expect(JSON.parse(relaunchedCamera.fakes.storage.items.get('entitlement')!).data.pro).toBe(false);
  });

  test("a peer's Pro ends with the session", async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });

    monitor.controller.disconnect();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.getSession()).toMatchObject({ proActive: false, proSource: null });
  });

  test("a peer's Pro is not passed on to the next session", async () => {
    const { camera, monitor, clock } = await connectPhones({ camera: { isPro: true } });
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(40_000);
    camera.fakes.billing.setOwnedProduct(null);
    monitor.networkPhone.setWifiEnabled(true);

    await clock.advanceUntilResolved(monitor.controller.restartSession());

    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', proActive: false });
  });

  test('Pro controls return to automatic in the next free session', async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });
    monitor.controller.changeSettings({ zoom: 3, iso: 800 });
    await clock.advanceTime(ROUND_TRIP_MS);
    monitor.controller.disconnect();
    monitor.fakes.billing.setOwnedProduct(null);

    await clock.advanceUntilResolved(monitor.controller.connectToPair(camera.deviceId));

    expect(camera.fakes.camera.controls).toMatchObject({ zoom: 1, iso: null });
  });
});

test('a free session that reconnected still ends 10 minutes after its start', async () => {
  const { camera, monitor, clock } = await connectPhones();
  monitor.networkPhone.setWifiEnabled(false);
  await clock.advanceTime(10_000);
  monitor.networkPhone.setWifiEnabled(true);

  await clock.advanceTime(590_000 + ROUND_TRIP_MS);

  expect(camera.getSession().endReason).toBe('limit');
});
