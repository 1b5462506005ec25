import type { Subscribe } from '@/services/events/EventChannel';

export interface FrameSize {
  width: number;
  height: number;
}

/** Full-range luma of a frame without overlays, one byte per pixel. */
export interface LumaImage extends FrameSize {
  pixels: Uint8Array;
}

/** Decodes into the mounted `VideoView` and draws each frame at once. */
export interface VideoDecoder {
  hasSurface(): boolean;
  /** Never blocks. The decoder configures itself from each keyframe's SPS, PPS and `frameSize`. */
  decodePacket(sequenceNumber: number, isKeyframe: boolean, accessUnit: Uint8Array, frameSize: FrameSize): void;
  /** Releases the codec and its queued packets. The view keeps its last frame. */
  reset(): void;
  /** While enabled, `onLumaImage` emits a 128 × 72 image five times per second. */
  setLumaEnabled(isEnabled: boolean): void;
  /** The current frame as a JPEG in base64: unrotated, without overlays, and scaled to `size`. Rejects without one. */
  captureFrame(size: FrameSize): Promise<string>;
  onSurfaceChange: Subscribe<boolean>;
  /** The sequence number and unrotated size of the frame drawn. Earlier frames may have been skipped. */
  onFrameDrawn: Subscribe<FrameSize & { sequenceNumber: number }>;
  onLumaImage: Subscribe<LumaImage>;
  /** The decoder has reset itself and discards packets until the next keyframe. */
  onError: Subscribe<Error>;
}
