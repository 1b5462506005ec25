import { clampToRange } from '@/services/math/clampToRange';
import type { Rectangle } from '@/services/overlays/pictureGeometry';

/** Where a presenter's face usually is, as fractions of the picture's height. */
export const FACE_ZONE = { top: 1 / 3, bottom: 7 / 12 };
/** A smaller picture shows nothing of use, so it stays covered instead. */
export const MIN_PICTURE_LENGTH = 96;

/** How much is drawn at each end of the stage. */
export interface CoveredHeights {
  top: number;
  bottom: number;
}

/** Moves `picture` vertically until its `FACE_ZONE` is not covered, and shrinks it if moving is not enough. */
export function uncoverFace(picture: Rectangle, stageHeight: number, covered: CoveredHeights): Rectangle {
  const clearBottom = stageHeight - covered.bottom;
  const maxHeight = Math.min(
    (clearBottom - covered.top) / (FACE_ZONE.bottom - FACE_ZONE.top),
    // These two keep the picture's top and bottom edges on the stage.
    clearBottom / FACE_ZONE.bottom,
    (stageHeight - covered.top) / (1 - FACE_ZONE.top),
  );
  if (maxHeight < MIN_PICTURE_LENGTH) return picture;

  const scale = Math.min(1, maxHeight / picture.height);
  const width = picture.width * scale;
  const height = picture.height * scale;
  const yRange = { min: covered.top - FACE_ZONE.top * height, max: clearBottom - FACE_ZONE.bottom * height };
  return { x: picture.x + (picture.width - width) / 2, y: clampToRange(picture.y, yRange), width, height };
}
