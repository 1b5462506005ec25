import { getActiveOverlays } from '@/services/overlays/activeOverlays';
import { connectAndRecord, connectPhones, createPhones, ROUND_TRIP_MS, showPairingCode } from '@/test/connectPhones';
import { nodeCipher } from '@/test/network/nodeCipher';

describe('acceptance 1: pairing', () => {
  test('draws the live picture within 5 s of the scan', async () => {
    const phones = await createPhones();

    void phones.monitor.controller.connectByCode(await showPairingCode(phones));
    await phones.clock.advanceTime(5_000);

    expect(phones.monitor.stores.video.getState()).toMatchObject({ frameLayout: { height: 720 }, isStale: false });
  });

  test('both phones list each other as paired', async () => {
    const { camera, monitor } = await connectPhones();

    expect(camera.stores.pairedDevices.getState().devices).toMatchObject([{ name: 'Galaxy S24' }]);
    expect(monitor.stores.pairedDevices.getState().devices).toMatchObject([{ name: 'Pixel 9' }]);
  });
});

describe('acceptance 2: remote recording', () => {
  test('the recording time counts up on both phones', async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    await clock.advanceTime(7_000);

    const elapsedSeconds = [camera, monitor].map((phone) =>
      Math.round((clock.getMonotonicMs() - phone.getSession().recordingStartedAtMs!) / 1000),
    );
    expect(elapsedSeconds).toEqual([7, 7]);
  });

  test("Stop saves a watermarked file to the camera phone's gallery", async () => {
    const { camera, monitor, clock } = await connectAndRecord();

    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.gallery.videos).toMatchObject([{ isWatermarked: true, resolution: '1080p' }]);
  });
});

describe('acceptance 3: screen off', () => {
  async function recordWithScreenOff() {
    const phones = await connectAndRecord();
    phones.camera.controller.setScreenOff(true);
    await phones.clock.advanceTime(10_000);
    return phones;
  }

  test('dims the display and keeps it awake', async () => {
    const { camera } = await recordWithScreenOff();

    expect(camera.system).toMatchObject({ isDimmed: true, keepAwakeTags: new Set(['session']) });
  });

  test('the monitor still shows the live picture', async () => {
    const { monitor } = await recordWithScreenOff();

    expect(monitor.stores.video.getState().isStale).toBe(false);
  });

  test('the file keeps growing', async () => {
    const { camera } = await recordWithScreenOff();

    expect(camera.fakes.camera.recordedDurationMs).toBeGreaterThan(10_000);
  });
});

describe('acceptance 4: free time limit', () => {
  test('a recording that runs at 9:59 is saved with endReason "limit" when the session ends', async () => {
    const { camera, monitor, clock } = await connectAndRecord();
    await clock.advanceTime(599_000);
    expect(monitor.getSession()).toMatchObject({ connectionState: 'live', recordingPhase: 'recording' });

    await clock.advanceTime(1_000);

    const expectedSession = {
      connectionState: 'ended',
      endReason: 'limit',
      lastRecording: { endReason: 'limit', galleryUri: 'gallery://videos/1', durationSec: 600 },
    };
    expect([camera.getSession(), monitor.getSession()]).toMatchObject([expectedSession, expectedSession]);
  });
});

describe('acceptance 5: Pro sharing', () => {
  test("the monitor's Pro removes the session timer on both phones", async () => {
    const { camera, monitor } = await connectPhones({ isPro: true });

    expect(camera.getSession()).toMatchObject({ proActive: true, proSource: 'peer', freeEndsAtMs: null });
    expect(monitor.getSession()).toMatchObject({ proActive: true, proSource: 'self', freeEndsAtMs: null });
  });

  test('the free camera phone records 4K without a watermark', async () => {
    const { camera, monitor, clock } = await connectPhones({ isPro: true });

    monitor.controller.changeSettings({ resolution: '4K' });
    monitor.controller.startRecording();
    await clock.advanceTime(1_000);
    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.gallery.videos).toMatchObject([{ resolution: '4K', isWatermarked: false }]);
  });
});

