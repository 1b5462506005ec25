import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { RotationDegrees } from '@/services/platform/VideoSource';
import type { ClipFrame, PictureClip } from '@/services/replay/PictureClip';
import type { StoreWriter } from '@/services/state/storeAccess';
import { writeChangedFields } from '@/services/state/writeChangedFields';
import { DecoderInput } from '@/services/video/DecoderInput';
import type { VideoState } from '@/services/video/videoStore';

/** Far above the live stream's numbers, so that a late event about a live frame matches no replayed one. */
const FIRST_SEQUENCE_NUMBER = 2 ** 30;
/** More than any decoder holds back, and fewer than the 30 at which Android's fails. */
const MAX_UNDRAWN_FRAMES = 17;
/** After this time without a drawn frame, its event counts as lost. */
const DRAW_TIMEOUT_MS = 500;
/** A decoder that is silent for this long is waiting for more frames. */
const IDLE_TIMEOUT_MS = 30;
/** The picture is behind while a frame that is this much overdue has not been drawn. */
const MAX_LATENESS_MS = 20;
const MAX_DECODE_DELAY_MS = 300;
const DECODE_DELAY_WEIGHT = 0.3;

interface UndrawnFrame {
  sequenceNumber: number;
  timeMs: number;
  rotationDegrees: RotationDegrees;
  /** Null in a pause or a seek, which say nothing about the decoder's delay. */
  submittedAtPositionMs: number | null;
}

/** Feeds a clip to the decoder, so that it draws the frame for the position of the latest `showPosition`. */
export class FramePacer {
  private readonly cleanup = new CleanupList();
  private readonly decoderInput: DecoderInput;
  private queuedFrames: ClipFrame[] = [];
  private undrawnFrames: UndrawnFrame[] = [];
  /** Null when decoding has to restart from a keyframe. */
  private nextBlockIndex: number | null = null;
  private nextSequenceNumber = FIRST_SEQUENCE_NUMBER;
  /** Frames before this one belong to an earlier position. */
  private restartSequenceNumber = FIRST_SEQUENCE_NUMBER;
  private drawnSequenceNumber = 0;
  private positionMs = 0;
  private lastActivityAtMs = -Infinity;
  /** Frames are submitted this much early. */
  private decodeDelayMs = 0;

  constructor(
    private readonly context: ServiceContext<{ video: VideoState }>,
    private readonly videoWriter: StoreWriter<VideoState, 'frameLayout'>,
    private readonly clip: PictureClip,
  ) {
    const { videoDecoder } = context.platform;
    this.decoderInput = new DecoderInput(context.platform);
    this.cleanup.add(
      videoDecoder.onFrameDrawn((frame) => this.handleDrawnFrame(frame.sequenceNumber, frame)),
      videoDecoder.onSurfaceChange(() => this.handleDecoderReset()),
      videoDecoder.onError(() => this.handleDecoderReset()),
    );
  }

  /** True while the decoder is still on its way from a keyframe to the position. */
  get isBehind(): boolean {
    const nextFrame = this.queuedFrames.at(0);
    // At a gap or at the end, nothing would push out the frames that the decoder holds.
    if (nextFrame === undefined || nextFrame.timeMs > this.positionMs + MAX_DECODE_DELAY_MS) return false;
    if (this.drawnSequenceNumber < this.restartSequenceNumber) return true;
    return (this.undrawnFrames.at(0) ?? nextFrame).timeMs < this.positionMs - MAX_LATENESS_MS;
  }

  /** Call it at the display's rate. Throws when the clip cannot be read. */
  showPosition(positionMs: number): void {
    const { clock, videoDecoder } = this.context.platform;
    if (!videoDecoder.hasSurface()) return;
    const isAdvancing = positionMs > this.positionMs && positionMs - this.positionMs < MAX_DECODE_DELAY_MS;
    this.positionMs = positionMs;
    this.skipToKeyframe();

    const idleMs = clock.getMonotonicMs() - this.lastActivityAtMs;
    if (idleMs > DRAW_TIMEOUT_MS && this.undrawnFrames.length === MAX_UNDRAWN_FRAMES) this.undrawnFrames.shift();
    if (idleMs > IDLE_TIMEOUT_MS && this.isBehind) {
      this.decodeDelayMs = Math.max(this.decodeDelayMs, Math.ceil(this.queuedFrames[0].timeMs - positionMs));
    }
    this.submitDueFrames(isAdvancing);
  }

  /** Call it before going back in time. */
  restart(): void {
    this.nextBlockIndex = null;
  }

  stop(): void {
    this.cleanup.runAll();
  }

  /** Does nothing when decoding has already passed the position's keyframe. */
  private skipToKeyframe(): void {
    const keyframeBlockIndex = this.clip.findKeyframeBlockIndex(this.positionMs);
    if (this.nextBlockIndex !== null && this.nextBlockIndex > keyframeBlockIndex) return;
    this.queuedFrames = this.clip.readBlock(keyframeBlockIndex);
    this.nextBlockIndex = keyframeBlockIndex + 1;
    this.restartSequenceNumber = this.nextSequenceNumber;
  }

  private submitDueFrames(isAdvancing: boolean): void {
    while (this.nextBlockIndex !== null && this.undrawnFrames.length < MAX_UNDRAWN_FRAMES) {
      const frame = this.queuedFrames.at(0);
      if (frame === undefined) return;
      // A clip can begin a moment after its file, and the live picture must not stand in for that moment.
      const isFirstFrame = this.nextSequenceNumber === this.restartSequenceNumber;
      if (frame.timeMs > this.positionMs + this.decodeDelayMs && !isFirstFrame) return;
      this.queuedFrames.shift();
      if (this.queuedFrames.length === 0) this.queuedFrames = this.clip.readBlock(this.nextBlockIndex++);
      this.submitFrame(frame, isAdvancing ? this.positionMs : null);
    }
  }

  private submitFrame(
    { timeMs, rotationDegrees, isKeyframe, accessUnit }: ClipFrame,
    submittedAtPositionMs: number | null,
  ): void {
    const sequenceNumber = this.nextSequenceNumber++;
    this.lastActivityAtMs = this.context.platform.clock.getMonotonicMs();
    this.undrawnFrames.push({ sequenceNumber, timeMs, rotationDegrees, submittedAtPositionMs });
    this.decoderInput.decodePacket(sequenceNumber, isKeyframe, accessUnit);
  }

  private handleDrawnFrame(sequenceNumber: number, { width, height }: FrameSize): void {
    const index = this.undrawnFrames.findIndex((frame) => frame.sequenceNumber === sequenceNumber);
    if (index === -1) return;
    const { rotationDegrees, submittedAtPositionMs } = this.undrawnFrames[index];
    this.undrawnFrames.splice(0, index + 1);
    this.drawnSequenceNumber = sequenceNumber;
    this.lastActivityAtMs = this.context.platform.clock.getMonotonicMs();

    const delayMs = this.positionMs - (submittedAtPositionMs ?? -Infinity);
    if (delayMs >= 0 && delayMs < MAX_DECODE_DELAY_MS) {
      this.decodeDelayMs += (delayMs - this.decodeDelayMs) * DECODE_DELAY_WEIGHT;
    }
    const frameLayout = { width, height, rotationDegrees };
    writeChangedFields(this.videoWriter, this.context.stores.video.getState(), { frameLayout });
  }

  private handleDecoderReset(): void {
    this.undrawnFrames = [];
    this.restart();
  }
}
