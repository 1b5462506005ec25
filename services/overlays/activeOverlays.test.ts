import { createOverlayUniforms, getActiveOverlays } from '@/services/overlays/activeOverlays';
import { getViewMapping } from '@/services/overlays/pictureGeometry';

const ALL_OVERLAYS = {
  zebra: true,
  zebraThreshold: 85,
  peaking: true,
  peakColor: 'blue',
  histogram: true,
  falseColor: true,
  grid: true,
  safeArea: '90',
  cropGuide: '4:5',
  isVideoFlipped: true,
};
const LIVE_PICTURE = { mapping: getViewMapping(0, false), isStale: false };

describe('getActiveOverlays', () => {
  test('applies every preference with Pro', () => {
    expect(getActiveOverlays(ALL_OVERLAYS, true)).toEqual(ALL_OVERLAYS);
  });

  test('applies only the grid and the flip without Pro', () => {
    expect(getActiveOverlays(ALL_OVERLAYS, false)).toMatchObject({
      zebra: false,
      peaking: false,
      histogram: false,
      falseColor: false,
      grid: true,
      safeArea: 'off',
      cropGuide: 'off',
      isVideoFlipped: true,
    });
  });
});

describe('createOverlayUniforms', () => {
  test('enables only the overlays that are on', () => {
    expect(createOverlayUniforms({ ...ALL_OVERLAYS, peaking: false }, LIVE_PICTURE)).toMatchObject({
      zebraOpacity: 1,
      peakingOpacity: 0,
      falseColorOpacity: 1,
      saturation: 1,
    });
  });

  test('converts the zebra threshold from IRE to luma', () => {
    expect(createOverlayUniforms(ALL_OVERLAYS, LIVE_PICTURE).zebraThreshold).toBe(0.85);
  });

  test('normalizes the peaking color', () => {
    expect(createOverlayUniforms(ALL_OVERLAYS, LIVE_PICTURE).peakingColor).toEqual([0.2, 0.8, 1]);
  });

  test('draws a stale picture in grayscale without overlays', () => {
    expect(createOverlayUniforms(ALL_OVERLAYS, { ...LIVE_PICTURE, isStale: true })).toMatchObject({
      zebraOpacity: 0,
      peakingOpacity: 0,
      falseColorOpacity: 0,
      saturation: 0,
    });
  });
});
