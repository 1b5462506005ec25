import { EventChannel } from '@/services/events/EventChannel';
import {
  MAX_FRAME_CREDITS,
  type EncodedPacket,
  type RotationDegrees,
  type StreamFormat,
  type VideoSource,
} from '@/services/platform/VideoSource';
import type { CancelTimer, Clock } from '@/services/time/Clock';
import { createFakeAccessUnit } from '@/test/video/fakeAccessUnit';

const KEYFRAME_SIZE_FACTOR = 4;
/** An encoder meets its bitrate only on average. These factors have a mean of 1. */
const FRAME_SIZE_FACTORS = [1, 0.85, 1.2, 0.95, 1.1, 0.8, 1.1];

/** An encoder whose packet sizes follow the requested bitrate. */
export class FakeVideoSource implements VideoSource {
  /** Lower these two to make a long simulation cheap. `maxFps` applies from the next `startStream`. */
  maxPacketBytes = Infinity;
  maxFps = Infinity;
  encodeDelayMs = 0;
  /** When false, each frame waits for the previous one, so `encodeDelayMs` also limits the frame rate. */
  isPipelined = true;
  /** The encoder works on a frame only once this many more have entered it. */
  heldFrameCount = 0;
  /** The part of the requested bitrate that the encoder emits. */
  bitrateFraction = 1;
  rotationDegrees: RotationDegrees = 0;
  /** While true, no frame reaches the encoder, as during an interruption. */
  isPaused = false;
  /** The encoder drops this many of the next frames and reports each. */
  pendingDropCount = 0;
  /** This many of the next packets are encoded, but their events are lost. */
  pendingLostEventCount = 0;

  /** Null while no stream runs. */
  streamFormat: StreamFormat | null = null;
  bitrateBps = 0;
  creditCount = 0;
  packetCount = 0;
  keyframeCount = 0;
  encodedByteCount = 0;

  private isPortrait = false;
  private isKeyframeDue = false;
  private busyUntilMs = 0;
  private heldPackets: EncodedPacket[] = [];
  private readonly streamTimers = new Set<CancelTimer>();
  private readonly packets = new EventChannel<EncodedPacket>();
  private readonly droppedFrames = new EventChannel();
  readonly onPacket = this.packets.subscribe;
  readonly onFrameDropped = this.droppedFrames.subscribe;

  constructor(protected readonly clock: Clock) {}

  get streamListenerCount(): number {
    return this.packets.listenerCount + this.droppedFrames.listenerCount;
  }

  async startStream(format: StreamFormat, bitrateBps: number): Promise<void> {
    this.endStream();
    this.streamFormat = format;
    this.bitrateBps = bitrateBps;
    this.isKeyframeDue = true;
    const frameIntervalMs = 1000 / Math.min(format.fps, this.maxFps);
    this.streamTimers.add(this.clock.startInterval(frameIntervalMs, () => this.captureFrame(format)));
  }

  async stopStream(): Promise<void> {
    this.endStream();
  }

  grantFrameCredit(): void {
    this.creditCount = Math.min(MAX_FRAME_CREDITS, this.creditCount + 1);
  }

  setBitrate(bitrateBps: number): void {
    this.bitrateBps = bitrateBps;
  }

  requestKeyframe(): void {
    this.isKeyframeDue = true;
  }

  /** Swaps the frame's width and height, as a mirrored screen does when it rotates. */
  setPortrait(isPortrait: boolean): void {
    this.isPortrait = isPortrait;
    this.isKeyframeDue = true;
  }

  private endStream(): void {
    for (const cancelTimer of this.streamTimers) cancelTimer();
    this.streamTimers.clear();
    this.streamFormat = null;
    this.creditCount = 0;
    this.heldPackets = [];
  }

  private captureFrame(format: StreamFormat): void {
    if (this.isPaused || this.creditCount === 0) return;
    this.creditCount--;
    if (this.pendingDropCount > 0) {
      this.pendingDropCount--;
      this.droppedFrames.emit();
      return;
    }

    this.heldPackets.push(this.encodeFrame(format));
    if (this.heldPackets.length <= this.heldFrameCount) return;

    const packet = this.heldPackets.shift()!;
    if (this.pendingLostEventCount > 0) this.pendingLostEventCount--;
    else if (this.encodeDelayMs > 0) this.emitPacketLater(packet);
    else this.packets.emit(packet);
  }

  private encodeFrame({ shortSidePx, fps }: StreamFormat): EncodedPacket {
    const isKeyframe = this.isKeyframeDue;
    this.isKeyframeDue = false;
    if (isKeyframe) this.keyframeCount++;
    const frameIndex = this.packetCount++;

    const sizeFactor = isKeyframe ? KEYFRAME_SIZE_FACTOR : FRAME_SIZE_FACTORS[frameIndex % FRAME_SIZE_FACTORS.length];
    const meanByteCount = (this.bitrateBps * this.bitrateFraction) / 8 / fps;
    const byteCount = Math.min(this.maxPacketBytes, Math.round(meanByteCount * sizeFactor));
    this.encodedByteCount += byteCount;
    const longSidePx = (shortSidePx * 16) / 9;
    const [width, height] = this.isPortrait ? [shortSidePx, longSidePx] : [longSidePx, shortSidePx];
    const captureTimeMs = this.clock.getMonotonicMs();
    const accessUnit = createFakeAccessUnit({ frameIndex, width, height, captureTimeMs }, isKeyframe, byteCount);
    return { accessUnit, isKeyframe, captureTimeMs, rotationDegrees: this.rotationDegrees };
  }

  private emitPacketLater(packet: EncodedPacket): void {
    const nowMs = this.clock.getMonotonicMs();
    this.busyUntilMs = (this.isPipelined ? nowMs : Math.max(nowMs, this.busyUntilMs)) + this.encodeDelayMs;
    const cancelTimer = this.clock.startTimeout(this.busyUntilMs - nowMs, () => {
      this.streamTimers.delete(cancelTimer);
      this.packets.emit(packet);
    });
    this.streamTimers.add(cancelTimer);
  }
}
