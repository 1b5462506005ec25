import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { computeTranscriptHash, deriveStreamKeys } from '@/services/pairing/handshakeCrypto';
import { payloadSchemas } from '@/services/protocol/controlMessages';
import { encodeChunk } from '@/services/transport/usb/usbChunk';
import { encodeVideoBody } from '@/services/video/videoBody';
import { createLinkFixture } from '@/test/link/createLinkFixture';

const referenceText = readFileSync(require.resolve('@/docs/protocol.md'), 'utf8');
const vectorLines = referenceText.match(/```vectors\n([^`]+)\n```/)[1].split('\n');
const vectors = Object.fromEntries(vectorLines.map((line) => line.split(/ += /)));

const toHex = (bytes) => Buffer.from(bytes).toString('hex');
const fromHex = (text) => Buffer.from(text, 'hex');

describe('test vectors', () => {
  /** Pairs two phones whose ids and random values are those of the vectors. */
  async function pairVectorPhones() {
    const { camera, monitor, network, waitFor } = createLinkFixture();
    const randomSpies = [camera, monitor].map(({ platform }) => jest.spyOn(platform.random, 'createBytes'));
    randomSpies[0].mockReturnValueOnce(fromHex(vectors.qrSecret));
    const [cameraHello, monitorHello] = [vectors.cameraHello, vectors.monitorHello].map(
      (text) => JSON.parse(text).payload,
    );
    randomSpies[0].mockReturnValueOnce(Buffer.from(cameraHello.nonce, 'base64'));
    randomSpies[1].mockReturnValueOnce(Buffer.from(monitorHello.nonce, 'base64'));
    randomSpies[0].mockReturnValueOnce(fromHex(vectors.cameraPrivateKey));
    randomSpies[1].mockReturnValueOnce(fromHex(vectors.monitorPrivateKey));
    camera.stores.prefs.setState({ device: { id: cameraHello.deviceId, name: 'Camera' } });
    monitor.stores.prefs.setState({ device: { id: monitorHello.deviceId, name: 'Monitor' } });
    const writes = network.captureWrites();

    await camera.showCode();
    await waitFor(monitor.scanCode(camera.getPayload()));

    return {
      sharedSecret: await monitor.pairedDevices.keychain.getSharedSecret(cameraHello.deviceId),
      getControlFrames: (role) =>
        writes
          .filter(({ streamName, sender }) => streamName === 'control' && sender === role)
          .map(({ bytes }) => Buffer.from(bytes)),
    };
  }

  test.each(['monitor', 'camera'])("match the %s's plaintext messages", async (role) => {
    const [hello, auth] = (await pairVectorPhones()).getControlFrames(role);

    expect([hello.toString('utf8', 4), auth.toString('utf8', 4)]).toEqual([
      vectors[`${role}Hello`],
      vectors[`${role}Auth`],
    ]);
  });

  test.each(['monitor', 'camera'])("match the %s's first ping", async (role) => {
    const pingFrame = (await pairVectorPhones()).getControlFrames(role)[3];

    expect(toHex(pingFrame)).toBe(vectors[`${role}PingFrame`]);
  });

  test('match the stored shared secret', async () => {
    expect(toHex((await pairVectorPhones()).sharedSecret)).toBe(vectors.sharedSecret);
  });

  test('match the transcript hash', () => {
    const transcriptHash = computeTranscriptHash(Buffer.from(vectors.monitorHello), Buffer.from(vectors.cameraHello));

    expect(toHex(transcriptHash)).toBe(vectors.transcriptHash);
  });

  test('match the derived keys', () => {
    const [secret, transcriptHash, privateKey] = [
      vectors.qrSecret,
      vectors.transcriptHash,
      vectors.monitorPrivateKey,
    ].map(fromHex);
    const cameraAuth = JSON.parse(vectors.cameraAuth).payload;

    const { frameKeys, videoSecret } = deriveStreamKeys({ secret, transcriptHash, privateKey }, 'monitor', cameraAuth);

    expect([frameKeys.sendKey, frameKeys.receiveKey, videoSecret].map(toHex)).toEqual([
      vectors.monitorKey,
      vectors.cameraKey,
      vectors.videoSecret,
    ]);
  });

  test('match the video body', () => {
    const body = encodeVideoBody({
      captureLinkTimeMs: 1500,
      isKeyframe: true,
      isCongested: false,
      rotationDegrees: 90,
      accessUnit: fromHex('0000000165'),
    });

    expect(toHex(body)).toBe(vectors.videoBody);
  });

  test.each([
    ['usbOpenChunk', { kind: 'open', streamName: 'control', payload: fromHex('') }],
    ['usbDataChunk', { kind: 'data', streamName: 'video', payload: fromHex('aabbcc') }],
  ])('match %s', (vectorName, chunk) => {
    expect(toHex(encodeChunk({ connectionId: 0x01020304, ...chunk }))).toBe(vectors[vectorName]);
  });
});

test('the reference names every message type and payload field', () => {
  const names = Object.entries(payloadSchemas).flatMap(([type, schema]) => [type, ...Object.keys(schema.shape)]);

  expect(names.filter((name) => !referenceText.includes(name))).toEqual([]);
});

test('a client that shares no code with the app pairs and delivers a command', async () => {
  const { camera, monitor, clock, connectClient } = createLinkFixture();
  await camera.showCode();
  const { secret } = camera.getPayload();
  const { deviceId } = monitor;

  const control = await connectClient();
  await control.authenticateStream(Buffer.from(secret, 'base64'), { deviceId, isPairing: true });
  control.sendDeviceInfo();
  expect(await control.readMessage()).toMatchObject({ type: 'device.info', payload: { name: 'Tripod phone' } });
  const video = await connectClient();
  await video.authenticateStream(control.videoSecret, { deviceId, stream: 'video' });
  control.sendMessage('record.start', {}, 1);
  await clock.advanceTime(0);

  expect(camera.acceptedEnds[0].messages).toEqual([{ type: 'record.start', seq: 1, payload: {} }]);
});
