import { toBase64 } from '@exodus/bytes/base64.js';

import type { FrameSize } from '@/services/platform/VideoDecoder';

export type DrawingContext = OffscreenCanvasRenderingContext2D;

export function createDrawingContext({ width, height }: FrameSize): DrawingContext {
  // Every canvas here ends in a software encoder or a pixel read, so keep it out of GPU memory.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`no 2D context for a canvas of width ${width} and height ${height}`);
  return context;
}

/** Assigning a size reallocates the canvas, even when the size is the same. */
export function resizeCanvas(canvas: HTMLCanvasElement | OffscreenCanvas, { width, height }: FrameSize): void {
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

export function getRotatedSize({ width, height }: FrameSize, rotationDegrees: number): FrameSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Draws `image` rotated clockwise about its centre, and scaled to cover the canvas. */
export function drawCoverImage(
  context: DrawingContext,
  image: OffscreenCanvas | HTMLVideoElement,
  rotationDegrees: number,
): void {
  const { width, height } = context.canvas;
  const size = 'videoWidth' in image ? { width: image.videoWidth, height: image.videoHeight } : image;
  const rotatedSize = getRotatedSize(size, rotationDegrees);
  const scale = Math.max(width / rotatedSize.width, height / rotatedSize.height);
  context.save();
  context.setTransform(
    new DOMMatrix()
      .translate(width / 2, height / 2)
      .rotate(rotationDegrees)
      .scale(scale),
  );
  context.drawImage(image, -size.width / 2, -size.height / 2);
  context.restore();
}

/** Returns a JPEG in base64. `image` is read before this returns. */
export async function encodeScaledJpeg(image: CanvasImageSource, size: FrameSize): Promise<string> {
  const context = createDrawingContext(size);
  context.drawImage(image, 0, 0, size.width, size.height);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return toBase64(new Uint8Array(await jpeg.arrayBuffer()));
}

export async function rasterizeSvg(svg: Element, sidePx: number): Promise<OffscreenCanvas> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const context = createDrawingContext({ width: sidePx, height: sidePx });
  context.drawImage(image, 0, 0, sidePx, sidePx);
  return context.canvas;
}

export function fillRoundedRectangle(
  context: DrawingContext | CanvasRenderingContext2D,
  color: string,
  [x, y, width, height, radius]: [x: number, y: number, width: number, height: number, radius: number],
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}
