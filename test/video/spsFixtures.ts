// Each .h264 fixture is six 96 × 54 frames of ffmpeg's testsrc2, encoded by x264 without B-frames. Its SPS variants
// were cut at the bit offsets that ffmpeg's trace_headers filter reports, and that filter confirmed each expected SPS.
// Main adds aspect ratio, overscan, color and chroma location to its VUI; High adds HRD parameters.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import spsVariants from '@/test/video/fixtures/spsVariants.json';

const START_CODE = Buffer.from([0, 0, 0, 1]);
const DELTA_FRAME_START = Buffer.from([0, 0, 0, 1, 0x41]);

function splitAccessUnits(stream: Buffer): Buffer[] {
  const endOffset = stream.indexOf(DELTA_FRAME_START, 1);
  return endOffset === -1 ? [stream] : [stream.subarray(0, endOffset), ...splitAccessUnits(stream.subarray(endOffset))];
}

function replaceSps(keyframe: Buffer, spsHex: string): Uint8Array {
  const ppsOffset = keyframe.indexOf(START_CODE, 1);
  return new Uint8Array([...START_CODE, ...Buffer.from(spsHex, 'hex'), ...keyframe.subarray(ppsOffset)]);
}

export const spsFixtures = spsVariants.map(({ profile, variant, spsHex, expectedSpsHex }) => {
  const stream = readFileSync(path.join(__dirname, 'fixtures', `${profile}.h264`));
  const [encoderKeyframe, ...deltaFrames] = splitAccessUnits(stream);
  return {
    name: `${profile} profile, ${variant}`,
    encoderKeyframe,
    keyframe: replaceSps(encoderKeyframe, spsHex),
    expectedKeyframe: replaceSps(encoderKeyframe, expectedSpsHex),
    deltaFrames: deltaFrames.map((frame) => new Uint8Array(frame)),
  };
});
