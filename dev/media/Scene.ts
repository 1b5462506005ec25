import { Asset } from 'expo-asset';

import { createDrawingContext, drawCoverImage, rasterizeSvg, type DrawingContext } from '@/dev/media/canvas';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { RotationDegrees } from '@/services/platform/VideoSource';
import type { FramePoint } from '@/services/protocol/cameraSettings';

export const SUBJECT_FOCUS = 0.45;

/** The groups of studio-scene.svg from far to near, with the `focus` value at which each is sharp. */
const STUDIO_LAYERS = [
  { groupId: 'background', focus: 0.8, swayPx: 0 },
  { groupId: 'subject', focus: SUBJECT_FOCUS, swayPx: 10 },
  { groupId: 'foreground', focus: 0.2, swayPx: 0 },
];
const LAYER_SIDE_PX = 1280;
const MAX_BLUR_PX = 6;
const SWAY_PERIOD_MS = 3000;

interface Layer {
  focus: number;
  swayPx: number;
  image: OffscreenCanvas;
  /** `image` cropped, rotated and blurred, so that a frame costs one unscaled copy. */
  cache?: { key: string; context: DrawingContext };
}

interface Viewpoint {
  focus: number;
  rotationDegrees: RotationDegrees;
}

async function loadStudioLayers(): Promise<Layer[]> {
  const response = await fetch(Asset.fromModule(require('@/assets/studio-scene.svg')).uri);
  const svgText = await response.text();
  return Promise.all(
    STUDIO_LAYERS.map(async (layer) => {
      const svg = new DOMParser().parseFromString(svgText, 'image/svg+xml').documentElement;
      svg.querySelectorAll(`:scope > g:not(#${layer.groupId})`).forEach((group) => group.remove());
      return { ...layer, image: await rasterizeSvg(svg, LAYER_SIDE_PX) };
    }),
  );
}

function getBlurFilter(focus: number, sharpFocus: number): string {
  const blurPx = Math.round(Math.abs(focus - sharpFocus) * MAX_BLUR_PX * 2) / 2;
  return blurPx === 0 ? 'none' : `blur(${blurPx}px)`;
}

/** What is in front of the lens: the studio, a webcam or a video file. */
export class Scene {
  private layers: Layer[] = [];

  constructor(private readonly environment: PhoneEnvironment) {}

  async load(): Promise<void> {
    if (this.layers.length === 0) this.layers = await loadStudioLayers();
  }

  /** Fills the canvas with a frame that a clockwise turn of `rotationDegrees` makes upright. */
  drawFrame(context: DrawingContext, viewpoint: Viewpoint): void {
    context.fillStyle = '#203c3f';
    context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    if (this.environment.conditions.pictureSource === 'studio') this.drawStudio(context, viewpoint);
    else this.drawSourceVideo(context, viewpoint);
  }

  /** The `focus` value of the nearest object at `point` of the last frame. */
  getFocusAtPoint(point: FramePoint): number {
    if (this.environment.conditions.pictureSource !== 'studio') return SUBJECT_FOCUS;
    const nearestLayer = this.layers.findLast(({ cache }) => {
      if (!cache) return false;
      const { width, height } = cache.context.canvas;
      return cache.context.getImageData(point.x * (width - 1), point.y * (height - 1), 1, 1).data[3] > 127;
    });
    return nearestLayer?.focus ?? SUBJECT_FOCUS;
  }

  private drawStudio(context: DrawingContext, { focus, rotationDegrees }: Viewpoint): void {
    const swayFraction = Math.sin((this.environment.clock.getMonotonicMs() / SWAY_PERIOD_MS) * 2 * Math.PI);
    for (const layer of this.layers) {
      const filter = getBlurFilter(focus, layer.focus);
      const key = [context.canvas.width, context.canvas.height, rotationDegrees, filter].join();
      if (layer.cache?.key !== key) {
        layer.cache = { key, context: createDrawingContext(context.canvas) };
        layer.cache.context.filter = filter;
        drawCoverImage(layer.cache.context, layer.image, -rotationDegrees);
      }
      const offsetPx = Math.round(layer.swayPx * swayFraction);
      const [x, y] = rotationDegrees % 180 === 0 ? [offsetPx, 0] : [0, offsetPx];
      context.drawImage(layer.cache.context.canvas, x, y);
    }
  }

  private drawSourceVideo(context: DrawingContext, { focus, rotationDegrees }: Viewpoint): void {
    const { sourceVideo } = this.environment.phone;
    if (sourceVideo.videoWidth === 0) return;
    context.filter = getBlurFilter(focus, SUBJECT_FOCUS);
    drawCoverImage(context, sourceVideo, -rotationDegrees);
    context.filter = 'none';
  }
}
