import type { RotationDegrees } from '@/services/platform/VideoSource';
import type { FramePoint } from '@/services/protocol/cameraSettings';
import type { OverlayUniforms } from '@/services/video/OverlayUniforms';
import type { FrameLayout } from '@/services/video/videoStore';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

interface FitTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

type ViewToFrameMatrix = OverlayUniforms['viewToFrame'];

/** Each matrix is the inverse of the clockwise rotation that makes the frame upright. */
const INVERSE_ROTATIONS: Record<RotationDegrees, ViewToFrameMatrix> = {
  0: [1, 0, 0, 1],
  90: [0, -1, 1, 0],
  180: [-1, 0, 0, -1],
  270: [0, 1, -1, 0],
};

/** Width divided by height, after rotation. */
export function getUprightAspectRatio({ width, height, rotationDegrees }: FrameLayout): number {
  return rotationDegrees % 180 === 0 ? width / height : height / width;
}

/** The largest rectangle of `aspectRatio` that is centered in `bounds`. */
export function fitRectangle(bounds: Size, aspectRatio: number): Rectangle {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = Math.min(bounds.height, bounds.width / aspectRatio);
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

/** Moves a picture that is fitted to `viewport` so that it is fitted to `target`, a part of `viewport`. */
export function getFitTransform(viewport: Size, target: Rectangle, aspectRatio: number): FitTransform {
  const fullWidth = fitRectangle(viewport, aspectRatio).width;
  const targetWidth = fitRectangle(target, aspectRatio).width;
  if (fullWidth === 0 || targetWidth === 0) return { translateX: 0, translateY: 0, scale: 1 };
  return {
    translateX: target.x + (target.width - viewport.width) / 2,
    translateY: target.y + (target.height - viewport.height) / 2,
    scale: targetWidth / fullWidth,
  };
}

/** `isFlipped` mirrors the upright picture horizontally. */
export function getViewToFrameMatrix(rotationDegrees: RotationDegrees, isFlipped: boolean): ViewToFrameMatrix {
  const [xToX, xToY, yToX, yToY] = INVERSE_ROTATIONS[rotationDegrees];
  return isFlipped ? [-xToX, -xToY, yToX, yToY] : [xToX, xToY, yToX, yToY];
}

/** The frame point that the shader draws at `point`, or null when `point` is outside `picture`. */
export function mapPointToFrame(point: Point, picture: Rectangle, viewToFrame: ViewToFrameMatrix): FramePoint | null {
  const viewX = (point.x - picture.x) / picture.width - 0.5;
  const viewY = (point.y - picture.y) / picture.height - 0.5;
  const isInsidePicture = Math.abs(viewX) <= 0.5 && Math.abs(viewY) <= 0.5;
  if (!isInsidePicture) return null;

  const [xToX, xToY, yToX, yToY] = viewToFrame;
  return { x: xToX * viewX + yToX * viewY + 0.5, y: xToY * viewX + yToY * viewY + 0.5 };
}
