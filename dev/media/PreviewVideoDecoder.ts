import { encodeScaledJpeg } from '@/dev/media/canvas';
import type { OverlayRenderer } from '@/dev/media/OverlayRenderer';
import { H264_CODEC } from '@/dev/media/StreamEncoder';
import { EventChannel } from '@/services/events/EventChannel';
import type { FrameSize, LumaImage, VideoDecoder as PlatformVideoDecoder } from '@/services/platform/VideoDecoder';

const LUMA_SIZE = { width: 128, height: 72 };
const LUMA_INTERVAL_MS = 200;

/** Samples the Y plane of an I420 frame. */
async function readLumaImage(frame: VideoFrame): Promise<LumaImage> {
  const { width, height } = LUMA_SIZE;
  const [stepX, stepY] = [frame.displayWidth / width, frame.displayHeight / height];
  const [black, white] = frame.colorSpace.fullRange ? [0, 255] : [16, 235];
  const planes = new Uint8Array(frame.allocationSize());
  const [{ stride }] = await frame.copyTo(planes);
  const pixels = new Uint8ClampedArray(width * height).map((_, index) => {
    const [x, y] = [Math.floor((index % width) * stepX), Math.floor(Math.floor(index / width) * stepY)];
    return ((planes[y * stride + x] - black) * 255) / (white - black);
  });
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** Decodes with WebCodecs. A chunk's timestamp carries its sequence number. */
export class PreviewVideoDecoder implements PlatformVideoDecoder {
  private readonly surfaceChanges = new EventChannel<boolean>();
  private readonly drawnFrames = new EventChannel<FrameSize & { sequenceNumber: number }>();
  private readonly lumaImages = new EventChannel<LumaImage>();
  private readonly errors = new EventChannel<Error>();
  private readonly frameRequests: ((frame: VideoFrame) => void)[] = [];
  private decoder: VideoDecoder | null = null;
  private renderer: OverlayRenderer | null = null;
  private nextLumaAtMs = Infinity;

  readonly onSurfaceChange = this.surfaceChanges.subscribe;
  readonly onFrameDrawn = this.drawnFrames.subscribe;
  readonly onLumaImage = this.lumaImages.subscribe;
  readonly onError = this.errors.subscribe;

  /** Frames go to the most recently attached renderer. Returns the function that detaches `renderer`. */
  attachRenderer(renderer: OverlayRenderer): () => void {
    this.renderer = renderer;
    this.surfaceChanges.emit(true);
    return () => {
      if (this.renderer !== renderer) return;
      this.renderer = null;
      this.surfaceChanges.emit(false);
    };
  }

  hasSurface(): boolean {
    return this.renderer !== null;
  }

  decodePacket(sequenceNumber: number, isKeyframe: boolean, accessUnit: Uint8Array): void {
    if (isKeyframe) this.decoder ??= this.createDecoder();
    const type = isKeyframe ? 'key' : 'delta';
    this.decoder?.decode(new EncodedVideoChunk({ type, timestamp: sequenceNumber, data: accessUnit }));
  }

  reset(): void {
    this.decoder?.close();
    this.decoder = null;
  }

  setLumaEnabled(isEnabled: boolean): void {
    this.nextLumaAtMs = isEnabled ? 0 : Infinity;
  }

  /** Takes the next frame, because a drawn one is closed at once. */
  captureFrame(size: FrameSize): Promise<string> {
    return new Promise((resolve) => this.frameRequests.push((frame) => resolve(encodeScaledJpeg(frame, size))));
  }

  private createDecoder(): VideoDecoder {
    const decoder = new VideoDecoder({
      output: (frame) => {
        this.drawFrame(frame);
        frame.close();
      },
      error: (error) => {
        this.decoder = null;
        this.errors.emit(error);
      },
    });
    decoder.configure({ codec: H264_CODEC, optimizeForLatency: true, hardwareAcceleration: 'prefer-software' });
    return decoder;
  }

  private drawFrame(frame: VideoFrame): void {
    if (this.renderer === null) return;
    this.renderer.drawFrame(frame);
    this.drawnFrames.emit({ sequenceNumber: frame.timestamp, width: frame.displayWidth, height: frame.displayHeight });
    for (const handleFrame of this.frameRequests.splice(0)) handleFrame(frame);
    if (performance.now() < this.nextLumaAtMs) return;
    this.nextLumaAtMs = performance.now() + LUMA_INTERVAL_MS;
    void readLumaImage(frame).then((image) => this.lumaImages.emit(image));
  }
}
