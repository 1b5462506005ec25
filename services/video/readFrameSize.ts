import type { FrameSize } from '@/services/platform/VideoDecoder';
import { findNalUnitsBeforeSlices, removeEmulationPrevention, SPS_NAL_TYPE } from '@/services/video/h264/annexB';
import { BitstreamError } from '@/services/video/h264/BitstreamError';
import { parseSps } from '@/services/video/h264/parseSps';

/** Android's decoder allocates its buffers for the declared size. */
const MAX_SIDE_PX = 8192;

/** Returns the size that the first SPS of `keyframe` declares. Throws `BitstreamError` when there is no valid one. */
export function readFrameSize(keyframe: Uint8Array): FrameSize {
  const sps = findNalUnitsBeforeSlices(keyframe).find(({ type }) => type === SPS_NAL_TYPE);
  if (sps === undefined) throw new BitstreamError(`The keyframe of ${keyframe.length} bytes has no SPS`);

  const { width, height } = parseSps(
    removeEmulationPrevention(keyframe.subarray(sps.payloadStart, sps.payloadEnd)),
  ).frameSize;
  if (Math.min(width, height) < 1 || Math.max(width, height) > MAX_SIDE_PX) {
    throw new BitstreamError(`Frame size ${width} × ${height} is outside 1 to ${MAX_SIDE_PX} px`);
  }
  return { width, height };
}
