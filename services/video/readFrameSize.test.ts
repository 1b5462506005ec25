import { hexToBytes } from '@noble/hashes/utils.js';

import { BitWriter } from '@/services/video/h264/BitWriter';
import { readFrameSize } from '@/services/video/readFrameSize';

// Each SPS is x264's for the expected size.
test.each([
  ['Baseline', 1280, 720, '6742c01fd9005005bb011000000300100000030320f1832480'],
  ['Main', 1080, 2400, '674d4032eca0220096f2f808800000030080000019078c18cb'],
  ['High', 1920, 1080, '67640028acd940780227e5c044000003000400000300c83c60c658'],
])('reads a %s stream of %i × %i', (_profile, width, height, spsHex) => {
  expect(readFrameSize(hexToBytes(`00000001${spsHex}`))).toEqual({ width, height });
});

test('rejects an access unit without an SPS', () => {
  expect(() => readFrameSize(hexToBytes('0000000165aa'))).toThrow('has no SPS');
});

test('rejects a side above 8192 px', () => {
  const writer = new BitWriter();
  for (const value of [0, 0, 2, 1]) writer.writeExpGolomb(value); // seq_parameter_set_id to max_num_ref_frames
  writer.writeFlag(false);
  for (const macroblockCount of [513, 45]) writer.writeExpGolomb(macroblockCount - 1);
  writer.writeBits(0b11001, 5); // progressive, with no cropping and no VUI

  expect(() => readFrameSize(Uint8Array.of(...hexToBytes('000000016742c01f'), ...writer.toBytes()))).toThrow(
    '8208 × 720',
  );
});
