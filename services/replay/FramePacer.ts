import { shallow } from 'zustand/vanilla/shallow';

import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { RotationDegrees } from '@/services/platform/VideoSource';
import type { ClipFrame, PictureClip } from '@/services/replay/PictureClip';
import type { StoreWriter } from '@/services/state/storeAccess';
import { DecoderInput } from '@/services/video/DecoderInput';
import type { VideoState } from '@/services/video/videoStore';

/** Far above the live stream's numbers, so that a late event about a live frame matches no replayed one. */
const FIRST_SEQUENCE_NUMBER = 2 ** 30;
/** More than any decoder holds back, and fewer than the 30 at which Android's fails. */
const MAX_UNDRAWN_FRAMES = 17;
/** After this time without a drawn frame, its event counts as lost. */
const DRAW_TIMEOUT_MS = 500;
/** A decoder that has drawn nothing after this time is waiting for more frames. */
const FIRST_DRAW_TIMEOUT_MS = 100;
const MAX_DECODE_DELAY_MS = 300;
const DECODE_DELAY_WEIGHT = 0.3;

interface UndrawnFrame {
  sequenceNumber: number;
  rotationDegrees: RotationDegrees;
  submittedAtMs: number;
  /** False for a frame that is decoded only to reach a later one. */
  isOnTime: boolean;
}

/** Feeds a clip to the decoder, so that it draws the frame for the time of the latest `showTime`. */
export class FramePacer {
  private readonly cleanup = new CleanupList();
  private readonly decoderInput: DecoderInput;
  private queuedFrames: ClipFrame[] = [];
  private undrawnFrames: UndrawnFrame[] = [];
  /** Null when decoding has to restart from a keyframe. */
  private nextBlockIndex: number | null = null;
  private nextSequenceNumber = FIRST_SEQUENCE_NUMBER;
  private hasDrawnSinceRestart = false;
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

  /** Call it at the display's rate, and `restart` before going back in time. Throws when the clip cannot be read. */
  showTime(timeMs: number): void {
    const { clock, videoDecoder } = this.context.platform;
    if (!videoDecoder.hasSurface()) return;
    const keyframeBlockIndex = this.clip.findKeyframeBlockIndex(timeMs);
    if (this.nextBlockIndex === null || this.nextBlockIndex <= keyframeBlockIndex) {
      this.nextBlockIndex = keyframeBlockIndex;
      this.queuedFrames = [];
    }

    const nowMs = clock.getMonotonicMs();
    const waitMs = nowMs - (this.undrawnFrames.at(0)?.submittedAtMs ?? -Infinity);
    if (waitMs > DRAW_TIMEOUT_MS && this.undrawnFrames.length === MAX_UNDRAWN_FRAMES) this.undrawnFrames.shift();
    const needsFrame = !this.hasDrawnSinceRestart && waitMs > FIRST_DRAW_TIMEOUT_MS;
    const leadMs = needsFrame ? MAX_DECODE_DELAY_MS : this.decodeDelayMs;
    if (!this.submitNextFrame(timeMs, leadMs)) return;
    while (this.submitNextFrame(timeMs, this.decodeDelayMs));
  }

  restart(): void {
    this.nextBlockIndex = null;
    this.hasDrawnSinceRestart = false;
  }

  stop(): void {
    this.cleanup.runAll();
  }

  /** Returns false when the decoder is full, or no frame is due by `leadMs` after `timeMs`. */
  private submitNextFrame(timeMs: number, leadMs: number): boolean {
    if (this.nextBlockIndex === null || this.undrawnFrames.length === MAX_UNDRAWN_FRAMES) return false;
    if (this.queuedFrames.length === 0) this.queuedFrames = this.clip.readBlock(this.nextBlockIndex++);
    const frame = this.queuedFrames.at(0);
    if (frame === undefined || frame.timeMs > timeMs + leadMs) return false;

    this.queuedFrames.shift();
    const sequenceNumber = this.nextSequenceNumber++;
    this.undrawnFrames.push({
      sequenceNumber,
      rotationDegrees: frame.rotationDegrees,
      submittedAtMs: this.context.platform.clock.getMonotonicMs(),
      isOnTime: timeMs - frame.timeMs < FIRST_DRAW_TIMEOUT_MS,
    });
    this.decoderInput.decodePacket(sequenceNumber, frame.isKeyframe, frame.accessUnit);
    return true;
  }

  private handleDrawnFrame(sequenceNumber: number, { width, height }: FrameSize): void {
    const index = this.undrawnFrames.findIndex((frame) => frame.sequenceNumber === sequenceNumber);
    if (index === -1) return;
    const { rotationDegrees, submittedAtMs, isOnTime } = this.undrawnFrames[index];
    this.undrawnFrames.splice(0, index + 1);
    this.hasDrawnSinceRestart = true;

    // A longer delay includes a pause.
    const delayMs = this.context.platform.clock.getMonotonicMs() - submittedAtMs;
    if (isOnTime && delayMs < MAX_DECODE_DELAY_MS)
      this.decodeDelayMs += (delayMs - this.decodeDelayMs) * DECODE_DELAY_WEIGHT;
    const frameLayout = { width, height, rotationDegrees };
    if (!shallow(frameLayout, this.context.stores.video.getState().frameLayout))
      this.videoWriter.setState({ frameLayout });
  }

  private handleDecoderReset(): void {
    this.undrawnFrames = [];
    this.restart();
  }
}
