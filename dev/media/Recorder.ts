import { AppendOnlyStreamTarget, CanvasSource, Mp4OutputFormat, Output, Quality } from 'mediabunny';

import { createDrawingContext, drawCoverImage, getRotatedSize, type DrawingContext } from '@/dev/media/canvas';
import { SAMPLE_RATE_HZ, SoundTrack } from '@/dev/media/SoundTrack';
import type { CapturedFrame } from '@/dev/media/StreamEncoder';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import type { RecordingOptions, Watermark } from '@/services/platform/CameraDevice';
import type { RotationDegrees } from '@/services/platform/VideoSource';
import type { Resolution } from '@/services/protocol/cameraSettings';

/** One frame in `frameStride` is recorded, which leaves a software encoder time for the live stream too. */
const RECORDING_FORMATS = {
  '720p': { width: 1280, height: 720, frameStride: 1 },
  '1080p': { width: 1920, height: 1080, frameStride: 2 },
  '4K': { width: 3840, height: 2160, frameStride: 15 },
};
const FRAGMENT_DURATION_SEC = 1;

interface RecorderOptions extends RecordingOptions {
  resolution: Resolution;
  rotationDegrees: RotationDegrees;
}

function drawWatermark(context: DrawingContext, { text, fontSizeFraction, marginFraction, opacity }: Watermark): void {
  const { width, height } = context.canvas;
  const shortSidePx = Math.min(width, height);
  context.font = `bold ${shortSidePx * fontSizeFraction}px sans-serif`;
  context.textAlign = 'right';
  context.textBaseline = 'bottom';
  context.fillStyle = `rgb(255 255 255 / ${opacity})`;
  context.fillText(text, width - shortSidePx * marginFraction, height - shortSidePx * marginFraction);
}

/** Writes one upright, fragmented MP4 with sound to an unpublished gallery file. */
export class Recorder {
  readonly fileIndex: number;
  startedAtMs = 0;
  private readonly context: DrawingContext;
  private readonly source: CanvasSource;
  private readonly soundTrack: SoundTrack;
  private readonly output: Output;
  private sourceFrameCount = 0;
  private lastFrameTimeMs = 0;
  private pendingWrite: Promise<unknown> | null = null;

  constructor(
    private readonly environment: PhoneEnvironment,
    private readonly options: RecorderOptions,
  ) {
    const { gallery } = environment.phone;
    const { width, height } = getRotatedSize(RECORDING_FORMATS[options.resolution], options.rotationDegrees);
    const trackFormat = { width, height, rotationDegrees: 0, audioChannelCount: 1, audioSampleRateHz: SAMPLE_RATE_HZ };
    this.fileIndex = gallery.createFile('video', options.fileName, trackFormat);
    this.context = createDrawingContext({ width, height });
    this.soundTrack = new SoundTrack(environment);
    this.source = new CanvasSource(this.context.canvas, {
      codec: 'avc',
      quality: new Quality({ bitrate: options.videoBitrateBps }),
      keyFrameInterval: FRAGMENT_DURATION_SEC,
    });
    const file = new WritableStream<Uint8Array>({
      write: (bytes) => gallery.appendToFile(this.fileIndex, bytes.slice(), this.lastFrameTimeMs),
    });
    this.output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'fragmented', minimumFragmentDuration: FRAGMENT_DURATION_SEC / 2 }),
      target: new AppendOnlyStreamTarget(file),
    });
    this.output.addVideoTrack(this.source);
    this.output.addAudioTrack(this.soundTrack.source);
  }

  async start(firstFrame: CapturedFrame): Promise<void> {
    await this.output.start();
    this.drawFrame(firstFrame);
    await this.source.add(0);
    this.startedAtMs = this.environment.clock.getMonotonicMs();
  }

  /** Skips the frame, without calling `captureFrame`, while the encoder is behind. */
  async addFrame(captureFrame: () => CapturedFrame): Promise<void> {
    const { frameStride } = RECORDING_FORMATS[this.options.resolution];
    this.sourceFrameCount += 1;
    if (this.pendingWrite !== null || this.sourceFrameCount % frameStride !== 0) return;
    this.drawFrame(captureFrame());
    await this.writeFrame(this.getElapsedMs());
  }

  async finalize(): Promise<void> {
    const stopTimeMs = this.getElapsedMs();
    await this.pendingWrite;
    // Repeat the last frame, so that the file lasts until `stopTimeMs` however many frames were skipped.
    await this.writeFrame(stopTimeMs);
    await this.output.finalize();
  }

  private getElapsedMs(): number {
    return this.environment.clock.getMonotonicMs() - this.startedAtMs;
  }

  private drawFrame({ canvas }: CapturedFrame): void {
    drawCoverImage(this.context, canvas, this.options.rotationDegrees);
    if (this.options.watermark) drawWatermark(this.context, this.options.watermark);
  }

  private async writeFrame(timeMs: number): Promise<void> {
    this.lastFrameTimeMs = timeMs;
    this.pendingWrite = Promise.all([
      this.source.add(this.lastFrameTimeMs / 1000),
      this.soundTrack.writeUntil(this.lastFrameTimeMs, this.startedAtMs),
    ]);
    await this.pendingWrite;
    this.pendingWrite = null;
  }
}
