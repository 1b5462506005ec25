import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedVideo } from '@/services/platform/CameraDevice';

export interface RecoveryState {
  /** Unfinished recordings that this launch put in the gallery. */
  recoveredVideos: SavedVideo[];
}

export type RecoveryStore = StoreApi<RecoveryState>;

export function createRecoveryStore(): RecoveryStore {
  return createStore<RecoveryState>(() => ({ recoveredVideos: [] }));
}
