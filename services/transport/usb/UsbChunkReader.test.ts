import { concatBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { encodeChunk } from '@/services/transport/usb/usbChunk';
import { UsbChunkReader } from '@/services/transport/usb/UsbChunkReader';
import { splitBytes } from '@/test/link/splitBytes';

const chunkArbitrary = fc.record({
  connectionId: fc.nat(0xffffffff),
  kind: fc.constantFrom('open', 'data', 'close'),
  streamName: fc.constantFrom('control', 'video'),
  payload: fc.uint8Array({ maxLength: 60, size: 'max' }),
});
const OPEN_CHUNK = { connectionId: 7, kind: 'open', streamName: 'control', payload: new Uint8Array() };

function readAllChunks(reads) {
  const reader = new UsbChunkReader();
  return reads.flatMap((bytes) => reader.readChunks(bytes));
}

test('reads the same chunks from any split of their concatenation', () => {
  fc.assert(
    fc.property(fc.array(chunkArbitrary), fc.array(fc.nat()), (chunks, offsets) => {
      expect(readAllChunks(splitBytes(concatBytes(...chunks.map(encodeChunk)), offsets))).toEqual(chunks);
    }),
  );
});

test('skips arbitrary bytes before a chunk', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), chunkArbitrary, fc.array(fc.nat()), (prefix, chunk, offsets) => {
      expect(readAllChunks(splitBytes(concatBytes(prefix, encodeChunk(chunk)), offsets))).toEqual([chunk]);
    }),
  );
});

test('reads the first transfer of a restarted app after a chunk that was truncated at any byte', () => {
  const dataChunk = encodeChunk({ connectionId: 1, kind: 'data', streamName: 'video', payload: new Uint8Array(4079) });
  fc.assert(
    fc.property(fc.oneof(fc.nat(20), fc.nat(4094)), (length) => {
      expect(readAllChunks([dataChunk.subarray(0, length), encodeChunk(OPEN_CHUNK)])).toEqual([OPEN_CHUNK]);
    }),
  );
});

test('discards a chunk with any header bit flipped', () => {
  fc.assert(
    fc.property(chunkArbitrary, fc.nat(127), (chunk, bitIndex) => {
      const damagedChunk = encodeChunk(chunk);
      damagedChunk[bitIndex >> 3] ^= 1 << (bitIndex & 7);

      expect(readAllChunks([concatBytes(damagedChunk, encodeChunk(OPEN_CHUNK))])).toEqual([OPEN_CHUNK]);
    }),
  );
});

test('discards a chunk larger than 4 KiB', () => {
  expect(readAllChunks([encodeChunk({ ...OPEN_CHUNK, kind: 'data', payload: new Uint8Array(4081) })])).toEqual([]);
});
