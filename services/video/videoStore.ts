import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FrameSize } from '@/services/platform/VideoDecoder';
import type { RotationDegrees } from '@/services/platform/VideoSource';

/** The unrotated size of the frames, and the rotation that makes them upright. */
export interface FrameLayout extends FrameSize {
  rotationDegrees: RotationDegrees;
}

/** Facts about the monitor's picture. No field changes at the frame rate. */
export interface VideoState {
  /** Null until the first frame is drawn. */
  frameLayout: FrameLayout | null;
  /** Capture-to-draw time, updated once per second. */
  latencyMs: number | null;
  isLatencyHigh: boolean;
  linkQuality: 'good' | 'fair' | 'poor';
  isStale: boolean;
}

export type VideoStore = StoreApi<VideoState>;

export function createVideoStore(): VideoStore {
  return createStore<VideoState>(() => ({
    frameLayout: null,
    latencyMs: null,
    isLatencyHigh: false,
    linkQuality: 'good',
    isStale: false,
  }));
}
