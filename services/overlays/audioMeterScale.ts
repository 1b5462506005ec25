/** The peak level in dBFS at which each segment lights. The steps are finer where speech should peak. */
const SEGMENT_THRESHOLDS_DB = [-60, -52, -44, -38, -32, -27, -22, -18, -14, -10, -6, -3];
const LOUD_THRESHOLD_DB = -10;

export const METER_SEGMENTS = SEGMENT_THRESHOLDS_DB.map((thresholdDb) => ({
  thresholdDb,
  isLoud: thresholdDb >= LOUD_THRESHOLD_DB,
}));

export function countLitSegments(peakDb: number): number {
  return SEGMENT_THRESHOLDS_DB.filter((thresholdDb) => peakDb >= thresholdDb).length;
}
