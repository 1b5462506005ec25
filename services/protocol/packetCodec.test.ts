import { hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { encodePacket, parsePacket } from '@/services/protocol/packetCodec';
import { ProtocolError } from '@/services/protocol/ProtocolError';

const SHARD = {
  kind: 'shard',
  requestsReport: false,
  sequenceNumber: 1,
  bodyLength: 1155,
  parityCount: 1,
  shardIndex: 1,
  payload: new Uint8Array(3),
} as const;

test('skips a kind that a newer app may add', () => {
  expect(parsePacket(hexToBytes('ff0102'))).toBeNull();
});

test('a counter and a time above 32 bits survive a round trip', () => {
  const report = {
    kind: 'report',
    isReordering: true,
    lossFraction: 0.25,
    highestCounter: 2 ** 40 + 1,
    deliveredSeq: 2 ** 32 - 1,
    deliveredAtMs: 86_400_000.5,
    newestSeq: 2 ** 32 - 1,
    missingRanges: [],
  };

  expect(parsePacket(encodePacket(report))).toEqual(report);
});

test.each([
  [{ bodyLength: 4_194_305 }, 'bodyLength 4194305 exceeds'],
  [{ bodyLength: 0, parityCount: 0, shardIndex: 0 }, 'has no shardIndex 0'],
  [{ parityCount: 3 }, 'parityCount 3 exceeds dataCount 2'],
  [{ shardIndex: 3, payload: new Uint8Array(1152) }, 'has no shardIndex 3'],
  [{ payload: new Uint8Array(4) }, 'has no shardIndex 1 of length 4'],
])('rejects inconsistent shard %#', (fields, expectedMessage) => {
  expect(() => parsePacket(encodePacket({ ...SHARD, ...fields }))).toThrow(expectedMessage);
});

test('arbitrary bytes give a packet, null or a ProtocolError', () => {
  const byteArrays = fc.constantFrom(1, 6, 255).chain((max) => fc.uint8Array({ max, maxLength: 60, size: 'max' }));

  fc.assert(
    fc.property(byteArrays, (bytes) => {
      try {
        return parsePacket(bytes) !== undefined;
      } catch (error) {
        return error instanceof ProtocolError;
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
