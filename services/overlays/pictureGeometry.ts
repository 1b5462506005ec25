import { clampToRange } from '@/services/math/clampToRange';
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

/** Which part of the frame the view shows, and how it is turned. */
export type ViewMapping = Pick<OverlayUniforms, 'viewToFrame' | 'viewCenter'>;

export const MAGNIFICATION = 2.5;
export const FRAME_CENTER: FramePoint = { x: 0.5, y: 0.5 };

/** Each matrix is the inverse of the clockwise rotation that makes the frame upright. */
const INVERSE_ROTATIONS: Record<RotationDegrees, ViewMapping['viewToFrame']> = {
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

/**
 * `isFlipped` mirrors the upright picture horizontally. With a `magnifierCenter`, the view shows only the part of the
 * frame around that point.
 */
export function getViewMapping(
  rotationDegrees: RotationDegrees,
  isFlipped: boolean,
  magnifierCenter: FramePoint | null = null,
): ViewMapping {
  const [xToX, xToY, yToX, yToY] = INVERSE_ROTATIONS[rotationDegrees];
  const yScale = magnifierCenter === null ? 1 : 1 / MAGNIFICATION;
  const xScale = isFlipped ? -yScale : yScale;
  const { x, y } = magnifierCenter ?? FRAME_CENTER;
  return { viewToFrame: [xToX * xScale, xToY * xScale, yToX * yScale, yToY * yScale], viewCenter: [x, y] };
}

/** Mirrors the view along each axis whose scale is -1. */
export function flipViewMapping(mapping: ViewMapping, scaleX: number, scaleY: number): ViewMapping {
  const [xToX, xToY, yToX, yToY] = mapping.viewToFrame;
  return { ...mapping, viewToFrame: [xToX * scaleX, xToY * scaleX, yToX * scaleY, yToY * scaleY] };
}

function applyViewMapping(viewPoint: Point, { viewToFrame, viewCenter: [centerX, centerY] }: ViewMapping): FramePoint {
  const [xToX, xToY, yToX, yToY] = viewToFrame;
  return { x: xToX * viewPoint.x + yToX * viewPoint.y + centerX, y: xToY * viewPoint.x + yToY * viewPoint.y + centerY };
}

function isInsideView({ x, y }: Point): boolean {
  return Math.abs(x) <= 0.5 && Math.abs(y) <= 0.5;
}

/** The frame point that the shader draws at `point`, or null when `point` is outside `picture`. */
export function mapPointToFrame(point: Point, picture: Rectangle, mapping: ViewMapping): FramePoint | null {
  const viewPoint = { x: (point.x - picture.x) / picture.width - 0.5, y: (point.y - picture.y) / picture.height - 0.5 };
  return isInsideView(viewPoint) ? applyViewMapping(viewPoint, mapping) : null;
}

/** Where `framePoint` is drawn, from the center of `picture`, or null when the magnifier does not show it. */
export function mapFramePointToOffset(framePoint: FramePoint, picture: Size, mapping: ViewMapping): Point | null {
  const [xToX, xToY, yToX, yToY] = mapping.viewToFrame;
  const x = framePoint.x - mapping.viewCenter[0];
  const y = framePoint.y - mapping.viewCenter[1];
  const determinant = xToX * yToY - yToX * xToY;
  const viewPoint = { x: (yToY * x - yToX * y) / determinant, y: (xToX * y - xToY * x) / determinant };
  return isInsideView(viewPoint) ? { x: viewPoint.x * picture.width, y: viewPoint.y * picture.height } : null;
}

/** The nearest center from which the magnifier shows nothing outside the frame. */
export function clampMagnifierCenter({ x, y }: FramePoint): FramePoint {
  const range = { min: 0.5 / MAGNIFICATION, max: 1 - 0.5 / MAGNIFICATION };
  return { x: clampToRange(x, range), y: clampToRange(y, range) };
}

/** The magnifier's center after a finger has moved the picture by `distance`. */
export function panMagnifier(distance: Point, picture: Size, mapping: ViewMapping): FramePoint {
  const viewPoint = { x: -distance.x / picture.width, y: -distance.y / picture.height };
  return clampMagnifierCenter(applyViewMapping(viewPoint, mapping));
}
