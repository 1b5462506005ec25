import { EventChannel } from '@/services/events/EventChannel';
import type { FrameSize, LumaImage, VideoDecoder } from '@/services/platform/VideoDecoder';
import type { CancelTimer, Clock } from '@/services/time/Clock';
import { parseFakeAccessUnit, type FakePicture } from '@/test/video/fakeAccessUnit';

/** Decodes the packets of `FakeVideoSource`, and fails on a frame whose reference is missing. */
export class FakeVideoDecoder implements VideoDecoder {
  /** 0 draws within `decodePacket`; 50 makes a decoder that manages 20 fps. */
  decodeDurationMs = 0;
  /** When true, frames overlap, so `decodeDurationMs` delays each one without limiting the frame rate. */
  isPipelined = false;
  /** The decoder works on a frame only once this many more have arrived. */
  heldFrameCount = 0;
  /** No frame is decoded before this `Clock` time, as while a codec starts. */
  busyUntilMs = 0;
  /** While true, frames are drawn but their events are lost. */
  losesDrawEvents = false;
  /** When set, every drawn frame gives a luma image of this value. */
  pictureLuma: number | null = null;
  /** Null makes `captureFrame` reject. */
  jpegBase64: string | null = 'anBlZw==';

  isLumaEnabled = false;
  drawnFrameCount = 0;
  displayedPicture: FakePicture | null = null;
  lastKeyframe: Uint8Array | null = null;

  private isSurfaceAttached = true;
  /** Null until a keyframe arrives. */
  private referenceFrameIndex: number | null = null;
  private queue: { sequenceNumber: number; picture: FakePicture }[] = [];
  private readonly decodeTimers = new Set<CancelTimer>();
  private readonly surfaceChanges = new EventChannel<boolean>();
  private readonly drawnFrames = new EventChannel<FrameSize & { sequenceNumber: number }>();
  private readonly lumaImages = new EventChannel<LumaImage>();
  private readonly errors = new EventChannel<Error>();
  readonly onSurfaceChange = this.surfaceChanges.subscribe;
  readonly onFrameDrawn = this.drawnFrames.subscribe;
  readonly onLumaImage = this.lumaImages.subscribe;
  readonly onError = this.errors.subscribe;

  constructor(private readonly clock: Clock) {}

  get queuedPacketCount(): number {
    return this.queue.length;
  }

  get listenerCount(): number {
    const channels = [this.surfaceChanges, this.drawnFrames, this.lumaImages, this.errors];
    return channels.reduce((total, channel) => total + channel.listenerCount, 0);
  }

  hasSurface(): boolean {
    return this.isSurfaceAttached;
  }

  decodePacket(sequenceNumber: number, isKeyframe: boolean, accessUnit: Uint8Array): void {
    if (!this.isSurfaceAttached || (!isKeyframe && this.referenceFrameIndex === null)) return;
    const picture = parseFakeAccessUnit(accessUnit);
    if (!isKeyframe && picture.frameIndex - 1 !== this.referenceFrameIndex) {
      this.emitError(new Error(`frameIndex ${picture.frameIndex} does not follow ${this.referenceFrameIndex}`));
      return;
    }

    if (isKeyframe) this.lastKeyframe = accessUnit;
    this.referenceFrameIndex = picture.frameIndex;
    this.queue.push({ sequenceNumber, picture });
    while (this.queue.length - this.decodeTimers.size > this.heldFrameCount) this.decodeNextPacket();
  }

  reset(): void {
    for (const cancelTimer of this.decodeTimers) cancelTimer();
    this.decodeTimers.clear();
    this.busyUntilMs = 0;
    this.queue = [];
    this.referenceFrameIndex = null;
  }

  setLumaEnabled(isEnabled: boolean): void {
    this.isLumaEnabled = isEnabled;
  }

  async captureFrame(): Promise<string> {
    if (this.displayedPicture === null || this.jpegBase64 === null) throw new Error('captureFrame has no frame');
    return this.jpegBase64;
  }

  setSurfaceAttached(isAttached: boolean): void {
    this.isSurfaceAttached = isAttached;
    this.reset();
    this.surfaceChanges.emit(isAttached);
  }

  emitError(error = new Error('decoder failed')): void {
    this.reset();
    this.errors.emit(error);
  }

  emitLumaImage(image: LumaImage): void {
    if (this.isLumaEnabled) this.lumaImages.emit(image);
  }

  private decodeNextPacket(): void {
    const nowMs = this.clock.getMonotonicMs();
    const drawAtMs = Math.max(nowMs, this.busyUntilMs) + this.decodeDurationMs;
    if (drawAtMs === nowMs && this.decodeTimers.size === 0) return this.drawFrame();

    if (!this.isPipelined) this.busyUntilMs = drawAtMs;
    const cancelTimer = this.clock.startTimeout(drawAtMs - nowMs, () => {
      this.decodeTimers.delete(cancelTimer);
      this.drawFrame();
    });
    this.decodeTimers.add(cancelTimer);
  }

  private drawFrame(): void {
    const [{ sequenceNumber, picture }] = this.queue.splice(0, 1);
    this.drawnFrameCount++;
    this.displayedPicture = picture;
    this.drawnFrames.emit({ sequenceNumber, width: picture.width, height: picture.height });
    if (this.pictureLuma !== null) this.emitLumaImage({ width: 1, height: 1, pixels: Uint8Array.of(this.pictureLuma) });
  }
}
