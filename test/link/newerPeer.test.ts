import { EncryptedConnection } from '@/services/transport/EncryptedConnection';
import { connectAndRecord, connectPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { connectWithRawAccess } from '@/test/link/connectWithRawAccess';

const IDLE_RECORD_STATE = { phase: 'idle', elapsedMs: null, takeNumber: 1, countdown: null, lastRecording: null };

/** Makes both phones send the messages that `transformMessage` returns. */
function transformMessages(transformMessage) {
  const { sendMessage } = EncryptedConnection.prototype;
  jest.spyOn(EncryptedConnection.prototype, 'sendMessage').mockImplementation(function (message) {
    return sendMessage.call(this, transformMessage(message));
  });
}

function changePayloads(type, getChanges) {
  transformMessages((message) =>
    message.type === type ? { type, payload: { ...message.payload, ...getChanges(message.payload) } } : message,
  );
}

afterEach(() => jest.restoreAllMocks());

test('each phone announces the messages and settings that it understands', async () => {
  const { camera, monitor } = await connectPhones();

  for (const phone of [camera, monitor]) {
    expect(phone.getSession().peer.features).toEqual(expect.arrayContaining(['record.retake', 'settings.set.zoom']));
  }
});

describe('a newer camera', () => {
  test('keeps its settings on the monitor although it lists an unknown format', async () => {
    changePayloads('settings.state', ({ settings, capabilities }) => ({
      settings: { ...settings, zoom: 3 },
      capabilities: {
        ...capabilities,
        formats: [
          { resolution: '1080p', fps: 120 },
          { resolution: '1080p', fps: 30 },
        ].map((format) => ({ ...capabilities.formats[0], ...format })),
      },
    }));

    const { monitor } = await connectPhones();

    expect(monitor.getSession()).toMatchObject({
      settings: { zoom: 3 },
      capabilities: { formats: [{ resolution: '1080p', fps: 30 }] },
    });
  });

  test('finishes saving on the monitor although the resolution is unknown', async () => {
    changePayloads('record.state', ({ lastRecording }) => ({
      lastRecording: lastRecording && { ...lastRecording, resolution: '8K' },
    }));
    const { camera, monitor, clock } = await connectAndRecord();

    await clock.advanceUntilResolved(camera.controller.stopRecording());
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ recordingPhase: 'idle', lastRecording: { resolution: null } });
  });

  test('asks for an update when its mode is unknown', async () => {
    changePayloads('session.state', () => ({ mode: 'timelapse' }));

    const { monitor } = await connectPhones();

    expect(monitor.stores.connect.getState().failureReason).toBe('version');
  });

  test('keeps recording when the monitor cannot read its recording state', async () => {
    const { camera, monitor, sendToCamera, sendToMonitor } = await connectWithRawAccess();
    await sendToCamera('record.start');

    await sendToMonitor('record.state', { ...IDLE_RECORD_STATE, takeNumber: '1b' });

    expect([monitor.stores.connect.getState().failureReason, camera.getSession().recordingPhase]).toEqual([
      'version',
      'recording',
    ]);
  });

  test('times out when it never reports its session', async () => {
    transformMessages((message) => (message.type === 'session.state' ? { ...message, type: 'future' } : message));

    const { monitor } = await connectPhones();

    expect(monitor.stores.connect.getState().failureReason).toBe('refused');
  });
});

describe('a newer monitor', () => {
  test.each(['slate.show', 'constructor'])('gets updateRequired for the unknown command %s', async (type) => {
    const { sendToCamera } = await connectWithRawAccess();

    expect(await sendToCamera(type)).toEqual(['updateRequired']);
  });

  test('gets updateRequired for an unknown setting, and changes none', async () => {
    const { camera, sendToCamera } = await connectWithRawAccess();

    const [refusalReason] = await sendToCamera('settings.set', { zoom: 2, aperture: 2.8 });

    expect([refusalReason, camera.getSession().settings.zoom]).toEqual(['updateRequired', 1]);
  });

  test('stops a recording with a command that has an unknown field', async () => {
    const { camera, sendToCamera } = await connectWithRawAccess();
    await sendToCamera('record.start');

    await sendToCamera('record.stop', { fadeOutMs: 500 });

    expect(camera.getSession().recordingPhase).toBe('idle');
  });

  test('makes the camera ask for an update', async () => {
    const { camera, sendToCamera } = await connectWithRawAccess();

    await sendToCamera('slate.show');

    expect(camera.getSession().notices).toContainEqual({ kind: 'newerPeer' });
  });

  test('asks for an update when the camera cannot read its session request', async () => {
    changePayloads('session.start', () => ({ sessionId: 7 }));

    const { monitor } = await connectPhones();

    expect(monitor.stores.connect.getState().failureReason).toBe('version');
  });
});
