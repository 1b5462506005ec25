import { measureLuma, type Region } from '@/e2e/support/pictures';
import type { LumaImage } from '@/services/platform/VideoDecoder';

// Plain parts of the studio in an upright 9:16 picture. Contrast in one of them was drawn over the scene.
const WALL_ON_GRID_LINE: Region = [0.65, 0.2, 0.68, 0.25];
export const WINDOW_PANE: Region = [0.02, 0.36, 0.11, 0.42];
const BOTTOM_RIGHT_OF_DESK: Region = [0.6, 0.93, 0.99, 0.99];
const MAX_PLAIN_CONTRAST = 25;

/** From the eyebrows to the chin, by the camera's orientation. */
export const FACE_REGIONS: Record<'portrait' | 'landscape', Region> = {
  portrait: [0.38, 0.4, 0.62, 0.53],
  landscape: [0.43, 0.33, 0.57, 0.55],
};

export function hasGrid(picture: LumaImage) {
  return measureLuma(picture, WALL_ON_GRID_LINE).contrast > MAX_PLAIN_CONTRAST;
}

export function hasZebra(picture: LumaImage) {
  return measureLuma(picture, WINDOW_PANE).contrast > MAX_PLAIN_CONTRAST;
}

export function hasWatermark(picture: LumaImage) {
  return measureLuma(picture, BOTTOM_RIGHT_OF_DESK).contrast > MAX_PLAIN_CONTRAST;
}

/** False for a blank frame, which would also lack every overlay. */
export function showsStudio(picture: LumaImage) {
  return measureLuma(picture, WINDOW_PANE).median > 230 && measureLuma(picture, WALL_ON_GRID_LINE).median < 130;
}
