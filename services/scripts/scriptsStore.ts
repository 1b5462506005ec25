import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Script } from '@/services/scripts/Script';
import type { SaveState } from '@/services/storage/RecordStorage';

export interface ScriptsState {
  /** In the order of `position`, with changes that storage does not hold yet. */
  scripts: Script[];
  saveState: SaveState;
  /** Stored records that are damaged or from a newer release. Reset when the user dismisses the notice. */
  unreadableRecordCount: number;
}

export type ScriptsStore = StoreApi<ScriptsState>;

export function createScriptsStore(): ScriptsStore {
  return createStore<ScriptsState>(() => ({ scripts: [], saveState: 'saved', unreadableRecordCount: 0 }));
}

/** The first script with text that follows `scriptId` in the list. */
export function findNextScript({ scripts }: ScriptsState, scriptId: string | undefined): Script | undefined {
  return scripts.slice(scripts.findIndex(({ id }) => id === scriptId) + 1).find(({ body }) => body.trim() !== '');
}
