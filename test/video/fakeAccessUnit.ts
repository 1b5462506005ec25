import type { FrameSize } from '@/services/platform/VideoDecoder';

/** x264's SPS and PPS for High-profile 720p. The SPS has no VUI, like those of Apple's encoder. */
const PARAMETER_SETS_HEX = '000000016764001facb402802dc80000000168ef0f2c8b';
const KEYFRAME_PREFIX = Buffer.from(`${PARAMETER_SETS_HEX}0000000165`, 'hex');
const DELTA_FRAME_PREFIX = Buffer.from('0000000141', 'hex');
const MAX_LABEL_END_OFFSET = 128;
const LABEL_PREFIX = 'fake-picture';

export interface FakePicture extends FrameSize {
  /** Counts encoded frames. A delta frame refers to the frame with the previous index. */
  frameIndex: number;
  captureTimeMs: number;
}

/** The slice data is a text label that describes `picture`, followed by padding. */
export function createFakeAccessUnit(picture: FakePicture, isKeyframe: boolean, byteCount: number): Uint8Array {
  const { frameIndex, width, height, captureTimeMs } = picture;
  const prefix = isKeyframe ? KEYFRAME_PREFIX : DELTA_FRAME_PREFIX;
  const label = Buffer.from(`${LABEL_PREFIX}${frameIndex},${width},${height},${captureTimeMs},`);
  const accessUnit = new Uint8Array(Math.max(byteCount, prefix.length + label.length)).fill(0xaa);
  accessUnit.set(prefix);
  accessUnit.set(label, prefix.length);
  return accessUnit;
}

export function parseFakeAccessUnit(accessUnit: Uint8Array): FakePicture {
  const text = Buffer.from(accessUnit.subarray(0, MAX_LABEL_END_OFFSET)).toString('latin1');
  const [frameIndex, width, height, captureTimeMs] = text.split(LABEL_PREFIX)[1].split(',', 4).map(Number);
  return { frameIndex, width, height, captureTimeMs };
}
