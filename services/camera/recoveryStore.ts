import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedVideo, UnsavedFile } from '@/services/platform/CameraDevice';

export interface RecoveryState {
  /** Recordings that this launch recovered, until the user dismisses the notice. */
  recoveredVideos: SavedVideo[];
  lastRecoveredVideo: SavedVideo | null;
  /** Playable recordings that the gallery has not accepted yet. */
  unsavedCount: number;
  damagedFiles: UnsavedFile[];
}

export type RecoveryStore = StoreApi<RecoveryState>;

export function createRecoveryStore(): RecoveryStore {
  return createStore<RecoveryState>(() => ({
    recoveredVideos: [],
    lastRecoveredVideo: null,
    unsavedCount: 0,
    damagedFiles: [],
  }));
}
