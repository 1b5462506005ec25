import {
  createDrawingContext,
  fillRoundedRectangle,
  getRotatedSize,
  resizeCanvas,
  type DrawingContext,
} from '@/dev/media/canvas';
import { SUBJECT_FOCUS, type Scene } from '@/dev/media/Scene';
import { StreamEncoder, type CapturedFrame } from '@/dev/media/StreamEncoder';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { EventChannel, type Subscribe } from '@/services/events/EventChannel';
import { PlatformError } from '@/services/platform/PlatformError';
import type { ScreenCapture } from '@/services/platform/ScreenCapture';
import type { StreamFormat } from '@/services/platform/VideoSource';

const SCREEN_ASPECT_RATIO = 19.5 / 9;
const SCREEN_FPS = 30;
const SCREEN_SHORT_SIDE_DP = 390;

/** Draws the controls of an invented social camera app, in dp. */
function drawOtherAppControls(context: DrawingContext, width: number, height: number): void {
  const centerX = width / 2;
  fillRoundedRectangle(context, '#0008', [centerX - 62, height * 0.07, 124, 34, 17]);
  fillRoundedRectangle(context, '#000', [0, height - 56, width, 56, 0]);
  fillRoundedRectangle(context, '#fff6', [centerX - 42, height - 160, 84, 84, 42]);
  fillRoundedRectangle(context, '#fff', [centerX - 33, height - 151, 66, 66, 33]);
  fillRoundedRectangle(context, '#e86aa6', [centerX - 122, height - 138, 40, 40, 20]);
  fillRoundedRectangle(context, '#58b7d8', [centerX + 82, height - 138, 40, 40, 20]);
  context.font = 'bold 14px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = '#fff';
  context.fillText('Add sound', centerX, height * 0.07 + 18);
  context.fillText('CLIP', centerX, height - 30);
  context.fillStyle = '#999';
  context.fillText('POST', centerX - 76, height - 30);
  context.fillText('LIVE', centerX + 76, height - 30);
}

/** Mirrors a drawn imitation of another app. Unlike a sensor's, its frames are upright and change size on rotation. */
export class PreviewScreenCapture extends StreamEncoder implements ScreenCapture {
  private readonly stops = new EventChannel();
  private readonly context = createDrawingContext({ width: 1, height: 1 });

  readonly isSupported: boolean;
  readonly onStop = this.stops.subscribe;
  readonly onLockChange: Subscribe<boolean>;

  constructor(
    environment: PhoneEnvironment,
    private readonly scene: Scene,
  ) {
    super(environment);
    this.isSupported = environment.conditions.platform !== 'ios26';
    this.onLockChange = environment.watchValue(() => environment.conditions.appState === 'locked');
    const onConsentChange = environment.watchValue(() => environment.conditions.allowsScreenCapture);
    onConsentChange((allowsScreenCapture) => {
      const isOpen = this.frameLoop.fps > 0;
      if (isOpen && !allowsScreenCapture) void this.close().then(() => this.stops.emit());
    });
  }

  async open(): Promise<void> {
    if (!this.environment.conditions.allowsScreenCapture) {
      throw new PlatformError('ERR_CAPTURE_REFUSED', 'allowsScreenCapture is false');
    }
    await this.scene.load();
    this.frameLoop.start(SCREEN_FPS);
  }

  async close(): Promise<void> {
    this.frameLoop.stop();
    await this.stopStream();
  }

  protected processFrame(): void {
    if (this.environment.conditions.appState !== 'locked') this.encodeFrame((format) => this.captureFrame(format));
  }

  private captureFrame({ shortSidePx }: StreamFormat): CapturedFrame {
    const { context } = this;
    const landscapeSize = { width: Math.round(shortSidePx * SCREEN_ASPECT_RATIO), height: shortSidePx };
    const size = getRotatedSize(landscapeSize, this.environment.conditions.orientation === 'portrait' ? 90 : 0);
    const pixelsPerDp = shortSidePx / SCREEN_SHORT_SIDE_DP;
    resizeCanvas(context.canvas, size);
    this.scene.drawFrame(context, { focus: SUBJECT_FOCUS, rotationDegrees: 0, tiltDegrees: 0, zoom: 1 });
    context.scale(pixelsPerDp, pixelsPerDp);
    drawOtherAppControls(context, size.width / pixelsPerDp, size.height / pixelsPerDp);
    context.resetTransform();
    return { canvas: context.canvas, rotationDegrees: 0 };
  }
}
