import type { Subscribe } from '@/services/events/EventChannel';

/** The clockwise rotation that makes an encoded frame upright. */
export type RotationDegrees = 0 | 90 | 180 | 270;

export interface EncodedPacket {
  /** One H.264 Annex B access unit. A keyframe starts with its SPS and PPS. */
  accessUnit: Uint8Array;
  isKeyframe: boolean;
  /** On the time base of `Clock.getMonotonicMs`. A resubmitted frame has the time of its resubmission. */
  captureTimeMs: number;
  rotationDegrees: RotationDegrees;
}

export interface StreamFormat {
  /** The frame's shorter side. The longer side follows the source's aspect ratio. */
  shortSidePx: 720 | 1080;
  /** The source emits no more frames per second than this. */
  fps: number;
}

/** Enough for the first packet of an encoder that holds three frames. */
export const MAX_FRAME_CREDITS = 4;

/** An H.264 encoder that encodes one frame per credit and skips the frames that arrive without one. */
export interface VideoSource {
  /** Replaces any running stream. It starts with no credits, and its first packet is a keyframe. */
  startStream(format: StreamFormat, bitrateBps: number): Promise<void>;
  /** No packet of the stopped stream is emitted after this resolves. */
  stopStream(): Promise<void>;
  /** Does nothing while the source holds `MAX_FRAME_CREDITS` unspent credits. */
  grantFrameCredit(): void;
  setBitrate(bitrateBps: number): void;
  /** Makes the next encoded frame a keyframe. */
  requestKeyframe(): void;
  /** Each packet spends one credit. */
  onPacket: Subscribe<EncodedPacket>;
  /** A credit was spent on a frame that produced no packet. */
  onFrameDropped: Subscribe;
}
