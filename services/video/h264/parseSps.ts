// Follows ITU-T H.264 sections 7.3.2.1.1, E.1.1 and E.1.2. Comments give each element's name there.

import { BitReader } from '@/services/video/h264/BitReader';
import { BitstreamError } from '@/services/video/h264/BitstreamError';

const PROFILES_WITH_CHROMA_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const CHROMA_FORMAT_444 = 3;
const EXTENDED_SAR = 255;
const MAX_REFERENCE_FRAMES = 16;
const MACROBLOCK_SIZE_PX = 16;
/** For 4:2:0 chroma, the only format that the encoders produce. */
const CROP_UNIT_PX = 2;

export interface SpsSummary {
  maxNumRefFrames: number;
  /** After cropping. */
  frameSize: { width: number; height: number };
  /** The outermost structure around `max_num_reorder_frames` that the SPS lacks. */
  missingStructure: 'vui' | 'bitstreamRestriction' | null;
  /** The offset of that structure's presence flag, or of `max_num_reorder_frames` when nothing is missing. */
  tailBitOffset: number;
}

function skipScalingList(reader: BitReader, coefficientCount: number): void {
  let scale = 8;
  for (let index = 0; index < coefficientCount && scale !== 0; index++) {
    scale = (scale + reader.readSignedExpGolomb() + 256) % 256; // delta_scale
  }
}

function skipChromaFormatAndScalingMatrix(reader: BitReader): void {
  const isChroma444 = reader.readExpGolomb() === CHROMA_FORMAT_444; // chroma_format_idc
  if (isChroma444) reader.readFlag(); // separate_colour_plane_flag
  reader.skipExpGolombs(2); // bit_depth_luma_minus8, bit_depth_chroma_minus8
  reader.readFlag(); // qpprime_y_zero_transform_bypass_flag
  if (!reader.readFlag()) return; // seq_scaling_matrix_present_flag
  const listCount = isChroma444 ? 12 : 8;
  for (let index = 0; index < listCount; index++) {
    if (reader.readFlag()) skipScalingList(reader, index < 6 ? 16 : 64);
  }
}

function skipPictureOrderCount(reader: BitReader): void {
  const type = reader.readExpGolomb(); // pic_order_cnt_type
  if (type === 0) reader.readExpGolomb(); // log2_max_pic_order_cnt_lsb_minus4
  if (type !== 1) return;
  reader.readFlag(); // delta_pic_order_always_zero_flag
  reader.skipExpGolombs(2); // offset_for_non_ref_pic, offset_for_top_to_bottom_field
  reader.skipExpGolombs(reader.readExpGolomb()); // offset_for_ref_frame[]
}

function readFrameGeometry(reader: BitReader): SpsSummary['frameSize'] {
  const columnCount = reader.readExpGolomb() + 1; // pic_width_in_mbs_minus1
  const rowCount = reader.readExpGolomb() + 1; // pic_height_in_map_units_minus1
  const fieldCount = reader.readFlag() ? 1 : 2; // frame_mbs_only_flag
  if (fieldCount === 2) reader.readFlag(); // mb_adaptive_frame_field_flag
  reader.readFlag(); // direct_8x8_inference_flag
  const isCropped = reader.readFlag(); // frame_cropping_flag
  const readCropPx = (): number => (isCropped ? (reader.readExpGolomb() + reader.readExpGolomb()) * CROP_UNIT_PX : 0);
  const width = columnCount * MACROBLOCK_SIZE_PX - readCropPx(); // left and right offsets
  const height = (rowCount * MACROBLOCK_SIZE_PX - readCropPx()) * fieldCount; // top and bottom offsets
  return { width, height };
}

function skipHrdParameters(reader: BitReader): void {
  const cpbCount = reader.readExpGolomb() + 1; // cpb_cnt_minus1
  reader.readBits(8); // bit_rate_scale, cpb_size_scale
  for (let index = 0; index < cpbCount; index++) {
    reader.skipExpGolombs(2); // bit_rate_value_minus1, cpb_size_value_minus1
    reader.readFlag(); // cbr_flag
  }
  reader.readBits(20); // three delay lengths, time_offset_length
}

function skipVuiBeforeBitstreamRestriction(reader: BitReader): void {
  if (reader.readFlag() && reader.readBits(8) === EXTENDED_SAR) reader.readBits(32); // aspect_ratio_info_present_flag
  if (reader.readFlag()) reader.readFlag(); // overscan_info_present_flag
  const hasVideoSignalType = reader.readFlag();
  if (hasVideoSignalType) {
    reader.readBits(4); // video_format, video_full_range_flag
    if (reader.readFlag()) reader.readBits(24); // colour_description_present_flag
  }
  if (reader.readFlag()) reader.skipExpGolombs(2); // chroma_loc_info_present_flag
  if (reader.readFlag()) reader.readBits(65); // timing_info_present_flag
  const hasNalHrd = reader.readFlag();
  if (hasNalHrd) skipHrdParameters(reader);
  const hasVclHrd = reader.readFlag();
  if (hasVclHrd) skipHrdParameters(reader);
  if (hasNalHrd || hasVclHrd) reader.readFlag(); // low_delay_hrd_flag
  reader.readFlag(); // pic_struct_present_flag
}

/** Throws `BitstreamError`. Every loop reads at least one bit per iteration, so `rbsp.length` bounds the time. */
export function parseSps(rbsp: Uint8Array): SpsSummary {
  const reader = new BitReader(rbsp);
  const profileIdc = reader.readBits(8);
  reader.readBits(16); // constraint flags, level_idc
  reader.readExpGolomb(); // seq_parameter_set_id
  if (PROFILES_WITH_CHROMA_FORMAT.includes(profileIdc)) skipChromaFormatAndScalingMatrix(reader);
  reader.readExpGolomb(); // log2_max_frame_num_minus4
  skipPictureOrderCount(reader);
  const maxNumRefFrames = reader.readExpGolomb();
  if (maxNumRefFrames > MAX_REFERENCE_FRAMES) {
    throw new BitstreamError(`max_num_ref_frames ${maxNumRefFrames} exceeds ${MAX_REFERENCE_FRAMES}`);
  }
  reader.readFlag(); // gaps_in_frame_num_value_allowed_flag
  const frameSize = readFrameGeometry(reader);

  if (!reader.readFlag()) {
    return { maxNumRefFrames, frameSize, missingStructure: 'vui', tailBitOffset: reader.bitOffset - 1 };
  }
  skipVuiBeforeBitstreamRestriction(reader);

  if (!reader.readFlag()) {
    return {
      maxNumRefFrames,
      frameSize,
      missingStructure: 'bitstreamRestriction',
      tailBitOffset: reader.bitOffset - 1,
    };
  }
  reader.readFlag(); // motion_vectors_over_pic_boundaries_flag
  reader.skipExpGolombs(4); // max_bytes_per_pic_denom, max_bits_per_mb_denom, two log2_max_mv_length values
  return { maxNumRefFrames, frameSize, missingStructure: null, tailBitOffset: reader.bitOffset };
}
