import { FrameLoop } from '@/dev/media/FrameLoop';
import type { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { EventChannel } from '@/services/events/EventChannel';
import {
  MAX_FRAME_CREDITS,
  type EncodedPacket,
  type RotationDegrees,
  type StreamFormat,
  type VideoSource,
} from '@/services/platform/VideoSource';

/** Constrained Baseline profile, level 5.1. */
export const H264_CODEC = 'avc1.42e033';

export interface CapturedFrame {
  canvas: OffscreenCanvas;
  rotationDegrees: RotationDegrees;
}

interface Stream {
  encoder: VideoEncoder;
  format: StreamFormat;
  bitrateBps: number;
  config: VideoEncoderConfig | null;
  creditCount: number;
  needsKeyframe: boolean;
  /** The frames inside the encoder, oldest first. */
  pendingFrames: { timestampUs: number; rotationDegrees: RotationDegrees }[];
}

/** The WebCodecs H.264 encoder under both the camera and the screen capture. */
export abstract class StreamEncoder implements VideoSource {
  protected readonly frameLoop: FrameLoop;
  private readonly packets = new EventChannel<EncodedPacket>();
  private readonly droppedFrames = new EventChannel();
  private stream: Stream | null = null;
  private sourceFrameCount = 0;

  readonly onPacket = this.packets.subscribe;
  readonly onFrameDropped = this.droppedFrames.subscribe;

  constructor(protected readonly environment: PhoneEnvironment) {
    this.frameLoop = new FrameLoop(environment, () => this.processFrame());
  }

  async startStream(format: StreamFormat, bitrateBps: number): Promise<void> {
    this.closeStream();
    const encoder = new VideoEncoder({
      output: (chunk) => this.emitPacket(chunk),
      error: (error) => console.error('VideoEncoder failed', error),
    });
    this.stream = { encoder, format, bitrateBps, config: null, creditCount: 0, needsKeyframe: true, pendingFrames: [] };
  }

  async stopStream(): Promise<void> {
    this.closeStream();
  }

  grantFrameCredit(): void {
    if (this.stream) this.stream.creditCount = Math.min(this.stream.creditCount + 1, MAX_FRAME_CREDITS);
  }

  setBitrate(bitrateBps: number): void {
    if (this.stream) this.stream.bitrateBps = bitrateBps;
  }

  requestKeyframe(): void {
    if (this.stream) this.stream.needsKeyframe = true;
  }

  /** Called by `frameLoop` for each frame of the source. */
  protected abstract processFrame(): void;

  /** Calls `captureFrame` only when the frame will be encoded, because drawing it is the larger cost. */
  protected encodeFrame(captureFrame: (format: StreamFormat) => CapturedFrame): void {
    const { stream, environment } = this;
    this.sourceFrameCount += 1;
    if (stream === null || stream.creditCount === 0 || environment.conditions.fault === 'encoderHangs') return;
    if (this.sourceFrameCount % Math.ceil(this.frameLoop.fps / stream.format.fps) !== 0) return;
    if (stream.encoder.state === 'closed' || stream.encoder.encodeQueueSize > 0) return;
    const timestampUs = Math.round(environment.clock.getMonotonicMs() * 1000);
    const { canvas, rotationDegrees } = captureFrame(stream.format);
    configureEncoder(stream, canvas);
    const frame = new VideoFrame(canvas, { timestamp: timestampUs, alpha: 'discard' });
    stream.encoder.encode(frame, { keyFrame: stream.needsKeyframe });
    frame.close();
    stream.pendingFrames.push({ timestampUs, rotationDegrees });
    stream.creditCount -= 1;
    stream.needsKeyframe = false;
  }

  private emitPacket(chunk: EncodedVideoChunk): void {
    const pendingFrames = this.stream?.pendingFrames ?? [];
    const frameIndex = pendingFrames.findIndex(({ timestampUs }) => timestampUs === chunk.timestamp);
    if (frameIndex === -1) return;
    const { rotationDegrees } = pendingFrames[frameIndex];
    pendingFrames.splice(0, frameIndex + 1);
    for (let index = 0; index < frameIndex; index += 1) this.droppedFrames.emit();
    const accessUnit = new Uint8Array(chunk.byteLength);
    chunk.copyTo(accessUnit);
    const isKeyframe = chunk.type === 'key';
    this.packets.emit({ accessUnit, isKeyframe, captureTimeMs: chunk.timestamp / 1000, rotationDegrees });
  }

  private closeStream(): void {
    if (this.stream?.encoder.state !== 'closed') this.stream?.encoder.close();
    this.stream = null;
  }
}

function configureEncoder(stream: Stream, { width, height }: OffscreenCanvas): void {
  const bitrate = Math.round(stream.bitrateBps);
  const hasSameSize = stream.config?.width === width && stream.config.height === height;
  if (hasSameSize && stream.config?.bitrate === bitrate) return;
  stream.needsKeyframe ||= !hasSameSize;
  stream.config = {
    codec: H264_CODEC,
    avc: { format: 'annexb' },
    latencyMode: 'realtime',
    framerate: stream.format.fps,
    width,
    height,
    bitrate,
  };
  stream.encoder.configure(stream.config);
}
