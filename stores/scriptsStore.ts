import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Script } from '@/services/scripts/Script';

export interface ScriptsState {
  /** In the order of `position`. */
  scripts: Script[];
}

export type ScriptsStore = StoreApi<ScriptsState>;

export function createScriptsStore(): ScriptsStore {
  return createStore<ScriptsState>(() => ({ scripts: [] }));
}
