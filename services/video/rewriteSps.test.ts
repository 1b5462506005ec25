import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { addEmulationPrevention, removeEmulationPrevention } from '@/services/video/h264/annexB';
import { BitstreamError } from '@/services/video/h264/BitstreamError';
import { rewriteSps } from '@/services/video/rewriteSps';
import { spsFixtures } from '@/test/video/spsFixtures';

const SPS_START = hexToBytes('0000000167');
const [baseline] = spsFixtures;
const baselineSps = baseline.keyframe.subarray(0, Buffer.from(baseline.keyframe).indexOf('0000000168', 0, 'hex'));

test.each(spsFixtures)('declares no reordering for $name', ({ keyframe, expectedKeyframe }) => {
  expect(rewriteSps(keyframe)).toEqual(expectedKeyframe);
});

test.each(spsFixtures)('changes nothing in a second pass over $name', ({ expectedKeyframe }) => {
  expect(rewriteSps(expectedKeyframe)).toEqual(expectedKeyframe);
});

test('leaves an access unit without an SPS unchanged', () => {
  expect(rewriteSps(baseline.deltaFrames[0])).toEqual(baseline.deltaFrames[0]);
});

test('does not modify its argument', () => {
  const keyframe = baseline.keyframe.slice();

  rewriteSps(keyframe);

  expect(keyframe).toEqual(baseline.keyframe);
});

test('finds an SPS after an access unit delimiter', () => {
  const delimiter = hexToBytes('0000000109f0');

  expect(rewriteSps(concatBytes(delimiter, baseline.keyframe))).toEqual(
    concatBytes(delimiter, baseline.expectedKeyframe),
  );
});

test('finds an SPS after a three-byte start code', () => {
  expect(rewriteSps(baseline.keyframe.subarray(1))).toEqual(baseline.expectedKeyframe.slice(1));
});

test('rewrites both copies of a repeated SPS', () => {
  expect(rewriteSps(concatBytes(baselineSps, baseline.keyframe))).toEqual(
    concatBytes(rewriteSps(baselineSps), baseline.expectedKeyframe),
  );
});

test.each([
  ['a truncated SPS', baselineSps.subarray(0, 9), 'past the end of 4 bytes'],
  ['a 4 MiB SPS', concatBytes(SPS_START, new Uint8Array(4 * 2 ** 20).fill(0xff)), 'SPS length 4194304 exceeds 4096'],
  ['33 copies of an SPS', concatBytes(...Array(33).fill(baselineSps)), 'SPS count 33 exceeds 32'],
])('rejects %s', (_name, accessUnit, expectedMessage) => {
  expect(() => rewriteSps(accessUnit)).toThrow(expectedMessage);
});

test('escapes each sequence that could be taken for a start code', () => {
  expect(addEmulationPrevention(hexToBytes('000001000000000003000004'))).toEqual(
    hexToBytes('000003010000030000030003000004'),
  );
});

describe('properties', () => {
  const zeroHeavyBytes = fc.oneof(
    fc.uint8Array({ maxLength: 64, size: 'max' }),
    fc.uint8Array({ max: 4, maxLength: 64 }),
  );
  const randomSps = zeroHeavyBytes.map((bytes) => concatBytes(SPS_START, bytes));
  const keyframeWithFlippedBit = fc
    .tuple(fc.constantFrom(...spsFixtures), fc.nat(40), fc.nat(7))
    .map(([{ keyframe }, offset, bit]) => keyframe.map((byte, index) => (index === offset ? byte ^ (1 << bit) : byte)));

  test('removing emulation prevention undoes adding it', () => {
    fc.assert(
      fc.property(zeroHeavyBytes, (rbsp) => {
        expect(removeEmulationPrevention(addEmulationPrevention(rbsp))).toEqual(rbsp);
      }),
    );
  });

  test('slice data is copied unchanged, whatever it holds', () => {
    fc.assert(
      fc.property(fc.constantFrom(...spsFixtures), randomSps, ({ keyframe, expectedKeyframe }, sliceData) => {
        expect(rewriteSps(concatBytes(keyframe, sliceData))).toEqual(concatBytes(expectedKeyframe, sliceData));
      }),
    );
  });

  test('arbitrary bytes give a BitstreamError or a result that a second pass leaves unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(zeroHeavyBytes, randomSps, keyframeWithFlippedBit), (accessUnit) => {
        let rewritten;
        try {
          rewritten = rewriteSps(accessUnit);
        } catch (error) {
          return error instanceof BitstreamError;
        }
        return Buffer.compare(rewriteSps(rewritten), rewritten) === 0;
      }),
      { numRuns: 2000 },
    );
  });
});
