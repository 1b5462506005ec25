import { concatBytes } from '@noble/hashes/utils.js';

import {
  addEmulationPrevention,
  findNalUnitsBeforeSlices,
  removeEmulationPrevention,
  SPS_NAL_TYPE,
} from '@/services/video/h264/annexB';
import { BitReader } from '@/services/video/h264/BitReader';
import { BitstreamError } from '@/services/video/h264/BitstreamError';
import { BitWriter } from '@/services/video/h264/BitWriter';
import { parseSps } from '@/services/video/h264/parseSps';

const MAX_SPS_COUNT = 32;
const MAX_SPS_BYTES = 4096;
const LOG2_MAX_MOTION_VECTOR_LENGTH = 15;

function writeEmptyVuiStart(writer: BitWriter): void {
  writer.writeFlag(true); // vui_parameters_present_flag
  writer.writeBits(0, 8); // the presence flags from aspect_ratio_info to pic_struct
}

/** These values restrict nothing, like those that a decoder infers without the structure. */
function writeBitstreamRestrictionStart(writer: BitWriter): void {
  writer.writeFlag(true); // bitstream_restriction_flag
  writer.writeFlag(true); // motion_vectors_over_pic_boundaries_flag
  writer.writeExpGolomb(0); // max_bytes_per_pic_denom
  writer.writeExpGolomb(0); // max_bits_per_mb_denom
  writer.writeExpGolomb(LOG2_MAX_MOTION_VECTOR_LENGTH); // horizontal
  writer.writeExpGolomb(LOG2_MAX_MOTION_VECTOR_LENGTH); // vertical
}

function rewriteSpsPayload(payload: Uint8Array): Uint8Array {
  if (payload.length > MAX_SPS_BYTES) {
    throw new BitstreamError(`SPS length ${payload.length} exceeds ${MAX_SPS_BYTES} bytes`);
  }
  const rbsp = removeEmulationPrevention(payload);
  const { maxNumRefFrames, missingStructure, tailBitOffset } = parseSps(rbsp);

  const reader = new BitReader(rbsp);
  const writer = new BitWriter();
  while (reader.bitOffset < tailBitOffset) writer.writeFlag(reader.readFlag());
  if (missingStructure === 'vui') writeEmptyVuiStart(writer);
  if (missingStructure !== null) writeBitstreamRestrictionStart(writer);
  writer.writeExpGolomb(0); // max_num_reorder_frames
  writer.writeExpGolomb(maxNumRefFrames); // max_dec_frame_buffering, at its lowest legal value
  writer.writeFlag(true); // rbsp_stop_one_bit
  return addEmulationPrevention(writer.toBytes());
}

/**
 * Returns the Annex B `accessUnit` with each SPS declaring no frame reordering, and every other byte unchanged.
 * Apple's encoder omits that declaration, and Android decoders then hold back four to eight frames.
 * The stream must have no B-frames. Throws `BitstreamError` for a malformed SPS.
 */
export function rewriteSps(accessUnit: Uint8Array): Uint8Array {
  const spsUnits = findNalUnitsBeforeSlices(accessUnit).filter(({ type }) => type === SPS_NAL_TYPE);
  if (spsUnits.length > MAX_SPS_COUNT) {
    throw new BitstreamError(`SPS count ${spsUnits.length} exceeds ${MAX_SPS_COUNT}`);
  }

  const parts: Uint8Array[] = [];
  let copiedByteCount = 0;
  for (const { payloadStart, payloadEnd } of spsUnits) {
    parts.push(accessUnit.subarray(copiedByteCount, payloadStart));
    parts.push(rewriteSpsPayload(accessUnit.subarray(payloadStart, payloadEnd)));
    copiedByteCount = payloadEnd;
  }
  return concatBytes(...parts, accessUnit.subarray(copiedByteCount));
}
