// A video body is a big-endian header and one access unit:
//
//   offset  size  field
//   0       8     capture time in microseconds of the camera's link time
//   8       1     flags: 0x01 keyframe, 0x02 congested; other bits are ignored
//   9       1     clockwise quarter turns that make the frame upright, 0 to 3
//   10            H.264 Annex B access unit, at least one byte

import type { RotationDegrees } from '@/services/platform/VideoSource';
import { ProtocolError } from '@/services/protocol/ProtocolError';
import { readUint64, writeUint64 } from '@/services/protocol/uint64';

const CAPTURE_TIME_OFFSET = 0;
const FLAGS_OFFSET = 8;
const ROTATION_OFFSET = 9;
const HEADER_BYTES = 10;
const KEYFRAME_FLAG = 0x01;
const CONGESTED_FLAG = 0x02;
const ROTATIONS: readonly RotationDegrees[] = [0, 90, 180, 270];

export interface VideoHeader {
  captureLinkTimeMs: number;
  isKeyframe: boolean;
  /** The link has forced the bitrate below half of its ceiling. */
  isCongested: boolean;
  rotationDegrees: RotationDegrees;
}

export interface VideoBody extends VideoHeader {
  accessUnit: Uint8Array;
}

export function encodeVideoBody(body: VideoBody): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + body.accessUnit.length);
  const view = new DataView(bytes.buffer);
  // The first frame can be exposed before the connection's time origin.
  const captureTimeUs = Math.max(0, Math.round(body.captureLinkTimeMs * 1000));
  writeUint64(view, CAPTURE_TIME_OFFSET, captureTimeUs);
  bytes[FLAGS_OFFSET] = (body.isKeyframe ? KEYFRAME_FLAG : 0) | (body.isCongested ? CONGESTED_FLAG : 0);
  bytes[ROTATION_OFFSET] = ROTATIONS.indexOf(body.rotationDegrees);
  bytes.set(body.accessUnit, HEADER_BYTES);
  return bytes;
}

/** Throws `ProtocolError`. The returned `accessUnit` shares its memory with `bytes`. */
export function parseVideoBody(bytes: Uint8Array): VideoBody {
  if (bytes.length <= HEADER_BYTES) {
    throw new ProtocolError(`video body length ${bytes.length} does not exceed its ${HEADER_BYTES}-byte header`);
  }
  const quarterTurnCount = bytes[ROTATION_OFFSET];
  if (quarterTurnCount >= ROTATIONS.length) {
    throw new ProtocolError(`video body quarterTurnCount ${quarterTurnCount} exceeds ${ROTATIONS.length - 1}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  return {
    captureLinkTimeMs: readUint64(view, CAPTURE_TIME_OFFSET) / 1000,
    isKeyframe: (bytes[FLAGS_OFFSET] & KEYFRAME_FLAG) !== 0,
    isCongested: (bytes[FLAGS_OFFSET] & CONGESTED_FLAG) !== 0,
    rotationDegrees: ROTATIONS[quarterTurnCount],
    accessUnit: bytes.subarray(HEADER_BYTES),
  };
}
