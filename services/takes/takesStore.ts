import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Take } from '@/services/takes/Take';

export interface TakesState {
  /** Oldest first. */
  takes: Take[];
}

export type TakesStore = StoreApi<TakesState>;

export function createTakesStore(): TakesStore {
  return createStore<TakesState>(() => ({ takes: [] }));
}

export function findTake({ takes }: TakesState, takeId: string | null): Take | null {
  return takes.findLast(({ id }) => id === takeId) ?? null;
}

export function getScriptTakes({ takes }: TakesState, scriptId: string): Take[] {
  return takes.filter(
    ({ position, readingsByScriptId }) => position?.scriptId === scriptId || scriptId in readingsByScriptId,
  );
}

/** Meaningful only while the camera has an open file: a take whose end was never reported keeps its status. */
export function findRunningTake({ takes }: TakesState): Take | null {
  return takes.findLast(({ status }) => status === 'recording') ?? null;
}
