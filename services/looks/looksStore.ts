import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Look } from '@/services/looks/Look';

/** The id of a deleted look may remain in either record. */
export interface LookUsage {
  /** The look that was last saved from or applied to each camera, until a reset. */
  lookIdsByCameraId: Record<string, string | null>;
  /** The look that each script was last filmed with. */
  lookIdsByScriptId: Record<string, string>;
}

export interface LooksState extends LookUsage {
  /** Oldest first. */
  looks: Look[];
  hasSaveFailed: boolean;
}

export type LooksStore = StoreApi<LooksState>;

export function createLooksStore(): LooksStore {
  return createStore<LooksState>(() => ({
    looks: [],
    lookIdsByCameraId: {},
    lookIdsByScriptId: {},
    hasSaveFailed: false,
  }));
}

export function findLook({ looks }: LooksState, lookId: string | null): Look | null {
  return looks.find(({ id }) => id === lookId) ?? null;
}

export function findSelectedLook(state: LooksState, cameraId: string | undefined): Look | null {
  return cameraId === undefined ? null : findLook(state, state.lookIdsByCameraId[cameraId]);
}

export function findScriptLook(state: LooksState, scriptId: string): Look | null {
  return findLook(state, state.lookIdsByScriptId[scriptId]);
}
