import { createLinkFixture, createPairedFixture } from '@/test/link/createLinkFixture';
import { observeConnection } from '@/test/link/createLinkPhone';

const STOP_COMMAND = { type: 'record.stop', payload: {} };

test('delivers a message with the seq that sendMessage returned', async () => {
  const { cameraEnd, monitorEnd, clock } = await createPairedFixture();

  const seq = monitorEnd.connection.sendMessage(STOP_COMMAND);
  await clock.advanceTime(0);

  expect(cameraEnd.messages).toEqual([{ type: 'record.stop', seq, payload: {} }]);
});

test('holds the messages that arrive before startReceiving', async () => {
  const { camera, monitor, clock, waitFor } = createLinkFixture();
  await camera.showCode();
  const { signal } = new AbortController();
  const connection = await waitFor(monitor.connector.connectByPayload(camera.getPayload(), signal));
  camera.acceptedEnds[0].connection.sendMessage({ type: 'entitlement', payload: { pro: true } });
  await clock.advanceTime(100);

  expect(observeConnection(connection).messages).toMatchObject([{ type: 'entitlement' }]);
});

test('skips an invalid message and delivers the next', async () => {
  const { cameraEnd, monitorEnd, clock } = await createPairedFixture();
  const mismatches = [];
  cameraEnd.connection.onMismatch((mismatch) => mismatches.push(mismatch));

  monitorEnd.connection.sendMessage({ type: 'entitlement', payload: { pro: 'yes' } });
  monitorEnd.connection.sendMessage(STOP_COMMAND);
  await clock.advanceTime(0);

  expect(cameraEnd.messages).toMatchObject([{ type: 'record.stop' }]);
  expect(mismatches).toMatchObject([{ type: 'entitlement', isSkipped: true }]);
});

test('delivers a last control message that arrives after the video stream has closed', async () => {
  const { cameraEnd, monitorEnd, network, clock } = await createPairedFixture();
  network.bitsPerSecond = 1_000_000;

  cameraEnd.connection.sendMessage({ type: 'photo.saved', payload: { thumbnailBase64: 'A'.repeat(20_000) } });
  cameraEnd.connection.close();
  await clock.advanceTime(400);

  expect(monitorEnd).toMatchObject({ messages: [{ type: 'photo.saved' }], closeCount: 1 });
});

test.each(['control', 'video'])('closes both streams when the %s stream fails', async (streamName) => {
  const { monitor, network, clock } = await createPairedFixture();

  const stream = monitor.network.link.getOpenStreams().find(({ origin }) => origin.streamName === streamName);
  stream.fail();
  await clock.advanceTime(500);

  expect(network.openStreamCount).toBe(0);
});

test('emits onClose once when both phones close', async () => {
  const { cameraEnd, monitorEnd, clock } = await createPairedFixture();

  cameraEnd.connection.close();
  monitorEnd.connection.close();
  await clock.advanceTime(5000);

  expect([cameraEnd.closeCount, monitorEnd.closeCount]).toEqual([1, 1]);
});

describe('heartbeat', () => {
  test('keeps an idle connection open', async () => {
    const { cameraEnd, monitorEnd, clock } = await createPairedFixture();

    await clock.advanceTime(60_000);

    expect([cameraEnd.closeCount, monitorEnd.closeCount]).toEqual([0, 0]);
  });

  test.each([
    [2999, 0],
    [3000, 1],
  ])('after %i ms of silence each phone has closed %i times', async (silenceMs, closeCount) => {
    const { cameraEnd, monitorEnd, network, clock } = await createPairedFixture();

    network.makeStreamsHalfOpen();
    await clock.advanceTime(silenceMs);

    expect([cameraEnd.closeCount, monitorEnd.closeCount]).toEqual([closeCount, closeCount]);
  });

  test("converts the camera's link time exactly, although the newest ping was delayed one way", async () => {
    const { cameraEnd, monitorEnd, network, clock } = await createPairedFixture({ delayMs: 30 });
    await clock.advanceTime(990);
    network.delayMs = 400;
    await clock.advanceTime(20);
    network.delayMs = 30;
    await clock.advanceTime(900);

    expect(monitorEnd.connection.fromPeerLinkTimeMs(cameraEnd.connection.toLinkTimeMs(1234))).toBe(1234);
  });

  test('has no clock offset before the first pong', async () => {
    const { monitorEnd } = await createPairedFixture({ delayMs: 30 });

    expect(monitorEnd.connection.fromPeerLinkTimeMs(0)).toBeNull();
  });

  test.each([
    [4, 20],
    [5, 100],
  ])('after %i slower pings the minimum round trip is %i ms', async (pingCount, expectedMs) => {
    const { monitorEnd, network, clock } = await createPairedFixture({ delayMs: 10 });
    await clock.advanceTime(500);

    network.delayMs = 50;
    await clock.advanceTime(pingCount * 1000);

    expect(monitorEnd.connection.getMinRoundTripMs()).toBe(expectedMs);
  });
});