describe('acceptance 8: clean overlays', () => {
  /** Records for 5 s, and returns the saved file with every message that the camera received since pairing. */
  async function recordWithOverlays(overlays: { grid: boolean; zebra: boolean }) {
    const cipher = { ...nodeCipher, decrypt: jest.fn(nodeCipher.decrypt) };
    const { camera, monitor, clock } = await connectPhones({ isPro: true, camera: { overrides: { cipher } } });
    cipher.decrypt.mockClear();

    await monitor.runtime.preferences.updateSection('overlays', overlays);
    monitor.controller.startRecording();
    await clock.advanceTime(5_000);
    monitor.controller.stopRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    const omitRandomId = (key, value) => (key === 'takeId' ? undefined : value);
    const messages = cipher.decrypt.mock.results.map(({ value }) =>
      JSON.parse(Buffer.from(value).toString(), omitRandomId),
    );
    return { monitor, messages, videos: camera.gallery.videos };
  }

  test('the grid and zebra are active on the monitor', async () => {
    const { monitor } = await recordWithOverlays({ grid: true, zebra: true });

    const overlays = getActiveOverlays(monitor.stores.prefs.getState().overlays, monitor.getSession().proActive);
    expect(overlays).toMatchObject({ grid: true, zebra: true });
  });

  test('the camera receives the same messages with and without them', async () => {
    const withOverlays = await recordWithOverlays({ grid: true, zebra: true });
    const withoutOverlays = await recordWithOverlays({ grid: false, zebra: false });

    expect(withOverlays.messages).toContainEqual(expect.objectContaining({ type: 'record.start' }));
    expect(withOverlays.messages).toEqual(withoutOverlays.messages);
  });

  test('the 5 s file is saved without a watermark', async () => {
    const { videos } = await recordWithOverlays({ grid: true, zebra: true });

    expect(videos).toMatchObject([{ durationMs: 5_000, isWatermarked: false }]);
  });
});

describe('acceptance 9: link drop', () => {
  async function recordThroughWifiOutage() {
    const phones = await connectAndRecord();
    await phones.clock.advanceTime(5_000);
    phones.monitor.networkPhone.setWifiEnabled(false);
    await phones.clock.advanceTime(10_000);
    phones.monitor.networkPhone.setWifiEnabled(true);
    await phones.clock.advanceTime(3_000);
    return phones;
  }

  test('one recording continues throughout', async () => {
    const { camera } = await recordThroughWifiOutage();

    expect(Math.round(camera.fakes.camera.recordedDurationMs / 1000)).toBe(18);
  });

  test('the monitor reconnects with the correct elapsed time', async () => {
    const { monitor, clock } = await recordThroughWifiOutage();

    const { connectionState, recordingStartedAtMs } = monitor.getSession();
    expect(connectionState).toBe('live');
    expect(Math.round((clock.getMonotonicMs() - recordingStartedAtMs!) / 1000)).toBe(18);
  });
});

describe('acceptance 10: thermal stop', () => {
  async function overheatWhileRecording() {
    const phones = await connectAndRecord();
    phones.camera.system.setStatus({ thermalLevel: 3 });
    await phones.clock.advanceTime(ROUND_TRIP_MS);
    return phones;
  }

  test('finalizes the recording', async () => {
    const { camera } = await overheatWhileRecording();

    expect(camera.gallery.videos).toHaveLength(1);
  });

  test('alerts both phones', async () => {
    const { camera, monitor } = await overheatWhileRecording();

    const expectedNotices = [{ kind: 'recordingEnded', recording: { endReason: 'thermal' } }];
    expect(camera.getSession().notices).toMatchObject(expectedNotices);
    expect(monitor.getSession().notices).toMatchObject(expectedNotices);
  });
});

describe('acceptance 12: bad secret', () => {
  test('refuses a QR code whose secret was changed', async () => {
    const phones = await createPhones();
    const payload = JSON.parse(await showPairingCode(phones));
    const tamperedCode = JSON.stringify({ ...payload, secret: Buffer.alloc(32, 7).toString('base64') });

    await phones.clock.advanceUntilResolved(phones.monitor.controller.connectByCode(tamperedCode));

    expect(phones.monitor.stores.connect.getState().failureReason).toBe('invalid');
    expect(phones.camera.getSession().connectionState).toBe('advertising');
  });
});
