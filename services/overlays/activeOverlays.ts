import { isFeatureLocked, type Feature } from '@/services/billing/proFeatures';
import type { ViewMapping } from '@/services/overlays/pictureGeometry';
import type { OverlayPrefs } from '@/services/preferences/preferenceSchemas';
import type { OverlayUniforms } from '@/services/video/OverlayUniforms';

/** Red, green and blue from 0 to 255. */
export const PEAK_COLOR_CHANNELS: Record<OverlayPrefs['peakColor'], [number, number, number]> = {
  green: [51, 255, 102],
  red: [255, 51, 51],
  blue: [51, 204, 255],
  yellow: [255, 230, 77],
};

interface PictureState {
  mapping: ViewMapping;
  isStale: boolean;
}

function filterOverlays(prefs: OverlayPrefs, isAllowed: (feature: Feature) => boolean): OverlayPrefs {
  return {
    ...prefs,
    zebra: prefs.zebra && isAllowed('zebra'),
    peaking: prefs.peaking && isAllowed('peaking'),
    histogram: prefs.histogram && isAllowed('histogram'),
    falseColor: prefs.falseColor && isAllowed('falseColor'),
    grid: prefs.grid && isAllowed('grid'),
    isVideoFlipped: prefs.isVideoFlipped && isAllowed('videoFlip'),
    safeArea: isAllowed('safeArea') ? prefs.safeArea : 'off',
    cropGuide: isAllowed('cropGuide') ? prefs.cropGuide : 'off',
  };
}

/** The overlays to draw: `prefs` with every locked one off. The stored preferences do not change. */
export function getActiveOverlays(prefs: OverlayPrefs, isPro: boolean): OverlayPrefs {
  return filterOverlays(prefs, (feature) => !isFeatureLocked(feature, isPro));
}

/** Clean view keeps only the flip, which draws nothing over the picture. */
export function getCleanViewOverlays(overlays: OverlayPrefs): OverlayPrefs {
  return filterOverlays(overlays, (feature) => feature === 'videoFlip');
}

export function createOverlayUniforms(overlays: OverlayPrefs, picture: PictureState): OverlayUniforms {
  const [red, green, blue] = PEAK_COLOR_CHANNELS[overlays.peakColor];
  // An overlay on a stale frame would describe a scene that may have changed.
  const getOpacity = (isEnabled: boolean): number => (isEnabled && !picture.isStale ? 1 : 0);
  return {
    ...picture.mapping,
    zebraOpacity: getOpacity(overlays.zebra),
    peakingOpacity: getOpacity(overlays.peaking),
    falseColorOpacity: getOpacity(overlays.falseColor),
    zebraThreshold: overlays.zebraThreshold / 100,
    peakingColor: [red / 255, green / 255, blue / 255],
    saturation: picture.isStale ? 0 : 1,
  };
}
