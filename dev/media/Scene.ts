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
const SEAM_OVERLAP_PX = 24;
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
  tiltDegrees: number;
  /** At most 1. The sensor crops for more. */
  zoom: number;
}

/** Draws a square `image`, and stretches its outermost pixels over what a wide or tilted lens sees beyond it. */
function drawLayer(
  context: DrawingContext,
  image: OffscreenCanvas,
  { rotationDegrees, tiltDegrees, zoom }: Viewpoint,
): void {
  const { width, height } = context.canvas;
  const side = image.width;
  context.setTransform(
    new DOMMatrix()
      .translate(width / 2, height / 2)
      .rotate(-rotationDegrees - tiltDegrees)
      .scale((Math.max(width, height) / side) * zoom)
      .translate(-side / 2, -side / 2),
  );
  const middleSpan = { sourceStart: 0, sourceLength: side, start: 0 };
  const edgeSpans = [
    { sourceStart: 0, sourceLength: 1, start: SEAM_OVERLAP_PX - side },
    { sourceStart: side - 1, sourceLength: 1, start: side - SEAM_OVERLAP_PX },
  ];
  const spans = zoom === 1 && tiltDegrees === 0 ? [middleSpan] : [...edgeSpans, middleSpan];
  for (const x of spans) {
    for (const y of spans) {
      context.drawImage(
        image,
        x.sourceStart,
        y.sourceStart,
        x.sourceLength,
        y.sourceLength,
        x.start,
        y.start,
        side,
        side,
      );
    }
  }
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

  private drawStudio(context: DrawingContext, viewpoint: Viewpoint): void {
    const { focus, rotationDegrees, tiltDegrees, zoom } = viewpoint;
    const swayFraction = Math.sin((this.environment.clock.getMonotonicMs() / SWAY_PERIOD_MS) * 2 * Math.PI);
    for (const layer of this.layers) {
      const filter = getBlurFilter(focus, layer.focus);
      const key = [context.canvas.width, context.canvas.height, rotationDegrees, tiltDegrees, zoom, filter].join();
      if (layer.cache?.key !== key) {
        layer.cache = { key, context: createDrawingContext(context.canvas) };
        layer.cache.context.filter = filter;
        drawLayer(layer.cache.context, layer.image, viewpoint);
      }
      const offsetPx = Math.round(layer.swayPx * swayFraction);
      const [x, y] = rotationDegrees % 180 === 0 ? [offsetPx, 0] : [0, offsetPx];
      context.drawImage(layer.cache.context.canvas, x, y);
    }
  }

  private drawSourceVideo(context: DrawingContext, { focus, rotationDegrees, tiltDegrees }: Viewpoint): void {
    const { sourceVideo } = this.environment.phone;
    if (sourceVideo.videoWidth === 0) return;
    context.filter = getBlurFilter(focus, SUBJECT_FOCUS);
    drawCoverImage(context, sourceVideo, -rotationDegrees - tiltDegrees);
    context.filter = 'none';
  }
}
