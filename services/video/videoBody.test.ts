import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { ProtocolError } from '@/services/protocol/ProtocolError';
import { encodeVideoBody, parseVideoBody, type VideoBody } from '@/services/video/videoBody';

const body: VideoBody = {
  captureLinkTimeMs: 1000,
  isKeyframe: true,
  isCongested: false,
  rotationDegrees: 270,
  accessUnit: hexToBytes('0000000165'),
};

test('writes the header in big-endian order before the access unit', () => {
  expect(bytesToHex(encodeVideoBody(body))).toBe('00000000000f4240' + '01' + '03' + '0000000165');
});

test('sends a capture time before the connection began as 0', () => {
  expect(parseVideoBody(encodeVideoBody({ ...body, captureLinkTimeMs: -20 })).captureLinkTimeMs).toBe(0);
});

test('ignores flags that a newer app may add', () => {
  expect(parseVideoBody(hexToBytes('00000000000f4240' + 'f1' + '03' + '0000000165'))).toEqual(body);
});

test('rejects a header without an access unit', () => {
  expect(() => parseVideoBody(new Uint8Array(10))).toThrow('video body length 10');
});

test('rejects more than three quarter turns', () => {
  expect(() => parseVideoBody(new Uint8Array(15).fill(4))).toThrow('quarterTurnCount 4 exceeds 3');
});

test('any body survives a round trip, at any offset of a larger buffer', () => {
  const bodies = fc.record({
    captureLinkTimeMs: fc.integer({ min: 0, max: 2 ** 45 }).map((timeUs) => timeUs / 1000),
    isKeyframe: fc.boolean(),
    isCongested: fc.boolean(),
    rotationDegrees: fc.constantFrom(0, 90, 180, 270),
    accessUnit: fc.uint8Array({ minLength: 1 }),
  });

  fc.assert(
    fc.property(bodies, fc.uint8Array(), (expectedBody, prefix) => {
      const bytes = concatBytes(prefix, encodeVideoBody(expectedBody)).subarray(prefix.length);
      expect(parseVideoBody(bytes)).toEqual(expectedBody);
    }),
  );
});

test('arbitrary bytes give a ProtocolError or a body that shares their memory', () => {
  const byteArrays = fc.constantFrom(4, 255).chain((max) => fc.uint8Array({ max, maxLength: 40, size: 'max' }));

  fc.assert(
    fc.property(byteArrays, (bytes) => {
      try {
        return parseVideoBody(bytes).accessUnit.buffer === bytes.buffer;
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }),
    { numRuns: 1000 },
  );
});
