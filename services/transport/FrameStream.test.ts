import { concatBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { EventChannel } from '@/services/events/EventChannel';
import { FrameCipher } from '@/services/transport/FrameCipher';
import { encodeFrame, FrameStream } from '@/services/transport/FrameStream';
import { splitBytes } from '@/test/link/splitBytes';
import { nodeCipher } from '@/test/network/nodeCipher';

const KEY = new Uint8Array(32).fill(7);
const createCipher = () => new FrameCipher(nodeCipher, { sendKey: KEY, receiveKey: KEY });
const encodeLength = (length) => Uint8Array.of(length >>> 24, length >>> 16, length >>> 8, length);

function createStream({ encryptedAs = null, isReceiving = true } = {}) {
  const data = new EventChannel();
  const closed = new EventChannel();
  const byteStream = { write: jest.fn(), close: jest.fn(), onData: data.subscribe, onClose: closed.subscribe };
  const frames = new FrameStream(byteStream);
  const bodies = [];
  const errorNames = [];
  const startReceiving = () =>
    frames.setReceiver({ onFrame: (body) => bodies.push(body), onEnd: (error) => errorNames.push(error.name) });
  if (encryptedAs) frames.startEncryption(createCipher(), encryptedAs);
  if (isReceiving) startReceiving();
  return { frames, byteStream, data, closed, bodies, errorNames, startReceiving };
}

test('writes a big-endian length and the body in one write', () => {
  const { frames, byteStream } = createStream();

  frames.writeFrame(Uint8Array.of(9, 8));

  expect(byteStream.write.mock.calls).toEqual([[Uint8Array.of(0, 0, 0, 2, 9, 8)]]);
});

test('reads the same bodies from any split of concatenated frames', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 40 })), fc.array(fc.nat()), (sentBodies, offsets) => {
      const { data, bodies } = createStream();

      splitBytes(concatBytes(...sentBodies.map(encodeFrame)), offsets).forEach((chunk) => data.emit(chunk));

      expect(bodies).toEqual(sentBodies);
    }),
  );
});

test('delivers nothing and ends with one typed error for arbitrary bytes on an encrypted stream', () => {
  const chunkArbitrary = fc.oneof(fc.uint8Array(), fc.uint8Array({ maxLength: 40, size: 'max' }).map(encodeFrame));
  fc.assert(
    fc.property(fc.array(chunkArbitrary), (chunks) => {
      const { data, closed, bodies, errorNames } = createStream({ encryptedAs: 'control' });

      chunks.forEach((chunk) => data.emit(chunk));
      closed.emit();

      expect(bodies).toEqual([]);
      expect(errorNames).toEqual([expect.stringMatching(/^(Protocol|StreamClosed)Error$/)]);
    }),
  );
});

describe.each([
  [4096, null],
  [262_144, 'control'],
  [4_194_304, 'video'],
])('the limit of %i bytes when encrypted as %s', (maxFrameBytes, encryptedAs) => {
  test('waits for the body at the limit', () => {
    const { data, errorNames } = createStream({ encryptedAs });

    data.emit(encodeLength(maxFrameBytes));

    expect(errorNames).toEqual([]);
  });

  test('closes on the length alone above the limit', () => {
    const { data, errorNames, byteStream } = createStream({ encryptedAs });

    data.emit(encodeLength(maxFrameBytes + 1));

    expect(errorNames).toEqual(['ProtocolError']);
    expect(byteStream.close).toHaveBeenCalledTimes(1);
  });
});

test('closes when an unauthenticated peer sends more than 256 KiB of unread frames', () => {
  const { frames, data } = createStream({ isReceiving: false });

  for (let index = 0; index < 65; index++) data.emit(encodeFrame(new Uint8Array(4096)));

  expect(frames.isOpen).toBe(false);
});

test('delivers buffered frames before the close that followed them', () => {
  const { data, closed, bodies, errorNames, startReceiving } = createStream({ isReceiving: false });
  data.emit(encodeFrame(Uint8Array.of(1)));
  closed.emit();

  startReceiving();

  expect([bodies, errorNames]).toEqual([[Uint8Array.of(1)], ['StreamClosedError']]);
});

test('decrypts a frame that arrived in one chunk with the last plaintext frame', async () => {
  const { frames, data } = createStream({ isReceiving: false });
  const proof = frames.readFrame();
  const videoBody = new Uint8Array(5000).fill(3);
  data.emit(concatBytes(encodeFrame(Uint8Array.of(1)), encodeFrame(createCipher().encryptBody(videoBody))));
  await proof;

  frames.startEncryption(createCipher(), 'video');

  expect(await frames.readFrame()).toEqual(videoBody);
});

test('closes on a replayed encrypted frame', () => {
  const { data, bodies, errorNames } = createStream({ encryptedAs: 'control' });
  const frame = encodeFrame(createCipher().encryptBody(Uint8Array.of(1)));

  data.emit(concatBytes(frame, frame));

  expect([bodies, errorNames]).toEqual([[Uint8Array.of(1)], ['ProtocolError']]);
});
